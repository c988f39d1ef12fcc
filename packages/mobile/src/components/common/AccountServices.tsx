import { useSyncTriggers } from '@/hooks/useSyncTriggers';

/** The work that runs for as long as someone is signed in, whichever screen is open. */
export function AccountServices(): null {
  useSyncTriggers();
  return null;
}
