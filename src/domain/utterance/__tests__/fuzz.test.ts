import { recognizedItemSchema } from '@snapdue/common/recognition';
import fc from 'fast-check';
import { findTimingRanges } from '../findTimingRanges';
import { MAX_UTTERANCE_LENGTH } from '../normalizeText';
import { parseUtterance } from '../parseUtterance';
import { REFERENCE_TIME } from './parseAtReferenceTime';

const FUZZ_OPTIONS = { seed: 20270310, numRuns: 1500 };
const TOKENS =
  `remind me to|set a timer for|alarm|wake me|call|please|every|other|until|for|to|at|on|in|the|of|a|and|
before|next|last|no|um|half|past|quarter|one|two|twenty|hundred|first|thirty first|0|5|24|99|999|999999|31st|0th|99th|
12:00|25:61|3/4|31/31|2/30/2027|9999-12-31|1.5|-|,|.|?|am|p m|o'clock|noon|midnight|tonight|morning|tomorrow|monday|
fridays|february|may|day|days|week|month|years|minutes|hours|second|from now|constructor|İ|🎂|\uE000`.split(
    /\|\n?/,
  );

const textArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.array(fc.constantFrom(...TOKENS), { maxLength: 12 }).map((tokens) => tokens.join(' ')),
  },
  { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 80 }) },
);
const nowArbitrary = fc.date({ min: new Date(2024, 0, 1), max: new Date(2040, 0, 1), noInvalidDate: true });
const localeArbitrary = fc.constantFrom('en-US', 'en-GB', 'zh-Hans', '');

describe('arbitrary text', () => {
  it('always gives a schema-valid item', () => {
    const property = fc.property(textArbitrary, nowArbitrary, localeArbitrary, (text, now, locale) => {
      const item = parseUtterance(text, now, locale);

      expect(recognizedItemSchema.parse(item)).toEqual(item);
    });

    fc.assert(property, FUZZ_OPTIONS);
  });

  it('always gives ordered, disjoint timing ranges inside the text', () => {
    const property = fc.property(textArbitrary, (text) => {
      const ranges = findTimingRanges(text, REFERENCE_TIME, 'en-US');
      const bounds = [0, ...ranges.flatMap(({ start, end }) => [start, end]), text.length];

      expect(bounds).toEqual([...bounds].sort((a, b) => a - b));
    });

    fc.assert(property, FUZZ_OPTIONS);
  });

  // Exponential backtracking would not finish on these inputs.
  it('finishes on each token repeated up to the length limit', () => {
    const texts = TOKENS.map((token) => 'remind me '.padEnd(MAX_UTTERANCE_LENGTH, `${token} `));

    const items = texts.map((text) => parseUtterance(text, REFERENCE_TIME, 'en-US'));

    expect(items.filter((item) => !recognizedItemSchema.safeParse(item).success)).toEqual([]);
  });

  it.each([
    [MAX_UTTERANCE_LENGTH, 'countdown'],
    [MAX_UTTERANCE_LENGTH + 1, 'none'],
  ])('reads a request of %d characters as %s', (length, kind) => {
    expect(parseUtterance('timer for 5 minutes'.padEnd(length), REFERENCE_TIME, 'en-US').kind).toBe(kind);
  });
});
