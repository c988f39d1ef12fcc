import { Logger } from '@nestjs/common';
import { PrismaPg } from '@prisma/adapter-pg';
import pg from 'pg';
import { describeFailure } from '../../common/describe-failure';
import { errorCode, StartupError } from '../../common/startup-error';
import type { Connection } from './connection';
import { migrate } from './migrate';

type Result = pg.QueryResult<{ name: string }>;

const logger = new Logger('Database');

export async function connectPostgres(connectionString: string): Promise<Connection> {
  const postgres = { connectionString, options: '-c timezone=UTC', connectionTimeoutMillis: 20_000 };
  const pool = new pg.Pool(postgres);
  // Without listeners, a connection that the database drops would end the process. The pool repeats its clients' errors.
  const report = (error: Error): void => logger.error(describeFailure(error));
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', report));

  const client = await pool.connect().catch((error: Error) => {
    throw new StartupError(
      `Cannot reach the database of DATABASE_URL: ${error.message || errorCode(error)}.`,
    );
  });
  try {
    // For several statements, pg gives one result each.
    await migrate(async (sql) => ((await client.query(sql)) as unknown as Result[]).at(-1)?.rows ?? []);
  } finally {
    client.release(true);
  }
  return { adapter: new PrismaPg(pool), postgres, close: () => pool.end() };
}
