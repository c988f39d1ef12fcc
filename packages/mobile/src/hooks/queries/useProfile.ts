import type { Profile } from '@organizer/shared';
import { selectProfile, useRecords } from '@/stores/records.store';

export function useProfile(): Profile {
  return useRecords(selectProfile);
}
