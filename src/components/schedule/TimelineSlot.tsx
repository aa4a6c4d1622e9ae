import type { ReactElement } from 'react';
import { View } from 'react-native';
import { toLocalDate } from '../../domain/localDate';
import type { ScheduleEntry } from '../../domain/schedule/entries';
import { useOpenForm } from '../../hooks/useOpenForm';
import { useDevice } from '../../hooks/useStores';
import { useFormatter, useTranslation } from '../../hooks/useTranslation';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/spacing';
import { CONFINED_TEXT_MAX_FONT_SCALE } from '../../theme/typography';
import { createThemedStyles } from '../../theme/useTheme';
import { padTwoDigits } from '../../utils/formatClock';
import { CountdownRow } from '../countdown/CountdownRow';
import { OccurrenceRow } from '../reminder/OccurrenceRow';
import { RowGroup } from '../ui/Card';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useTimeColumnWidth } from './AgendaRows';

interface TimelineSlotProps {
  date: string;
  hour: number | undefined;
  entry: ScheduleEntry | undefined;
  isFirstOfHour: boolean;
}

/** One entry of the day view under its hour's line, or an empty hour that adds a reminder when pressed. */
export function TimelineSlot({ date, hour, entry, isFirstOfHour }: TimelineSlotProps): ReactElement {
  const t = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatter();
  const { openNewForm } = useOpenForm();
  const labelWidth = useTimeColumnWidth() + SPACING.md;
  const isCurrentHour = useDevice(({ now }) => toLocalDate(now) === date && now.getHours() === hour);
  const time = hour === undefined ? undefined : `${padTwoDigits(hour)}:00`;
  const label = time ? formatTime(time) : t('common.allDay');

  return (
    <View
      style={[
        styles.slot,
        isFirstOfHour && styles.hourLine,
        isFirstOfHour && isCurrentHour && styles.currentHourLine,
      ]}
    >
      <Text
        variant="captionStrong"
        color={isCurrentHour ? 'accent' : 'textMuted'}
        maxFontSizeMultiplier={CONFINED_TEXT_MAX_FONT_SCALE}
        style={[styles.label, { width: labelWidth }]}
      >
        {isFirstOfHour && label}
      </Text>
      {entry ? (
        <View style={[styles.entry, isFirstOfHour && styles.firstEntry]}>
          <RowGroup>
            {'countdown' in entry ? (
              <CountdownRow countdown={entry.countdown} />
            ) : (
              <OccurrenceRow occurrence={entry.occurrence} omits="day" />
            )}
          </RowGroup>
        </View>
      ) : (
        <Touchable
          aria-label={`${t('schedule.addReminder')}: ${label}`}
          onPress={() => openNewForm({ kind: 'reminder', fields: { date, time } })}
          style={styles.emptyHour}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slot: { flexDirection: 'row' },
  hourLine: { borderTopWidth: 1, borderTopColor: colors.border },
  currentHourLine: { borderTopColor: colors.accent },
  label: { paddingTop: SPACING.md, paddingLeft: SPACING.xs },
  entry: { flex: 1, paddingBottom: SPACING.sm },
  firstEntry: { paddingTop: SPACING.sm },
  emptyHour: { flex: 1, minHeight: MIN_TOUCH_SIZE },
}));
