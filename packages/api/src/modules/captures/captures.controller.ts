import { Body, Controller, Delete, Get, HttpStatus, Patch, Post, Query } from '@nestjs/common';
import {
  type Capture,
  type CaptureChange,
  captureChangeSchema,
  captureSchema,
  type NewCapture,
  newCaptureSchema,
  type WrittenAt,
  writtenAtSchema,
} from '@organizer/shared';
import { IdParam } from '../../common/id-param.decorator';
import { Answers } from '../../common/route.decorator';
import { SignedIn } from '../../common/session.guard';
import { RowsService } from '../rows/rows.service';
import type { Caller } from '../sessions/sessions.service';
import { RowWriter } from '../writes/row-writer.service';

@Controller('captures')
export class CapturesController {
  constructor(
    private readonly rows: RowsService,
    private readonly writer: RowWriter,
  ) {}

  @Get()
  @Answers('List your captures', captureSchema.array())
  list(@SignedIn() { userId }: Caller): Promise<Capture[]> {
    return this.rows.findLive(userId, 'capture');
  }

  @Post()
  @Answers('Store a capture', captureSchema, HttpStatus.CREATED)
  create(@SignedIn() caller: Caller, @Body({ schema: newCaptureSchema }) body: NewCapture): Promise<Capture> {
    return this.writer.create(caller, 'capture', body);
  }

  @Patch(':id')
  @Answers('Change or restore a capture', captureSchema)
  update(
    @SignedIn() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: captureChangeSchema }) body: CaptureChange,
  ): Promise<Capture> {
    return this.writer.update(caller, 'capture', id, body);
  }

  @Delete(':id')
  @Answers('Delete a capture')
  delete(
    @SignedIn() caller: Caller,
    @IdParam() id: string,
    @Query({ schema: writtenAtSchema }) when: WrittenAt,
  ): Promise<void> {
    return this.writer.delete(caller, 'capture', id, when);
  }
}
