import { HttpStatus, Injectable } from '@nestjs/common';
import { DAY_MS, LIMITS } from '@organizer/shared';
import { Clock } from '../../common/clock';
import { Refusal } from '../../common/refusal';
import { DatabaseService } from '../database/database.service';

@Injectable()
export class HistoryService {
  constructor(
    private readonly db: DatabaseService,
    private readonly clock: Clock,
  ) {}

  /**
   * Refuses a device that has seen a change which this database lacks, as after a restore from a backup.
   * Its cursor cannot show that, because the counters climb past it again as others write.
   */
  async check(witness: string | undefined): Promise<void> {
    if (witness === undefined) return;
    const at = new Date(witness);
    // Every sync comes through here, and plain SQL skips Prisma's query compiler.
    const known = await this.db.$queryRaw<unknown[]>`SELECT id FROM "Moment" WHERE at = ${at} LIMIT 1`;
    if (known.length > 0) return;
    const isSwept = at < this.clock.date(-LIMITS.historyDays * DAY_MS);
    if (!isSwept)
      throw new Refusal(HttpStatus.CONFLICT, 'history_lost', 'The server was restored from a backup.');
  }
}
