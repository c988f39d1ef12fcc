import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { RowKind, RowOf, Stamp, Write, WrittenAt } from '@organizer/shared';
import { Clock } from '../../common/clock';
import { RowsService } from '../rows/rows.service';
import type { Caller } from '../sessions/sessions.service';
import type { Edit } from './batch';
import { WritesService } from './writes.service';

type Body<Kind extends RowKind, Action> = Extract<Write, { kind: Kind; action: Action }>['fields'] &
  WrittenAt;

/** Turns a request about one row into a write, and answers with the row as it then stands. */
@Injectable()
export class RowWriter {
  constructor(
    private readonly clock: Clock,
    private readonly rows: RowsService,
    private readonly writes: WritesService,
  ) {}

  create<Kind extends RowKind>(
    caller: Caller,
    kind: Kind,
    body: Body<Kind, 'create'> & { id?: string },
  ): Promise<RowOf<Kind>> {
    const { id = randomUUID(), ...rest } = body;
    return this.write(caller, kind, 'create', id, rest);
  }

  update<Kind extends RowKind>(
    caller: Caller,
    kind: Kind,
    id: string,
    body: Body<Kind, 'update'>,
  ): Promise<RowOf<Kind>> {
    return this.write(caller, kind, 'update', id, body);
  }

  async delete(caller: Caller, kind: RowKind, id: string, when: WrittenAt): Promise<void> {
    const body = { ...when, deleted: true };
    await this.write(caller, kind, 'update', id, body);
  }

  private async write<Kind extends RowKind>(
    { userId, sessionId }: Caller,
    kind: Kind,
    action: Edit['action'],
    rowId: string,
    { updatedAt, ...fields }: WrittenAt,
  ): Promise<RowOf<Kind>> {
    const now = this.clock.now();
    const stamp: Stamp = updatedAt
      ? { time: Math.min(now, Date.parse(updatedAt)), device: sessionId, baseRev: 0 }
      : { time: now, device: sessionId, baseRev: Infinity };
    const edit = { kind, action, rowId, fields, stamp } as Edit;
    await this.rows.change(userId, async (change) => {
      const apply = await this.writes.prepare(change, userId, [edit]);
      // These requests keep no order, so a late one must not replace its own session's newer write.
      const row = change.get(kind, rowId);
      if (row && stamp.time < Date.parse(row.updatedAt)) stamp.device = randomUUID();
      await apply(edit);
    });
    return this.rows.get(userId, kind, rowId);
  }
}
