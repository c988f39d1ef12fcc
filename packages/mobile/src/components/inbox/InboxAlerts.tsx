import type { ReactElement } from 'react';
import { WaitingDrafts } from '@/components/capture/WaitingDrafts';
import { BannerBar } from '@/components/common/BannerBar';

/** What waits for the user, above the groups and above the empty Inbox alike. */
export function InboxAlerts(): ReactElement {
  return (
    <>
      <BannerBar />
      <WaitingDrafts />
    </>
  );
}
