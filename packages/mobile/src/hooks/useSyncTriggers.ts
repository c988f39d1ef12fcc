import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { requestSync } from '@/stores/records.store';
import { useForeground } from './useForeground';

// Whether our own server answers is all that matters, so NetInfo need not probe a third party's.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function useSyncTriggers(): void {
  useForeground(requestSync);
  useEffect(() => NetInfo.addEventListener(({ isConnected }) => isConnected && void requestSync()), []);
}
