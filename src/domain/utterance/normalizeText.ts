import { listMatches } from '@snapdue/common/listMatches';
import { REWRITE_RULES, type RewriteRule } from './keywords/rewriteRules';

/** Sixty seconds of fast speech is about 1,000 characters. Longer text is not parsed. */
export const MAX_UTTERANCE_LENGTH = 1000;

export interface TextRange {
  start: number;
  /** Exclusive. */
  end: number;
}

export interface NormalizedText {
  text: string;
  /** For each character of `text`, the range of the original text that it came from. */
  sourceRanges: TextRange[];
}

/** Returns the range of the original text that `range` of the normalized text came from. */
export function getSourceRange({ sourceRanges }: NormalizedText, range: TextRange): TextRange {
  return { start: sourceRanges[range.start]?.start ?? 0, end: sourceRanges[range.end - 1]?.end ?? 0 };
}

function applyRule(input: NormalizedText, { regex, replacement }: RewriteRule): NormalizedText {
  const matches = listMatches(input.text, regex);
  if (matches.length === 0) {
    return input;
  }
  const sourceRanges = [...input.sourceRanges];
  // Last match first, so that the indices of earlier matches stay valid.
  for (const { index, 0: matchedText } of matches.reverse()) {
    const sourceRange = getSourceRange(input, { start: index, end: index + matchedText.length });
    sourceRanges.splice(index, matchedText.length, ...Array.from(replacement, () => sourceRange));
  }
  return { text: input.text.replace(regex, replacement), sourceRanges };
}

/** Gives typed and transcribed text one spelling: "6 p.m." and "6 p m" both become "6 pm". */
export function normalizeText(text: string): NormalizedText {
  const sourceRanges = Array.from({ length: text.length }, (_, index) => ({ start: index, end: index + 1 }));
  return REWRITE_RULES.reduce(applyRule, { text, sourceRanges });
}
