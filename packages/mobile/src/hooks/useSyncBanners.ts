import { router } from 'expo-router';
import { useEffect } from 'react';
import { hideBanner, showBanner, type Banner } from '@/stores/banner.store';
import { useRecords } from '@/stores/records.store';

const STORAGE_FAILING: Banner = {
  id: 'storage-failing',
  message: "This device can't store changes. Free some space, and keep the app open until they have synced.",
  isUrgent: true,
};

const notSaved = (count: number): Banner => ({
  id: 'not-saved',
  message: count === 1 ? 'One change was not saved.' : `${count} changes were not saved.`,
  action: { label: count === 1 ? 'See it' : 'See them', run: () => router.navigate('/not-saved') },
});

function showUntilCleanup(banner: Banner): () => void {
  showBanner(banner);
  return () => hideBanner(banner.id);
}

export function useSyncBanners(): void {
  const isStorageFailing = useRecords((state) => state.isStorageFailing);
  const refusedCount = useRecords((state) => state.refused.length);
  useEffect(() => (isStorageFailing ? showUntilCleanup(STORAGE_FAILING) : undefined), [isStorageFailing]);
  useEffect(() => (refusedCount > 0 ? showUntilCleanup(notSaved(refusedCount)) : undefined), [refusedCount]);
}
