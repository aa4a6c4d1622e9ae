import assert from 'node:assert/strict';
import { it } from 'node:test';
import { rotatePoint } from '../geometry';
import { layOutPage } from '../layOutPage';

const IMAGE_SIZE = { width: 1000, height: 1000 };

function buildReading(text, x, y, { angle = 0, confidence = 1 } = {}) {
  return {
    text,
    confidence,
    region: { center: rotatePoint({ x, y }, angle), width: 100, height: 20, angle },
  };
}

it('orders the lines of a tilted page by row, then from the left', () => {
  const readings = [
    ['Gate', 300, 140],
    ['26 Feb', 700, 100],
    ['Due', 300, 100],
  ].map((cell) => buildReading(...cell, { angle: 0.3 }));

  const { lines } = layOutPage(readings, IMAGE_SIZE);

  assert.deepEqual(
    lines.map(({ text }) => text),
    ['Due', '26 Feb', 'Gate'],
  );
  assert.equal(lines[0].box.top, lines[1].box.top);
});

it('gives a crosswise line a tall box', () => {
  const [{ box }] = layOutPage([buildReading('EXP', 300, -300, { angle: Math.PI / 2 })], IMAGE_SIZE).lines;

  assert.deepEqual(box, { left: 290, top: 250, width: 20, height: 100 });
});

it('omits an illegible line', () => {
  assert.deepEqual(layOutPage([buildReading('wRO', 300, 100, { confidence: 0.4 })], IMAGE_SIZE).lines, []);
});
