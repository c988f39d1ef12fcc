import { useEffect } from 'react';
import { clearBanners } from '@/stores/banner.store';
import { unloadDeviceMemory } from '@/stores/device-memory.store';
import { offerDeviceZone } from '@/stores/home-zone';
import { reconcileReminders } from '@/stores/reminders/reconcile';
import { watchReminders } from '@/stores/reminders/watch';
import { useForeground } from './useForeground';

/** Mounted for as long as someone is signed in. */
export function useReminders(): void {
  useForeground(reconcileReminders);
  useForeground(offerDeviceZone);
  useEffect(watchReminders, []);
  useEffect(
    () => () => {
      clearBanners();
      unloadDeviceMemory();
    },
    [],
  );
}
