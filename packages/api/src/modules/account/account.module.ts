import { Module } from '@nestjs/common';
import { CalendarModule } from '../calendar/calendar.module';
import { PushModule } from '../push/push.module';
import { RowsModule } from '../rows/rows.module';
import { WritesModule } from '../writes/writes.module';
import { AccountController } from './account.controller';
import { AccountService } from './account.service';
import { ExportLinksService } from './export-links.service';

@Module({
  imports: [CalendarModule, PushModule, RowsModule, WritesModule],
  controllers: [AccountController],
  providers: [AccountService, ExportLinksService],
})
export class AccountModule {}
