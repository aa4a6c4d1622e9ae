import { buildReminder } from '../../../../test/buildReminder';
import { describeInTimeZones } from '../../../../test/timeZones';
import { toInstant } from '../../localDate';
import { groupReminders, listNextSevenDays, listTodayOccurrences, resolveOccurrence } from '../groups';

const listDates = (occurrences) => occurrences.map(({ date }) => date);
const listTitles = (occurrences) => occurrences.map(({ reminder }) => reminder.title);
const getNoon = () => toInstant('2027-03-10', '12:00');

describeInTimeZones('listTodayOccurrences', () => {
  it('leads with the missed reminders, however old', () => {
    const reminders = [
      buildReminder({ title: 'Tonight', time: '20:00' }),
      buildReminder({ title: 'All day' }),
      buildReminder({ title: 'This morning', time: '08:00' }),
      buildReminder({ title: 'Years ago', date: '2020-01-01' }),
      buildReminder({ title: 'Tomorrow', date: '2027-03-11' }),
    ];

    const titles = listTitles(listTodayOccurrences(reminders, getNoon()));

    expect(titles).toEqual(['Years ago', 'This morning', 'All day', 'Tonight']);
  });

  it.each([
    ['22:59', ['2027-03-09', '2027-03-10']],
    ['23:00', ['2027-03-10']],
  ])('shows the latest missed 23:00 dose only until the next is due, at %s', (time, expectedDates) => {
    const dose = buildReminder({ date: '2027-03-01', time: '23:00', repeat: 'daily' });

    expect(listDates(listTodayOccurrences([dose], toInstant('2027-03-10', time)))).toEqual(expectedDates);
  });

  it('keeps the missed last occurrence of a series that has ended', () => {
    const reminder = buildReminder({ date: '2027-01-01', repeat: 'weekly', repeatUntil: '2027-01-20' });

    expect(listDates(listTodayOccurrences([reminder], getNoon()))).toEqual(['2027-01-15']);
  });
});

describeInTimeZones('groupReminders', () => {
  it('orders Upcoming by date and time', () => {
    const reminders = [
      buildReminder({ title: 'Next year', date: '2028-01-01' }),
      buildReminder({ title: 'Evening', date: '2027-03-11', time: '18:00' }),
      buildReminder({ title: 'Morning', date: '2027-03-11', time: '08:00' }),
    ];

    expect(listTitles(groupReminders(reminders, getNoon()).upcoming)).toEqual([
      'Morning',
      'Evening',
      'Next year',
    ]);
  });

  it('orders Done with the latest completion first', () => {
    const reminders = [
      buildReminder({ title: 'Earlier', done: true, doneAt: '2027-03-01T09:00:00.000Z' }),
      buildReminder({ title: 'Later', date: '2027-01-01', done: true, doneAt: '2027-03-02T09:00:00.000Z' }),
    ];

    expect(listTitles(groupReminders(reminders, getNoon()).done)).toEqual(['Later', 'Earlier']);
  });

  it("lists today's completed occurrence under Done and the next one under Upcoming", () => {
    const reminder = buildReminder({
      date: '2027-03-01',
      repeat: 'daily',
      completedThroughDate: '2027-03-10',
    });

    expect(groupReminders([reminder], getNoon())).toEqual({
      today: [],
      upcoming: [{ reminder, date: '2027-03-11' }],
      done: [{ reminder, date: '2027-03-10' }],
    });
  });
});

describeInTimeZones('listNextSevenDays', () => {
  it('covers tomorrow to the seventh day from today', () => {
    const reminders = ['2027-03-18', '2027-03-17', '2027-03-11', '2027-03-10'].map((date) =>
      buildReminder({ date }),
    );

    expect(listDates(listNextSevenDays(reminders, '2027-03-10'))).toEqual(['2027-03-11', '2027-03-17']);
  });

  it('lists a daily series once, on its first pending date', () => {
    const reminder = buildReminder({ date: '2027-03-12', repeat: 'daily', completedDates: ['2027-03-12'] });

    expect(listDates(listNextSevenDays([reminder], '2027-03-10'))).toEqual(['2027-03-13']);
  });

  it('leaves out a series that is pending today', () => {
    expect(listNextSevenDays([buildReminder({ repeat: 'daily' })], '2027-03-10')).toEqual([]);
  });
});

describeInTimeZones('resolveOccurrence', () => {
  it.each([
    ['the requested date', {}, '2027-03-15', '2027-03-15'],
    ['the missed date when the requested one is not an occurrence', {}, '2027-03-16', '2027-03-08'],
    ['the next date when none is missed', { completedThroughDate: '2027-03-08' }, undefined, '2027-03-15'],
    [
      'the last date of a finished series',
      { repeatUntil: '2027-03-09', done: true },
      undefined,
      '2027-03-08',
    ],
  ])('returns %s', (_, overrides, requestedDate, expectedDate) => {
    const reminder = buildReminder({ date: '2027-03-01', repeat: 'weekly', ...overrides });

    expect(resolveOccurrence(reminder, requestedDate, getNoon()).date).toBe(expectedDate);
  });
});
