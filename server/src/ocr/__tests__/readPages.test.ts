import assert from 'node:assert/strict';
import { it } from 'node:test';
import { readPages } from '../readPages';

const IMAGE = { data: new Uint8Array(3 * 400 * 400), width: 400, height: 400 };
// The fake recogniser tells the lines apart by their width.
const READINGS_BY_WIDTH = {
  300: { text: 'Gas bill', confidence: 0.99, digitConfidence: 1 },
  200: { text: 'Due 10/03/2027', confidence: 0.88, digitConfidence: 0.6 },
  100: { text: 'Tel 0123', confidence: 0.88, digitConfidence: 0.6 },
};
const REGIONS = Object.keys(READINGS_BY_WIDTH).map((width, index) => ({
  center: { x: 200, y: 100 * (index + 1) },
  width: Number(width),
  height: 20,
  angle: 0,
}));

async function listRereadTexts(getSupportedResult) {
  const rereadTexts = new Set();
  const tasks = {
    decodeImage: () => IMAGE,
    detectRegions: () => REGIONS,
    readRegion(_image, { width }, { strokeGrowth }) {
      if (strokeGrowth) rereadTexts.add(READINGS_BY_WIDTH[width].text);
      return READINGS_BY_WIDTH[width];
    },
  };
  await readPages(async (name, ...args) => tasks[name](...args), new Uint8Array(), getSupportedResult).next();
  return [...rereadTexts];
}

it('reads every doubtful number again while the result is unsupported', async () => {
  assert.deepEqual(await listRereadTexts(() => undefined), ['Due 10/03/2027', 'Tel 0123']);
});

it('reads again only the doubtful number that affects a supported result', async () => {
  const getDueDate = ({ lines }) => ({ due: lines.find(({ text }) => text.startsWith('Due'))?.text });

  assert.deepEqual(await listRereadTexts(getDueDate), ['Due 10/03/2027']);
});
