import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { remember, useDeviceMemory } from '@/stores/device-memory.store';
import { groupItems, type GroupName } from '@/stores/inbox/groups';
import { forgetJustSaved, useJustSavedIds } from '@/stores/inbox/just-saved';
import { inboxLines, type HeadedGroup, type InboxLine } from '@/stores/inbox/lines';
import { useNow } from '../useNow';
import { useHeldItems, type HeldItems } from './useHeldItems';
import { useProfile } from './useProfile';
import { useTablesInView } from './useTablesInView';

export type { GroupName, HeadedGroup, InboxLine };

export interface Inbox extends HeldItems {
  /** Null for the moment that it takes to read which groups are folded. */
  lines: InboxLine[] | null;
  justSaved: ReadonlySet<string>;
  hasThingsToDo: boolean;
  now: number;
  setFolded: (group: HeadedGroup, isFolded: boolean) => void;
  toggleExpanded: (group: GroupName) => void;
}

function setFolded(group: HeadedGroup, isFolded: boolean): void {
  const others = useDeviceMemory.getState().foldedGroups.filter((each) => each !== group);
  remember({ foldedGroups: isFolded ? [...others, group] : others });
  if (isFolded) forgetJustSaved();
}

export function useInbox(): Inbox {
  const items = useTablesInView().item;
  const { id: userId, homeZone } = useProfile();
  const now = useNow();
  const { held, toggle } = useHeldItems();
  const folded = useDeviceMemory((memory) => (memory.userId === userId ? memory.foldedGroups : null));
  const justSaved = useJustSavedIds(({ ids }) => ids);
  const [expanded, setExpanded] = useState<GroupName[]>([]);

  // A tick moves no row, so it is painted first and the thousands of items are gone through after.
  const settled = useDeferredValue(useMemo(() => ({ items, held }), [items, held]));
  const shown = held === settled.held ? items : settled.items;
  const groups = useMemo(
    () => groupItems(shown.values(), now, homeZone, settled.held),
    [shown, settled.held, now, homeZone],
  );
  const lines = useMemo(
    () => folded && inboxLines(groups, { folded, expanded, justSaved }),
    [groups, folded, expanded, justSaved],
  );
  const toggleExpanded = useCallback((group: GroupName) => {
    setExpanded((before) =>
      before.includes(group) ? before.filter((each) => each !== group) : [...before, group],
    );
  }, []);

  const hasThingsToDo = groups.today.length + groups.earlier.length + groups.undated.length > 0;
  // The same object while nothing changes, so that opening a screen over the Inbox does not redraw its rows.
  return useMemo(
    () => ({ lines, justSaved, hasThingsToDo, now, held, toggle, setFolded, toggleExpanded }),
    [lines, justSaved, hasThingsToDo, now, held, toggle, toggleExpanded],
  );
}
