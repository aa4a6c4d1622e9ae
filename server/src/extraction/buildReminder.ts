import type { RecognizedItemOf } from '@snapdue/common/recognition';

type Reminder = RecognizedItemOf<'reminder'>;
type ReminderFields = Reminder['fields'];

/** `isUncertainByField` is true for each field that the user should check. */
export function buildReminder(
  fields: Omit<ReminderFields, 'repeat'> & Partial<ReminderFields>,
  isUncertainByField: Partial<Record<keyof ReminderFields, boolean>>,
): Reminder {
  return {
    kind: 'reminder',
    fields: { repeat: 'none', ...fields },
    uncertainFields: Object.entries(isUncertainByField)
      .filter(([, isUncertain]) => isUncertain)
      .map(([field]) => field),
  };
}

/** Writes "Gate B32 · Seat 14A" from the pairs that have a value. */
export function formatNote(details: [name: string, value: string | undefined][]): string | undefined {
  const parts = details.flatMap(([name, value]) => (value === undefined ? [] : `${name} ${value}`.trim()));
  return parts.length > 0 ? parts.join(' · ') : undefined;
}
