import { derivedEntryId, onDemandListId } from '@organizer/shared';
import { edit } from '@/stores/changes';
import type { Change } from '@/stores/sync/tables';
import { newEntry, newList, newNote } from './changes';
import type { Dice } from './dice';
import { TOO_LARGE } from './network';
import type { Tab } from './tab';

/** Something that a user could do with what this tab shows. No two texts are alike, so each names its write. */
export function randomEdit({ view: { tables }, profile }: Tab, dice: Dice): Change[] {
  const words = () => `text ${dice.id().slice(0, 8)}`;
  const list = dice.pick([...tables.list.values()].filter(({ deletedAt }) => !deletedAt));
  const entry = dice.pick([...tables.entry.values()].slice(0, 4));
  const item = dice.pick([...tables.item.values()].slice(0, 2));
  const addTo = (listId: string) =>
    newEntry(derivedEntryId(listId, dice.pick(['milk', 'eggs', 'rice', 'tea'])), listId, words());
  const groceriesId = onDemandListId(profile.id, 'grocery');

  return dice.weigh<() => Change[]>([
    [4, () => [newNote(dice.id(), words())]],
    [2, () => [newNote(dice.id(), words()), newList(groceriesId, 'Groceries'), addTo(groceriesId)]],
    [1, () => [newNote(dice.id(), dice.pick([TOO_LARGE, ''])), newNote(dice.id(), words())]],
    [1, () => [edit('profile', profile.id, { displayName: words() })]],
    [list ? 4 : 0, () => [addTo(list.id)]],
    [list ? 1 : 0, () => [edit('list', list.id, dice.chance(30) ? { deleted: true } : { name: words() })]],
    [entry ? 6 : 0, () => [edit('entry', entry.id, { checked: !entry.checked })]],
    [entry ? 5 : 0, () => [edit('entry', entry.id, { text: words() })]],
    [entry ? 1 : 0, () => [edit('entry', entry.id, { deleted: !entry.deletedAt })]],
    [item ? 5 : 0, () => [edit('item', item.id, { title: words() })]],
    [item ? 1 : 0, () => [edit('item', item.id, { deleted: !item.deletedAt })]],
  ])();
}
