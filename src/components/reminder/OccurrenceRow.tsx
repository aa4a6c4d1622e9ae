import type { ReactElement, ReactNode } from 'react';
import type { PressableProps } from 'react-native';
import { isOccurrenceDone, type Occurrence } from '../../domain/reminder/occurrence';
import { openOccurrence } from '../../hooks/useOccurrenceActions';
import { useTranslation } from '../../hooks/useTranslation';
import { joinDetails } from '../../utils/joinDetails';
import { RecordThumbnail } from '../photo/RecordThumbnail';
import { ListRow } from '../ui/ListRow';
import { DoneCheckbox } from './DoneCheckbox';
import { useOccurrenceText } from './useOccurrenceText';

interface OccurrenceRowProps extends Pick<
  PressableProps,
  'onPress' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  occurrence: Occurrence;
  /** A date or time column, which replaces the checkbox. */
  leading?: ReactNode;
  /** What the subtitle leaves out, because `leading` or a heading above the row shows it. */
  omits?: 'day' | 'dayAndTime';
}

/** By default, a press opens the occurrence's detail. */
export function OccurrenceRow({
  occurrence,
  leading,
  omits,
  ...pressableProps
}: OccurrenceRowProps): ReactElement {
  const t = useTranslation();
  const { overdue, day, isToday, time, repeat } = useOccurrenceText(occurrence);
  const { title, category, placeName, note, photoUri } = occurrence.reminder;
  const isDone = isOccurrenceDone(occurrence);

  const showsDay = !omits && !isToday;
  const timing = joinDetails(showsDay && day, time ?? (!showsDay && t('common.allDay')));
  const detail = repeat || placeName || note?.split('\n')[0];

  return (
    <ListRow
      title={title}
      subtitle={joinDetails(overdue, omits !== 'dayAndTime' && timing, !overdue && detail)}
      subtitleColor={overdue ? 'accent' : 'textMuted'}
      isCompleted={isDone}
      leading={leading}
      leadingControl={!leading && <DoneCheckbox occurrence={occurrence} />}
      trailing={<RecordThumbnail tone={category} photoUri={photoUri} />}
      aria-label={joinDetails(title, isDone ? t('reminder.groups.done') : overdue, day, time, detail)}
      onPress={() => openOccurrence(occurrence)}
      {...pressableProps}
    />
  );
}
