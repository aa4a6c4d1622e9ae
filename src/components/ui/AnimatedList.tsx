import type { ReactElement } from 'react';
import Animated, { LinearTransition, type FlatListPropsWithLayout } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../theme/spacing';

const ROW_TRANSITION = LinearTransition.duration(MOTION_DURATION_MS);

/** A virtualized list whose rows slide to their new positions when one is added, moved or removed. */
export function AnimatedList<Item>(
  props: Omit<FlatListPropsWithLayout<Item>, 'CellRendererComponent'>,
): ReactElement {
  return <Animated.FlatList itemLayoutAnimation={ROW_TRANSITION} {...props} />;
}
