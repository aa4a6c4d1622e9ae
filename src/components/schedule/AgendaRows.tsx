import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ScheduleEntry } from '../../domain/schedule/entries';
import { useOpenForm } from '../../hooks/useOpenForm';
import { useDevice } from '../../hooks/useStores';
import { useFormatter, useTranslation } from '../../hooks/useTranslation';
import { CONFINED_TEXT_MAX_FONT_SCALE } from '../../theme/typography';
import { CountdownRow } from '../countdown/CountdownRow';
import { OccurrenceRow } from '../reminder/OccurrenceRow';
import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

/** The width that fits "All day" and the longest time in the device's clock format. */
export function useTimeColumnWidth(): number {
  return useDevice((state) => state.region.uses24HourClock) ? 46 : 62;
}

export function AgendaEntryRow({ entry }: { entry: ScheduleEntry }): ReactElement {
  const t = useTranslation();
  const { formatTime } = useFormatter();
  const minWidth = useTimeColumnWidth();
  const timeColumn = (
    <View style={{ minWidth }}>
      <Text
        variant="captionStrong"
        color={entry.time ? 'text' : 'textMuted'}
        maxFontSizeMultiplier={CONFINED_TEXT_MAX_FONT_SCALE}
      >
        {entry.time ? formatTime(entry.time) : t('common.allDay')}
      </Text>
    </View>
  );
  if ('countdown' in entry) return <CountdownRow countdown={entry.countdown} leading={timeColumn} />;
  return <OccurrenceRow occurrence={entry.occurrence} leading={timeColumn} omits="dayAndTime" />;
}

export function EmptyDayRow({ date }: { date: string }): ReactElement {
  const t = useTranslation();
  const { openNewForm } = useOpenForm();
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile tone="general" icon="add" />}
        title={t('schedule.emptyDay')}
        subtitle={t('schedule.addReminder')}
        onPress={() => openNewForm({ kind: 'reminder', fields: { date } })}
      />
    </RowGroup>
  );
}
