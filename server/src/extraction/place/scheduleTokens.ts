import { MONTH_PATTERN } from '../dates/calendarNames';
import { repairConfusions } from '../dates/repairConfusions';
import { ALL_DAY, isOverlapping, parseTimeRange, TIME_RANGE_PATTERN, type TimeRange } from './timeRanges';
import { ALL_DAYS, DAYS_PATTERN, parseDays } from './weekdays';

export interface DaysToken {
  type: 'days';
  rowIndex: number;
  days: number[];
}

export interface HoursToken {
  type: 'hours';
  rowIndex: number;
  /** Empty when closed. */
  ranges: TimeRange[];
}

interface SeasonToken {
  type: 'season';
  rowIndex: number;
  label: string;
}

export type ScheduleToken = DaysToken | HoursToken | SeasonToken;

const MONTH = `${MONTH_PATTERN}\\.?`;
const DAY_OF_MONTH = '\\d{1,2}(?:st|nd|rd|th)?';
const ENGLISH_DATE = `(?:${DAY_OF_MONTH} ?${MONTH}|(?<![a-z])${MONTH}(?: ${DAY_OF_MONTH}(?![\\d:.]| ?[ap]m))?)`;
const CHINESE_DATE = '(?:次年)?\\d{1,2}月(?:\\d{1,2}[日号])?';
// "1st November - 1st March", "4月1日至10月31日", "Winter"
const SEASON =
  `${ENGLISH_DATE} ?(?:-|to|until|through) ?${ENGLISH_DATE}|(?:${CHINESE_DATE}|\\d{1,2}) ?[-~至到一]{1,2} ?${CHINESE_DATE}|` +
  '\\b(?:summer|winter|term time)\\b|[夏冬旺淡]季|[夏冬]令时';
const OPEN_ALL_DAY =
  'open ?24(?: ?h(?:ou)?rs?|h|/7)|24(?: ?h(?:ou)?rs?|/7) open|24小时(?:营业|开放|服务)|全天(?:营业|开放)';
// Elsewhere "24 hours" is a deadline or a dose interval, so it counts only after a day or a heading.
const BARE_ALL_DAY =
  '(?<=(?:day|mon|fri|sat|sun|hours|时间|[一五六日]):?\\s)(?:24 ?h(?:ou)?rs?|24/7|24小时|全天)';
const BREAK =
  '(?:closed (?:daily )?(?:for lunch|from|between|(?=\\d))|lunch break|午休(?:时间)?|休息时间)[^\\n]{0,25}';
const CLOSED = 'c[l1i][o0]sed|休息(?![区室])|闭馆|闭园|闭店|公休|店休|休馆|不营业|不开放|停诊';

const TOKEN = new RegExp(
  [
    `(?<season>${SEASON})`,
    `(?<allDay>${OPEN_ALL_DAY}|${BARE_ALL_DAY})`,
    `(?<qualifier>(?:including|incl?\\.?|except|excluding|含|除)\\s?)?(?<days>${DAYS_PATTERN})`,
    TIME_RANGE_PATTERN,
    BREAK,
    `(?<closed>${CLOSED})`,
  ].join('|'),
  'gi',
);

// "ll" in "llam", "l" in "lst"
const MISREAD_ONES = /(?<![A-Za-z])(?:[lI]{2}(?= ?[ap]m|[AP]M|:\d)|l(?=st\b| ?[ap]m\b))/g;
// "um" in "11um", "prn" in "5prn"
const MISREAD_MERIDIEM = /(?<=\d ?)(?:([uo]m|arn)|prn)\b/gi;
// "Monday" and "to" in "MondaytoFriday"
const UNSPACED_DAY =
  /(?<=mon|tues?|wed|thur?s?|fri|sat|sun|day|open|closed|[ap]m)(to|thru|through|and|)(?=mon|tue|wed|thu|fri|sat|sun)/gi;

// "Sunday by appointment", and a row of a preprinted sign that was left blank: "Wed. to"
const ROW_WITHOUT_HOURS = /^[^\d\n]{0,30}(?:by appointment|appointment only|\tto$)/gim;

function repairText(text: string): string {
  const withMeridiems = text.replace(MISREAD_MERIDIEM, (_, misreadAm) => (misreadAm ? 'am' : 'pm'));
  return repairConfusions(withMeridiems)
    .replace(MISREAD_ONES, (letters) => '1'.repeat(letters.length))
    .replace(ROW_WITHOUT_HOURS, '')
    .replace(/(?<=between [\d:.]{1,5} ?(?:[ap]m)? )and/gi, 'to')
    .replace(UNSPACED_DAY, (_, word) => (word ? ` ${word} ` : ' '))
    .replace(/(?<=day)(?=closed|open)/gi, ' ')
    .replace(/(?<=周|星期)-/g, '一');
}

function parseToken(groups: Record<string, string | undefined>, rowIndex: number): ScheduleToken | undefined {
  const { season, allDay, days, from, to, closed } = groups;
  if (season) return { type: 'season', rowIndex, label: season.replace(/OCT(?=[a-z])/, 'Oct') };
  if (days) return { type: 'days', rowIndex, days: parseDays(days) };
  if (from && to) return { type: 'hours', rowIndex, ranges: [parseTimeRange(from, to)] };
  if (allDay || closed) return { type: 'hours', rowIndex, ranges: allDay ? [ALL_DAY] : [] };
  return undefined;
}

/** True when both tokens have opening times and no two of them overlap. */
export function isSplitShift(first: TimeRange[], second: TimeRange[]): boolean {
  const isDisjoint = first.every((range) => second.every((other) => !isOverlapping(range, other)));
  return first.length > 0 && second.length > 0 && isDisjoint;
}

function appendToken(tokens: ScheduleToken[], token: ScheduleToken): void {
  const previous = tokens.at(-1);
  if (
    token.type === 'hours' &&
    previous?.type === 'hours' &&
    previous.rowIndex === token.rowIndex &&
    isSplitShift(previous.ranges, token.ranges)
  ) {
    previous.ranges.push(...token.ranges);
    return;
  }
  // "Open 7 days" above a table of days is a slogan.
  if (token.type === 'days' && previous?.type === 'days' && previous.days.length === ALL_DAYS.length)
    tokens.pop();
  tokens.push(token);
}

/** Reads the days, hours and seasons in `text`, in which a line feed ends a row and a tab ends a cell. */
export function readScheduleTokens(text: string): ScheduleToken[] {
  const repairedText = repairText(text);
  const tokens: ScheduleToken[] = [];
  for (const { groups = {}, index } of repairedText.matchAll(TOKEN)) {
    const token = parseToken(groups, repairedText.slice(0, index).split('\n').length - 1);
    if (token && !groups.qualifier) appendToken(tokens, token);
    if (token?.type === 'days' && /^(?:ex|除)/i.test(groups.qualifier ?? '')) {
      const qualified = tokens.findLast((candidate) => candidate.type === 'days');
      if (qualified) qualified.days = qualified.days.filter((day) => !token.days.includes(day));
    }
  }
  return tokens;
}
