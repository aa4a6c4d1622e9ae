import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import type { Draft } from '../../domain/draft/Draft';
import { openReviewedDraft, useOpenForm } from '../../hooks/useOpenForm';
import { useOverlay, useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/spacing';
import { DraftFields } from '../form/DraftFields';
import { SaveButton } from '../form/SaveButton';
import { NotFoundScreen } from '../shell/FailureScreens';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { ScrollScreen } from '../ui/Screen';
import { Text } from '../ui/Text';

function isMedicineSchedule({ values }: Draft): boolean {
  return values.kind === 'reminder' && values.category === 'medicine' && values.repeat !== 'none';
}

interface ItemHeaderProps {
  draft: Draft;
  title: string;
}

function ItemHeader({ draft, title }: ItemHeaderProps): ReactElement {
  const t = useTranslation();
  const { showToast } = useOverlay();
  const { update } = useStores().drafts.getInitialState();

  function dropItem(): void {
    update(draft.id, { reviewId: undefined });
    showToast({
      message: t('review.itemRemoved'),
      action: { label: t('common.undo'), onPress: () => update(draft.id, { reviewId: draft.reviewId }) },
    });
  }

  return (
    <View style={styles.itemHeader}>
      <Text variant="section" role="heading" style={styles.itemTitle}>
        {title}
      </Text>
      <IconButton
        variant="plain"
        icon="create-outline"
        label={`${t('common.edit')}: ${title}`}
        onPress={() => openReviewedDraft(draft.id)}
      />
      <IconButton
        variant="plain"
        icon="trash-outline"
        label={`${t('review.remove')}: ${title}`}
        onPress={dropItem}
      />
    </View>
  );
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
      {drafts.map((draft, index) => (
        <View key={draft.id}>
          {hasSeveralItems && (
            <ItemHeader
              draft={draft}
              title={t('review.itemTitle', { index: index + 1, total: drafts.length })}
            />
          )}
          <DraftFields draft={draft} isCompact />
        </View>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  itemHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  itemTitle: { flex: 1 },
  manualButton: { paddingHorizontal: 0 },
});
