import { Module } from '@nestjs/common';
import { RowsModule } from '../rows/rows.module';
import { WritesModule } from '../writes/writes.module';
import { ListsController } from './lists.controller';

@Module({ imports: [RowsModule, WritesModule], controllers: [ListsController] })
export class ListsModule {}
