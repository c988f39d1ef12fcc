import {
  dayOfMoment,
  finished,
  MINUTE_MS,
  nextOccurrence,
  postponed,
  retimed,
  shownTiming,
  toWall,
  type Item,
  type ItemFields,
  type ItemType,
  type List,
  type Occurrence,
  type Timing,
} from '@organizer/shared';
import { formatClock, formatNearDay } from '@/lib/format-time';
import { feelSuccess, feelTick } from '@/lib/haptics';
import { edit, itemEdit } from './changes';
import { say } from './notice.store';
import { commit, selectProfile, useRecords } from './records.store';

type Edit = [item: Item, fields: Partial<ItemFields>];
type Undo = () => void;

const homeZone = (): string => selectProfile(useRecords.getState()).homeZone;
const nameDay = (moment: string): string =>
  formatNearDay(dayOfMoment(moment, homeZone()), toWall(Date.now(), homeZone()).day);

/** Commits the edits as one action, says so, and returns what takes them back. */
function act(edits: Edit[], message: string, onUndo?: () => void): Undo {
  void commit(edits.map(([item, fields]) => itemEdit(item, fields)));
  const undo = (): void => {
    const before = edits.map(([item, fields]) => {
      const names = Object.keys(fields) as (keyof ItemFields)[];
      return itemEdit(item, Object.fromEntries(names.map((name) => [name, item[name]])));
    });
    void commit(before);
    onUndo?.();
  };
  say(message, undo);
  return undo;
}

/** Closes the item, or moves a repeating one on to `next`. */
export function finishItem(item: Item, next: Occurrence | null, onUndo?: () => void): Undo {
  feelSuccess();
  const message = next ? `Done. Next: ${nameDay(next.at)}` : `Done: ${item.title}`;
  return act([[item, finished(item, next, Date.now())]], message, onUndo);
}

export function completeItem(item: Item, onUndo?: () => void): Undo {
  return finishItem(item, nextOccurrence(item, Date.now(), homeZone()), onUndo);
}

export function reopenItem(item: Item): void {
  act([[item, { status: 'open' }]], `Not done: ${item.title}`);
}

export function restoreItem({ id, title }: Item): void {
  void commit([edit('item', id, { deleted: false })]);
  say(`Restored: ${title}`);
}

export function deleteItem({ id, title }: Item): void {
  feelTick();
  void commit([edit('item', id, { deleted: true })]);
  say(`Deleted: ${title}`, () => commit([edit('item', id, { deleted: false })]));
}

/** Moves tasks to `day`, or to no date. */
export function postponeTasks(tasks: Item[], day: string | null, onUndo?: () => void): void {
  const [now, zone] = [Date.now(), homeZone()];
  const what = tasks.length === 1 ? 'Moved' : `${tasks.length} moved`;
  const edits = tasks.map((task): Edit => [task, postponed(task, day, now, zone)]);
  act(edits, `${what} to ${day === null ? 'No date' : nameDay(day)}`, onUndo);
}

/** Rings again after `minutes`, and leaves the item's own time alone. */
export function snoozeItem(item: Item, minutes: number, onUndo?: () => void): void {
  const until = Date.now() + minutes * MINUTE_MS;
  const message = `Reminder at ${formatClock(toWall(until, homeZone()).minutes)}`;
  act([[item, { snoozedUntil: new Date(until).toISOString() }]], message, onUndo);
}

/** Typing that is saved a moment after a delete must not bring the item back. */
export function rewordItem(id: string, words: Partial<Pick<ItemFields, 'title' | 'body'>>): void {
  const isDeleted = useRecords.getState().tables.item.get(id)?.deletedAt !== null;
  void commit([edit('item', id, isDeleted ? { ...words, deleted: true } : words)]);
}

export function retimeItem(item: Item, timing: Timing): void {
  void commit([itemEdit(item, retimed(item, timing, Date.now(), homeZone()))]);
}

/** A note has no date, so this can drop one; Undo brings it back. */
export function retypeItem(item: Item, type: ItemType): void {
  const [now, zone] = [Date.now(), homeZone()];
  const schedule = retimed({ ...item, type }, shownTiming(item, now, zone), now, zone);
  act([[item, { ...schedule, type }]], `Now ${type === 'event' ? 'an' : 'a'} ${type}`);
}

export function fileItem(item: Item, list: Pick<List, 'id' | 'name'> | null): void {
  act([[item, { listId: list?.id ?? null }]], list ? `Moved to ${list.name}` : 'Taken off the list');
}
