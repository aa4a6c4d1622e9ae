import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { EntryTone, Schedule } from '../../domain/schedule/entries';
import { useToday } from '../../hooks/useClock';
import { useFormatter, useTranslation } from '../../hooks/useTranslation';
import type { ColorToken } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/spacing';
import { CONFINED_TEXT_MAX_FONT_SCALE } from '../../theme/typography';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { joinDetails } from '../../utils/joinDetails';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const DOT_SIZE = 5;

interface DayCellProps {
  date: string;
  tones: EntryTone[];
  isSelected: boolean;
  isOutsideMonth: boolean;
  onSelect(date: string): void;
}

function DayCell({ date, tones, isSelected, isOutsideMonth, onSelect }: DayCellProps): ReactElement {
  const t = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const { formatDate } = useFormatter();
  const isToday = useToday() === date;

  function getTextColor(): ColorToken {
    if (isSelected) return 'onAccent';
    if (isToday) return 'onSelection';
    return isOutsideMonth ? 'textMuted' : 'text';
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinDetails(
        formatDate(date, 'long'),
        isToday && t('common.today'),
        tones.length > 0 && t('schedule.hasEntries'),
      )}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      <View style={[styles.number, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          variant={isOutsideMonth ? 'body' : 'label'}
          color={getTextColor()}
          maxFontSizeMultiplier={CONFINED_TEXT_MAX_FONT_SCALE}
        >
          {Number(date.slice(-2))}
        </Text>
      </View>
      <View style={styles.dots}>
        {tones.map((tone) => (
          <View key={tone} style={[styles.dot, { backgroundColor: theme.tones[tone].foreground }]} />
        ))}
      </View>
    </Touchable>
  );
}

interface CalendarCardProps {
  weeks: string[][];
  schedule: Schedule;
  selectedDate: string;
  onSelect(date: string): void;
}

export function CalendarCard({ weeks, schedule, selectedDate, onSelect }: CalendarCardProps): ReactElement {
  const t = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const selectedMonth = selectedDate.slice(0, 7);

  return (
    <Card role="radiogroup" aria-label={t('schedule.calendar')} style={styles.card}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="captionStrong"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={CONFINED_TEXT_MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {formatDate(date, 'weekdayInitial')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((date) => (
            <DayCell
              key={date}
              date={date}
              tones={schedule.listTones(date)}
              isSelected={date === selectedDate}
              isOutsideMonth={!date.startsWith(selectedMonth)}
              onSelect={onSelect}
            />
          ))}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: SPACING.xs },
  cell: { flex: 1, minHeight: MIN_TOUCH_SIZE + 2, alignItems: 'center', gap: 3 },
  number: {
    width: 36,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
  today: { backgroundColor: colors.selection },
  selected: { backgroundColor: colors.accent },
  dots: { flexDirection: 'row', gap: 3 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.pill },
}));
