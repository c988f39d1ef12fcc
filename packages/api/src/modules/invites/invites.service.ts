import { HttpStatus, Injectable } from '@nestjs/common';
import { DAY_MS, type Invite, type InvitePreview, LIMITS, type List } from '@organizer/shared';
import { Clock } from '../../common/clock';
import { notFound, ownerOnly, Refusal } from '../../common/refusal';
import { hashToken, randomToken } from '../../common/secrets';
import { DatabaseService, type Queryable } from '../database/database.service';
import { addMember, isMember, lockList, lockListOfMember } from '../members/membership';
import { hasId, selectStored } from '../rows/row-queries';
import { RowsService } from '../rows/rows.service';

const unknownInvite = (): Refusal =>
  new Refusal(HttpStatus.NOT_FOUND, 'invite_unknown', 'This invite does not lead to a list.');

function checkRoom({ members }: List): void {
  if (members.length < LIMITS.membersPerList) return;
  const message = `This list is full: it can have ${LIMITS.membersPerList} members.`;
  throw new Refusal(HttpStatus.CONFLICT, 'list_full', message);
}

@Injectable()
export class InvitesService {
  constructor(
    private readonly db: DatabaseService,
    private readonly clock: Clock,
    private readonly rows: RowsService,
  ) {}

  create(userId: string, listId: string): Promise<Invite> {
    return this.rows.change(userId, async (change) => {
      const list = await lockListOfMember(change, listId, userId);
      if (list.deletedAt) throw notFound('list');
      if (list.ownerId !== userId) throw ownerOnly('invite people');
      checkRoom(list);
      const token = randomToken();
      const expiresAt = this.clock.date(LIMITS.inviteDays * DAY_MS);
      await change.tx.invite.create({
        data: { tokenHash: hashToken(token), listId, createdBy: userId, expiresAt },
      });
      return { token, expiresAt: expiresAt.toISOString() };
    });
  }

  async preview(userId: string, token: string): Promise<InvitePreview> {
    const [found] = await selectStored(this.db, 'list', hasId([await this.listIdOf(token)]));
    const list = await this.checkEntry(this.db, userId, token, found);
    const ownerName = list.members.find(({ role }) => role === 'owner')?.displayName ?? '';
    return { listId: list.id, listName: list.name, ownerName, isMember: isMember(list, userId) };
  }

  async accept(userId: string, token: string): Promise<List> {
    const listId = await this.listIdOf(token);
    await this.rows.change(userId, async (change) => {
      // Checked under the list's lock, so that two people cannot take one link or the last place.
      const list = await this.checkEntry(change.tx, userId, token, await lockList(change, listId));
      if (isMember(list, userId)) return;
      const now = this.clock.date();
      await change.tx.invite.update({
        where: { tokenHash: hashToken(token) },
        data: { usedAt: now, usedBy: userId },
      });
      addMember(change, list, { userId, role: 'editor', joinedAt: now.toISOString() });
    });
    return this.rows.get(userId, 'list', listId);
  }

  private async listIdOf(token: string): Promise<string> {
    const invite = await this.db.invite.findUnique({ where: { tokenHash: hashToken(token) } });
    if (!invite) throw unknownInvite();
    return invite.listId;
  }

  /** Gives the list when the user is in it or the invite would let them in. */
  private async checkEntry<Row extends List>(
    db: Queryable,
    userId: string,
    token: string,
    list?: Row,
  ): Promise<Row> {
    const invite = await db.invite.findUnique({
      where: { tokenHash: hashToken(token) },
      include: { bars: { where: { userId } } },
    });
    if (!invite || !list || list.deletedAt) throw unknownInvite();
    if (isMember(list, userId)) return list;
    if (invite.usedAt) throw new Refusal(HttpStatus.GONE, 'invite_used', 'This invite was already used');
    if (invite.expiresAt <= this.clock.date() || invite.bars.length > 0) {
      throw new Refusal(HttpStatus.GONE, 'invite_expired', 'Invite expired');
    }
    checkRoom(list);
    return list;
  }
}
