export const storage = {
  readFailed: {
    title: 'Couldn’t open your records',
    body: 'Nothing has been changed or deleted. Try again, or restart your phone if this keeps happening.',
  },
  newerVersion: {
    title: 'Update Snapdue',
    body: 'Your records were saved by a newer version. They are untouched and will open once you update.',
  },
  writeFailed: {
    title: 'Couldn’t save your changes',
    body: 'Your phone may be out of space. Free some up, then retry before you close Snapdue.',
  },
  setAside: {
    title: 'Some saved data couldn’t be read',
    body: 'What couldn’t be read is kept aside on this phone. Everything else opened normally.',
  },
};
