export interface Reading {
  text: string;
  /** Mean probability of the characters, from 0 to 1. */
  confidence: number;
  /** Probability of the least certain digit, or 1 when there is none. */
  digitConfidence: number;
}

interface Character {
  text: string;
  probability: number;
  /** The blank and space steps between the previous character and this one. */
  gapSteps: Float32Array[];
}

const BLANK_INDEX = 0;
// The model was trained mostly on Chinese and seldom ranks a space first, even between English words.
const SPACE_THRESHOLD = 0.1;
// The same holds for the two small dots between the digits of a display.
const COLON_THRESHOLD = 0.1;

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

function decodeCharacters(probabilities: Float32Array, alphabet: string[]): Character[] {
  const characters: Character[] = [];
  let gapSteps: Float32Array[] = [];
  let previousIndex = BLANK_INDEX;
  for (let offset = 0; offset < probabilities.length; offset += alphabet.length) {
    const step = probabilities.subarray(offset, offset + alphabet.length);
    const index = findMostProbableIndex(step);
    const text = alphabet[index]?.trim();
    if (!text) {
      gapSteps.push(step);
    } else if (index !== previousIndex) {
      characters.push({ text, probability: step[index] ?? 0, gapSteps });
      gapSteps = [];
    }
    previousIndex = index;
  }
  return characters;
}

function isDigit({ text }: Character): boolean {
  return /\d/.test(text);
}

/** Greedy CTC decoding. `alphabet` starts with the blank, an empty string. */
export function decodeCtc(probabilities: Float32Array, alphabet: string[]): Reading {
  const spaceIndex = alphabet.lastIndexOf(' ');
  const colonIndex = alphabet.indexOf(':');

  function getSeparator(previous: Character | undefined, character: Character): string {
    if (!previous) return '';
    // English always has a space here, and the model often misses it beside the narrow comma.
    if (/[,，]/.test(previous.text) && /[a-z]/i.test(character.text)) return ' ';
    const hasInGap = (index: number, threshold: number): boolean =>
      character.gapSteps.some((step) => (step[index] ?? 0) > threshold);
    if (isDigit(previous) && isDigit(character) && hasInGap(colonIndex, COLON_THRESHOLD)) return ':';
    return hasInGap(spaceIndex, SPACE_THRESHOLD) ? ' ' : '';
  }

  const characters = decodeCharacters(probabilities, alphabet);
  return {
    text: characters
      .map((character, index) => getSeparator(characters[index - 1], character) + character.text)
      .join(''),
    confidence: characters.reduce((sum, { probability }) => sum + probability / characters.length, 0),
    digitConfidence: Math.min(1, ...characters.filter(isDigit).map(({ probability }) => probability)),
  };
}
