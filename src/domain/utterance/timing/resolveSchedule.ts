import type { Repeat } from '@snapdue/common/fields';
import { addDays } from 'date-fns/addDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { setMinutes } from 'date-fns/setMinutes';
import { startOfDay } from 'date-fns/startOfDay';
import { formatMinuteOfDay, MINUTES_PER_DAY } from '../../minuteOfDay';
import { findDayOfMonth } from './dateRules';
import { resolveTime, type TimeContext } from './resolveTime';
import type { Timing, UncertainField } from './Timing';

interface Schedule {
  fields: { date: string; time?: string; repeat: Repeat; repeatUntil?: string };
  uncertainFields: UncertainField[];
}

const DATE_FORMAT = 'yyyy-MM-dd';

/** Lists the days that the timing can mean, earliest first. */
function listCandidateDays(
  { date, dateCycle, weekdays, repeat, clock, dayPart }: Timing,
  today: Date,
): Date[] {
  if (date === undefined || weekdays !== undefined) {
    // From yesterday: at 00:30, "at one at night" still belongs to the night that began yesterday.
    const days = Array.from({ length: 9 }, (_, index) => addDays(date ?? today, date ? index : index - 1));
    return days.filter((day) => weekdays?.includes(day.getDay()) ?? true);
  }
  if (dateCycle === 'week') {
    // Nobody calls today by its weekday name without giving a time.
    const isNextWeek = date.getTime() === today.getTime() && !clock && !repeat;
    return isNextWeek ? [addDays(date, 7)] : [date, addDays(date, 7)];
  }
  if (dateCycle === 'month') {
    return [date, findDayOfMonth(date.getDate(), addDays(date, 1))];
  }
  // At 00:30, "tonight at one" also belongs to the night that began yesterday.
  const isTonight = dayPart === 'night' && date.getTime() === today.getTime();
  return [...(isTonight ? [addDays(date, -1)] : []), date, ...(repeat === 'daily' ? [addDays(date, 1)] : [])];
}

function formatRepeatUntil({ repeatUntil, repeatDayCount }: Timing, firstDay: Date): string | undefined {
  const lastDay = repeatDayCount ? addDays(firstDay, repeatDayCount - 1) : repeatUntil;
  return lastDay && lastDay >= firstDay ? lightFormat(lastDay, DATE_FORMAT) : undefined;
}

/** Finds the first occurrence. Returns undefined when the timing names no day, or only a past or invalid one. */
export function resolveSchedule(timing: Timing, context: TimeContext): Schedule | undefined {
  const today = startOfDay(context.now);
  const time = resolveTime(timing, context);
  const hasValidStart = timing.date
    ? isValid(timing.date) && timing.date >= today
    : Boolean(time ?? timing.repeat);
  if (!hasValidStart) {
    return undefined;
  }

  const leadMinutes = Math.round((timing.leadSec ?? 0) / 60);
  const isLeadUnusable = !time && leadMinutes % MINUTES_PER_DAY !== 0;
  const eventMinute = time?.minuteOfDay ?? 0;
  const dueMinute = eventMinute - (isLeadUnusable ? 0 : leadMinutes);
  const isUpcoming = (day: Date, minute: number): boolean =>
    time ? setMinutes(day, minute) > context.now : setMinutes(day, minute) >= today;
  const candidateDays = listCandidateDays(timing, today);
  // A series skips an occurrence whose lead has passed. A single event keeps its day, and is flagged.
  const upcomingDay =
    candidateDays.find((day) => timing.repeat && isUpcoming(day, dueMinute)) ??
    candidateDays.find((day) => isUpcoming(day, eventMinute));
  const hasLeadPassed = upcomingDay !== undefined && !isUpcoming(upcomingDay, dueMinute);
  const dayOffset = Math.floor(dueMinute / MINUTES_PER_DAY);
  const firstDay = addDays(upcomingDay ?? today, dayOffset);
  const repeatUntil = formatRepeatUntil(timing, firstDay);

  return {
    fields: {
      date: lightFormat(firstDay, DATE_FORMAT),
      ...(time && { time: formatMinuteOfDay(dueMinute - dayOffset * MINUTES_PER_DAY) }),
      repeat: timing.repeat ?? 'none',
      ...(repeatUntil && { repeatUntil }),
    },
    uncertainFields: [
      ...(time?.isUncertain || isLeadUnusable || (time && hasLeadPassed) ? (['time'] as const) : []),
      ...(upcomingDay === undefined || firstDay < today ? (['date'] as const) : []),
      ...(timing.repeatUntil && !repeatUntil ? (['repeat'] as const) : []),
    ],
  };
}
