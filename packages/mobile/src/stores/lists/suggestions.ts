import { foldText, type Entry } from '@organizer/shared';
import { isOpen, partsOf, rowsByThing } from './things';
import { capitalized } from './wording';

const SUGGESTIONS_SHOWN = 8;

export interface PastThing {
  name: string;
  folded: string;
}

/** What the list has held and does not need now, most often added first. */
export function pastThings(entries: readonly Entry[]): PastThing[] {
  return [...rowsByThing(entries.filter(({ text }) => text !== '')).values()]
    .filter((entry) => !isOpen(entry))
    .sort((a, b) => b.timesAdded - a.timesAdded || (a.updatedAt > b.updatedAt ? -1 : 1))
    .map(({ text }) => capitalized(partsOf(text).name))
    .map((name) => ({ name, folded: ` ${foldText(name)}` }));
}

/** The past things with a word that starts as `typed` does. A count is kept: "2 mi" gives "2 Milk". */
export function suggest(past: PastThing[], typed: string): string[] {
  const [, count = '', name = ''] = /^\s*(\d+ )?(.*)$/s.exec(typed) ?? [];
  const start = ` ${foldText(name)}`;
  return past
    .filter(({ folded }) => folded.includes(start))
    .slice(0, SUGGESTIONS_SHOWN)
    .map((thing) => count + thing.name);
}
