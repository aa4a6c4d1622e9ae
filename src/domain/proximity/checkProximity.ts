import { getDistanceM, hasCoordinates, type Coordinates, type LocationFix } from '../location';
import { DEFAULT_RADIUS_M, type Pickup, type Place } from '../records';

const PROMPT_COOLDOWN_MS = 6 * 3_600_000;
/** A prompt ends only this far outside its radius, so that jitter across the edge does not toggle it. */
const EXIT_MARGIN_M = 50;

export interface ProximityRecords {
  places: readonly Place[];
  pickups: readonly Pickup[];
}

interface ProximityInput extends ProximityRecords {
  fix: LocationFix;
  now: Date;
  /** The records whose prompts are active. */
  promptedIds: readonly string[];
  savedFixTimestampsMs: Readonly<Record<string, number>>;
}

interface ProximityResult {
  promptedIds: string[];
  /** Records with a new `lastPromptAt`, for the caller to store. */
  changedPlaces: Place[];
  changedPickups: Pickup[];
}

type Zone = 'inside' | 'margin' | 'outside';

export function getRadiusM(record: Place | Pickup): number {
  return 'radiusM' in record ? record.radiusM : DEFAULT_RADIUS_M;
}

/** Returns undefined for a record without coordinates. */
export function getZone(record: Place | Pickup, position: Coordinates): Zone | undefined {
  if (!hasCoordinates(record)) return undefined;
  const radiusM = getRadiusM(record);
  const distanceM = getDistanceM(position, record);
  if (distanceM <= radiusM) return 'inside';
  return distanceM < radiusM + EXIT_MARGIN_M ? 'margin' : 'outside';
}

export function hasPromptableRecords({ places, pickups }: ProximityRecords): boolean {
  return (
    places.some(hasCoordinates) ||
    pickups.some((pickup) => pickup.status === 'pending' && hasCoordinates(pickup))
  );
}

function isInCooldown({ lastPromptAt }: Place | Pickup, now: Date): boolean {
  // The absolute value keeps a clock that was set far back from silencing the record until it catches up.
  return (
    lastPromptAt !== undefined && Math.abs(now.getTime() - Date.parse(lastPromptAt)) < PROMPT_COOLDOWN_MS
  );
}

/**
 * Decides which records prompt at `fix`. A place's `lastPromptAt` is when its prompt began. A pickup's is
 * when its prompt was dismissed, so a code that was not dismissed returns after a restart.
 */
export function checkProximity(input: ProximityInput): ProximityResult {
  const { fix, now, savedFixTimestampsMs } = input;
  const activeIds = new Set(input.promptedIds);

  function shouldPrompt(record: Place | Pickup): boolean {
    const zone = getZone(record, fix);
    if (activeIds.has(record.id)) return zone === 'inside' || zone === 'margin';
    const isNewerThanSavedFix = fix.timestampMs > (savedFixTimestampsMs[record.id] ?? -Infinity);
    return zone === 'inside' && isNewerThanSavedFix && !isInCooldown(record, now);
  }

  const pendingPickups = input.pickups.filter(({ status }) => status === 'pending');
  const promptedPlaces = input.places.filter(shouldPrompt);
  const lastPromptAt = now.toISOString();
  return {
    promptedIds: [...pendingPickups.filter(shouldPrompt), ...promptedPlaces].map(({ id }) => id),
    changedPlaces: promptedPlaces
      .filter(({ id }) => !activeIds.has(id))
      .map((place) => ({ ...place, lastPromptAt })),
    changedPickups: pendingPickups
      .filter((pickup) => pickup.lastPromptAt && getZone(pickup, fix) === 'outside')
      .map((pickup) => ({ ...pickup, lastPromptAt: undefined })),
  };
}
