import type { RowKind } from '@organizer/shared';
import { Prisma } from '../../generated/client';
import type { Change } from '../rows/change';
import type { Batch, Edit } from './batch';

interface Links {
  listId?: string | null;
  groceryListId?: string | null;
  captureId?: string | null;
  displayName?: string;
}

/** Locks the user's lists that the edits change, and loads every row that they name. */
export async function openBatch(change: Change, userId: string, edits: Edit[]): Promise<Batch> {
  const ofKind = (kind: RowKind): Edit[] => edits.filter((edit) => edit.kind === kind);
  const rowIds = (kind: RowKind): string[] => ofKind(kind).map(({ rowId }) => rowId);
  const linked = (kind: RowKind, field: keyof Links): string[] =>
    ofKind(kind).flatMap(({ fields }) => (fields as Links)[field] ?? []);

  // Every list shows the names of its members.
  const isRenaming = linked('profile', 'displayName').length > 0;
  const writtenLists = [...rowIds('list'), ...linked('entry', 'listId')];
  const listIds =
    isRenaming || writtenLists.length + rowIds('entry').length > 0
      ? await change.lock(Prisma.sql`ARRAY(
          SELECT "listId" FROM "Membership" WHERE "userId" = ${userId}::uuid AND (
            ${isRenaming}::boolean
            OR "listId" = ANY(${writtenLists}::uuid[])
            OR "listId" IN (SELECT "listId" FROM "ListEntry" WHERE id = ANY(${rowIds('entry')}::uuid[]))))`)
      : [];

  const namedLists = [...writtenLists, ...linked('item', 'listId'), ...linked('profile', 'groceryListId')];
  await change.load('list', [...listIds, ...namedLists]);
  await change.load('entry', rowIds('entry'));
  await change.load('item', rowIds('item'));
  await change.load('capture', [...rowIds('capture'), ...linked('item', 'captureId')]);
  await change.load('profile', ofKind('profile').length > 0 ? [userId] : []);

  const newLists = rowIds('list').filter((id) => !change.get('list', id));
  const accountIds = (await change.load('profile', newLists)).map(({ id }) => id);
  return { userId, change, listIds, accountIds, activity: new Map() };
}
