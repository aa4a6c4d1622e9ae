import { capitalize } from '../capitalize';
import { WEEKDAY_NAMES } from '../utterance/keywords/calendarWords';

// "May" and "March" are also verbs, so they stay as they are.
const MONTH_NAMES = 'january february april june july august september october november december'.split(' ');
const PROPER_NOUNS = new Set(['i', ...WEEKDAY_NAMES, ...MONTH_NAMES]);

/** Capitalises the speech engine's lower-case text: its first word, "I", weekdays and months. */
export function formatTranscript(transcript: string): string {
  return transcript.trim().replace(/[a-z]+/gi, (word, index) => {
    const needsCapital = index === 0 || PROPER_NOUNS.has(word.replace(/days$/, 'day'));
    return needsCapital ? capitalize(word) : word;
  });
}
