export const backup = {
  title: 'Backup',
  heading: 'Keep a copy',
  intro:
    'Your records live only on this phone. Save them and their photos as one file, or move them to a new phone.',
  onThisPhone: 'On this phone',
  privacy: 'Anyone with the file can read it, so keep it somewhere private.',
  export: 'Export backup',
  import: 'Import backup',
  empty: {
    title: 'Nothing to back up yet',
    body: 'Moving from another phone? Export a backup there, then import it here.',
  },
  missingPhotos: {
    one: '1 photo is no longer on this phone, so it isn’t in the backup.',
    other: '%{count} photos are no longer on this phone, so they aren’t in the backup.',
  },
  contents: {
    reminders: 'Reminders',
    countdowns: 'Countdowns',
    countdownTypes: 'Your timer types',
    pickups: 'Pickups',
    places: 'Places',
    photos: 'Photos',
  },
  working: {
    exporting: 'Making your backup',
    checking: 'Checking the backup',
    importing: 'Importing',
    body: 'Keep Snapdue open until this finishes.',
  },
  preview: {
    title: 'Ready to import',
    body: 'Backup from %{date}. Nothing on this phone will be replaced or deleted.',
    willAdd: 'Will be added',
    confirm: 'Add to this phone',
    existing: {
      one: '1 item is already on this phone and stays as it is.',
      other: '%{count} items are already on this phone and stay as they are.',
    },
  },
  endedTimers: {
    one: 'Up to %{limit} timers can run at once, so 1 timer is added as ended.',
    other: 'Up to %{limit} timers can run at once, so %{count} timers are added as ended.',
  },
  nothingNew: { title: 'Nothing new to add', body: 'Everything in this backup is already on this phone.' },
  imported: { title: 'Backup imported', body: 'Everything below is now on this phone.', added: 'Added' },
  notSaved: {
    title: 'Imported, but not saved yet',
    body: 'Keep the backup file. These items will be gone if Snapdue closes before they are saved.',
  },
  chooseFile: 'Choose a file',
  failures: {
    notBackup: {
      title: 'This isn’t a Snapdue backup',
      body: 'Choose the zip file whose name starts with “Snapdue-backup”. Nothing was changed.',
    },
    damaged: {
      title: 'This backup is damaged',
      body: 'It may not have finished copying. Copy or export it again. Nothing was changed.',
    },
    tooLarge: {
      title: 'This file is too large',
      body: 'It holds more than Snapdue can import. Backups can be up to 2 GB. Nothing was changed.',
    },
    newerVersion: {
      title: 'Update Snapdue first',
      body: 'This backup was made by a newer version of the app. Nothing was changed.',
    },
    readFailed: {
      title: 'Couldn’t open this file',
      body: 'Check that it has downloaded and that your phone has free space. Nothing was changed.',
    },
    importFailed: {
      title: 'Couldn’t import the backup',
      body: 'Your phone may be out of space. Free some up and try again. Nothing was changed.',
    },
    exportFailed: {
      title: 'Couldn’t make the backup',
      body: 'Your phone may be out of space. Free some up and try again.',
    },
    exportTooLarge: {
      title: 'Too much for one backup',
      body: 'Backups can be up to 2 GB. Delete some old items that have photos, then try again.',
    },
  },
};
