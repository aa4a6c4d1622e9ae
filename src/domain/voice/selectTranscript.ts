import { interpretUtterance } from '../utterance/interpretUtterance';
import { parseUtterance } from '../utterance/parseUtterance';

// The start of one word is sometimes heard as two.
const MAX_STRAY_WORD_COUNT = 2;

function isFollowedByStrayWords(partialText: string, finalText: string): boolean {
  const addedWordCount = finalText.split(' ').length - partialText.split(' ').length;
  return finalText.startsWith(`${partialText} `) && addedWordCount <= MAX_STRAY_WORD_COUNT;
}

/**
 * The screen shows "10 min" as soon as "set a timer for ten" is said. A user who releases then cuts off
 * the next word, and the final text is "set a timer for ten they". Returns the partial text when only
 * such an ending keeps the final text from being a request, and otherwise the final text.
 */
export function selectTranscript(
  partialTexts: readonly string[],
  finalText: string,
  now: Date,
  locale: string,
): string {
  const isRequest = (text: string): boolean => parseUtterance(text, now, locale).kind !== 'none';
  if (isRequest(finalText) || interpretUtterance(finalText, now, locale).intent === 'nonRequest')
    return finalText;
  return partialTexts.find((text) => isFollowedByStrayWords(text, finalText) && isRequest(text)) ?? finalText;
}
