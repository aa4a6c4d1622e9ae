import { listMatches } from '@snapdue/common/listMatches';
import { listWeekdayRange } from '../listWeekdayRange';
import { convertTo24Hour } from './convertTo24Hour';
import { SYNONYMS, WEEKDAY_NAMES } from './hoursWords';

/** "HH:mm". `closesAt` can be "24:00", or earlier than `opensAt` for hours that pass midnight. */
export interface TimeRange {
  opensAt: string;
  closesAt: string;
}

/** The ranges of each listed day, by weekday index (0 for Sunday). A closed day has an empty array. */
export type WeeklyHours = Map<number, TimeRange[]>;

const MAX_TEXT_LENGTH = 500;

const DAY = `(?:${WEEKDAY_NAMES.flat().join('|')})`;
const DAY_RANGE = `${DAY}(?:-${DAY})?`;
const DAY_LIST = `${DAY_RANGE}(?:,${DAY_RANGE})*`;
const TIME = '(?:(?:[01]?\\d|2[0-3]):[0-5]\\d|24:00)';
const TIME_RANGE = `${TIME}-${TIME}`;

// mon-wed,fri09:00-12:00,14:00-18:00
const ENTRY = new RegExp(`(${DAY_LIST}):?(closed|${TIME_RANGE}(?:,?${TIME_RANGE})*)[;,.。]*`, 'g');
const TIME_RANGES = new RegExp(`(${TIME})-(${TIME})`, 'g');
// "closedonsun" in "mon-sat09:00-17:00,closedonsun"
const DAYS_AFTER_CLOSED = new RegExp(`(?<=^|[\\d;,.])closed(?:on)?(${DAY_LIST})(?=$|[;.])`, 'g');

function normalizeText(text: string): string {
  const canonicalText = SYNONYMS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.normalize('NFKC').toLowerCase(),
  );
  return convertTo24Hour(canonicalText).replace(/\s+/g, '').replace(DAYS_AFTER_CLOSED, '$1closed');
}

function listWeekdayIndexes(dayRange: string): number[] {
  const [first = 0, last = first] = dayRange
    .split('-')
    .map((name) => WEEKDAY_NAMES.findIndex((names) => names.includes(name)));
  return listWeekdayRange(first, last);
}

/** Returns undefined for "9:00-5:00", whose closing time is probably on the 12-hour clock. */
function parseTimeRanges(text: string): TimeRange[] | undefined {
  const ranges: TimeRange[] = [];
  for (const [, opensAt = '', closesAt = ''] of listMatches(text, TIME_RANGES)) {
    const range = { opensAt: opensAt.padStart(5, '0'), closesAt: closesAt.padStart(5, '0') };
    if (range.closesAt !== closesAt && range.opensAt < '13:00') return undefined;
    ranges.push(range);
  }
  return ranges;
}

/**
 * Parses "Mon–Fri 09:00–18:30; Sat 10am–2pm; Sun closed". Returns undefined unless all of `text` is
 * understood, since the rest could be an exception such as "except holidays".
 */
export function parseHours(text: string): WeeklyHours | undefined {
  if (text.length > MAX_TEXT_LENGTH) return undefined;
  const normalizedText = normalizeText(text);
  if (!normalizedText || normalizedText.replace(ENTRY, '')) return undefined;

  const hours: WeeklyHours = new Map();
  for (const [, days = '', times = ''] of listMatches(normalizedText, ENTRY)) {
    const ranges = parseTimeRanges(times);
    if (!ranges) return undefined;
    for (const weekdayIndex of days.split(',').flatMap(listWeekdayIndexes)) {
      // A later "closed" is an exception. Later hours could either replace the earlier ones or add to them.
      if (hours.has(weekdayIndex) && ranges.length > 0) return undefined;
      hours.set(weekdayIndex, ranges);
    }
  }
  return hours;
}
