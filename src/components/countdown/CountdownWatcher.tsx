import { useEffect } from 'react';
import { useStore } from 'zustand';
import { getEndInstant } from '../../domain/countdown/timer';
import { useNow } from '../../hooks/useClock';
import { useRecords } from '../../hooks/useRecords';
import { useDevice, useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { settleCountdowns } from '../../store/countdowns';
import { TimeUpSheet } from './TimeUpSheet';

// A countdown that ran out longer ago than this, while the app was closed, makes no sound.
const MAX_CHIME_DELAY_MS = 10_000;

/** Finishes each countdown at its end time while the app is in the foreground, and shows "Time's up". */
export function CountdownWatcher(): null {
  const t = useTranslation();
  const stores = useStores();
  const countdowns = useRecords('countdowns');
  const isForeground = useDevice((state) => state.isForeground);
  // A countdown that finished into a closing sheet would be cleared before the user saw it.
  const isSheetClosing = useStore(stores.overlay, (state) => state.isSheetClosing);
  // Planning again each minute picks up a change of the system clock.
  const currentMinute = useNow();

  useEffect(() => {
    if (!isForeground || isSheetClosing) return;
    const { overlay, timeUp, services } = stores;
    const endTimesMs = countdowns
      .filter(({ state }) => state === 'running')
      .map((countdown) => getEndInstant(countdown).getTime());
    if (endTimesMs.length === 0) return;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function finishDueCountdowns(): void {
      const now = new Date();
      const finished = settleCountdowns(stores, now);
      if (finished.length === 0) {
        timer = setTimeout(finishDueCountdowns, Math.max(1, Math.min(...endTimesMs) - now.getTime()));
        return;
      }
      services.feedback.playHaptic('success');
      if (
        finished.some((countdown) => now.getTime() - getEndInstant(countdown).getTime() < MAX_CHIME_DELAY_MS)
      ) {
        void services.feedback.playChime();
      }
      overlay.getState().showSheet({
        label: t('countdown.timeUp.title'),
        content: <TimeUpSheet />,
        onHidden: () => timeUp.setState({ countdownIds: [] }),
      });
    }

    finishDueCountdowns();
    return () => clearTimeout(timer);
  }, [stores, countdowns, isForeground, isSheetClosing, currentMinute, t]);

  return null;
}
