/** In minutes after midnight. A range that ends on the next day has `end` above `MINUTES_PER_DAY`. */
export interface TimeRange {
  start: number;
  /** Undefined for "until late". */
  end: number | undefined;
  /** True when the sign leaves open which half of the day a time is in. */
  isAmbiguous: boolean;
}

interface PrintedTime {
  minutes: number;
  /** False when the time could be in either half of the day. */
  isSettled: boolean;
}

const MINUTES_PER_DAY = 24 * 60;
const HALF_DAY = 12 * 60;
/** Few places open before this hour, so an unmarked "5-10" is in the evening. */
const EARLIEST_OPENING = 6 * 60;

export const ALL_DAY: TimeRange = { start: 0, end: MINUTES_PER_DAY, isAmbiguous: false };

const MORNING = '次日凌晨|上午|早上|早晨|凌晨|次日|早';
const AFTERNOON = '下午|晚上|傍晚|夜间|晚';
const HOUR = '(?:2[0-4]|[01]?\\d)';
// Without a separator, only quarter hours count: "0930" is a time and "1234" is not.
const MINUTE = '(?:(?: ?[:;] ?|[.,h])[0-5]\\d| ?(?:00|15|30|45)|[点點时](?:半|[0-5]\\d分?)?|h(?![a-z]))';
const MERIDIEM = '(?:[ap]\\.? ?m\\.?|[ap](?![a-z])|noon|midnight|hrs|uhr)';
const TIME = `(?:(?:(?:${MORNING}|${AFTERNOON}|中午|(?<![a-z]|\\d ?)[ap]m):? ?)?${HOUR}${MINUTE}?(?!\\d)(?:[ \\t]?${MERIDIEM})?|noon|midday|midnight)`;
const OPEN_END = '(?:late|close|dusk|sunset|sold out)\\b';
const RANGE_WORD = "[-~至到一_]{1,3}|to|until|'?till?|thru|(?:(?:and|[-,]) )?clos(?:es?|ing)(?: at|:)?";
// A table with Open and Close columns has no separator, so both times must be unmistakable.
const COLUMN_GAP = '(?:(?<=[:.]\\d\\d|m\\.?)[ \\t]|(?<=m))(?=\\d\\d?(?:[:.]\\d\\d| ?[ap]m))';

// "7AM" above "3PM"
const ROW_GAP = '(?<=m)\\n(?=\\d[\\d:.]{0,4} ?[ap]m(?:\\n|$))';

/** Regular expression source for "9.30am - 5pm", "11 til late" and "早8点至晚10点". */
export const TIME_RANGE_PATTERN =
  `(?<![\\d$£€¥]|\\d[.:-]|(?<![\\d:.])\\d\\d?/)(?<from>${TIME})(?:\\s?(?:${RANGE_WORD})\\s?|${COLUMN_GAP}|${ROW_GAP})(?<to>${TIME}|${OPEN_END})` +
  '(?![-/.:]\\d{3}|/\\d\\d?(?![\\d:.]| ?[ap]m)| ?(?:%|min|days|years|yrs|people|[月岁人元号折]))';

const MORNING_MARK = new RegExp(`${MORNING}|^am|\\d\\s?a|midnight`, 'i');
const AFTERNOON_MARK = new RegExp(`${AFTERNOON}|^pm|\\d\\s?p|noon|midday|中午:? ?(?:12|0?[12])(?!\\d)`, 'i');

function parseTime(text: string): PrintedTime {
  const digits = text.replace('半', '30').replace(/\D/g, '') || '12';
  const [hourText, minuteText] = digits.length > 2 ? [digits.slice(0, -2), digits.slice(-2)] : [digits, '0'];
  const minutes = (Number(hourText) * 60 + Number(minuteText)) % MINUTES_PER_DAY;
  if (MORNING_MARK.test(text) && minutes < HALF_DAY + 60)
    return { minutes: minutes % HALF_DAY, isSettled: true };
  if (AFTERNOON_MARK.test(text)) return { minutes: (minutes % HALF_DAY) + HALF_DAY, isSettled: true };
  return { minutes, isSettled: Number(hourText) > 12 || hourText.startsWith('0') };
}

function resolveStart(from: PrintedTime, to: PrintedTime | undefined, isMeridiemShared: boolean): number {
  if (from.isSettled || from.minutes >= HALF_DAY) return from.minutes;
  // "6-10pm" shares its meridiem; "11-2pm" cannot.
  const sharesAfternoon = isMeridiemShared && to !== undefined && from.minutes + HALF_DAY < to.minutes;
  const endsInMorning = to?.isSettled && to.minutes > from.minutes && !isMeridiemShared;
  const isEvening = from.minutes < EARLIEST_OPENING && !endsInMorning;
  return sharesAfternoon || isEvening ? from.minutes + HALF_DAY : from.minutes;
}

/** Interprets the `from` and `to` groups of a match of `TIME_RANGE_PATTERN`. */
export function parseTimeRange(fromText: string, toText: string): TimeRange {
  const from = parseTime(fromText);
  if (new RegExp(OPEN_END, 'i').test(toText)) {
    return { start: resolveStart(from, undefined, false), end: undefined, isAmbiguous: !from.isSettled };
  }
  const to = parseTime(toText);
  const start = resolveStart(from, to, /\d\s?p/i.test(toText));
  // "09:00-05:00" is a padded 12-hour time far more often than a 20-hour day.
  const isPaddedAfternoon = /^0[4-9]\D?\d\d$/.test(toText) && start < HALF_DAY && to.minutes <= start;
  const step = to.isSettled && !isPaddedAfternoon ? MINUTES_PER_DAY : HALF_DAY;
  let end = to.minutes;
  while (end <= start) end += step;
  const isShortMorning = /^\d+$/.test(fromText + toText) && end < HALF_DAY;
  return { start, end, isAmbiguous: isPaddedAfternoon || isShortMorning };
}

export function isOverlapping(first: TimeRange, second: TimeRange): boolean {
  return first.start < (second.end ?? MINUTES_PER_DAY) && second.start < (first.end ?? MINUTES_PER_DAY);
}

function formatTime(minutes: number): string {
  const minuteOfDay = minutes > MINUTES_PER_DAY ? minutes - MINUTES_PER_DAY : minutes;
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function formatTimeRange({ start, end }: TimeRange): string {
  return `${formatTime(start)}–${end === undefined ? 'late' : formatTime(end)}`;
}
