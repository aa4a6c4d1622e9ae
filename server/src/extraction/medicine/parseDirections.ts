import type { Duration } from 'date-fns';
import { findTimes } from '../dates/findTimes';
import { parseChineseNumber } from '../dates/parseChineseNumber';
import { parsePeriod } from '../expiry/findShelfLife';
import { parseKeywordList } from '../text/keywordList';
import { findKeyword, findKeywords, hasKeyword } from '../text/keywords';
import { ADMINISTRATION_KEYWORDS, AS_REQUIRED_KEYWORDS } from './keywords';

export interface Schedule {
  /** `HH:mm`, ascending. */
  times: string[];
  repeat: 'daily' | 'weekly';
  hasPrintedTimes: boolean;
  course?: Duration;
  /** The dose changes later ("then one daily"), and only the first stage has been read. */
  hasLaterStage: boolean;
}

const TIMES_BY_DAILY_COUNT: Record<number, string[]> = {
  1: ['08:00'],
  2: ['08:00', '20:00'],
  3: ['08:00', '14:00', '20:00'],
  4: ['08:00', '12:00', '16:00', '20:00'],
  5: ['07:00', '11:00', '15:00', '19:00', '23:00'],
};
const EVENING = '20:00';
const BEDTIME = '22:00';
const DAY_PARTS: [time: string, keywords: readonly string[]][] = [
  [
    '08:00',
    parseKeywordList(
      'morning, mornings, breakfast, mane, qam, 早上, 早晨, 晨起, 每早, 早餐, 早饭, 早晚, 早中晚',
    ),
  ],
  ['13:00', parseKeywordList('noon, midday, lunch, lunchtime, afternoon, 中午, 午餐, 午饭, 早中晚')],
  [EVENING, parseKeywordList('evening, dinner, supper, teatime, qpm, 晚上, 晚餐, 晚饭, 每晚, 早晚, 早中晚')],
  [BEDTIME, parseKeywordList('bedtime, night, nightly, before bed, nocte, qhs, 睡前')],
];
/** "ery day", "aily" and "wice" are what the curve of a bottle leaves visible. */
const DAILY_COUNT_PHRASES: [count: number, keywords: readonly string[]][] = [
  [4, parseKeywordList('four times, qid, qds, q.i.d')],
  [
    3,
    parseKeywordList(
      'three times, thrice, tid, tds, t.i.d, with each meal, with meals, after each meal, after meals, 三餐',
    ),
  ],
  [2, parseKeywordList('twice, wice, two times, bid, bd, b.i.d')],
  [
    1,
    parseKeywordList(
      'once daily, once a day, one time, daily, a day, per day, each day, every day, ery day, aily, qd, od, 每日, 每天',
    ),
  ],
];
const MEAL_PHRASES = ['with meals', 'after meals'];
const WEEKLY_KEYWORDS = parseKeywordList('weekly, a week, every week, per week, each week, 每周, 一周一次');
/** Frequencies that a daily or weekly repeat cannot express. */
const IRREGULAR_FREQUENCY =
  /every ?(?:other|second|\d+) ?(?:day|week)|alternate ?days|monthly|a month|隔日|隔天/i;

// "Do not take more than 8 in a day", "每日不超过4次"
const LIMIT_CLAUSE =
  /daily (?:dos|value|intake|allowance)|(?:do ?not|don't|no more|more ?than|not to exceed|max(?:imum)?\b)[^.\n]{0,60}|[^,。;\n]{0,8}不[得可要]?超[过過][^,。;\n]{0,10}/gi;
// "May refill as needed", "Call your doctor if needed", "Refill 0 1 2 3 PRN"
const NON_DOSE_CLAUSE = /(?:refills?|doctor|pharmacist)[:\d -]{0,16}(?:(?:as|if) needed|prn)|prn refills?/gi;
// "1 tablet", "two puffs"; not the "10 tablets" of a pack size
const DOSE_QUANTITY =
  /(?<![\d.])(?:[1-4]|\b(?:one|two|half)) ?(?:tab|cap|puff|drop|pill|sachet|spoon|morning|night|[片粒袋丸顆颗])/i;
const LATER_STAGE = /\bthen\b(?! stop)|thereafter|之后|以后|改为/i;
const MAX_DIRECTIONS_LENGTH = 140;
const MAX_DIRECTIONS_COUNT = 8;
// "up to 4 times", "every 4-6 hours": the patient chooses when to take it.
const OPTIONAL_FREQUENCY = /up ?to ?\w+ ?times|every ?\w+ ?(?:-|to) ?\w+ ?h(?:ou)?r|\d[-~]\d小[时時]/i;
// "3 times a day", "3x daily", "一日3次", "2次/日"
const NUMERIC_COUNT =
  /([1-5]) ?(?:times?|x) ?(?:a |per |each |\/)?(?:day|daily)|[每一1] ?[日天][^\d一二两兩三四次,。]{0,3}([1-5一二两兩三四])(?:[-~至]\d)? ?次|([1-5])次\/[日天]/i;
// "every 8 hours", "q12h", "每8小时"
const INTERVAL = /(?:every|\bq|每隔?) ?(\d{1,2}|four|six|eight|twelve) ?(?:h(?:ou)?rs?|h\b|小[时時])/i;
const INTERVAL_WORDS: Record<string, number> = { four: 4, six: 6, eight: 8, twelve: 12 };
// "1-0-1", "1+0+1": doses at morning, noon and night
const DOSE_GRID = /(?<![\d-])([012]) ?[+-] ?([012]) ?[+-] ?([012])(?![\d-])/;
// "for 7 days", "x 5 days", "连服5天"
const COURSE =
  /(?:for|\bx|×|duration:?|连服|连用|連服|共|疗程|療程|服用|天[数數]:?) ?(?:the next |a total of )?([^,.。\n]{1,14})/gi;

function spreadOverDay(intervalHours: number): string[] {
  const hours = Array.from({ length: 24 / intervalHours }, (_, index) => (8 + index * intervalHours) % 24);
  // Moving the cycle two hours earlier keeps a dose off midnight.
  const shiftedHours = hours.includes(0) ? hours.map((hour) => (hour + 22) % 24) : hours;
  return shiftedHours.map((hour) => `${String(hour).padStart(2, '0')}:00`).sort();
}

function parseIntervalTimes(text: string): string[] | undefined {
  const interval = INTERVAL.exec(text)?.[1]?.toLowerCase();
  const intervalHours = INTERVAL_WORDS[interval ?? ''] ?? Number(interval);
  return intervalHours >= 4 && 24 % intervalHours === 0 ? spreadOverDay(intervalHours) : undefined;
}

function parseGridTimes(text: string): string[] | undefined {
  const doses = DOSE_GRID.exec(text)?.slice(1);
  return doses && TIMES_BY_DAILY_COUNT[3]?.filter((_, index) => doses[index] !== '0');
}

function parseDailyCount(text: string): number | undefined {
  const numeral = NUMERIC_COUNT.exec(text)?.slice(1).find(Boolean);
  if (numeral) return parseChineseNumber(numeral);
  const listCounts = (acceptsKeyword: (keyword: string) => boolean): number[] =>
    DAILY_COUNT_PHRASES.filter(([, keywords]) =>
      findKeywords(text, keywords).some(({ keyword }) => acceptsKeyword(keyword)),
    ).map(([count]) => count);
  // "With meals" gives the frequency only when nothing else does.
  return listCounts((keyword) => !MEAL_PHRASES.includes(keyword))[0] ?? listCounts(() => true)[0];
}

function parseTimes(text: string): Pick<Schedule, 'times' | 'hasPrintedTimes'> | undefined {
  const dailyCount = parseDailyCount(text);
  const fitsCount = ({ length }: string[]): boolean =>
    length > 0 && (dailyCount === undefined || dailyCount === 1 || length === dailyCount);
  const printedTimes = findTimes(text)
    .filter(
      ({ start, certainty }) =>
        certainty !== 'possible' && /\b(?:at|and) $|[,、和及于] ?$/i.test(text.slice(0, start)),
    )
    .map(({ time }) => time);
  if (fitsCount(printedTimes)) return { times: [...new Set(printedTimes)].sort(), hasPrintedTimes: true };
  const namedTimes = DAY_PARTS.filter(([, keywords]) => hasKeyword(text, keywords)).map(([time]) => time);
  // "Every evening at bedtime" is one dose.
  const isOneLateDose = namedTimes.length !== dailyCount && namedTimes.includes(BEDTIME);
  const dayPartTimes = namedTimes.filter((time) => !(isOneLateDose && time === EVENING));
  const times =
    parseGridTimes(text) ??
    parseIntervalTimes(text) ??
    (fitsCount(dayPartTimes) ? dayPartTimes : TIMES_BY_DAILY_COUNT[dailyCount ?? 0]);
  return times?.length ? { times, hasPrintedTimes: false } : undefined;
}

function parseCourse(text: string): Duration | undefined {
  return [...text.matchAll(COURSE)]
    .map(([, period = '']) => parsePeriod(period.replace(/^an? /i, '1 ')))
    .find((course) => course !== undefined);
}

function parseSchedule(directions: string): Schedule | undefined {
  const course = parseCourse(directions);
  const hasLaterStage = LATER_STAGE.test(directions);
  const weekly = findKeyword(directions, WEEKLY_KEYWORDS);
  if (weekly && !/for ?$/i.test(directions.slice(0, weekly.start))) {
    const isOnceWeekly =
      (parseDailyCount(directions) ?? 1) === 1 && !/[2-6二两三] ?(?:times|次)/i.test(directions);
    return isOnceWeekly
      ? { times: ['08:00'], repeat: 'weekly', hasPrintedTimes: false, course, hasLaterStage }
      : undefined;
  }
  const times = parseTimes(directions);
  return times && { ...times, repeat: 'daily', course, hasLaterStage };
}

/** Lists the indices at which dosing directions may start, ascending. */
export function findDirectionsStarts(text: string): number[] {
  const keywordStarts = findKeywords(text, ADMINISTRATION_KEYWORDS).map(({ start }) => start);
  const doseStarts = [DOSE_QUANTITY, DOSE_GRID]
    .map((pattern) => text.search(pattern))
    .filter((index) => index >= 0);
  return [...keywordStarts, ...doseStarts].sort((first, second) => first - second);
}

/** Reads a fixed schedule from a label's text. "When required" and irregular directions have none. */
export function parseDirections(labelText: string): Schedule | undefined {
  const text = labelText.replace(LIMIT_CLAUSE, ' ');
  const isAsRequired = hasKeyword(labelText.replace(NON_DOSE_CLAUSE, ' '), AS_REQUIRED_KEYWORDS);
  if (isAsRequired || OPTIONAL_FREQUENCY.test(text) || IRREGULAR_FREQUENCY.test(text)) return undefined;
  // "Daily" and "night" also occur in warnings and brand names, so only the text after a dose counts.
  return findDirectionsStarts(text)
    .slice(0, MAX_DIRECTIONS_COUNT)
    .map((start) => parseSchedule(text.slice(start, start + MAX_DIRECTIONS_LENGTH)))
    .find((schedule) => schedule !== undefined);
}
