import type { InvitePreview } from '@organizer/shared';
import { router } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { getInvite, postAccept } from '@/api/endpoints/sharing';
import { storage } from '@/lib/storage';
import { say } from '@/stores/notice.store';
import { requestSync } from '@/stores/records.store';
import { useAnswer, type Asked } from './useAnswer';

/** Not under an account's keys, because it is from before signing in. */
const WAITING_KEY = 'waiting-invite';

export const invitePath = (token: string): `/join/${string}` => `/join/${encodeURIComponent(token)}`;

export function useInvite(token: string): Asked<InvitePreview> {
  return useAnswer(useCallback(() => getInvite(token), [token]));
}

export async function openJoinedList(listId: string): Promise<void> {
  await requestSync();
  router.dismissTo(`/list/${listId}`, { withAnchor: true });
}

export async function acceptInvite(token: string): Promise<void> {
  const list = await postAccept(token);
  await openJoinedList(list.id);
  say(`You joined ${list.name}`);
}

/** The link stays unused, so the user can change their mind. */
export const leaveInvite = (): void => router.dismissTo('/');

/** Fetching the sign-in code means leaving the app, which the phone may then close. */
export function useKeepInvite(token: string): void {
  useEffect(() => void storage.set([[WAITING_KEY, token]]).catch(() => undefined), [token]);
}

async function openWaitingInvite(): Promise<void> {
  const token = await storage.get(WAITING_KEY);
  if (token === null) return;
  await storage.remove([WAITING_KEY]);
  router.navigate(invitePath(token));
}

/** After signing in, by whichever screen, goes on to the invite that was kept. */
export function useWaitingInvite(): void {
  useEffect(() => void openWaitingInvite().catch(() => undefined), []);
}
