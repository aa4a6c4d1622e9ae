import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, LinearTransition } from 'react-native-reanimated';
import { isActive } from '../../domain/countdown/timer';
import { useRecords } from '../../hooks/useRecords';
import { MOTION_DURATION_MS, SPACING } from '../../theme/spacing';
import { CountdownCard } from '../countdown/CountdownCard';

export function RunningCountdowns(): ReactElement | null {
  const countdowns = useRecords('countdowns').filter(isActive);
  if (countdowns.length === 0) return null;
  return (
    <View style={styles.grid}>
      {countdowns.map((countdown) => (
        <Animated.View
          key={countdown.id}
          entering={FadeIn.duration(MOTION_DURATION_MS)}
          layout={LinearTransition.duration(MOTION_DURATION_MS)}
          style={styles.cell}
        >
          <CountdownCard countdown={countdown} />
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, flexBasis: '40%' },
});
