import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { getProgressFraction, type Analysis } from '../../domain/analysis';
import { goBack } from '../../hooks/navigation';
import { useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { cancelAnalysis } from '../../store/analyses';
import { MOTION_DURATION_MS, RADIUS, SPACING } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/useTheme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ScrollScreen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { ScanningPhoto } from './ScanningPhoto';

export function ProgressView({ analysis }: { analysis: Analysis }): ReactElement {
  const t = useTranslation();
  const styles = useStyles();
  const stores = useStores();
  const isUploading = analysis.uploadFraction < 1;
  const stepTitle = t(isUploading ? 'capture.progress.sending' : 'capture.progress.reading');
  const percent = Math.round(getProgressFraction(analysis) * 100);
  const barWidth = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: MOTION_DURATION_MS }),
  }));

  function cancel(): void {
    goBack();
    cancelAnalysis(stores, analysis.id);
  }

  return (
    <ScrollScreen
      title={t('capture.progress.title')}
      exitIcon="close"
      onExit={cancel}
      footer={
        <Button variant="secondary" icon="contract" label={t('capture.progress.minimise')} onPress={goBack} />
      }
    >
      <ScanningPhoto uri={analysis.photoUri} />
      <Card style={styles.card}>
        <View style={styles.step}>
          <Text variant="label" style={styles.stepTitle}>
            {stepTitle}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('capture.progress.step', { step: isUploading ? 1 : 2 })}
          </Text>
        </View>
        <View
          accessible
          role="progressbar"
          aria-label={stepTitle}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <Animated.View style={[styles.bar, barWidth]} />
        </View>
        <Text variant="caption" color="textMuted">
          {t('capture.progress.privacy')}
        </Text>
      </Card>
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.md },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stepTitle: { flex: 1 },
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.fill },
  bar: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
