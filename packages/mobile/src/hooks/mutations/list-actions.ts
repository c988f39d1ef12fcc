import type { Aisle, List, ListFields } from '@organizer/shared';
import { newId } from '@/lib/ids';
import { shareText } from '@/lib/share';
import { creation, edit } from '@/stores/changes';
import { aislesOf, moved } from '@/stores/lists/order';
import { commitAndSay, commitOwn } from '@/stores/lists/own-edits';
import { entriesOf, isTicked } from '@/stores/lists/things';
import { plainText } from '@/stores/lists/wording';
import { say } from '@/stores/notice.store';
import { commit, selectProfile, useRecords } from '@/stores/records.store';
import { removeEntries } from './entry-actions';

export function createList({ name, kind }: Pick<ListFields, 'name' | 'kind'>): string {
  const id = newId();
  void commit([creation('list', id, { name, kind, aisleOrder: [] })]);
  return id;
}

export function renameList(list: List, name: string): void {
  if (name !== list.name) void commit([edit('list', list.id, { name })]);
}

export function deleteList({ id, name, members }: List): void {
  void commitAndSay(`${name} deleted${members.length > 1 ? ' for everyone' : ''}`, {
    changes: [edit('list', id, { deleted: true })],
    undo: [edit('list', id, { deleted: false })],
  });
}

export function sendSpeechTo(list: List): void {
  void commit([edit('profile', selectProfile(useRecords.getState()).id, { groceryListId: list.id })]);
  say(`Spoken groceries now go to ${list.name}`);
}

export function clearTicked(list: List): void {
  const ticked = entriesOf(useRecords.getState().tables.entry, list.id).filter(isTicked);
  removeEntries(ticked, `${ticked.length} cleared`);
}

export async function sendAsText(list: List): Promise<void> {
  try {
    const result = await shareText(plainText(list, entriesOf(useRecords.getState().tables.entry, list.id)));
    if (result === 'copied') say('List copied. Paste it into a message.');
  } catch {
    say('The list could not be shared from this device.');
  }
}

/** Puts an aisle where another stands in the walk through the shop. */
export function moveAisle(list: List, aisle: Aisle, to: Aisle): void {
  const aisles = aislesOf(list);
  void commitOwn([
    edit('list', list.id, { aisleOrder: moved(aisles, aisles.indexOf(aisle), aisles.indexOf(to)) }),
  ]);
}
