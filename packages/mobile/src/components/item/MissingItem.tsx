import type { Item } from '@organizer/shared';
import type { ReactElement } from 'react';
import { Blank } from '@/components/common/Blank';
import { Screen } from '@/components/common/Screen';
import { TopBar } from '@/components/common/TopBar';
import { Button } from '@/components/ui/Button';
import { useItemActions } from '@/hooks/mutations/useItemActions';

/** Where a notification or link leads once its item is gone. */
export function MissingItem({ deleted }: { deleted: Item | undefined }): ReactElement {
  const { restoreItem } = useItemActions();
  return (
    <Screen>
      <TopBar />
      {deleted ? (
        <Blank title="This was deleted" hint={deleted.title}>
          <Button variant="link" label="Restore" onPress={() => restoreItem(deleted)} />
        </Blank>
      ) : (
        <Blank title="This item isn't here" hint="It was deleted, or has not reached this device yet." />
      )}
    </Screen>
  );
}
