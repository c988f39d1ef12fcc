import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Session } from '@organizer/shared';
import { Clock } from '../../common/clock';
import { DatabaseService } from '../database/database.service';
import { LiveGateway } from '../live/live.gateway';
import { RowsService } from '../rows/rows.service';
import { type Caller, SessionsService } from '../sessions/sessions.service';

const DEFAULT_REMINDER_MIN = 10;

@Injectable()
export class SignInService {
  constructor(
    private readonly db: DatabaseService,
    private readonly clock: Clock,
    private readonly sessions: SessionsService,
    private readonly rows: RowsService,
    private readonly live: LiveGateway,
  ) {}

  /** Opens a session for a proven address. The first one makes the account, in the device's zone. */
  async signIn(email: string, zone: string): Promise<Session> {
    const userId = await this.findOrCreateUser(email, zone);
    return {
      token: await this.sessions.open(userId),
      profile: await this.rows.get(userId, 'profile', userId),
    };
  }

  async signOut({ sessionId }: Caller): Promise<void> {
    await this.sessions.end(sessionId);
    this.live.disconnect(sessionId);
  }

  private findOrCreateUser(email: string, homeZone: string): Promise<string> {
    return this.db.$transaction(async (tx) => {
      // Two devices signing in together must make one account.
      await tx.$executeRaw`SELECT pg_advisory_xact_lock(hashtext(${email}))`;
      const known = await tx.user.findUnique({ where: { email }, select: { id: true } });
      if (known) return known.id;
      const { id, rev } = await tx.scope.create({ data: { id: randomUUID(), rev: 1 } });
      const now = this.clock.date();
      const profile = { email, homeZone, displayName: '', defaultReminderMin: DEFAULT_REMINDER_MIN };
      await tx.user.create({ data: { ...profile, id, rev, createdAt: now, updatedAt: now, contenders: {} } });
      return id;
    });
  }
}
