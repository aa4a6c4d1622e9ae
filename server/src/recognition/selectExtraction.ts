import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '../ApiError';
import type { Extraction } from '../extraction/extractItems';
import type { TextPage } from '../ocr/TextLine';

// On the scale of SceneMatch.score: a labelled value alone, and one with supporting vocabulary.
const LABELLED_SCORE = 0.6;
const SUPPORTED_SCORE = 0.8;

function countUncertainFields({ response }: Extraction): number {
  return response.uncertainFields?.length ?? 0;
}

function isSettled(extraction: Extraction): boolean {
  return extraction.score >= (countUncertainFields(extraction) > 0 ? SUPPORTED_SCORE : LABELLED_SCORE);
}

function isBetter(candidate: Extraction, best: Extraction): boolean {
  return candidate.score === best.score
    ? countUncertainFields(candidate) < countUncertainFields(best)
    : candidate.score > best.score;
}

/** Whether the result is well supported, has no doubt, and is the same without the page's doubtful lines. */
export function isConclusive(
  page: TextPage,
  reliablePage: TextPage,
  extract: (page: TextPage) => Extraction,
): boolean {
  const extraction = extract(page);
  return (
    extraction.score >= SUPPORTED_SCORE &&
    countUncertainFields(extraction) === 0 &&
    isDeepStrictEqual(extraction.response, extract(reliablePage).response)
  );
}

/** Returns the best extraction of `pages`, and requests no further page once it is settled. */
export async function selectExtraction(
  pages: AsyncIterable<TextPage>,
  extract: (page: TextPage) => Extraction,
): Promise<Extraction> {
  let best: Extraction | undefined;
  try {
    for await (const page of pages) {
      const candidate = extract(page);
      if (!best || isBetter(candidate, best)) best = candidate;
      if (isSettled(best)) break;
    }
  } catch (error) {
    // An item from an earlier pass is worth more to the user than a timeout.
    const isTimeout = error instanceof ApiError && error.code === 'busy';
    if (!isTimeout || !best?.score) throw error;
  }
  if (!best) throw new RangeError('pages must not be empty');
  return best;
}
