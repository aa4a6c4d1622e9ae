/**
 * A weighted phrase grammar. Each rule lists its alternatives, where:
 * - `{name}` expands the rule of that name;
 * - `[some words]` is spoken half of the time;
 * - `(one|other)` is spoken as one of its options;
 * - a leading `3:` makes the alternative three times as likely as one without a weight.
 * Brackets and parentheses do not nest, though either can hold a `{name}`.
 */
export type Grammar = Record<string, readonly string[]>;

// "3: remind me to {task}"
const WEIGHT_PREFIX = /^(\d+): /;
const OPTIONAL_PART = /\[([^\]]*)\]/g;
const CHOICE = /\(([^)]*)\)/g;
const RULE_REFERENCE = /\{(\w+)\}/g;

/** Splits a list that is written with commas or line breaks between its phrases. */
export function splitPhrases(list: string): string[] {
  return list
    .split(/[,\n]/)
    .map((phrase) => phrase.trim())
    .filter(Boolean);
}

/** Draws `sentenceCount` word sequences from `startRule`. The same arguments give the same sentences. */
export function sampleSentences(grammar: Grammar, startRule: string, sentenceCount: number): string[][] {
  const getRandomIndex = createRandomIndexGenerator();
  const rules = new Map(
    Object.entries(grammar).map(([name, phrases]) => [name, phrases.flatMap(repeatByWeight)]),
  );

  function pickOption(options: readonly string[]): string {
    return options[getRandomIndex(options.length)] ?? '';
  }

  function expandRule(name: string): string {
    const alternatives = rules.get(name);
    if (!alternatives) throw new RangeError(`grammar has no rule named "${name}"`);
    return pickOption(alternatives)
      .replace(CHOICE, (_, options: string) => pickOption(options.split('|')))
      .replace(OPTIONAL_PART, (_, words: string) => pickOption([words, '']))
      .replace(RULE_REFERENCE, (_, reference: string) => expandRule(reference));
  }

  return Array.from({ length: sentenceCount }, () => expandRule(startRule).split(' ').filter(Boolean));
}

function repeatByWeight(alternative: string): string[] {
  const weight = Number(WEIGHT_PREFIX.exec(alternative)?.[1] ?? 1);
  return Array<string>(weight).fill(alternative.replace(WEIGHT_PREFIX, ''));
}

// The Park-Miller generator, since Math.random takes no seed.
function createRandomIndexGenerator(): (length: number) => number {
  const modulus = 2 ** 31 - 1;
  let state = 1;
  return (length) => {
    state = (state * 48_271) % modulus;
    return Math.floor((state / modulus) * length);
  };
}
