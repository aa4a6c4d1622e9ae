import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DRAFT_KINDS, type Draft } from '../../domain/draft/Draft';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/spacing';
import { SegmentedControl } from '../ui/SegmentedControl';
import { CountdownFields } from './CountdownFields';
import { PickupFields } from './PickupFields';
import { PlaceFields } from './PlaceFields';
import { ReminderFields } from './ReminderFields';

interface DraftFieldsProps {
  draft: Draft;
  isCompact?: boolean;
}

/** The fields that the review card, the create form and the edit form share. */
export function DraftFields({ draft, isCompact = false }: DraftFieldsProps): ReactElement {
  const t = useTranslation();
  const editor = useDraftEditor(draft);
  const { kind } = draft.values;
  return (
    <View style={styles.stack}>
      {!draft.recordId && (
        <SegmentedControl
          label={t('form.kind')}
          options={DRAFT_KINDS.map((value) => ({ value, label: t(`common.kinds.${value}`) }))}
          value={kind}
          onChange={(value) => editor.change({ kind: value })}
        />
      )}
      {kind === 'countdown' && <CountdownFields editor={editor} isCompact={isCompact} />}
      {kind === 'reminder' && <ReminderFields editor={editor} isCompact={isCompact} />}
      {kind === 'place' && <PlaceFields editor={editor} />}
      {kind === 'pickup' && <PickupFields editor={editor} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
});
