import assert from 'node:assert/strict';
import { it } from 'node:test';
import { isDisplayLine, selectDisplayReading } from '../displayReadings';

const buildLine = (text, height) => ({ text, region: { height } });
const selectFrom = (...readings) =>
  selectDisplayReading(readings.map(([text, confidence]) => ({ text, confidence })));

it('takes a time that is taller than the captions for a display', () => {
  const lines = [buildLine('1:25', 90), buildLine('Spin', 30), buildLine('Rinse', 30)];

  assert.equal(isDisplayLine(lines[0], lines), true);
});

it('does not take a time in ordinary print for a display', () => {
  const lines = [buildLine('12:30', 32), buildLine('Departs', 30), buildLine('Gate', 30)];

  assert.equal(isDisplayLine(lines[0], lines), false);
});

it('does not take a decimal for a display', () => {
  const lines = [buildLine('7.5', 90), buildLine('kg', 30)];

  assert.equal(isDisplayLine(lines[0], lines), false);
});

it('prefers two agreeing readings to a more confident one', () => {
  assert.equal(selectFrom(['8:39', 0.99], ['1:39', 0.9], ['1: 39', 0.92]).text, '1:39');
});

it('ignores a reading with an extra digit', () => {
  assert.equal(selectFrom(['09:518', 0.99], ['09:58', 0.9]).text, '09:58');
});

it('prefers a time to its last two digits', () => {
  assert.equal(selectFrom(['13', 0.99], ['1:13', 0.9]).text, '1:13');
});

it('lowers the confidence when no two readings agree', () => {
  assert.ok(selectFrom(['2:39', 0.98], ['2:34', 0.97]).confidence < 0.8);
});

it('lowers the confidence when only one reading is legible, and not certain', () => {
  assert.ok(selectFrom(['14', 0.5], ['14', 0.9]).confidence < 0.8);
});

it('does not take a decimal for two digits', () => {
  assert.equal(selectFrom(['1.5', 0.99], ['1.5', 0.99]), undefined);
});

it('selects nothing when no reading is a time or two digits', () => {
  assert.equal(selectFrom(['2:98', 0.99], ['2', 0.99]), undefined);
});
