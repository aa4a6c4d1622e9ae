import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import type { Draft } from '../../domain/draft/Draft';
import { openReviewedDraft, useOpenForm } from '../../hooks/useOpenForm';
import { useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { DraftFields } from '../form/DraftFields';
import { SaveButton } from '../form/SaveButton';
import { NotFoundScreen } from '../shell/FailureScreens';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Notice } from '../ui/Notice';
import { ScrollScreen } from '../ui/Screen';
import { ReviewItemList } from './ReviewItemList';

function isMedicineSchedule({ values }: Draft): boolean {
  return values.kind === 'reminder' && values.category === 'medicine' && values.repeat !== 'none';
}

interface ReviewScreenProps {
  reviewId: string;
  /** What the items were made from: the photo or the transcript. */
  children: ReactNode;
}

export function ReviewScreen({ reviewId, children }: ReviewScreenProps): ReactElement {
  const t = useTranslation();
  const { openManualFallback } = useOpenForm();
  const drafts = useStore(
    useStores().drafts,
    useShallow(({ records }) => records.filter((draft) => draft.reviewId === reviewId)),
  );
  const [firstDraft] = drafts;
  if (!firstDraft) return <NotFoundScreen />;
  const hasSeveralItems = drafts.length > 1;

  const footer = (
    <>
      <SaveButton drafts={drafts} screenCount={1} />
      <ButtonRow>
        {!hasSeveralItems && (
          <Button
            variant="plain"
            size="small"
            label={t('common.edit')}
            onPress={() => openReviewedDraft(firstDraft.id)}
          />
        )}
        <Button
          variant="plain"
          size="small"
          label={t('review.createManually')}
          style={styles.manualButton}
          onPress={() => openManualFallback({ kind: firstDraft.values.kind }, firstDraft.analysisId)}
        />
      </ButtonRow>
    </>
  );

  return (
    <ScrollScreen title={t('review.title')} exitIcon="close" footer={footer}>
      {children}
      {drafts.some(isMedicineSchedule) && (
        <Notice variant="warning" icon="medkit" message={t('review.checkMedicine')} />
      )}
      {hasSeveralItems ? <ReviewItemList drafts={drafts} /> : <DraftFields draft={firstDraft} isCompact />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  manualButton: { paddingHorizontal: 0 },
});
