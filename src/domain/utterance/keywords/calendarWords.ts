import { CARDINAL_WORDS_PATTERN, ORDINAL_WORDS_PATTERN } from '@snapdue/common/numberWords';
import { matchAny } from '../patterns';

/** In the order of `Date.getDay`. */
export const WEEKDAY_NAMES = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
export const WEEKDAY = `(?:${WEEKDAY_NAMES.join('|')})`;

export const MONTH = matchAny(`
  jan(?:uary)?, feb(?:ruary)?, mar(?:ch)?, apr(?:il)?, may, june?, july?, aug(?:ust)?, sep(?:t|tember)?,
  oct(?:ober)?, nov(?:ember)?, dec(?:ember)?
`);

export const HOLIDAYS = [
  { name: 'christmas eve', date: 'december 24' },
  { name: 'christmas(?: day)?', date: 'december 25' },
  { name: 'boxing day', date: 'december 26' },
  { name: "new year'?s eve", date: 'december 31' },
  { name: "new year'?s(?: day)?", date: 'january 1' },
  { name: "valentine'?s(?: day)?", date: 'february 14' },
  { name: 'halloween', date: 'october 31' },
];

export const DAY_PART = matchAny('morning, afternoon, evening, night');
export const ROUTINE_HOURS: Record<string, number> = { breakfast: 8, lunch: 12, dinner: 18, bedtime: 22 };
export const HOUR_WORD = matchAny(
  'one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve',
);
export const CARDINAL = `(?:\\d{1,3}|${CARDINAL_WORDS_PATTERN})`;
export const ORDINAL = `(?:\\d{1,2}(?:st|nd|rd|th)|${ORDINAL_WORDS_PATTERN})`;
/** "15th", or "1st, 10th and the 20th" */
export const ORDINAL_LIST = `${ORDINAL}(?:(?:,? and |, ?| ?& ?| )(?:on )?(?:the )?${ORDINAL}){0,4}`;
export const TIME_ZONE = matchAny('[ecmp][sd]t, gmt, utc, bst, cet, (?:eastern|central|pacific)(?: time)?');

/** After one of these, a number is a quantity or an address, not a date or a time. */
export const COUNTED_NOUN = matchAny(`
  percent, degrees?, dollars?, pounds?, euros?, bucks, cents, people, persons?, guests?, times, hundred,
  thousand, cups?, inch(?:es)?, miles?, tsp, tbsp, teaspoons?, tablespoons?, tablets?, pills?, floor,
  grade, round, row, shelf, page, edition, anniversary, birthday, time, try, seconds?, minutes?, mins?,
  hours?, days?, weeks?, months?, years?, (?:\\w+ )?(?:street|st|avenue|ave|road|rd|lane|boulevard|blvd)
`);

/** Words that may follow a date or a time that has no marker of its own: "the 5th to …", "for six please". */
export const CLAUSE_WORD = matchAny(`
  at, to, that, about, for, from, and, so, i, we, is, in, on, with, please, remind, set, add, put, thanks,
  called, named, labell?ed, because, around, by, starting
`);

/** Words that are adverbs in "pay it monthly" and adjectives in "a monthly pass". */
export const FREQUENCY_ADJECTIVE = matchAny(`
  hourly, daily, everyday, nightly, weekly, fortnightly, monthly, bi-?(?:week|month)ly, quarterly, yearly
`);

/** Words before which a frequency is a repeat: "daily after lunch", "a daily pill reminder". */
const REPEAT_FOLLOWER = matchAny(`
  ${CLAUSE_WORD}, before, after, until, till, through, between, during, except, but, when, while, beginning,
  this, next, every, each, of, basis, today, tomorrow, tonight, noon, midnight, half, quarter, first thing,
  ${WEEKDAY}s?, ${DAY_PART}s?, ${CARDINAL}(?:[ap]m)?, ${ORDINAL}, repeat(?:ing)?, recurring,
  (?:\\w+ |wake[ -]up )?(?:reminder|alarm|alert|notification|event)s?
`);

/** Matches at the end of a frequency word that does not describe the next word. */
export const NOT_BEFORE_NOUN = `(?:(?<=\\b(?:remind|wake) me \\w+)|(?![ -](?!${REPEAT_FOLLOWER}\\b)\\w))`;

/** After a definite determiner, a frequency describes the subject: "the monthly report". */
export const NOT_AFTER_DETERMINER = '(?<!\\b(?:the|my|our|his|her|their) )';
