import { deleteAccount } from '@/api/endpoints/account';
import { storage } from '@/lib/storage';
import { say } from '@/stores/notice.store';
import { useRecords } from '@/stores/records.store';
import { endSession, signOut } from '@/stores/session.store';
import { useProfile } from '../queries/useProfile';

interface AccountActions {
  /** How many rows have changes that only this device holds. */
  unsentCount: number;
  signOut: () => Promise<void>;
  /** Rejects with a message fit to show. */
  deleteForGood: () => Promise<void>;
}

export function useAccountActions(): AccountActions {
  const { id } = useProfile();
  return {
    unsentCount: useRecords((state) => state.pendingIds.size),
    signOut,
    async deleteForGood() {
      await deleteAccount();
      await endSession();
      await storage.removeAll(`${id}/`);
      say('Your account is deleted');
    },
  };
}
