const MAX_PLAUSIBLE_SEC = 24 * 60 * 60;

/** A display of "1:25" means 1 min 25 s or 1 h 25 min. Lists each reading of `durationSec`, shortest first. */
export function listUnitAlternatives(durationSec: number): number[] {
  const shorter = durationSec % 60 === 0 ? [durationSec / 60] : [];
  const longer = durationSec * 60 < MAX_PLAUSIBLE_SEC ? [durationSec * 60] : [];
  return [...shorter, durationSec, ...longer];
}
