import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isValidDuration } from '../../domain/countdown/typeDraft';
import { MAX_QUICK_DURATION_COUNT } from '../../domain/records';
import { useFormatter, useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/spacing';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { DurationInput } from './DurationInput';

const ADDED_DURATION_STEP_SEC = 300;

interface QuickDurationsEditorProps {
  durationsSec: number[];
  onChange(durationsSec: number[]): void;
}

/** One chip per duration, and one input that edits the selected chip. */
export function QuickDurationsEditor({ durationsSec, onChange }: QuickDurationsEditorProps): ReactElement {
  const t = useTranslation();
  const { formatDuration, formatSpokenDuration } = useFormatter();
  const [selectedIndex, setSelectedIndex] = useState(0);

  function addDuration(): void {
    onChange([...durationsSec, Math.max(...durationsSec) + ADDED_DURATION_STEP_SEC]);
    setSelectedIndex(durationsSec.length);
  }

  function removeSelectedDuration(): void {
    onChange(durationsSec.filter((_, index) => index !== selectedIndex));
    setSelectedIndex(0);
  }

  return (
    <View style={styles.stack}>
      <View style={styles.chips}>
        {durationsSec.map((durationSec, index) => (
          <Chip
            key={index}
            label={formatDuration(durationSec)}
            spokenLabel={formatSpokenDuration(durationSec)}
            isSelected={index === selectedIndex}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
        {durationsSec.length < MAX_QUICK_DURATION_COUNT && (
          <IconButton icon="add" label={t('countdown.addDuration')} onPress={addDuration} />
        )}
      </View>
      <RowGroup>
        <DurationInput
          durationSec={durationsSec[selectedIndex] ?? 0}
          error={durationsSec.every(isValidDuration) ? undefined : t('form.errors.durationRange')}
          onChange={(changedSec) =>
            onChange(
              durationsSec.map((durationSec, index) => (index === selectedIndex ? changedSec : durationSec)),
            )
          }
        />
        {durationsSec.length > 1 && (
          <Button
            variant="link"
            size="small"
            label={t('countdown.removeDuration')}
            onPress={removeSelectedDuration}
          />
        )}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
