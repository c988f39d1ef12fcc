import type { ProfileFields } from '@organizer/shared';
import { edit } from '@/stores/changes';
import { commit } from '@/stores/records.store';
import { useProfile } from '../queries/useProfile';

export function useProfileEdit(): (fields: Partial<ProfileFields>) => Promise<boolean> {
  const { id } = useProfile();
  return (fields) => commit([edit('profile', id, fields)]);
}
