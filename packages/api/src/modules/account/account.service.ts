import { Injectable } from '@nestjs/common';
import type { AccountExport, Rows } from '@organizer/shared';
import { Clock } from '../../common/clock';
import { Prisma } from '../../generated/client';
import { CalendarService } from '../calendar/calendar.service';
import { isMember, removeMembers } from '../members/membership';
import { PushService } from '../push/push.service';
import type { Change } from '../rows/change';
import { ROW_KINDS } from '../rows/row-tables';
import { RowsService } from '../rows/rows.service';

const NOBODY = '00000000-0000-0000-0000-000000000000';

@Injectable()
export class AccountService {
  constructor(
    private readonly clock: Clock,
    private readonly rows: RowsService,
    private readonly push: PushService,
    private readonly calendar: CalendarService,
  ) {}

  /** Every row within the user's reach, with what is deleted but not yet purged. */
  async export(userId: string): Promise<AccountExport> {
    const unpurged = Prisma.sql`t.contenders IS NOT NULL ORDER BY t."updatedAt"`;
    const tables = await Promise.all(
      ROW_KINDS.map(async (kind) => [kind, await this.rows.find(userId, kind, unpurged)]),
    );
    const { link } = await this.calendar.state(userId);
    return {
      exportedAt: this.clock.date().toISOString(),
      calendar: link,
      ...(Object.fromEntries(tables) as Rows),
    };
  }

  delete(userId: string): Promise<void> {
    return this.rows.change(userId, async (change) => {
      const { tx } = change;
      const ownListIds = await this.leaveLists(change, userId);
      const { email, sessions } = await tx.user.findUniqueOrThrow({
        where: { id: userId },
        include: { sessions: true },
      });
      await tx.signInCode.deleteMany({ where: { email } });
      // All else that is theirs goes with these scopes, by cascade.
      change.beforeCommit(() => tx.scope.deleteMany({ where: { id: { in: [userId, ...ownListIds] } } }));
      change.afterCommit(() => sessions.forEach(({ id }) => change.live.disconnect(id)));
    });
  }

  /** Empties the user's own lists of members, and gives their ids. Other people's lists keep the entries, unsigned. */
  private async leaveLists(change: Change, userId: string): Promise<string[]> {
    const listIds = await change.lock(Prisma.sql`ARRAY(
      SELECT "listId" FROM "Membership" WHERE "userId" = ${userId}::uuid
      UNION SELECT "listId" FROM "ListEntry" WHERE "addedBy" = ${userId}::uuid)`);
    const lists = await change.load('list', listIds);
    const own = lists.filter(({ ownerId }) => ownerId === userId);
    for (const list of lists.filter((candidate) => isMember(candidate, userId))) {
      removeMembers(
        change,
        list,
        own.includes(list) ? list.members.map((member) => member.userId) : [userId],
      );
    }
    for (const list of own.filter(({ deletedAt }) => !deletedAt)) {
      change.afterCommit(() =>
        this.push.notifyOthers(list, userId, 'deleted their account, and this list with it'),
      );
    }
    const ownIds = own.map(({ id }) => id);
    const added = Prisma.sql`t."addedBy" = ${userId}::uuid AND t."listId" <> ALL(${ownIds}::uuid[])`;
    for (const entry of await change.load('entry', added)) change.put('entry', { ...entry, addedBy: NOBODY });
    return ownIds;
  }
}
