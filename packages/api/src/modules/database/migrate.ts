import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { StartupError } from '../../common/startup-error';
import { MIGRATIONS_DIR } from '../../paths';

/** Runs several statements on one connection and gives the rows of the last. */
type RunScript = (sql: string) => Promise<{ name: string }[]>;

/** Applies the missing migrations in one transaction. The lock makes instances that start together take turns. */
export async function migrate(run: RunScript): Promise<void> {
  const known = (await readdir(MIGRATIONS_DIR)).filter((name) => /^\d+_\w+$/.test(name)).sort();
  const rows = await run(`
    BEGIN;
    SELECT pg_advisory_xact_lock(hashtext('migrations'));
    CREATE TABLE IF NOT EXISTS _migrations (name text PRIMARY KEY);
    SELECT name FROM _migrations`);
  const applied = rows.map(({ name }) => name);
  if (applied.some((name) => !known.includes(name))) {
    throw new StartupError('This database was made by a newer version of the server. Please update.');
  }
  for (const name of known.filter((candidate) => !applied.includes(candidate))) {
    const sql = await readFile(join(MIGRATIONS_DIR, name, 'migration.sql'), 'utf8');
    await run(`${sql}; INSERT INTO _migrations VALUES ('${name}')`);
  }
  await run('COMMIT; SELECT');
}
