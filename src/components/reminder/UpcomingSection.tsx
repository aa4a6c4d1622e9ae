import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listNextSevenDays } from '../../domain/reminder/groups';
import { getOccurrenceKey } from '../../domain/reminder/occurrence';
import { useToday } from '../../hooks/useClock';
import { useRecords } from '../../hooks/useRecords';
import { useFormatter, useTranslation } from '../../hooks/useTranslation';
import { RowGroup } from '../ui/Card';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { OccurrenceRow } from './OccurrenceRow';
import { OverflowRow } from './OverflowRow';

// Home is not virtualized, and has more sections below this one.
const MAX_ROW_COUNT = 10;

function DateColumn({ date }: { date: string }): ReactElement {
  const { formatDate } = useFormatter();
  return (
    <View style={styles.column}>
      <Text variant="micro" color="textMuted" style={styles.weekday}>
        {formatDate(date, 'weekday')}
      </Text>
      <Text variant="section">{Number(date.slice(-2))}</Text>
    </View>
  );
}

export function UpcomingSection(): ReactElement | null {
  const t = useTranslation();
  const today = useToday();
  const reminders = useRecords('reminders');
  const occurrences = listNextSevenDays(reminders, today);
  if (occurrences.length === 0) return null;

  const hiddenCount = occurrences.length - MAX_ROW_COUNT;
  return (
    <Section title={t('reminder.nextSevenDays')}>
      <RowGroup>
        {occurrences.slice(0, MAX_ROW_COUNT).map((occurrence) => (
          <OccurrenceRow
            key={getOccurrenceKey(occurrence)}
            occurrence={occurrence}
            leading={<DateColumn date={occurrence.date} />}
            omits="day"
          />
        ))}
        {hiddenCount > 0 && <OverflowRow hiddenCount={hiddenCount} />}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: 32, alignItems: 'center' },
  weekday: { textTransform: 'uppercase' },
});
