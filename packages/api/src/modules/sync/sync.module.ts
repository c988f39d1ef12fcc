import { Module } from '@nestjs/common';
import { RowsModule } from '../rows/rows.module';
import { WritesModule } from '../writes/writes.module';
import { HistoryService } from './history.service';
import { PullService } from './pull.service';
import { SyncController } from './sync.controller';
import { SyncService } from './sync.service';

@Module({
  imports: [RowsModule, WritesModule],
  controllers: [SyncController],
  providers: [HistoryService, PullService, SyncService],
})
export class SyncModule {}
