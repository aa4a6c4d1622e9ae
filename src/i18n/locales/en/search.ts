export const search = {
  title: 'Search',
  placeholder: 'Title, code, place or note',
  clear: 'Clear the search',
  groups: { pickups: 'Pickups', reminders: 'Reminders', places: 'Places', countdowns: 'Countdowns' },
  collected: 'Collected',
  start: { title: 'Find anything', body: 'Search your reminders, countdowns, pickups and places.' },
  noResults: { title: 'No matches', body: 'Check the spelling, or try fewer words.' },
};
