import { z } from 'zod';
import { idSchema, instantSchema, requiredTextSchema, rowSchema } from './fields.schema';

/** Google's access token travels in this header with each call that needs it, and is kept only on the device. */
export const GOOGLE_TOKEN_HEADER = 'x-google-token';
/** The code of the refusal when Google does not take that token. Never a 401, which would sign the user out. */
export const GOOGLE_TOKEN_REFUSED = 'google_token_refused';

/** An event made in Google. Only the server writes these; its times read as an item's do. */
export const importedEventSchema = rowSchema.extend({
  userId: idSchema,
  eventId: z.string(),
  title: z.string(),
  startAt: instantSchema,
  endAt: instantSchema,
  allDay: z.boolean(),
});

export const calendarChoiceSchema = z.object({ id: z.string(), name: z.string(), isPrimary: z.boolean() });

export const calendarLinkSchema = z.object({
  provider: z.literal('google'),
  calendarId: z.string(),
  calendarName: z.string(),
  status: z.enum(['active', 'revoked', 'error']),
  lastSyncAt: instantSchema.nullable(),
});

export const calendarStateSchema = z.object({
  /** Null when the server is not set up for connecting from a browser. */
  webClientId: z.string().nullable(),
  link: calendarLinkSchema.nullable(),
  /** The app's events that were deleted in Google, about which the user is still to be asked. */
  removedItemIds: z.array(idSchema),
});

export const calendarLinkRequestSchema = z.object({
  /** Left out, the calendar stays the one chosen before, or else is the account's main one. */
  calendarId: requiredTextSchema('The calendar id', 1024).optional(),
});

export const calendarSyncRequestSchema = z.object({
  /** The device can still get a newer token, so a refusal of this one does not mean that access was revoked. */
  canRenew: z.boolean().default(false),
});

export const calendarSyncResponseSchema = calendarStateSchema.extend({
  /** Events are still waiting to be sent, so the device calls again. */
  hasMore: z.boolean(),
});

export type ImportedEvent = z.infer<typeof importedEventSchema>;
export type CalendarChoice = z.infer<typeof calendarChoiceSchema>;
export type CalendarLink = z.infer<typeof calendarLinkSchema>;
export type CalendarState = z.infer<typeof calendarStateSchema>;
export type CalendarLinkRequest = z.infer<typeof calendarLinkRequestSchema>;
export type CalendarSyncRequest = z.infer<typeof calendarSyncRequestSchema>;
export type CalendarSyncResponse = z.infer<typeof calendarSyncResponseSchema>;
