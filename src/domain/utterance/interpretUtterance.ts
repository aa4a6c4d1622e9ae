import { classifyIntent, type Intent } from './classifyIntent';
import { MAX_UTTERANCE_LENGTH, normalizeText, type NormalizedText } from './normalizeText';
import { MASK } from './patterns';
import { maskRanges, scanTimingPhrases } from './timing/scanTimingPhrases';
import { selectTiming, type TimingSelection } from './timing/selectTiming';
import type { TimingPhrase } from './timing/Timing';

export interface Interpretation extends TimingSelection {
  normalized: NormalizedText;
  /** The normalized text with one mask character for each selected phrase. */
  maskedText: string;
  intent: Intent;
  isCountdown: boolean;
}

const MASK_RUN = new RegExp(`${MASK}+`, 'g');

function maskPhrases(text: string, phrases: TimingPhrase[]): string {
  return maskRanges(text, phrases).replace(MASK_RUN, MASK);
}

/** Leaves a leading "to" unmasked, because "move it to 5" changes an item and "move it at 5" is a task. */
function excludeLeadingTo(phrase: TimingPhrase, text: string): TimingPhrase {
  const preposition = /^to /i.exec(text.slice(phrase.start))?.[0] ?? '';
  return { ...phrase, start: phrase.start + preposition.length };
}

function findCountdownPhrase(
  phrases: TimingPhrase[],
  intent: Intent,
  maskedText: string,
): TimingPhrase | undefined {
  const durationPhrases = phrases.filter(({ timing }) => timing.durationSec !== undefined);
  if (intent === 'timer') {
    // In "a timer for 5 minutes in 2 hours", the delay is not the length.
    return durationPhrases.find(({ timing }) => !timing.clock) ?? durationPhrases[0];
  }
  if (durationPhrases.length < phrases.length) {
    return undefined;
  }
  const delayPhrase = durationPhrases.find(({ timing }) => timing.clock);
  if (delayPhrase) {
    // A reminder's time has no seconds, and "in 10 minutes" alone has no subject to remind of.
    const hasSeconds = (delayPhrase.timing.durationSec ?? 0) % 60 !== 0;
    return hasSeconds || maskedText === MASK ? delayPhrase : undefined;
  }
  return intent === 'reminder' ? undefined : durationPhrases[0];
}

function selectCountdown(phrase: TimingPhrase, phraseCount: number): TimingSelection {
  const isUncertain = phrase.uncertainField !== undefined || phraseCount > 1;
  return { timing: phrase.timing, phrases: [phrase], uncertainFields: isUncertain ? ['durationSec'] : [] };
}

/** Decides the intent, and which timing phrases serve it. Text over the length limit is read as empty. */
export function interpretUtterance(text: string, now: Date, locale: string): Interpretation {
  const normalized = normalizeText(text.length > MAX_UTTERANCE_LENGTH ? '' : text);
  const phrases = scanTimingPhrases(normalized.text, now, locale);
  const fullyMaskedText = maskPhrases(
    normalized.text,
    phrases.map((phrase) => excludeLeadingTo(phrase, normalized.text)),
  );
  const intent = classifyIntent(fullyMaskedText);
  const countdownPhrase = findCountdownPhrase(phrases, intent, fullyMaskedText);
  const selection = countdownPhrase
    ? selectCountdown(countdownPhrase, phrases.length)
    : selectTiming(phrases, normalized.text);
  return {
    ...selection,
    normalized,
    maskedText: maskPhrases(normalized.text, selection.phrases),
    intent,
    isCountdown: countdownPhrase !== undefined,
  };
}
