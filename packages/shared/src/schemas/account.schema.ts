import { z } from 'zod';
import { idSchema, instantSchema, rowSchema, textSchema, zoneSchema } from './fields.schema';
import { LIMITS } from './limits';

const OFFSET_RANGE = `Enter a whole number of minutes from 0 to ${LIMITS.defaultReminderMin}`;
const EMAIL_HINT = 'Enter an email address like sam@example.com';

export const SIGN_IN_CODE_DIGITS = 6;

export const profileFieldsSchema = z.object({
  /** Empty until sharing first needs it. */
  displayName: textSchema('The name', LIMITS.displayNameChars),
  homeZone: zoneSchema,
  defaultReminderMin: z.int(OFFSET_RANGE).min(0, OFFSET_RANGE).max(LIMITS.defaultReminderMin, OFFSET_RANGE),
  /** The list that spoken groceries go to, when the user chose one. */
  groceryListId: idSchema.nullable(),
  /** Whether notes that sound like actions become tasks; null until the user was asked. */
  actionsBecomeTasks: z.boolean().nullable(),
});

/** The user's own row; its id is the user's id. */
export const profileSchema = rowSchema.extend(profileFieldsSchema.shape).extend({
  email: z.string(),
  createdAt: instantSchema,
});

export const codeRequestSchema = z.object({
  email: z.string().trim().toLowerCase().max(254, EMAIL_HINT).pipe(z.email(EMAIL_HINT)),
});

export const codeSentSchema = z.object({
  /** A code works only together with the id of the request that sent it. */
  requestId: idSchema,
  /** A server with no mail settings prints its codes. */
  sentTo: z.enum(['email', 'terminal']),
});

export const verifyRequestSchema = z.object({
  requestId: idSchema,
  code: z
    .string()
    .trim()
    .regex(
      new RegExp(`^\\d{${SIGN_IN_CODE_DIGITS}}$`),
      `Enter the ${SIGN_IN_CODE_DIGITS} digits of the code`,
    ),
  /** The device's zone, which becomes the home zone of a new account. */
  zone: zoneSchema,
});

export const sessionSchema = z.object({ token: z.string(), profile: profileSchema });

/** The last part of `/account/export/links/…`. */
export const exportLinkSchema = z.object({ token: z.string() });

export type ExportLink = z.infer<typeof exportLinkSchema>;
export type ProfileFields = z.infer<typeof profileFieldsSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type CodeSent = z.infer<typeof codeSentSchema>;
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;
export type Session = z.infer<typeof sessionSchema>;
