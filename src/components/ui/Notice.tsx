import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../theme/icons';
import { RADIUS, SPACING } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  icon?: IconName;
  variant?: 'neutral' | 'warning';
}

/** A short message inside a screen's content. */
export function Notice({
  message,
  icon = 'information-circle',
  variant = 'neutral',
}: NoticeProps): ReactElement {
  const styles = useStyles();
  const color = variant === 'warning' ? 'onWarning' : 'textMuted';
  return (
    <View style={[styles.notice, styles[variant]]}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="captionStrong" color={color} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.tile },
  neutral: { backgroundColor: colors.fill },
  warning: { backgroundColor: colors.warning },
  message: { flex: 1 },
}));
