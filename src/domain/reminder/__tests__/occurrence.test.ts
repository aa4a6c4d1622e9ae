import { buildReminder } from '../../../../test/buildReminder';
import { describeInTimeZones, setTimeZone } from '../../../../test/timeZones';
import { toInstant, toLocalTime } from '../../localDate';
import { getDueInstant, groupOccurrencesByDate, isOccurrenceOverdue } from '../occurrence';

it.each(['Asia/Tokyo', 'America/Los_Angeles'])('keeps all-day 12 March on 12 March in %s', (timeZone) => {
  const reminder = buildReminder({ date: '2027-03-12' });
  setTimeZone(timeZone);

  const occurrencesByDate = groupOccurrencesByDate([reminder], '2027-03-01', '2027-03-31');

  expect([...occurrencesByDate.keys()]).toEqual(['2027-03-12']);
  expect(getDueInstant({ reminder, date: '2027-03-12' })).toEqual(new Date(2027, 2, 12));
});

describeInTimeZones('occurrences', () => {
  it('keeps daily 08:00 at 08:00 on every day of a year with daylight-saving changes', () => {
    const reminder = buildReminder({ date: '2027-01-01', time: '08:00', repeat: 'daily' });

    const occurrences = [...groupOccurrencesByDate([reminder], '2027-01-01', '2027-12-31').values()].flat();

    expect(occurrences.map(getDueInstant).map(toLocalTime)).toEqual(Array(365).fill('08:00'));
  });

  it('orders a date with all-day occurrences first and the rest by time', () => {
    const reminders = [
      buildReminder({ title: 'Evening', time: '18:00' }),
      buildReminder({ title: 'Morning', time: '08:00', date: '2027-03-01', repeat: 'daily' }),
      buildReminder({ title: 'All day' }),
    ];

    const occurrences = groupOccurrencesByDate(reminders, '2027-03-10', '2027-03-10').get('2027-03-10');

    expect(occurrences.map(({ reminder }) => reminder.title)).toEqual(['All day', 'Morning', 'Evening']);
  });

  it.each([
    ['a timed occurrence in its own minute', { time: '14:00' }, '2027-03-10', '14:00', false],
    ['a timed occurrence a minute later', { time: '14:00' }, '2027-03-10', '14:01', true],
    ['an all-day occurrence late on its day', {}, '2027-03-10', '23:59', false],
    ['an all-day occurrence on the next day', {}, '2027-03-11', '00:00', true],
    [
      'an all-day occurrence with a stale time',
      { allDay: true, time: '08:00' },
      '2027-03-10',
      '12:00',
      false,
    ],
    ['a done occurrence', { done: true }, '2027-03-11', '12:00', false],
  ])('decides whether %s is overdue', (_, overrides, nowDate, nowTime, expected) => {
    const occurrence = { reminder: buildReminder(overrides), date: '2027-03-10' };

    expect(isOccurrenceOverdue(occurrence, toInstant(nowDate, nowTime))).toBe(expected);
  });
});
