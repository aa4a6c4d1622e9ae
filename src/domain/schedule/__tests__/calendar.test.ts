import { describeInTimeZones } from '../../../../test/timeZones';
import { listVisibleWeeks, stepDate } from '../calendar';

const SUNDAY = 0;
const MONDAY = 1;

describeInTimeZones('the calendar', () => {
  it.each([
    [MONDAY, '2027-03-08'],
    [SUNDAY, '2027-03-14'],
  ])('starts the week of Sunday 14 March on weekday %d', (firstWeekdayIndex, expectedDate) => {
    expect(listVisibleWeeks('week', '2027-03-14', firstWeekdayIndex)[0][0]).toBe(expectedDate);
  });

  it.each([
    ['2027-02-10', 4],
    ['2027-03-10', 5],
    ['2027-05-10', 6],
  ])('covers the month of %s with %d weeks', (date, weekCount) => {
    expect(listVisibleWeeks('month', date, MONDAY)).toHaveLength(weekCount);
  });

  it.each([
    ['day', '2027-02-01'],
    ['week', '2027-02-07'],
    ['month', '2027-02-28'],
  ])('steps one %s from 31 January', (view, expectedDate) => {
    expect(stepDate(view, '2027-01-31', 1)).toBe(expectedDate);
  });
});
