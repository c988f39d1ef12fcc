import type { ReactElement } from 'react';
import { Blank } from '@/components/common/Blank';
import { Mic } from '@/components/common/Mic';
import { PageTitle } from '@/components/common/PageTitle';
import { Screen } from '@/components/common/Screen';
import { Button } from '@/components/ui/Button';
import { useToday } from '@/hooks/useNow';
import { formatLongDate } from '@/lib/format-time';
import { openCapture } from '@/lib/navigation';

export default function InboxScreen(): ReactElement {
  return (
    <Screen isTab>
      <PageTitle title="Inbox" subtitle={formatLongDate(useToday())} />
      <Blank
        title="Say anything on your mind"
        figure={<Mic label="Start talking" size="hero" onPress={() => openCapture('speak')} />}
      >
        <Button variant="link" label="Type instead" onPress={() => openCapture('type')} />
      </Blank>
    </Screen>
  );
}
