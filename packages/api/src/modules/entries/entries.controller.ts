import { Body, Controller, Delete, Get, HttpStatus, Patch, Post, Query } from '@nestjs/common';
import {
  type Entry,
  type EntryChange,
  entryChangeSchema,
  entrySchema,
  type NewEntry,
  newEntrySchema,
  type WrittenAt,
  writtenAtSchema,
} from '@organizer/shared';
import { IdParam } from '../../common/id-param.decorator';
import { Answers } from '../../common/route.decorator';
import { SignedIn } from '../../common/session.guard';
import type { Caller } from '../sessions/sessions.service';
import { RowWriter } from '../writes/row-writer.service';
import { EntriesService } from './entries.service';

@Controller()
export class EntriesController {
  constructor(
    private readonly entries: EntriesService,
    private readonly writer: RowWriter,
  ) {}

  @Get('lists/:id/entries')
  @Answers('List the entries of a list', entrySchema.array())
  list(@SignedIn() { userId }: Caller, @IdParam() listId: string): Promise<Entry[]> {
    return this.entries.list(userId, listId);
  }

  @Post('lists/:id/entries')
  @Answers(
    'Put a thing on a list; one that it already has comes back unchecked',
    entrySchema,
    HttpStatus.CREATED,
  )
  add(
    @SignedIn() caller: Caller,
    @IdParam() listId: string,
    @Body({ schema: newEntrySchema }) body: NewEntry,
  ): Promise<Entry> {
    return this.entries.add(caller, listId, body);
  }

  @Patch('entries/:id')
  @Answers('Change, check or restore an entry', entrySchema)
  update(
    @SignedIn() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: entryChangeSchema }) body: EntryChange,
  ): Promise<Entry> {
    return this.writer.update(caller, 'entry', id, body);
  }

  @Delete('entries/:id')
  @Answers('Delete an entry')
  delete(
    @SignedIn() caller: Caller,
    @IdParam() id: string,
    @Query({ schema: writtenAtSchema }) when: WrittenAt,
  ): Promise<void> {
    return this.writer.delete(caller, 'entry', id, when);
  }
}
