import { listMatches } from './listMatches';
import { CARDINAL_WORDS_PATTERN, parseNumber, TWO_DIGIT_WORDS_PATTERN } from './numberWords';

export interface DurationPhrase {
  start: number;
  /** Exclusive. */
  end: number;
  /** For a range such as "3-4 minutes", the lower bound. It is not checked against any limit. */
  durationSec: number;
  /** True for a range and for "a few minutes". */
  isApproximate: boolean;
}

interface DurationTerm extends DurationPhrase {
  unitSec: number;
}

const UNITS = [
  { unitSec: 86_400, words: 'days?', symbol: 'd' },
  { unitSec: 3600, words: 'hours?|hrs?', symbol: 'h' },
  { unitSec: 60, words: 'minutes?|mins?', symbol: 'm' },
  { unitSec: 1, words: 'seconds?|secs?', symbol: 's' },
].map((unit) => ({ ...unit, regex: new RegExp(`^(?:${unit.words}|${unit.symbol})$`, 'i') }));

const FRACTIONS = [
  { value: 0.75, pattern: '(?:three|3)[ -]quarters?|3/4|¾' },
  { value: 0.5, pattern: '(?:(?:an?|one)[ -])?half|1/2|½' },
  { value: 0.25, pattern: '(?:(?:an?|one)[ -])?quarter|1/4|¼' },
].map((fraction) => ({ ...fraction, regex: new RegExp(`^(?:${fraction.pattern})$`, 'i') }));

const QUANTITY_WORDS = [
  { value: 3, regex: /few/i },
  { value: 2, regex: /couple/i },
  { value: 1, regex: /^an?$/i },
];

const NUMBER = `(?:\\d{1,6}(?:[.,]\\d{1,3})?|\\.\\d{1,2}|${CARDINAL_WORDS_PATTERN})`;
const FRACTION = `(?:${FRACTIONS.map(({ pattern }) => pattern).join('|')})`;
const QUANTITY = `(?<quantity>${NUMBER}|(?:a )?couple(?: of)?|a few|an?(?= [a-z]))`;
const ADDED_FRACTION = `(?:[ -]?(?:and[ -]|& )?(?<addedFraction>${FRACTION}))`;
const UPPER_BOUND = `(?<upperBound>(?: ?[-–—~] ?| to | or )${NUMBER}(?: ?${FRACTION})?)`;
const LONE_FRACTION = `(?<loneFraction>${FRACTION})(?: of)?(?:[ -]an?)?`;
const UNIT_WORD = `(?:${UNITS.map(({ words }) => words).join('|')})`;
// A one-letter unit needs digits before it: "5m" is a duration, and "a m" is not.
const UNIT_SYMBOL = `(?<=\\d ?)(?:${UNITS.map(({ symbol }) => symbol).join('|')})`;
const UNIT = `(?<unit>${UNIT_WORD}|${UNIT_SYMBOL})(?![a-z'’])`;
const TRAILING_FRACTION = `(?:[ -]and[ -](?<trailingFraction>${FRACTION})\\b(?![ -](?:an? )?${UNIT_WORD}))`;
// "30" in "1h30m" starts a term, and "30" in "6:30" or "B30" does not.
const TERM_START = '(?:(?<![a-z\\d/])(?<!\\d[:.,])|(?<=\\d(?:[dhm]|hrs?|mins?)))';

// "two and a half minutes"
const TERM = new RegExp(
  `${TERM_START}(?:${LONE_FRACTION}|${QUANTITY}${ADDED_FRACTION}?${UPPER_BOUND}?)` +
    `(?: more)?[ -]?${UNIT}${TRAILING_FRACTION}?`,
  'gi',
);
const TERM_SEPARATOR = /^,? ?(?:and |& |-)?$/i;
// " thirty" in "one hour thirty": a number that ends its clause counts in the next smaller unit.
const UNITLESS_REMAINDER = new RegExp(
  `^ ?(?:and )?([0-5]\\d|${TWO_DIGIT_WORDS_PATTERN})(?=$|[,.!?](?!\\d)| (?:timer|countdown|for|please)\\b)`,
  'i',
);

function parseFraction(phrase: string | undefined): number {
  return FRACTIONS.find(({ regex }) => regex.test(phrase ?? ''))?.value ?? 0;
}

function parseQuantity(phrase: string): number {
  // "1,200" has a thousands separator, and "1,5" a decimal comma.
  const number = phrase.replace(/,(?=\d{3})/, '').replace(',', '.');
  return QUANTITY_WORDS.find(({ regex }) => regex.test(phrase))?.value ?? parseNumber(number);
}

function parseTerm(match: RegExpExecArray): DurationTerm {
  const { quantity = '', unit = '', upperBound, ...fractions } = match.groups ?? {};
  const unitSec = UNITS.find(({ regex }) => regex.test(unit))?.unitSec ?? 1;
  const fraction = parseFraction(
    fractions.loneFraction ?? fractions.addedFraction ?? fractions.trailingFraction,
  );
  return {
    start: match.index,
    end: match.index + match[0].length,
    durationSec: Math.round((parseQuantity(quantity) + fraction) * unitSec),
    isApproximate: upperBound !== undefined || /few/i.test(quantity),
    unitSec,
  };
}

function mergeTerms(terms: DurationTerm[], text: string): DurationTerm[] {
  const mergedTerms: DurationTerm[] = [];
  for (const term of terms) {
    const previous = mergedTerms.at(-1);
    if (
      previous &&
      term.unitSec < previous.unitSec &&
      TERM_SEPARATOR.test(text.slice(previous.end, term.start))
    ) {
      previous.end = term.end;
      previous.durationSec += term.durationSec;
      previous.unitSec = term.unitSec;
    } else {
      mergedTerms.push(term);
    }
  }
  return mergedTerms;
}

function addUnitlessRemainder({ unitSec, ...phrase }: DurationTerm, text: string): DurationPhrase {
  const [remainder, number] = UNITLESS_REMAINDER.exec(text.slice(phrase.end)) ?? [];
  if (!remainder || !number || (unitSec !== 3600 && unitSec !== 60)) {
    return phrase;
  }
  return {
    ...phrase,
    end: phrase.end + remainder.length,
    durationSec: phrase.durationSec + (parseNumber(number) * unitSec) / 60,
  };
}

/** Finds the English durations in `text`, in order: "1h30", "3-4 min", "an hour and a half". */
export function findDurationPhrases(text: string): DurationPhrase[] {
  const terms = listMatches(text, TERM).map(parseTerm);
  return mergeTerms(terms, text).map((term) => addUnitlessRemainder(term, text));
}
