import { readFile, writeFile } from 'node:fs/promises';
import { brotliCompressSync, brotliDecompressSync, constants } from 'node:zlib';
import { PGlite } from '@electric-sql/pglite';
import { expect, onTestFinished, test } from 'vitest';
import { connectPGlite } from '../src/modules/database/embedded.connection';
import { Device } from '../test/device';
import { seedHousehold } from '../test/household';
import { startInMemoryServer } from '../test/in-memory-server';

// The files of an embedded database as this version writes them. Later migrations, and later versions
// of PGlite, must still open them. `pnpm db:sample` writes them anew, which is right only before a release.
const SAMPLE = new URL('../test/samples/database-0.1.0.tar.br', import.meta.url);

async function writeSample() {
  const db = await PGlite.create();
  const server = await startInMemoryServer({ connection: await connectPGlite(db) });
  await seedHousehold(server);
  await db.exec('CHECKPOINT');
  const tar = await (await db.dumpDataDir('none')).arrayBuffer();
  await server.close();
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 };
  await writeFile(SAMPLE, brotliCompressSync(tar, { params }));
}

test('the stored sample of a database opens, reads as it was written and takes new writes', async () => {
  if (process.env.WRITE_SAMPLE) await writeSample();
  const loadDataDir = new Blob([brotliDecompressSync(await readFile(SAMPLE))]);
  const server = await startInMemoryServer({
    connection: await connectPGlite(await PGlite.create({ loadDataDir })),
  });
  onTestFinished(server.close);

  const sam = new Device(server, await server.signIn('sam@example.com'));
  await sam.sync();
  const [capture] = sam.all('capture');
  expect(capture!.transcript).toContain('Zoë 🦷');
  expect(sam.all('item')).toMatchObject([
    { title: 'Dentist', startAt: '2027-03-11T19:00:00.000Z', captureId: capture!.id },
  ]);
  expect(sam.all('list')).toMatchObject([
    { aisleOrder: ['dairy', 'produce'], members: [{ displayName: 'Sam' }, { role: 'editor' }] },
  ]);
  expect(sam.all('entry')).toMatchObject([
    { text: 'Tea', deletedAt: expect.any(String) },
    { text: 'Milk', checked: true },
  ]);

  // An untick that has not seen Ana's tick loses to it, so the stored contenders are still understood.
  const milk = sam.all('entry')[1]!.id;
  server.clock.advance(1000);
  sam.edit('entry', milk, { checked: false, text: 'Oat milk' }).queue[0]!.baseRev = 0;
  await sam.sync();
  expect(sam.row('entry', milk)).toMatchObject({ text: 'Oat milk', checked: true });
});
