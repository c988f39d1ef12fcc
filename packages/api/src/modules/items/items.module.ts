import { Module } from '@nestjs/common';
import { RowsModule } from '../rows/rows.module';
import { WritesModule } from '../writes/writes.module';
import { ItemsController } from './items.controller';
import { ItemsService } from './items.service';

@Module({ imports: [RowsModule, WritesModule], controllers: [ItemsController], providers: [ItemsService] })
export class ItemsModule {}
