import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { PageTitle } from '@/components/common/PageTitle';
import { Screen } from '@/components/common/Screen';
import { EmptyInbox } from '@/components/inbox/EmptyInbox';
import { InboxAlerts } from '@/components/inbox/InboxAlerts';
import { InboxContext } from '@/components/inbox/InboxLineView';
import { InboxList } from '@/components/inbox/InboxList';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { useInbox } from '@/hooks/queries/useInbox';
import { useToday } from '@/hooks/useNow';
import { formatLongDate } from '@/lib/format-time';
import { openCapture } from '@/lib/navigation';

export default function InboxScreen(): ReactElement {
  const inbox = useInbox();
  const { lines } = inbox;
  const hasLines = lines !== null && lines.length > 0;
  return (
    <Screen
      isTab
      corner={
        hasLines && <Chip icon="create-outline" label="Type instead" onPress={() => openCapture('type')} />
      }
    >
      <PageTitle title="Inbox" subtitle={formatLongDate(useToday())}>
        <IconButton icon="settings-outline" label="Settings" onPress={() => router.navigate('/settings')} />
      </PageTitle>
      <InboxAlerts />
      {hasLines && (
        <InboxContext value={inbox}>
          <InboxList lines={lines} justSaved={inbox.justSaved} />
        </InboxContext>
      )}
      {lines?.length === 0 && <EmptyInbox />}
    </Screen>
  );
}
