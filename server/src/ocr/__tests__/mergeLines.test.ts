import assert from 'node:assert/strict';
import { it } from 'node:test';
import { isRegionRead, mergeLines } from '../mergeLines';

function buildLine(text, confidence, { x = 100, y = 100, width = 200, height = 20 } = {}) {
  return { text, confidence, region: { center: { x, y }, width, height, angle: 0 } };
}

const mergeTexts = (lines, newLines) => mergeLines(lines, newLines).map(({ text }) => text);

it('adds a line that overlaps none', () => {
  assert.deepEqual(mergeTexts([buildLine('Milk', 1)], [buildLine('EXP', 0.9, { y: 200 })]), ['Milk', 'EXP']);
});

it('replaces fragments with their whole line', () => {
  const fragments = [buildLine('EX', 0.9, { x: 20, width: 40 }), buildLine('27', 0.9, { x: 180, width: 40 })];

  assert.deepEqual(mergeTexts(fragments, [buildLine('EXP 05/27', 0.9)]), ['EXP 05/27']);
});

it('replaces two joined lines with the separate ones', () => {
  const newLines = [buildLine('EXP 05/27', 0.9, { y: 88 }), buildLine('L12', 0.9, { y: 112 })];

  assert.deepEqual(mergeTexts([buildLine('EXB 0527', 0.8, { height: 50 })], newLines), ['EXP 05/27', 'L12']);
});

it('keeps a legible line over a longer illegible one', () => {
  assert.deepEqual(mergeTexts([buildLine('05/27', 0.99)], [buildLine('tatood s3 ada', 0.55)]), ['05/27']);
});

it('counts a region as unread when only part of it has a reliable reading', () => {
  const lines = [buildLine('EXP', 0.99, { width: 60 })];

  assert.deepEqual(
    [60, 200].map((width) => isRegionRead(lines, { ...lines[0].region, width })),
    [true, false],
  );
});
