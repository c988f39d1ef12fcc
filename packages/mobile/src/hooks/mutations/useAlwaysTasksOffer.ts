import { useCallback, useState } from 'react';
import { edit } from '@/stores/changes';
import { say } from '@/stores/notice.store';
import { commit, selectProfile, useRecords } from '@/stores/records.store';

interface AlwaysTasksOffer {
  isOffered: boolean;
  offerOnce: () => void;
  answer: (isAlways: boolean) => void;
}

function remember(actionsBecomeTasks: boolean): void {
  void commit([edit('profile', selectProfile(useRecords.getState()).id, { actionsBecomeTasks })]);
}

/** The offer counts as declined from the moment it shows, so ignoring it never brings it back. */
export function useAlwaysTasksOffer(): AlwaysTasksOffer {
  const [isOffered, setIsOffered] = useState(false);
  return {
    isOffered,
    offerOnce: useCallback(() => {
      if (selectProfile(useRecords.getState()).actionsBecomeTasks !== null) return;
      remember(false);
      setIsOffered(true);
    }, []),
    answer(isAlways) {
      setIsOffered(false);
      if (!isAlways) return;
      remember(true);
      say('From now on they become tasks. You can change that in Settings.');
    },
  };
}
