import { v5 as uuidFromName } from 'uuid';
import type { ListKind } from '../schemas/list.schema';

export const ON_DEMAND_LIST_NAMES = { grocery: 'Groceries', errand: 'Errands' } as const satisfies Partial<
  Record<ListKind, string>
>;

export type OnDemandKind = keyof typeof ON_DEMAND_LIST_NAMES;

/** The same on each of a user's devices, so that two of them making the list offline make one list. */
export function onDemandListId(userId: string, kind: OnDemandKind): string {
  return uuidFromName(kind, userId);
}

/** The same for everyone who puts this thing on this list, so that they end with one row. */
export function derivedEntryId(listId: string, thingKey: string): string {
  return uuidFromName(thingKey, listId);
}
