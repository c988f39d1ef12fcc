import { type Item, SCHEDULE_FIELDS } from '@organizer/shared';
import { invalid, notFound } from '../../common/refusal';
import { isMember } from '../members/membership';
import { scopeOf, type Stored } from '../rows/row-tables';
import { type Batch, blankRow, type Edit, idTaken, restoring } from './batch';

function ownRow<Kind extends 'capture' | 'item'>(batch: Batch, kind: Kind, id: string): Stored<Kind> {
  const row = batch.change.get(kind, id);
  if (!row?.contenders || scopeOf(kind, row) !== batch.userId) throw notFound(kind);
  return row;
}

/** Creating one's own row again is an edit of it. */
function rowToCreate<Kind extends 'capture' | 'item'>(
  batch: Batch,
  kind: Kind,
  fresh: Stored<Kind>,
): Stored<Kind> {
  const row = batch.change.get(kind, fresh.id) ?? fresh;
  if (scopeOf(kind, row) !== batch.userId) throw idTaken();
  return row;
}

function reaches({ change, userId }: Batch, kind: 'list' | 'capture', id: string): boolean {
  return kind === 'list' ? isMember(change.get(kind, id), userId) : change.get(kind, id)?.userId === userId;
}

/** A link that a row already has may stay, even when what it points at is gone. */
function checkLink(
  batch: Batch,
  kind: 'list' | 'capture',
  id: string | null | undefined,
  current: string | null,
): void {
  if (id && id !== current && !reaches(batch, kind, id)) throw notFound(kind);
}

export function applyProfile(batch: Batch, { rowId, fields, stamp }: Edit<'profile'>): void {
  const { change, userId } = batch;
  const profile = change.get('profile', userId);
  if (!profile || rowId !== userId) throw notFound('account');
  checkLink(batch, 'list', fields.groceryListId, profile.groceryListId);
  if (change.merge('profile', profile, fields, stamp).displayName === profile.displayName) return;
  for (const listId of batch.listIds) {
    const list = change.get('list', listId);
    if (list) change.put('list', list);
    change.afterCommit(() => change.live.announce('member:changed', listId));
  }
}

export function applyCapture(batch: Batch, edit: Edit<'capture'>): void {
  const row =
    edit.action === 'create'
      ? rowToCreate(batch, 'capture', { ...blankRow(edit), ...edit.fields, userId: batch.userId })
      : ownRow(batch, 'capture', edit.rowId);
  batch.change.merge('capture', row, restoring(edit.fields), edit.stamp);
}

function createItem(batch: Batch, edit: Edit<'item'> & { action: 'create' }): void {
  const { listId, captureId } = edit.fields;
  // The thought matters more than where it was filed: a list lost while offline only drops the link.
  const fields = {
    ...edit.fields,
    listId: listId && reaches(batch, 'list', listId) ? listId : null,
    captureId: captureId && reaches(batch, 'capture', captureId) ? captureId : null,
  };
  const blank = blankRow(edit);
  const own: Pick<Item, 'ownerId' | 'createdAt' | 'extEventId' | 'syncState'> = {
    ownerId: batch.userId,
    createdAt: blank.updatedAt,
    extEventId: null,
    syncState: 'synced',
  };
  const row = rowToCreate(batch, 'item', { ...blank, ...fields, ...own });
  batch.change.merge('item', row, restoring(fields), edit.stamp);
}

export function applyItem(batch: Batch, edit: Edit<'item'>): void {
  if (edit.action === 'create') return createItem(batch, edit);
  const { fields } = edit;
  const item = ownRow(batch, 'item', edit.rowId);
  const given = SCHEDULE_FIELDS.filter((field) => fields[field] !== undefined);
  if (given.length > 0 && given.length < SCHEDULE_FIELDS.length) {
    throw invalid('The date, time zone, reminder and repeat must be saved together.');
  }
  checkLink(batch, 'list', fields.listId, item.listId);
  checkLink(batch, 'capture', fields.captureId, item.captureId);
  batch.change.merge('item', item, restoring(fields), edit.stamp);
}
