import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  spokenLabel?: string;
  leading?: ReactNode;
  /** Makes the chip one of a group of radio buttons. */
  isSelected?: boolean;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  spokenLabel = label,
  leading,
  isSelected,
  onPress,
  style,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const chipStyle = [styles.chip, isSelected && styles.selected, style];
  const content = (
    <>
      {leading}
      <Text variant="label" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </>
  );

  if (!onPress) return <View style={chipStyle}>{content}</View>;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={spokenLabel}
      onPress={() => onPress()}
      style={chipStyle}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.accent,
    backgroundColor: colors.selection,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
  label: { flexShrink: 1 },
}));
