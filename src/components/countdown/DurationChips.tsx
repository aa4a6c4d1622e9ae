import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter, useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/spacing';
import { Chip } from '../ui/Chip';

interface DurationChipsProps {
  durationsSec: readonly number[];
  selectedSec: number;
  onSelect(durationSec: number): void;
}

export function DurationChips({ durationsSec, selectedSec, onSelect }: DurationChipsProps): ReactElement {
  const t = useTranslation();
  const { formatDuration, formatSpokenDuration } = useFormatter();
  return (
    <View role="radiogroup" aria-label={t('countdown.quickDurations')} style={styles.row}>
      {durationsSec.map((durationSec) => (
        <Chip
          key={durationSec}
          label={formatDuration(durationSec)}
          spokenLabel={formatSpokenDuration(durationSec)}
          isSelected={durationSec === selectedSec}
          onPress={() => onSelect(durationSec)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
