import { deleteAccount, postExportLink } from '@/api/endpoints/account';
import { download } from '@/lib/download';
import { messageOf } from '@/lib/failure';
import { storage } from '@/lib/storage';
import { say } from '@/stores/notice.store';
import { requestSync, useRecords } from '@/stores/records.store';
import { endSession, signOut } from '@/stores/session.store';
import { useProfile } from '../queries/useProfile';

interface AccountActions {
  /** How many rows have changes that only this device holds. */
  unsentCount: number;
  signOut: () => Promise<void>;
  exportData: () => Promise<void>;
  /** Rejects with a message fit to show. */
  deleteForGood: () => Promise<void>;
}

async function exportData(): Promise<void> {
  try {
    // The file is made on the server, so what is still unsent goes there first.
    await requestSync();
    await download(await postExportLink());
    say('Your data is downloading');
  } catch (failure) {
    say(messageOf(failure));
  }
}

export function useAccountActions(): AccountActions {
  const { id } = useProfile();
  return {
    unsentCount: useRecords((state) => state.pendingIds.size),
    signOut,
    exportData,
    async deleteForGood() {
      await deleteAccount();
      await endSession();
      await storage.removeAll(`${id}/`);
      say('Your account is deleted');
    },
  };
}
