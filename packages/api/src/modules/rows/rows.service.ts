import { Injectable, Logger } from '@nestjs/common';
import type { RowKind, RowOf } from '@organizer/shared';
import { Clock } from '../../common/clock';
import { describeFailure } from '../../common/describe-failure';
import { notFound, signedOut } from '../../common/refusal';
import { Prisma } from '../../generated/client';
import { DatabaseService } from '../database/database.service';
import { LiveGateway } from '../live/live.gateway';
import { Change } from './change';
import { hasId, scopeColumnOf, scopesOf, selectRows, tableOf } from './row-queries';

/** The way to read and change synced rows on behalf of a user. */
@Injectable()
export class RowsService {
  private readonly logger = new Logger('Rows');

  constructor(
    private readonly db: DatabaseService,
    private readonly clock: Clock,
    private readonly live: LiveGateway,
  ) {}

  /** Runs `work` in a transaction that holds the user's scope, then tells the devices concerned. */
  async change<Result>(userId: string, work: (change: Change) => Promise<Result>): Promise<Result> {
    const { result, effects } = await this.db.$transaction(async (tx) => {
      const change = new Change(tx, this.live);
      const [held] = await change.lock(Prisma.sql`${[userId]}`);
      if (!held) throw signedOut();
      return { result: await work(change), effects: await change.save(this.clock.date()) };
    });
    // The change is stored, so a failed notice must not make it look refused.
    const report = (error: unknown): void => this.logger.error(describeFailure(error));
    await Promise.all(effects.map((effect) => Promise.resolve().then(effect).catch(report)));
    return result;
  }

  /** The rows within the user's reach that meet a condition on the table `t`, deleted ones included. */
  find<Kind extends RowKind>(userId: string, kind: Kind, where: Prisma.Sql): Promise<RowOf<Kind>[]> {
    const inReach = Prisma.sql`${scopeColumnOf(kind)} = ANY(${scopesOf(userId)})`;
    return selectRows(this.db, kind, Prisma.sql`${tableOf(kind)} t WHERE ${inReach} AND ${where}`);
  }

  /** Those that are not deleted, the last changed first. */
  findLive<Kind extends RowKind>(userId: string, kind: Kind): Promise<RowOf<Kind>[]> {
    return this.find(userId, kind, Prisma.sql`t."deletedAt" IS NULL ORDER BY t."updatedAt" DESC, t.id`);
  }

  /** Also gives a deleted row. */
  async get<Kind extends RowKind>(userId: string, kind: Kind, id: string): Promise<RowOf<Kind>> {
    const [row] = await this.find(userId, kind, hasId([id]));
    if (!row) throw notFound(kind);
    return row;
  }

  async getLive<Kind extends RowKind>(userId: string, kind: Kind, id: string): Promise<RowOf<Kind>> {
    const row = await this.get(userId, kind, id);
    if (row.deletedAt) throw notFound(kind);
    return row;
  }
}
