import { HttpStatus, Injectable } from '@nestjs/common';
import { ownerOnly, Refusal } from '../../common/refusal';
import { RowsService } from '../rows/rows.service';
import { isMember, lockListOfMember, removeMembers } from './membership';

@Injectable()
export class MembersService {
  constructor(private readonly rows: RowsService) {}

  remove(userId: string, listId: string, memberId: string): Promise<void> {
    return this.rows.change(userId, async (change) => {
      const list = await lockListOfMember(change, listId, userId);
      const isLeaving = memberId === userId;
      if (!isLeaving && list.ownerId !== userId) throw ownerOnly('remove members');
      if (memberId === list.ownerId) {
        throw new Refusal(
          HttpStatus.CONFLICT,
          'owner_stays',
          'The owner cannot leave a list, only delete it.',
        );
      }
      if (!isMember(list, memberId)) return;
      removeMembers(change, list, [memberId]);
      if (isLeaving) return;
      const unused = await change.tx.invite.findMany({ where: { listId, usedAt: null } });
      const data = unused.map(({ tokenHash }) => ({ tokenHash, userId: memberId }));
      await change.tx.inviteBar.createMany({ data, skipDuplicates: true });
    });
  }
}
