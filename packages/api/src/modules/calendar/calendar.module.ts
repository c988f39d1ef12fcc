import { Module } from '@nestjs/common';
import { SETTINGS, type Settings } from '../../settings';
import { RowsModule } from '../rows/rows.module';
import { CalendarProvider } from './calendar-provider';
import { CalendarPullService } from './calendar-pull.service';
import { CalendarPushService } from './calendar-push.service';
import { CalendarController } from './calendar.controller';
import { CalendarService } from './calendar.service';
import { GoogleCalendarProvider } from './google.calendar';

@Module({
  imports: [RowsModule],
  controllers: [CalendarController],
  exports: [CalendarService],
  providers: [
    CalendarService,
    CalendarPullService,
    CalendarPushService,
    {
      provide: CalendarProvider,
      inject: [SETTINGS],
      useFactory: ({ GOOGLE_API_URL }: Settings) => new GoogleCalendarProvider(GOOGLE_API_URL),
    },
  ],
})
export class CalendarModule {}
