import { aisleOf, splitAmount, thingKey, type Aisle, type Entry } from '@organizer/shared';
import type { Tables } from '../sync/tables';

// A list is read again on every change, and its texts seldom change.
function remembered<Reading>(read: (text: string) => Reading): (text: string) => Reading {
  const readings = new Map<string, Reading>();
  return (text) => {
    const reading = readings.get(text) ?? read(text);
    readings.set(text, reading);
    return reading;
  };
}

export const keyOf = remembered(thingKey);
export const partsOf = remembered(splitAmount);
const usualAisleOf = remembered(aisleOf);

export const aisleOfEntry = (entry: Entry): Aisle => entry.aisle ?? usualAisleOf(entry.text);

export const isLive = (row: { deletedAt: string | null }): boolean => row.deletedAt === null;

export const isOpen = (entry: Entry): boolean => isLive(entry) && !entry.checked;
export const isTicked = (entry: Entry): boolean => isLive(entry) && entry.checked;

const entriesByList = new WeakMap<Tables['entry'], Map<string, Entry[]>>();

/** Deleted entries included: they are the list's memory of what it has held. */
export function entriesOf(entries: Tables['entry'], listId: string): readonly Entry[] {
  let byList = entriesByList.get(entries);
  if (!byList) {
    entriesByList.set(entries, (byList = new Map<string, Entry[]>()));
    for (const entry of entries.values()) {
      const siblings = byList.get(entry.listId);
      if (siblings) siblings.push(entry);
      else byList.set(entry.listId, [entry]);
    }
  }
  return byList.get(listId) ?? [];
}

/** The row that stands for each thing: an open one before a ticked one, else the one last deleted. */
export function rowsByThing(rows: readonly Entry[]): Map<string, Entry> {
  const rank = (row: Entry): string => (isLive(row) ? `live ${Number(!row.checked)}` : row.updatedAt);
  const best = new Map<string, Entry>();
  for (const row of rows) {
    const rival = best.get(keyOf(row.text));
    if (!rival || rank(row) > rank(rival)) best.set(keyOf(row.text), row);
  }
  return best;
}
