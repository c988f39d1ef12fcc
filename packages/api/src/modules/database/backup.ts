import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { DAY_MS } from '@organizer/shared';
import { errorCode, StartupError } from '../../common/startup-error';
import { Prisma } from '../../generated/client';
import type { DatabaseService, Queryable } from './database.service';

// A backup is gzipped text that either kind of database can read: a header line, then lines of
// a table's name, a tab and a JSON array of its rows.
const HEADER = 'voice-task-organizer backup';
const ROWS_PER_LINE = 500;
const TABLES: string[] = Object.values(Prisma.ModelName).filter((name) => name !== 'socket_io_attachments');

const quoted = (table: string): Prisma.Sql => Prisma.raw(`"${table}"`);

async function headerOf(db: Queryable): Promise<string> {
  const [latest] = await db.$queryRaw<{ name: string }[]>`SELECT max(name) AS name FROM _migrations`;
  return `${HEADER} ${latest?.name}`;
}

async function* dump(tx: Queryable): AsyncGenerator<string> {
  yield `${await headerOf(tx)}\n`;
  for (const table of TABLES) {
    await tx.$executeRaw`DECLARE dumped CURSOR FOR SELECT to_jsonb(t)::text AS json FROM ${quoted(table)} t`;
    for (;;) {
      const rows = await tx.$queryRawUnsafe<{ json: string }[]>(`FETCH ${ROWS_PER_LINE} FROM dumped`);
      if (rows.length === 0) break;
      yield `${table}\t[${rows.map(({ json }) => json).join()}]\n`;
    }
    await tx.$executeRaw`CLOSE dumped`;
  }
}

/** Writes one snapshot of the database, and gives the number of accounts. A failure leaves an older file intact. */
export async function backUp(db: DatabaseService, file: string): Promise<number> {
  const accounts = await db.user.count();
  if (accounts === 0)
    throw new StartupError('This database has no accounts. Check DATA_DIR or DATABASE_URL.');
  const draft = `${file}.partial`;
  try {
    await db.$transaction(
      (tx) =>
        pipeline(
          Readable.from(dump(tx)),
          createGzip(),
          createWriteStream(draft, { mode: 0o600, flush: true }),
        ),
      { isolationLevel: 'RepeatableRead', timeout: DAY_MS },
    );
    await rename(draft, file);
  } catch (error) {
    await rm(draft, { force: true });
    throw new StartupError(`Cannot write the backup ${file} (${errorCode(error)}).`);
  }
  return accounts;
}

/** Splits on line feeds alone: `readline` also breaks at separators that users' text may hold. */
async function* linesOf(chunks: AsyncIterable<string>): AsyncGenerator<string> {
  let rest = '';
  for await (const chunk of chunks) {
    const [first, ...more] = chunk.split('\n');
    const lines = [rest + first, ...more];
    rest = lines.pop() ?? '';
    yield* lines;
  }
}

async function load(tx: Queryable, file: string, lines: AsyncGenerator<string>): Promise<void> {
  const header = String((await lines.next()).value);
  if (!header.startsWith(HEADER)) throw new StartupError(`${file} is not a backup of this server.`);
  if (header !== (await headerOf(tx))) {
    throw new StartupError(`${file} is from another version. Restore it with that version, then update.`);
  }
  await tx.$executeRaw`TRUNCATE ${Prisma.join(TABLES.map(quoted))}`;
  for await (const line of lines) {
    const [table = '', rows] = line.split('\t');
    if (!TABLES.includes(table)) throw new StartupError(`${file} is damaged. Nothing was restored.`);
    await tx.$executeRaw`
      INSERT INTO ${quoted(table)}
      SELECT * FROM jsonb_populate_recordset(NULL::${quoted(table)}, ${rows}::text::jsonb)`;
  }
}

/** Fills an empty database, all or nothing, and gives the number of accounts. */
export async function restore(db: DatabaseService, file: string): Promise<number> {
  if ((await db.user.count()) > 0) {
    throw new StartupError(
      'This database already has accounts. Restore into a new DATA_DIR or an empty database.',
    );
  }
  const text = createGunzip().setEncoding('utf8');
  // A failure to read or unzip reaches `load` through the text, which rolls the transaction back.
  pipeline(createReadStream(file), text).catch(() => undefined);
  try {
    await db.$transaction((tx) => load(tx, file, linesOf(text)), { timeout: DAY_MS });
  } catch (error) {
    text.destroy();
    if (error instanceof StartupError) throw error;
    const code = errorCode(error);
    const cause = code?.startsWith('Z_') ? 'it is damaged, or is not a backup' : code;
    throw new StartupError(`Cannot restore ${file} (${cause}). Nothing was restored.`);
  }
  await db.$executeRaw`ANALYZE`;
  return db.user.count();
}
