import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  repeatSchema,
  requiredTextSchema,
  rowSchema,
  textSchema,
  zoneSchema,
} from './fields.schema';
import { LIMITS } from './limits';

export const itemTypeSchema = z.enum(['task', 'event', 'note']);
export const itemStatusSchema = z.enum(['open', 'done', 'archived']);
export const titleSchema = requiredTextSchema('The title', LIMITS.titleChars);
export const bodySchema = textSchema('The note', LIMITS.bodyChars);
export const remindMinSchema = z.int().min(0).max(LIMITS.reminderMin);

/**
 * These fields change together and sync as one.
 * With `allDay`, a date is stored as its UTC midnight, so it is the same date in every zone,
 * and `endAt` is the last day included.
 */
export const scheduleSchema = z.object({
  startAt: instantSchema.nullable(),
  endAt: instantSchema.nullable(),
  dueAt: instantSchema.nullable(),
  allDay: z.boolean(),
  zone: zoneSchema,
  remindMin: remindMinSchema.nullable(),
  reminderAt: instantSchema.nullable(),
  keepReminding: z.boolean(),
  snoozedUntil: instantSchema.nullable(),
  repeat: repeatSchema.nullable(),
  /** The first occurrence. Later ones count from here, so a short month does not shift the rest. */
  repeatFrom: instantSchema.nullable(),
});

export const itemFieldsSchema = scheduleSchema.extend({
  type: itemTypeSchema,
  title: titleSchema,
  body: bodySchema.nullable(),
  status: itemStatusSchema,
  listId: idSchema.nullable(),
  captureId: idSchema.nullable(),
});

export const itemSchema = rowSchema.extend(itemFieldsSchema.shape).extend({
  ownerId: idSchema,
  createdAt: instantSchema,
  extEventId: z.string().nullable(),
  syncState: z.enum(['none', 'pending', 'synced', 'error']),
});

export type ItemType = z.infer<typeof itemTypeSchema>;
export type Schedule = z.infer<typeof scheduleSchema>;
export type ItemFields = z.infer<typeof itemFieldsSchema>;
export type Item = z.infer<typeof itemSchema>;
