import { isActive, restartCountdown, settleCountdown } from '../domain/countdown/timer';
import { listCountdownTypes } from '../domain/countdown/types';
import type { Countdown } from '../domain/records';
import type { Stores } from './createStores';
import { findRecord } from './records';
import { getSettings } from './settings';

/** Finishes the countdowns that have run out, lists them for "Time's up", and returns them. */
export function settleCountdowns(stores: Stores, now: Date): Countdown[] {
  const { records, putAll } = stores.countdowns.getState();
  const changed = records.flatMap((countdown) => {
    const settled = settleCountdown(countdown, now);
    return settled === countdown ? [] : [settled];
  });
  putAll(changed);

  const finished = changed.filter((countdown) => countdown.state === 'finished');
  if (finished.length > 0) {
    stores.timeUp.setState(({ countdownIds }) => ({
      countdownIds: [...new Set([...countdownIds, ...finished.map(({ id }) => id)])],
    }));
  }
  return finished;
}

/** Every path that makes a countdown active checks this first. */
export function hasFreeTimerSlots(stores: Stores, slotCount: number): boolean {
  const activeCount = stores.countdowns.getState().records.filter(isActive).length;
  return slotCount === 0 || activeCount + slotCount <= getSettings(stores).maxRunningTimers;
}

/** Adds a running countdown and counts the use of its type. Returns false when the limit blocks it. */
export function startCountdown(stores: Stores, countdown: Countdown): boolean {
  if (!hasFreeTimerSlots(stores, 1)) return false;
  stores.countdowns.getState().put(countdown);

  const { records, put } = stores.countdownTypes.getState();
  const type = listCountdownTypes(records).find(({ id }) => id === countdown.typeId);
  if (type) put({ ...type, useCount: type.useCount + 1, lastDurationSec: countdown.durationSec });
  return true;
}

/** Returns false when the limit blocks the restart of a countdown that is over. */
export function restartStoredCountdown(stores: Stores, countdown: Countdown, now: Date): boolean {
  if (!isActive(countdown) && !hasFreeTimerSlots(stores, 1)) return false;
  stores.countdowns.getState().put(restartCountdown(countdown, now));
  return true;
}

/** Returns a countdown to the timing of `previous`, which was active. Returns false when the limit blocks it. */
export function restoreCountdownTiming(stores: Stores, previous: Countdown): boolean {
  const { id, state, startedAt, pausedRemainingSec, finishedAt } = previous;
  const current = findRecord(stores, 'countdowns', id);
  if (current && !isActive(current) && !hasFreeTimerSlots(stores, 1)) return false;
  stores.countdowns.getState().update(id, { state, startedAt, pausedRemainingSec, finishedAt });
  return true;
}
