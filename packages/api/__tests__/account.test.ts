import { accountExportSchema } from '@organizer/shared';
import { expect, test } from 'vitest';
import { allRows } from '../test/all-rows';
import { captureFields, entryFields, itemFields, join, listFields, request, useServer } from '../test/device';

const { server, newDevice, sharedList } = useServer();

test('the export holds all that the user can see', async () => {
  const { ana } = await sharedList();
  const captureId = ana.create('capture', captureFields('call the vet'));
  ana.create('item', itemFields('Call the vet', { captureId }));
  await ana.sync();
  expect(accountExportSchema.parse(await ana.must('GET', '/account/export'))).toMatchObject({
    profile: ana.all('profile'),
    capture: [{ transcript: 'call the vet' }],
    item: [{ title: 'Call the vet' }],
    list: [{ name: 'Groceries' }],
    entry: [{ text: 'Milk' }],
    calendar: null,
  });
});

test('deleting an account leaves no trace of it in any table, and tells the members of its lists', async () => {
  const { sam, ana, listId } = await sharedList();
  const { email } = sam.session.profile;
  const [stayedIn, removedFrom] = [ana.create('list', listFields()), ana.create('list', listFields())];
  await ana.sync();
  for (const id of [stayedIn, removedFrom]) {
    await join(ana, sam, id);
    await ana.must('POST', `/lists/${id}/invites`);
    sam.create('entry', entryFields(id, 'Tea'));
  }
  sam.create(
    'item',
    itemFields('Private thought', { captureId: sam.create('capture', captureFields('Private words')) }),
  );
  await sam.sync();
  await ana.must('DELETE', `/lists/${removedFrom}/members/${sam.userId}`);
  await sam.must('POST', `/lists/${listId}/invites`);
  await sam.must('POST', '/device-tokens', { pushId: 'Private phone', platform: 'ios' });
  await request(server.url, 'POST', '/auth/email', { email });
  const link = { provider: 'google', calendarId: 'Private calendar', calendarName: '', status: 'active' };
  await server.db.calendarLink.create({ data: { userId: sam.userId, ...link } });
  await ana.sync();
  const laptop = await newDevice(email);
  const [{ socket }, { heard }] = [await laptop.listen(), await ana.listen()];

  await sam.must('DELETE', '/account');

  const traces = new RegExp([sam.userId, email, listId, 'Private'].join('|'));
  expect((await allRows(server)).filter((row) => traces.test(row))).toEqual([]);
  expect((await laptop.call('GET', '/account')).status).toBe(401);
  await expect.poll(() => socket.connected).toBe(false);
  await expect.poll(() => heard).toContain(`member:changed ${listId}`);
  expect(server.pushes.messages.at(-1)).toMatchObject({
    listId,
    userIds: [ana.userId],
    body: 'Sam deleted their account, and this list with it',
  });
  await ana.sync();
  expect(ana.listIds.toSorted()).toEqual([stayedIn, removedFrom].sort());
  expect(ana.row('list', stayedIn)!.members).toHaveLength(1);
  const teas = ana.all('entry').filter(({ text }) => text === 'Tea');
  expect(teas).toMatchObject(
    Array(2).fill({ deletedAt: null, addedBy: '00000000-0000-0000-0000-000000000000' }),
  );
  expect((await newDevice(email)).userId).not.toBe(sam.userId);
});
