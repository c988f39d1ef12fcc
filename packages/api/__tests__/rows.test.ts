import { buildSearchIndex, type RowKind, search, searchQuerySchema } from '@organizer/shared';
import { expect, test } from 'vitest';
import { captureFields, entryFields, itemFields, useServer } from '../test/device';

const { server, newDevice, sharedList } = useServer();
const secondsAgo = (seconds: number) => new Date(server.clock.now() - seconds * 1000).toISOString();

test('an item is created, changed, deleted and restored, and devices see it through sync', async () => {
  const device = await newDevice();
  const created = await device.call('POST', '/items', { type: 'note', title: '  Gate code 4711 ' });
  expect(created).toMatchObject({
    status: 201,
    body: { title: 'Gate code 4711', zone: 'America/New_York', status: 'open' },
  });
  const path = `/items/${created.body.id}`;
  await device.must('DELETE', path);
  expect(await device.must('GET', '/items')).toEqual([]);
  expect((await device.call('GET', path)).status).toBe(404);
  const restored = await device.must('PATCH', path.toUpperCase(), { status: 'done' });
  expect(restored).toMatchObject({ status: 'done', deletedAt: null });
  await device.sync();
  expect(device.all('item')).toEqual([restored]);
});

test('an event gets its end and its reminder, and both move with its start', async () => {
  const device = await newDevice();
  const event = await device.must('POST', '/items', {
    type: 'event',
    title: 'Dentist',
    startAt: '2027-06-03T14:00:00-04:00',
    remindMin: 15,
  });
  expect(event).toMatchObject({ endAt: '2027-06-03T19:00:00.000Z', reminderAt: '2027-06-03T17:45:00.000Z' });
  const change = (body: object) => device.must('PATCH', `/items/${event.id}`, body);
  await change({ endAt: '2027-06-03T20:00:00Z' });
  expect(await change({ startAt: '2027-06-04T10:00:00Z' })).toMatchObject({
    endAt: '2027-06-04T12:00:00.000Z',
    reminderAt: '2027-06-04T09:45:00.000Z',
  });
  expect(await change({ type: 'task' })).toMatchObject({ startAt: null, dueAt: '2027-06-04T10:00:00.000Z' });
  expect(await change({ dueAt: null })).toMatchObject({ dueAt: null, reminderAt: null });
});

test('a write with an older updatedAt loses to a newer one', async () => {
  const device = await newDevice();
  const { id } = await device.must('POST', '/items', {
    type: 'task',
    title: 'First',
    updatedAt: secondsAgo(60),
  });
  const rename = (title: string, age: number) =>
    device.must('PATCH', `/items/${id}`, { title, updatedAt: secondsAgo(age) });
  expect((await rename('Newer', 10)).title).toBe('Newer');
  expect((await rename('Older', 30)).title).toBe('Newer');
  await device.must('DELETE', `/items/${id}?updatedAt=${secondsAgo(20)}`);
  expect(await device.must('GET', '/items')).toHaveLength(1);
});

test("another's tick beats an untick within 10 s, but one's own does not", async () => {
  const { sam, ana, milk } = await sharedList();
  server.clock.advance(60_000);
  const set = async (device: typeof sam, checked: boolean, age: number) =>
    (await device.must('PATCH', `/entries/${milk}`, { checked, updatedAt: secondsAgo(age) })).checked;
  expect([await set(sam, true, 9), await set(ana, false, 6), await set(sam, false, 3)]).toEqual([
    true,
    true,
    false,
  ]);
});

test('entries are added at the end, and a thing is on a list once', async () => {
  const { sam, listId, milk } = await sharedList();
  const path = `/lists/${listId}/entries`;
  await sam.must('PATCH', `/entries/${milk}`, { checked: true });
  const tea = await sam.must('POST', path, { text: 'Tea' });
  await sam.must('PATCH', `/entries/${tea.id}`, { text: 'Coffee' });
  for (const text of ['milk', 'Tea']) await sam.must('POST', path, { text });
  expect(await sam.must('GET', path)).toMatchObject([
    { text: 'Coffee' },
    { id: milk, checked: false },
    { text: 'Tea' },
  ]);
});

test('search gives what the rule gives on a device, and treats wildcards and quotes as text', async () => {
  const { sam, listId } = await sharedList();
  const captureId = sam.create('capture', captureFields('um the DENTIST said floss'));
  const startAt = '2027-03-12T03:00:00.000Z';
  sam.create('item', itemFields('Dentist', { type: 'event', startAt, remindMin: 5 }));
  sam.create('item', itemFields('Floss', { captureId, listId }));
  sam.create('item', itemFields("100% of Zoë's a_b", { status: 'done' }));
  sam.edit('item', sam.create('item', itemFields('Old dentist')), { deleted: true });
  sam.create('entry', entryFields(listId, 'Dentist gum'));
  await sam.sync();
  const table = <Kind extends RowKind>(kind: Kind) => new Map(sam.all(kind).map((row) => [row.id, row]));
  const index = buildSearchIndex({
    item: table('item'),
    entry: table('entry'),
    list: table('list'),
    capture: table('capture'),
  });

  const counts = {
    'q=dentist': 3,
    'q=dentist&type=event': 1,
    [`q=dentist&listId=${listId}`]: 2,
    'from=2027-03-11&to=2027-03-11': 1,
    'hasReminder=true': 1,
    'status=done&q=ZOE’S': 1,
    'q=%25': 1,
    'q=d_ntist': 0,
    "q=' OR ''='": 0,
  };
  for (const [query, count] of Object.entries(counts)) {
    const hits = await sam.must('GET', `/search?${query}`);
    const parsed = searchQuerySchema.parse(Object.fromEntries(new URLSearchParams(query)));
    expect(hits, query).toHaveLength(count);
    expect(hits, query).toEqual(search(index, parsed, 'America/New_York'));
  }
});
