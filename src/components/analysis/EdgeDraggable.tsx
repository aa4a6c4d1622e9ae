import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getTabBarClearance } from '../../constants/layout';
import { MOTION_DURATION_MS, SCREEN_MARGIN } from '../../theme/spacing';

// Starts above a two-row footer, which is taller than the tab bar.
const INITIAL_LIFT = 64;
const TOP_BAR_CLEARANCE = 72;

interface EdgeDraggableProps {
  size: number;
  children: ReactNode;
}

/** Lets the user drag its child anywhere, and moves it to the nearer side on release. */
export function EdgeDraggable({ size, children }: EdgeDraggableProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const bottom = getTabBarClearance(insets.bottom);
  // Offsets are from the bottom right corner, so both ranges are negative.
  const minX = -(width - size - 2 * SCREEN_MARGIN);
  const minY = -(height - bottom - size - insets.top - TOP_BAR_CLEARANCE);
  const x = useSharedValue(0);
  const y = useSharedValue(-INITIAL_LIFT);

  const drag = Gesture.Pan()
    .onChange(({ changeX, changeY }) => {
      x.set(x.get() + changeX);
      y.set(y.get() + changeY);
    })
    .onEnd(() => {
      x.set(withTiming(x.get() < minX / 2 ? minX : 0, { duration: MOTION_DURATION_MS }));
      y.set(withTiming(clamp(y.get(), minY, 0), { duration: MOTION_DURATION_MS }));
    });
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }],
  }));

  return (
    <GestureDetector gesture={drag}>
      <Animated.View style={[styles.anchor, { bottom }, position]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', right: SCREEN_MARGIN },
});
