import { Injectable } from '@nestjs/common';
import type { Cursor, RowKind, RowOf, Rows, SyncResponse } from '@organizer/shared';
import { Prisma } from '../../generated/client';
import { DatabaseService } from '../database/database.service';
import { asJson, scopeColumnOf, scopesOf, selectRows, tableOf } from '../rows/row-queries';
import { ROW_KINDS, ROW_TABLES, scopeOf } from '../rows/row-tables';

export const PAGE_ROWS = 1000;

/** The revisions of a scope that a device lacks: above `seen`, up to `head`. */
interface Span {
  id: string;
  seen: number;
  head: number;
}

interface Found {
  kind: RowKind;
  scopeId: string;
  row: RowOf<RowKind>;
}

const inPageOrder = (a: Found, b: Found): number =>
  a.scopeId === b.scopeId ? a.row.rev - b.row.rev : a.scopeId < b.scopeId ? -1 : 1;

function groupByKind(page: Found[]): Rows {
  const rowsOf = (kind: RowKind): object[] =>
    page.filter((found) => found.kind === kind).map(({ row }) => row);
  return Object.fromEntries(ROW_KINDS.map((kind) => [kind, rowsOf(kind)])) as Rows;
}

@Injectable()
export class PullService {
  pageRows = PAGE_ROWS;

  constructor(private readonly db: DatabaseService) {}

  /**
   * A page of what changed since the cursor. The counters and the memberships are read in one snapshot,
   * and no row above its counter is sent, so a change that commits meanwhile falls to the next pull.
   */
  async pull(userId: string, cursor: Cursor): Promise<Omit<SyncResponse, 'outcomes'>> {
    const heads = await this.db.$queryRaw<{ id: string; rev: number; changedAt: Date | null }[]>`
      SELECT id, rev, "changedAt" FROM "Scope" WHERE id = ANY(${scopesOf(userId)})`;
    const spans = heads.map(({ id, rev }): Span => {
      const seen = cursor[id] ?? 0;
      return { id, head: rev, seen: seen <= rev ? seen : 0 };
    });
    const behind = spans.filter(({ seen, head }) => seen < head);
    const found = await Promise.all(ROW_KINDS.map((kind) => this.read(kind, userId, behind)));
    const changes = found.flat().sort(inPageOrder);

    const next = changes[this.pageRows];
    const reached = ({ id, seen, head }: Span): number => {
      if (!next || id < next.scopeId) return head;
      return id === next.scopeId ? next.row.rev - 1 : seen;
    };
    return {
      rows: groupByKind(changes.slice(0, this.pageRows)),
      cursor: Object.fromEntries(spans.map((span) => [span.id, reached(span)])),
      witness: heads
        .flatMap(({ changedAt }) => changedAt?.toISOString() ?? [])
        .sort()
        .at(-1),
      hasMore: next !== undefined,
      listIds: spans.map(({ id }) => id).filter((id) => id !== userId),
    };
  }

  private async read(kind: RowKind, userId: string, behind: Span[]): Promise<Found[]> {
    const spans = behind.filter(({ id }) => (id === userId) === (ROW_TABLES[kind].scopeKind === 'user'));
    if (spans.length === 0) return [];
    const limit = Prisma.raw(`LIMIT ${this.pageRows + 1}`);
    // A purged row only tells a device that was long away to drop its copy; a new device has none.
    const rows = await selectRows(
      this.db,
      kind,
      Prisma.sql`jsonb_to_recordset(${asJson(spans)}) AS span(id uuid, seen int, head int), LATERAL (
        SELECT * FROM ${tableOf(kind)} t
        WHERE ${scopeColumnOf(kind)} = span.id AND rev > span.seen AND rev <= span.head
          AND (span.seen > 0 OR contenders IS NOT NULL)
        ORDER BY rev ${limit}
      ) t ORDER BY span.id, t.rev ${limit}`,
    );
    return rows.map((row) => ({ kind, scopeId: scopeOf(kind, row), row }));
  }
}
