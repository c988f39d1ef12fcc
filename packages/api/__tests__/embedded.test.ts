import fs from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { DatabaseService } from '../src/modules/database/database.service';
import { connectEmbedded, VACUUM_EVERY_MS } from '../src/modules/database/embedded.connection';
import { tempFolder } from '../test/temp-folder';

test('the embedded database syncs each commit, vacuums, locks its folder and refuses a newer schema', async () => {
  const folder = await tempFolder();
  fs.mkdirSync(join(folder, 'database.new'));
  fs.writeFileSync(join(folder, 'database.new', 'PG_VERSION'), 'left by a first start that was cut short');
  const intervals = vi.spyOn(globalThis, 'setInterval');
  const syncs = vi.spyOn(fs, 'fsyncSync');
  onTestFinished(() => void vi.restoreAllMocks());
  const db = new DatabaseService(await connectEmbedded(folder));

  for (let count = 0; count < 20; count++) {
    syncs.mockClear();
    await db.$transaction((tx) =>
      tx.rateWindow.create({ data: { keyHash: `${count}`, count, endsAt: new Date() } }),
    );
    expect(syncs).toHaveBeenCalled();
  }

  const [vacuum] = intervals.mock.calls.find(([, delay]) => delay === VACUUM_EVERY_MS)!;
  vacuum();
  const counted = () =>
    db.$queryRaw`SELECT reltuples::int AS rows FROM pg_class WHERE relname = 'RateWindow'`;
  await expect.poll(counted).toEqual([{ rows: 20 }]);

  await expect(connectEmbedded(folder)).rejects.toThrow('in use by another server');

  await db.$executeRaw`INSERT INTO _migrations VALUES ('9999_future')`;
  await db.onApplicationShutdown();
  await expect(connectEmbedded(folder)).rejects.toThrow('newer version');
});
