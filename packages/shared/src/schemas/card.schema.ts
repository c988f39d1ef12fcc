import { z } from 'zod';
import { daySchema, instantSchema, repeatSchema, zoneSchema } from './fields.schema';
import { bodySchema, itemTypeSchema, remindMinSchema, titleSchema } from './item.schema';
import { listFieldsSchema, listKindSchema } from './list.schema';

/** An instant, or `YYYY-MM-DD` for a whole day. */
export const momentSchema = z.union([instantSchema, daySchema]);

/** Character offsets into the transcript; `end` is exclusive. */
export const spanSchema = z.object({ start: z.int().min(0), end: z.int().min(0) });

/** One thought as the parser understood it, for the user to confirm. */
export const cardSchema = z.object({
  type: z.enum([...itemTypeSchema.options, 'entry']),
  title: titleSchema,
  body: bodySchema.optional(),
  at: momentSchema.optional(),
  until: momentSchema.optional(),
  zone: zoneSchema.optional(),
  /** The list's name, and its kind in case it has to be made. */
  list: listFieldsSchema.shape.name.optional(),
  listKind: listKindSchema.optional(),
  repeat: repeatSchema.optional(),
  /** Only when a lead time was spoken. */
  remindMin: remindMinSchema.optional(),
  suggest: z.literal('task').optional(),
  ask: z.enum(['past', 'tomorrow']).optional(),
  span: spanSchema,
});

export const parseRequestSchema = z.object({
  text: z.string(),
  /** When the words were spoken. */
  now: instantSchema,
  zone: zoneSchema,
  locale: z.string().optional(),
  lists: z.array(z.object({ name: z.string(), kind: listKindSchema })).optional(),
  /** The name of the list that spoken groceries go to. */
  groceryList: z.string().optional(),
  /** The name of the list that the mic was tapped in. */
  into: z.string().optional(),
  /** Offsets into `text` at which the speaker paused. */
  pauses: z.array(z.int().min(0)).optional(),
});

export type Span = z.infer<typeof spanSchema>;
export type Card = z.infer<typeof cardSchema>;
export type ParseRequest = z.infer<typeof parseRequestSchema>;
