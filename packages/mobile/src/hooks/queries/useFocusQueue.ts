import { isOpen, type Item } from '@organizer/shared';
import { useMemo, useState } from 'react';
import { groupItems, inOrder, type Placed } from '@/stores/inbox/groups';
import { selectProfile, useRecords } from '@/stores/records.store';

type Stage = 'today' | 'undated';

export interface FocusQueue {
  stage: Stage;
  /** Undefined once the stage is through. */
  item: Item | undefined;
  place: number;
  count: number;
  undatedCount: number;
  goOnToUndated: () => void;
  /** Moves on to the next thing, and returns what comes back to this one. */
  advance: () => () => void;
}

/** Made once, so that the count holds still. What was put off for later stays out until then. */
function planQueues(): Record<'today' | 'earlier' | 'undated', Placed[]> {
  const records = useRecords.getState();
  const { homeZone } = selectProfile(records);
  const now = Date.now();
  const nowText = new Date(now).toISOString();
  const { today, earlier, undated } = groupItems(records.tables.item.values(), now, homeZone);
  const awake = (group: Placed[]): Placed[] =>
    group.filter(({ item }) => item.snoozedUntil === null || item.snoozedUntil <= nowText);
  return { today: awake(today), earlier: awake(earlier), undated: awake(undated) };
}

export function useFocusQueue(): FocusQueue {
  const [{ today, earlier, undated }] = useState(planQueues);
  const [{ stage, from }, setPosition] = useState<{ stage: Stage; from: number }>({
    stage: today.length + earlier.length > 0 ? 'today' : 'undated',
    from: 0,
  });
  const items = useRecords(({ tables }) => tables.item);
  const queue = useMemo(
    () => (stage === 'today' ? inOrder(today).concat(inOrder(earlier)) : inOrder(undated)),
    [stage, today, earlier, undated],
  );
  // Something may have been done or deleted elsewhere meanwhile.
  const place = queue.findIndex(({ item: { id } }, index) => {
    const item = index >= from && items.get(id);
    return item && isOpen(item);
  });
  return {
    stage,
    item: items.get(queue[place]?.item.id ?? ''),
    place: place + 1,
    count: queue.length,
    undatedCount: undated.length,
    goOnToUndated: () => setPosition({ stage: 'undated', from: 0 }),
    advance() {
      setPosition({ stage, from: place + 1 });
      return () => setPosition({ stage, from: place });
    },
  };
}
