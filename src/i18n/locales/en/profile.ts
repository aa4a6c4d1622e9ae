export const profile = {
  overline: 'Your records stay on this phone',
  stats: {
    reminders: { one: 'Reminder', other: 'Reminders' },
    pickups: { one: 'Pickup', other: 'Pickups' },
    places: { one: 'Place', other: 'Places' },
  },
  appearance: 'Appearance',
  themes: { light: 'Light', dark: 'Dark', system: 'System' },
  cameraButton: 'Camera button',
  positions: { left: 'Left', centre: 'Centre', right: 'Right' },
  timerLimit: 'Timers at once',
  timerLimitValue: 'Up to %{count}',
  language: 'Language',
  // A language is listed under its own name, so that a user who cannot read the current one finds it.
  languages: { system: 'System', en: 'English', 'zh-Hans': '简体中文' },
  yourData: 'Your data',
  about: 'About',
  version: 'Version',
  privacy: {
    title: 'Privacy',
    headline: 'No account, and nothing kept online.',
    permissions: 'Permissions in Settings',
    leaves: 'What leaves your phone',
    stays: 'What stays on your phone',
    photos: {
      title: 'Photos you ask Snapdue to read',
      body: 'A smaller copy, without its location or camera details, goes to Snapdue’s server with your language and the time it was taken. It is read once and not kept.',
    },
    speech: {
      title: 'Speech, while you record',
      body: 'Your voice goes to the same server to be turned into text. Neither the sound nor the text is kept there.',
    },
    address: {
      title: 'Your internet address',
      body: 'Like any server, Snapdue’s sees where a request comes from. It uses this to limit abuse. No name or device ID is sent.',
    },
    records: {
      title: 'Everything you save',
      body: 'Countdowns, reminders, places, pickups and their photos. They are copied only into a backup that you export, or an iPhone’s own backup if that is on.',
    },
    location: {
      title: 'Your location',
      body: 'It is read only while Snapdue is open, and compared with your places and pickups on the phone. No trail of where you have been is kept.',
    },
  },
  licences: {
    title: 'Licences',
    intro: 'Snapdue is built on this open-source work. Each name leads to the project and its licence.',
    groups: { design: 'Type and icons', app: 'In the app', server: 'On the server' },
  },
};
