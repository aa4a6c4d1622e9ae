import { isSameDay } from 'date-fns/isSameDay';
import { getNextFullHourMinute, MINUTES_PER_DAY, MINUTES_PER_HALF_DAY } from '../../minuteOfDay';
import { AFTERNOON_SUBJECT, MORNING_SUBJECT } from '../keywords/subjectWords';
import { compilePhrase } from '../patterns';
import type { Clock, DayPart, Timing } from './Timing';

interface ResolvedTime {
  /** Minutes after the midnight that starts the named day. 1440 or more for "tonight at one". */
  minuteOfDay: number;
  isUncertain: boolean;
}

export interface TimeContext {
  now: Date;
  text: string;
  isAlarm: boolean;
}

const DEFAULT_HOURS: Record<DayPart, number> = { morning: 9, afternoon: 15, evening: 18, night: 20 };
/** With no other clue, an earlier hour is read as pm. */
const FIRST_MORNING_HOUR = { alarm: 4, task: 7 };
/** People plan things at these hours both in the morning and in the evening. */
const AMBIGUOUS_HOURS = [6, 7, 8, 9];
const LAST_NIGHT_HOUR = 4;

const MORNING_REGEX = compilePhrase(MORNING_SUBJECT);
const AFTERNOON_REGEX = compilePhrase(AFTERNOON_SUBJECT);

function getMinuteOfDay(date: Date): number {
  return date.getHours() * 60 + date.getMinutes();
}

function inferDayPart(hour: number, text: string): DayPart | undefined {
  if (MORNING_REGEX.test(text) && hour > 2 && hour < 12) {
    return 'morning';
  }
  return AFTERNOON_REGEX.test(text) ? 'afternoon' : undefined;
}

function guessIsPm({ hour, minute }: Clock, timing: Timing, { now, isAlarm }: TimeContext): boolean {
  if (hour === 12 || hour < FIRST_MORNING_HOUR[isAlarm ? 'alarm' : 'task']) {
    return true;
  }
  const mayBeToday =
    timing.repeat === undefined && (timing.date === undefined || isSameDay(timing.date, now));
  const minutesSinceAm = getMinuteOfDay(now) - (hour * 60 + minute);
  return mayBeToday && minutesSinceAm >= 0 && minutesSinceAm < MINUTES_PER_HALF_DAY;
}

function resolveClock(clock: Clock, timing: Timing, context: TimeContext): ResolvedTime {
  const { hour, minute, is24Hour } = clock;
  const amMinuteOfDay = (hour % 12) * 60 + minute;
  if (timing.dayPart === 'night' && (is24Hour ? hour : hour % 12) <= LAST_NIGHT_HOUR) {
    return { minuteOfDay: amMinuteOfDay + MINUTES_PER_DAY, isUncertain: false };
  }
  if (is24Hour) {
    return { minuteOfDay: hour * 60 + minute, isUncertain: false };
  }
  const dayPart = timing.dayPart ?? inferDayPart(hour, context.text);
  const isPm = dayPart ? dayPart !== 'morning' : guessIsPm(clock, timing, context);
  return {
    minuteOfDay: amMinuteOfDay + (isPm ? MINUTES_PER_HALF_DAY : 0),
    isUncertain: dayPart === undefined && (context.isAlarm || AMBIGUOUS_HOURS.includes(hour)),
  };
}

/** Decides the time of day, with am or pm from context. Returns undefined for an all-day reminder. */
export function resolveTime(timing: Timing, context: TimeContext): ResolvedTime | undefined {
  if (timing.clock) {
    return resolveClock(timing.clock, timing, context);
  }
  if (!timing.dayPart) {
    return undefined;
  }
  const minuteOfDay = DEFAULT_HOURS[timing.dayPart] * 60;
  const { date, dateCycle, repeat } = timing;
  const isOnlyToday = date !== undefined && isSameDay(date, context.now) && !dateCycle && !repeat;
  // "Tonight" said at 21:00 must not be overdue at once.
  const hasPassed = isOnlyToday && minuteOfDay <= getMinuteOfDay(context.now);
  return { minuteOfDay: hasPassed ? getNextFullHourMinute(context.now) : minuteOfDay, isUncertain: true };
}
