import { Logger } from '@nestjs/common';
import { afterAll, expect, test } from 'vitest';
import { connectPostgres } from '../../src/modules/database/postgres.connection';
import { Device, entryFields, join, listFields, request } from '../../test/device';
import { startInMemoryServer } from '../../test/in-memory-server';
import { createPostgresDatabase } from '../../test/test-database';

const url = await createPostgresDatabase();
// They start together on an empty database, so they also race to migrate it.
const start = async () => startInMemoryServer({ connection: await connectPostgres(url) });
const [east, west] = await Promise.all([start(), start()]);
afterAll(() => Promise.all([east.close(), west.close()]));

/** Sam uses one instance and Ana the other. She is listening before she joins his list. */
async function apart() {
  const [sam, ana] = [new Device(east, await east.signIn()), new Device(west, await west.signIn())];
  const { socket, heard } = await ana.listen();
  const { id: listId } = await sam.must('POST', '/lists', listFields());
  const anaInEast = new Device(east, ana.session);
  await join(sam, anaInEast, listId);
  await expect.poll(() => heard).toContain(`member:changed ${listId}`);
  return { sam, ana, anaInEast, listId, socket, heard };
}

test('live events, removals and sign-outs reach a socket on the other instance', async () => {
  const { sam, ana, anaInEast, listId, socket, heard } = await apart();
  await sam.must('POST', `/lists/${listId}/entries`, { text: 'Tea' });
  await expect.poll(() => heard).toContain(`entry:changed ${listId}`);

  heard.length = 0;
  await sam.must('DELETE', `/lists/${listId}/members/${ana.userId}`);
  await expect.poll(() => heard).toContain(`member:changed ${listId}`);
  await sam.must('POST', `/lists/${listId}/entries`, { text: 'Rice' });
  await anaInEast.must('POST', '/auth/sign-out');
  await expect.poll(() => socket.connected).toBe(false);
  expect(heard).not.toContain(`entry:changed ${listId}`);
});

test('writes through both instances lose nothing and share one push throttle', async () => {
  const { sam, ana, listId } = await apart();
  const add = async (device: Device) => {
    for (let count = 0; count < 20; count++) {
      device.create('entry', entryFields(listId, `Thing ${count}`));
      await device.sync();
    }
  };
  await Promise.all([add(sam), add(ana)]);
  await sam.sync();
  expect(sam.all('entry')).toHaveLength(40);
  expect(
    [...east.pushes.messages, ...west.pushes.messages].filter((push) => push.listId === listId),
  ).toHaveLength(1);
});

test('the sign-in limits and the codes are shared', async () => {
  const ask = (index: number) =>
    request((index % 2 ? east : west).url, 'POST', '/auth/email', { email: 'sam@example.com' });
  const { requestId } = (await ask(0)).body;
  const { code } = west.mail[0]!;
  const replies = await Promise.all(Array.from({ length: 12 }, (_, index) => ask(index)));
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(9);
  expect((await request(east.url, 'POST', '/auth/verify', { requestId, code, zone: 'UTC' })).status).toBe(
    200,
  );
});

test('both carry on after the database drops their connections, and send devices to catch up', async () => {
  const { sam, ana, listId, socket } = await apart();
  Logger.overrideLogger(false);
  const others = await east.db.$executeRaw`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND pid <> pg_backend_pid()`;
  expect(others).toBeGreaterThan(2);
  await expect.poll(() => socket.connected).toBe(false);

  const { heard } = await ana.listen();
  await sam.must('POST', `/lists/${listId}/entries`, { text: 'Tea' });
  await expect.poll(() => heard).toContain(`entry:changed ${listId}`);
});
