import { endCountdown, isActive, settleCountdown } from '../countdown/timer';
import { findSamePickup } from '../pickup/findSamePickup';
import type { Countdown, Pickup } from '../records';
import type { Collections } from './backupDocument';
import { countContents } from './countContents';

export interface ImportPlan {
  additions: Collections;
  /** The number of imported records that are left out because the phone has them. */
  existingCount: number;
  /** The number of active countdowns that are added as ended because of the limit on timers. */
  endedTimerCount: number;
}

function excludeKnownIds<T extends { id: string }>(local: readonly T[], imported: readonly T[]): T[] {
  const localIds = new Set(local.map(({ id }) => id));
  return imported.filter(({ id }) => !localIds.has(id));
}

/** One notice captured on two phones has two ids. A code may be issued again once it is collected. */
function excludeSamePickups(local: readonly Pickup[], imported: readonly Pickup[]): Pickup[] {
  const pendingPickups = local.filter(({ status }) => status === 'pending');
  return imported.filter(
    ({ status, code, pointName }) => status !== 'pending' || !findSamePickup(pendingPickups, code, pointName),
  );
}

function countRecords(collections: Collections): number {
  return Object.values(countContents(collections, 0)).reduce((sum, count) => sum + count);
}

/** Merges by id. The phone's version of a record always wins, so an import never undoes an edit. */
export function planImport(
  local: Collections,
  imported: Collections,
  maxRunningTimers: number,
  now: Date,
): ImportPlan {
  const countdowns = excludeKnownIds(local.countdowns, imported.countdowns).map((countdown) =>
    settleCountdown(countdown, now),
  );
  const freeSlotCount = Math.max(0, maxRunningTimers - local.countdowns.filter(isActive).length);
  const timersOverLimit = new Set<Countdown>(countdowns.filter(isActive).slice(freeSlotCount));

  const additions = {
    countdowns: countdowns.map((countdown) =>
      timersOverLimit.has(countdown) ? endCountdown(countdown, now) : countdown,
    ),
    countdownTypes: excludeKnownIds(local.countdownTypes, imported.countdownTypes),
    reminders: excludeKnownIds(local.reminders, imported.reminders),
    places: excludeKnownIds(local.places, imported.places),
    pickups: excludeSamePickups(local.pickups, excludeKnownIds(local.pickups, imported.pickups)),
  };
  return {
    additions,
    existingCount: countRecords(imported) - countRecords(additions),
    endedTimerCount: timersOverLimit.size,
  };
}
