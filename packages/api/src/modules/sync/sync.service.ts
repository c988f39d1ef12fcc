import { HttpStatus, Injectable } from '@nestjs/common';
import {
  type Outcome,
  type RowKind,
  type Rows,
  type SyncRequest,
  type SyncResponse,
  writeSchema,
  writeTime,
} from '@organizer/shared';
import { Clock } from '../../common/clock';
import { Refusal } from '../../common/refusal';
import { refusalOf } from '../../common/zod.pipe';
import type { Change } from '../rows/change';
import { asJson, hasId } from '../rows/row-queries';
import { ROW_KINDS } from '../rows/row-tables';
import { RowsService } from '../rows/rows.service';
import type { Edit } from '../writes/batch';
import { type Apply, WritesService } from '../writes/writes.service';
import { HistoryService } from './history.service';
import { PullService } from './pull.service';

type Received = { opId: string } & ({ edit: Edit } | { edit?: undefined; fault: string });

function receive(given: SyncRequest['writes'][number], sentAt: string, now: number): Received {
  const parsed = writeSchema.safeParse(given);
  if (!parsed.success) return { opId: given.opId, fault: refusalOf(parsed.error.issues).message };
  const { opId, deviceId, updatedAt, baseRev, ...write } = parsed.data;
  const stamp = { time: writeTime(updatedAt, sentAt, now), device: deviceId, baseRev };
  return { opId, edit: { ...write, stamp } };
}

/** Null when the write was applied. A passing failure is no outcome: it fails the request, which is retried. */
async function refusalFor(write: Received, apply: Apply): Promise<string | null> {
  if (!write.edit) return write.fault;
  try {
    await apply(write.edit);
    return null;
  } catch (error) {
    const isFinal = error instanceof Refusal && error.getStatus() < Number(HttpStatus.INTERNAL_SERVER_ERROR);
    if (isFinal) return error.message;
    throw error;
  }
}

@Injectable()
export class SyncService {
  constructor(
    private readonly clock: Clock,
    private readonly rows: RowsService,
    private readonly writes: WritesService,
    private readonly pulls: PullService,
    private readonly history: HistoryService,
  ) {}

  async sync(userId: string, { writes, sentAt, cursor, witness }: SyncRequest): Promise<SyncResponse> {
    const now = this.clock.now();
    await this.history.check(witness);
    const received = writes.map((write) => receive(write, sentAt, now));
    const outcomes =
      received.length === 0
        ? []
        : await this.rows.change(userId, (change) => this.applyOnce(change, userId, received));
    const page = await this.pulls.pull(userId, cursor);
    const edits = received.flatMap(({ edit }) => edit ?? []);
    for (const kind of ROW_KINDS) await this.addWritten(userId, kind, edits, page.rows);
    return { outcomes, ...page, serverTime: this.clock.date().toISOString() };
  }

  /** Applies the writes that have no stored outcome yet, in order, and stores theirs. */
  private async applyOnce(change: Change, userId: string, received: Received[]): Promise<Outcome[]> {
    const stored = await change.tx.$queryRaw<{ opId: string; refusal: string | null }[]>`
      SELECT "opId", refusal FROM "Outcome"
      WHERE "userId" = ${userId}::uuid AND "opId" = ANY(${received.map(({ opId }) => opId)}::uuid[])`;
    const refusals = new Map(stored.map(({ opId, refusal }) => [opId, refusal]));
    const edits = received.flatMap(({ opId, edit }) => (edit && !refusals.has(opId) ? edit : []));
    const apply = await this.writes.prepare(change, userId, edits);

    const fresh = [];
    for (const write of received) {
      if (refusals.has(write.opId)) continue;
      const refusal = await refusalFor(write, apply);
      refusals.set(write.opId, refusal);
      fresh.push({ userId, opId: write.opId, refusal, createdAt: this.clock.date() });
    }
    await change.tx.$executeRaw`
      INSERT INTO "Outcome" SELECT * FROM jsonb_populate_recordset(NULL::"Outcome", ${asJson(fresh)})`;

    return received.map(({ opId }) => {
      const message = refusals.get(opId);
      return message ? { opId, status: 'refused', message } : { opId, status: 'applied' };
    });
  }

  /** The device drops a write once it has an outcome, so the row must come along even when the page lacks it. */
  private async addWritten(userId: string, kind: RowKind, edits: Edit[], rows: Rows): Promise<void> {
    const page: { id: string }[] = rows[kind];
    const sent = new Set(page.map(({ id }) => id));
    const missing = edits
      .filter((edit) => edit.kind === kind && !sent.has(edit.rowId))
      .map(({ rowId }) => rowId);
    if (missing.length > 0) page.push(...(await this.rows.find(userId, kind, hasId(missing))));
  }
}
