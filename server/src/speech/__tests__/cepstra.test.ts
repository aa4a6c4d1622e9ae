import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { estimateCepstralMean, findSpeechStartIndex } from '../sphinx/cepstra';

const DIGITAL_SILENCE = -46;

function buildFrames(frameCount, ...coefficients) {
  return Array(frameCount).fill(Float32Array.from(coefficients));
}

describe('findSpeechStartIndex', () => {
  it('starts 200 ms before the energy rises', () => {
    assert.equal(findSpeechStartIndex([...buildFrames(100, 15), ...buildFrames(10, 65)]), 80);
  });

  it('starts at 0 when the recording opens in speech', () => {
    assert.equal(findSpeechStartIndex([...buildFrames(10, 70), ...buildFrames(10, 40)]), 0);
  });

  const framesWithoutSpeech = {
    'no frames': [],
    'loud steady noise': [...buildFrames(50, 55), ...buildFrames(50, 48)],
    'noise after digital silence': [...buildFrames(50, DIGITAL_SILENCE), ...buildFrames(50, 30)],
    'noise whose first frame overshoots': [...buildFrames(1, 64), ...buildFrames(50, 30)],
  };
  for (const [description, frames] of Object.entries(framesWithoutSpeech)) {
    it(`finds no speech in ${description}`, () => {
      assert.equal(findSpeechStartIndex(frames), undefined);
    });
  }
});

describe('estimateCepstralMean', () => {
  it('moves most of the way from the prior to the audio within a second', () => {
    assert.deepEqual(estimateCepstralMean(buildFrames(90, 20, 10), [40, 0]), [22, 9]);
  });

  it('ignores digital silence', () => {
    assert.deepEqual(estimateCepstralMean(buildFrames(90, DIGITAL_SILENCE, 0), [40, 1]), [40, 1]);
  });
});
