/** JNR, FBY, MCH, JLY and DMR are printed on British rail tickets. */
const MONTH_NAMES = [
  'jan(?:uary)?|jnr',
  'feb(?:ruary)?|fby',
  'mar(?:ch)?|mch',
  'apr(?:il)?',
  'may',
  'jun(?:e)?',
  'jul(?:y)?|jly',
  'aug(?:ust)?',
  'sep(?:t(?:ember)?)?',
  'oct(?:ober)?',
  'nov(?:ember)?',
  'dec(?:ember)?|dmr',
];

/** The bilingual month codes of Canadian food labels. */
export const MONTH_CODES = ['JA', 'FE', 'MR', 'AL', 'MA', 'JN', 'JL', 'AU', 'SE', 'OC', 'NO', 'DE'];

/** Indexed as `Date.getDay`. */
const WEEKDAY_NAMES = [
  'sun(?:day)?|(?:周|週|星期)[日天]',
  'mon(?:day)?|(?:周|週|星期)一',
  'tue(?:s(?:day)?)?|(?:周|週|星期)二',
  'wed(?:nesday)?|(?:周|週|星期)三',
  'thu(?:rs?(?:day)?)?|(?:周|週|星期)四',
  'fri(?:day)?|(?:周|週|星期)五',
  'sat(?:urday)?|(?:周|週|星期)六',
];

export const MONTH_PATTERN = `(?:${MONTH_NAMES.join('|')})`;
export const WEEKDAY_PATTERN = `(?:${WEEKDAY_NAMES.join('|')})`;

function findNameIndex(patterns: string[], name: string): number {
  return patterns.findIndex((pattern) => new RegExp(`^(?:${pattern})$`, 'i').test(name));
}

/** Returns 1 to 12 for a month's number, name or code; another number is returned unchanged. */
export function parseMonth(text: string): number {
  if (/^\d+$/.test(text)) return Number(text);
  return Math.max(findNameIndex(MONTH_NAMES, text), findNameIndex(MONTH_CODES, text)) + 1;
}

export function parseWeekday(name: string): number {
  return findNameIndex(WEEKDAY_NAMES, name);
}
