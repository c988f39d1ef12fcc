import { Injectable } from '@nestjs/common';
import type { Item } from '@organizer/shared';
import { Clock } from '../../common/clock';
import { Prisma } from '../../generated/client';
import { DatabaseService } from '../database/database.service';
import { RowsService } from '../rows/rows.service';
import {
  CalendarFault,
  type EventContent,
  type StandingEvent,
  nullOn,
  type RemoteEvent,
} from './calendar-provider';
import { type Copy, eventIdOf, loadCopies, saveCopy } from './copies';
import { changedParts, contentOf, hashesOf, PARTS } from './event-content';
import { isCurrent, type SyncRun } from './sync-run';

const EVENTS_PER_RUN = 50;
const RUN_MS = 20_000;
const ID_ATTEMPTS = 20;

const isStanding = (event: RemoteEvent | null): event is StandingEvent => Boolean(event?.content);
const hasFailed = ({ syncState }: Item): boolean => syncState === 'error';

function isOutOfStep({ calendarId, period }: SyncRun, item: Item, copy: Copy | undefined): boolean {
  if (!copy) return isCurrent(item, period) || hasFailed(item);
  const content = contentOf(item);
  if (!content || hasFailed(item) || changedParts(content, copy.ours).length > 0) return true;
  return copy.state === 'linked' && copy.calendarId !== calendarId;
}

/** Writes the app's events to Google: new ones, edits, deletions, and moves to a newly chosen calendar. */
@Injectable()
export class CalendarPushService {
  constructor(
    private readonly db: DatabaseService,
    private readonly clock: Clock,
    private readonly rows: RowsService,
  ) {}

  /** Sends a share of what is waiting, and says whether more is. */
  async push(run: SyncRun): Promise<boolean> {
    const copies = await loadCopies(this.db, run.userId);
    const candidates = Prisma.sql`(t.type = 'event' OR t."syncState" = 'error'
      OR EXISTS (SELECT FROM "CalendarCopy" WHERE "itemId" = t.id))`;
    // Events that Google has refused go last, so that they never hold up the others.
    const waiting = (await this.rows.find(run.userId, 'item', candidates))
      .filter((item) => isOutOfStep(run, item, copies.get(item.id)))
      .sort((a, b) => Number(hasFailed(a)) - Number(hasFailed(b)) || b.rev - a.rev);
    const deadline = this.clock.now() + RUN_MS;
    for (const [index, item] of waiting.entries()) {
      if (index >= EVENTS_PER_RUN || this.clock.now() > deadline) return !hasFailed(item);
      const sent = await this.send(run, item, copies.get(item.id)).catch(nullOn('rejected'));
      await this.record(run.userId, item.id, sent);
    }
    return false;
  }

  private async send(run: SyncRun, item: Item, copy: Copy | undefined): Promise<{ copy: Copy | null }> {
    const { userId, calendarId, remote } = run;
    const content = contentOf(item);
    if (copy?.state === 'linked' && content && copy.calendarId === calendarId) {
      const parts = changedParts(content, copy.ours);
      const event = await remote.update(calendarId, copy.eventId, content, parts).catch(nullOn('gone'));
      // Only the parts that were sent count as agreed: the others may hold an edit not pulled yet.
      if (isStanding(event)) {
        return {
          copy: {
            ...copy,
            ours: hashesOf(content),
            theirs: { ...copy.theirs, ...hashesOf(event.content, parts) },
          },
        };
      }
    } else if (copy?.state === 'linked') {
      // The calendar that was chosen before may be another Google account's.
      const excused = copy.calendarId === calendarId ? nullOn('gone') : nullOn('gone', 'rejected');
      await remote.delete(copy.calendarId, copy.eventId).catch(excused);
    }
    if (!content) return { copy: null };
    const event = await this.place(run, item.id, content);
    const hashes = { ours: hashesOf(content), theirs: hashesOf(event.content) };
    return { copy: { itemId: item.id, userId, calendarId, eventId: event.id, state: 'linked', ...hashes } };
  }

  /** An id that is taken is this event's own, from a lost answer or a deletion; only a dead one is passed over. */
  private async place(
    { remote, calendarId }: SyncRun,
    itemId: string,
    content: EventContent,
  ): Promise<StandingEvent> {
    for (let attempt = 0; attempt < ID_ATTEMPTS; attempt++) {
      const id = eventIdOf(itemId, attempt);
      const created = await remote.create(calendarId, id, content).catch(nullOn('id-taken'));
      if (isStanding(created)) return created;
      const updated = await remote.update(calendarId, id, content, PARTS).catch(nullOn('gone', 'rejected'));
      if (isStanding(updated)) return updated;
      if (isStanding(await remote.get(calendarId, id).catch(nullOn('gone')))) break;
    }
    throw new CalendarFault('rejected');
  }

  /** `sent` is null when Google refused the event. */
  private record(userId: string, itemId: string, sent: { copy: Copy | null } | null): Promise<void> {
    return this.rows.change(userId, async (change) => {
      if (sent?.copy) await saveCopy(change.tx, sent.copy);
      else if (sent) await change.tx.calendarCopy.deleteMany({ where: { itemId } });
      const [item] = await change.load('item', [itemId]);
      if (!item) return;
      const extEventId = sent ? (sent.copy?.eventId ?? null) : item.extEventId;
      const syncState = sent ? 'synced' : 'error';
      if (item.extEventId !== extEventId || item.syncState !== syncState)
        change.put('item', { ...item, extEventId, syncState });
    });
  }
}
