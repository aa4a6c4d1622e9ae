import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isOccurrenceDone, type Occurrence } from '../../domain/reminder/occurrence';
import { useSetOccurrenceDone } from '../../hooks/useOccurrenceActions';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const CIRCLE_SIZE = 24;

export function DoneCheckbox({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const styles = useStyles();
  const setDone = useSetOccurrenceDone();
  const isDone = isOccurrenceDone(occurrence);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      aria-label={occurrence.reminder.title}
      onPress={() => setDone(occurrence, !isDone)}
      style={styles.target}
    >
      <View style={[styles.circle, isDone && styles.checked]}>
        {isDone && <Icon name="checkmark" size={16} color="onAccent" />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
