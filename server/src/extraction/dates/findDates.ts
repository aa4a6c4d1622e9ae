import { getDaysInMonth, isExists } from 'date-fns';
import { parseMonth, parseWeekday, WEEKDAY_PATTERN } from './calendarNames';
import { DATE_FORMATS, type FieldOrder } from './dateFormats';
import { matchFormats, type Certainty, type Span } from './matchFormats';
import { listStampRepairs, repairConfusions } from './repairConfusions';

/** One valid way to read a printed date. */
export interface DateReading {
  order: FieldOrder;
  year?: number;
  month: number;
  /** The month's last day when the text has no day. */
  day: number;
}

export interface DateMatch extends Span {
  readings: DateReading[];
  certainty: Certainty;
  isDamaged: boolean;
  hasMonthName: boolean;
  /** The weekday printed next to the date, as `Date.getDay`. */
  weekday?: number;
}

const LEAP_YEAR = 2000;
const MINGUO_EPOCH_YEAR = 1911;
const WEEKDAY_BEFORE = new RegExp(`(?<![a-z])(${WEEKDAY_PATTERN})[ ,.]{0,3}(?:the )?$`, 'i');
const WEEKDAY_AFTER = new RegExp(`^[ ,(]{0,3}(${WEEKDAY_PATTERN})(?![a-z])`, 'i');

function parseYear(text: string): number {
  if (text.length === 3) return Number(text) + MINGUO_EPOCH_YEAR;
  return text.length === 2 ? 2000 + Number(text) : Number(text);
}

function parseReading(fields: string[], order: FieldOrder): DateReading | undefined {
  const [yearText, monthText = '', dayText] = ['y', 'm', 'd'].map((field) => fields[order.indexOf(field)]);
  if (yearText?.length === 1) return undefined;
  const year = yearText === undefined ? undefined : parseYear(yearText);
  const month = parseMonth(monthText);
  const day =
    dayText === undefined ? getDaysInMonth(new Date(year ?? LEAP_YEAR, month - 1)) : Number(dayText);
  return isExists(year ?? LEAP_YEAR, month - 1, day) ? { order, year, month, day } : undefined;
}

function findWeekday(text: string, { start, end }: Span): number | undefined {
  const name = (WEEKDAY_BEFORE.exec(text.slice(0, start)) ?? WEEKDAY_AFTER.exec(text.slice(end)))?.[1];
  return name === undefined ? undefined : parseWeekday(name);
}

function matchDates(text: string): DateMatch[] {
  return matchFormats(text, DATE_FORMATS, ([matchedText, ...fields], { orders, certainty, isDamaged }) => {
    const readings = orders.flatMap((order) => parseReading(fields, order) ?? []);
    if (readings.length === 0) return undefined;
    return { readings, certainty, isDamaged, hasMonthName: /[a-z月]/i.test(matchedText) };
  });
}

function isFullDate({ certainty, readings }: DateMatch): boolean {
  return certainty === 'certain' && readings.some(({ order }) => order.length === 3);
}

/** Replaces the matches that are only a part of a misread stamp's date. */
function repairStamp(text: string, matches: DateMatch[]): DateMatch[] {
  if (matches.some(isFullDate)) return matches;
  const repaired = listStampRepairs(text).flatMap(matchDates).find(isFullDate);
  if (!repaired) return matches;
  return [
    ...matches.filter(({ start, end }) => end <= repaired.start || start >= repaired.end),
    { ...repaired, certainty: 'possible', isDamaged: true },
  ];
}

/** Finds the dates in one line of text, each with all of its valid readings. */
export function findDates(lineText: string): DateMatch[] {
  if (!/\d/.test(lineText)) return [];
  const text = repairConfusions(lineText);
  return repairStamp(text, matchDates(text)).map((match) => ({
    ...match,
    weekday: findWeekday(text, match),
  }));
}
