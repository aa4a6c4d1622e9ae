import type { ReactElement } from 'react';
import type { ColorToken } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  outlined: 'text',
  filled: 'text',
  plain: 'text',
  accent: 'onAccent',
  media: 'onMedia',
} satisfies Record<string, ColorToken>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof ICON_COLORS;
  size?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  size = MIN_TOUCH_SIZE,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], { width: size, height: size }]}
    >
      <Icon name={icon} size={Math.round(size / 4) + 9} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  filled: { backgroundColor: colors.fill },
  plain: {},
  accent: { backgroundColor: colors.accent },
  media: { backgroundColor: colors.mediaControl },
}));
