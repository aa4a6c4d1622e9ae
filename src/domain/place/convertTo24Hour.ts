import { formatMinuteOfDay, MINUTES_PER_DAY, MINUTES_PER_HALF_DAY } from '../minuteOfDay';

const CLOCK = '(1[0-2]|0?[1-9])(?:[:.]([0-5]\\d))?';
// "9-5:30pm"
const TWELVE_HOUR_RANGE = new RegExp(`(?<!\\d[:.]?)${CLOCK} ?([ap]m)?\\s*-\\s*${CLOCK} ?([ap]m)\\b`, 'g');

function toMinuteOfDay(hour: string, minute: string | undefined, meridiem: string): number {
  return (Number(hour) % 12) * 60 + Number(minute ?? 0) + (meridiem === 'pm' ? MINUTES_PER_HALF_DAY : 0);
}

/** Returns the last minute before `closingMinute` at which a 12-hour clock shows `amMinute`. */
function inferOpeningMinute(amMinute: number, closingMinute: number): number {
  const pmMinute = amMinute + MINUTES_PER_HALF_DAY;
  return amMinute < closingMinute && closingMinute <= pmMinute ? amMinute : pmMinute;
}

/** Rewrites each lower-case range that ends in "am" or "pm": "9-5:30pm" becomes "09:00-17:30". */
export function convertTo24Hour(text: string): string {
  return text.replace(TWELVE_HOUR_RANGE, (_, hour, minute, meridiem, endHour, endMinute, endMeridiem) => {
    const closingMinute = toMinuteOfDay(endHour, endMinute, endMeridiem) || MINUTES_PER_DAY;
    const statedMinute = toMinuteOfDay(hour, minute, meridiem ?? 'am');
    // A leading zero marks the 24-hour clock.
    const isAmbiguous = meridiem === undefined && !hour.startsWith('0');
    const openingMinute = isAmbiguous ? inferOpeningMinute(statedMinute, closingMinute) : statedMinute;
    return `${formatMinuteOfDay(openingMinute)}-${formatMinuteOfDay(closingMinute)}`;
  });
}
