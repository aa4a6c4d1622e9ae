import { getEndInstant } from '../../domain/countdown/timer';
import type { Countdown } from '../../domain/records';
import { useToday } from '../../hooks/useClock';
import { useFormatter, useTranslation } from '../../hooks/useTranslation';

/** Returns "ends 09:43", "paused", "finished 09:43" or "ended 09:41". */
export function useCountdownStatus(countdown: Countdown): string {
  const t = useTranslation();
  const today = useToday();
  const { formatInstant } = useFormatter();
  const instant = countdown.finishedAt ? new Date(countdown.finishedAt) : getEndInstant(countdown);
  return t(`countdown.status.${countdown.state}`, { time: formatInstant(instant, today) });
}
