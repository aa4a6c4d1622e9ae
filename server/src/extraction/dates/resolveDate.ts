import { differenceInCalendarDays, isExists, parseISO } from 'date-fns';
import type { FieldOrder } from './dateFormats';
import type { DateOrder } from './dateOrder';
import type { DateMatch, DateReading } from './findDates';
import { formatLocalDate } from './localDates';

/** What a scene expects of a date. */
export interface DateExpectation {
  /** The plausible range, in days from the capture. */
  minDays: number;
  maxDays: number;
  /** Whether a month and year without a day is a date, and whether "03/27" is read as one. */
  monthOnly: 'rejected' | 'accepted' | 'preferred';
}

export interface ResolvedDate {
  date: string;
  hasYear: boolean;
  hasDay: boolean;
  isPlausible: boolean;
  isUncertain: boolean;
}

interface Candidate {
  date: Date;
  order: FieldOrder;
  dayOffset: number;
  isPlausible: boolean;
  isExpectedOrder: boolean;
  contradictsWeekday: boolean;
}

const EXPECTED_FIELD_ORDERS: Record<DateOrder, FieldOrder[]> = {
  dmy: ['dmy', 'dm', 'my'],
  mdy: ['mdy', 'md'],
  ymd: ['ymd', 'md'],
};
/** A date without a year that is at most this far in the past is overdue, not next year's. */
const MAX_OVERDUE_DAYS = 60;
const MAX_RECENT_DAYS = 14;
/** No scene expects a date this far from the capture, so such a reading is a code or a misread. */
const MAX_DISTANCE_DAYS = 15 * 365;

function inferYear(
  { month, day }: DateReading,
  captureDate: Date,
  { maxDays }: DateExpectation,
): number | undefined {
  // The range of one year ends at maxDays for a date that is expected in the past.
  const earliestOffset = Math.min(-MAX_OVERDUE_DAYS, maxDays - 365);
  return [-1, 0, 1]
    .map((yearOffset) => captureDate.getFullYear() + yearOffset)
    .filter((year) => isExists(year, month - 1, day))
    .find((year) => differenceInCalendarDays(new Date(year, month - 1, day), captureDate) >= earliestOffset);
}

function isExpectedOrder(
  { hasMonthName, readings }: DateMatch,
  order: FieldOrder,
  { monthOnly }: DateExpectation,
  dateOrder: DateOrder | undefined,
): boolean {
  if (monthOnly === 'preferred' && readings.some((reading) => reading.order === 'my')) return order === 'my';
  if (hasMonthName && order.length === 3) return order === 'dmy';
  return dateOrder !== undefined && EXPECTED_FIELD_ORDERS[dateOrder].includes(order);
}

function compareCandidates(first: Candidate, second: Candidate): number {
  return (
    Number(second.isPlausible) - Number(first.isPlausible) ||
    Number(first.contradictsWeekday) - Number(second.contradictsWeekday) ||
    Number(second.isExpectedOrder) - Number(first.isExpectedOrder) ||
    Number(first.dayOffset < 0) - Number(second.dayOffset < 0) ||
    Math.abs(first.dayOffset) - Math.abs(second.dayOffset)
  );
}

/** A rival is another reading that neither the weekday nor the expected order rules out. */
function isRival(candidate: Candidate, best: Candidate, match: DateMatch): boolean {
  if (candidate.dayOffset === best.dayOffset || candidate.contradictsWeekday) return false;
  if (candidate.isExpectedOrder) return candidate.isPlausible || !best.isExpectedOrder;
  const isUpcomingAlternative = best.dayOffset < -MAX_RECENT_DAYS && candidate.dayOffset > MAX_RECENT_DAYS;
  return (
    candidate.isPlausible && (!best.isExpectedOrder || isUpcomingAlternative) && match.weekday === undefined
  );
}

/** Chooses among the readings of `match`, and infers a missing year from `capturedAt`. */
export function resolveDate(
  match: DateMatch,
  expectation: DateExpectation,
  { capturedAt, dateOrder }: { capturedAt: string; dateOrder: DateOrder | undefined },
): ResolvedDate | undefined {
  const captureDate = parseISO(capturedAt);
  const [best, ...others] = match.readings
    .filter(({ order }) => order.includes('d') || expectation.monthOnly !== 'rejected')
    .flatMap((reading): Candidate[] => {
      const year = reading.year ?? inferYear(reading, captureDate, expectation);
      if (year === undefined) return [];
      const date = new Date(year, reading.month - 1, reading.day);
      const dayOffset = differenceInCalendarDays(date, captureDate);
      return [
        {
          date,
          order: reading.order,
          dayOffset,
          isPlausible: dayOffset >= expectation.minDays && dayOffset <= expectation.maxDays,
          isExpectedOrder: isExpectedOrder(match, reading.order, expectation, dateOrder),
          contradictsWeekday: match.weekday !== undefined && match.weekday !== date.getDay(),
        },
      ];
    })
    .filter(({ dayOffset }) => Math.abs(dayOffset) <= MAX_DISTANCE_DAYS)
    .sort(compareCandidates);
  if (!best) return undefined;
  return {
    date: formatLocalDate(best.date),
    hasYear: best.order.includes('y'),
    hasDay: best.order.includes('d'),
    isPlausible: best.isPlausible,
    isUncertain:
      match.isDamaged ||
      !best.isPlausible ||
      best.contradictsWeekday ||
      others.some((candidate) => isRival(candidate, best, match)),
  };
}
