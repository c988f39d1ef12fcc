import { z } from 'zod';
import { aisleSchema } from './aisle.schema';
import { idSchema, requiredTextSchema, rowSchema } from './fields.schema';
import { LIMITS } from './limits';

export const entryFieldsSchema = z.object({
  /** Fixed at creation: a move to another list is a delete and a create. */
  listId: idSchema,
  text: requiredTextSchema('The entry', LIMITS.entryChars),
  checked: z.boolean(),
  position: z.int32(),
  /** Set when someone moved the thing out of the lexicon's aisle. */
  aisle: aisleSchema.nullable(),
  /** How often the thing was put on this list; it ranks the suggestions. */
  timesAdded: z.int32().min(1),
});

export const entrySchema = rowSchema.extend(entryFieldsSchema.shape).extend({ addedBy: idSchema });

export type EntryFields = z.infer<typeof entryFieldsSchema>;
export type Entry = z.infer<typeof entrySchema>;
