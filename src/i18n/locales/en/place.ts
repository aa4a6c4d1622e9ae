export const place = {
  title: 'Places',
  add: 'Add a place',
  deleteName: 'Delete %{name}',
  noLocation: 'No location saved',
  hours: {
    today: 'Today %{ranges}',
    closedToday: 'Closed today',
    allDayToday: 'Open 24 hours today',
    unlistedToday: 'No hours listed for today',
    closed: 'Closed',
    allDay: 'Open 24 hours',
    unlisted: 'Not listed',
  },
  empty: {
    title: 'No places yet',
    body: 'Snap the opening hours on a shop door. Snapdue shows them again when you pass by.',
  },
};
