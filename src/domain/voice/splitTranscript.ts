import { findTimingRanges } from '../utterance/findTimingRanges';

interface TranscriptSegment {
  text: string;
  /** The segment is read as a date, time, repeat or duration. */
  isTiming: boolean;
}

/** Splits `text` at the edges of its timing phrases. The segments concatenate to `text`. */
export function splitTranscript(text: string, now: Date, locale: string): TranscriptSegment[] {
  const edges = [0, ...findTimingRanges(text, now, locale).flatMap(({ start, end }) => [start, end])];
  return edges
    .map((edge, index) => ({ text: text.slice(edge, edges[index + 1]), isTiming: index % 2 === 1 }))
    .filter((segment) => segment.text !== '');
}
