import { toWall } from '@organizer/shared';
import { formatClock, formatNearDay } from '@/lib/format-time';
import { useRecords } from '@/stores/records.store';
import { useToday } from '../useNow';
import { useProfile } from './useProfile';

/** Why what is on screen may not be what others see, or null when it is. */
export function useSyncCaveat(): string | null {
  const { homeZone } = useProfile();
  const today = useToday();
  return useRecords(({ isOffline, isStorageFailing, syncedAt }) => {
    if (!isOffline) return null;
    if (isStorageFailing) return "Offline, and this device can't store changes";
    if (syncedAt === null) return 'Offline';
    const { day, minutes } = toWall(syncedAt, homeZone);
    const when = day === today ? '' : `${formatNearDay(day, today)}, `;
    return `Offline · last updated ${when}${formatClock(minutes)}`;
  });
}
