import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '../../hooks/navigation';
import { useTranslation } from '../../hooks/useTranslation';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import { CONFINED_TEXT_MAX_FONT_SCALE } from '../../theme/typography';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TopAppBarProps {
  title: string;
  exitIcon?: 'chevron-back' | 'chevron-down' | 'close';
  onExit?(): void;
  /** One IconButton, at the right. */
  action?: ReactNode;
  /** For a bar that lies over a photo or the camera preview. */
  isOverMedia?: boolean;
}

export function TopAppBar({
  title,
  exitIcon = 'chevron-back',
  onExit = goBack,
  action,
  isOverMedia,
}: TopAppBarProps): ReactElement {
  const t = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: insets.top + SPACING.sm }]}>
      <IconButton
        icon={exitIcon}
        label={t(exitIcon === 'chevron-back' ? 'common.back' : 'common.close')}
        variant={isOverMedia ? 'media' : 'outlined'}
        onPress={onExit}
      />
      <Text
        variant="section"
        role="heading"
        color={isOverMedia ? 'onMedia' : 'text'}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={CONFINED_TEXT_MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.md,
    pointerEvents: 'box-none',
  },
  title: { flex: 1 },
  action: { width: MIN_TOUCH_SIZE },
});
