import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { DAY_MS } from '@organizer/shared';
import { Clock } from '../../common/clock';
import { signedOut } from '../../common/refusal';
import { hashToken, randomToken } from '../../common/secrets';
import { DatabaseService } from '../database/database.service';

export interface Caller {
  userId: string;
  sessionId: string;
}

@Injectable()
export class SessionsService {
  constructor(
    private readonly db: DatabaseService,
    private readonly clock: Clock,
  ) {}

  async open(userId: string): Promise<string> {
    const token = randomToken();
    await this.db.session.create({
      data: { id: randomUUID(), tokenHash: hashToken(token), userId, lastUsedAt: this.clock.date() },
    });
    return token;
  }

  async identify(token: unknown): Promise<Caller> {
    if (typeof token !== 'string') throw signedOut();
    // Every request comes through here, and plain SQL skips Prisma's query compiler.
    const [session] = await this.db.$queryRaw<(Caller & { lastUsedAt: Date })[]>`
      SELECT id AS "sessionId", "userId", "lastUsedAt" FROM "Session" WHERE "tokenHash" = ${hashToken(token)}`;
    if (!session) throw signedOut();
    const { lastUsedAt, ...caller } = session;
    if (lastUsedAt < this.clock.date(-DAY_MS)) {
      await this.db.session.updateMany({
        where: { id: caller.sessionId },
        data: { lastUsedAt: this.clock.date() },
      });
    }
    return caller;
  }

  async end(sessionId: string): Promise<void> {
    await this.db.session.deleteMany({ where: { id: sessionId } });
  }
}
