import { readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { PGlite } from '@electric-sql/pglite';
import { expect, onTestFinished, test } from 'vitest';
import { backUp, restore } from '../src/modules/database/backup';
import { connectPGlite } from '../src/modules/database/embedded.connection';
import { allRows } from '../test/all-rows';
import { itemFields, useServer } from '../test/device';
import { seedHousehold } from '../test/household';
import { startInMemoryServer } from '../test/in-memory-server';
import { tempFolder } from '../test/temp-folder';

const { server: target } = useServer();

// The source is always embedded, so on PostgreSQL this is the move from one to the other.
test('a backup restores every row, all or nothing, and devices carry on', async () => {
  const source = await startInMemoryServer({ connection: await connectPGlite(await PGlite.create()) });
  onTestFinished(source.close);
  const folder = await tempFolder();
  const file = join(folder, 'backup.gz');
  await expect(backUp(source.db, file)).rejects.toThrow('no accounts');

  const { sam, ana, milk } = await seedHousehold(source);
  for (let count = 0; count < 600; count++) sam.create('item', itemFields(`Task ${count}`));
  await sam.sync();
  await expect(backUp(source.db, join(folder, 'missing', 'backup.gz'))).rejects.toThrow('ENOENT');
  expect(await backUp(source.db, file)).toBe(2);
  expect((await stat(file)).mode & 0o077).toBe(0);

  const whole = await readFile(file);
  const spoilt = {
    damaged: whole.subarray(0, -20),
    'not a backup': gzipSync('hello\n'),
    'another version': gzipSync(gunzipSync(whole).toString().replace(/ \d+_/, ' 9999_')),
  };
  for (const [message, content] of Object.entries(spoilt)) {
    await writeFile(join(folder, 'spoilt.gz'), content);
    await expect(restore(target.db, join(folder, 'spoilt.gz'))).rejects.toThrow(message);
    expect(await target.db.user.count()).toBe(0);
  }
  await expect(restore(target.db, join(folder, 'missing.gz'))).rejects.toThrow('ENOENT');

  expect(await restore(target.db, file)).toBe(2);
  expect(await allRows(target)).toEqual(await allRows(source));
  await expect(restore(target.db, file)).rejects.toThrow('already has accounts');

  sam.host = ana.host = target;
  await ana.edit('entry', milk, { text: 'Oat milk' }).sync();
  await sam.sync();
  expect(sam.row('entry', milk)).toMatchObject({ text: 'Oat milk', checked: true });

  const again = await startInMemoryServer();
  onTestFinished(again.close);
  await backUp(target.db, file);
  await restore(again.db, file);
  expect(await allRows(again)).toEqual(await allRows(target));
});
