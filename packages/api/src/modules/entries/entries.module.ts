import { Module } from '@nestjs/common';
import { RowsModule } from '../rows/rows.module';
import { WritesModule } from '../writes/writes.module';
import { EntriesController } from './entries.controller';
import { EntriesService } from './entries.service';

@Module({
  imports: [RowsModule, WritesModule],
  controllers: [EntriesController],
  providers: [EntriesService],
})
export class EntriesModule {}
