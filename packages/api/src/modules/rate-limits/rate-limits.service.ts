import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { hashToken } from '../../common/secrets';
import { DatabaseService } from '../database/database.service';

interface Rate {
  max: number;
  windowMs: number;
}

/** Limits counted in the database, so that they hold across instances and restarts. */
@Injectable()
export class RateLimitsService {
  constructor(
    private readonly db: DatabaseService,
    private readonly clock: Clock,
  ) {}

  /** Takes one turn of the key's window, which opens with its first turn. False when none is left. */
  async take(key: string, { max, windowMs }: Rate): Promise<boolean> {
    const now = this.clock.date();
    const changed = await this.db.$executeRaw`
      INSERT INTO "RateWindow" AS w VALUES (${hashToken(key)}, 1, ${this.clock.date(windowMs)})
      ON CONFLICT ("keyHash") DO UPDATE SET
        count = CASE WHEN w."endsAt" <= ${now} THEN 1 ELSE w.count + 1 END,
        "endsAt" = CASE WHEN w."endsAt" <= ${now} THEN excluded."endsAt" ELSE w."endsAt" END
      WHERE w."endsAt" <= ${now} OR w.count < ${max}`;
    return changed === 1;
  }

  async reset(keys: string[]): Promise<void> {
    await this.db.rateWindow.deleteMany({ where: { keyHash: { in: keys.map(hashToken) } } });
  }
}
