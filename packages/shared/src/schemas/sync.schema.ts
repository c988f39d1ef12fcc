import { z } from 'zod';
import { profileFieldsSchema, profileSchema } from './account.schema';
import { importedEventSchema } from './calendar.schema';
import { captureFieldsSchema, captureSchema } from './capture.schema';
import { entryFieldsSchema, entrySchema } from './entry.schema';
import { idSchema, instantSchema } from './fields.schema';
import { itemFieldsSchema, itemSchema } from './item.schema';
import { LIMITS } from './limits';
import { listFieldsSchema, listSchema } from './list.schema';

const stampSchema = z.object({
  opId: idSchema,
  deviceId: idSchema,
  rowId: idSchema,
  /** The device's clock at the edit. */
  updatedAt: instantSchema,
  /** The revision of the row that was on screen. */
  baseRev: z.int32().min(0),
});
const create = stampSchema.extend({ action: z.literal('create') });
const update = stampSchema.extend({ action: z.literal('update') });
/** An update that leaves `deleted` out is an edit, and an edit restores a deleted row. */
const deleted = { deleted: z.boolean() };

export const writeSchema = z.discriminatedUnion('action', [
  z.discriminatedUnion('kind', [
    create.extend({ kind: z.literal('capture'), fields: captureFieldsSchema }),
    create.extend({ kind: z.literal('item'), fields: itemFieldsSchema }),
    create.extend({ kind: z.literal('list'), fields: listFieldsSchema }),
    create.extend({ kind: z.literal('entry'), fields: entryFieldsSchema }),
  ]),
  z.discriminatedUnion('kind', [
    update.extend({ kind: z.literal('profile'), fields: profileFieldsSchema.partial() }),
    update.extend({ kind: z.literal('capture'), fields: captureFieldsSchema.extend(deleted).partial() }),
    update.extend({ kind: z.literal('item'), fields: itemFieldsSchema.extend(deleted).partial() }),
    update.extend({ kind: z.literal('list'), fields: listFieldsSchema.extend(deleted).partial() }),
    update.extend({
      kind: z.literal('entry'),
      fields: entryFieldsSchema.omit({ listId: true }).extend(deleted).partial(),
    }),
  ]),
]);

/** The last revision seen in each scope: the user's id, and the id of each list. */
export const cursorSchema = z.record(idSchema, z.int32().min(0));

export const syncRequestSchema = z.object({
  /** The device's clock at this attempt; the server corrects `updatedAt` by its error. */
  sentAt: instantSchema,
  /** Each is checked against `writeSchema` alone, so that one bad write blocks no other. */
  writes: z.array(z.looseObject({ opId: idSchema })).max(LIMITS.writesPerBatch),
  cursor: cursorSchema,
  /** From the last answer. A server that does not know it was restored from a backup, and answers 409. */
  witness: instantSchema.optional(),
});

export const outcomeSchema = z.discriminatedUnion('status', [
  z.object({ opId: idSchema, status: z.literal('applied') }),
  z.object({ opId: idSchema, status: z.literal('refused'), message: z.string() }),
]);

export const rowsSchema = z.object({
  profile: z.array(profileSchema),
  capture: z.array(captureSchema),
  item: z.array(itemSchema),
  list: z.array(listSchema),
  entry: z.array(entrySchema),
  imported: z.array(importedEventSchema),
});

export const syncResponseSchema = z.object({
  outcomes: z.array(outcomeSchema),
  /** A page of changes, and the current state of each row that this request wrote. */
  rows: rowsSchema,
  cursor: cursorSchema,
  /** When the server made the newest change that this answer has seen. */
  witness: instantSchema.optional(),
  serverTime: instantSchema.optional(),
  hasMore: z.boolean(),
  /** Every list that the user belongs to. The device drops the others. */
  listIds: z.array(idSchema),
});

export type Write = z.infer<typeof writeSchema>;
export type Cursor = z.infer<typeof cursorSchema>;
export type SyncRequest = z.infer<typeof syncRequestSchema>;
export type Outcome = z.infer<typeof outcomeSchema>;
export type Rows = z.infer<typeof rowsSchema>;
export type RowKind = keyof Rows;
export type RowOf<Kind extends RowKind> = Rows[Kind][number];
export type SyncResponse = z.infer<typeof syncResponseSchema>;
