import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  listVisibleWeeks,
  SCHEDULE_VIEWS,
  stepDate,
  type ScheduleView,
} from '../../domain/schedule/calendar';
import { listScheduleRows, type ScheduleRow } from '../../domain/schedule/rows';
import { useToday } from '../../hooks/useClock';
import { useDevice, useOverlay, useSetting } from '../../hooks/useStores';
import { useFormatter, useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/spacing';
import { Button } from '../ui/Button';
import { RowGroupCell } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TabScreen, useTabContentStyle } from '../ui/TabScreen';
import { AgendaEntryRow, EmptyDayRow } from './AgendaRows';
import { CalendarCard } from './CalendarCard';
import { DayHeading } from './DayHeading';
import { FilterSheet } from './FilterSheet';
import { TimelineSlot } from './TimelineSlot';
import { useSchedule } from './useSchedule';

// Below this, "September" does not fit beside the three buttons.
const MIN_WIDTH_FOR_FULL_MONTH = 360;

export function ScheduleScreen(): ReactElement {
  const t = useTranslation();
  const today = useToday();
  const { formatDate } = useFormatter();
  const { showSheet } = useOverlay();
  const contentStyle = useTabContentStyle();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_FULL_MONTH;
  const firstWeekdayIndex = useDevice((state) => state.region.firstWeekdayIndex);
  const hideCompletedReminders = useSetting('hideCompletedReminders');
  const hideCompletedCountdowns = useSetting('hideCompletedCountdowns');
  const [view, setView] = useState<ScheduleView>('month');
  // Until the user picks a date, the selection follows today across midnight.
  const [pickedDate, setPickedDate] = useState<string>();
  const selectedDate = pickedDate ?? today;

  const weeks = listVisibleWeeks(view, selectedDate, firstWeekdayIndex);
  const visibleDates = weeks.flat();
  const schedule = useSchedule(visibleDates[0] ?? selectedDate, visibleDates.at(-1) ?? selectedDate);

  const selectToday = (): void => setPickedDate(undefined);

  function selectDate(date: string): void {
    setPickedDate(date);
    // The week view already lists all of its days, so choosing one opens it.
    if (view === 'week') setView('day');
  }

  function renderRow(row: ScheduleRow): ReactElement {
    switch (row.type) {
      case 'dayHeading':
        return (
          <DayHeading
            date={row.date}
            onSelectToday={view !== 'week' && row.date !== today ? selectToday : undefined}
          />
        );
      case 'emptyDay':
        return <EmptyDayRow date={row.date} />;
      case 'agendaEntry':
        return (
          <RowGroupCell isFirst={row.isFirst} isLast={row.isLast}>
            <AgendaEntryRow entry={row.entry} />
          </RowGroupCell>
        );
      case 'timelineSlot':
        return (
          <TimelineSlot
            date={selectedDate}
            hour={row.hour}
            entry={row.entry}
            isFirstOfHour={row.isFirstOfHour}
          />
        );
    }
  }

  const actions = (
    <>
      <IconButton
        icon="chevron-back"
        label={t(`schedule.previous.${view}`)}
        onPress={() => setPickedDate(stepDate(view, selectedDate, -1))}
      />
      <IconButton
        icon="chevron-forward"
        label={t(`schedule.next.${view}`)}
        onPress={() => setPickedDate(stepDate(view, selectedDate, 1))}
      />
      <IconButton
        icon="options-outline"
        variant={hideCompletedReminders || hideCompletedCountdowns ? 'accent' : 'outlined'}
        label={t('schedule.filters')}
        onPress={() => showSheet({ label: t('schedule.filters'), content: <FilterSheet /> })}
      />
    </>
  );

  return (
    <TabScreen
      overline={formatDate(selectedDate, 'year')}
      title={formatDate(selectedDate, isNarrow ? 'shortMonth' : 'month')}
      actions={actions}
    >
      <FlatList
        data={listScheduleRows(schedule, view, selectedDate, visibleDates)}
        renderItem={({ item }) => renderRow(item)}
        initialNumToRender={16}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <View style={styles.header}>
            <SegmentedControl
              label={t('schedule.view')}
              options={SCHEDULE_VIEWS.map((value) => ({ value, label: t(`schedule.views.${value}`) }))}
              value={view}
              onChange={setView}
            />
            <CalendarCard
              weeks={weeks}
              schedule={schedule}
              selectedDate={selectedDate}
              onSelect={selectDate}
            />
            {view === 'week' && !visibleDates.includes(today) && (
              <Button variant="secondary" size="small" label={t('common.today')} onPress={selectToday} />
            )}
          </View>
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
