import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { FieldStatus } from '../../domain/draft/Draft';
import { DURATION_UNITS, joinDuration, splitDuration, type DurationParts } from '../../domain/duration';
import { useTranslation } from '../../hooks/useTranslation';
import { RADIUS, SPACING } from '../../theme/spacing';
import { CONFINED_TEXT_MAX_FONT_SCALE } from '../../theme/typography';
import { createThemedStyles } from '../../theme/useTheme';
import { padTwoDigits } from '../../utils/formatClock';
import { FieldMessage } from '../ui/FieldRow';
import { Text } from '../ui/Text';
import { TextInput } from '../ui/TextInput';

interface DurationInputProps extends FieldStatus {
  durationSec: number;
  onChange(durationSec: number): void;
}

export function DurationInput({ durationSec, onChange, ...status }: DurationInputProps): ReactElement {
  const t = useTranslation();
  const styles = useStyles();
  // "90" minutes stays as typed until the field loses focus, and only then carries into the hours.
  const [typedParts, setTypedParts] = useState<DurationParts>();
  const [focusedUnit, setFocusedUnit] = useState<keyof DurationParts>();
  const parts =
    typedParts && joinDuration(typedParts) === durationSec ? typedParts : splitDuration(durationSec);

  // Digits enter from the right, as on a microwave.
  function changeUnit(unit: keyof DurationParts, text: string): void {
    const changedParts = { ...parts, [unit]: Number(text.replace(/\D/g, '').slice(-2)) };
    setTypedParts(changedParts);
    onChange(joinDuration(changedParts));
  }

  return (
    <View style={styles.container}>
      <View style={styles.units}>
        {DURATION_UNITS.map((unit, index) => (
          <Fragment key={unit}>
            {index > 0 && (
              <Text aria-hidden variant="figure" style={styles.separator}>
                :
              </Text>
            )}
            <View style={styles.unit}>
              <TextInput
                variant="figure"
                label={t(`countdown.unitLabels.${unit}`)}
                value={padTwoDigits(parts[unit])}
                inputMode="numeric"
                returnKeyType="done"
                selectTextOnFocus
                onChangeText={(text) => changeUnit(unit, text)}
                onFocus={() => setFocusedUnit(unit)}
                onBlur={() => {
                  setFocusedUnit(undefined);
                  setTypedParts(undefined);
                }}
                style={[styles.input, unit === focusedUnit && styles.focusedInput]}
              />
              <Text
                aria-hidden
                variant="caption"
                color="textMuted"
                maxFontSizeMultiplier={CONFINED_TEXT_MAX_FONT_SCALE}
              >
                {t(`countdown.unitLabels.${unit}`)}
              </Text>
            </View>
          </Fragment>
        ))}
      </View>
      <FieldMessage {...status} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { paddingHorizontal: SPACING.lg },
  units: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xs, paddingVertical: SPACING.md },
  unit: { alignItems: 'center' },
  input: { width: 72, borderRadius: RADIUS.tile, textAlign: 'center' },
  focusedInput: { backgroundColor: colors.selection },
  separator: { paddingTop: 1 },
}));
