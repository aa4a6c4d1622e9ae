import { matchAny } from '../patterns';
import type { Timing, TimingPhrase, UncertainField } from './Timing';

export interface TimingSelection {
  timing: Timing;
  /** The phrases that are not part of the subject. */
  phrases: TimingPhrase[];
  uncertainFields: UncertainField[];
}

type MarkedPhrase = TimingPhrase & { isCorrection?: boolean };

const EXCLUSIVE_KEYS: [key: keyof Timing, field: UncertainField][] = [
  ['date', 'date'],
  ['clock', 'time'],
  ['repeat', 'repeat'],
];

const DETERMINER_BEFORE = /\b(?:my|the|our|his|her|their|an?) $/i;
const CORRECTION_WORD = matchAny('no, wait, sorry, actually, i meant?, rather, make (?:that|it)');
const PAUSE = '[ ,.!…–—-]+';
// ", oh no wait, "
const CORRECTION = new RegExp(`^${PAUSE}(?:(?:(?:oh|or) )?${CORRECTION_WORD}${PAUSE})+$`, 'i');
const REQUEST_BEFORE = /\b(?:remind me|reminders?|alarms?),? $/i;

/** Extends each phrase that corrects the one directly before it to include the words of the correction. */
function markCorrections(phrases: TimingPhrase[], text: string): MarkedPhrase[] {
  return phrases.map((phrase, index) => {
    const previous = phrases[index - 1];
    return previous && CORRECTION.test(text.slice(previous.end, phrase.start))
      ? { ...phrase, start: previous.end + 1, isCorrection: true }
      : phrase;
  });
}

/** Ranks how likely the phrase says when to remind, rather than describing the subject. */
function rankPhrase({ start, end, isWeak, isCorrection }: MarkedPhrase, text: string): number {
  const textBefore = text.slice(0, start);
  const phraseText = text.slice(start, end);
  if (isCorrection) {
    return 4;
  }
  if (REQUEST_BEFORE.test(textBefore)) {
    return 3;
  }
  // "my 3pm call", "friday's class", "tickets for saturday"
  if (DETERMINER_BEFORE.test(textBefore) || /'s$|^for /i.test(phraseText)) {
    return 0;
  }
  return isWeak ? 1 : 2;
}

function findConflict(selected: Timing, candidate: Timing): UncertainField | undefined {
  return EXCLUSIVE_KEYS.find(
    ([key]) =>
      selected[key] && candidate[key] && JSON.stringify(selected[key]) !== JSON.stringify(candidate[key]),
  )?.[1];
}

/**
 * Combines the phrases into one reminder timing. Of two phrases that disagree, the lower-ranked stays in the
 * subject and the field is flagged, unless the speaker corrected it.
 */
export function selectTiming(phrases: TimingPhrase[], text: string): TimingSelection {
  const markedPhrases = markCorrections(phrases, text);
  const rankedPhrases = markedPhrases
    // A plain duration describes the task: "walk for 20 minutes".
    .filter(({ timing }) => timing.durationSec === undefined || timing.clock !== undefined)
    .map((phrase) => ({ phrase, rank: rankPhrase(phrase, text) }))
    // Of equal ranks the first phrase wins, but the last correction.
    .sort((a, b) => b.rank - a.rank || (a.phrase.isCorrection ? -1 : 1) * (a.phrase.start - b.phrase.start));
  const corrections = markedPhrases.filter(({ isCorrection }) => isCorrection);
  const selection: TimingSelection = { timing: {}, phrases: [], uncertainFields: [] };

  for (const { phrase } of rankedPhrases) {
    // In "weekly review every friday", the adjective adds nothing.
    if (phrase.isPartOfSubject && selection.timing.repeat) continue;
    const conflictingField = findConflict(selection.timing, phrase.timing);
    if (conflictingField === undefined) {
      const definedEntries = Object.entries(phrase.timing).filter(([, value]) => value !== undefined);
      selection.timing = { ...Object.fromEntries(definedEntries), ...selection.timing };
      selection.phrases.push(...(phrase.isPartOfSubject ? [] : [phrase]));
      selection.uncertainFields.push(...(phrase.uncertainField ? [phrase.uncertainField] : []));
    } else if (
      corrections.some(({ start, timing }) => start > phrase.start && findConflict(timing, phrase.timing))
    ) {
      selection.phrases.push(phrase);
    } else {
      selection.uncertainFields.push(conflictingField);
    }
  }
  return selection;
}
