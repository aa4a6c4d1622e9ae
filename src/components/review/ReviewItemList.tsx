import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Draft } from '../../domain/draft/Draft';
import { findPastField } from '../../domain/draft/findPastField';
import { validateDraft } from '../../domain/draft/validateDraft';
import { useToday, useNow } from '../../hooks/useClock';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useLocationStatus } from '../../hooks/useLocationStatus';
import { openReviewedDraft } from '../../hooks/useOpenForm';
import { useRecords } from '../../hooks/useRecords';
import { useOverlay, useStores } from '../../hooks/useStores';
import { useFormatter, useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/spacing';
import { joinDetails } from '../../utils/joinDetails';
import { DraftFields } from '../form/DraftFields';
import { LocationField } from '../location/LocationField';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

/** The values that tell one item from the next, such as the time of a dose or the code of a parcel. */
function useSummary({ values }: Draft): string {
  const t = useTranslation();
  const today = useToday();
  const { formatDate, formatDay, formatDuration, formatTime } = useFormatter();
  if (values.kind === 'countdown') return formatDuration(values.durationSec);
  if (values.kind === 'place') return values.hours;
  if (values.kind === 'pickup') return joinDetails(values.code, values.carrier);

  const repeat = t(`common.repeats.${values.repeat}`);
  const repeatText = values.repeatUntil
    ? t('reminder.repeatsUntil', { repeat, date: formatDate(values.repeatUntil, 'short') })
    : repeat;
  const timing = joinDetails(!values.allDay && formatTime(values.time), formatDay(values.date, today));
  return values.repeat === 'none' ? timing : `${timing}\n${repeatText}`;
}

function ReviewItem({ draft, position }: { draft: Draft; position: string }): ReactElement {
  const t = useTranslation();
  const { showToast } = useOverlay();
  const { update } = useStores().drafts.getInitialState();
  const summary = useSummary(draft);
  const editor = useDraftEditor(draft);
  const pastField = findPastField(draft, useNow());
  const { canLocate } = useLocationStatus();
  const hasErrors = Object.keys(validateDraft(draft, useRecords('pickups'))).length > 0;
  // An item with an error opens by itself, and stays open while the user corrects it.
  const [isExpanded, setIsExpanded] = useState(hasErrors);
  if (hasErrors && !isExpanded) setIsExpanded(true);
  const { kind, title } = draft.values;
  const isUncertain = draft.uncertainFields.length > 0 || pastField !== undefined;
  // Saving takes the device's position by default, which is wrong for a parcel message that is read at home.
  const showsLocation = !isExpanded && canLocate && (kind === 'pickup' || kind === 'place');

  function dropItem(): void {
    update(draft.id, { reviewId: undefined });
    showToast({
      message: t('review.itemRemoved'),
      action: { label: t('common.undo'), onPress: () => update(draft.id, { reviewId: draft.reviewId }) },
    });
  }

  return (
    <View style={styles.stack}>
      <RowGroup>
        <ListRow
          aria-expanded={isExpanded}
          title={title || t(`common.kinds.${kind}`)}
          subtitle={joinDetails(isUncertain && t('form.checkThis'), summary)}
          subtitleColor={isUncertain ? 'onWarning' : 'textMuted'}

          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />}
          trailingControl={
            <IconButton
              variant="plain"
              icon="trash-outline"
              label={`${t('review.remove')}: ${position}`}
              onPress={dropItem}
            />
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {showsLocation && <LocationField editor={editor} />}
      </RowGroup>
      {isExpanded && (
        <>
          <DraftFields draft={draft} isCompact />
          <Button
            variant="link"
            size="small"
            label={t('common.edit')}
            spokenLabel={`${t('common.edit')}: ${position}`}
            onPress={() => openReviewedDraft(draft.id)}
          />
        </>
      )}
    </View>
  );
}

/** Shows every item at once as a summary, which opens to the item's fields. */
export function ReviewItemList({ drafts }: { drafts: Draft[] }): ReactElement {
  const t = useTranslation();
  return (
    <View style={styles.stack}>
      {drafts.map((draft, index) => (
        <ReviewItem
          key={draft.id}
          draft={draft}
          position={t('review.itemTitle', { index: index + 1, total: drafts.length })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.sm },
});
