import { useEffect } from 'react';
import { watchJustSaved } from '@/stores/inbox/just-saved';

/** Runs on every screen, because a save can happen before the Inbox was ever opened. */
export function useJustSavedWatch(): void {
  useEffect(watchJustSaved, []);
}
