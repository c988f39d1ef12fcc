import { Body, Controller, Delete, Get, HttpStatus, Patch, Post, Query } from '@nestjs/common';
import {
  type Item,
  type ItemChange,
  itemChangeSchema,
  itemSchema,
  type NewItem,
  newItemSchema,
  type WrittenAt,
  writtenAtSchema,
} from '@organizer/shared';
import { IdParam } from '../../common/id-param.decorator';
import { Answers } from '../../common/route.decorator';
import { SignedIn } from '../../common/session.guard';
import { RowsService } from '../rows/rows.service';
import type { Caller } from '../sessions/sessions.service';
import { RowWriter } from '../writes/row-writer.service';
import { ItemsService } from './items.service';

@Controller('items')
export class ItemsController {
  constructor(
    private readonly items: ItemsService,
    private readonly rows: RowsService,
    private readonly writer: RowWriter,
  ) {}

  @Get()
  @Answers('List your tasks, events and notes', itemSchema.array())
  list(@SignedIn() { userId }: Caller): Promise<Item[]> {
    return this.rows.findLive(userId, 'item');
  }

  @Get(':id')
  @Answers('Read an item', itemSchema)
  read(@SignedIn() { userId }: Caller, @IdParam() id: string): Promise<Item> {
    return this.rows.getLive(userId, 'item', id);
  }

  @Post()
  @Answers('Create an item', itemSchema, HttpStatus.CREATED)
  create(@SignedIn() caller: Caller, @Body({ schema: newItemSchema }) body: NewItem): Promise<Item> {
    return this.items.create(caller, body);
  }

  @Patch(':id')
  @Answers('Change or restore an item', itemSchema)
  update(
    @SignedIn() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: itemChangeSchema }) body: ItemChange,
  ): Promise<Item> {
    return this.items.update(caller, id, body);
  }

  @Delete(':id')
  @Answers('Delete an item')
  delete(
    @SignedIn() caller: Caller,
    @IdParam() id: string,
    @Query({ schema: writtenAtSchema }) when: WrittenAt,
  ): Promise<void> {
    return this.writer.delete(caller, 'item', id, when);
  }
}
