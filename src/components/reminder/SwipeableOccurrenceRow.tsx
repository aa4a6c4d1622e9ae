import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { SwipeDirection } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { isOccurrenceDone, type Occurrence } from '../../domain/reminder/occurrence';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { openOccurrence, useSetOccurrenceDone } from '../../hooks/useOccurrenceActions';
import { useTranslation } from '../../hooks/useTranslation';
import type { IconName } from '../../theme/icons';
import { SPACING } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { OccurrenceRow } from './OccurrenceRow';

const SWIPE_THRESHOLD = 96;

interface RowAction {
  name: 'toggleDone' | 'delete';
  label: string;
  icon: IconName;
  run(): void;
}

/** What a swipe uncovers. A screen reader gets the same action from the row. */
function ActionPanel({ action }: { action: RowAction }): ReactElement {
  const styles = useStyles();
  const color = action.name === 'delete' ? 'onAccent' : 'onInverse';
  return (
    <View aria-hidden style={[styles.panel, styles[action.name]]}>
      <Icon name={action.icon} color={color} />
      <Text variant="label" color={color}>
        {action.label}
      </Text>
    </View>
  );
}

/** A swipe to the right toggles done, and a swipe to the left deletes. Either removes the row from its group. */
export function SwipeableOccurrenceRow({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const t = useTranslation();
  const styles = useStyles();
  const setDone = useSetOccurrenceDone();
  const deleteRecord = useDeleteRecord();
  // A drag with a mouse ends in a click on the row, which must not open the detail.
  const isSwiping = useRef(false);
  const { id, repeat } = occurrence.reminder;
  const isDone = isOccurrenceDone(occurrence);

  const toggleAction: RowAction = {
    name: 'toggleDone',
    label: t(isDone ? 'reminder.markPending' : 'reminder.markDone'),
    icon: isDone ? 'arrow-undo' : 'checkmark-circle',
    run: () => setDone(occurrence, !isDone),
  };
  const deleteAction: RowAction = {
    name: 'delete',
    label: t(repeat === 'none' ? 'common.delete' : 'reminder.deleteSeries'),
    icon: 'trash',
    run: () => deleteRecord({ collection: 'reminders', id }),
  };
  const actions = [toggleAction, deleteAction];

  return (
    <Swipeable
      leftThreshold={SWIPE_THRESHOLD}
      rightThreshold={SWIPE_THRESHOLD}
      renderLeftActions={() => <ActionPanel action={toggleAction} />}
      renderRightActions={() => <ActionPanel action={deleteAction} />}
      onSwipeableOpen={(direction) =>
        (direction === SwipeDirection.RIGHT ? toggleAction : deleteAction).run()
      }
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      childrenContainerStyle={styles.row}
    >
      <OccurrenceRow
        occurrence={occurrence}
        onPress={() => !isSwiping.current && openOccurrence(occurrence)}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ name }) => name === nativeEvent.actionName)?.run()
        }
      />
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { backgroundColor: colors.surface },
  panel: { flex: 1, alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  toggleDone: { flexDirection: 'row', backgroundColor: colors.inverse },
  delete: { flexDirection: 'row-reverse', backgroundColor: colors.accent },
}));
