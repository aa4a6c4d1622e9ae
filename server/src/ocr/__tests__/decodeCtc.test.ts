import assert from 'node:assert/strict';
import { it } from 'node:test';
import { decodeCtc } from '../decodeCtc';

const ALPHABET = ['', 'a', 'b', '1', '2', ':', ',', ' '];

/** Each step maps characters to probabilities; the blank takes the remainder. */
function decodeSteps(...steps) {
  const probabilities = steps.flatMap((step) => {
    const blank = 1 - Object.values(step).reduce((sum, probability) => sum + probability, 0);
    return ALPHABET.map((character) => (character ? (step[character] ?? 0) : blank));
  });
  return decodeCtc(Float32Array.from(probabilities), ALPHABET);
}

it('collapses a repeated character unless a blank separates it', () => {
  assert.equal(decodeSteps({ a: 1 }, { a: 1 }, {}, { a: 1 }).text, 'aa');
});

it('inserts a space that ranks below the blank', () => {
  assert.equal(decodeSteps({ a: 1 }, { ' ': 0.2 }, { b: 1 }).text, 'a b');
});

it('inserts no space at either end', () => {
  assert.equal(decodeSteps({ ' ': 1 }, { a: 1 }, { ' ': 1 }).text, 'a');
});

it('inserts a faint colon only between digits', () => {
  assert.equal(decodeSteps({ 1: 1 }, { ':': 0.2 }, { 2: 1 }, { ':': 0.2 }, { a: 1 }).text, '1:2a');
});

it('reports the mean confidence and the least certain digit', () => {
  assert.deepEqual(decodeSteps({ a: 0.625 }, { 1: 0.75 }, { 2: 1 }, { b: 1 }), {
    text: 'a12b',
    confidence: 0.84375,
    digitConfidence: 0.75,
  });
});

it('inserts a space after a comma before a letter, and not before a digit', () => {
  assert.equal(decodeSteps({ 1: 1 }, { ',': 1 }, { 2: 1 }, { ',': 1 }, { a: 1 }).text, '1,2, a');
});
