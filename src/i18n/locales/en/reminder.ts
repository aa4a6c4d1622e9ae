export const reminder = {
  title: 'Reminders',
  add: 'Add a reminder',
  groups: { today: 'Today', upcoming: 'Upcoming', done: 'Done' },
  overdue: 'Overdue',
  repeatsUntil: '%{repeat} until %{date}',
  markDone: 'Mark as done',
  markPending: 'Mark as not done',
  deleteSeries: 'Delete all repeats',
  markedDone: 'Marked as done',
  markedPending: 'Marked as not done',
  startDate: 'First date',
  empty: {
    title: 'No reminders yet',
    body: 'Add one here, or snap a ticket, a bill or a medicine label.',
  },
  todo: {
    title: 'To do',
    emptyTitle: 'Nothing left for today',
  },
  nextSevenDays: 'Next 7 days',
  more: { one: '1 more', other: '%{count} more' },
  due: {
    now: 'Due now',
    today: 'Due today',
    whileAway: 'Came due while you were away',
    summaryBody: '%{title} and %{otherCount} more',
    summaryNow: { one: '1 reminder is due', other: '%{count} reminders are due' },
    summaryWhileAway: {
      one: '1 reminder came due while you were away',
      other: '%{count} reminders came due while you were away',
    },
  },
};
