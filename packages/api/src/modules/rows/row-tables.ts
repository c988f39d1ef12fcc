import type { LiveEvent, Mergeable, RowKind, RowOf } from '@organizer/shared';
import { Prisma } from '../../generated/client';

/** A row with what only the server keeps of it. */
export type Stored<Kind extends RowKind> = RowOf<Kind> & Mergeable & { id: string };

interface RowTable {
  name: Prisma.ModelName;
  columns: Record<string, string>;
  /** The column with the id of the user or the list that the row belongs to. */
  scopeColumn: string;
  scopeKind: 'user' | 'list';
  event: LiveEvent;
  /** Fields read from other tables, as SQL over the row `t`. */
  joined?: string;
}

const MEMBERS = `(
  SELECT jsonb_agg(jsonb_build_object(
    'userId', m."userId", 'displayName', u."displayName", 'role', m.role,
    'joinedAt', to_char(m."joinedAt", 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
  ) ORDER BY m.role DESC, m."joinedAt", m."userId")
  FROM "Membership" m JOIN "User" u ON u.id = m."userId" WHERE m."listId" = t.id
) AS members`;

const IN_USER_SCOPE = { scopeKind: 'user', event: 'account:changed' } as const;

/**
 * Where each kind of synced row is stored; parents come first. A new kind needs a line here, a key in
 * `rowsSchema`, and a model with `id`, `rev`, `updatedAt`, `deletedAt` and `contenders`.
 */
export const ROW_TABLES: Record<RowKind, RowTable> = {
  profile: { name: 'User', columns: Prisma.UserScalarFieldEnum, scopeColumn: 'id', ...IN_USER_SCOPE },
  capture: {
    name: 'Capture',
    columns: Prisma.CaptureScalarFieldEnum,
    scopeColumn: 'userId',
    ...IN_USER_SCOPE,
  },
  item: { name: 'Item', columns: Prisma.ItemScalarFieldEnum, scopeColumn: 'ownerId', ...IN_USER_SCOPE },
  list: {
    name: 'List',
    columns: Prisma.ListScalarFieldEnum,
    scopeColumn: 'id',
    scopeKind: 'list',
    event: 'list:changed',
    joined: MEMBERS,
  },
  entry: {
    name: 'ListEntry',
    columns: Prisma.ListEntryScalarFieldEnum,
    scopeColumn: 'listId',
    scopeKind: 'list',
    event: 'entry:changed',
  },
  imported: {
    name: 'ImportedEvent',
    columns: Prisma.ImportedEventScalarFieldEnum,
    scopeColumn: 'userId',
    ...IN_USER_SCOPE,
  },
};

export const ROW_KINDS = Object.keys(ROW_TABLES) as RowKind[];

export function scopeOf(kind: RowKind, row: object): string {
  return (row as Record<string, string>)[ROW_TABLES[kind].scopeColumn] as string;
}
