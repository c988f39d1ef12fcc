import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { listenForNews } from '@/api/socket';
import { requestSync } from '@/stores/records.store';
import { useSession } from '@/stores/session.store';
import { useForeground } from './useForeground';

// Whether our own server answers is all that matters, so NetInfo need not probe a third party's.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function useSyncTriggers(): void {
  const token = useSession((state) => state.session?.token);
  useForeground(requestSync);
  // Also on losing the network: the failure is what marks the data as possibly out of date.
  useEffect(() => NetInfo.addEventListener(() => void requestSync()), []);
  useEffect(() => (token === undefined ? undefined : listenForNews(token, requestSync)), [token]);
}
