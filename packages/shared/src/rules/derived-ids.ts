import { v5 as uuidFromName, version as uuidVersion } from 'uuid';
import type { ListKind } from '../schemas/list.schema';

const DERIVED_VERSION = 5;
const LIST_MARK_CHARS = 18;

export const ON_DEMAND_LIST_NAMES = { grocery: 'Groceries', errand: 'Errands' } as const satisfies Partial<
  Record<ListKind, string>
>;

export type OnDemandKind = keyof typeof ON_DEMAND_LIST_NAMES;

/** The same on each of a user's devices, so that two of them making the list offline make one list. */
export function onDemandListId(userId: string, kind: OnDemandKind): string {
  return uuidFromName(kind, userId);
}

/** The first half of every id derived from a list, by which the server tells whose id it is. */
function listMark(listId: string): string {
  return uuidFromName('entries', listId).slice(0, LIST_MARK_CHARS);
}

/** The same for everyone who puts this thing on this list, so that they end with one row. */
export function derivedEntryId(listId: string, thingKey: string): string {
  return listMark(listId) + uuidFromName(thingKey, listId).slice(LIST_MARK_CHARS);
}

/** The same wherever a draft is saved, so that saving it twice makes each item once. */
export function derivedCardId(captureId: string, reading: string): string {
  return uuidFromName(reading, captureId);
}

/** Derived ids can be predicted, so each is reserved for the user or the list that it derives from. */
export function mayUseListId(userId: string, listId: string): boolean {
  return uuidVersion(listId) !== DERIVED_VERSION || isOnDemandList(userId, listId);
}

export function mayUseEntryId(listId: string, entryId: string): boolean {
  return uuidVersion(entryId) !== DERIVED_VERSION || entryId.startsWith(listMark(listId));
}

export function isOnDemandList(userId: string, listId: string): boolean {
  return Object.keys(ON_DEMAND_LIST_NAMES).some((kind) => uuidFromName(kind, userId) === listId);
}
