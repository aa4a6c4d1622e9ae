import type { RecognizedItemOf } from '@snapdue/common/recognition';
import { interpretUtterance } from '../utterance/interpretUtterance';
import { parseUtterance } from '../utterance/parseUtterance';
import { resolveSchedule } from '../utterance/timing/resolveSchedule';

export type KnownFields = Partial<
  RecognizedItemOf<'countdown'>['fields'] & RecognizedItemOf<'reminder'>['fields']
>;

/** Returns what `text` says so far. "Remind me on Friday" has a date, though it is not yet an item. */
export function readKnownFields(text: string, now: Date, locale: string): KnownFields {
  const item = parseUtterance(text, now, locale);
  if (item.kind === 'countdown' || item.kind === 'reminder') return item.fields;

  const { intent, timing, normalized } = interpretUtterance(text, now, locale);
  if (item.kind !== 'none' || intent === 'nonRequest') return {};
  const schedule = resolveSchedule(timing, { now, text: normalized.text, isAlarm: intent === 'alarm' });
  return { ...item.fields, ...schedule?.fields };
}
