import { useSession } from '@/stores/session.store';

export function useIsSignedIn(): boolean {
  return useSession((state) => state.session !== null);
}
