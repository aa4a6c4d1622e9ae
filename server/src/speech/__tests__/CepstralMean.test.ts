import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { CepstralMean } from '../sphinx/CepstralMean';

function normalizeAfter(addedFrames, frame) {
  const mean = new CepstralMean([40, 0]);
  for (const addedFrame of addedFrames) mean.add(Float32Array.from(addedFrame));
  const result = Float32Array.from(frame);
  mean.subtractFrom(result);
  return [...result];
}

describe('CepstralMean', () => {
  it('subtracts the prior mean before any audio', () => {
    assert.deepEqual(normalizeAfter([], [50, 2]), [10, 2]);
  });

  it('moves most of the way to the mean of the audio within a second', () => {
    assert.deepEqual(normalizeAfter(Array(90).fill([20, 10]), [22, 9]), [0, 0]);
  });

  it('ignores digital silence', () => {
    assert.deepEqual(normalizeAfter(Array(90).fill([-46, 0]), [50, 2]), [10, 2]);
  });
});
