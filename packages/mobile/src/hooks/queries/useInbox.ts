import { type Item } from '@organizer/shared';
import { useIsFocused } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { remember, useDeviceMemory } from '@/stores/device-memory.store';
import { groupItems, type GroupName } from '@/stores/inbox/groups';
import { forgetJustSaved, useJustSavedIds } from '@/stores/inbox/just-saved';
import { inboxLines, type HeadedGroup, type InboxLine } from '@/stores/inbox/lines';
import { useRecords } from '@/stores/records.store';
import { useNow } from '../useNow';
import { useHeldItems, type HeldItems } from './useHeldItems';
import { useProfile } from './useProfile';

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

/** A screen that is out of sight keeps what it had, so that edits elsewhere do not pay for regrouping it. */
function useItemsWhileFocused(): ReadonlyMap<string, Item> {
  const items = useRecords(({ tables }) => tables.item);
  const [seen, setSeen] = useState(items);
  const isFocused = useIsFocused();
  if (isFocused && seen !== items) setSeen(items);
  return isFocused ? items : seen;
}

export function useInbox(): Inbox {
  const items = useItemsWhileFocused();
  const { id: userId, homeZone } = useProfile();
  const now = useNow();
  const { held, toggle } = useHeldItems();
  const folded = useDeviceMemory((memory) => (memory.userId === userId ? memory.foldedGroups : null));
  const justSaved = useJustSavedIds(({ ids }) => ids);
  const [expanded, setExpanded] = useState<GroupName[]>([]);

  const groups = useMemo(() => {
    const asHeld = (item: Item): Item => (item.deletedAt === null && held.get(item.id)) || item;
    const shown = held.size === 0 ? items.values() : [...items.values()].map(asHeld);
    return groupItems(shown, now, homeZone);
  }, [items, held, now, homeZone]);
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
  return { lines, justSaved, hasThingsToDo, now, held, toggle, setFolded, toggleExpanded };
}
