import { ONE_DIGIT_WORD_PATTERN, parseNumber, TWO_DIGIT_WORDS_PATTERN } from '@snapdue/common/numberWords';
import {
  CARDINAL,
  CLAUSE_WORD,
  COUNTED_NOUN,
  DAY_PART,
  HOUR_WORD,
  ROUTINE_HOURS,
  TIME_ZONE,
} from '../keywords/calendarWords';
import { CLAUSE_END, compilePhrase, MASK, matchAny } from '../patterns';
import type { Clock, DayPart, Groups, TimingReading, TimingRule } from './Timing';

const AT_WORD = matchAny('(?:starting |beginning )?at, by, around, (?<!(?:minute|hour)s? )before');
const AT = `(?:${AT_WORD} (?:about |around |exactly )?|@ ?)`;
const PREPOSITION = `(?:${AT}|(?:for|to|from|on|until|till) )?`;
const HOUR_12 = `(?:\\d{1,2}|${HOUR_WORD})`;
const HOUR = `(?<![:./$£€#])(?<hour>\\d{1,2}|${HOUR_WORD}|${TWO_DIGIT_WORDS_PATTERN})`;
const MINUTE_WORDS = `(?:(?:oh?|zero)[ -]${ONE_DIGIT_WORD_PATTERN}|${TWO_DIGIT_WORDS_PATTERN})`;
const MINUTE = `(?:[:.h -]?(?<minute>[0-5]\\d|${MINUTE_WORDS}|hundred(?: hours)?(?! and))(?::00)?)`;
const MERIDIEM = '(?: ?(?<meridiem>am|pm))';
const O_CLOCK = "(?: ?o'clock)";
const SUFFIX = `(?: ?ish| sharp)?(?: (?<timeZone>${TIME_ZONE}))?`;
const RANGE_END = `(?: ?[-–] ?| (?:to|until|till) )${HOUR_12}(?::\\d\\d| thirty)?`;
const NOT_COUNT = `(?![%°/]|[:.,]\\d|[ -]${COUNTED_NOUN}\\b)`;
const BEFORE_CLAUSE = `(?:${CLAUSE_END}|(?= ${CLAUSE_WORD}\\b))`;
const SCHEDULING_WORD = matchAny('alarms?, reminder, set(?: it)?, up, calendar, appointment, meeting, call');
const RANGE_SEPARATOR = '(?: ?[-–] ?| (?:to|and|until|till) )';
const BEFORE_TYPED_RANGE = '(?=[\\d:]{1,5} ?(?:[ap]m ?)?[-–] ?[\\d:]{1,5} ?[ap]m)';
const END_CLOCK = `(?<endHour>${HOUR_12}|noon|midnight)(?::\\d\\d| thirty)?(?: ?(?<endMeridiem>am|pm))?`;
const ROUND_OFFSET = 'half|quarter|five|ten|twenty(?:[ -]five)?|5|10|2[05]';
const TO = ' (?:to|until|till?) ';
// "10 to 12" is both a range and ten minutes to twelve.
const AMBIGUOUS_RANGE = `(?:5|10) (?:to|till?) (?:1[0-2]|[1-9]|noon|midnight)\\b(?![:.]\\d)`;
// In digits, it is a range unless a preposition asks for a point in time. "20 to 22" always is.
const NOT_TYPED_RANGE = `(?<![:.])(?!(?<!${AT}|\\bfor )${AMBIGUOUS_RANGE}|\\d+${TO}(?:1[3-9]|2\\d))`;
const MARK_AMBIGUOUS_RANGE = `(?=(?<ambiguousRange>${AMBIGUOUS_RANGE})|)`;
const RANGE = `${MARK_AMBIGUOUS_RANGE}${HOUR}${MINUTE}?${TO}${END_CLOCK}${NOT_COUNT}`;
const DAY_PART_PREPOSITION = '(?:early |late |first thing )?(?:in|for|during) the |at (?=night)';
const TIMER_LENGTH = `(?<count>${CARDINAL})(?::(?<seconds>[0-5]\\d))?`;
const BEFORE_CLOCK_MARKER = "(?= ?(?:am|pm|o'clock))";

function toClock(hourText: string, minute: number, meridiem: string | undefined): Clock | undefined {
  const hour = parseNumber(hourText);
  if (hour > 23 || minute > 59) {
    return undefined;
  }
  if (meridiem && hour <= 12) {
    return { hour: (hour % 12) + (meridiem === 'pm' ? 12 : 0), minute, is24Hour: true };
  }
  return { hour, minute, is24Hour: hour > 12 || hourText.startsWith('0') };
}

function readClock({ hour = '', minute = '', meridiem, timeZone }: Groups): TimingReading | undefined {
  const clock = toClock(hour, minute.startsWith('hundred') ? 0 : parseNumber(minute), meridiem);
  // Reminders hold wall-clock times, so a time in a named zone is not converted.
  return clock && { timing: { clock }, uncertainField: timeZone ? 'time' : undefined };
}

/** Reads a number that only its position marks as a time. */
function readUnmarkedClock(groups: Groups): TimingReading | undefined {
  const reading = readClock(groups);
  return reading && { ...reading, isWeak: true };
}

function readRangeStart(groups: Groups): TimingReading | undefined {
  // "from 11 to 1 pm" starts in the morning, and "from 2 to 4 pm" does not.
  const isSameHalfOfDay = parseNumber(groups.hour ?? '') % 12 <= parseNumber(groups.endHour ?? '') % 12;
  const reading = readClock({
    ...groups,
    meridiem: groups.meridiem ?? (isSameHalfOfDay ? groups.endMeridiem : undefined),
  });
  return reading && groups.ambiguousRange ? { ...reading, uncertainField: 'time' } : reading;
}

function readRelativeClock({
  offset = '',
  direction,
  hour = '',
  meridiem,
  ambiguousRange,
}: Groups): TimingReading | undefined {
  const base = toClock({ noon: '12', midnight: '00' }[hour] ?? hour, 0, hour === 'noon' ? 'pm' : meridiem);
  const minute = { half: 30, quarter: 15 }[offset] ?? parseNumber(offset);
  if (!base || minute > 59) {
    return undefined;
  }
  if (direction === undefined || direction === 'past' || direction === 'after') {
    return { timing: { clock: { ...base, minute } } };
  }
  const previousHour = base.is24Hour ? (base.hour + 23) % 24 : base.hour - 1 || 12;
  return {
    timing: { clock: { ...base, hour: previousHour, minute: 60 - minute } },
    uncertainField: ambiguousRange ? 'time' : undefined,
  };
}

function readNamedClock({ name }: Groups): TimingReading {
  const clock = { hour: name === 'noon' ? 12 : 0, minute: 0, is24Hour: true };
  return { timing: name === 'noon' ? { clock } : { clock, dayPart: 'night' } };
}

function readRoutine({ routine = '' }: Groups): TimingReading {
  const clock = { hour: ROUTINE_HOURS[routine] ?? 12, minute: 0, is24Hour: true };
  return { timing: { clock }, uncertainField: 'time', isWeak: true };
}

function readTimerLength({ count = '', seconds = '' }: Groups): TimingReading {
  return {
    timing: { durationSec: parseNumber(count) * 60 + parseNumber(seconds) },
    uncertainField: 'durationSec',
  };
}

function defineRule(source: string, read: TimingRule['read']): TimingRule {
  return { regex: compilePhrase(source, 'g'), read };
}

/** In order of precedence. The comment above each rule is a text that it matches. */
export const CLOCK_RULES: TimingRule[] = [
  // "timer for 1:30" and "timer for ten" are lengths with no unit, and not times of day.
  defineRule(
    `(?<=\\b(?:timer|countdown) )(?:for )?${TIMER_LENGTH}(?=$|[.!]$|,? please| for )`,
    readTimerLength,
  ),
  // "in the morning", and "night" after a date
  defineRule(
    `(?:${DAY_PART_PREPOSITION}|(?<=${MASK} )(?:early )?)(?<dayPart>${DAY_PART})(?:'?s)?`,
    ({ dayPart }) => ({ timing: { dayPart: dayPart as DayPart } }),
  ),
  // "from 2 to 4 pm", "2-4pm"
  defineRule(
    `(?:(?:from|between) |${AT}?${BEFORE_TYPED_RANGE})${HOUR}${MINUTE}?${MERIDIEM}?` +
      `${RANGE_SEPARATOR}${END_CLOCK}${NOT_COUNT}`,
    readRangeStart,
  ),
  // "a quarter to six", "at half six"
  defineRule(
    `${PREPOSITION}(?:a )?${NOT_TYPED_RANGE}${MARK_AMBIGUOUS_RANGE}` +
      `(?<offset>${ROUND_OFFSET}|${CARDINAL}(?= (?:minutes )?past| minutes to))` +
      `(?:(?: minutes)? (?<direction>past|after|to|till?)|(?<=(?:at|for) half)) ` +
      `(?<hour>${HOUR_12}|noon|midnight)${O_CLOCK}?${MERIDIEM}?${NOT_COUNT}`,
    readRelativeClock,
  ),
  // "5 to 9 pm", "two to four pm", but not the change in "move my 3 to 4 pm"
  defineRule(`${AT}?(?<!ty[ -]|\\bmy )(?=${HOUR_12}\\b)${RANGE}(?<=[ap]m|noon|midnight)`, readRangeStart),
  // "2 to 4" after "at" or a date, and "10 to 12" at the end of a clause, but not "10 to 12 eggs"
  defineRule(
    `(?:${AT}|(?<=${MASK},? )|(?=${AMBIGUOUS_RANGE}${BEFORE_CLAUSE}))(?=[\\d:]+${TO}\\d)${RANGE}`,
    readRangeStart,
  ),
  // "12 noon"
  defineRule(
    `${PREPOSITION}(?:(?:12(?::00)?|twelve)${O_CLOCK}? (?:pm |am )?)?(?<name>noon|midnight)`,
    readNamedClock,
  ),
  // "at lunchtime"
  defineRule(`${AT}(?<routine>${Object.keys(ROUTINE_HOURS).join('|')})(?: ?time)?(?! with)`, readRoutine),
  // "six thirty pm", "7 o'clock"
  defineRule(
    `${PREPOSITION}${HOUR}${MINUTE}?${BEFORE_CLOCK_MARKER}${O_CLOCK}?${MERIDIEM}?(?:${RANGE_END} ?[ap]m)?${SUFFIX}`,
    readClock,
  ),
  // "18:30"
  defineRule(`${PREPOSITION}${HOUR}(?=:)${MINUTE}(?:${RANGE_END})?${SUFFIX}`, readClock),
  // "at six thirty"
  defineRule(
    `${AT}${HOUR}${MINUTE}?${SUFFIX}${NOT_COUNT}(?! ${ONE_DIGIT_WORD_PATTERN}\\b)`,
    readUnmarkedClock,
  ),
  // "alarm for six", but not "table for two"
  defineRule(
    `(?:for|to)(?<=(?:${SCHEDULING_WORD}|${MASK}) (?:for|to)) ${HOUR}${MINUTE}?${BEFORE_CLAUSE}`,
    readUnmarkedClock,
  ),
  // "six thirty" or "six" beside a date, a day part or "alarm"
  defineRule(
    `(?:(?<=(?:${MASK}|alarm),? )|(?:for )?(?=[a-z]+ ${MINUTE_WORDS} (?:${MASK}|alarm)))${HOUR}${MINUTE}?` +
      `(?:${BEFORE_CLAUSE}|(?= alarm))`,
    readUnmarkedClock,
  ),
  // "seven" before "in the morning" or "tonight"
  defineRule(`(?<=(?:^|\\bme|\\bup|\\bthe) ?)${HOUR}${MINUTE}?(?= ${MASK})`, readUnmarkedClock),
];
