import { memo, useMemo, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import type { Reminder } from '../../domain/records';
import { groupReminders } from '../../domain/reminder/groups';
import { getOccurrenceKey, type Occurrence } from '../../domain/reminder/occurrence';
import { useNow } from '../../hooks/useClock';
import { useOpenForm } from '../../hooks/useOpenForm';
import { useRecords } from '../../hooks/useRecords';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/spacing';
import { joinDetails } from '../../utils/joinDetails';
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

interface ReminderCellProps {
  reminder: Reminder;
  date: string;
  isFirst: boolean;
  isLast: boolean;
}

// Grouping creates new Occurrence objects, so the cell takes their fields and skips unchanged rows.
const ReminderCell = memo(function ReminderCell({ reminder, date, isFirst, isLast }: ReminderCellProps) {
  return (
    <RowGroupCell isFirst={isFirst} isLast={isLast}>
      <SwipeableOccurrenceRow occurrence={{ reminder, date }} />
    </RowGroupCell>
  );
});

export function ReminderListScreen(): ReactElement {
  const t = useTranslation();
  const now = useNow();
  const reminders = useRecords('reminders');
  const contentStyle = useListContentStyle();
  const { openNewForm } = useOpenForm();
  const addReminder = (): void => openNewForm({ kind: 'reminder', fields: {} });

  const sections = useMemo(() => {
    const groups = groupReminders(reminders, now);
    return GROUP_NAMES.map((key) => ({ key, data: groups[key] })).filter(({ data }) => data.length > 0);
  }, [reminders, now]);

  return (
    <Screen
      title={t('reminder.title')}
      action={
        sections.length > 0 && <IconButton icon="add" label={t('reminder.add')} onPress={addReminder} />
      }
    >
      <SectionList<Occurrence, (typeof sections)[number]>
        sections={sections}
        keyExtractor={getOccurrenceKey}
        windowSize={WINDOW_SIZE}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={contentStyle}
        renderSectionHeader={({ section }) => (
          <SectionHeader title={joinDetails(t(`reminder.groups.${section.key}`), `${section.data.length}`)} />
        )}
        renderSectionFooter={() => <View style={styles.sectionGap} />}
        renderItem={({ item, index, section }) => (
          <ReminderCell {...item} isFirst={index === 0} isLast={index === section.data.length - 1} />
        )}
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
  sectionGap: { height: SPACING.md },
});
