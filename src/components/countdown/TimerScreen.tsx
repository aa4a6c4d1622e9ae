import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { isActive } from '../../domain/countdown/timer';
import type { Countdown } from '../../domain/records';
import { goBack, openRecord } from '../../hooks/navigation';
import { useCountdownActions } from '../../hooks/useCountdownActions';
import { useTypeIdentity } from '../../hooks/useCountdownTypes';
import { useServices } from '../../hooks/useStores';
import { useFormatter, useTranslation } from '../../hooks/useTranslation';
import type { IconName } from '../../theme/icons';
import { SPACING } from '../../theme/spacing';
import { CONFINED_TEXT_MAX_FONT_SCALE } from '../../theme/typography';
import { formatClock } from '../../utils/formatClock';
import { joinDetails } from '../../utils/joinDetails';
import { Emoji } from '../ui/Emoji';
import { IconButton } from '../ui/IconButton';
import { ScrollScreen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { CountdownRing, RemainingTime } from './LiveCountdown';
import { useCountdownStatus } from './useCountdownStatus';

const MAX_RING_SIZE = 320;
const PRIMARY_CONTROL_SIZE = 92;
const SECONDARY_CONTROL_SIZE = 68;

interface TimerControlProps {
  icon: IconName;
  label: string;
  onPress(): void;
  isPrimary?: boolean;
}

function TimerControl({ isPrimary, ...button }: TimerControlProps): ReactElement {
  return (
    <View style={styles.control}>
      <View style={styles.controlButton}>
        <IconButton
          {...button}
          variant={isPrimary ? 'accent' : 'outlined'}
          size={isPrimary ? PRIMARY_CONTROL_SIZE : SECONDARY_CONTROL_SIZE}
        />
      </View>
      <Text aria-hidden variant="label" color="textMuted" align="center">
        {button.label}
      </Text>
    </View>
  );
}

function TimerControls({ countdown }: { countdown: Countdown }): ReactElement {
  const t = useTranslation();
  const { togglePause, restart, end } = useCountdownActions();
  const isPaused = countdown.state === 'paused';

  return (
    <View style={styles.controls}>
      <TimerControl icon="refresh" label={t('countdown.restart')} onPress={() => restart(countdown)} />
      {isActive(countdown) ? (
        <>
          <TimerControl
            isPrimary
            icon={isPaused ? 'play' : 'pause'}
            label={t(isPaused ? 'countdown.resume' : 'countdown.pause')}
            onPress={() => togglePause(countdown)}
          />
          <TimerControl
            icon="stop"
            label={t('countdown.end')}
            onPress={() => {
              end(countdown);
              goBack();
            }}
          />
        </>
      ) : (
        <>
          <TimerControl isPrimary icon="checkmark" label={t('common.done')} onPress={goBack} />
          <View style={styles.control} />
        </>
      )}
    </View>
  );
}

export function TimerScreen({ countdown }: { countdown: Countdown }): ReactElement {
  const t = useTranslation();
  const services = useServices();
  const { formatDuration } = useFormatter();
  const { emoji } = useTypeIdentity(countdown.typeId);
  const status = useCountdownStatus(countdown);
  const { width, height } = useWindowDimensions();
  const isRunning = countdown.state === 'running';
  useFocusEffect(
    useCallback(() => (isRunning ? services.keepScreenAwake() : undefined), [services, isRunning]),
  );

  const ringSize = Math.min(MAX_RING_SIZE, width - 2 * SPACING.xxxl, height * 0.48);
  // The longest reading of this countdown fills about two thirds of the ring's width.
  const fontSize = (ringSize * 1.15) / formatClock(countdown.durationSec).length;

  return (
    <ScrollScreen
      title={countdown.label}
      exitIcon="chevron-down"
      action={
        <IconButton
          icon="ellipsis-horizontal"
          label={t('countdown.details')}
          onPress={() => openRecord({ collection: 'countdowns', id: countdown.id })}
        />
      }
      footer={<TimerControls countdown={countdown} />}
    >
      <View style={styles.dial}>
        <CountdownRing countdown={countdown} size={ringSize} strokeWidth={14}>
          <Emoji emoji={emoji} size={ringSize / 8} />
          <RemainingTime
            countdown={countdown}
            variant="display"
            style={{ fontSize, lineHeight: fontSize * 1.25 }}
          />
          <Text
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={CONFINED_TEXT_MAX_FONT_SCALE}
            style={{ maxWidth: ringSize * 0.72 }}
          >
            {joinDetails(
              t('countdown.ofDuration', { duration: formatDuration(countdown.durationSec) }),
              status,
            )}
          </Text>
        </CountdownRing>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  dial: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  controls: { flexDirection: 'row', justifyContent: 'center', paddingBottom: SPACING.xxl },
  control: { flex: 1, maxWidth: 112, alignItems: 'center', gap: SPACING.sm },
  controlButton: { height: PRIMARY_CONTROL_SIZE, justifyContent: 'center' },
});
