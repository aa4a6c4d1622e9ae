import { computeLevel } from '../computeLevel';

it.each([
  ['an empty buffer', [], 0],
  ['digital silence', [0, 0], 0],
  ['noise below -60 dBFS', [10, -10], 0],
  ['speech at -40 dBFS', [328, -328], 0.5],
  ['clipped audio', [32_767, -32_768], 1],
])('measures %s', (_, samples, expected) => {
  expect(computeLevel(Int16Array.from(samples))).toBeCloseTo(expected);
});
