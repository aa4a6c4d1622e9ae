export const home = {
  search: 'Search',
  habits: 'Habits',
  startHabit: 'Start %{name}, %{duration}',
  empty: {
    title: 'Nothing yet',
    body: 'Snap a ticket, a label or a parcel notice.\nIt becomes a timer, reminder or pickup.',
    photo: 'Photo',
    voice: 'Voice',
    manual: 'Manual',
    offline: 'Needs internet: Photo and Voice. Manual works offline.',
  },
};
