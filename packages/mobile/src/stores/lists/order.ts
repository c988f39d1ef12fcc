import { aisleSchema, type Aisle, type Entry, type List } from '@organizer/shared';
import { edit } from '../changes';
import type { Change } from '../sync/tables';
import { aisleOfEntry } from './things';

/** Leaves room to move an entry between two others by changing only that entry. */
export const POSITION_STEP = 1024;

/** Two people adding at once get the same position; the id settles it the same way on both phones. */
export const inOrder = (entries: readonly Entry[]): Entry[] =>
  [...entries].sort((a, b) => a.position - b.position || (a.id < b.id ? -1 : 1));

export function moved<Each>(all: readonly Each[], from: number, to: number): Each[] {
  const rest = [...all];
  rest.splice(to, 0, ...rest.splice(from, 1));
  return rest;
}

/** Gives the entry at `index` a position between its neighbours, or renumbers all when there is no room. */
export function placeAt(ordered: readonly Entry[], index: number): Change[] {
  const [before, entry, after] = [ordered[index - 1], ordered[index], ordered[index + 1]];
  if (!entry) return [];
  const low = before?.position ?? (after?.position ?? 0) - 2 * POSITION_STEP;
  const high = after?.position ?? low + 2 * POSITION_STEP;
  if (high - low > 1) return [edit('entry', entry.id, { position: Math.floor((low + high) / 2) })];
  return ordered.map(({ id }, place) => edit('entry', id, { position: (place + 1) * POSITION_STEP }));
}

/** Every aisle, in the order of this list's shop. */
export const aislesOf = (list: List): Aisle[] => [...new Set([...list.aisleOrder, ...aisleSchema.options])];

export interface EntryGroup {
  /** Null on a list that keeps the user's order. */
  aisle: Aisle | null;
  entries: Entry[];
}

export function grouped(list: List, entries: readonly Entry[]): EntryGroup[] {
  const isByAisle = list.kind === 'grocery';
  const groups = new Map((isByAisle ? aislesOf(list) : [null]).map((aisle) => [aisle, [] as Entry[]]));
  for (const entry of inOrder(entries)) groups.get(isByAisle ? aisleOfEntry(entry) : null)?.push(entry);
  return [...groups].flatMap(([aisle, members]) => (members.length > 0 ? [{ aisle, entries: members }] : []));
}
