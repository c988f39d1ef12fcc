import {
  AISLE_LABELS,
  aisleOf,
  toSchedule,
  type Aisle,
  type Entry,
  type List,
  type Timing,
} from '@organizer/shared';
import { announce } from '@/lib/announce';
import { feelSuccess, feelTick } from '@/lib/haptics';
import { newId } from '@/lib/ids';
import { creation, edit } from '@/stores/changes';
import { planEntries } from '@/stores/entry-plan';
import { moved, placeAt } from '@/stores/lists/order';
import { commitAndSay, commitOwn } from '@/stores/lists/own-edits';
import { entriesOf, isLive, isOpen, keyOf } from '@/stores/lists/things';
import { additionNotice } from '@/stores/lists/wording';
import { commit, useRecords } from '@/stores/records.store';
import type { Change } from '@/stores/sync/tables';

const siblingsOf = ({ id, listId }: Entry): Entry[] =>
  entriesOf(useRecords.getState().tables.entry, listId).filter((other) => other.id !== id && isLive(other));

const setDeleted = ({ id }: Entry, deleted: boolean): Change => edit('entry', id, { deleted });

export function addEntries(list: List, texts: string[]): Promise<boolean> {
  const plan = planEntries(useRecords.getState().tables, list, texts);
  return commitAndSay(additionNotice(plan.entries, list.name), plan, plan.entries.at(-1)?.id);
}

export function toggleEntry(entry: Entry): void {
  void commit([edit('entry', entry.id, { checked: !entry.checked })]);
  if (entry.checked || siblingsOf(entry).some(isOpen)) return feelTick();
  feelSuccess();
  announce('All done');
}

export function putBack(entry: Entry): void {
  void commit([setDeleted(entry, false)]);
}

export function removeEntries(entries: Entry[], message: string): void {
  const changes = entries.map((entry) => setDeleted(entry, true));
  void commitAndSay(message, { changes, undo: entries.map((entry) => setDeleted(entry, false)) });
}

/** Rewording an entry into a thing that the list already has leaves one row. */
export function rewordEntry(entry: Entry, text: string): void {
  if (text === entry.text) return;
  const isSameThing = keyOf(text) === keyOf(entry.text);
  const twin = isSameThing ? undefined : siblingsOf(entry).find((other) => keyOf(other.text) === keyOf(text));
  const { tables } = useRecords.getState();
  const list = tables.list.get(entry.listId);
  if (list && twin) return sendTo(list, entry, text, `${text} was already on the list`);
  // A chosen aisle stays with a closer description ("oat milk"), not with another kind of thing.
  const losesAisle = entry.aisle !== null && aisleOf(text) !== aisleOf(entry.text);
  void commitOwn([edit('entry', entry.id, losesAisle ? { text, aisle: null } : { text })], entry.id);
}

function sendTo(list: List, entry: Entry, text: string, message: string): void {
  const { changes, undo } = planEntries(useRecords.getState().tables, list, [text]);
  void commitAndSay(message, {
    changes: [...changes, setDeleted(entry, true)],
    undo: [...undo, setDeleted(entry, false)],
  });
}

export function moveToList(entry: Entry, list: List): void {
  sendTo(list, entry, entry.text, `${entry.text} moved to ${list.name}`);
}

export function moveToAisle(entry: Entry, aisle: Aisle): void {
  const plan = {
    changes: [edit('entry', entry.id, { aisle })],
    undo: [edit('entry', entry.id, { aisle: entry.aisle })],
  };
  void commitAndSay(`${entry.text} goes under ${AISLE_LABELS[aisle]} from now on`, plan, entry.id);
}

/** Makes a task that only this user sees, which rings at the chosen time itself. */
export function remindOf({ text, listId }: Entry, timing: Timing, when: string): void {
  const id = newId();
  const schedule = toSchedule('task', { ...timing, remindMin: 0 }, Date.now());
  const task = { type: 'task', title: text, body: null, status: 'open', listId, captureId: null } as const;
  const message = schedule.reminderAt
    ? `Reminder set: ${when}`
    : `Task saved: ${when}. Give it a later time to be reminded.`;
  void commitAndSay(message, {
    changes: [creation('item', id, { ...task, ...schedule })],
    undo: [edit('item', id, { deleted: true })],
  });
}

/** Moves one of the entries shown together to another place among them. */
export function reorder(card: Entry[], from: number, to: number): void {
  const { entry: entries } = useRecords.getState().tables;
  const rows = moved(card, from, to).map((placed) => entries.get(placed.id) ?? placed);
  const live = rows.filter(isLive);
  void commitOwn(
    placeAt(
      live,
      live.findIndex(({ id }) => id === rows[to]?.id),
    ),
  );
  announce(`Moved to place ${to + 1} of ${card.length}`);
}
