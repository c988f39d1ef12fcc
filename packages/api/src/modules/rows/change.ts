import { mergeWrite, type RowKind, type Stamp } from '@organizer/shared';
import { tryAgain } from '../../common/refusal';
import type { Prisma } from '../../generated/client';
import type { Queryable } from '../database/database.service';
import type { LiveGateway } from '../live/live.gateway';
import { asJson, hasId, saveRows, selectStored } from './row-queries';
import { ROW_KINDS, ROW_TABLES, scopeOf, type Stored } from './row-tables';

type Step = () => unknown;

const rowsByKind = (): Map<RowKind, Map<string, object>> =>
  new Map(ROW_KINDS.map((kind) => [kind, new Map<string, object>()]));

/**
 * One transaction on synced rows: lock their scopes, load them, then change them in memory.
 * Each changed row gets the next revision of its scope, and all are saved together at the end.
 */
export class Change {
  private readonly heads = new Map<string, number>();
  private readonly newScopes: string[] = [];
  private readonly loaded = rowsByKind();
  private readonly changed = rowsByKind();
  private readonly lastSteps: Step[] = [];
  private readonly effects: Step[] = [];

  constructor(
    readonly tx: Queryable,
    readonly live: LiveGateway,
  ) {}

  /**
   * Locks the scopes that exist among `ids`, an SQL array, and gives their ids.
   * To rule out deadlocks, a change locks one user and then, in one call, lists.
   */
  async lock(ids: Prisma.Sql): Promise<string[]> {
    const scopes = await this.tx.$queryRaw<{ id: string; rev: number }[]>`
      SELECT id, rev FROM "Scope" WHERE id = ANY(${ids}::uuid[]) ORDER BY id FOR UPDATE`;
    for (const { id, rev } of scopes) if (!this.heads.has(id)) this.heads.set(id, rev);
    return scopes.map(({ id }) => id);
  }

  addScope(id: string): void {
    this.heads.set(id, 0);
    this.newScopes.push(id);
  }

  /** Loads by ids or by a condition on the table `t`. A row that was loaded before keeps its changes. */
  async load<Kind extends RowKind>(kind: Kind, which: string[] | Prisma.Sql): Promise<Stored<Kind>[]> {
    if (Array.isArray(which) && which.length === 0) return [];
    const rows = await selectStored(this.tx, kind, Array.isArray(which) ? hasId(which) : which);
    return rows.map((row) => {
      const current = this.get(kind, row.id) ?? row;
      this.loaded.get(kind)?.set(row.id, current);
      return current;
    });
  }

  get<Kind extends RowKind>(kind: Kind, id: string): Stored<Kind> | undefined {
    return this.loaded.get(kind)?.get(id) as Stored<Kind> | undefined;
  }

  all<Kind extends RowKind>(kind: Kind): Stored<Kind>[] {
    return [...(this.loaded.get(kind)?.values() ?? [])] as Stored<Kind>[];
  }

  /** Stores a row as it is, at a new revision. This is how the server writes rows and fields of its own. */
  put<Kind extends RowKind>(kind: Kind, row: Stored<Kind>): Stored<Kind> {
    return this.keep<Kind>(kind, { ...row, rev: this.nextRev(kind, row) });
  }

  /** Merges a write into a row, at a new revision. */
  merge<Kind extends RowKind>(kind: Kind, row: Stored<Kind>, fields: object, stamp: Stamp): Stored<Kind> {
    return this.keep<Kind>(kind, mergeWrite(row, fields, stamp, this.nextRev(kind, row)));
  }

  /** For statements that need the changed rows to be in the database. */
  beforeCommit(step: Step): void {
    this.lastSteps.push(step);
  }

  afterCommit(effect: Step): void {
    this.effects.push(effect);
  }

  /** Writes everything, and gives what is to be done once it is committed. */
  async save(now: Date): Promise<Step[]> {
    await this.saveHeads(now);
    const notices: Step[] = [];
    for (const [kind, byId] of this.changed) {
      const rows = [...byId.values()];
      if (rows.length > 0) await saveRows(this.tx, kind, rows);
      for (const scopeId of new Set(rows.map((row) => scopeOf(kind, row)))) {
        notices.push(() => this.live.announce(ROW_TABLES[kind].event, scopeId));
      }
    }
    for (const step of this.lastSteps) await step();
    return [...this.effects, ...notices];
  }

  private async saveHeads(now: Date): Promise<void> {
    if (this.newScopes.length > 0) {
      const data = this.newScopes.map((id) => ({ id, rev: 0 }));
      const { count } = await this.tx.scope.createMany({ data, skipDuplicates: true });
      if (count < data.length) throw tryAgain();
    }
    await this.tx.$executeRaw`
      WITH moment AS (INSERT INTO "Moment" (id, at) VALUES (gen_random_uuid(), ${now}) RETURNING at)
      UPDATE "Scope"
      SET rev = (${asJson(Object.fromEntries(this.heads))} ->> id::text)::int, "changedAt" = (SELECT at FROM moment)
      WHERE id = ANY(${[...this.heads.keys()]}::uuid[])`;
  }

  private nextRev(kind: RowKind, row: object): number {
    const scopeId = scopeOf(kind, row);
    const head = this.heads.get(scopeId);
    // The row came into the caller's reach between locking and loading.
    if (head === undefined) throw tryAgain();
    this.heads.set(scopeId, head + 1);
    return head + 1;
  }

  private keep<Kind extends RowKind>(kind: Kind, row: Stored<Kind>): Stored<Kind> {
    this.loaded.get(kind)?.set(row.id, row);
    this.changed.get(kind)?.set(row.id, row);
    return row;
  }
}
