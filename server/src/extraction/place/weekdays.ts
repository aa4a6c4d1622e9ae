/** Days are indices into this list. */
export const DAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
export const ALL_DAYS = [0, 1, 2, 3, 4, 5, 6];

const ENGLISH_PREFIXES = ['m', 'tu', 'w', 'th', 'f', 'sa', 'su'];
const CHINESE_NUMERALS = '一二三四五六日';

// The endings tolerate misreads such as "THURSOAY".
const ENGLISH_NAME = '(?:m[o0]n|tue|wed|thu|fr[il1]|sat|sun)(?:[a-z]{0,3}[do0]a[yv]s?|s|rs?)?';
// A day of one or two letters counts only next to a dash or a time: "M-F", "Sa 9-5".
const ENGLISH_ABBREVIATION =
  "(?<!['\\d]|\\d |[ap]\\.)(?:mo?|tu|we?|th|fr?|sa|su)(?=\\.?(?: ?[-/&] ?[mtwfs]|:?[ \\t]?\\d))";
const ENGLISH_DAY = `(?<![a-z])(?:${ENGLISH_NAME}|${ENGLISH_ABBREVIATION})(?![a-z])`;
const CHINESE_PREFIX = '(?:周|週|星期|礼拜)';
const CHINESE_DAY = `${CHINESE_PREFIX}[一二三四五六日天]`;

const GROUPS = [
  { pattern: 'week ?days?|工作日|平日', days: [0, 1, 2, 3, 4] },
  { pattern: 'week ?ends?|[周週]末|双休日?', days: [5, 6] },
  { pattern: 'daily|every ?day|(?:7|seven) ?days(?: a week)?|all week|每[天日]', days: ALL_DAYS },
  {
    pattern: '(?:(?:bank|public) ?)?holidays?|christmas|xmas|easter|thanksgiving|(?:法定|国定)?节?假日',
    days: [],
  },
].map((group) => ({ ...group, regex: new RegExp(`^(?:${group.pattern})$`, 'i') }));

const TERM = [ENGLISH_DAY, CHINESE_DAY, ...GROUPS.map(({ pattern }) => pattern)].join('|');
const RANGE_WORD = '[-~至到]{1,2}|to|thru|through|till?|until';
const RANGE_SEPARATOR = new RegExp(`${RANGE_WORD}|一`, 'i');
const SEPARATOR = `\\.?(?:\\s?(?:${RANGE_WORD}|[,&+/、及和]|and|一(?=${CHINESE_PREFIX}))\\s?| )?`;
// "五" in "周一至五", and "日" in "周六日"
const BARE_NUMERAL = '(?<=[一二三四五六][-~至到、,]?)[二三四五六日](?![点時时])';
const FOLLOWING_TERM = `${TERM}|${BARE_NUMERAL}|(?<=[-/&] ?)(?:tu|we?|th|fr?|sa|su)(?![a-z])`;

/** Regular expression source for a set of days: "Mon-Thu, Sat & public holidays", "周一至五". */
export const DAYS_PATTERN = `(?:${TERM})(?:${SEPARATOR}(?:${FOLLOWING_TERM})){0,8}`;

// "Mon Fri": OCR drops a thin dash.
const RANGE_WITHOUT_DASH = /^(?:mon\w{0,3}\.? (?:thu|fri|sat|sun)|tue\w{0,4}\.? (?:sat|sun))\w{0,5}$/i;
const TERMS = new RegExp(FOLLOWING_TERM.replace(ENGLISH_ABBREVIATION, 'mo?|tu|we?|th|fr?|sa|su'), 'gi');

function parseTerm(term: string): number[] {
  const group = GROUPS.find(({ regex }) => regex.test(term));
  if (group) return group.days;
  const englishDay = ENGLISH_PREFIXES.findIndex((prefix) => term.toLowerCase().startsWith(prefix));
  return [englishDay >= 0 ? englishDay : CHINESE_NUMERALS.indexOf(term.slice(-1).replace('天', '日'))];
}

/** Returns the days of a match of `DAYS_PATTERN`. Holidays contribute none. */
export function parseDays(text: string): number[] {
  const days: number[] = [];
  let previousEnd = 0;
  for (const { 0: term, index } of text.matchAll(TERMS)) {
    const termDays = parseTerm(term);
    const [rangeStart, rangeEnd] = [days.at(-1), termDays[0]];
    const isRange = RANGE_SEPARATOR.test(text.slice(previousEnd, index)) || RANGE_WITHOUT_DASH.test(text);
    if (rangeStart !== undefined && rangeEnd !== undefined && isRange) {
      for (let day = rangeStart; day !== rangeEnd; day = (day + 1) % DAY_NAMES.length) days.push(day);
    }
    days.push(...termDays);
    previousEnd = index + term.length;
  }
  return [...new Set(days)];
}
