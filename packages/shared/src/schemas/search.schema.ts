import { z } from 'zod';
import { entrySchema } from './entry.schema';
import { daySchema, idSchema, textSchema } from './fields.schema';
import { itemSchema, itemTypeSchema } from './item.schema';
import { LIMITS } from './limits';

export const searchQuerySchema = z.object({
  q: textSchema('The search', LIMITS.titleChars).default(''),
  type: z.enum([...itemTypeSchema.options, 'entry']).optional(),
  status: z.enum(['open', 'done']).optional(),
  listId: idSchema.optional(),
  /** Days in the home zone, both included. */
  from: daySchema.optional(),
  to: daySchema.optional(),
  hasReminder: z.stringbool().optional(),
});

const foundIn = z.enum(['title', 'body', 'transcript']);

export const searchHitSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('item'), row: itemSchema, foundIn }),
  z.object({ kind: z.literal('entry'), row: entrySchema, foundIn }),
]);

export type SearchQuery = z.infer<typeof searchQuerySchema>;
export type SearchHit = z.infer<typeof searchHitSchema>;
