import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import type { IconName } from '../../theme/icons';
import { RADIUS, SPACING } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Photo } from './Photo';

const HEIGHT_TO_WINDOW_RATIO = 0.26;
// Taller than a camera photo. The middle of a screenshot is often blank, so it is not cropped.
const MIN_SCREENSHOT_HEIGHT_RATIO = 1.6;

interface PhotoCardProps {
  uri: string;
  badge: { icon: IconName; label: string };
  /** Tells the full-screen viewer which photo to show. */
  viewerParams: { photoUri: string } | { analysisId: string };
}

export function PhotoCard({ uri, badge, viewerParams }: PhotoCardProps): ReactElement {
  const t = useTranslation();
  const styles = useStyles();
  const height = useWindowDimensions().height * HEIGHT_TO_WINDOW_RATIO;
  const [isScreenshot, setIsScreenshot] = useState(false);
  return (
    <Touchable
      aria-label={t('common.viewPhoto')}
      onPress={() => router.push({ pathname: '/photo', params: viewerParams })}
      style={[styles.card, { height }]}
    >
      <Photo
        uri={uri}
        label={t('common.sourcePhoto')}
        contentFit={isScreenshot ? 'contain' : 'cover'}
        onLoad={({ source }) => setIsScreenshot(source.height > MIN_SCREENSHOT_HEIGHT_RATIO * source.width)}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.badge, styles.labelBadge]}>
        <Icon name={badge.icon} size={15} color="onBadge" />
        <Text variant="captionStrong" color="onBadge">
          {badge.label}
        </Text>
      </View>
      <View style={[styles.badge, styles.zoomBadge]}>
        <Icon name="expand" size={16} color="onBadge" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADIUS.photo, overflow: 'hidden' },
  badge: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.badge,
    boxShadow: `0 1px 6px ${colors.shadow}`,
  },
  labelBadge: {
    top: SPACING.md,
    left: SPACING.md,
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: SPACING.md,
  },
  zoomBadge: { right: SPACING.md, bottom: SPACING.md, padding: SPACING.sm },
}));
