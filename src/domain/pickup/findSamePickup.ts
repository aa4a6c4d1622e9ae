import type { Pickup } from '../records';

/** Removes the differences of letter case and spacing between two spellings of a code or name. */
export function toComparable(text: string): string {
  return text.toLowerCase().replace(/\s+/g, '');
}

export function findSamePickup(
  pickups: readonly Pickup[],
  code: string,
  pointName: string,
): Pickup | undefined {
  return pickups.find(
    (pickup) =>
      toComparable(pickup.code) === toComparable(code) &&
      toComparable(pickup.pointName) === toComparable(pointName),
  );
}
