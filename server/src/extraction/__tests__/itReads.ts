import assert from 'node:assert/strict';
import { it } from 'node:test';
import { extractLayout } from './buildPage';

/**
 * Declares a test that `layout`, captured on Wednesday 2027-03-10 at 10:00, gives a reminder with the
 * `expected` fields and no flag other than those in `expected.uncertainFields`.
 */
export function itReads(title: string, locale: string, layout: string, expected: Record<string, unknown>) {
  it(`reads ${title}`, () => {
    const { kind, fields, uncertainFields } = extractLayout(layout, locale);

    const actual: Record<string, unknown> = { ...fields, kind, uncertainFields };
    const expectedValues = { kind: 'reminder', uncertainFields: undefined, ...expected };
    const actualValues = Object.fromEntries(Object.keys(expectedValues).map((key) => [key, actual[key]]));
    assert.deepEqual(actualValues, expectedValues);
  });
}
