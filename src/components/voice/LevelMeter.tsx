import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { LEVEL_HISTORY_LENGTH } from '../../store/voiceStore';
import { RADIUS } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';

export const LEVEL_METER_HEIGHT = 52;
const BAR_WIDTH = 5;
const MIN_BAR_HEIGHT = 6;
// The microphone delivers one buffer, and so one level, in this time.
const LEVEL_INTERVAL_MS = 100;

// The bars get shorter towards both ends.
const BAR_SCALES = Array.from({ length: LEVEL_HISTORY_LENGTH }, (_, index) =>
  Math.sin((Math.PI * (index + 1)) / (LEVEL_HISTORY_LENGTH + 1)),
);

function Bar({ level, color }: { level: number; color: string }): ReactElement {
  const height = MIN_BAR_HEIGHT + level * (LEVEL_METER_HEIGHT - MIN_BAR_HEIGHT);
  const size = useAnimatedStyle(() => ({ height: withTiming(height, { duration: LEVEL_INTERVAL_MS }) }));
  return <Animated.View style={[styles.bar, { backgroundColor: color }, size]} />;
}

/** Spreads the levels from the centre outwards: 0 is the middle bar, then left and right alternate. */
function getLevelIndex(barIndex: number): number {
  const offset = barIndex - Math.floor(LEVEL_HISTORY_LENGTH / 2);
  return offset < 0 ? -2 * offset - 1 : 2 * offset;
}

interface LevelMeterProps {
  /** From 0 to 1, newest first. */
  levels: number[];
  isMuted: boolean;
}

export function LevelMeter({ levels, isMuted }: LevelMeterProps): ReactElement {
  const { colors } = useTheme();
  const color = isMuted ? colors.textMuted : colors.accent;
  return (
    <View aria-hidden style={styles.meter}>
      {BAR_SCALES.map((scale, index) => (
        <Bar key={index} level={scale * (levels[getLevelIndex(index)] ?? 0)} color={color} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: BAR_WIDTH, height: LEVEL_METER_HEIGHT },
  bar: { width: BAR_WIDTH, borderRadius: RADIUS.pill },
});
