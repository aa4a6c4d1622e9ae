import { getReminderTime, type Occurrence } from '../../domain/reminder/occurrence';
import { openOccurrence, openReminderList, useSetOccurrenceDone } from '../../hooks/useOccurrenceActions';
import { useFormatter, useTranslation } from '../../hooks/useTranslation';
import type { Banner } from '../../store/overlayStore';
import type { DueAlert } from '../../store/reminderAlerts';
import { TONE_ICONS } from '../../theme/icons';
import { joinDetails } from '../../utils/joinDetails';

// Each banner takes a press to clear, so more than this many at one time become a summary.
const MAX_SEPARATE_BANNER_COUNT = 3;

export interface DueBanner extends Banner {
  occurrences: Occurrence[];
  /** The day that its text calls today. */
  shownOn: string;
}

/** Returns a function that builds the banners of an alert, in the order in which the user should see them. */
export function useDueBanners(): (alert: DueAlert) => DueBanner[] {
  const t = useTranslation();
  const { formatDay, formatTime } = useFormatter();
  const setDone = useSetOccurrenceDone();

  function describeTiming({ reminder, date }: Occurrence, { wasAway, today }: DueAlert): string {
    const time = getReminderTime(reminder);
    if (wasAway)
      return joinDetails(t('reminder.due.whileAway'), formatDay(date, today), time && formatTime(time));
    return time ? joinDetails(t('reminder.due.now'), formatTime(time)) : t('reminder.due.today');
  }

  function buildOccurrenceBanner(occurrence: Occurrence, alert: DueAlert): DueBanner {
    const { id, title, category, placeName } = occurrence.reminder;
    return {
      id: `due:${id}`,
      occurrences: [occurrence],
      shownOn: alert.today,
      icon: TONE_ICONS[category],
      tone: category,
      title,
      body: joinDetails(describeTiming(occurrence, alert), placeName),
      actions: [
        { label: t('common.open'), onPress: () => openOccurrence(occurrence) },
        { label: t('common.done'), onPress: () => setDone(occurrence, true) },
      ],
    };
  }

  function buildSummaryBanner({ occurrences, wasAway, today }: DueAlert): DueBanner {
    const count = occurrences.length;
    const title = occurrences[0]?.reminder.title ?? '';
    return {
      id: 'dueSummary',
      occurrences,
      shownOn: today,
      icon: 'notifications',
      tone: 'countdown',
      title: t(wasAway ? 'reminder.due.summaryWhileAway' : 'reminder.due.summaryNow', { count }),
      body: t('reminder.due.summaryBody', { title, otherCount: count - 1 }),
      actions: [{ label: t('reminder.due.showList'), onPress: openReminderList }],
    };
  }

  return (alert) => {
    const maxBannerCount = alert.wasAway ? 1 : MAX_SEPARATE_BANNER_COUNT;
    if (alert.occurrences.length > maxBannerCount) return [buildSummaryBanner(alert)];
    return alert.occurrences.map((occurrence) => buildOccurrenceBanner(occurrence, alert));
  };
}
