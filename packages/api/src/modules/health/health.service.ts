import { HttpStatus, Injectable } from '@nestjs/common';
import { Refusal } from '../../common/refusal';
import { DatabaseService } from '../database/database.service';

@Injectable()
export class HealthService {
  constructor(private readonly db: DatabaseService) {}

  async pingDatabase(): Promise<void> {
    await this.db.$executeRaw`SELECT 1`.catch(() => {
      throw new Refusal(HttpStatus.SERVICE_UNAVAILABLE, 'database_down', 'The database does not answer.');
    });
  }
}
