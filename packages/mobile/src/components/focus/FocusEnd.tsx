import type { ReactElement } from 'react';
import { Blank } from '@/components/common/Blank';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import type { FocusQueue } from '@/hooks/queries/useFocusQueue';
import { goBack } from '@/lib/navigation';

export function FocusEnd({
  queue: { stage, undatedCount, goOnToUndated },
}: {
  queue: FocusQueue;
}): ReactElement {
  const isToday = stage === 'today';
  return (
    <Blank
      title={isToday ? "That's all for today" : "That's everything for now"}
      figure={<Icon name="leaf-outline" size={44} color="accent" />}
    >
      {isToday && undatedCount > 0 && (
        <Button variant="link" label="Go on to tasks with no date" onPress={goOnToUndated} />
      )}
      <Button variant="link" label="Back to Inbox" onPress={goBack} />
    </Blank>
  );
}
