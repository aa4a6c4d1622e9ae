import type { ReactElement } from 'react';
import Animated, { FadeIn, LinearTransition } from 'react-native-reanimated';
import { listTodayOccurrences } from '../../domain/reminder/groups';
import { getOccurrenceKey } from '../../domain/reminder/occurrence';
import { useNow } from '../../hooks/useClock';
import { openReminderList } from '../../hooks/useOccurrenceActions';
import { useRecords } from '../../hooks/useRecords';
import { useTranslation } from '../../hooks/useTranslation';
import { MOTION_DURATION_MS } from '../../theme/spacing';
import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { OccurrenceRow } from './OccurrenceRow';
import { OverflowRow } from './OverflowRow';

const MAX_ROW_COUNT = 5;

/** Stays on Home while any reminder exists, because its "See all" leads to the full list. */
export function TodoSection(): ReactElement | null {
  const t = useTranslation();
  const now = useNow();
  const reminders = useRecords('reminders');
  const occurrences = listTodayOccurrences(reminders, now);
  if (reminders.length === 0) return null;

  const hiddenCount = occurrences.length - MAX_ROW_COUNT;
  return (
    <Section
      title={t('reminder.todo.title')}
      action={{ label: t('common.seeAll'), onPress: openReminderList }}
    >
      <RowGroup>
        {occurrences.slice(0, MAX_ROW_COUNT).map((occurrence) => (
          <Animated.View
            key={getOccurrenceKey(occurrence)}
            entering={FadeIn.duration(MOTION_DURATION_MS)}
            layout={LinearTransition.duration(MOTION_DURATION_MS)}
          >
            <OccurrenceRow occurrence={occurrence} />
          </Animated.View>
        ))}
        {hiddenCount > 0 && <OverflowRow hiddenCount={hiddenCount} />}
        {occurrences.length === 0 && (
          <ListRow
            leading={<IconTile tone="food" icon="checkmark-done" />}
            title={t('reminder.todo.emptyTitle')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
