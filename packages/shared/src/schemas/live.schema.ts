import { z } from 'zod';

/**
 * What the server says on the socket. An event carries no data and only means "pull now".
 * `account:changed` is about the user's own rows, and also comes once after connecting.
 */
export const liveEventSchema = z.enum(['entry:changed', 'member:changed', 'list:changed', 'account:changed']);

export type LiveEvent = z.infer<typeof liveEventSchema>;
export type LiveNotice = { listId?: string };
