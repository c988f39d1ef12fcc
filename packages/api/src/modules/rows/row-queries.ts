import type { RowKind, RowOf } from '@organizer/shared';
import { tryAgain } from '../../common/refusal';
import { Prisma } from '../../generated/client';
import type { Queryable } from '../database/database.service';
import { ROW_TABLES, type Stored } from './row-tables';

// Synced rows are read and written a set at a time in plain SQL: a batch costs a few statements, not a
// few per write. Only names from ROW_TABLES are spliced in; every value is a parameter.
const { raw, sql } = Prisma;

export const tableOf = (kind: RowKind): Prisma.Sql => raw(`"${ROW_TABLES[kind].name}"`);
export const scopeColumnOf = (kind: RowKind): Prisma.Sql => raw(`t."${ROW_TABLES[kind].scopeColumn}"`);
export const asJson = (value: unknown): Prisma.Sql => sql`${JSON.stringify(value)}::text::jsonb`;
export const hasId = (ids: string[]): Prisma.Sql => sql`t.id = ANY(${ids}::uuid[])`;

/** The ids of the user's scopes: their own, and each of their lists. */
export const scopesOf = (userId: string): Prisma.Sql =>
  sql`(ARRAY(SELECT "listId" FROM "Membership" WHERE "userId" = ${userId}::uuid) || ${userId}::uuid)`;

/** One JSON value a row is several times cheaper to carry through the driver than its columns. */
async function select<Row>(db: Queryable, kind: RowKind, hidden: string[], from: Prisma.Sql): Promise<Row[]> {
  const { columns, joined } = ROW_TABLES[kind];
  const shown = Object.keys(columns).filter((column) => !hidden.includes(column));
  const fields = raw([...shown.map((column) => `t."${column}"`), ...(joined ? [joined] : [])].join(', '));
  const [result] = await db.$queryRaw<{ json: string | null }[]>`
    SELECT json_agg(found)::text AS json FROM (SELECT ${fields} FROM ${from}) found`;
  const rows = JSON.parse(result?.json ?? '[]') as Record<string, unknown>[];
  for (const column of shown.filter((name) => INSTANT_COLUMN.test(name))) {
    for (const row of rows) row[column] &&= new Date(`${row[column] as string}Z`).toISOString();
  }
  return rows as Row[];
}

/** How the columns that hold instants are named. PostgreSQL's JSON gives them without zone or trailing zeros. */
const INSTANT_COLUMN = /(At|Until|From)$/;

/** Rows as devices get them. `from` names their table `t`. */
export function selectRows<Kind extends RowKind>(
  db: Queryable,
  kind: Kind,
  from: Prisma.Sql,
): Promise<RowOf<Kind>[]> {
  return select(db, kind, ['contenders'], from);
}

export function selectStored<Kind extends RowKind>(
  db: Queryable,
  kind: Kind,
  where: Prisma.Sql,
): Promise<Stored<Kind>[]> {
  return select(db, kind, [], sql`${tableOf(kind)} t WHERE ${where}`);
}

export async function saveRows(db: Queryable, kind: RowKind, rows: object[]): Promise<void> {
  const { columns, scopeColumn } = ROW_TABLES[kind];
  const updates = Object.keys(columns).map((column) => `"${column}" = excluded."${column}"`);
  const saved = await db.$executeRaw`
    INSERT INTO ${tableOf(kind)} AS t
    SELECT * FROM jsonb_populate_recordset(NULL::${tableOf(kind)}, ${asJson(rows)})
    ON CONFLICT (id) DO UPDATE SET ${raw(updates.join(', '))}
    WHERE ${scopeColumnOf(kind)} = excluded.${raw(`"${scopeColumn}"`)}`;
  // Someone else took one of these ids a moment ago. The retry will see that and refuse only that write.
  if (saved !== rows.length) throw tryAgain();
}
