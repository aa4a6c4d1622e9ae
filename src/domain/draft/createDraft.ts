import {
  categorySchema,
  durationSecSchema,
  localDateSchema,
  localTimeSchema,
  repeatSchema,
} from '@snapdue/common/fields';
import { z } from 'zod';
import { listUnitAlternatives } from '../countdown/listUnitAlternatives';
import { GENERAL_TYPE_ID } from '../countdown/types';
import { toLocalDate } from '../localDate';
import { toLocationChoice } from '../location';
import { formatMinuteOfDay, getNextFullHourMinute } from '../minuteOfDay';
import type { ItemCollection } from '../recordRef';
import type { RecordOf } from '../records';
import type { Draft, DraftKind, DraftValues } from './Draft';

const DEFAULT_DURATION_SEC = 5 * 60;

// The wire contract and the records name a draft's title differently for each kind.
const TITLE_ALIASES = ['label', 'name', 'pointName'];

function dropIfInvalid<Schema extends z.ZodType>(schema: Schema): z.ZodCatch<z.ZodOptional<Schema>> {
  return schema.optional().catch(undefined);
}

const textSchema = dropIfInvalid(z.string());

// Keeps each usable field of a result that failed validation, to prefill the manual form.
const knownFieldsSchema = z
  .object({
    title: textSchema,
    label: textSchema,
    name: textSchema,
    pointName: textSchema,
    typeId: textSchema,
    durationSec: dropIfInvalid(durationSecSchema),
    isAlreadyRunning: dropIfInvalid(z.boolean()),
    date: dropIfInvalid(localDateSchema),
    time: dropIfInvalid(localTimeSchema),
    category: dropIfInvalid(categorySchema),
    repeat: dropIfInvalid(repeatSchema),
    repeatUntil: dropIfInvalid(localDateSchema),
    placeName: textSchema,
    note: textSchema,
    hours: textSchema,
    features: textSchema,
    code: textSchema,
    carrier: textSchema,
  })
  .catch({});

export interface DraftSource {
  kind: DraftKind;
  /** Named as in the wire contract. Invalid and unknown fields are ignored. */
  fields?: unknown;
  uncertainFields?: string[];
}

function buildValues({ kind, fields }: DraftSource, now: Date): DraftValues {
  const known = knownFieldsSchema.parse(fields);
  return {
    kind,
    title: known.title ?? known.label ?? known.name ?? known.pointName ?? '',
    typeId: known.typeId ?? GENERAL_TYPE_ID,
    durationSec: known.durationSec ?? DEFAULT_DURATION_SEC,
    isAlreadyRunning: known.isAlreadyRunning ?? false,
    allDay: known.time === undefined,
    date: known.date ?? toLocalDate(now),
    time: known.time ?? formatMinuteOfDay(getNextFullHourMinute(now)),
    category: known.category ?? 'general',
    repeat: known.repeat ?? 'none',
    repeatUntil: known.repeatUntil,
    placeName: known.placeName ?? '',
    note: known.note ?? '',
    hours: known.hours ?? '',
    features: known.features ?? '',
    code: known.code ?? '',
    carrier: known.carrier ?? '',
    location: { type: 'current' },
  };
}

export function createDraft(id: string, source: DraftSource, now: Date): Draft {
  const values = buildValues(source, now);
  const uncertainFields = (source.uncertainFields ?? []).map((field) =>
    TITLE_ALIASES.includes(field) ? 'title' : field,
  );
  // Only an appliance's display leaves the units open. A range on a packet is uncertain for another reason.
  const hasUnsettledUnits = values.isAlreadyRunning && uncertainFields.includes('durationSec');
  const durationAlternativesSec = hasUnsettledUnits ? listUnitAlternatives(values.durationSec) : undefined;
  return { id, values, uncertainFields, durationAlternativesSec, status: 'editing' };
}

export function createEditDraft(
  id: string,
  kind: DraftKind,
  record: RecordOf<ItemCollection>,
  now: Date,
): Draft {
  const draft = createDraft(id, { kind, fields: record }, now);
  const location = toLocationChoice('lat' in record ? record : {});
  return { ...draft, recordId: record.id, values: { ...draft.values, location } };
}
