import type { Write } from '@organizer/shared';
import type { Row } from './tables';

type Creation = Extract<Write, { action: 'create' }>;

/** The row as the server will make it. */
function newRow(write: Creation, userId: string): Row {
  const { rowId: id, updatedAt } = write;
  const row = { id, rev: 0, updatedAt, deletedAt: null };
  const owned = { ...row, ownerId: userId, createdAt: updatedAt };
  switch (write.kind) {
    case 'capture':
      return { ...row, ...write.fields, userId };
    case 'item':
      return { ...owned, ...write.fields, extEventId: null, syncState: 'pending' };
    case 'list':
      return {
        ...owned,
        ...write.fields,
        members: [{ userId, displayName: '', role: 'owner', joinedAt: updatedAt }],
      };
    case 'entry':
      return { ...row, ...write.fields, addedBy: userId };
  }
}

/** What the screen shows for a row once a queued write is laid over it. Only the server settles conflicts. */
export function replay(row: Row | undefined, write: Write, userId: string): Row | undefined {
  if (write.action === 'create') {
    const isListThereAlready = write.kind === 'list' && row?.deletedAt === null;
    return isListThereAlready ? row : { ...newRow(write, userId), rev: row?.rev ?? 0 };
  }
  const { deleted, ...fields } = { deleted: false, ...write.fields };
  const stamps = { updatedAt: write.updatedAt, deletedAt: deleted ? write.updatedAt : null };
  return row && ({ ...row, ...fields, ...stamps } as Row);
}
