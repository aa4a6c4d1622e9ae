import { interpretUtterance } from './interpretUtterance';
import { getSourceRange, type TextRange } from './normalizeText';

/**
 * Returns the ranges of `text` that `parseUtterance` reads as the date, time, repeat or duration. They are in
 * order and do not overlap. A question or a cancellation has none.
 */
export function findTimingRanges(text: string, now: Date, locale: string): TextRange[] {
  const { normalized, phrases, intent } = interpretUtterance(text, now, locale);
  if (intent === 'nonRequest') {
    return [];
  }
  return phrases.map((phrase) => getSourceRange(normalized, phrase)).sort((a, b) => a.start - b.start);
}
