import type { Repeat } from '@snapdue/common/fields';
import { parseNumber } from '@snapdue/common/numberWords';
import { addDays } from 'date-fns/addDays';
import { listWeekdayRange } from '../../listWeekdayRange';
import {
  CARDINAL,
  DAY_PART,
  FREQUENCY_ADJECTIVE,
  MONTH,
  NOT_AFTER_DETERMINER,
  NOT_BEFORE_NOUN,
  ORDINAL,
  ORDINAL_LIST,
  WEEKDAY,
  WEEKDAY_NAMES,
} from '../keywords/calendarWords';
import { CALENDAR_VERB } from '../keywords/requestWords';
import { compilePhrase, matchAny } from '../patterns';
import { findNextListedDay } from './dateRules';
import type { DayPart, Groups, TimingContext, TimingReading, TimingRule } from './Timing';

const WORKING_DAYS = [1, 2, 3, 4, 5];
const WEEKEND_DAYS = [6, 0];
const UNIT_DAY_COUNTS: Partial<Record<string, number>> = { day: 1, week: 7, month: 30 };

/** The repeat that a reminder can hold and that is nearest to each word. */
const NEAREST_REPEATS: [words: RegExp, repeat: Repeat][] = [
  [/year|annual|quarter/, 'none'],
  [/month/, 'monthly'],
  [/week|fortnight/, 'weekly'],
];

const EVERY = '(?:(?:on|for|of) )?(?:each and every|every|each)(?: single)?';
const REPEAT_VERB = '(?:(?:and |that |to )?(?:repeat(?:s|ing|ed)?|recurring)(?: it)? )?';
const INTERVAL = `(?:other|alternate|second|third|few|couple of|half(?: an)?|${CARDINAL})`;
const UNIT = matchAny(`minute, hour, day, week, fortnight, month, quarter, year, ${DAY_PART}`);
const LIST_SEPARATOR = '(?:,? and |,? |, ?| ?[&/] ?)(?:every |on )?';
const WEEKDAY_LIST = `(?<weekdayList>${WEEKDAY}s?(?:${LIST_SEPARATOR}${WEEKDAY}s?){0,6})`;
const FREQUENCY = `(?:twice|thrice|${CARDINAL} times)`;
const NOT_ADJECTIVE = `(?:${NOT_AFTER_DETERMINER}|(?=\\w+ (?:reminder|alarm)))`;
const EVENT_NAME_START = `(?<=^(?:an? )?|\\b(?:${CALENDAR_VERB}|set|put) an? )`;
const WORKING_DAY = '(?:week|work(?:ing)? ?)day';
const OF_EVERY_MONTH = '(?:of |in )?(?:every|each|the) month';
const WEEKDAY_RANGE = `(?<first>${WEEKDAY})(?: (?:through|thru|to) | ?- ?)(?<last>${WEEKDAY})`;
const EVERY_UNSUPPORTED_UNIT = `(?:${EVERY}|once an?)(?= (?:minute|hour|fortnight|quarter|year))`;
const UNSUPPORTED_ADVERB = 'hourly|fortnightly|bi-?(?:week|month)ly|quarterly|yearly';
const SUPPORTED_UNIT = `(?:(?<unit>day|week|month)(?: of the week)?|(?<dayPart>${DAY_PART}))`;

function getNearestRepeat(unit: string): Repeat {
  return NEAREST_REPEATS.find(([words]) => words.test(unit))?.[1] ?? 'daily';
}

function listWeekdays(text: string): number[] {
  return WEEKDAY_NAMES.flatMap((name, index) => (text.includes(name) ? [index] : []));
}

function readUnit({ unit = '', dayPart }: Groups): TimingReading {
  return { timing: { repeat: getNearestRepeat(unit), dayPart: dayPart as DayPart | undefined } };
}

function readUnsupportedUnit(groups: Groups): TimingReading {
  return { ...readUnit(groups), uncertainField: 'repeat' };
}

function readEventAdjective(groups: Groups): TimingReading {
  return { ...readUnit(groups), uncertainField: 'repeat', isWeak: true, isPartOfSubject: true };
}

function readDaysOfMonth({ dayList = '' }: Groups, { today }: TimingContext): TimingReading {
  const { date, dayCount } = findNextListedDay(dayList, today);
  return {
    timing: { repeat: 'monthly', date, dateCycle: 'month' },
    uncertainField: dayCount > 1 ? 'repeat' : undefined,
  };
}

function readWeekdays(weekdays: number[], isSupported: boolean): TimingReading {
  return {
    timing: { repeat: weekdays.length > 3 ? 'daily' : 'weekly', weekdays },
    uncertainField: isSupported ? undefined : 'repeat',
  };
}

function readWeekdayList({ weekdayList = '', interval }: Groups): TimingReading {
  const weekdays = listWeekdays(weekdayList);
  return readWeekdays(weekdays, weekdays.length === 1 && interval === undefined);
}

function readWeekdayRange({ first = '', last = '' }: Groups): TimingReading {
  const weekdays = listWeekdayRange(WEEKDAY_NAMES.indexOf(first), WEEKDAY_NAMES.indexOf(last));
  return readWeekdays(weekdays, weekdays.length === WEEKDAY_NAMES.length);
}

function readWeekdayOfMonth({ position = '', weekday }: Groups, { today }: TimingContext): TimingReading {
  const isInPosition = (date: Date): boolean =>
    position === 'last'
      ? addDays(date, 7).getDate() <= 7
      : Math.ceil(date.getDate() / 7) === parseNumber(position);
  const nextDays = Array.from({ length: 42 }, (_, offset) => addDays(today, offset));
  const date = nextDays.find((day) => WEEKDAY_NAMES[day.getDay()] === weekday && isInPosition(day));
  return { timing: { repeat: 'monthly', date }, uncertainField: 'repeat' };
}

function readRepeatLength(
  { count = '', unit = '' }: Groups,
  { hasRepeat }: TimingContext,
): TimingReading | undefined {
  const repeatDayCount = (parseNumber(count) || 1) * (UNIT_DAY_COUNTS[unit] ?? 1);
  return hasRepeat ? { timing: { repeatDayCount } } : undefined;
}

function defineRule(source: string, read: TimingRule['read']): TimingRule {
  return { regex: compilePhrase(`${REPEAT_VERB}(?:${source})`, 'g'), read };
}

/** In order of precedence. The comment above each rule is a text that it matches. */
export const REPEAT_RULES: TimingRule[] = [
  // "except on sundays"
  defineRule(`(?:except|but not|apart from) (?:on |for )?(?:${WEEKDAY_LIST}|(?:the )?weekends?)`, () => ({
    timing: {},
    uncertainField: 'repeat',
  })),
  // "the first monday of every month"
  defineRule(
    `(?:(?:on )?the |every )?(?<position>${ORDINAL}|last) (?<weekday>${WEEKDAY}) ${OF_EVERY_MONTH}`,
    readWeekdayOfMonth,
  ),
  // "monday through friday"
  defineRule(`(?:${EVERY} (?:day )?)?(?:from |on |for )?${WEEKDAY_RANGE}`, readWeekdayRange),
  // "every other monday and thursday"
  defineRule(`(?:${EVERY}|on all) (?:(?<interval>${INTERVAL}) )?${WEEKDAY_LIST}`, readWeekdayList),
  // "on mondays", but not the possessive in "mondays meeting"
  defineRule(
    `(?:(?:on|for) )?(?=${WEEKDAY}s\\b(?! (?:meeting|calendar|schedule)))${WEEKDAY_LIST}(?: only)?`,
    readWeekdayList,
  ),
  // "on weekdays"
  defineRule(
    `(?:${EVERY} |on |for )?(?:${WORKING_DAY}(?:s|(?<=(?:every|each) ${WORKING_DAY})|${NOT_BEFORE_NOUN})|` +
      `(?<weekend>weekends|(?<=(?:every|each) )weekend))`,
    ({ weekend }) => readWeekdays(weekend ? WEEKEND_DAYS : WORKING_DAYS, false),
  ),
  // "every two weeks", "twice a day"
  defineRule(
    `(?:${EVERY} (?!one |1 )${INTERVAL}|${FREQUENCY} (?:a|per|each|every)|${EVERY_UNSUPPORTED_UNIT})` +
      ` (?<unit>${UNIT})s?`,
    readUnsupportedUnit,
  ),
  // "fortnightly"
  defineRule(
    `${NOT_ADJECTIVE}(?<unit>(?:${UNSUPPORTED_ADVERB})${NOT_BEFORE_NOUN}|annually|${FREQUENCY} (?:dai|week|month)ly)`,
    readUnsupportedUnit,
  ),
  // "every" in "every june 3rd"
  defineRule(`every(?= ${MONTH}\\b)`, () => readUnsupportedUnit({ unit: 'year' })),
  // "every 1st and 15th"
  defineRule(`${EVERY} (?<dayList>${ORDINAL_LIST})(?: of (?:the|each|every) month)?`, readDaysOfMonth),
  // "every evening"
  defineRule(`(?:${EVERY}|once (?:a|per|every))(?: one| 1)? ${SUPPORTED_UNIT}`, readUnit),
  // "in the mornings"
  defineRule(`(?:in the|on) (?<dayPart>${DAY_PART})s`, readUnit),
  // "on a weekly basis"
  defineRule(
    `(?:on a )?${NOT_ADJECTIVE}(?:(?<unit>daily|weekly|monthly)|(?<dayPart>night)ly)${NOT_BEFORE_NOUN}(?: basis)?`,
    readUnit,
  ),
  // "weekly" in "schedule a weekly review", but not in "buy a weekly pass"
  defineRule(
    `(?=${FREQUENCY_ADJECTIVE})${EVENT_NAME_START}(?<unit>${FREQUENCY_ADJECTIVE})`,
    readEventAdjective,
  ),
  // "for the next ten days"
  defineRule(`for (?:the next )?(?:(?<count>${CARDINAL}|a) )?(?<unit>day|week|month)s?`, readRepeatLength),
];
