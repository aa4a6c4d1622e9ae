import { useEffect, useEffectEvent, useRef } from 'react';
import { isStillDue } from '../../domain/reminder/due';
import { useToday } from '../../hooks/useClock';
import { useRecords } from '../../hooks/useRecords';
import { useOverlay, useStores } from '../../hooks/useStores';
import { watchDueReminders, type DueAlert } from '../../store/reminderAlerts';
import { useDueBanners, type DueBanner } from './useDueBanners';

/** Shows a banner when a reminder comes due, and hides it when the reminder is handled or the day ends. */
export function DueReminderWatcher(): null {
  const stores = useStores();
  const reminders = useRecords('reminders');
  const today = useToday();
  const { showBanner, hideBanner } = useOverlay();
  const buildBanners = useDueBanners();
  const shownBanners = useRef(new Map<string, DueBanner>());

  const showAlert = useEffectEvent((alert: DueAlert) => {
    stores.services.feedback.playHaptic('warning');
    // The banner that is shown last is on top.
    for (const banner of buildBanners(alert).reverse()) {
      shownBanners.current.set(banner.id, banner);
      showBanner(banner);
    }
  });

  useEffect(() => watchDueReminders(stores, (alert) => showAlert(alert)), [stores]);

  useEffect(() => {
    for (const { id, occurrences, shownOn } of shownBanners.current.values()) {
      // On a later day, "Due now" would pass for that day's occurrence.
      if (shownOn >= today && occurrences.some((occurrence) => isStillDue(occurrence, reminders))) continue;
      shownBanners.current.delete(id);
      hideBanner(id);
    }
  }, [reminders, today, hideBanner]);

  return null;
}
