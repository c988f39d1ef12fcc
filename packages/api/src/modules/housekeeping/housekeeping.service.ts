import { Injectable, Logger, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import { DAY_MS, LIMITS, MINUTE_MS } from '@organizer/shared';
import { Clock } from '../../common/clock';
import { describeFailure } from '../../common/describe-failure';
import { Prisma } from '../../generated/client';
import { DatabaseService } from '../database/database.service';

const SWEEP_EVERY_MS = 60 * MINUTE_MS;
const IDLE_SESSION_DAYS = 365;
const EXPIRED_INVITE_DAYS = 365;

/** Removes what has run out. Every step is safe to repeat, so each instance does it on its own. */
@Injectable()
export class HousekeepingService implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger('Housekeeping');
  private timer?: NodeJS.Timeout;
  private running?: Promise<void>;

  constructor(
    private readonly db: DatabaseService,
    private readonly clock: Clock,
  ) {}

  onApplicationBootstrap(): void {
    const run = (): void => {
      this.running = this.sweep().catch((error: unknown) => this.logger.error(describeFailure(error)));
    };
    this.timer = setInterval(run, SWEEP_EVERY_MS).unref();
    run();
  }

  async onModuleDestroy(): Promise<void> {
    clearInterval(this.timer);
    await this.running;
  }

  async sweep(): Promise<void> {
    const daysAgo = (days: number): { lt: Date } => ({ lt: this.clock.date(-days * DAY_MS) });
    // The words go and a blank row stays, so that a device that was away longer still learns of the deletion.
    const purgeable = { deletedAt: daysAgo(LIMITS.restoreDays), contenders: { not: Prisma.DbNull } };
    const contenders = Prisma.DbNull;
    await this.db.item.updateMany({ where: purgeable, data: { contenders, title: 'Deleted', body: null } });
    await this.db.capture.updateMany({ where: purgeable, data: { contenders, transcript: '' } });

    await this.db.signInCode.deleteMany({ where: { expiresAt: daysAgo(0) } });
    await this.db.rateWindow.deleteMany({ where: { endsAt: daysAgo(0) } });
    await this.db.invite.deleteMany({ where: { expiresAt: daysAgo(EXPIRED_INVITE_DAYS) } });
    await this.db.session.deleteMany({ where: { lastUsedAt: daysAgo(IDLE_SESSION_DAYS) } });
    await this.db.moment.deleteMany({ where: { at: daysAgo(LIMITS.historyDays) } });
    await this.db.outcome.deleteMany({ where: { createdAt: daysAgo(IDLE_SESSION_DAYS) } });
  }
}
