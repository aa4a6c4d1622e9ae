import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { hasUnsavedInput, type Draft } from '../../domain/draft/Draft';
import { goBack } from '../../hooks/navigation';
import { useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { ScrollScreen } from '../ui/Screen';
import { DraftFields } from './DraftFields';
import { SaveButton } from './SaveButton';
import { useDiscardGuard } from './useDiscardGuard';

interface FormScreenProps {
  draft: Draft;
  /** The screen under this one is the review, analysis or voice screen that the draft came from. */
  isOverReview: boolean;
}

export function FormScreen({ draft, isOverReview }: FormScreenProps): ReactElement {
  const t = useTranslation();
  const { kind } = draft.values;
  const { recordId, reviewId } = draft;
  const [initialValues] = useState(draft.values);
  const hasSiblings = useStore(useStores().drafts, ({ records }) =>
    records.some((other) => reviewId !== undefined && other.reviewId === reviewId && other.id !== draft.id),
  );
  // A review card keeps its draft, so leaving the form loses nothing.
  useDiscardGuard(reviewId === undefined && hasUnsavedInput(draft, initialValues));

  return (
    <ScrollScreen
      title={t(recordId || reviewId ? `form.editTitles.${kind}` : `form.newTitles.${kind}`)}
      exitIcon={reviewId ? 'chevron-back' : 'close'}
      footer={
        hasSiblings ? (
          <Button label={t('common.done')} onPress={goBack} />
        ) : (
          <SaveButton
            drafts={[draft]}
            screenCount={isOverReview ? 2 : 1}
            isStart={kind === 'countdown' && !recordId}
          />
        )
      }
    >
      <DraftFields draft={draft} />
    </ScrollScreen>
  );
}
