import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Countdown } from '../../domain/records';
import { openTimer } from '../../hooks/navigation';
import { useCountdownActions } from '../../hooks/useCountdownActions';
import { useTypeIdentity } from '../../hooks/useCountdownTypes';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/spacing';
import { joinDetails } from '../../utils/joinDetails';
import { Card } from '../ui/Card';
import { Emoji } from '../ui/Emoji';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CountdownRing, RemainingTime } from './LiveCountdown';
import { useCountdownStatus } from './useCountdownStatus';

export function CountdownCard({ countdown }: { countdown: Countdown }): ReactElement {
  const t = useTranslation();
  const { togglePause } = useCountdownActions();
  const { emoji } = useTypeIdentity(countdown.typeId);
  const status = useCountdownStatus(countdown);
  const isPaused = countdown.state === 'paused';

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => openTimer(countdown.id)} style={styles.body}>
        <CountdownRing countdown={countdown} size={44} strokeWidth={4}>
          <Emoji emoji={emoji} size={18} />
        </CountdownRing>
        <RemainingTime countdown={countdown} variant="figure" style={styles.time} />
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {joinDetails(countdown.label, status)}
        </Text>
      </Touchable>
      <View style={styles.control}>
        <IconButton
          variant="filled"
          icon={isPaused ? 'play' : 'pause'}
          label={`${t(isPaused ? 'countdown.resume' : 'countdown.pause')}: ${countdown.label}`}
          onPress={() => togglePause(countdown)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0 },
  body: { flexGrow: 1, padding: 14 },
  time: { marginTop: SPACING.sm },
  control: { position: 'absolute', top: 14, right: 14 },
});
