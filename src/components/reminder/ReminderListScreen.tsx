import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupReminders, type ReminderGroups } from '../../domain/reminder/groups';
import { getOccurrenceKey, type Occurrence } from '../../domain/reminder/occurrence';
import { useNow } from '../../hooks/useClock';
import { useOpenForm } from '../../hooks/useOpenForm';
import { useRecords } from '../../hooks/useRecords';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/spacing';
import { joinDetails } from '../../utils/joinDetails';
import { AnimatedList } from '../ui/AnimatedList';
import { Button } from '../ui/Button';
import { RowGroupCell } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Screen, useListContentStyle } from '../ui/Screen';
import { SectionHeader } from '../ui/Section';
import { StateView } from '../ui/StateView';
import { SwipeableOccurrenceRow } from './SwipeableOccurrenceRow';

const GROUP_NAMES = ['today', 'upcoming', 'done'] as const;
// In screen heights. Each row has gesture handlers, so the default of 21 mounts too many.
const WINDOW_SIZE = 7;

interface ReminderCellProps extends Occurrence {
  isFirst: boolean;
  isLast: boolean;
}

interface GroupHeading {
  groupName: (typeof GROUP_NAMES)[number];
  count: number;
}

type ListItem = GroupHeading | ReminderCellProps;

// Grouping creates new Occurrence objects, so the cell takes their fields and skips unchanged rows.
const ReminderCell = memo(function ReminderCell({ reminder, date, isFirst, isLast }: ReminderCellProps) {
  return (
    <RowGroupCell isFirst={isFirst} isLast={isLast}>
      <SwipeableOccurrenceRow occurrence={{ reminder, date }} />
    </RowGroupCell>
  );
});

/** One flat list, so that a row keeps its key and slides when it changes group. */
function listItems(groups: ReminderGroups): ListItem[] {
  return GROUP_NAMES.flatMap((groupName) => {
    const count = groups[groupName].length;
    const cells = groups[groupName].map(({ reminder, date }, index) => ({
      reminder,
      date,
      isFirst: index === 0,
      isLast: index === count - 1,
    }));
    return count > 0 ? [{ groupName, count }, ...cells] : [];
  });
}

export function ReminderListScreen(): ReactElement {
  const t = useTranslation();
  const now = useNow();
  const reminders = useRecords('reminders');
  const contentStyle = useListContentStyle();
  const { openNewForm } = useOpenForm();
  const addReminder = (): void => openNewForm({ kind: 'reminder', fields: {} });

  const items = useMemo(() => listItems(groupReminders(reminders, now)), [reminders, now]);

  function renderItem(item: ListItem, index: number): ReactElement {
    if ('reminder' in item) return <ReminderCell {...item} />;
    return (
      <View style={index > 0 && styles.laterHeading}>
        <SectionHeader title={joinDetails(t(`reminder.groups.${item.groupName}`), `${item.count}`)} />
      </View>
    );
  }

  return (
    <Screen
      title={t('reminder.title')}
      action={items.length > 0 && <IconButton icon="add" label={t('reminder.add')} onPress={addReminder} />}
    >
      <AnimatedList
        data={items}
        keyExtractor={(item) => ('reminder' in item ? getOccurrenceKey(item) : item.groupName)}
        renderItem={({ item, index }) => renderItem(item, index)}
        initialNumToRender={14}
        windowSize={WINDOW_SIZE}
        contentContainerStyle={contentStyle}
        ListEmptyComponent={
          <StateView title={t('reminder.empty.title')} body={t('reminder.empty.body')}>
            <Button icon="add" label={t('reminder.add')} onPress={addReminder} />
          </StateView>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  laterHeading: { paddingTop: SPACING.md },
});
