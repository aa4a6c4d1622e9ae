import { durationSecSchema, MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '@snapdue/common/fields';
import { findSamePickup } from '../pickup/findSamePickup';
import type { Pickup } from '../records';
import type { Draft, DraftField, DraftKind } from './Draft';

export type DraftError =
  | { type: 'required' | 'durationRange' | 'endsBeforeStart' | 'duplicatePickup' }
  | { type: 'tooLong'; maxLength: number };

export type DraftErrors = Partial<Record<DraftField, DraftError>>;

interface TextRule {
  field: 'title' | 'placeName' | 'note' | 'hours' | 'features' | 'code' | 'carrier';
  maxLength: number;
  isRequired?: boolean;
}

const MAX_NAME_LENGTH = 120;

const TEXT_RULES: Record<DraftKind, TextRule[]> = {
  countdown: [{ field: 'title', maxLength: MAX_TITLE_LENGTH }],
  reminder: [
    { field: 'title', maxLength: MAX_TITLE_LENGTH, isRequired: true },
    { field: 'placeName', maxLength: MAX_NAME_LENGTH },
    { field: 'note', maxLength: MAX_NOTE_LENGTH },
  ],
  place: [
    { field: 'title', maxLength: MAX_NAME_LENGTH, isRequired: true },
    { field: 'hours', maxLength: MAX_NOTE_LENGTH },
    { field: 'features', maxLength: MAX_NOTE_LENGTH },
  ],
  pickup: [
    { field: 'code', maxLength: MAX_TITLE_LENGTH, isRequired: true },
    { field: 'title', maxLength: MAX_NAME_LENGTH, isRequired: true },
    { field: 'carrier', maxLength: MAX_NAME_LENGTH },
  ],
};

export function validateDraft({ values, recordId }: Draft, pickups: readonly Pickup[]): DraftErrors {
  const errors: DraftErrors = {};

  for (const { field, maxLength, isRequired } of TEXT_RULES[values.kind]) {
    const { length } = values[field].trim();
    if (isRequired && length === 0) errors[field] = { type: 'required' };
    if (length > maxLength) errors[field] = { type: 'tooLong', maxLength };
  }

  if (values.kind === 'countdown' && !durationSecSchema.safeParse(values.durationSec).success) {
    errors.durationSec = { type: 'durationRange' };
  }

  const isRepeating = values.kind === 'reminder' && values.repeat !== 'none';
  if (isRepeating && values.repeatUntil !== undefined && values.repeatUntil < values.date) {
    errors.repeatUntil = { type: 'endsBeforeStart' };
  }

  // A new pickup merges with its duplicate. An edit cannot, since one of two records would be lost.
  if (values.kind === 'pickup' && recordId !== undefined) {
    const otherPickups = pickups.filter(({ id }) => id !== recordId);
    if (findSamePickup(otherPickups, values.code, values.title)) errors.code = { type: 'duplicatePickup' };
  }

  return errors;
}
