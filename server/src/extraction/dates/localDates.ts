import { add, differenceInCalendarDays, lightFormat, parseISO, type Duration } from 'date-fns';
import type { CaptureContext } from '../Scene';

export function formatLocalDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function getCaptureDate({ capturedAt }: CaptureContext): string {
  return capturedAt.slice(0, 'YYYY-MM-DD'.length);
}

export function addToDate(date: string, duration: Duration): string {
  return formatLocalDate(add(parseISO(date), duration));
}

/** Negative for a date before the capture. */
export function getDaysAfterCapture(date: string, context: CaptureContext): number {
  return differenceInCalendarDays(parseISO(date), parseISO(context.capturedAt));
}

/** The date on which the clock next shows `time`. */
export function getNextDateAtTime(time: string, context: CaptureContext): string {
  const captureDate = getCaptureDate(context);
  return `${captureDate}T${time}` >= context.capturedAt ? captureDate : addToDate(captureDate, { days: 1 });
}
