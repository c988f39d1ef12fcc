import { Body, Controller, Delete, Get, HttpStatus, Patch, Post, Query } from '@nestjs/common';
import {
  type List,
  type ListChange,
  listChangeSchema,
  listSchema,
  type NewList,
  newListSchema,
  type WrittenAt,
  writtenAtSchema,
} from '@organizer/shared';
import { IdParam } from '../../common/id-param.decorator';
import { Answers } from '../../common/route.decorator';
import { SignedIn } from '../../common/session.guard';
import { RowsService } from '../rows/rows.service';
import type { Caller } from '../sessions/sessions.service';
import { RowWriter } from '../writes/row-writer.service';

@Controller('lists')
export class ListsController {
  constructor(
    private readonly rows: RowsService,
    private readonly writer: RowWriter,
  ) {}

  @Get()
  @Answers('List your own and shared lists', listSchema.array())
  list(@SignedIn() { userId }: Caller): Promise<List[]> {
    return this.rows.findLive(userId, 'list');
  }

  @Get(':id')
  @Answers('Read a list with its members', listSchema)
  read(@SignedIn() { userId }: Caller, @IdParam() id: string): Promise<List> {
    return this.rows.getLive(userId, 'list', id);
  }

  @Post()
  @Answers('Create a list', listSchema, HttpStatus.CREATED)
  create(@SignedIn() caller: Caller, @Body({ schema: newListSchema }) body: NewList): Promise<List> {
    return this.writer.create(caller, 'list', { aisleOrder: [], ...body });
  }

  @Patch(':id')
  @Answers('Change or restore a list; an editor may change only the aisle order', listSchema)
  update(
    @SignedIn() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: listChangeSchema }) body: ListChange,
  ): Promise<List> {
    return this.writer.update(caller, 'list', id, body);
  }

  @Delete(':id')
  @Answers('Delete a list that you own')
  delete(
    @SignedIn() caller: Caller,
    @IdParam() id: string,
    @Query({ schema: writtenAtSchema }) when: WrittenAt,
  ): Promise<void> {
    return this.writer.delete(caller, 'list', id, when);
  }
}
