import type { RecognizedItemOf } from '@snapdue/common/recognition';
import { interpretUtterance } from '../utterance/interpretUtterance';
import { parseUtterance } from '../utterance/parseUtterance';
import { resolveSchedule } from '../utterance/timing/resolveSchedule';

interface KnownFields {
  fields: Partial<RecognizedItemOf<'countdown'>['fields'] & RecognizedItemOf<'reminder'>['fields']>;
  uncertainFields?: string[];
}

/** Returns what `text` says so far. "Remind me on Friday" has a date, though it is not yet an item. */
export function readKnownFields(text: string, now: Date, locale: string): KnownFields {
  const item = parseUtterance(text, now, locale);
  if (item.kind === 'countdown' || item.kind === 'reminder') return item;

  const { intent, timing, normalized, uncertainFields } = interpretUtterance(text, now, locale);
  if (item.kind !== 'none' || intent === 'nonRequest') return { fields: {} };
  const schedule = resolveSchedule(timing, { now, text: normalized.text, isAlarm: intent === 'alarm' });
  return {
    fields: { ...item.fields, ...schedule?.fields },
    uncertainFields: [...uncertainFields, ...(schedule?.uncertainFields ?? [])],
  };
}
