import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { buildPage } from '../../__tests__/buildPage';
import extractPlace from '../../scenes/place';

const FRAGMENTS =
  'Mon|Fri|Sunday|daily|周一|至|六|-|to|9|12|24|0|5:30|00|am|pm|noon|midnight|下午|点半|closed| |  |\n'.split(
    '|',
  );
const TIME = '(?:(?:[01]\\d|2[0-3]):[0-5]\\d)';
const RANGE = `${TIME}–(?:${TIME}|24:00)`;
const DAY = '(?:Mon|Tue|Wed|Thu|Fri|Sat|Sun)';
const PART = new RegExp(`^${DAY}(?:–${DAY})? (?:closed|${RANGE}(?:, ${RANGE})*)$`);

it('gives hours in the stored form, or none, for any sequence of schedule words', () => {
  const layouts = fc.array(fc.constantFrom(...FRAGMENTS), { minLength: 10, maxLength: 40 });

  fc.assert(
    fc.property(layouts, (fragments) => {
      const hours = extractPlace(buildPage(`Opening hours\n${fragments.join('')}`))?.items[0].fields.hours;

      for (const part of hours?.split('; ') ?? []) assert.match(part, PART);
    }),
    { seed: 5, numRuns: 1000 },
  );
});
