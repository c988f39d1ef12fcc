import { Module } from '@nestjs/common';
import { PushModule } from '../push/push.module';
import { RowsModule } from '../rows/rows.module';
import { RowWriter } from './row-writer.service';
import { WritesService } from './writes.service';

@Module({
  imports: [PushModule, RowsModule],
  providers: [RowWriter, WritesService],
  exports: [RowWriter, WritesService],
})
export class WritesModule {}
