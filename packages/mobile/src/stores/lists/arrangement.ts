import type { Entry, List } from '@organizer/shared';
import type { Tables } from '../sync/tables';
import { grouped, inOrder, type EntryGroup } from './order';
import { entriesOf, isLive, isOpen, isTicked } from './things';

/**
 * Where each row of an open list stands, with the entry as it was when the row was placed.
 * Only the user's own edits rearrange it: a tick leaves it alone, and other people's entries join at its end.
 */
export interface Arrangement {
  groups: EntryGroup[];
  basket: Entry[];
  isBasketOpen: boolean;
  /** The user's private items that are filed under the list. */
  itemIds: string[];
  arrivals: Entry[];
  /** The rows outside the basket. */
  standingIds: ReadonlySet<string>;
}

/** Places every row afresh. Those that were ticked where they stood in `before` stay out of the basket. */
export function arrange(list: List, tables: Tables, before?: Arrangement): Arrangement {
  const live = entriesOf(tables.entry, list.id).filter(isLive);
  const stands = (entry: Entry): boolean => !entry.checked || (before?.standingIds.has(entry.id) ?? false);
  const standing = live.filter(stands);
  return {
    groups: grouped(list, standing),
    basket: inOrder(live.filter((entry) => !stands(entry))),
    isBasketOpen: before?.isBasketOpen ?? false,
    itemIds: [...tables.item.values()]
      .filter((item) => item.listId === list.id && item.status === 'open' && isLive(item))
      .map(({ id }) => id),
    arrivals: [],
    standingIds: new Set(standing.map(({ id }) => id)),
  };
}

/** Takes in changes from elsewhere without moving a row. It is the same object when no row is new. */
export function follow(list: List, tables: Tables, before: Arrangement): Arrangement {
  const { standingIds, basket, isBasketOpen, itemIds } = before;
  if (standingIds.size + basket.length + itemIds.length === 0) return arrange(list, tables, before);
  const basketIds = new Set(basket.map(({ id }) => id));
  const lacksRow = (entry: Entry): boolean =>
    isLive(entry) &&
    !standingIds.has(entry.id) &&
    (!basketIds.has(entry.id) || (!isBasketOpen && !entry.checked));
  const arrivals = inOrder(entriesOf(tables.entry, list.id).filter(lacksRow));
  if (arrivals.length === 0) return before;
  return {
    ...before,
    arrivals: [...before.arrivals, ...arrivals],
    standingIds: new Set([...standingIds, ...arrivals.map(({ id }) => id)]),
  };
}

const SHOWN_FIELDS = ['text', 'addedBy', 'position', 'aisle'] as const;

/** Whether arranging afresh would fold, drop, reword or move any row. */
export function isUntidy({ groups, basket, arrivals }: Arrangement, entries: Tables['entry']): boolean {
  const hasDrifted = (placed: Entry, belongs: (entry: Entry) => boolean): boolean => {
    const now = entries.get(placed.id);
    if (!now || !belongs(now)) return true;
    return SHOWN_FIELDS.some((field) => now[field] !== placed[field]);
  };
  return (
    arrivals.length > 0 ||
    groups.some((group) => group.entries.some((entry) => hasDrifted(entry, isOpen))) ||
    basket.some((entry) => hasDrifted(entry, isTicked))
  );
}
