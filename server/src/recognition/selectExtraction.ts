import { ApiError } from '../ApiError';
import type { Extraction } from '../extraction/extractItems';
import type { TextPage } from '../ocr/TextLine';

// On the scale of SceneMatch.score: a labelled value alone, and one with supporting vocabulary.
const LABELLED_SCORE = 0.6;
const SUPPORTED_SCORE = 0.8;
// `time` and `hours` are left out: they are flagged when they are inferred, not when they are faint.
const NUMERIC_FIELDS = ['date', 'code', 'durationSec'];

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

/** Whether the score is high and the values that are read from digits are certain. */
export function isSupported({ score, response }: Extraction): boolean {
  return (
    score >= SUPPORTED_SCORE && !response.uncertainFields?.some((field) => NUMERIC_FIELDS.includes(field))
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
