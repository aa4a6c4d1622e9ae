import { useState, type ReactElement } from 'react';
import type { Reminder } from '../../domain/records';
import { resolveOccurrence } from '../../domain/reminder/groups';
import { isOccurrenceDone } from '../../domain/reminder/occurrence';
import { useNow } from '../../hooks/useClock';
import { useSetOccurrenceDone } from '../../hooks/useOccurrenceActions';
import { useFormatter, useTranslation } from '../../hooks/useTranslation';
import { joinDetails } from '../../utils/joinDetails';
import { DetailHeading, DetailScreen } from '../detail/DetailScreen';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { ValueField } from '../ui/FieldRow';
import { useOccurrenceText } from './useOccurrenceText';

interface ReminderDetailScreenProps {
  reminder: Reminder;
  /** The occurrence to show. Without it, the screen shows the first one that needs attention. */
  date: string | undefined;
}

export function ReminderDetailScreen({ reminder, date }: ReminderDetailScreenProps): ReactElement {
  const t = useTranslation();
  const now = useNow();
  const { formatDate } = useFormatter();
  const setDone = useSetOccurrenceDone();
  // The screen stays on the occurrence that was toggled, so that a second press cannot complete the next one.
  const [toggledDate, setToggledDate] = useState<string>();
  const occurrence = resolveOccurrence(reminder, toggledDate ?? date, now);
  const { overdue, day, time, repeat } = useOccurrenceText(occurrence);
  const isDone = isOccurrenceDone(occurrence);

  const primaryAction = (
    <Button
      variant={isDone ? 'secondary' : 'primary'}
      icon={isDone ? 'arrow-undo' : 'checkmark'}
      label={t(isDone ? 'reminder.markPending' : 'reminder.markDone')}
      onPress={() => {
        setToggledDate(occurrence.date);
        setDone(occurrence, !isDone);
      }}
    />
  );

  return (
    <DetailScreen kind="reminder" record={reminder} primaryAction={primaryAction}>
      <DetailHeading
        tone={reminder.category}
        title={reminder.title}
        subtitle={joinDetails(isDone ? t('reminder.groups.done') : overdue, day, time)}
        subtitleColor={overdue ? 'accent' : 'textMuted'}
      />
      <RowGroup>
        <ValueField label={t('form.date')} value={formatDate(occurrence.date, 'withYear')} />
        <ValueField label={t('form.time')} value={time ?? t('common.allDay')} />
        <ValueField label={t('form.category')} value={t(`common.categories.${reminder.category}`)} />
        <ValueField label={t('form.repeat')} value={repeat ?? t('common.repeats.none')} />
        {reminder.date !== occurrence.date && (
          <ValueField label={t('reminder.startDate')} value={formatDate(reminder.date, 'withYear')} />
        )}
        {reminder.placeName ? <ValueField label={t('form.placeName')} value={reminder.placeName} /> : null}
        {reminder.note ? <ValueField label={t('form.note')} value={reminder.note} /> : null}
      </RowGroup>
    </DetailScreen>
  );
}
