import { randomUUID } from 'node:crypto';
import { DAY_MS, LIMITS } from '@organizer/shared';
import { expect, test } from 'vitest';
import { HousekeepingService } from '../src/modules/housekeeping/housekeeping.service';
import { PAGE_ROWS } from '../src/modules/sync/pull.service';
import { captureFields, entryFields, itemFields, join, listFields, useServer } from '../test/device';

const { server, newDevice, sharedList } = useServer();
const statuses = (outcomes: { status: string }[]) => outcomes.map(({ status }) => status);

test('a new account holds its profile and nothing else', async () => {
  const device = await newDevice();
  const { body } = await device.send();
  expect(Object.values(body.rows).flat()).toEqual([device.session.profile]);
  expect(body).toMatchObject({ listIds: [], hasMore: false });
});

test('a write made offline long ago reaches a device that has synced since', async () => {
  const { sam, ana, listId, milk } = await sharedList();
  const late = ana.create('entry', entryFields(listId, 'Wipes'));
  server.clock.advance(DAY_MS);
  await sam.edit('entry', milk, { checked: true }).sync();
  await ana.sync();
  await sam.sync();
  expect(sam.row('entry', late)).toMatchObject({ text: 'Wipes', addedBy: ana.userId });
});

test('a retry after a lost reply is applied once, and answers with the row as it is now', async () => {
  const { sam, ana, milk } = await sharedList();
  const [tick] = sam.edit('entry', milk, { checked: true }).queue;
  await sam.sync();
  await ana.sync();
  await ana.edit('entry', milk, { checked: false }).sync();
  await sam.sync();
  server.clock.advance(60_000);
  const { body } = await sam.send([tick!, tick!]);
  expect(statuses(body.outcomes)).toEqual(['applied', 'applied']);
  expect(body.rows.entry).toEqual([ana.row('entry', milk)]);
  expect(body.cursor).toEqual(sam.cursor);
});

test('the same batch sent several times at once is applied once', async () => {
  const { sam, listId } = await sharedList();
  const before = sam.cursor as Record<string, number>;
  sam.create('entry', entryFields(listId, 'Tea'));
  const replies = await Promise.all([sam.send(), sam.send(), sam.send()]);
  expect(replies.map(({ body }) => body.cursor[listId])).toEqual(Array(3).fill(before[listId]! + 1));
});

test('members who write at the same moment lose nothing', async () => {
  const { sam, ana, listId } = await sharedList();
  const add = async (device: typeof sam) => {
    for (let count = 0; count < 15; count++) {
      device.create('entry', entryFields(listId, `Thing ${count}`));
      await device.sync();
    }
  };
  await Promise.all([add(sam), add(ana)]);
  await Promise.all([sam.sync(), ana.sync()]);
  expect(new Set(sam.all('entry').map(({ rev }) => rev)).size).toBe(31);
  expect(ana.all('entry')).toHaveLength(31);
});

test('a refused write says why, blocks no later one, and stays refused', async () => {
  const { sam, listId } = await sharedList();
  const device = await newDevice();
  device.create('item', itemFields('x'.repeat(LIMITS.titleChars + 1)));
  device.create('entry', entryFields(listId, 'Tea'));
  device.create('item', itemFields('Call the vet'));
  const { body } = await device.send();
  expect(body.outcomes).toMatchObject([
    { status: 'refused', message: 'The title can be at most 200 characters' },
    { status: 'refused', message: 'This list is no longer available to you.' },
    { status: 'applied' },
  ]);
  await join(sam, device, listId);
  expect(await device.sync()).toEqual(body.outcomes);
});

test("a removed member's queue is refused, and the list leaves their device", async () => {
  const { sam, ana, listId, milk } = await sharedList();
  ana.edit('entry', milk, { checked: true }).create('entry', entryFields(listId, 'Tea'));
  await sam.must('DELETE', `/lists/${listId}/members/${ana.userId}`);
  const { body } = await ana.send();
  expect(statuses(body.outcomes)).toEqual(['refused', 'refused']);
  expect(body).toMatchObject({ listIds: [], rows: { entry: [], list: [] } });
  expect(Object.keys(body.cursor)).toEqual([ana.userId]);
});

test('joining an older list brings its entries, deleted ones too', async () => {
  const { sam, listId, milk } = await sharedList();
  await sam.edit('entry', milk, { deleted: true }).sync();
  const newcomer = await newDevice();
  await newcomer.sync();
  await join(sam, newcomer, listId);
  await newcomer.sync();
  expect(newcomer.all('entry')).toEqual(sam.all('entry'));
});

test('a queue refused with 401 is applied after signing in again', async () => {
  const device = await newDevice();
  const id = device.create('item', itemFields('Renew passport'));
  await device.must('POST', '/auth/sign-out');
  expect((await device.send()).status).toBe(401);
  device.session = await server.signIn(device.session.profile.email);
  await device.sync();
  expect(device.row('item', id)).toMatchObject({ title: 'Renew passport', syncState: 'synced' });
});

test('changes come in pages that skip nothing and always carry the rows just written', async () => {
  const phone = await newDevice();
  const lists = [phone.create('list', listFields()), phone.create('list', listFields())];
  for (let count = 0; count < PAGE_ROWS * 0.7; count++) {
    phone.create('item', itemFields(`Task ${count}`));
    for (const listId of lists) phone.create('entry', entryFields(listId, `Thing ${count}`));
  }
  await phone.sync();

  const laptop = await newDevice(phone.session.profile.email);
  const written = [
    laptop.create('item', itemFields('New')),
    ...lists.map((id) => laptop.create('entry', entryFields(id, 'New'))),
  ];
  const { body } = await laptop.send();
  const ids = (Object.values(body.rows).flat() as { id: string }[]).map(({ id }) => id);
  expect(body.hasMore).toBe(true);
  expect(ids).toEqual(expect.arrayContaining(written));
  expect(ids.length).toBeLessThanOrEqual(PAGE_ROWS + written.length);

  await laptop.sync();
  await phone.sync();
  expect(laptop.all('entry')).toHaveLength(PAGE_ROWS * 1.4 + 2);
  expect(laptop.all('item')).toHaveLength(PAGE_ROWS * 0.7 + 1);
  expect(laptop.cursor).toEqual(phone.cursor);
});

test('an item outlives the list and the capture that it came with', async () => {
  const { sam, ana, listId } = await sharedList();
  const filed = ana.create('item', itemFields('Coupons', { listId }));
  await ana.sync();
  await sam.must('DELETE', `/lists/${listId}/members/${ana.userId}`);
  ana.edit('item', filed, { title: 'Print coupons', listId });
  const late = ana.create('item', itemFields('Bags', { listId, captureId: randomUUID() }));
  expect(statuses(await ana.sync())).toEqual(['applied', 'applied']);
  expect(ana.row('item', filed)!.title).toBe('Print coupons');
  expect(ana.row('item', late)).toMatchObject({ title: 'Bags', listId: null, captureId: null });
});

test("a deleted list takes no new entry, and its owner's undo brings back entries and members", async () => {
  const { sam, ana, listId, milk } = await sharedList();
  await sam.edit('list', listId, { deleted: true }).sync();
  ana.edit('list', listId, { aisleOrder: ['dairy'] }).create('entry', entryFields(listId, 'Tea'));
  expect(await ana.sync()).toMatchObject([{ status: 'applied' }, { message: 'This list was deleted.' }]);
  expect(ana.listIds).toEqual([listId]);
  expect(ana.row('list', listId)!.deletedAt).not.toBeNull();
  await sam.edit('list', listId, { deleted: false }).sync();
  await ana.sync();
  expect(ana.row('list', listId)).toMatchObject({
    deletedAt: null,
    members: [{}, {}],
    aisleOrder: ['dairy'],
  });
  expect(ana.row('entry', milk)!.deletedAt).toBeNull();
});

test('a new display name reaches the members of shared lists', async () => {
  const { sam, ana, listId } = await sharedList();
  await ana.edit('profile', ana.userId, { displayName: 'Ana María' }).sync();
  await sam.sync();
  expect(sam.row('list', listId)!.members).toMatchObject([
    { displayName: 'Sam', role: 'owner' },
    { displayName: 'Ana María', role: 'editor' },
  ]);
});

test('what was deleted loses its words after 30 days, and a device that was away still drops it', async () => {
  const { sam, milk } = await sharedList();
  const away = await newDevice(sam.session.profile.email);
  const [old, recent] = [
    sam.create('item', itemFields('Secret gift')),
    sam.create('item', itemFields('Recent')),
  ];
  const capture = sam.create('capture', captureFields('Secret words'));
  await sam.sync();
  await away.sync();
  sam.edit('item', old, { deleted: true }).edit('capture', capture, { deleted: true });
  await sam.edit('entry', milk, { deleted: true }).sync();
  server.clock.advance(2 * DAY_MS);
  await sam.edit('item', recent, { deleted: true }).sync();
  server.clock.advance((LIMITS.restoreDays - 1) * DAY_MS);
  await server.app.get(HousekeepingService).sweep();

  const stored = [
    await server.db.item.findUnique({ where: { id: old } }),
    await server.db.capture.findUnique({ where: { id: capture } }),
  ];
  expect(JSON.stringify(stored)).not.toContain('Secret');
  await away.sync();
  expect(away.row('item', old)!.deletedAt).not.toBeNull();
  const fresh = await newDevice(sam.session.profile.email);
  await fresh.sync();
  expect(fresh.all('item')).toMatchObject([{ title: 'Recent' }]);
  expect(fresh.all('entry')).toMatchObject([{ text: 'Milk' }]);
  sam.edit('item', old, { deleted: false }).edit('item', recent, { deleted: false });
  expect(statuses(await sam.sync())).toEqual(['refused', 'applied']);
});
