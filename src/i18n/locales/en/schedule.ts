export const schedule = {
  view: 'Calendar view',
  views: { day: 'Day', week: 'Week', month: 'Month' },
  previous: { day: 'Previous day', week: 'Previous week', month: 'Previous month' },
  next: { day: 'Next day', week: 'Next week', month: 'Next month' },
  calendar: 'Calendar',
  hasEntries: 'Has entries',
  emptyDay: 'Nothing planned',
  addReminder: 'Add a reminder',
  filters: 'Filters',
  hideCompletedReminders: 'Hide completed reminders',
  hideCompletedCountdowns: 'Hide completed countdowns',
};
