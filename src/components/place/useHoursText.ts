import { getWeekdayIndex } from '../../domain/localDate';
import { parseHours, type TimeRange } from '../../domain/place/parseHours';
import { useToday } from '../../hooks/useClock';
import { useFormatter, useTranslation } from '../../hooks/useTranslation';

interface HoursText {
  /** "09:00–18:30" or "Closed". `ranges` is undefined for a day that the hours do not list. */
  describeRanges(ranges: TimeRange[] | undefined): string;
  /** "Today 09:00–18:30" or "Closed today". Text that does not parse is returned as it is. */
  describeToday(hours: string | undefined): string | undefined;
}

function classifyRanges(ranges: TimeRange[] | undefined): 'unlisted' | 'closed' | 'allDay' | undefined {
  if (!ranges) return 'unlisted';
  if (ranges.length === 0) return 'closed';
  return ranges.some(({ opensAt, closesAt }) => opensAt === '00:00' && closesAt === '24:00')
    ? 'allDay'
    : undefined;
}

export function useHoursText(): HoursText {
  const t = useTranslation();
  const today = useToday();
  const { formatTime } = useFormatter();

  function formatRanges(ranges: TimeRange[] = []): string {
    return ranges
      .map((range) =>
        [range.opensAt, range.closesAt].map((time) => formatTime(time.replace('24:', '00:'))).join('–'),
      )
      .join(', ');
  }

  return {
    describeRanges(ranges) {
      const kind = classifyRanges(ranges);
      return kind ? t(`place.hours.${kind}`) : formatRanges(ranges);
    },
    describeToday(hours) {
      const weeklyHours = hours && parseHours(hours);
      if (!weeklyHours) return hours;
      const ranges = weeklyHours.get(getWeekdayIndex(today));
      const kind = classifyRanges(ranges);
      return kind ? t(`place.hours.${kind}Today`) : t('place.hours.today', { ranges: formatRanges(ranges) });
    },
  };
}
