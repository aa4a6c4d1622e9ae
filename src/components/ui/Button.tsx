import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'link';

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorToken; foreground: ColorToken }> = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'fill', foreground: 'text' },
  plain: { foreground: 'text' },
  link: { foreground: 'accent' },
};

interface ButtonProps {
  label: string;
  onPress(): void;
  /** What a screen reader says, when `label` alone does not tell which record the button acts on. */
  spokenLabel?: string;
  icon?: IconName;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  spokenLabel = label,
  icon,
  variant = 'primary',
  size = 'large',
  isDisabled,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={spokenLabel}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, styles[size], background && { backgroundColor: colors[background] }, style]}
    >
      {icon && <Icon name={icon} size={size === 'large' ? 20 : 18} color={foreground} />}
      <Text
        variant={size === 'large' ? 'button' : 'label'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
  large: { minHeight: 56 },
  small: { minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
});
