import { Body, Controller, Post } from '@nestjs/common';
import {
  type SyncRequest,
  syncRequestSchema,
  type SyncResponse,
  syncResponseSchema,
} from '@organizer/shared';
import { Answers } from '../../common/route.decorator';
import { SignedIn } from '../../common/session.guard';
import type { Caller } from '../sessions/sessions.service';
import { SyncService } from './sync.service';

@Controller('sync')
export class SyncController {
  constructor(private readonly service: SyncService) {}

  @Post()
  @Answers('Apply a batch of writes and get the changes since a cursor', syncResponseSchema)
  sync(
    @SignedIn() caller: Caller,
    @Body({ schema: syncRequestSchema }) request: SyncRequest,
  ): Promise<SyncResponse> {
    return this.service.sync(caller.userId, request);
  }
}
