import { z } from 'zod';

/** The version of the record schemas, which both device storage and backup files carry. */
export const FORMAT_VERSION = 1;

/** Android cannot read a row over 2 MB, and one UTF-16 code unit takes up to 3 bytes in UTF-8. */
export const MAX_RECORD_JSON_LENGTH = 600_000;

const newerVersionSchema = z.object({ version: z.number().gt(FORMAT_VERSION) });

export function hasNewerVersion(value: unknown): boolean {
  return newerVersionSchema.safeParse(value).success;
}
