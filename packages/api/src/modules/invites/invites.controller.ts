import { Controller, Get, HttpStatus, Param, Post } from '@nestjs/common';
import {
  type Invite,
  type InvitePreview,
  invitePreviewSchema,
  inviteSchema,
  type List,
  listSchema,
} from '@organizer/shared';
import { IdParam } from '../../common/id-param.decorator';
import { Answers } from '../../common/route.decorator';
import { SignedIn } from '../../common/session.guard';
import type { Caller } from '../sessions/sessions.service';
import { InvitesService } from './invites.service';

@Controller()
export class InvitesController {
  constructor(private readonly invites: InvitesService) {}

  @Post('lists/:id/invites')
  @Answers('Make an invite to a list that you own', inviteSchema, HttpStatus.CREATED)
  create(@SignedIn() { userId }: Caller, @IdParam() listId: string): Promise<Invite> {
    return this.invites.create(userId, listId);
  }

  @Get('invites/:token')
  @Answers('See what an invite is for', invitePreviewSchema)
  preview(@SignedIn() { userId }: Caller, @Param('token') token: string): Promise<InvitePreview> {
    return this.invites.preview(userId, token);
  }

  @Post('invites/:token/accept')
  @Answers('Join the list of an invite', listSchema)
  accept(@SignedIn() { userId }: Caller, @Param('token') token: string): Promise<List> {
    return this.invites.accept(userId, token);
  }
}
