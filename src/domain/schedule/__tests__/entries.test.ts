import { buildCountdown } from '../../../../test/buildRecords';
import { buildReminder } from '../../../../test/buildReminder';
import { describeInTimeZones } from '../../../../test/timeZones';
import { buildSchedule } from '../entries';
import { listScheduleRows } from '../rows';

const atLocalTime = (dateTime) => new Date(dateTime).toISOString();

function buildWeek(input) {
  return buildSchedule({ reminders: [], countdowns: [], ...input }, '2027-03-08', '2027-03-14');
}

describeInTimeZones('the schedule', () => {
  it('orders a day as all-day entries, then reminders and countdowns by time', () => {
    const schedule = buildWeek({
      reminders: [buildReminder({ time: '14:00' }), buildReminder()],
      countdowns: [buildCountdown({ startedAt: atLocalTime('2027-03-10T09:00') })],
    });

    expect(schedule.listEntries('2027-03-10').map(({ time }) => time)).toEqual([undefined, '09:03', '14:00']);
  });

  it('lists a countdown that crosses midnight on the day of its end', () => {
    const schedule = buildWeek({
      countdowns: [buildCountdown({ startedAt: atLocalTime('2027-03-07T23:59') })],
    });

    expect(schedule.listEntries('2027-03-08')).toHaveLength(1);
  });

  it('hides a finished countdown and keeps a running one', () => {
    const startedAt = atLocalTime('2027-03-10T09:00');
    const countdowns = [
      buildCountdown({ id: 'running', startedAt }),
      buildCountdown({ state: 'finished', finishedAt: startedAt }),
    ];

    const entries = buildWeek({ countdowns, hideCompletedCountdowns: true }).listEntries('2027-03-10');

    expect(entries.map(({ key }) => key)).toEqual(['running']);
  });

  it('hides only the completed occurrences of a series', () => {
    const reminders = [
      buildReminder({ repeat: 'daily', category: 'medicine', completedThroughDate: '2027-03-10' }),
    ];

    const schedule = buildWeek({ reminders, hideCompletedReminders: true });

    expect(['2027-03-10', '2027-03-11'].map(schedule.listTones)).toEqual([[], ['medicine']]);
  });
});

describe('listScheduleRows', () => {
  it('extends the timeline to an early entry, after the all-day row', () => {
    const schedule = buildWeek({ reminders: [buildReminder({ time: '06:30' })] });

    const [, ...slots] = listScheduleRows(schedule, 'day', '2027-03-10', []);

    expect(slots.slice(0, 3).map(({ hour }) => hour)).toEqual([undefined, 6, 7]);
  });

  it('lists the selected day and the days with entries in the week view', () => {
    const schedule = buildWeek({ reminders: [buildReminder()] });

    const rows = listScheduleRows(schedule, 'week', '2027-03-08', ['2027-03-08', '2027-03-09', '2027-03-10']);

    expect(rows.map(({ type }) => type)).toEqual(['dayHeading', 'emptyDay', 'dayHeading', 'agendaEntry']);
  });
});
