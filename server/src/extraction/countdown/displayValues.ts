import { findDurationPhrases } from '@snapdue/common/durationPhrases';
import { normalizeDurations } from './durations';

/** What a line of a display shows. `pair` is two numbers whose units the line does not give. */
export type DisplayValue =
  | { type: 'duration'; durationSec: number }
  | { type: 'pair'; leading: number; trailing: number; hasColon: boolean }
  | { type: 'number'; value: number };

const SEGMENT_DIGITS: Record<string, string> = {
  O: '0',
  o: '0',
  D: '0',
  I: '1',
  l: '1',
  '|': '1',
  Z: '2',
  H: '4',
  Y: '4',
  S: '5',
  b: '6',
  B: '8',
};
const SEGMENT = `[\\d${Object.keys(SEGMENT_DIGITS).join('')}]`;
// "I:2S", "H7": letters that OCR reads for seven-segment digits
const MISREAD_SEGMENTS = new RegExp(`^(?=.*\\d)(?:${SEGMENT}{1,2}[:.]${SEGMENT}{2}|${SEGMENT}\\d)$`);
// "1:25", "01:25:30", "1.25", "1 25", "125", ":45", "1:25 h"
const DIGIT_GROUPS = /^(\d{0,2})( ?[:;] ?|[.,' -]|)([0-5]\d)(?::([0-5]\d))?(?: ?(?:h|hrs?|min))?$/i;
// A seven-segment 1 leaves the left of its cell dark: "2:2 1", "6 1"
const SPACE_BEFORE_ONE = /(?<=^\d|: ?\d) (?=1$)/;
const NOISE = /^[^\p{L}\d:|$£€¥+-]{1,3}|[^\p{L}\d°%]{1,3}$/gu;

/** True for a box that holds one or two characters of a display: "25", "1:", "H". */
export function isDisplayFragment(text: string): boolean {
  return new RegExp(`^:?${SEGMENT}{1,2}:?$|^:$`).test(text);
}

/** Parses a text that holds nothing but the value of a display. */
export function parseDisplayValue(rawText: string): DisplayValue | undefined {
  const trimmedText = rawText.replace(NOISE, '').replace(SPACE_BEFORE_ONE, '');
  const text = MISREAD_SEGMENTS.test(trimmedText)
    ? trimmedText.replace(/\D/g, (letter) => SEGMENT_DIGITS[letter] ?? letter)
    : trimmedText;
  if (/^\d{1,2}$/.test(text)) return { type: 'number', value: Number(text) };

  const [, leading = '', separator = '', trailing, seconds] = DIGIT_GROUPS.exec(text) ?? [];
  const hasColon = /[:;]/.test(separator);
  if (seconds)
    return {
      type: 'duration',
      durationSec: Number(leading) * 3600 + Number(trailing) * 60 + Number(seconds),
    };
  if (trailing && (hasColon || /\d$/.test(text))) {
    return { type: 'pair', leading: Number(leading), trailing: Number(trailing), hasColon };
  }

  const phraseText = normalizeDurations(text).trim();
  const [phrase] = findDurationPhrases(phraseText);
  const isWholeText = phrase?.start === 0 && phrase.end === phraseText.length && !phrase.isApproximate;
  return isWholeText ? { type: 'duration', durationSec: phrase.durationSec } : undefined;
}
