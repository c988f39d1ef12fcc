import { Injectable } from '@nestjs/common';
import { derivedEntryId, type Entry, type NewEntry, thingKey } from '@organizer/shared';
import { Prisma } from '../../generated/client';
import { RowsService } from '../rows/rows.service';
import type { Caller } from '../sessions/sessions.service';
import { MAX_INT } from '../writes/entry.writes';
import { RowWriter } from '../writes/row-writer.service';

@Injectable()
export class EntriesService {
  constructor(
    private readonly rows: RowsService,
    private readonly writer: RowWriter,
  ) {}

  async list(userId: string, listId: string): Promise<Entry[]> {
    await this.rows.getLive(userId, 'list', listId);
    const onList = Prisma.sql`t."listId" = ${listId}::uuid AND t."deletedAt" IS NULL ORDER BY t.position, t.id`;
    return this.rows.find(userId, 'entry', onList);
  }

  async add(caller: Caller, listId: string, body: NewEntry): Promise<Entry> {
    const entries = await this.list(caller.userId, listId);
    const key = thingKey(body.text);
    const keyOf = new Map(entries.map(({ id, text }) => [id, thingKey(text)]));
    const derivedId = derivedEntryId(listId, key);
    // An entry that was renamed keeps the id of the thing that it used to be.
    const id =
      entries.find((entry) => keyOf.get(entry.id) === key)?.id ??
      (keyOf.has(derivedId) ? undefined : derivedId);
    const position = Math.min((entries.at(-1)?.position ?? -1) + 1, MAX_INT);
    const usual = { id, position, checked: false, aisle: null, timesAdded: 1 };
    return this.writer.create(caller, 'entry', { ...usual, ...body, listId });
  }
}
