export const capture = {
  title: 'Add something',
  sources: {
    camera: { title: 'Camera', hint: 'Ticket, label, notice' },
    library: { title: 'Photo Library', hint: 'Photos, screenshots' },
    voice: { title: 'Hold to Talk', hint: '“Tea, three minutes”' },
    manual: { title: 'Manual', hint: 'Type it in' },
  },
  photoNotice: {
    title: 'How your photo is read',
    body: 'Your photo is sent to Snapdue’s server to be read, and is not kept there. What you save stays on this phone.',
  },
  pickFailed: 'Couldn’t open that photo. Try another one.',
  camera: {
    hint: 'Fill the frame with the text',
    shutter: 'Take a photo',
    torchOn: 'Turn the torch on',
    torchOff: 'Turn the torch off',
    shotFailed: 'Couldn’t take the photo. Try again.',
    denied: {
      title: 'Camera access is off',
      body: 'Allow the camera in Settings to snap things, or choose a photo you already have.',
    },
    unavailable: {
      title: 'The camera didn’t start',
      body: 'Another app may be using it. You can still choose a photo you already have.',
    },
  },
  progress: {
    title: 'Reading your photo',
    sending: 'Sending your photo…',
    reading: 'Finding dates and codes…',
    step: '%{step} of 2',
    privacy: 'Your photo is read once and never kept online.',
    minimise: 'Minimise',
  },
  bubble: {
    running: { one: 'Reading your photo', other: 'Reading %{count} photos' },
    done: 'Your photo is ready to review',
    failed: 'Your photo couldn’t be recognised',
  },
  failure: {
    screenTitle: 'Your photo',
    title: 'Couldn’t recognise this',
    cancelledTitle: 'Reading stopped',
    causes: {
      unreadablePhoto: 'This file couldn’t be opened as a photo.',
      timeout: 'It took more than 30 seconds. Check your connection and try again.',
      unreachable: 'Snapdue’s server couldn’t be reached. Check your connection and try again.',
      busy: 'Snapdue’s server is busy. Wait a moment and try again.',
      refused: 'The server couldn’t accept this photo. Try another one, or fill it in yourself.',
      serverError: 'Something went wrong on Snapdue’s server. Try again in a moment.',
      invalidResult: 'Some details didn’t make sense. What could be read is filled in for you.',
      nothingFound:
        'No date, timer, code or opening hours turned up. Try a closer photo, or fill it in yourself.',
      cancelled: 'You stopped before this photo was read.',
    },
  },
  history: {
    title: 'Session history',
    footnote: 'This list clears when Snapdue restarts.\nSaved items stay.',
    emptyTitle: 'No photos read yet',
    emptyBody: 'Photos you snap show here until Snapdue restarts, so you can go back to any of them.',
    statuses: {
      queued: 'Preparing',
      running: 'Reading',
      done: 'Ready to review',
      failed: 'Not recognised',
      cancelled: 'Stopped',
      saved: 'Saved',
    },
  },
};
