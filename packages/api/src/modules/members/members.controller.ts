import { Controller, Delete } from '@nestjs/common';
import { IdParam } from '../../common/id-param.decorator';
import { Answers } from '../../common/route.decorator';
import { SignedIn } from '../../common/session.guard';
import type { Caller } from '../sessions/sessions.service';
import { MembersService } from './members.service';

@Controller('lists/:id/members')
export class MembersController {
  constructor(private readonly members: MembersService) {}

  @Delete(':userId')
  @Answers('Remove a member as the owner, or leave by giving your own id')
  remove(
    @SignedIn() { userId }: Caller,
    @IdParam() listId: string,
    @IdParam('userId') memberId: string,
  ): Promise<void> {
    return this.members.remove(userId, listId, memberId);
  }
}
