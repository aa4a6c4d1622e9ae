import { changeDuration } from '../countdown/timer';
import type { Coordinates, LocationChoice } from '../location';
import { DEFAULT_RADIUS_M, type Countdown, type Pickup, type Place, type Reminder } from '../records';
import { reconcileCompletion } from '../reminder/reconcileCompletion';
import type { DraftValues } from './Draft';

/** What a new record takes from outside its draft. */
export interface RecordOrigin {
  id: string;
  now: Date;
  photoUri?: string;
  sourceAnalysisId?: string;
  /** When the camera took the photo. A library photo can be of any age, so it has none. */
  cameraCapturedAt?: string;
}

function toOptional(text: string): string | undefined {
  return text.trim() || undefined;
}

/** The device's position is attached after saving, so `current` has no coordinates yet. */
function getCoordinates(location: LocationChoice): Partial<Coordinates> {
  return location.type === 'saved'
    ? { lat: location.lat, lng: location.lng }
    : { lat: undefined, lng: undefined };
}

type CountdownValues = Pick<DraftValues, 'title' | 'typeId' | 'durationSec' | 'isAlreadyRunning'>;

export function buildCountdown(values: CountdownValues, origin: RecordOrigin, edited?: Countdown): Countdown {
  const { typeId, durationSec } = values;
  const label = values.title.trim();
  if (edited) return { ...changeDuration(edited, durationSec), typeId, label };

  const { id, photoUri, sourceAnalysisId, cameraCapturedAt } = origin;
  const createdAt = origin.now.toISOString();
  const startedAt = values.isAlreadyRunning && cameraCapturedAt ? cameraCapturedAt : createdAt;
  return {
    id,
    typeId,
    label,
    durationSec,
    state: 'running',
    startedAt,
    createdAt,
    photoUri,
    sourceAnalysisId,
  };
}

export function buildReminder(values: DraftValues, origin: RecordOrigin, edited?: Reminder): Reminder {
  const { id, photoUri, sourceAnalysisId } = origin;
  const reminder: Reminder = {
    ...(edited ?? { id, photoUri, sourceAnalysisId, done: false }),
    title: values.title.trim(),
    allDay: values.allDay,
    date: values.date,
    time: values.allDay ? undefined : values.time,
    category: values.category,
    repeat: values.repeat,
    repeatUntil: values.repeat === 'none' ? undefined : values.repeatUntil,
    placeName: toOptional(values.placeName),
    note: toOptional(values.note),
  };
  return edited ? reconcileCompletion(edited, reminder) : reminder;
}

export function buildPlace(values: DraftValues, { id, photoUri }: RecordOrigin, edited?: Place): Place {
  return {
    ...(edited ?? { id, photoUri, radiusM: DEFAULT_RADIUS_M }),
    name: values.title.trim(),
    hours: toOptional(values.hours),
    features: toOptional(values.features),
    ...getCoordinates(values.location),
  };
}

export function buildPickup(
  values: DraftValues,
  { id, photoUri, now }: RecordOrigin,
  edited?: Pickup,
): Pickup {
  return {
    ...(edited ?? { id, photoUri, status: 'pending', createdAt: now.toISOString() }),
    code: values.code.trim(),
    pointName: values.title.trim(),
    carrier: toOptional(values.carrier),
    ...getCoordinates(values.location),
  };
}

/** Saving a pickup again fills in what it lacked. Shelf codes get reused, so a collected one is pending again. */
export function mergePickups(existing: Pickup, repeated: Pickup): Pickup {
  return {
    ...existing,
    status: 'pending',
    collectedAt: undefined,
    lastPromptAt: undefined,
    createdAt: existing.status === 'pending' ? existing.createdAt : repeated.createdAt,
    carrier: repeated.carrier ?? existing.carrier,
    photoUri: existing.photoUri ?? repeated.photoUri,
    lat: repeated.lat ?? existing.lat,
    lng: repeated.lng ?? existing.lng,
  };
}
