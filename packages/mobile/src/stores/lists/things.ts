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

/** Deleted entries included: they are the list's memory of what it has held. */
export function entriesOf(entries: Tables['entry'], listId: string): Entry[] {
  const found: Entry[] = [];
  for (const entry of entries.values()) if (entry.listId === listId) found.push(entry);
  return found;
}
