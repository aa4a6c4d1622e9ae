import { capitalize } from '../../domain/capitalize';
import { countDaysBetween, toLocalDate } from '../../domain/localDate';
import type { Pickup } from '../../domain/records';
import { useToday } from '../../hooks/useClock';
import { useFormatter, useTranslation } from '../../hooks/useTranslation';
import { joinDetails } from '../../utils/joinDetails';

/** "SF Express · since yesterday" */
export function usePickupCaption({ carrier, createdAt, collectedAt, lat }: Pickup): string {
  const t = useTranslation();
  const today = useToday();
  const { formatDay } = useFormatter();
  const date = toLocalDate(new Date(collectedAt ?? createdAt));
  const day = formatDay(date, today);

  function describeState(): string {
    if (collectedAt) return t('pickup.collectedOn', { day });
    if (lat === undefined) return t('pickup.noLocation');
    const dayCount = countDaysBetween(date, today);
    if (dayCount > 1) return t('pickup.since', { day });
    return t(dayCount === 1 ? 'pickup.sinceYesterday' : 'pickup.sinceToday');
  }

  const state = describeState();
  return joinDetails(carrier, carrier ? state : capitalize(state));
}
