import { buildReminder } from '../../../../test/buildReminder';
import { describeInTimeZones, setTimeZone } from '../../../../test/timeZones';
import { toInstant, toLocalTime } from '../../localDate';
import { isStillDue, listDueOccurrences } from '../due';

const MS_PER_MINUTE = 60_000;

/** Checks once a minute through `date`, and returns the clock time of each check that reported `reminder`. */
function listReportedTimes(reminder, date) {
  const times = [];
  for (let now = toInstant(date); now < toInstant(date, '23:59'); now = new Date(+now + MS_PER_MINUTE)) {
    const since = new Date(+now - MS_PER_MINUTE);
    if (listDueOccurrences([reminder], since, now).length > 0) times.push(toLocalTime(now));
  }
  return times;
}

it.each([
  ['skipped', 'America/New_York', '2027-03-14', '02:30', '03:30'],
  ['repeated', 'America/New_York', '2027-11-07', '01:30', '01:30'],
  ['skipped', 'Europe/London', '2027-03-28', '01:30', '02:30'],
  ['repeated', 'Europe/London', '2027-10-31', '01:30', '01:30'],
])('reports a time in the %s hour in %s once', (_, timeZone, date, time, expectedTime) => {
  setTimeZone(timeZone);
  const reminder = buildReminder({ date: '2027-01-01', time, repeat: 'daily' });

  expect(listReportedTimes(reminder, date)).toEqual([expectedTime]);
});

describeInTimeZones('listDueOccurrences', () => {
  it('reports a timed reminder once, at its time', () => {
    expect(listReportedTimes(buildReminder({ time: '14:00' }), '2027-03-10')).toEqual(['14:00']);
  });

  it('reports an all-day reminder at the start of its day', () => {
    expect(listReportedTimes(buildReminder(), '2027-03-10')).toEqual(['00:00']);
  });

  it('does not report an occurrence that was completed early', () => {
    const reminder = buildReminder({ time: '14:00', repeat: 'daily', completedDates: ['2027-03-10'] });

    expect(listReportedTimes(reminder, '2027-03-10')).toEqual([]);
  });

  it('reports only the latest occurrence of a series after a long absence', () => {
    const reminder = buildReminder({ date: '2027-01-01', time: '08:00', repeat: 'daily' });

    const occurrences = listDueOccurrences(
      [reminder],
      toInstant('2027-02-01'),
      toInstant('2027-03-10', '07:00'),
    );

    expect(occurrences).toEqual([{ reminder, date: '2027-03-09' }]);
  });

  it('reports nothing when the clock was set back', () => {
    const reminder = buildReminder({ date: '2027-01-01', time: '08:00', repeat: 'daily' });

    expect(listDueOccurrences([reminder], toInstant('2027-03-12'), toInstant('2027-03-10'))).toEqual([]);
  });
});

describe('isStillDue', () => {
  const reminder = buildReminder({ time: '14:00' });
  const occurrence = { reminder, date: reminder.date };

  it.each([
    [{ title: 'Water bill' }, true],
    [{ done: true }, false],
    [{ date: '2027-03-11' }, false],
    [{ time: '16:00' }, false],
  ])('after the change %j is %s', (changes, expected) => {
    expect(isStillDue(occurrence, [{ ...reminder, ...changes }])).toBe(expected);
  });

  it('is false for a deleted reminder', () => {
    expect(isStillDue(occurrence, [])).toBe(false);
  });
});
