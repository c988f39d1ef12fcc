import type pg from 'pg';
import type { Prisma } from '../../generated/client';

/** An open, migrated database: the embedded one or a PostgreSQL server. */
export abstract class Connection {
  abstract readonly adapter: NonNullable<Prisma.PrismaClientOptions['adapter']>;
  /** How to reach PostgreSQL, which also carries live events between instances. */
  abstract readonly postgres?: pg.ClientConfig;
  abstract close(): Promise<void>;
}
