import { Inject, Injectable } from '@nestjs/common';
import {
  type CalendarChoice,
  calendarLinkSchema,
  type CalendarState,
  type CalendarSyncResponse,
  DAY_MS,
  MINUTE_MS,
} from '@organizer/shared';
import { Clock } from '../../common/clock';
import { notFound } from '../../common/refusal';
import type { CalendarLink } from '../../generated/client';
import { SETTINGS, type Settings } from '../../settings';
import { DatabaseService } from '../database/database.service';
import { RowsService } from '../rows/rows.service';
import { CalendarFault, CalendarProvider } from './calendar-provider';
import { CalendarPullService } from './calendar-pull.service';
import { CalendarPushService } from './calendar-push.service';
import { linkBusy, otherAccount, refuseFault } from './calendar-refusals';
import { dropImported, loadImported } from './imported-events';

const DAYS_BACK = 90;
const DAYS_AHEAD = 400;
/** A sync token never brings in the days that have come into the period, so the calendar is read whole this often. */
const REIMPORT_DAYS = 30;
const HOLD_MS = 2 * MINUTE_MS;

@Injectable()
export class CalendarService {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly db: DatabaseService,
    private readonly clock: Clock,
    private readonly rows: RowsService,
    private readonly provider: CalendarProvider,
    private readonly pulls: CalendarPullService,
    private readonly pushes: CalendarPushService,
  ) {}

  async state(userId: string): Promise<CalendarState> {
    const link = await this.db.calendarLink.findUnique({ where: { userId } });
    const removed = link ? await this.db.calendarCopy.findMany({ where: { userId, state: 'removed' } }) : [];
    return {
      webClientId: this.settings.GOOGLE_WEB_CLIENT_ID ?? null,
      link: link && calendarLinkSchema.parse({ ...link, lastSyncAt: link.lastSyncAt?.toISOString() ?? null }),
      removedItemIds: removed.map(({ itemId }) => itemId),
    };
  }

  choices(token: string): Promise<CalendarChoice[]> {
    return this.provider.open(token).listWritable().catch(refuseFault);
  }

  async connect(userId: string, token: string, wantedId?: string): Promise<CalendarState> {
    const choices = await this.choices(token);
    await this.holding(userId, async (link) => {
      const named = choices.find(({ id }) => id === (wantedId ?? link?.calendarId));
      // Picking the wrong Google account on a second device must not copy the events into it.
      const isFree = !wantedId && (!link || link.status === 'error');
      const chosen = named ?? choices.find(({ isPrimary }) => isFree && isPrimary);
      if (!chosen)
        throw link && !wantedId ? otherAccount(link.calendarName) : refuseFault(new CalendarFault('gone'));
      const isSame = chosen.id === link?.calendarId;
      const fields = { calendarId: chosen.id, calendarName: chosen.name, status: 'active' };
      await this.db.calendarLink.upsert({
        where: { userId },
        create: { userId, provider: 'google', ...fields },
        update: isSame ? fields : { ...fields, syncToken: null, lastSyncAt: null },
      });
    });
    return this.state(userId);
  }

  /** The app's events stay in Google, and stay known, so that connecting again carries on from here. */
  async disconnect(userId: string): Promise<CalendarState> {
    await this.holding(userId, () =>
      this.rows.change(userId, async (change) => {
        const now = this.clock.date().toISOString();
        for (const row of await loadImported(change, userId)) dropImported(change, row, now);
        await change.tx.calendarLink.deleteMany({ where: { userId } });
      }),
    );
    return this.state(userId);
  }

  async sync(userId: string, token: string, canRenew: boolean): Promise<CalendarSyncResponse> {
    const hasMore = await this.holding(userId, async (link) => {
      if (!link) return false;
      try {
        return await this.exchange(link, token);
      } catch (error) {
        const fault = error instanceof CalendarFault ? error.kind : null;
        if (fault === 'token-refused' && !canRenew) {
          await this.update(userId, { status: 'revoked' });
          return false;
        }
        if (fault === 'gone' || fault === 'rejected') await this.update(userId, { status: 'error' });
        return refuseFault(error);
      }
    });
    return { ...(await this.state(userId)), hasMore };
  }

  /** The answer "keep mine" for an event deleted in Google. It goes there again only once it is edited. */
  async keep(userId: string, itemId: string): Promise<CalendarState> {
    await this.rows.change(userId, async (change) => {
      const [item] = await change.load('item', [itemId]);
      if (item?.ownerId !== userId) throw notFound('item');
      const where = { userId, itemId, state: 'removed' };
      const { count } = await change.tx.calendarCopy.updateMany({ where, data: { state: 'detached' } });
      if (count > 0) change.put('item', { ...item, extEventId: null });
    });
    return this.state(userId);
  }

  private async exchange(
    { userId, calendarId, syncToken, importedAt }: CalendarLink,
    token: string,
  ): Promise<boolean> {
    const dayFromNow = (days: number): string => this.clock.date(days * DAY_MS).toISOString();
    const period = { from: dayFromNow(-DAYS_BACK), to: dayFromNow(DAYS_AHEAD) };
    const run = { userId, calendarId, period, remote: this.provider.open(token) };
    const isRecent = importedAt !== null && importedAt > this.clock.date(-REIMPORT_DAYS * DAY_MS);
    await this.pulls.pull(run, isRecent ? syncToken : null);
    const hasMore = await this.pushes.push(run);
    await this.update(userId, { status: 'active', lastSyncAt: this.clock.date() });
    return hasMore;
  }

  /** One device at a time works on a link, on whichever server instance. No transaction waits for Google. */
  private async holding<Result>(
    userId: string,
    work: (link: CalendarLink | null) => Promise<Result>,
  ): Promise<Result> {
    const busyUntil = this.clock.date(HOLD_MS);
    const isFree = { OR: [{ busyUntil: null }, { busyUntil: { lt: this.clock.date() } }] };
    const [link] = await this.db.calendarLink.updateManyAndReturn({
      where: { userId, ...isFree },
      data: { busyUntil },
    });
    if (!link && (await this.db.calendarLink.count({ where: { userId } })) > 0) throw linkBusy();
    try {
      return await work(link ?? null);
    } finally {
      await this.db.calendarLink.updateMany({ where: { userId, busyUntil }, data: { busyUntil: null } });
    }
  }

  private async update(userId: string, data: Partial<CalendarLink>): Promise<void> {
    await this.db.calendarLink.updateMany({ where: { userId }, data });
  }
}
