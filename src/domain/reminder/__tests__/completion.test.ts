import { buildReminder } from '../../../../test/buildReminder';
import { describeInTimeZones } from '../../../../test/timeZones';
import { toInstant } from '../../localDate';
import { completeOccurrence, reopenOccurrence } from '../completion';
import { listDoneDays } from './listDoneDays';

function buildDose(overrides = {}) {
  return buildReminder({ date: '2027-03-07', time: '23:00', repeat: 'daily', ...overrides });
}

describeInTimeZones('completeOccurrence', () => {
  it('records when a reminder that does not repeat was done', () => {
    const now = toInstant('2027-03-10', '09:00');

    const reminder = completeOccurrence({ reminder: buildReminder(), date: '2027-03-10' }, now);

    expect(reminder).toMatchObject({ done: true, doneAt: now.toISOString() });
  });

  it('leaves 11 March pending when the 23:00 dose of 10 March is completed at 00:20', () => {
    const occurrence = { reminder: buildDose({ date: '2027-03-10' }), date: '2027-03-10' };

    expect(listDoneDays(completeOccurrence(occurrence, toInstant('2027-03-11', '00:20')))).toEqual([10]);
  });

  it('clears the missed occurrences before the completed one', () => {
    const reminder = completeOccurrence(
      { reminder: buildDose(), date: '2027-03-09' },
      toInstant('2027-03-12'),
    );

    expect(listDoneDays(reminder)).toEqual([7, 8, 9]);
  });

  it('keeps the occurrences that are not yet due pending when a future one is completed', () => {
    const now = toInstant('2027-03-09', '12:00');

    const reminder = completeOccurrence({ reminder: buildDose(), date: '2027-03-12' }, now);

    expect(listDoneDays(reminder)).toEqual([7, 8, 12]);
  });

  it("clears today's missed occurrence when a future one is completed", () => {
    const now = toInstant('2027-03-09', '23:30');

    const reminder = completeOccurrence({ reminder: buildDose(), date: '2027-03-12' }, now);

    expect(listDoneDays(reminder)).toEqual([7, 8, 9, 12]);
  });

  it('drops the completed dates that completedThroughDate covers', () => {
    const dose = buildDose({ completedDates: ['2027-03-09', '2027-03-20'] });

    const reminder = completeOccurrence({ reminder: dose, date: '2027-03-10' }, toInstant('2027-03-10'));

    expect(reminder).toMatchObject({ completedThroughDate: '2027-03-10', completedDates: ['2027-03-20'] });
  });

  it('finishes a series with its last pending occurrence', () => {
    const now = toInstant('2027-03-10');
    const occurrence = { reminder: buildDose({ repeatUntil: '2027-03-10' }), date: '2027-03-10' };

    expect(completeOccurrence(occurrence, now)).toMatchObject({ done: true, doneAt: now.toISOString() });
  });

  it('keeps a series open when its last occurrence is completed ahead of the others', () => {
    const occurrence = { reminder: buildDose({ repeatUntil: '2027-03-10' }), date: '2027-03-10' };

    expect(completeOccurrence(occurrence, toInstant('2027-03-08')).done).toBe(false);
  });
});

describe('reopenOccurrence', () => {
  it('makes a reminder that does not repeat pending', () => {
    const reminder = buildReminder({ done: true, doneAt: '2027-03-10T09:00:00.000Z' });

    expect(reopenOccurrence({ reminder, date: reminder.date })).toMatchObject({
      done: false,
      doneAt: undefined,
    });
  });

  it('keeps the occurrences before and after the reopened one done', () => {
    const reminder = buildDose({ completedThroughDate: '2027-03-10', completedDates: ['2027-03-12'] });

    expect(listDoneDays(reopenOccurrence({ reminder, date: '2027-03-08' }))).toEqual([7, 9, 10, 12]);
  });

  it('reopens a finished series', () => {
    const reminder = buildDose({ repeatUntil: '2027-03-09', completedThroughDate: '2027-03-09', done: true });

    expect(listDoneDays(reopenOccurrence({ reminder, date: '2027-03-09' }))).toEqual([7, 8]);
  });
});
