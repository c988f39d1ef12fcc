import { HttpStatus } from '@nestjs/common';
import { type EntryFields, mayUseEntryId } from '@organizer/shared';
import { notFound, Refusal } from '../../common/refusal';
import { listOfMember } from '../members/membership';
import type { Stored } from '../rows/row-tables';
import { type Activity, type Batch, blankRow, type Edit, idTaken, restoring } from './batch';

export const MAX_INT = 2 ** 31 - 1;

function note({ activity }: Batch, { listId, text }: Stored<'entry'>, verb: Activity['verb']): void {
  if (!activity.has(listId)) activity.set(listId, { verb, text });
}

/** The adder may not have seen the row, so what the list remembers of the thing is kept. */
function addedAgain(known: Stored<'entry'>, fields: Omit<EntryFields, 'listId'>): Partial<EntryFields> {
  const wasGone = known.checked || known.deletedAt !== null;
  const counted = Math.min(known.timesAdded + Number(wasGone), MAX_INT);
  return { ...fields, aisle: fields.aisle ?? undefined, timesAdded: Math.max(counted, fields.timesAdded) };
}

function createEntry(batch: Batch, edit: Edit<'entry'> & { action: 'create' }): void {
  const { change, userId } = batch;
  const { listId, ...fields } = edit.fields;
  if (listOfMember(change, listId, userId).deletedAt) {
    throw new Refusal(HttpStatus.NOT_FOUND, 'list_deleted', 'This list was deleted.');
  }
  const known = change.get('entry', edit.rowId);
  if ((known && known.listId !== listId) || !mayUseEntryId(listId, edit.rowId)) throw idTaken();
  const row = { ...(known ?? { ...blankRow(edit), ...edit.fields }), addedBy: userId };
  const written = known ? addedAgain(known, fields) : fields;
  note(batch, change.merge('entry', row, restoring(written), edit.stamp), 'added');
}

export function applyEntry(batch: Batch, edit: Edit<'entry'>): void {
  if (edit.action === 'create') return createEntry(batch, edit);
  const { change, userId } = batch;
  const before = change.get('entry', edit.rowId);
  if (!before) throw notFound('list');
  listOfMember(change, before.listId, userId);
  const after = change.merge('entry', before, restoring(edit.fields), edit.stamp);
  if (after.deletedAt) return;
  if (after.checked && !before.checked) note(batch, after, 'checked off');
  else if (!after.checked && (before.checked || before.deletedAt)) note(batch, after, 'added');
}
