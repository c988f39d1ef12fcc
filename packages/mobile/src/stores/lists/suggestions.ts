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

/** The past things with a word that starts as `typed` does. An amount typed before it is kept: "2 mi" gives "2 milk". */
export function suggest(past: PastThing[], typed: string): string[] {
  const { name, amount } = partsOf(typed);
  const start = ` ${foldText(name)}`;
  return past
    .filter(({ folded }) => folded.includes(start))
    .slice(0, SUGGESTIONS_SHOWN)
    .map((thing) => (amount ? `${amount} ${thing.name}` : thing.name));
}
