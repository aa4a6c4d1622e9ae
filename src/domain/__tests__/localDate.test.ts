import { describeInTimeZones, setTimeZone } from '../../../test/timeZones';
import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
  countMonthsBetween,
  getWeekdayIndex,
  toInstant,
  toLocalDate,
  toLocalTime,
} from '../localDate';

it.each([
  ['America/New_York', '2027-07-01', '19:30'],
  ['Europe/London', '2027-07-02', '00:30'],
  ['Asia/Shanghai', '2027-07-02', '07:30'],
])('reads an instant on the clock of %s as %s %s', (timeZone, expectedDate, expectedTime) => {
  setTimeZone(timeZone);
  const instant = new Date('2027-07-01T23:30:00Z');

  expect([toLocalDate(instant), toLocalTime(instant)]).toEqual([expectedDate, expectedTime]);
});

describeInTimeZones('wall-clock dates', () => {
  it.each(['00:00', '23:59'])('converts a date at %s to an instant and back', (time) => {
    const instant = toInstant('2027-03-14', time);

    expect([toLocalDate(instant), toLocalTime(instant)]).toEqual(['2027-03-14', time]);
  });

  it('adds days across a daylight-saving change', () => {
    expect(addDaysToDate('2027-03-13', 20)).toBe('2027-04-02');
  });

  it('subtracts days across the start of a year', () => {
    expect(addDaysToDate('2027-01-01', -1)).toBe('2026-12-31');
  });

  it('counts whole days across a daylight-saving change', () => {
    expect(countDaysBetween('2027-03-13', '2027-04-02')).toBe(20);
  });

  it.each([
    ['2027-01-31', 1, '2027-02-28'],
    ['2028-01-31', 1, '2028-02-29'],
    ['2027-03-31', -1, '2027-02-28'],
    ['2027-12-01', 1, '2028-01-01'],
  ])('moves %s by %i months to %s', (date, monthCount, expectedDate) => {
    expect(addMonthsToDate(date, monthCount)).toBe(expectedDate);
  });

  it('counts month boundaries regardless of the day', () => {
    expect(countMonthsBetween('2026-12-31', '2027-02-01')).toBe(2);
  });

  it('gives Sunday the weekday index 0', () => {
    expect(getWeekdayIndex('2027-03-14')).toBe(0);
  });
});
