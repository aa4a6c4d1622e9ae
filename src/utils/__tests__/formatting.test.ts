import { createTranslator } from '../../i18n/createTranslator';
import { createFormatter } from '../createFormatter';
import { formatClock } from '../formatClock';

const english = createFormatter(createTranslator('en'), 'en-GB', true);

it.each([
  [134, '02:14'],
  [3725, '1:02:05'],
  [259_200, '72:00:00'],
])('formats %d s as the clock %s', (durationSec, expected) => {
  expect(formatClock(durationSec)).toBe(expected);
});

it.each([
  ['2027-03-09', 'Yesterday'],
  ['2027-03-12', 'Fri 12 Mar'],
  ['2028-03-12', '12 Mar 2028'],
])('names the day %s', (date, expected) => {
  expect(english.formatDay(date, '2027-03-10')).toBe(expected);
});

it('follows a 12-hour clock', () => {
  expect(createFormatter(createTranslator('en'), 'en-US', false).formatTime('00:05')).toMatch(/^12:05\sAM$/);
});

it('speaks a duration in words', () => {
  expect(english.formatSpokenDuration(3720)).toBe('1 hour 2 minutes');
});

it('formats a date in Chinese', () => {
  expect(createFormatter(createTranslator('zh-Hans'), 'zh-CN', true).formatDate('2027-03-10', 'short')).toBe(
    '3月10日',
  );
});
