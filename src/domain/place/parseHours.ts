import { listMatches } from '@snapdue/common/listMatches';
import { SYNONYMS, WEEKDAY_NAMES } from './hoursWords';

/** "HH:mm". `closesAt` can be "24:00", or earlier than `opensAt` for hours that pass midnight. */
export interface TimeRange {
  opensAt: string;
  closesAt: string;
}

/** The ranges of each listed day, by weekday index (0 for Sunday). A closed day has an empty array. */
export type WeeklyHours = Map<number, TimeRange[]>;

const MAX_TEXT_LENGTH = 500;
const DAYS_PER_WEEK = WEEKDAY_NAMES.length;

const DAY = `(?:${WEEKDAY_NAMES.flat().join('|')})`;
const DAY_RANGE = `${DAY}(?:-${DAY})?`;
const TIME = '(?:(?:[01]?\\d|2[0-3]):[0-5]\\d|24:00)';
const TIME_RANGE = `${TIME}-${TIME}`;

// mon-wed,fri09:00-12:00,14:00-18:00
const ENTRY = new RegExp(
  `(${DAY_RANGE}(?:,${DAY_RANGE})*):?(closed|${TIME_RANGE}(?:,?${TIME_RANGE})*)[;,.。]*`,
  'g',
);
const TIME_RANGES = new RegExp(`(${TIME})-(${TIME})`, 'g');

function normalizeText(text: string): string {
  return SYNONYMS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.normalize('NFKC').toLowerCase(),
  ).replace(/\s+/g, '');
}

/** A range can wrap past Sunday, as "fri-mon" does. */
function listWeekdayIndexes(dayRange: string): number[] {
  const [first = 0, last = first] = dayRange
    .split('-')
    .map((name) => WEEKDAY_NAMES.findIndex((names) => names.includes(name)));
  const dayCount = ((last - first + DAYS_PER_WEEK) % DAYS_PER_WEEK) + 1;
  return Array.from({ length: dayCount }, (_, offset) => (first + offset) % DAYS_PER_WEEK);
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
 * Parses "Mon–Fri 09:00–18:30; Sat 10:00–14:00; Sun closed". Returns undefined unless all of `text` is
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
