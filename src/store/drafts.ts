import type { RecordRef } from '../domain/recordRef';
import { createDraft, createEditDraft, type DraftSource } from '../domain/draft/createDraft';
import { COLLECTION_KINDS, type Draft } from '../domain/draft/Draft';
import type { Stores } from './createStores';
import { findRecord } from './records';

export function addDraft(
  stores: Stores,
  source: DraftSource,
  links?: Pick<Draft, 'reviewId' | 'analysisId'>,
): Draft {
  const draft = { ...createDraft(stores.services.createId(), source, new Date()), ...links };
  stores.drafts.getState().put(draft);
  return draft;
}

/** Returns undefined when the record no longer exists. */
export function addEditDraft(stores: Stores, { collection, id }: RecordRef): Draft | undefined {
  const record = findRecord(stores, collection, id);
  if (!record) return undefined;
  const draft = createEditDraft(stores.services.createId(), COLLECTION_KINDS[collection], record, new Date());
  stores.drafts.getState().put(draft);
  return draft;
}
