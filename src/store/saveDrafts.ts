import type { Analysis } from '../domain/analysis';
import {
  buildCountdown,
  buildPickup,
  buildPlace,
  buildReminder,
  mergePickups,
  type RecordOrigin,
} from '../domain/draft/buildRecords';
import { changeDraftValues, KIND_COLLECTIONS, type Draft } from '../domain/draft/Draft';
import { validateDraft } from '../domain/draft/validateDraft';
import { findSamePickup } from '../domain/pickup/findSamePickup';
import type { RecordRef } from '../domain/recordRef';
import { findAnalysis } from './analyses';
import { attachCurrentLocation } from './attachCurrentLocation';
import { hasFreeTimerSlots, startCountdown } from './countdowns';
import type { Stores } from './createStores';
import { findRecord, removePhotoIfUnreferenced } from './records';

export type SaveResult =
  | { outcome: 'saved'; refs: RecordRef[]; hasLostPhoto: boolean }
  | { outcome: 'invalid' | 'timerLimit' | 'alreadySubmitted' };

/** Writes the draft's record and returns its id, which for a repeated pickup is the earlier one's. */
function putRecord(stores: Stores, { values }: Draft, origin: RecordOrigin): string {
  const { id } = origin;
  switch (values.kind) {
    case 'countdown': {
      const edited = findRecord(stores, 'countdowns', id);
      const countdown = buildCountdown(values, origin, edited);
      if (edited) stores.countdowns.getState().put(countdown);
      else startCountdown(stores, countdown);
      return id;
    }
    case 'reminder':
      stores.reminders.getState().put(buildReminder(values, origin, findRecord(stores, 'reminders', id)));
      return id;
    case 'place':
      stores.places.getState().put(buildPlace(values, origin, findRecord(stores, 'places', id)));
      return id;
    case 'pickup': {
      const { records, put } = stores.pickups.getState();
      const edited = findRecord(stores, 'pickups', id);
      const pickup = buildPickup(values, origin, edited);
      const duplicate = edited ? undefined : findSamePickup(records, pickup.code, pickup.pointName);
      put(duplicate ? mergePickups(duplicate, pickup) : pickup);
      return duplicate?.id ?? id;
    }
  }
}

/** Resolves with undefined when the copy fails: the item is worth saving without its photo. */
async function keepPhoto(stores: Stores, { id, preparedPhotoUri }: Analysis): Promise<string | undefined> {
  if (!preparedPhotoUri) return undefined;
  const photoUri = `photos/${id}.jpg`;
  return stores.services.photoFiles.copyFromCache(preparedPhotoUri, photoUri).then(
    () => photoUri,
    () => undefined,
  );
}

function putRecords(stores: Stores, drafts: Draft[], analysis?: Analysis, photoUri?: string): RecordRef[] {
  const cameraCapturedAt = analysis?.photoSource === 'camera' ? analysis.startedAt : undefined;
  const origin = { now: new Date(), photoUri, sourceAnalysisId: analysis?.id, cameraCapturedAt };
  const saved = drafts.map((draft) => ({
    collection: KIND_COLLECTIONS[draft.values.kind],
    id: putRecord(stores, draft, { ...origin, id: draft.recordId ?? stores.services.createId() }),
    usesCurrentLocation: draft.values.location.type === 'current',
  }));

  const locatedRefs = saved.flatMap(({ collection, id, usesCurrentLocation }) =>
    usesCurrentLocation && (collection === 'places' || collection === 'pickups') ? [{ collection, id }] : [],
  );
  void attachCurrentLocation(stores, locatedRefs, analysis?.captureFix);
  return saved.map(({ collection, id }) => ({ collection, id }));
}

/** A countdown stores its type's name as its label, so that it keeps the name when the type is deleted. */
function fillLabel(draft: Draft, getTypeName: (typeId: string) => string): Draft {
  const { kind, title, typeId } = draft.values;
  return kind === 'countdown' && !title.trim()
    ? changeDraftValues(draft, { title: getTypeName(typeId) })
    : draft;
}

/** Saves all of the drafts or none. Drafts that are not saved stay as they are. */
export async function saveDrafts(
  stores: Stores,
  draftIds: string[],
  getTypeName: (typeId: string) => string,
): Promise<SaveResult> {
  const drafts = stores.drafts.getState().records.filter(({ id }) => draftIds.includes(id));
  const analysis = findAnalysis(stores, drafts[0]?.analysisId);
  const setStatus = (status: Draft['status']): void =>
    stores.drafts.getState().putAll(drafts.map((draft) => ({ ...draft, status })));

  if (analysis?.savedAt || drafts.some(({ status }) => status === 'submitted'))
    return { outcome: 'alreadySubmitted' };

  const pickups = stores.pickups.getState().records;
  if (drafts.some((draft) => Object.keys(validateDraft(draft, pickups)).length > 0)) {
    setStatus('rejected');
    return { outcome: 'invalid' };
  }

  setStatus('submitted');
  const photoUri = analysis && (await keepPhoto(stores, analysis));
  const startCount = drafts.filter(({ values, recordId }) => values.kind === 'countdown' && !recordId).length;
  const labelledDrafts = drafts.map((draft) => fillLabel(draft, getTypeName));
  const refs = hasFreeTimerSlots(stores, startCount)
    ? putRecords(stores, labelledDrafts, analysis, photoUri)
    : undefined;
  // No record takes the copy when the limit blocks the save, or when a repeated pickup has its own photo.
  if (photoUri) await removePhotoIfUnreferenced(stores, photoUri);

  if (!refs) {
    setStatus('editing');
    return { outcome: 'timerLimit' };
  }
  if (analysis)
    stores.analyses.getState().update(analysis.id, { savedAt: new Date().toISOString(), savedRecords: refs });
  return { outcome: 'saved', refs, hasLostPhoto: analysis?.preparedPhotoUri !== undefined && !photoUri };
}
