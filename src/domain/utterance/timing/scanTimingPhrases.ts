import { findDurationPhrases, type DurationPhrase } from '@snapdue/common/durationPhrases';
import { listMatches } from '@snapdue/common/listMatches';
import { addSeconds } from 'date-fns/addSeconds';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { startOfDay } from 'date-fns/startOfDay';
import type { TextRange } from '../normalizeText';
import { MASK, matchAny } from '../patterns';
import { CLOCK_RULES } from './clockRules';
import { DATE_RULES } from './dateRules';
import { REPEAT_RULES } from './repeatRules';
import type { Timing, TimingPhrase } from './Timing';

const RULES = [...REPEAT_RULES, ...DATE_RULES, ...CLOCK_RULES];

// "in about " in "in about ten minutes"
const DURATION_PREFIX =
  /(?:\b(?:(?<delay>in|after|within)|for) )?(?:(?:about|around|exactly|another|like) )?$/;
const LEAD_WORD = matchAny('before(?:hand)?, prior(?: to)?, ahead(?: of)?, early, earlier, in advance');
// " from now" in "ten minutes from now"
const DURATION_SUFFIX = new RegExp(`^(?: (?:(?<delay>from now|later)|(?<lead>${LEAD_WORD}))\\b|'? time\\b)?`);
// "a second timer" and "a day off" name no length of time.
const NON_DURATION = /^a (?:sec(?:ond)?|day)\b/;

/** Replaces each range of `text` with as many mask characters. */
export function maskRanges(text: string, ranges: TextRange[]): string {
  return ranges.reduce(
    (masked, { start, end }) => masked.slice(0, start) + MASK.repeat(end - start) + masked.slice(end),
    text,
  );
}

function readDelay(durationSec: number, now: Date): Timing {
  const dueAt = roundToNearestMinutes(addSeconds(now, durationSec));
  const clock = { hour: dueAt.getHours(), minute: dueAt.getMinutes(), is24Hour: true };
  return { durationSec, date: startOfDay(dueAt), clock };
}

function readDuration(phrase: DurationPhrase, text: string, now: Date): TimingPhrase {
  const { durationSec } = phrase;
  const prefix = DURATION_PREFIX.exec(text.slice(0, phrase.start));
  const suffix = DURATION_SUFFIX.exec(text.slice(phrase.end));
  const range = { start: prefix?.index ?? phrase.start, end: phrase.end + (suffix?.[0].length ?? 0) };
  if (suffix?.groups?.lead) {
    return { ...range, timing: { leadSec: durationSec } };
  }
  const isDelay = Boolean(prefix?.groups?.delay ?? suffix?.groups?.delay);
  return {
    ...range,
    timing: isDelay ? readDelay(durationSec, now) : { durationSec },
    uncertainField: phrase.isApproximate ? (isDelay ? 'time' : 'durationSec') : undefined,
  };
}

/** Finds every date, time, repeat and duration phrase of normalized text, in order of position. */
export function scanTimingPhrases(normalizedText: string, now: Date, locale: string): TimingPhrase[] {
  // Only ASCII letters are converted, because the lower case of some others has another length.
  let text = normalizedText.replace(/[A-Z]+/g, (letters) => letters.toLowerCase());
  const today = startOfDay(now);
  const phrases: TimingPhrase[] = [];

  for (const { regex, read } of RULES) {
    const hasRepeat = phrases.some(({ timing }) => timing.repeat !== undefined);
    const rulePhrases = listMatches(text, regex).flatMap((match) => {
      const reading = read(match.groups ?? {}, { today, locale, hasRepeat });
      return reading ? [{ ...reading, start: match.index, end: match.index + match[0].length }] : [];
    });
    phrases.push(...rulePhrases);
    text = maskRanges(text, rulePhrases);
  }

  const durationPhrases = findDurationPhrases(text)
    .filter(({ start }) => !NON_DURATION.test(text.slice(start)))
    .map((phrase) => readDuration(phrase, text, now));
  return [...phrases, ...durationPhrases].sort((a, b) => a.start - b.start);
}
