import {
  dayOfMoment,
  finished,
  MINUTE_MS,
  nextOccurrence,
  postponed,
  retimed,
  toWall,
  type Item,
  type ItemFields,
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

export function editItem(item: Item, fields: Partial<ItemFields>): Promise<boolean> {
  return commit([itemEdit(item, fields)]);
}

export function retimeItem(item: Item, timing: Timing, type = item.type): Promise<boolean> {
  const schedule = retimed({ ...item, type }, timing, Date.now(), homeZone());
  return editItem(item, type === item.type ? schedule : { ...schedule, type });
}
