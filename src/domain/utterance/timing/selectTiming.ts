import type { Timing, TimingPhrase, UncertainField } from './Timing';

export interface TimingSelection {
  timing: Timing;
  /** The phrases that are not part of the subject. */
  phrases: TimingPhrase[];
  uncertainFields: UncertainField[];
}

const EXCLUSIVE_KEYS: [key: keyof Timing, field: UncertainField][] = [
  ['date', 'date'],
  ['clock', 'time'],
  ['repeat', 'repeat'],
];

const DETERMINER_BEFORE = /\b(?:my|the|our|his|her|their|an?) $/i;
const CORRECTION_BEFORE = /\b(?:no|wait|sorry|actually|i mean|rather|make (?:that|it)),? $/i;
const REQUEST_BEFORE = /\b(?:remind me|reminders?|alarms?),? $/i;

/** Ranks how likely the phrase says when to remind, rather than describing the subject. */
function rankPhrase({ start, end, isWeak }: TimingPhrase, text: string): number {
  const textBefore = text.slice(0, start);
  const phraseText = text.slice(start, end);
  if (CORRECTION_BEFORE.test(textBefore)) {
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
  const rankedPhrases = phrases
    // A plain duration describes the task: "walk for 20 minutes".
    .filter(({ timing }) => timing.durationSec === undefined || timing.clock !== undefined)
    .map((phrase) => ({ phrase, rank: rankPhrase(phrase, text) }))
    .sort((a, b) => b.rank - a.rank || a.phrase.start - b.phrase.start);
  const hasCorrection = phrases.some(({ start }) => CORRECTION_BEFORE.test(text.slice(0, start)));
  const selection: TimingSelection = { timing: {}, phrases: [], uncertainFields: [] };

  for (const { phrase } of rankedPhrases) {
    const conflictingField = findConflict(selection.timing, phrase.timing);
    if (conflictingField === undefined) {
      const definedEntries = Object.entries(phrase.timing).filter(([, value]) => value !== undefined);
      selection.timing = { ...Object.fromEntries(definedEntries), ...selection.timing };
      selection.phrases.push(phrase);
      selection.uncertainFields.push(...(phrase.uncertainField ? [phrase.uncertainField] : []));
    } else if (hasCorrection) {
      selection.phrases.push(phrase);
    } else {
      selection.uncertainFields.push(conflictingField);
    }
  }
  return selection;
}
