import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/spacing';
import { CONFINED_TEXT_MAX_FONT_SCALE } from '../../theme/typography';
import { createThemedStyles } from '../../theme/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsNarrowLayout } from './useIsNarrowLayout';

const MAX_REGULAR_SIZE_OPTION_COUNT = 3;

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const hasManyOptions = options.length > MAX_REGULAR_SIZE_OPTION_COUNT;
  const isGrid = useIsNarrowLayout() && hasManyOptions;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isGrid && styles.grid]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isGrid && styles.gridSegment]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant={hasManyOptions && !isGrid ? 'captionStrong' : 'label'}
                color={isSelected ? 'text' : 'textMuted'}
                maxFontSizeMultiplier={CONFINED_TEXT_MAX_FONT_SCALE}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.pill, backgroundColor: colors.fill },
  // A segment starts from its label's width, so that a long label fits on a narrow screen.
  segment: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  grid: { flexWrap: 'wrap', borderRadius: MIN_TOUCH_SIZE / 2 },
  gridSegment: { flexBasis: '50%' },
  thumb: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  selectedThumb: { backgroundColor: colors.raised, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
