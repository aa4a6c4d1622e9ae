import { z } from 'zod';
import {
  categorySchema,
  durationSecSchema,
  localDateSchema,
  localTimeSchema,
  noteSchema,
  repeatSchema,
  titleSchema,
} from './fields';

type ItemSchema<Kind extends string, Fields extends z.ZodRawShape> = z.ZodObject<{
  kind: z.ZodLiteral<Kind>;
  fields: z.ZodObject<Fields>;
  uncertainFields: z.ZodOptional<z.ZodArray<z.ZodString>>;
}>;

function defineItemSchema<Kind extends string, Fields extends z.ZodRawShape>(
  kind: Kind,
  fields: Fields,
): ItemSchema<Kind, Fields> {
  return z.object({
    kind: z.literal(kind),
    fields: z.object(fields),
    uncertainFields: z.array(z.string()).optional(),
  });
}

/** One proposed item, as `POST /recognize` and `parseUtterance` return it. */
export const recognizedItemSchema = z.discriminatedUnion('kind', [
  defineItemSchema('countdown', {
    durationSec: durationSecSchema,
    label: z.string().optional(),
    typeId: z.string().optional(),
    isAlreadyRunning: z.boolean().optional(),
  }),
  defineItemSchema('reminder', {
    title: titleSchema,
    date: localDateSchema,
    time: localTimeSchema.optional(),
    category: categorySchema.default('general'),
    repeat: repeatSchema.default('none'),
    repeatUntil: localDateSchema.optional(),
    placeName: z.string().optional(),
    note: noteSchema.optional(),
  }),
  defineItemSchema('place', {
    name: z.string().optional(),
    hours: z.string().optional(),
    features: z.string().optional(),
  }),
  defineItemSchema('pickup', {
    code: z.string().trim().min(1),
    pointName: z.string().optional(),
    carrier: z.string().optional(),
  }),
  defineItemSchema('none', {
    title: z.string().optional(),
    note: z.string().optional(),
  }),
]);

export type RecognizedItem = z.infer<typeof recognizedItemSchema>;
export type RecognizedKind = RecognizedItem['kind'];
export type RecognizedItemOf<Kind extends RecognizedKind> = Extract<RecognizedItem, { kind: Kind }>;

/** The body of a successful `POST /recognize`. */
export type RecognitionResponse = RecognizedItem & { additionalItems?: RecognizedItem[] };
