import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { getProgressFraction, isInProgress, type Analysis } from '../../domain/analysis';
import { useAnalyses } from '../../hooks/useAnalyses';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslation } from '../../hooks/useTranslation';
import { RADIUS } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/useTheme';
import { Photo } from '../photo/Photo';
import { Icon } from '../ui/Icon';
import { ProgressRing } from '../ui/ProgressRing';
import { Text } from '../ui/Text';
import { EdgeDraggable } from './EdgeDraggable';

const BUBBLE_SIZE = 64;
const PHOTO_SIZE = 50;

interface BubbleButtonProps {
  analysis: Analysis;
  followedCount: number;
}

function BubbleButton({ analysis, followedCount }: BubbleButtonProps): ReactElement {
  const t = useTranslation();
  const styles = useStyles();
  const isRunning = isInProgress(analysis);
  const hasFailed = analysis.status === 'failed';
  const outcomeKey = hasFailed ? 'capture.bubble.failed' : 'capture.bubble.done';
  const label = isRunning ? t('capture.bubble.running', { count: followedCount }) : t(outcomeKey);
  useAnnouncement(label);

  return (
    // The gesture handler's own Pressable is cancelled by the drag, so a drag never counts as a tap.
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={label}
      onPress={() => router.push(`/analysis/${analysis.id}`)}
      style={({ pressed }) => [styles.bubble, pressed && styles.pressed]}
    >
      <ProgressRing
        size={BUBBLE_SIZE}
        strokeWidth={4}
        fraction={isRunning ? getProgressFraction(analysis) : 1}
        color={hasFailed ? 'onWarning' : 'accent'}
      >
        <Photo uri={analysis.photoUri} style={styles.photo} />
      </ProgressRing>
      {followedCount > 1 && (
        <View style={[styles.badge, styles.countBadge]}>
          <Text variant="micro" color="onInverse">
            {followedCount}
          </Text>
        </View>
      )}
      {!isRunning && (
        <View style={[styles.badge, styles.outcomeBadge, hasFailed && styles.failedBadge]}>
          <Icon name={hasFailed ? 'alert' : 'checkmark'} size={15} color="onAccent" />
        </View>
      )}
    </Pressable>
  );
}

/** Follows the analyses whose outcome the user has not seen. A finished one goes first. */
export function AnalysisBubble(): ReactElement | null {
  const pathname = usePathname();
  const followed = useAnalyses().filter(
    ({ id, isOutcomeSeen }) => !isOutcomeSeen && pathname !== `/analysis/${id}`,
  );
  const analysis = followed.find((candidate) => !isInProgress(candidate)) ?? followed[0];
  if (!analysis) return null;
  return (
    <EdgeDraggable size={BUBBLE_SIZE}>
      <BubbleButton analysis={analysis} followedCount={followed.length} />
    </EdgeDraggable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  pressed: { opacity: 0.8 },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: PHOTO_SIZE / 2, pointerEvents: 'none' },
  badge: {
    position: 'absolute',
    right: -2,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  countBadge: { top: -2, backgroundColor: colors.inverse },
  outcomeBadge: { bottom: -2, backgroundColor: colors.accent },
  failedBadge: { backgroundColor: colors.onWarning },
}));
