import type pg from 'pg';
import type { Prisma } from '../../generated/client';

/** An open, migrated database: the embedded one or a PostgreSQL server. */
export abstract class Connection {
  abstract readonly adapter: NonNullable<Prisma.PrismaClientOptions['adapter']>;
  /** Only on PostgreSQL, where it also carries live events between instances. */
  abstract readonly pool?: pg.Pool;
  abstract close(): Promise<void>;
}
