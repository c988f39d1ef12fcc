import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { DatabaseService } from '../database/database.service';
import type { Change } from '../rows/change';
import { hasId } from '../rows/row-queries';
import type { Stored } from '../rows/row-tables';
import { RowsService } from '../rows/rows.service';
import { type StandingEvent, nullOn, type RemoteEvent } from './calendar-provider';
import { type Copy, loadCopies, readEventId, saveCopy } from './copies';
import { changedParts, contentOf, fieldsFrom, hashesOf } from './event-content';
import { importEvents } from './imported-events';
import { isCurrent, type SyncRun } from './sync-run';

/** Brings Google's changes in: edits to the app's own events, and everything else as read-only rows. */
@Injectable()
export class CalendarPullService {
  constructor(
    private readonly db: DatabaseService,
    private readonly clock: Clock,
    private readonly rows: RowsService,
  ) {}

  async pull(run: SyncRun, syncToken: string | null): Promise<void> {
    const { userId, calendarId, remote, period } = run;
    const recent =
      syncToken === null ? null : await remote.listChanges(calendarId, syncToken).catch(nullOn('gone'));
    const changes = recent ?? (await remote.listChanges(calendarId, period));
    const isWhole = recent === null;
    const listed = new Map(changes.events.map((event) => [event.id, event]));

    const copies = await loadCopies(this.db, userId);
    const named = [...listed.values()].flatMap((event) => readEventId(event) ?? []);
    const itemIds = [...named.map(({ itemId }) => itemId), ...(isWhole ? copies.keys() : [])];
    const items = new Map(
      (await this.rows.find(userId, 'item', hasId(itemIds))).map((item) => [item.id, item]),
    );
    const ownIds = new Set(named.filter(({ itemId }) => items.has(itemId)).map(({ eventId }) => eventId));
    // A whole listing may leave out what was deleted or moved far away since the last one.
    for (const item of isWhole ? items.values() : []) {
      const copy = copies.get(item.id);
      if (copy?.state === 'linked' && copy.calendarId === calendarId && isCurrent(item, period))
        ownIds.add(copy.eventId);
    }
    const own = await this.readOwn(run, ownIds, listed);
    const events = [...listed.values()].filter(
      (event) => !event.content || !items.has(readEventId(event)?.itemId ?? ''),
    );

    await this.rows.change(userId, async (change) => {
      const now = this.clock.date();
      await importEvents(change, { userId, events, period, isWhole, now: now.toISOString() });
      await change.load(
        'item',
        own.map(({ itemId }) => itemId),
      );
      for (const { itemId, event } of own) {
        const copy = this.settle(change, run, change.get('item', itemId), copies.get(itemId), event);
        if (copy) await saveCopy(change.tx, copy);
      }
      const data = { syncToken: changes.syncToken, ...(isWhole && { importedAt: now }) };
      await change.tx.calendarLink.updateMany({ where: { userId }, data });
    });
  }

  /** A series is listed only by its occurrences, so it is asked for by its own id. */
  private async readOwn(
    { remote, calendarId }: SyncRun,
    ids: Set<string>,
    listed: Map<string, RemoteEvent>,
  ): Promise<{ itemId: string; event: RemoteEvent }[]> {
    const own = [];
    for (const id of ids) {
      const found = listed.get(id)?.content
        ? listed.get(id)
        : await remote.get(calendarId, id).catch(nullOn('gone'));
      const event = found ?? { id, seriesId: null, content: null, updatedAt: null, isHidden: false };
      own.push({ itemId: readEventId(event)?.itemId ?? '', event });
    }
    return own;
  }

  /** Gives the copy as it is after this event, when that differs. */
  private settle(
    change: Change,
    { userId, calendarId }: SyncRun,
    item: Stored<'item'> | undefined,
    copy: Copy | undefined,
    event: RemoteEvent,
  ): Copy | null {
    const { id: eventId, content } = event;
    if (!item) return null;
    if (!copy) {
      // The answer to its creation was lost. The push that follows brings it up to date, or deletes it.
      const link = { itemId: item.id, userId, calendarId, eventId, state: 'linked' } as const;
      return content && { ...link, ours: {}, theirs: hashesOf(content) };
    }
    if (copy.calendarId !== calendarId || copy.eventId !== eventId) return null;
    if (content) return this.mergeEdit(change, item, copy, { ...event, content });
    return copy.state === 'linked' ? { ...copy, state: 'removed' } : null;
  }

  /** Takes the parts that changed in Google. Where both sides changed the same part, the later edit wins. */
  private mergeEdit(change: Change, item: Stored<'item'>, copy: Copy, event: StandingEvent): Copy | null {
    const now = this.clock.now();
    const theirEdits = changedParts(event.content, copy.theirs);
    if (theirEdits.length === 0 && copy.state === 'linked') return null;
    const seen: Copy = { ...copy, state: 'linked', theirs: hashesOf(event.content) };
    const content = contentOf(item);
    if (!content) return seen;

    const time = Math.min(now, event.updatedAt ? Date.parse(event.updatedAt) : now);
    const winning = Date.parse(item.updatedAt) > time ? changedParts(content, copy.ours) : [];
    const taken = theirEdits.filter((part) => !winning.includes(part));
    const stamp = { time, device: 'google', baseRev: item.rev };
    // Times that are not taken stay the item's, also when the repeat is.
    const source = { ...event.content, ...(!taken.includes('times') && { times: content.times }) };
    const fields = fieldsFrom(item, source, taken, now);
    const merged = change.merge('item', { ...item, extEventId: copy.eventId }, fields, stamp);
    return { ...seen, ours: { ...copy.ours, ...hashesOf(contentOf(merged) ?? content, taken) } };
  }
}
