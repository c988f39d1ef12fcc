import { Injectable } from '@nestjs/common';
import { PushService } from '../push/push.service';
import type { Change } from '../rows/change';
import type { Batch, Edit } from './batch';
import { applyEntry } from './entry.writes';
import { applyList } from './list.writes';
import { openBatch } from './open-batch';
import { applyCapture, applyItem, applyProfile } from './private.writes';

export type Apply = (edit: Edit) => Promise<void>;

async function apply(batch: Batch, edit: Edit): Promise<void> {
  switch (edit.kind) {
    case 'profile':
      return applyProfile(batch, edit);
    case 'capture':
      return applyCapture(batch, edit);
    case 'item':
      return applyItem(batch, edit);
    case 'list':
      return await applyList(batch, edit);
    case 'entry':
      return applyEntry(batch, edit);
  }
}

/** The one path of a user's writes, from the sync route and from the routes of single rows. */
@Injectable()
export class WritesService {
  constructor(private readonly push: PushService) {}

  /** Gets ready for these edits, and gives the function that applies one of them or throws its refusal. */
  async prepare(change: Change, userId: string, edits: Edit[]): Promise<Apply> {
    const batch = await openBatch(change, userId, edits);
    change.afterCommit(async () => {
      for (const [listId, { verb, text }] of batch.activity) {
        const list = change.get('list', listId);
        if (list && !list.deletedAt) await this.push.notifyActivity(list, userId, `${verb} ${text}`);
      }
    });
    return (edit) => apply(batch, edit);
  }
}
