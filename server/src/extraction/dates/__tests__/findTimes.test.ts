import assert from 'node:assert/strict';
import { it } from 'node:test';
import { findTimes } from '../findTimes';

const EXPECTED_TIMES: Record<string, string[]> = {
  '15:30:12': ['15:30'],
  '3:30 p.m.': ['15:30'],
  '3.30pm': ['15:30'],
  '330P': ['15:30'],
  '15h30': ['15:30'],
  '1530 hrs': ['15:30'],
  '12am': ['00:00'],
  '12:15 PM': ['12:15'],
  '1lam': ['11:00'],
  '11:3o': ['11:30'],
  '11:00-1:00 pm': ['11:00', '13:00'],
  下午三点半: ['15:30'],
  中午12点: ['12:00'],
  '晚上8:05': ['20:05'],
  '2027-04-1508:00': ['08:00'],
  '25:61': [],
  '$12.30': [],
  '15 April 2027': [],
};

for (const [text, expectedTimes] of Object.entries(EXPECTED_TIMES)) {
  it(`reads "${text}" as [${expectedTimes.join(', ')}]`, () => {
    assert.deepEqual(
      findTimes(text).map(({ time }) => time),
      expectedTimes,
    );
  });
}
