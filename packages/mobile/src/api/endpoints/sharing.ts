import {
  invitePreviewSchema,
  inviteSchema,
  listSchema,
  type DeviceToken,
  type Invite,
  type InvitePreview,
  type List,
} from '@organizer/shared';
import { z } from 'zod';
import { request } from '../http';

// The token comes from a link, so it can be any text.
const inviteUrl = (token: string): string => `/invites/${encodeURIComponent(token)}`;

export const postInvite = (listId: string): Promise<Invite> =>
  request(inviteSchema, { method: 'POST', url: `/lists/${listId}/invites` });

export const getInvite = (token: string): Promise<InvitePreview> =>
  request(invitePreviewSchema, { method: 'GET', url: inviteUrl(token) });

export const postAccept = (token: string): Promise<List> =>
  request(listSchema, { method: 'POST', url: `${inviteUrl(token)}/accept` });

export const deleteMember = (listId: string, userId: string): Promise<unknown> =>
  request(z.unknown(), { method: 'DELETE', url: `/lists/${listId}/members/${userId}` });

export const postDeviceToken = (data: DeviceToken): Promise<unknown> =>
  request(z.unknown(), { method: 'POST', url: '/device-tokens', data });
