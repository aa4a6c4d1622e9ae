import { ONE_DIGIT_WORD_PATTERN, TWO_DIGIT_WORDS_PATTERN } from '@snapdue/common/numberWords';
import { compilePhrase, MASK, matchAny } from '../patterns';
import { CARDINAL, DAY_PART, HOUR_WORD, MONTH, NOT_BEFORE_NOUN, WEEKDAY } from './calendarWords';

export interface RewriteRule {
  regex: RegExp;
  replacement: string;
}

const HOUR = `(?:\\d|\\b${HOUR_WORD})`;
const NUMBER = `(?:\\d|\\b${HOUR_WORD}|\\b${TWO_DIGIT_WORDS_PATTERN})`;
const TENS = matchAny('twenty, thirty, forty, fifty');
const TIME_UNIT = matchAny('seconds?, minutes?, hours?');
const CLOCK_SUFFIX = matchAny("am, pm, o'clock");
const DAY = `(?:today|tomorrow|tonight|${WEEKDAY})`;
const DELAY_LENGTH = `(?:${CARDINAL} (?:minutes|hours|days|weeks)|(?:half an|an|one) hour)`;
const SPOKEN_CLOCK = `\\b(?:at|alarm for) ${HOUR_WORD}(?: ${TWO_DIGIT_WORDS_PATTERN})?`;
const BEFORE_INFINITIVE = matchAny(`remind me, reminder, forget, remember, need, ${CLOCK_SUFFIX},
  \\bat ${ONE_DIGIT_WORD_PATTERN}`);
const REQUEST_OPENER = matchAny(`what, when, how, is, do i, did, can, please, remind, wake me, cancel, delete,
  (?:set|start|stop|add) (?:an?|the|my)`);

const PUNCTUATION_RULES: RewriteRule[] = [
  { regex: /[‘’`]/g, replacement: "'" },
  { regex: new RegExp(`["“”${MASK}]`, 'g'), replacement: '' },
  { regex: /\s{2,}|[^\S ]/g, replacement: ' ' },
  { regex: /(?<![a-z])p(?:\. ?| )m\b\.?/gi, replacement: 'pm' },
  { regex: /(?<![a-z])a(?:\. ?| )m\b\.?/gi, replacement: 'am' },
  { regex: /(?<![a-z])o[' ]{0,2}clock\b/gi, replacement: "o'clock" },
];

const SPELLINGS: [variants: string, replacement: string][] = [
  ['tmrw?|tmw|tomm?orr?ow|to morrow|2morrow', 'tomorrow'],
  ['nxt', 'next'],
  ['tonite|to night', 'tonight'],
  ['mid[ -]?day', 'noon'],
  ['after noon', 'afternoon'],
  ['week days', 'weekdays'],
  ['count down', 'countdown'],
  ['calender', 'calendar'],
  ['dont|do not', "don't"],
  ['fourty', 'forty'],
  ['mon', 'monday'],
  ['tues?', 'tuesday'],
  ['weds?', 'wednesday'],
  ['thu(?:rs?)?', 'thursday'],
  ['fri', 'friday'],
  [`everyday${NOT_BEFORE_NOUN}`, 'every day'],
  // Without a date word or a time beside them, "sat" and "sun" are ordinary words.
  ['sat(?:(?<=\\b(?:on|this|next|every|by) sat)|(?= (?:at )?\\d))', 'saturday'],
  ['sun(?:(?<=\\b(?:on|this|next|every|by) sun)|(?= (?:at )?\\d))', 'sunday'],
];

// "at 6" in "at 6p". Without such a word or minutes, "10a" is a seat or a house number.
const TYPED_CLOCK = `(?:(?:\\b(?:at|${DAY}) |@ ?)\\d\\d?|\\d:\\d\\d)`;
const MERIDIEM_LETTER_RULES: RewriteRule[] = [
  { regex: new RegExp(`a\\b(?<=${TYPED_CLOCK}a)`, 'gi'), replacement: 'am' },
  { regex: new RegExp(`p\\b(?<=${TYPED_CLOCK}p)`, 'gi'), replacement: 'pm' },
];

const NUMBER_HOMOPHONES: [homophones: string, replacement: string][] = [
  ['won', 'one'],
  ['too?', 'two'],
  ['fore?', 'four'],
  ['ate', 'eight'],
];

// A homophone is a number only where the grammar needs one: [text before it, text after it].
const NUMBER_CONTEXTS: [before: string, after: string][] = [
  [`(?<!(?:timer|countdown|${TIME_UNIT}) )`, ` (?:and a half )?(?:${TIME_UNIT}|days|weeks)\\b`],
  ['', ` ${CLOCK_SUFFIX}\\b`],
  [`(?<!(?:${NUMBER}|quarter|${CLOCK_SUFFIX}) )`, ` (?:fifteen|${TENS}(?: five)?) ${CLOCK_SUFFIX}\\b`],
  ['(?<=\\b(?<!look )(?:at|past|quarter to) )', `(?! (?:the|an?|my|me|\\d+)\\b| ${HOUR_WORD}\\b)`],
  ['(?<=\\bfor )', `$| (?:${TENS}|fifteen|${DAY}|in the ${DAY_PART})\\b(?! (?:\\w+ )?${TIME_UNIT})`],
  [`(?<=\\b${MONTH} (?:twenty )?)`, '$| at\\b'],
];

// The reverse: a number or another word where the grammar needs a function word or a unit.
const WORD_HOMOPHONES: [source: string, replacement: string][] = [
  [`ours?(?<=(?:${NUMBER}|\\ban|\\bhalf) ours?)(?= ?$| (?:and|timer|for|from|to|${CARDINAL})\\b)`, 'hours'],
  [`forth(?<=(?:the|twenty|${MONTH}) forth)`, 'fourth'],
  [`weak(?<=(?:next|every|this|a) weak)`, 'week'],
  [`knight(?<=(?:${DAY}|every|at) knight)`, 'night'],
  ['mourning', 'morning'],
  ['passed(?<=(?:half|quarter) passed)', 'past'],
  [`four(?<=(?:timer|countdown) four)(?= (?:${CARDINAL}|half|an?)\\b)`, 'for'],
  [`four(?<=(?:alarm|reminder) four)(?= (?:${HOUR_WORD}|noon|${DAY})\\b)`, 'for'],
  [`(?:two|too)(?<=quarter t[wo]o)(?= ${HOUR})`, 'to'],
  [
    `(?:two|too)(?<=${BEFORE_INFINITIVE} t[wo]o)` +
      `(?= [a-z])(?! (?:${TIME_UNIT}|days|weeks|months|times|and|${CLOCK_SUFFIX}|${CARDINAL})\\b)`,
    'to',
  ],
  // "remind me and forty minutes"
  [`and?(?= ${DELAY_LENGTH}\\b)(?<=(?:remind|wake) me\\b.*)(?<!(?:${TIME_UNIT}|hundred) and)`, 'in'],
  // "at nine fifteen an"
  [
    `(?:(?:an|him|i am)(?=$| (?:to|on|every|${DAY})\\b)|and(?=$| to\\b))(?<=${SPOKEN_CLOCK} \\w+(?: am)?)`,
    'am',
  ],
];

function compileRule([source, replacement]: [string, string]): RewriteRule {
  return { regex: compilePhrase(source, 'g'), replacement };
}

function compileNumberRule([homophones, replacement]: [string, string]): RewriteRule {
  const contexts = NUMBER_CONTEXTS.map(([before, after]) => `${before}(?:${homophones})(?=${after})`);
  // The lookahead rejects most positions before any lookbehind runs.
  return compileRule([`(?=${homophones})(?:${contexts.join('|')})`, replacement]);
}

const NOISE_RULES = [
  compileRule(['uh+|um+|erm|eh|hmm+', '']),
  // The engine transcribes a breath before the request as a short word.
  compileRule([`^(?:the|to|for|of|a|but)(?= ${REQUEST_OPENER}\\b)`, '']),
];

/** Applied in order. */
export const REWRITE_RULES: RewriteRule[] = [
  ...PUNCTUATION_RULES,
  ...SPELLINGS.map(compileRule),
  ...MERIDIEM_LETTER_RULES,
  ...NUMBER_HOMOPHONES.map(compileNumberRule),
  ...WORD_HOMOPHONES.map(compileRule),
  ...NOISE_RULES,
  { regex: /^ +| +$| (?= )/g, replacement: '' },
];
