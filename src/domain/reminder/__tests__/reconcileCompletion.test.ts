import { buildReminder } from '../../../../test/buildReminder';
import { reconcileCompletion } from '../reconcileCompletion';
import { listDoneDays } from './listDoneDays';

const DONE_AT = '2027-03-10T09:00:00.000Z';

function editReminder(previous, changes) {
  return reconcileCompletion(previous, { ...previous, ...changes });
}

describe('a done reminder that does not repeat', () => {
  const previous = buildReminder({ done: true, doneAt: DONE_AT });

  it('stays done when its title changes', () => {
    const edited = buildReminder({ title: 'Water bill' });

    expect(reconcileCompletion(previous, edited)).toEqual({ ...edited, done: true, doneAt: DONE_AT });
  });

  it.each(['2027-03-09', '2027-03-11'])('is pending when it moves to %s', (date) => {
    expect(editReminder(previous, { date })).toMatchObject({ done: false, doneAt: undefined });
  });

  it('keeps only its first occurrence done when it starts to repeat', () => {
    expect(listDoneDays(editReminder(previous, { repeat: 'daily' }))).toEqual([10]);
  });
});

describe('a series in progress', () => {
  const previous = buildReminder({
    date: '2027-03-08',
    repeat: 'daily',
    completedThroughDate: '2027-03-10',
    completedDates: ['2027-03-12', '2027-03-15'],
  });

  it('keeps its completed dates when its time changes', () => {
    expect(listDoneDays(editReminder(previous, { allDay: false, time: '09:00' }))).toEqual([
      8, 9, 10, 12, 15,
    ]);
  });

  it('drops the completed dates that are no longer occurrences', () => {
    expect(editReminder(previous, { repeat: 'weekly' }).completedDates).toEqual(['2027-03-15']);
  });

  it('has no completed dates when it moves past them', () => {
    const reminder = editReminder(previous, { date: '2027-03-20' });

    expect(reminder).toMatchObject({ completedThroughDate: undefined, completedDates: undefined });
  });

  it('is done when its end date moves before the first pending occurrence', () => {
    expect(editReminder(previous, { repeatUntil: '2027-03-10' }).done).toBe(true);
  });

  it.each([
    ['2027-03-09', true],
    ['2027-03-11', false],
  ])('takes the state of %s when it stops repeating on that date', (date, done) => {
    const reminder = editReminder(previous, { repeat: 'none', date });

    expect(reminder).toMatchObject({ done, completedThroughDate: undefined, completedDates: undefined });
  });
});

it('makes only the added dates pending when a finished series is extended', () => {
  const previous = buildReminder({
    repeat: 'daily',
    repeatUntil: '2027-03-11',
    completedThroughDate: '2027-03-11',
    done: true,
    doneAt: DONE_AT,
  });

  expect(listDoneDays(editReminder(previous, { repeatUntil: '2027-03-16' }))).toEqual([10, 11]);
});
