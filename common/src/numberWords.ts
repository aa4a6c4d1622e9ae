// Each list is in ascending order: a word's index gives its value.
const UNIT_CARDINALS = 'one two three four five six seven eight nine'.split(' ');
const UNIT_ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth'.split(' ');
const TEEN_CARDINALS =
  'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ');
const TEEN_ORDINALS =
  'tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth'.split(
    ' ',
  );
const TENS_CARDINALS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const TENS_ORDINALS = ['twentieth', 'thirtieth'];

const WORD_VALUES = new Map([
  ...listWordValues(UNIT_CARDINALS, 1, 1),
  ...listWordValues(UNIT_ORDINALS, 1, 1),
  ...listWordValues(TEEN_CARDINALS, 10, 1),
  ...listWordValues(TEEN_ORDINALS, 10, 1),
  ...listWordValues(TENS_CARDINALS, 20, 10),
  ...listWordValues(TENS_ORDINALS, 20, 10),
]);

const UNIT = `(?:${UNIT_CARDINALS.join('|')})`;
const UNIT_ORDINAL = `(?:${UNIT_ORDINALS.join('|')})`;
const TENS = `(?:${TENS_CARDINALS.join('|')})`;

/** Regular expression source for 10 to 99 in words: "forty-five". */
export const TWO_DIGIT_WORDS_PATTERN = `(?:${TENS}(?:[ -]?${UNIT}\\b)?|${TEEN_CARDINALS.join('|')})`;
/** Regular expression source for 1 to 9 in words: "seven". */
export const ONE_DIGIT_WORD_PATTERN = UNIT;

const BELOW_HUNDRED = `(?:${TWO_DIGIT_WORDS_PATTERN}|${UNIT})`;

/** Regular expression source for 1 to 999 in words: "a hundred and twenty". */
export const CARDINAL_WORDS_PATTERN = `(?:(?:(?:${UNIT}|a) )?hundred(?: (?:and )?${BELOW_HUNDRED})?|${BELOW_HUNDRED})`;

/** Regular expression source for 1st to 39th in words: "twenty-first". */
export const ORDINAL_WORDS_PATTERN = `(?:(?:(?:twenty|thirty)[ -]?)?${UNIT_ORDINAL}|${[...TEEN_ORDINALS, ...TENS_ORDINALS].join('|')})`;

// The tens come first, so that "twentyfive" splits although it has no separator.
const NUMBER_WORD = new RegExp(`${TENS}|[a-z]+`, 'g');

function listWordValues(words: string[], firstValue: number, step: number): [string, number][] {
  return words.map((word, index) => [word, firstValue + index * step]);
}

/** Returns the value of digits ("21", "21st", "1.5") or of a match of one of this module's patterns. */
export function parseNumber(phrase: string): number {
  if (/^\.?\d/.test(phrase)) {
    return parseFloat(phrase);
  }
  const words: string[] = phrase.toLowerCase().match(NUMBER_WORD) ?? [];
  return words.reduce(
    (total, word) => (word === 'hundred' ? Math.max(total, 1) * 100 : total + (WORD_VALUES.get(word) ?? 0)),
    0,
  );
}
