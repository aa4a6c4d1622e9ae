import { endCountdown, pauseCountdown, resumeCountdown } from '../domain/countdown/timer';
import { getDefaultDurationSec } from '../domain/countdown/types';
import { buildCountdown } from '../domain/draft/buildRecords';
import type { Countdown, CountdownType } from '../domain/records';
import { restartStoredCountdown, startCountdown } from '../store/countdowns';
import { openTimer } from './navigation';
import { useStores } from './useStores';
import { useTimerLimitBanner } from './useTimerLimitBanner';

interface CountdownActions {
  startHabit(type: CountdownType): void;
  togglePause(countdown: Countdown): void;
  /** Returns false when the limit on timers blocks it. */
  restart(countdown: Countdown): boolean;
  end(countdown: Countdown): void;
}

export function useCountdownActions(): CountdownActions {
  const stores = useStores();
  const showTimerLimit = useTimerLimitBanner();
  const { feedback, createId } = stores.services;
  const { put } = stores.countdowns.getInitialState();

  function reportStart(hasStarted: boolean): boolean {
    if (hasStarted) feedback.playHaptic('tap');
    else showTimerLimit();
    return hasStarted;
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
    restart: (countdown) => reportStart(restartStoredCountdown(stores, countdown, new Date())),
    end: (countdown) => put(endCountdown(countdown, new Date())),
  };
}
