import { recognizedItemSchema } from '@snapdue/common/recognition';
import { z } from 'zod';
import { parseJson } from '../parseJson';
import type { DraftSource } from './createDraft';
import { DRAFT_KINDS } from './Draft';

type ParsedRecognition =
  | { items: [DraftSource, ...DraftSource[]]; omittedItemCount: number }
  | { failure: 'invalidResult' | 'nothingFound' };

const envelopeSchema = z
  .object({
    kind: z.enum(DRAFT_KINDS).catch('reminder'),
    fields: z.unknown().optional(),
    additionalItems: z.array(z.unknown()).catch([]),
  })
  .catch({ kind: 'reminder', additionalItems: [] });

/** An invalid first item fails the whole result. An invalid additional item is left out and counted. */
export function parseRecognition(rawJson: string): ParsedRecognition {
  const body = parseJson(rawJson);
  const { additionalItems } = envelopeSchema.parse(body);
  const firstItem = recognizedItemSchema.safeParse(body).data;
  if (!firstItem) return { failure: 'invalidResult' };
  if (firstItem.kind === 'none') return { failure: 'nothingFound' };

  const validItems = additionalItems.flatMap((candidate) => {
    const item = recognizedItemSchema.safeParse(candidate).data;
    return item && item.kind !== 'none' ? [item] : [];
  });
  return { items: [firstItem, ...validItems], omittedItemCount: additionalItems.length - validItems.length };
}

/** Returns whatever a failed result knew, for the manual form. */
export function getManualPrefill(rawJson = ''): DraftSource {
  const { kind, fields } = envelopeSchema.parse(parseJson(rawJson));
  return { kind, fields };
}
