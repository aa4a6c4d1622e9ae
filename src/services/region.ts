import { getCalendars, getLocales } from 'expo-localization';

export interface Region {
  languageTag: string;
  /** 0 for Sunday to 6 for Saturday. */
  firstWeekdayIndex: number;
  uses24HourClock: boolean;
  timeZone: string | null;
}

// expo-localization numbers weekdays from 1 for Sunday.
const MONDAY = 2;

export function getRegion(): Region {
  const [{ languageTag }] = getLocales();
  const [{ firstWeekday, uses24hourClock, timeZone }] = getCalendars();
  return {
    languageTag,
    firstWeekdayIndex: (firstWeekday ?? MONDAY) - 1,
    uses24HourClock: uses24hourClock ?? true,
    timeZone,
  };
}
