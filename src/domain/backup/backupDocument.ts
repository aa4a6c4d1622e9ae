import { z } from 'zod';

import { parseJson } from '../parseJson';
import { type CollectionName, RECORD_SCHEMAS, type RecordOf } from '../records';
import { FORMAT_VERSION, hasNewerVersion, MAX_RECORD_JSON_LENGTH } from '../storedFormat';
import { BackupError } from './BackupError';

export type Collections = { [Name in CollectionName]: readonly RecordOf<Name>[] };

function createCollectionSchema<T extends { id: string }>(recordSchema: z.ZodType<T>): z.ZodType<T[]> {
  return z
    .array(recordSchema.refine((record) => JSON.stringify(record).length <= MAX_RECORD_JSON_LENGTH))
    .refine((records) => new Set(records.map(({ id }) => id)).size === records.length, 'Duplicate record id');
}

const documentSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  exportedAt: z.iso.datetime(),
  collections: z.object({
    countdowns: createCollectionSchema(RECORD_SCHEMAS.countdowns),
    countdownTypes: createCollectionSchema(RECORD_SCHEMAS.countdownTypes),
    reminders: createCollectionSchema(RECORD_SCHEMAS.reminders),
    places: createCollectionSchema(RECORD_SCHEMAS.places),
    pickups: createCollectionSchema(RECORD_SCHEMAS.pickups),
  }),
});

export interface BackupDocument {
  exportedAt: string;
  collections: Collections;
}

export function serializeBackupDocument(document: BackupDocument): string {
  return JSON.stringify({ version: FORMAT_VERSION, ...document });
}

/** Throws a BackupError unless every record in `json` is valid. */
export function parseBackupDocument(json: string): BackupDocument {
  const value = parseJson(json);
  if (hasNewerVersion(value)) {
    throw new BackupError('newerVersion', `Backup version must be at most ${FORMAT_VERSION}`);
  }
  const result = documentSchema.safeParse(value);
  if (!result.success) throw new BackupError('damaged', z.prettifyError(result.error));
  return result.data;
}

export function collectPhotoUris({ countdowns, reminders, places, pickups }: Collections): Set<string> {
  return new Set(
    [...countdowns, ...reminders, ...places, ...pickups].flatMap((record) => record.photoUri ?? []),
  );
}
