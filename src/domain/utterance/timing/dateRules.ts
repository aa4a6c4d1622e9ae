import { listMatches } from '@snapdue/common/listMatches';
import { ONE_DIGIT_WORD_PATTERN, parseNumber, TWO_DIGIT_WORDS_PATTERN } from '@snapdue/common/numberWords';
import { casual, GB } from 'chrono-node/en';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { secondsInDay } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { min } from 'date-fns/min';
import { setDate } from 'date-fns/setDate';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import {
  CARDINAL,
  CLAUSE_WORD,
  COUNTED_NOUN,
  DAY_PART,
  HOLIDAYS,
  MONTH,
  ORDINAL,
  ORDINAL_LIST,
  WEEKDAY,
  WEEKDAY_NAMES,
} from '../keywords/calendarWords';
import { CLAUSE_END, compilePhrase, MASK, matchAny } from '../patterns';
import type { DayPart, Groups, TimingContext, TimingReading, TimingRule } from './Timing';

const ORDINAL_REGEX = compilePhrase(ORDINAL, 'g');
const MONTH_FIRST_LOCALE = /^(?:en$|zh|ja|ko)|[-_](?:US|CA|PH)\b/i;

const START_PREPOSITION = matchAny(
  'on(?! tomorrow| today| tonight), for, by, before, (?:starting|beginning)(?: on| from)?, from, date of',
);
const PREPOSITION = `(?:(?<until>until|till?|through|ending(?: on)?) |${START_PREPOSITION} )?`;
const NAMED_WEEKDAY = `(?:(?:this |next )?(?<weekday>${WEEKDAY}),? (?:on )?)?`;
const MONTH_NAME = `(?<month>${MONTH})\\b\\.?`;
const YEAR_WORDS = `(?:twenty|two thousand(?: and)?) (?<yearWords>(?:twenty|thirty)(?:[ -]${ONE_DIGIT_WORD_PATTERN})?)`;
const YEAR = `(?:,? (?:(?<year>20\\d\\d)|${YEAR_WORDS}|(?<nextYear>(?:of )?next year)|(?:of )?this year))?`;
const DAY_NUMBER = `(?:\\d{1,2}|${TWO_DIGIT_WORDS_PATTERN}|${ONE_DIGIT_WORD_PATTERN})`;
const NOT_CLOCK = "(?! ?(?:am|pm|o'clock)\\b|[:.]\\d)";
const NOT_COUNT = `(?! ${COUNTED_NOUN}\\b)`;
const POSSESSIVE = "(?:'?s)?";
const COUNT = `(?<count>${CARDINAL}|an?|a couple(?: of)?) (?<unit>day|week|fortnight|month|year)s?`;
const ISO_DATE = '20\\d\\d-\\d\\d-\\d\\d';
const DOTTED_DATE = '\\d\\d?[.-]\\d\\d?[.-]20\\d\\d';
const SLASHED_DATE = '(?!24/7)\\d\\d?/\\d\\d?(?:/(?:20)?\\d\\d)?';
const NEXT_MONTH_BEFORE = '(?:(?<monthBefore>next) month,? (?:on )?)?';
const MONTH_AFTER = ' (?:day )?(?:of )?(?<monthAfter>the|this|next) month';
// At "1st and 15th" before a masked "of every month"
const BEFORE_REPEATED_DAYS = `(?=${ORDINAL}(?:,| and| &) ${ORDINAL_LIST} ${MASK})`;
const WEEK_BEFORE = '(?:(?<weekBefore>this|next) week,? (?:on )?)?';
const WEEKDAY_MODIFIER = '(?:(?:(?:this|the) (?:up)?coming|(?<modifier>this|next|last|coming)) )?';

/** Resolves a phrase that is in chrono's own vocabulary to its next occurrence. */
function resolveDate(phrase: string, today: Date, parser = casual): Date {
  return startOfDay(parser.parseDate(phrase, today, { forwardDate: true }) ?? NaN);
}

/** Returns the first date on or after `from` that has this day of the month. */
export function findDayOfMonth(day: number, from: Date): Date {
  const candidates = [0, 1, 2].map((monthCount) => setDate(addMonths(startOfMonth(from), monthCount), day));
  return candidates.find((date) => date.getDate() === day && date >= from) ?? new Date(NaN);
}

/** Returns the first date on or after `from` that is in a list such as "1st and 15th", and the list's length. */
export function findNextListedDay(dayList: string, from: Date): { date: Date; dayCount: number } {
  const dates = listMatches(dayList, ORDINAL_REGEX).map(([day]) => findDayOfMonth(parseNumber(day), from));
  return { date: min(dates), dayCount: dates.length };
}

function readNamedDate(date: Date, { weekday }: Groups): TimingReading {
  const isContradictory = weekday !== undefined && WEEKDAY_NAMES[date.getDay()] !== weekday;
  return { timing: { date }, uncertainField: isContradictory ? 'date' : undefined };
}

function readCalendarDate(groups: Groups, { today }: TimingContext): TimingReading | undefined {
  const { month, day = '', yearWords, nextYear } = groups;
  if (parseNumber(day) > 31) {
    return undefined;
  }
  const spokenYear = yearWords && 2000 + parseNumber(yearWords);
  const year = groups.year ?? spokenYear ?? (nextYear ? today.getFullYear() + 1 : '');
  return readNamedDate(resolveDate(`${month} ${parseNumber(day)} ${year}`, today), groups);
}

function readNumericDate(groups: Groups, { today, locale }: TimingContext): TimingReading | undefined {
  const date = resolveDate(groups.digits ?? '', today, MONTH_FIRST_LOCALE.test(locale) ? casual : GB);
  return Number.isNaN(date.getTime()) ? undefined : readNamedDate(date, groups);
}

function readDayOfMonth(groups: Groups, { today, hasRepeat }: TimingContext): TimingReading {
  const isNextMonth = groups.monthBefore !== undefined || groups.monthAfter === 'next';
  const { date, dayCount } = findNextListedDay(
    groups.dayList ?? '',
    isNextMonth ? startOfMonth(addMonths(today, 1)) : today,
  );
  const timing = { date, dateCycle: 'month' } as const;
  return dayCount > 1
    ? { timing, uncertainField: hasRepeat ? 'repeat' : 'date' }
    : { ...readNamedDate(date, groups), timing };
}

function addOffset(date: Date, { count = '', unit = 'day' }: Groups): Date {
  const quantity = count.includes('couple') ? 2 : parseNumber(count) || 1;
  return resolveDate(unit === 'fortnight' ? `in ${quantity * 2} weeks` : `in ${quantity} ${unit}s`, date);
}

function readOffset(groups: Groups, { today }: TimingContext): TimingReading {
  return { timing: { date: addOffset(groups.origin ? resolveDate(groups.origin, today) : today, groups) } };
}

function readLead(groups: Groups, { today }: TimingContext): TimingReading {
  return { timing: { leadSec: differenceInCalendarDays(addOffset(today, groups), today) * secondsInDay } };
}

function readWeekday(groups: Groups, { today }: TimingContext): TimingReading {
  const { weekday = '', modifier, weekBefore, weekAfter } = groups;
  const nextDate = resolveDate(weekday, today);
  if (weekBefore === 'next' || weekAfter === 'next') {
    return { timing: { date: resolveDate(`${weekday} next week`, today) } };
  }
  if (modifier === 'next' || modifier === 'last') {
    // Speakers disagree on whether "next Friday" skips the Friday of this week.
    const date = resolveDate(`${modifier} ${weekday}`, today);
    return { timing: { date }, uncertainField: isSameDay(date, nextDate) ? undefined : 'date' };
  }
  return {
    timing: { date: nextDate, dateCycle: 'week' },
    uncertainField: isSameDay(nextDate, today) ? 'date' : undefined,
  };
}

function readMonthEdge({ edge, month, which }: Groups, { today, hasRepeat }: TimingContext): TimingReading {
  const dayInMonth = month ? resolveDate(`${month} 28`, today) : addMonths(today, which === 'next' ? 1 : 0);
  const isEnd = edge === 'end' || edge === 'last day';
  const from = month || which === 'next' ? startOfMonth(dayInMonth) : today;
  const date = isEnd ? lastDayOfMonth(dayInMonth) : findDayOfMonth(1, from);
  // A monthly repeat stays on the last day only if it starts on a 31st.
  const isRepeatInexact = hasRepeat && isEnd && date.getDate() < 31;
  return { timing: { date }, uncertainField: isRepeatInexact ? 'repeat' : undefined };
}

function readHoliday({ holiday = '' }: Groups, { today }: TimingContext): TimingReading | undefined {
  const entry = HOLIDAYS.find(({ name }) => new RegExp(`^${name}$`).test(holiday));
  return entry && { timing: { date: resolveDate(entry.date, today) }, isWeak: true };
}

function readVagueDate(phrase: string, today: Date): TimingReading {
  return { timing: { date: resolveDate(phrase, today) }, uncertainField: 'date', isWeak: true };
}

function defineRule(source: string, read: TimingRule['read']): TimingRule {
  return {
    regex: compilePhrase(`${PREPOSITION}(?:${source})`, 'g'),
    read: (groups, context) => {
      const reading = read(groups, context);
      return reading && groups.until && context.hasRepeat
        ? { timing: { repeatUntil: reading.timing.date } }
        : reading;
    },
  };
}

/** In order of precedence. The comment above each rule is a text that it matches. */
export const DATE_RULES: TimingRule[] = [
  // "two days before", which is read first so that the date does not take "before" as its preposition
  defineRule(
    `(?:${COUNT}|the day) (?:before(?:hand)?|prior(?: to)?|ahead(?: of)?|in advance(?: of)?)(?! yesterday)`,
    readLead,
  ),
  // "friday the third of june 2028"
  defineRule(
    `${NAMED_WEEKDAY}(?:the )?(?<day>${ORDINAL}|${DAY_NUMBER}(?= of)) (?:of )?${MONTH_NAME}${YEAR}`,
    readCalendarDate,
  ),
  // "june the third"
  defineRule(
    `${NAMED_WEEKDAY}${MONTH_NAME} ?(?:the )?(?<day>${ORDINAL}|${DAY_NUMBER})\\b${NOT_CLOCK}${YEAR}`,
    readCalendarDate,
  ),
  // "3 june"
  defineRule(
    `${NAMED_WEEKDAY}(?:the )?(?<!\\bat |\\d[:.])(?<day>${DAY_NUMBER}) ${MONTH_NAME}${YEAR}`,
    readCalendarDate,
  ),
  // "3/4/27", but not the name in "The 9/11 Report" or the fraction in "1/2 cup"
  defineRule(
    `${NAMED_WEEKDAY}(?<!\\b(?:the|an?|my|\\d) |/)(?<digits>${ISO_DATE}|${DOTTED_DATE}|` +
      `${SLASHED_DATE})(?!/)(?! (?:of|an?)\\b)${NOT_COUNT}`,
    readNumericDate,
  ),
  // "the end of next month"
  defineRule(
    `(?:at )?(?:the )?(?<edge>end|last day|start|beginning|first day)` +
      `(?: of (?:(?:(?<which>the|this|next) )?month|${MONTH_NAME})|(?<=the (?:end|start|\\w+ day))(?= ${MASK}))`,
    readMonthEdge,
  ),
  // "monday the 28th", "the 1st and 15th", but not "the second floor"
  defineRule(
    `${NEXT_MONTH_BEFORE}${NAMED_WEEKDAY}(?:the |(?<=(?:\\bon|day|${MASK}) )|${BEFORE_REPEATED_DAYS})(?<dayList>${ORDINAL_LIST})(?! and ${ORDINAL}\\b)` +
      `(?:${MONTH_AFTER}|${CLAUSE_END}|(?= (?:${CLAUSE_WORD}\\b|\\d))|` +
      `(?<=\\b(?:on|by|day) the ${ORDINAL})(?! of\\b)${NOT_COUNT})`,
    readDayOfMonth,
  ),
  // "a week from friday"
  defineRule(
    `(?:in )?${COUNT} (?:from now|later|(?:from|on|after) (?:this )?(?<origin>today|tomorrow|${WEEKDAY}))`,
    readOffset,
  ),
  // "in three days' time"
  defineRule(`(?:in|after|within) ${COUNT}(?:'? time)?`, readOffset),
  // "the day after tomorrow"
  defineRule('(?:the )?day after tomorrow', (_, { today }) => ({ timing: { date: addDays(today, 2) } })),
  // "tomorrow's"
  defineRule(`(?:later )?(?<day>today|tomorrow|yesterday)${POSSESSIVE}`, ({ day = '' }, { today }) => ({
    timing: { date: resolveDate(day, today) },
  })),
  // "later this evening"
  defineRule(
    `(?:later )?(?:tonight|this (?<dayPart>${DAY_PART}))${POSSESSIVE}`,
    ({ dayPart = 'night' }, { today }) => ({
      timing: { date: today, dayPart: dayPart as DayPart },
    }),
  ),
  // "tuesday of next week"
  defineRule(
    `${WEEK_BEFORE}${WEEKDAY_MODIFIER}` +
      `(?<weekday>${WEEKDAY})(?:'s)?(?: (?:of )?(?<weekAfter>this|next) week)?`,
    readWeekday,
  ),
  // "on christmas eve"
  defineRule(`(?<=\\b(?:on|by) )(?<holiday>${HOLIDAYS.map(({ name }) => name).join('|')})`, readHoliday),
  // "next month"
  defineRule(
    `(?<period>(?:next|last) (?:week(?:end)?|month|year)|last night)(?:'s)?`,
    ({ period = '' }, { today }) => readVagueDate(period, today),
  ),
  // "over the weekend"
  defineRule(
    '(?:(?:at |over )?the|this) weekend|(?:the )?end of (?:the|this) (?<week>week)',
    ({ week }, { today }) => readVagueDate(week ? 'friday' : 'saturday', today),
  ),
  // "in june"
  defineRule(`in ${MONTH_NAME}`, ({ month }, { today }) => readVagueDate(`${month} 1`, today)),
];
