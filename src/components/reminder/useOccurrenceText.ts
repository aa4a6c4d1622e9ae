import { toLocalDate } from '../../domain/localDate';
import { getReminderTime, isOccurrenceOverdue, type Occurrence } from '../../domain/reminder/occurrence';
import { useNow } from '../../hooks/useClock';
import { useFormatter, useTranslation } from '../../hooks/useTranslation';

interface OccurrenceText {
  /** "Overdue"; undefined when the occurrence is done or still ahead. */
  overdue: string | undefined;
  /** "Yesterday" or "Fri 12 Mar" */
  day: string;
  isToday: boolean;
  /** Undefined for an all-day reminder. */
  time: string | undefined;
  /** "Daily until 16 Mar"; undefined when the reminder does not repeat. */
  repeat: string | undefined;
}

export function useOccurrenceText(occurrence: Occurrence): OccurrenceText {
  const t = useTranslation();
  const now = useNow();
  const { formatDate, formatDay, formatTime } = useFormatter();
  const { reminder, date } = occurrence;
  const today = toLocalDate(now);
  const time = getReminderTime(reminder);

  function describeRepeat(): string | undefined {
    if (reminder.repeat === 'none') return undefined;
    const repeat = t(`common.repeats.${reminder.repeat}`);
    if (!reminder.repeatUntil) return repeat;
    const endsThisYear = reminder.repeatUntil.slice(0, 4) === today.slice(0, 4);
    const endDate = formatDate(reminder.repeatUntil, endsThisYear ? 'short' : 'withYear');
    return t('reminder.repeatsUntil', { repeat, date: endDate });
  }

  return {
    overdue: isOccurrenceOverdue(occurrence, now) ? t('reminder.overdue') : undefined,
    day: formatDay(date, today),
    isToday: date === today,
    time: time && formatTime(time),
    repeat: describeRepeat(),
  };
}
