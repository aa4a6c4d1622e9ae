import { getDay, parseISO } from 'date-fns';
import type { Box, TextPage } from '../../ocr/TextLine';
import { parseWeekday, WEEKDAY_PATTERN } from '../dates/calendarNames';
import { addToDate, getCaptureDate, getNextDateAtTime } from '../dates/localDates';
import { readDates, readTimes, type PageDate, type PageTime } from '../dates/readPage';
import type { DateExpectation } from '../dates/resolveDate';
import type { CaptureContext } from '../Scene';
import { filterByRole, isLabelDistant } from '../text/assignLabels';
import { getHorizontalOverlap, isSameRow } from '../text/layout';
import { DATE_LABELS, TIME_LABELS } from './keywords';

/** When a journey, event or appointment starts. */
interface Start {
  date: string;
  time?: string;
  /** The boarding or doors time. */
  entryTime?: string;
  hasPrintedDate: boolean;
  isDateUncertain: boolean;
  isTimeUncertain: boolean;
  lacksMeridiem: boolean;
}

type StartDate = PageDate<'start' | 'ignored' | 'generic'>;
type StartTime = PageTime<'start' | 'entry' | 'ignored' | 'generic'>;

const EXPECTATION: DateExpectation = { minDays: -1, maxDays: 550, monthOnly: 'rejected' };
const MAX_MINUTES_AFTER_ENTRY = 150;
const MINUTES_PER_DAY = 24 * 60;
const DAY_OFFSETS: [RegExp, number][] = [
  [/后天|後天/, 2],
  [/tomorrow|明天|明日|明晚/i, 1],
];
const WEEKDAY = new RegExp(`(?<![a-z])${WEEKDAY_PATTERN}(?![a-z])`, 'i');

function isUnlabelled(token: StartDate | StartTime): boolean {
  return (
    token.role === 'generic' || (token.role !== 'start' && token.role !== 'entry' && isLabelDistant(token))
  );
}

function isAdjacent(first: Box, second: Box): boolean {
  const isSameLine = first.left === second.left && first.top === second.top;
  return isSameLine || (isSameRow(first, second) && -getHorizontalOverlap(first, second) < first.height * 2);
}

function chooseDate(dates: StartDate[], context: CaptureContext): StartDate | undefined {
  const unlabelledDates = dates.filter(isUnlabelled);
  const candidates = [
    ...dates.filter(({ role, certainty }) => role === 'start' && certainty !== 'possible'),
    ...unlabelledDates.filter(({ certainty }) => certainty === 'certain'),
    ...filterByRole(dates, 'start'),
    ...unlabelledDates.filter(({ isPlausible }) => isPlausible),
    // A label such as "Arrives" in another line may describe a time or a city, and not this date.
    ...filterByRole(dates, 'ignored')
      .filter(({ labelCost, isPlausible }) => labelCost > 1 && isPlausible && dates.length === 1)
      .map((date) => ({ ...date, role: undefined, isUncertain: true })),
  ];
  const [first] = candidates;
  if (first?.role === 'start' && first.isPlausible) return first;
  // An unlabelled date that is today or earlier, beside a later one, is the date of sale.
  const upcoming = candidates.find(
    ({ date, isPlausible, certainty }) =>
      isPlausible && date > getCaptureDate(context) && (certainty === 'certain' || !first?.isPlausible),
  );
  if (!upcoming) return candidates.find(({ isPlausible }) => isPlausible) ?? first;
  return first?.isPlausible && first.date !== upcoming.date ? { ...upcoming, isUncertain: true } : upcoming;
}

function toMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function followsEntry({ time }: StartTime, entry: StartTime): boolean {
  const minutes = (toMinutes(time) - toMinutes(entry.time) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return minutes > 0 && minutes <= MAX_MINUTES_AFTER_ENTRY;
}

function chooseTime(
  times: StartTime[],
  dates: StartDate[],
  date: StartDate | undefined,
): StartTime | undefined {
  const [entry] = filterByRole(times, 'entry');
  const labelledTimes = times.filter(({ role }) => role === 'start');
  const labelled = labelledTimes.find(({ certainty }) => certainty !== 'possible') ?? labelledTimes[0];
  const listLineDates = ({ line }: StartTime): StartDate[] =>
    dates.filter((other) => isAdjacent(other.line.box, line.box));
  const isBesideDate = (time: StartTime): boolean =>
    listLineDates(time).some((other) => other.date === date?.date && other.role !== 'ignored');
  // A time in the line of another date belongs to that date.
  const unlabelledTimes = times.filter(
    (time) => isUnlabelled(time) && (isBesideDate(time) || listLineDates(time).length === 0),
  );
  if (entry) return labelled ?? unlabelledTimes.find((time) => followsEntry(time, entry)) ?? entry;
  const unlabelled =
    unlabelledTimes.find(isBesideDate) ?? unlabelledTimes.find(({ role }) => role) ?? unlabelledTimes[0];
  if (labelled || !unlabelled) return labelled;
  // Of a departure and an arrival, the departure is the earlier, unless the journey is overnight.
  const hasEarlierRival = unlabelledTimes.some(({ time }) => time < unlabelled.time);
  return {
    ...unlabelled,
    isUncertain: unlabelled.isUncertain || (hasEarlierRival && !isBesideDate(unlabelled)),
  };
}

/** Reads "tomorrow" or a weekday in the time's line; otherwise takes the time's next occurrence. */
function inferDate({ line, time }: StartTime, context: CaptureContext): string {
  const dayOffset = DAY_OFFSETS.find(([pattern]) => pattern.test(line.text))?.[1];
  if (dayOffset !== undefined) return addToDate(getCaptureDate(context), { days: dayOffset });
  const nextDate = getNextDateAtTime(time, context);
  const weekdayName = WEEKDAY.exec(line.text)?.[0];
  if (weekdayName === undefined) return nextDate;
  return addToDate(nextDate, { days: (parseWeekday(weekdayName) - getDay(parseISO(nextDate)) + 7) % 7 });
}

/** Finds the start among a ticket's dates and times, past those of sale, arrival and gate closing. */
export function findStart(page: TextPage, context: CaptureContext): Start | undefined {
  const dates = readDates(page, context, DATE_LABELS, () => EXPECTATION);
  const times = readTimes(page, TIME_LABELS);
  const printedDate = chooseDate(dates, context);
  const time = chooseTime(times, dates, printedDate);
  const date = printedDate?.date ?? (time && inferDate(time, context));
  if (date === undefined) return undefined;
  return {
    date,
    time: time?.time,
    entryTime: filterByRole(times, 'entry')[0]?.time,
    hasPrintedDate: printedDate !== undefined,
    isDateUncertain: printedDate?.isUncertain ?? true,
    isTimeUncertain: time?.isUncertain ?? true,
    lacksMeridiem: time?.lacksMeridiem ?? false,
  };
}

/** Reads a time without a meridiem as afternoon when it is before `earliestMorningHour`, and flags it. */
export function assumeAfternoon(start: Start, earliestMorningHour: number): Start {
  const hour = Number(start.time?.slice(0, 2));
  if (!start.time || !start.lacksMeridiem || hour >= earliestMorningHour) return start;
  return { ...start, time: `${hour + 12}${start.time.slice(2)}`, isTimeUncertain: true };
}

export function isUpcoming({ date, time = '23:59' }: Start, context: CaptureContext): boolean {
  return `${date}T${time}` > context.capturedAt;
}
