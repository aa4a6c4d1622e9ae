export interface Reading {
  text: string;
  /** Mean probability of the characters, from 0 to 1. */
  confidence: number;
}

const BLANK_INDEX = 0;
// The model was trained mostly on Chinese and seldom ranks a space first, even between English words.
const SPACE_THRESHOLD = 0.1;

function findMostProbableIndex(step: Float32Array): number {
  let bestIndex = 0;
  let bestProbability = 0;
  // The probabilities sum to 1, so one above 0.5 ends the search.
  for (let index = 0; index < step.length && bestProbability <= 0.5; index++) {
    const probability = step[index] ?? 0;
    if (probability > bestProbability) [bestIndex, bestProbability] = [index, probability];
  }
  return bestIndex;
}

/** Greedy CTC decoding. `alphabet` starts with the blank and ends with the space. */
export function decodeCtc(probabilities: Float32Array, alphabet: string[]): Reading {
  const spaceIndex = alphabet.length - 1;
  let text = '';
  let characterCount = 0;
  let probabilitySum = 0;
  let previousIndex = BLANK_INDEX;
  let hasPendingSpace = false;

  for (let offset = 0; offset < probabilities.length; offset += alphabet.length) {
    const step = probabilities.subarray(offset, offset + alphabet.length);
    const index = findMostProbableIndex(step);
    if (index === BLANK_INDEX || index === spaceIndex) {
      hasPendingSpace ||= index === spaceIndex || (step[spaceIndex] ?? 0) > SPACE_THRESHOLD;
    } else if (index !== previousIndex) {
      text += `${hasPendingSpace && text ? ' ' : ''}${alphabet[index]}`;
      characterCount++;
      probabilitySum += step[index] ?? 0;
      hasPendingSpace = false;
    }
    previousIndex = index;
  }
  return { text, confidence: characterCount > 0 ? probabilitySum / characterCount : 0 };
}
