import { useJustSavedWatch } from '@/hooks/queries/useJustSaved';
import { useReminders } from '@/hooks/useReminders';
import { useWaitingInvite } from '@/hooks/sharing/useInvite';
import { usePushRegistration } from '@/hooks/sharing/usePushRegistration';
import { useSyncBanners } from '@/hooks/useSyncBanners';
import { useCalendarSync } from '@/hooks/useCalendarSync';
import { useSyncTriggers } from '@/hooks/useSyncTriggers';

/** The work that runs for as long as someone is signed in, whichever screen is open. */
export function AccountServices(): null {
  useSyncTriggers();
  useReminders();
  useJustSavedWatch();
  useSyncBanners();
  useWaitingInvite();
  useCalendarSync();
  usePushRegistration();
  return null;
}
