import type { Pickup } from '../records';
import { compareStrings } from '../reminder/occurrence';

function getStatusInstant(pickup: Pickup): string {
  return pickup.collectedAt ?? pickup.createdAt;
}

/** Returns the pickups that have `status`, starting with the one that reached it last. */
export function listPickups(pickups: readonly Pickup[], status: Pickup['status']): Pickup[] {
  return pickups
    .filter((pickup) => pickup.status === status)
    .sort((first, second) => compareStrings(getStatusInstant(second), getStatusInstant(first)));
}
