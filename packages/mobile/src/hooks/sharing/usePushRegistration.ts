import { useCallback, useRef } from 'react';
import { postDeviceToken } from '@/api/endpoints/sharing';
import { readPushToken } from '@/lib/push-token';
import { useRecords } from '@/stores/records.store';
import { useForeground } from '../useForeground';

/** Gives the server this phone's push address once the user shares a list. A failure waits for the next opening. */
export function usePushRegistration(): void {
  const isSharing = useRecords(({ tables }) =>
    [...tables.list.values()].some(({ members }) => members.length > 1),
  );
  const sentId = useRef<string>(undefined);
  useForeground(
    useCallback(() => {
      const register = async (): Promise<void> => {
        const token = await readPushToken();
        if (token === null || token.pushId === sentId.current) return;
        await postDeviceToken(token);
        sentId.current = token.pushId;
      };
      if (isSharing) register().catch(() => undefined);
    }, [isSharing]),
  );
}
