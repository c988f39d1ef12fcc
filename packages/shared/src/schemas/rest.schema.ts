import { z } from 'zod';
import { profileFieldsSchema } from './account.schema';
import { calendarLinkSchema } from './calendar.schema';
import { captureFieldsSchema } from './capture.schema';
import { entryFieldsSchema } from './entry.schema';
import { idSchema, instantSchema } from './fields.schema';
import { itemFieldsSchema } from './item.schema';
import { listFieldsSchema } from './list.schema';
import { rowsSchema } from './sync.schema';

// The bodies of the routes that write one row. The app itself writes through the sync route.

/** With `updatedAt`, a write loses to later ones. Without it, it replaces whatever is there. */
export const writtenAtSchema = z.object({ updatedAt: instantSchema.optional() });
const change = writtenAtSchema.shape;
const creation = { ...change, id: idSchema.optional() };
const entryFields = entryFieldsSchema.omit({ listId: true });

export const profileChangeSchema = profileFieldsSchema.partial().extend(change);
export const newCaptureSchema = captureFieldsSchema.extend(creation);
export const captureChangeSchema = captureFieldsSchema.partial().extend(change);
export const itemChangeSchema = itemFieldsSchema.partial().extend(change);
export const newItemSchema = itemChangeSchema.extend(creation).required({ type: true, title: true });
export const listChangeSchema = listFieldsSchema.partial().extend(change);
export const newListSchema = listChangeSchema.extend(creation).required({ name: true, kind: true });
export const entryChangeSchema = entryFields.partial().extend(change);
export const newEntrySchema = entryChangeSchema.extend(creation).required({ text: true });

export const accountExportSchema = rowsSchema.extend({
  exportedAt: instantSchema,
  calendar: calendarLinkSchema.nullable(),
});

export type WrittenAt = z.infer<typeof writtenAtSchema>;
export type ProfileChange = z.infer<typeof profileChangeSchema>;
export type NewCapture = z.infer<typeof newCaptureSchema>;
export type CaptureChange = z.infer<typeof captureChangeSchema>;
export type NewItem = z.infer<typeof newItemSchema>;
export type ItemChange = z.infer<typeof itemChangeSchema>;
export type NewList = z.infer<typeof newListSchema>;
export type ListChange = z.infer<typeof listChangeSchema>;
export type NewEntry = z.infer<typeof newEntrySchema>;
export type EntryChange = z.infer<typeof entryChangeSchema>;
export type AccountExport = z.infer<typeof accountExportSchema>;
