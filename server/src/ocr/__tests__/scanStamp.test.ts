import assert from 'node:assert/strict';
import { it } from 'node:test';
import { scanStamp } from '../scanStamp';

const IMAGE = { data: new Uint8Array(3 * 400 * 400), width: 400, height: 400 };
const REGION = { center: { x: 200, y: 200 }, width: 120, height: 20, angle: 0 };

async function detectNothing() {
  return [];
}

function scanLine(text, confidence, region = REGION) {
  return scanStamp(detectNothing, IMAGE, [{ text, confidence, digitConfidence: confidence, region }]);
}

it('scans the surroundings of illegible digits, stretched in height', async () => {
  const { image } = await scanLine('8183838', 0.7);

  assert.deepEqual([image.width, image.height], [162, 99]);
});

it('turns a vertical stamp to horizontal', async () => {
  const { image } = await scanLine('8183838', 0.7, { ...REGION, angle: Math.PI / 2 });

  assert.ok(image.width > image.height);
});

it('does not scan legible digits again', async () => {
  assert.equal(await scanLine('01/02/2028', 0.98), undefined);
});

it('does not scan illegible letters again', async () => {
  assert.equal(await scanLine('Tradiono', 0.7), undefined);
});
