import { AISLE_LABELS, type Entry, type List } from '@organizer/shared';
import type { PlannedEntry } from '../entry-plan';
import { grouped } from './order';
import { isOpen, partsOf } from './things';

const NAMES_SHOWN = 2;

/** "Milk", "Milk and Eggs", "Milk, Eggs and 3 more" */
export function fewNames(names: string[]): string {
  if (names.length <= NAMES_SHOWN) return names.join(' and ');
  return `${names.slice(0, NAMES_SHOWN).join(', ')} and ${names.length - NAMES_SHOWN} more`;
}

export const capitalized = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** Only the capital that opens an entry goes: "eggs", but "BBQ sauce" and "Ben & Jerry's". */
export const inSentence = (text: string): string => (/^.[^A-Z]*$/.test(text) ? text.toLowerCase() : text);

const thingName = ({ text }: { text: string }): string => capitalized(partsOf(text).name);

export function additionNotice(entries: PlannedEntry[], listName: string): string {
  const having = (outcome: PlannedEntry['outcome']): PlannedEntry[] =>
    entries.filter((entry) => entry.outcome === outcome);
  const named = (some: PlannedEntry[], what: string): string[] =>
    some.length > 0 ? [`${fewNames(some.map(thingName))} ${what}`] : [];
  const added = having('added').length;
  const amounts = having('new-amount');
  const [onlyAmount] = amounts.length === 1 ? amounts : [];
  return [
    ...(added > 0 ? [`${added} added to ${listName}`] : []),
    ...named(having('unticked'), 'back on the list'),
    ...named(having('already-there'), 'already on the list'),
    ...named(
      amounts,
      `already on the list, ${onlyAmount ? `now ${inSentence(partsOf(onlyAmount.text).amount ?? '')}` : 'amounts changed'}`,
    ),
  ].join('. ');
}

/** "Sam added eggs". Null when all of them are the user's own, from another device. */
export function arrivalNotice(arrivals: Entry[], list: List, userId: string): string | null {
  const theirs = arrivals.filter(({ addedBy }) => addedBy !== userId);
  if (theirs.length === 0) return null;
  const people = [...new Set(theirs.map(({ addedBy }) => addedBy))].map(
    (id) => list.members.find((member) => member.userId === id)?.displayName || 'Someone',
  );
  return `${fewNames(people)} added ${fewNames(theirs.map(({ text }) => inSentence(text)))}`;
}

/** What is still open, as a message for someone without the app. */
export function plainText(list: List, entries: readonly Entry[]): string {
  const blocks = grouped(list, entries.filter(isOpen)).map(({ aisle, entries: members }) =>
    [...(aisle ? [`${AISLE_LABELS[aisle]}:`] : []), ...members.map(({ text }) => `- ${text}`)].join('\n'),
  );
  return [`${list.name}:`, ...blocks].join('\n\n');
}
