import assert from 'node:assert/strict';
import { it } from 'node:test';
import { limitRegions } from '../limitRegions';

const buildRegions = (count, width) => Array.from({ length: count }, () => ({ width, height: 20 }));

it('keeps every line of an ordinary page, in order', () => {
  const regions = [...buildRegions(20, 600), ...buildRegions(40, 100)];

  assert.deepEqual(limitRegions(regions), regions);
});

it('drops long lines of a dense page and keeps the short ones', () => {
  const labels = buildRegions(20, 100);

  assert.deepEqual(limitRegions([...buildRegions(80, 1000), ...labels]), [
    ...buildRegions(16, 1000),
    ...labels,
  ]);
});

it('keeps at most 300 regions', () => {
  assert.equal(limitRegions(buildRegions(500, 20)).length, 300);
});
