import { randomUUID } from 'node:crypto';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import type { Connection } from '../src/modules/database/connection';
import { connectPGlite } from '../src/modules/database/embedded.connection';
import { connectPostgres } from '../src/modules/database/postgres.connection';

/** With this set, tests run on that PostgreSQL server, each in a database of its own. */
const POSTGRES_URL = process.env.TEST_DATABASE_URL;

let blankCluster: Promise<Blob> | undefined;

/** Making a cluster takes seconds, and loading a copy of one a fraction of that. */
async function makeBlankCluster() {
  const db = await PGlite.create();
  const dump = await db.dumpDataDir('none');
  await db.close();
  return dump;
}

export async function createPostgresDatabase() {
  const url = new URL(POSTGRES_URL!);
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(POSTGRES_URL);
  await admin.connect();
  await admin.query(`CREATE DATABASE ${name}`);
  await admin.end();
  url.pathname = name;
  return url.href;
}

export async function connectTestDatabase(): Promise<Connection> {
  if (POSTGRES_URL) return connectPostgres(await createPostgresDatabase());
  blankCluster ??= makeBlankCluster();
  return connectPGlite(await PGlite.create({ loadDataDir: await blankCluster }));
}
