import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { addDaysToDate, getWeekdayIndex } from '../../domain/localDate';
import type { WeeklyHours } from '../../domain/place/parseHours';
import { useToday } from '../../hooks/useClock';
import { useDevice } from '../../hooks/useStores';
import { useFormatter } from '../../hooks/useTranslation';
import { RADIUS, SPACING } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/useTheme';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { useHoursText } from './useHoursText';

export function WeeklyHoursTable({ hours }: { hours: WeeklyHours }): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { formatDate } = useFormatter();
  const { describeRanges } = useHoursText();
  const firstWeekdayIndex = useDevice((state) => state.region.firstWeekdayIndex);
  const todayOffset = (getWeekdayIndex(today) - firstWeekdayIndex + daysInWeek) % daysInWeek;
  const dates = Array.from({ length: daysInWeek }, (_, offset) => addDaysToDate(today, offset - todayOffset));

  return (
    <Card style={styles.card}>
      {dates.map((date) => {
        const ranges = hours.get(getWeekdayIndex(date));
        const isToday = date === today;
        return (
          <View key={date} accessible style={[styles.row, isToday && styles.today]}>
            <Text variant={isToday ? 'label' : 'body'} color={isToday ? 'text' : 'textMuted'}>
              {formatDate(date, 'weekday')}
            </Text>
            <Text
              variant={isToday ? 'label' : 'body'}
              color={isToday || ranges?.length ? 'text' : 'textMuted'}
              align="right"
              style={styles.ranges}
            >
              {describeRanges(ranges)}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.lg, paddingVertical: 6, paddingHorizontal: SPACING.sm },
  today: { borderRadius: RADIUS.tile, backgroundColor: colors.fill },
  ranges: { flex: 1, fontVariant: ['tabular-nums'] },
}));
