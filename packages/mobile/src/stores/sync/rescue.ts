import { writeSchema, type Write } from '@organizer/shared';
import type { Row, RowMaps } from './tables';

/** What other rows point at comes first. */
const PARENTS_FIRST = ['list', 'capture', 'item', 'entry', 'profile'] as const;

interface Rescuer {
  userId: string;
  newId: () => string;
  /** How far the device's clock is ahead. The server takes that off again. */
  clockErrorMs: number;
}

const isAhead = (mine: Row, theirs: Row): boolean =>
  mine.rev > theirs.rev || mine.updatedAt > theirs.updatedAt;

/**
 * Writes that give a server restored from a backup what the device still has. Each keeps its old time and
 * comes from a device of its own that has seen nothing, so it loses to whatever was edited since.
 */
export function rescueWrites(
  held: RowMaps,
  restored: RowMaps,
  { userId, newId, clockErrorMs }: Rescuer,
): Write[] {
  const deviceId = newId();
  const isOwn = (row?: Row): boolean => row !== undefined && 'ownerId' in row && row.ownerId === userId;
  const mayWrite = (kind: (typeof PARENTS_FIRST)[number], row: Row): boolean => {
    if (kind === 'list') return isOwn(row);
    if (kind !== 'entry' || !('listId' in row) || row.listId === null) return true;
    const list = held.list.get(row.listId);
    return !list?.deletedAt && (isOwn(list) || restored.list.has(row.listId));
  };

  return PARENTS_FIRST.flatMap((kind) =>
    [...held[kind].values()].flatMap((row) => {
      const theirs = restored[kind].get(row.id);
      const isLost = theirs ? isAhead(row, theirs) : row.deletedAt === null;
      if (!isLost || !mayWrite(kind, row)) return [];
      // The schema keeps the fields that a device may write, and drops the server's own.
      const { data: write } = writeSchema.safeParse({
        action: theirs ? 'update' : 'create',
        kind,
        rowId: row.id,
        fields: { ...row, deleted: row.deletedAt !== null },
        opId: newId(),
        deviceId,
        updatedAt: new Date(Date.parse(row.updatedAt) + clockErrorMs).toISOString(),
        baseRev: 0,
      });
      return write ? [write] : [];
    }),
  );
}
