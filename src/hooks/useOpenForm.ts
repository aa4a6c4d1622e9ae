import { router } from 'expo-router';
import type { DraftSource } from '../domain/draft/createDraft';
import type { RecordRef } from '../domain/recordRef';
import { addDraft, addEditDraft } from '../store/drafts';
import { useStores } from './useStores';

interface FormOpeners {
  /** Example: `openNewForm({ kind: 'reminder', fields: { date } })`. */
  openNewForm(source: DraftSource): void;
  /** Opens a new item's form above a review, analysis or voice screen. Saving closes both. */
  openManualFallback(source: DraftSource, analysisId?: string): void;
  openEditForm(ref: RecordRef): void;
}

export function openReviewedDraft(draftId: string): void {
  router.push(`/form/${draftId}?from=review`);
}

export function useOpenForm(): FormOpeners {
  const stores = useStores();
  return {
    openNewForm: (source) => router.push(`/form/${addDraft(stores, source).id}`),
    openManualFallback: (source, analysisId) =>
      openReviewedDraft(addDraft(stores, source, { analysisId }).id),
    openEditForm(ref) {
      const draft = addEditDraft(stores, ref);
      if (draft) router.push(`/form/${draft.id}`);
    },
  };
}
