import type { Category, Repeat } from '@snapdue/common/fields';
import type { LocationChoice } from '../location';
import type { ItemCollection } from '../recordRef';

export const DRAFT_KINDS = ['countdown', 'reminder', 'place', 'pickup'] as const;
export type DraftKind = (typeof DRAFT_KINDS)[number];

export const KIND_COLLECTIONS: Record<DraftKind, ItemCollection> = {
  countdown: 'countdowns',
  reminder: 'reminders',
  place: 'places',
  pickup: 'pickups',
};

export const COLLECTION_KINDS: Record<ItemCollection, DraftKind> = {
  countdowns: 'countdown',
  reminders: 'reminder',
  places: 'place',
  pickups: 'pickup',
};

/** The values of every kind at once, so that changing the kind and back loses nothing. */
export interface DraftValues {
  kind: DraftKind;
  /** A countdown's label, a reminder's title, a place's name or a pickup's point. */
  title: string;
  typeId: string;
  durationSec: number;
  isAlreadyRunning: boolean;
  allDay: boolean;
  date: string;
  time: string;
  category: Category;
  repeat: Repeat;
  repeatUntil: string | undefined;
  placeName: string;
  note: string;
  hours: string;
  features: string;
  code: string;
  carrier: string;
  location: LocationChoice;
}

export type DraftField = keyof DraftValues;

/** The messages shown beside a field. */
export interface FieldStatus {
  error?: string;
  /** A doubt about the value, which does not block saving. */
  warning?: string;
}

/** An item that is being reviewed, created or edited. */
export interface Draft {
  id: string;
  values: DraftValues;
  uncertainFields: string[];
  /** The readings of a duration whose units were not settled. */
  durationAlternativesSec?: number[];
  /** The drafts of one review card share this. */
  reviewId?: string;
  /** The analysis whose photo the saved record keeps. */
  analysisId?: string;
  /** The record that saving replaces. */
  recordId?: string;
  /** `rejected` follows a Save with errors. `submitted` blocks a second Save. */
  status: 'editing' | 'rejected' | 'submitted';
}

/** A field that the user has set is no longer in doubt. */
export function changeDraftValues(draft: Draft, changes: Partial<DraftValues>): Draft {
  return {
    ...draft,
    values: { ...draft.values, ...changes },
    uncertainFields: draft.uncertainFields.filter((field) => !(field in changes)),
  };
}

/** Picking a kind, or a new countdown's type and duration, takes one tap to repeat and does not count. */
export function hasUnsavedInput({ values, recordId, status }: Draft, initialValues: DraftValues): boolean {
  const ignoredFields: DraftField[] = recordId ? [] : ['kind', 'typeId', 'durationSec'];
  const fields = (Object.keys(values) as DraftField[]).filter((field) => !ignoredFields.includes(field));
  return status !== 'submitted' && fields.some((field) => values[field] !== initialValues[field]);
}
