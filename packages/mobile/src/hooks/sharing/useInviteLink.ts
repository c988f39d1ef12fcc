import type { List } from '@organizer/shared';
import { useCallback } from 'react';
import { postInvite } from '@/api/endpoints/sharing';
import { copyText } from '@/lib/clipboard';
import { serverUrl } from '@/lib/server-url';
import { shareText } from '@/lib/share';
import { say } from '@/stores/notice.store';
import { requestSync, useRecords } from '@/stores/records.store';
import { useAnswer, type Asked } from './useAnswer';

/** A new link, made ahead of the tap: browsers share and copy only straight after one. */
export function useInviteLink(listId: string): Asked<string> {
  return useAnswer(
    useCallback(async () => {
      // The server cannot invite anyone to a list that it has not heard of.
      if (useRecords.getState().pendingIds.has(listId)) await requestSync();
      return `${serverUrl()}/join/${(await postInvite(listId)).token}`;
    }, [listId]),
  );
}

export async function copyLink(link: string): Promise<boolean> {
  await copyText(link);
  say('Link copied');
  return true;
}

/** Resolves to whether the link went anywhere. */
export async function sendLink(link: string, { name }: List): Promise<boolean> {
  const result = await shareText(`Join my list “${name}” on Voice Organizer: ${link}`);
  if (result === 'copied') say('Invite copied. Paste it into a message.');
  return result !== 'dismissed';
}
