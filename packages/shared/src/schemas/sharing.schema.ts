import { z } from 'zod';
import { idSchema, instantSchema, requiredTextSchema } from './fields.schema';

export const inviteSchema = z.object({ token: z.string(), expiresAt: instantSchema });

export const invitePreviewSchema = z.object({
  listId: idSchema,
  listName: z.string(),
  ownerName: z.string(),
  /** A member may open any link to the list, even a used one, and uses none up. */
  isMember: z.boolean(),
});

export const deviceTokenSchema = z.object({
  pushId: requiredTextSchema('The push id', 512),
  platform: z.enum(['ios', 'android']),
});

export type Invite = z.infer<typeof inviteSchema>;
export type InvitePreview = z.infer<typeof invitePreviewSchema>;
export type DeviceToken = z.infer<typeof deviceTokenSchema>;
