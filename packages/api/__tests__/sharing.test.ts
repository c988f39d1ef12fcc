import { once } from 'node:events';
import { DAY_MS, LIMITS, MINUTE_MS } from '@organizer/shared';
import { io } from 'socket.io-client';
import { describe, expect, onTestFinished, test } from 'vitest';
import {
  captureFields,
  type Device,
  entryFields,
  itemFields,
  join,
  listFields,
  useServer,
} from '../test/device';

const { server, newDevice, sharedList } = useServer();

const invite = async (owner: Device, listId: string): Promise<string> =>
  (await owner.must('POST', `/lists/${listId}/invites`)).token;
const accept = (guest: Device, token: string) => guest.call('POST', `/invites/${token}/accept`);
const memberCount = (listId: string) => server.db.membership.count({ where: { listId } });

describe('an invite', () => {
  test('names the list and its owner, and lets one person in', async () => {
    const { sam, listId } = await sharedList();
    const [guest, latecomer] = [await newDevice(), await newDevice()];
    const token = await invite(sam, listId);
    expect(token).toMatch(/^[\w-]{32}$/);
    expect(JSON.stringify(await server.db.invite.findMany())).not.toContain(token);
    expect(await guest.must('GET', `/invites/${token}`)).toEqual({
      listId,
      listName: 'Groceries',
      ownerName: 'Sam',
      isMember: false,
    });
    expect((await accept(guest, token)).body.members).toHaveLength(3);
    expect(await accept(latecomer, token)).toMatchObject({ status: 410, body: { code: 'invite_used' } });
  });

  test('is not used up by a member, who may also open it again', async () => {
    const { sam, listId } = await sharedList();
    const guest = await newDevice();
    const token = await invite(sam, listId);
    for (const device of [sam, guest, guest]) expect((await accept(device, token)).status).toBe(200);
    expect(await guest.must('GET', `/invites/${token}`)).toMatchObject({ isMember: true });
  });

  test('expires after 7 days', async () => {
    const { sam, listId } = await sharedList();
    const guest = await newDevice();
    const token = await invite(sam, listId);
    server.clock.advance(LIMITS.inviteDays * DAY_MS - 1);
    await guest.must('GET', `/invites/${token}`);
    server.clock.advance(1);
    const expired = { status: 410, body: { code: 'invite_expired', message: 'Invite expired' } };
    expect(await guest.call('GET', `/invites/${token}`)).toMatchObject(expired);
    expect(await accept(guest, token)).toMatchObject(expired);
    expect(await memberCount(listId)).toBe(2);
  });

  test('goes to one of several who accept at once', async () => {
    const { sam, listId } = await sharedList();
    const token = await invite(sam, listId);
    const guests = await Promise.all(Array.from({ length: 5 }, () => newDevice()));
    const replies = await Promise.all(guests.map((guest) => accept(guest, token)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 410, 410, 410, 410]);
  });

  test('never makes a 21st member, however many accept at once', async () => {
    const { sam, listId } = await sharedList();
    const guests = await Promise.all(
      Array.from({ length: 22 }, async () => [await newDevice(), await invite(sam, listId)] as const),
    );
    const replies = await Promise.all(guests.map(([guest, token]) => accept(guest, token)));
    expect(replies.filter(({ body }) => body.code === 'list_full')).toHaveLength(4);
    expect(await memberCount(listId)).toBe(LIMITS.membersPerList);
    expect((await sam.call('POST', `/lists/${listId}/invites`)).body.code).toBe('list_full');
  });

  test('made before a removal lets others in, but not the removed member', async () => {
    const { sam, ana, listId } = await sharedList();
    const spare = await invite(sam, listId);
    await sam.must('DELETE', `/lists/${listId}/members/${ana.userId}`);
    expect((await accept(ana, spare)).status).toBe(410);
    expect((await accept(await newDevice(), spare)).status).toBe(200);
    expect((await accept(ana, await invite(sam, listId))).status).toBe(200);
  });
});

test('an editor can leave, and the owner cannot', async () => {
  const { sam, ana, listId } = await sharedList();
  expect((await sam.call('DELETE', `/lists/${listId}/members/${sam.userId}`)).status).toBe(409);
  await ana.must('DELETE', `/lists/${listId}/members/${ana.userId}`);
  await sam.sync();
  expect(sam.row('list', listId)!.members).toMatchObject([{ userId: sam.userId }]);
});

test('an item filed under a shared list stays private', async () => {
  const { sam, ana, listId } = await sharedList();
  const captureId = sam.create('capture', captureFields('Surprise party'));
  sam.create('item', itemFields('Surprise party', { listId, captureId }));
  await sam.sync();
  const seen = [
    await ana.send(),
    await ana.call('GET', `/search?listId=${listId}`),
    await ana.call('GET', '/account/export'),
  ];
  expect(JSON.stringify(seen)).not.toMatch(/Surprise/);
  expect(JSON.stringify(seen)).not.toContain(sam.session.profile.email);
});

describe('the socket', () => {
  test('tells members of entries, and only the user of their own rows', async () => {
    const { sam, ana, listId, milk } = await sharedList();
    const [samHears, anaHears] = [(await sam.listen()).heard, (await ana.listen()).heard];
    sam.create('item', itemFields('Private'));
    await sam.edit('entry', milk, { checked: true }).sync();
    await expect.poll(() => samHears).toEqual(['account:changed', `entry:changed ${listId}`]);
    await expect.poll(() => anaHears).toEqual([`entry:changed ${listId}`]);
  });

  test('follows lists that are made or joined while it is open', async () => {
    const [sam, ana] = [await newDevice(), await newDevice()];
    const [samHears, anaHears] = [(await sam.listen()).heard, (await ana.listen()).heard];
    const { id } = await sam.must('POST', '/lists', listFields());
    await join(sam, ana, id);
    await ana.must('POST', `/lists/${id}/entries`, { text: 'Tea' });
    for (const heard of [samHears, anaHears]) {
      await expect
        .poll(() => heard)
        .toEqual(expect.arrayContaining([`member:changed ${id}`, `entry:changed ${id}`]));
    }
  });

  test('tells a removed member so, and then nothing more of the list', async () => {
    const { sam, ana, listId, milk } = await sharedList();
    const { heard } = await ana.listen();
    await sam.must('DELETE', `/lists/${listId}/members/${ana.userId}`);
    await sam.edit('entry', milk, { checked: true }).sync();
    await ana.must('PATCH', '/account', { defaultReminderMin: 5 });
    await expect.poll(() => heard).toEqual([`member:changed ${listId}`, 'account:changed']);
  });

  test("closes when its session ends, and leaves the user's other sessions open", async () => {
    const phone = await newDevice();
    const laptop = await newDevice(phone.session.profile.email);
    const [ended, other] = [await phone.listen(), await laptop.listen()];
    await phone.must('POST', '/auth/sign-out');
    await expect.poll(() => ended.socket.connected).toBe(false);
    expect(other.socket.connected).toBe(true);
  });

  test.each([undefined, 'not-a-session', { not: 'text' }])('refuses the token %j', async (token) => {
    const socket = io(server.url, { auth: { token }, transports: ['websocket'], reconnection: false });
    onTestFinished(() => void socket.close());
    expect(await once(socket as never, 'connect_error')).toMatchObject([{ message: 'signed_out' }]);
  });
});

describe('a push', () => {
  const pushesOf = (listId: string) => server.pushes.messages.filter((message) => message.listId === listId);

  test("goes to the other members' devices, at most once in five minutes for a list", async () => {
    const { sam, ana, listId, milk } = await sharedList();
    await sam.must('POST', '/device-tokens', { pushId: 'sams-phone', platform: 'ios' });
    await ana.must('POST', '/device-tokens', { pushId: 'anas-phone', platform: 'android' });
    expect(server.pushes.registrations).toContainEqual({ userId: sam.userId, pushId: 'sams-phone' });
    await ana.edit('entry', milk, { checked: true }).sync();
    server.clock.advance(5 * MINUTE_MS - 1);
    await sam.must('POST', `/lists/${listId}/entries`, { text: 'Rice' });
    server.clock.advance(1);
    await sam.must('POST', `/lists/${listId}/entries`, { text: 'Tea' });
    expect(pushesOf(listId)).toMatchObject([
      { title: 'Groceries', body: 'Ana checked off Milk', userIds: [sam.userId], pushIds: ['sams-phone'] },
      { title: 'Groceries', body: 'Sam added Tea', userIds: [ana.userId], pushIds: ['anas-phone'] },
    ]);
  });

  test('is not sent for a rename or a delete, nor to a phone that has signed out', async () => {
    const { sam, ana, listId, milk } = await sharedList();
    await sam.must('POST', '/device-tokens', { pushId: 'old-phone', platform: 'ios' });
    await sam.must('POST', '/auth/sign-out');
    await ana.edit('entry', milk, { text: 'Oat milk' }).edit('entry', milk, { deleted: true }).sync();
    ana.create('entry', entryFields(listId, 'Tea'));
    await ana.sync();
    expect(pushesOf(listId)).toMatchObject([{ body: 'Ana added Tea', pushIds: [] }]);
  });
});
