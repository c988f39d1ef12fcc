import { z } from 'zod';
import { aisleSchema } from './aisle.schema';
import { idSchema, instantSchema, requiredTextSchema, rowSchema } from './fields.schema';
import { LIMITS } from './limits';

export const listKindSchema = z.enum(['grocery', 'errand', 'general']);

export const memberSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  role: z.enum(['owner', 'editor']),
  joinedAt: instantSchema,
});

export const listFieldsSchema = z.object({
  name: requiredTextSchema('The list name', LIMITS.listNameChars),
  kind: listKindSchema,
  /** The shop's order; aisles left out follow in the usual order. */
  aisleOrder: z.array(aisleSchema).max(aisleSchema.options.length),
});

export const listSchema = rowSchema.extend(listFieldsSchema.shape).extend({
  ownerId: idSchema,
  createdAt: instantSchema,
  members: z.array(memberSchema),
});

export type ListKind = z.infer<typeof listKindSchema>;
export type Member = z.infer<typeof memberSchema>;
export type ListFields = z.infer<typeof listFieldsSchema>;
export type List = z.infer<typeof listSchema>;
