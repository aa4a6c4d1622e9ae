import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GENERAL_TYPE_ID, getDefaultDurationSec } from '../../domain/countdown/types';
import type { CountdownType } from '../../domain/records';
import { useCountdownTypes, useTypeIdentity } from '../../hooks/useCountdownTypes';
import type { DraftEditor } from '../../hooks/useDraftEditor';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/spacing';
import { DurationChips } from '../countdown/DurationChips';
import { DurationInput } from '../countdown/DurationInput';
import { TypeGrid } from '../countdown/TypeGrid';
import { RowGroup } from '../ui/Card';
import { WrappingTextField } from '../ui/FieldRow';
import { Section } from '../ui/Section';

const GENERAL_QUICK_DURATIONS_SEC = [60, 300, 600, 1800];

interface CountdownFieldsProps {
  editor: DraftEditor;
  /** The review card leaves out the grid of types. */
  isCompact: boolean;
}

export function CountdownFields({ editor, isCompact }: CountdownFieldsProps): ReactElement {
  const t = useTranslation();
  const { draft, values, change, getStatus, bindText } = editor;
  const selectedType = useCountdownTypes().find(({ id }) => id === values.typeId);
  const typeName = useTypeIdentity(values.typeId).name;
  const changeDuration = (durationSec: number): void => change({ durationSec });

  function selectType(type: CountdownType): void {
    const typeId = type.id === values.typeId ? GENERAL_TYPE_ID : type.id;
    const title = values.title === typeName ? '' : values.title;
    // A duration that was read, spoken or already started is the user's, and a type must not replace it.
    const keepsDuration = draft.reviewId !== undefined || draft.recordId !== undefined;
    change({ typeId, title, ...(keepsDuration ? {} : { durationSec: getDefaultDurationSec(type) }) });
  }

  const quickDurationsSec = selectedType?.quickDurationsSec ?? GENERAL_QUICK_DURATIONS_SEC;
  const chipDurationsSec = isCompact ? draft.durationAlternativesSec : quickDurationsSec;
  const durationFields = (
    <View style={styles.stack}>
      {chipDurationsSec && (
        <DurationChips
          durationsSec={chipDurationsSec}
          selectedSec={values.durationSec}
          onSelect={changeDuration}
        />
      )}
      <RowGroup>
        <DurationInput
          {...getStatus('durationSec')}
          durationSec={values.durationSec}
          onChange={changeDuration}
        />
        <WrappingTextField {...bindText('title')} label={t('form.label')} placeholder={typeName} />
      </RowGroup>
    </View>
  );

  if (isCompact) return durationFields;
  return (
    <View style={styles.stack}>
      <TypeGrid selectedTypeId={values.typeId} onSelect={selectType} />
      <Section title={t('countdown.howLong')}>{durationFields}</Section>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.sm },
});
