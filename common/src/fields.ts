import { z } from 'zod';

export const MAX_DURATION_SEC = 72 * 60 * 60;
export const MAX_TITLE_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;

export const durationSecSchema = z.int().min(1).max(MAX_DURATION_SEC);
export const titleSchema = z.string().trim().min(1).max(MAX_TITLE_LENGTH);
export const noteSchema = z.string().max(MAX_NOTE_LENGTH);

/** A wall-clock date, `YYYY-MM-DD`. It has no time zone, and values sort as strings. */
export const localDateSchema = z.iso.date();
/** A wall-clock time, `HH:mm`. */
export const localTimeSchema = z.iso.time({ precision: -1 });

export const categorySchema = z.enum(['general', 'travel', 'food', 'medicine', 'bill', 'other']);
export type Category = z.infer<typeof categorySchema>;

export const repeatSchema = z.enum(['none', 'daily', 'weekly', 'monthly']);
export type Repeat = z.infer<typeof repeatSchema>;

export const BUILT_IN_TYPE_IDS = ['noodles', 'meditation', 'tea', 'laundry', 'rice', 'focus', 'nap'] as const;
export type BuiltInTypeId = (typeof BUILT_IN_TYPE_IDS)[number];
