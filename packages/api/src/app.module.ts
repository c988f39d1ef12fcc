import { type DynamicModule, Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { normalizeIp, ThrottlerGuard, ThrottlerModule } from '@nestjs/throttler';
import { MINUTE_MS } from '@organizer/shared';
import { Clock } from './common/clock';
import { SessionGuard, type SignedRequest } from './common/session.guard';
import { AccountModule } from './modules/account/account.module';
import { CalendarModule } from './modules/calendar/calendar.module';
import { CapturesModule } from './modules/captures/captures.module';
import { Connection } from './modules/database/connection';
import { DatabaseModule } from './modules/database/database.module';
import { EntriesModule } from './modules/entries/entries.module';
import { HealthModule } from './modules/health/health.module';
import { HousekeepingModule } from './modules/housekeeping/housekeeping.module';
import { InvitesModule } from './modules/invites/invites.module';
import { ItemsModule } from './modules/items/items.module';
import { ListsModule } from './modules/lists/lists.module';
import { MembersModule } from './modules/members/members.module';
import { PushSender } from './modules/push/push-sender';
import { PushModule } from './modules/push/push.module';
import { SearchModule } from './modules/search/search.module';
import { SessionsModule } from './modules/sessions/sessions.module';
import { CodeMailer } from './modules/sign-in/code-mailer';
import { SignInModule } from './modules/sign-in/sign-in.module';
import { SyncModule } from './modules/sync/sync.module';
import { SETTINGS, type Settings } from './settings';

/** All that the server takes from outside itself. Tests pass their own. */
export interface Surroundings {
  settings: Settings;
  connection: Connection;
  clock: Clock;
  mailer: CodeMailer;
  pushSender: PushSender;
}

/** Counted by session, so that a household behind one address is not. */
function requester(request: object): string {
  const { caller, ip = '' } = request as SignedRequest;
  return caller?.sessionId ?? normalizeIp(ip);
}

@Module({
  imports: [
    AccountModule,
    CalendarModule,
    CapturesModule,
    DatabaseModule,
    EntriesModule,
    HealthModule,
    HousekeepingModule,
    InvitesModule,
    ItemsModule,
    ListsModule,
    MembersModule,
    PushModule,
    SearchModule,
    SessionsModule,
    SignInModule,
    SyncModule,
  ],
  providers: [
    { provide: APP_GUARD, useClass: SessionGuard },
    { provide: APP_GUARD, useClass: ThrottlerGuard },
  ],
})
export class AppModule {
  static within({ settings, connection, clock, mailer, pushSender }: Surroundings): DynamicModule {
    const providers = [
      { provide: SETTINGS, useValue: settings },
      { provide: Connection, useValue: connection },
      { provide: Clock, useValue: clock },
      { provide: CodeMailer, useValue: mailer },
      { provide: PushSender, useValue: pushSender },
    ];
    const throttling = ThrottlerModule.forRoot([
      { ttl: MINUTE_MS, limit: settings.REQUESTS_PER_MINUTE, getTracker: requester },
    ]);
    return { module: AppModule, global: true, imports: [throttling], providers, exports: providers };
  }
}
