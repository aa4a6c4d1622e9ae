import { useRef } from 'react';
import { endCountdown, isActive, pauseCountdown, resumeCountdown } from '../domain/countdown/timer';
import { getDefaultDurationSec } from '../domain/countdown/types';
import { buildCountdown } from '../domain/draft/buildRecords';
import type { Countdown, CountdownType } from '../domain/records';
import { restartStoredCountdown, restoreCountdownTiming, startCountdown } from '../store/countdowns';
import type { Toast } from '../store/overlayStore';
import { openTimer } from './navigation';
import { useOverlay, useStores } from './useStores';
import { useTimerLimitBanner } from './useTimerLimitBanner';
import { useTranslation } from './useTranslation';

interface CountdownActions {
  startHabit(type: CountdownType): void;
  togglePause(countdown: Countdown): void;
  /** Returns false when the limit on timers blocks it. */
  restart(countdown: Countdown): boolean;
  end(countdown: Countdown): void;
}

export function useCountdownActions(): CountdownActions {
  const t = useTranslation();
  const stores = useStores();
  const { showToast } = useOverlay();
  const showTimerLimit = useTimerLimitBanner();
  const { feedback, createId } = stores.services;
  const { put } = stores.countdowns.getInitialState();
  const lastUndo = useRef<{ countdownId: string; toast: Toast }>(undefined);

  function reportStart(hasStarted: boolean): boolean {
    if (hasStarted) feedback.playHaptic('tap');
    else showTimerLimit();
    return hasStarted;
  }

  // End and Restart are next to Pause, and both discard the elapsed time.
  function offerUndo(message: string, previous: Countdown): void {
    const onPress = (): void => void reportStart(restoreCountdownTiming(stores, previous));
    const last = lastUndo.current;
    const isRepeated =
      last?.countdownId === previous.id &&
      last.toast.message === message &&
      last.toast === stores.overlay.getState().toast;
    // After a double tap, Undo returns to the timing before the first tap.
    const toast = isRepeated ? last.toast : { message, action: { label: t('common.undo'), onPress } };
    lastUndo.current = { countdownId: previous.id, toast };
    showToast(toast);
  }

  return {
    startHabit(type) {
      const countdown = buildCountdown(
        {
          title: type.name,
          typeId: type.id,
          durationSec: getDefaultDurationSec(type),
          isAlreadyRunning: false,
        },
        { id: createId(), now: new Date() },
      );
      if (reportStart(startCountdown(stores, countdown))) openTimer(countdown.id);
    },
    togglePause(countdown) {
      feedback.playHaptic('tap');
      const toggle = countdown.state === 'paused' ? resumeCountdown : pauseCountdown;
      put(toggle(countdown, new Date()));
    },
    restart(countdown) {
      if (isActive(countdown)) offerUndo(t('countdown.timerRestarted'), countdown);
      return reportStart(restartStoredCountdown(stores, countdown, new Date()));
    },
    end(countdown) {
      put(endCountdown(countdown, new Date()));
      offerUndo(t('countdown.timerEnded'), countdown);
    },
  };
}
