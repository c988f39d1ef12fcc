import { DAY_MS, derivedEntryId, noTiming, onDemandListId, toSchedule } from '@organizer/shared';
import { describe, expect, test } from 'vitest';
import { type Device, entryFields, itemFields, join, listFields, useServer } from '../test/device';

const { server, newDevice, sharedList } = useServer();
const wait = (seconds: number) => server.clock.advance(seconds * 1000);

/** Syncs in the given order, then again, and gives the entry on which all agree. */
async function settle(id: string, ...devices: Device[]) {
  for (const device of [...devices, ...devices]) await device.sync();
  for (const device of devices) expect(device.row('entry', id)).toEqual(devices[0]!.row('entry', id));
  return devices[0]!.row('entry', id)!;
}

test('my own tick, then my untick 3 s later, leaves it unticked', async () => {
  const { sam, ana, milk } = await sharedList();
  sam.edit('entry', milk, { checked: true });
  wait(3);
  sam.edit('entry', milk, { checked: false });
  expect((await settle(milk, sam, ana)).checked).toBe(false);
});

test('an untick after seeing the tick wins at once', async () => {
  const { sam, ana, milk } = await sharedList();
  await sam.edit('entry', milk, { checked: true }).sync();
  await ana.sync();
  wait(1);
  ana.edit('entry', milk, { checked: false });
  expect((await settle(milk, ana, sam)).checked).toBe(false);
});

describe.each(['first', 'last'])('when the earlier write arrives %s', (order) => {
  /** Sam writes, and Ana writes some seconds later without having seen it. */
  async function race(earlier: object, seconds: number, later: object, samsClockError = 0) {
    const { sam, ana, milk } = await sharedList();
    sam.clockError = samsClockError;
    wait(60);
    sam.edit('entry', milk, earlier);
    wait(seconds);
    ana.edit('entry', milk, later);
    wait(60);
    const entry = await (order === 'first' ? settle(milk, sam, ana) : settle(milk, ana, sam));
    return { entry, sam, ana };
  }

  test.each([
    [5, true],
    [10, true],
    [15, false],
  ])('an unseen tick and an untick %i s later give checked: %s', async (seconds, checked) => {
    expect((await race({ checked: true }, seconds, { checked: false })).entry.checked).toBe(checked);
  });

  test('a rename and a tick are both kept', async () => {
    const { entry } = await race({ text: 'Oat milk' }, 1, { checked: true });
    expect(entry).toMatchObject({ text: 'Oat milk', checked: true });
  });

  test('a later edit restores what was deleted', async () => {
    const { entry } = await race({ deleted: true }, 30, { text: 'Oat milk' });
    expect(entry).toMatchObject({ text: 'Oat milk', deletedAt: null });
  });

  test('a later delete wins, and its undo shows the edit', async () => {
    const { entry, sam, ana } = await race({ text: 'Oat milk' }, 30, { deleted: true });
    expect(entry.deletedAt).not.toBeNull();
    ana.edit('entry', entry.id, { deleted: false });
    expect(await settle(entry.id, ana, sam)).toMatchObject({ text: 'Oat milk', deletedAt: null });
  });

  test('a clock that is a day ahead does not beat a truly later edit', async () => {
    expect((await race({ text: 'Soy milk' }, 30, { text: 'Oat milk' }, DAY_MS)).entry.text).toBe('Oat milk');
  });
});

test('a schedule has one winner as a whole, and cannot be written in part', async () => {
  const phone = await newDevice();
  const laptop = await newDevice(phone.session.profile.email);
  const at = (start: string, until: string) =>
    toSchedule('event', { ...noTiming('UTC'), at: start, until }, 0);
  const id = phone.create('item', itemFields('Dentist', { type: 'event' }));
  await phone.sync();
  await laptop.sync();
  phone.edit('item', id, { ...at('2027-04-01T09:00:00.000Z', '2027-04-01T18:00:00.000Z'), title: 'Dr Lee' });
  wait(5);
  const later = at('2027-04-02T14:00:00.000Z', '2027-04-02T15:00:00.000Z');
  await laptop.edit('item', id, later).sync();
  const outcomes = await phone.edit('item', id, { endAt: null }).sync();
  expect(outcomes.map(({ status }) => status)).toEqual(['applied', 'refused']);
  expect(phone.row('item', id)).toMatchObject({ ...later, title: 'Dr Lee' });
});

describe('the list that is made on demand', () => {
  function buy(device: Device, thing: string) {
    const listId = device.create('list', listFields(), onDemandListId(device.userId, 'grocery'));
    device.create('entry', entryFields(listId, thing), derivedEntryId(listId, thing));
    return listId;
  }
  const shown = (device: Device) =>
    device
      .all('entry')
      .flatMap(({ text, deletedAt }) => (deletedAt ? [] : text))
      .sort();

  test('is one list with both entries when two devices make it offline', async () => {
    const phone = await newDevice();
    const laptop = await newDevice(phone.session.profile.email);
    const listId = buy(phone, 'milk');
    await phone.edit('list', listId, { name: 'Food' }).sync();
    wait(60);
    buy(laptop, 'eggs');
    await laptop.sync();
    expect(laptop.all('list')).toMatchObject([{ id: listId, name: 'Food' }]);
    expect(shown(laptop)).toEqual(['eggs', 'milk']);
  });

  test('comes back empty and unshared after it was deleted', async () => {
    const [sam, ana, stranger] = [await newDevice(), await newDevice(), await newDevice()];
    const laptop = await newDevice(sam.session.profile.email);
    const listId = buy(sam, 'milk');
    for (const thing of ['tea', 'rice']) buy(sam, thing);
    await sam.sync();
    await join(sam, ana, listId);
    const { token } = await sam.must('POST', `/lists/${listId}/invites`);
    await sam.edit('list', listId, { deleted: true }).sync();
    wait(60);
    buy(laptop, 'tea');
    wait(60);
    buy(sam, 'milk');
    await sam.sync();
    await laptop.sync();
    await ana.sync();
    expect(shown(laptop)).toEqual(['milk', 'tea']);
    expect(laptop.row('list', listId)).toMatchObject({ deletedAt: null, members: [{ userId: sam.userId }] });
    expect(ana.listIds).toEqual([]);
    expect((await stranger.call('POST', `/invites/${token}/accept`)).status).toBe(404);
  });

  test('cannot be taken by someone who predicts its id or those of its entries', async () => {
    const { sam, ana, listId: shared } = await sharedList();
    const groceries = onDemandListId(sam.userId, 'grocery');
    ana.create('list', listFields(), groceries);
    ana.create('entry', entryFields(shared, 'milk'), derivedEntryId(groceries, 'milk'));
    expect(await ana.sync()).toMatchObject([{ status: 'refused' }, { status: 'refused' }]);
    buy(sam, 'milk');
    expect(await sam.sync()).toMatchObject([{ status: 'applied' }, { status: 'applied' }]);
  });
});

test('adding a thing again revives its row and keeps what the list remembers of it', async () => {
  const { sam, ana, listId, milk } = await sharedList();
  await sam.edit('entry', milk, { checked: true, aisle: 'drinks', deleted: true }).sync();
  wait(60);
  ana.create('entry', entryFields(listId, '2 l milk', { position: 7 }), milk);
  expect(await settle(milk, ana, sam)).toMatchObject({
    ...{ text: '2 l milk', checked: false, deletedAt: null, position: 7, addedBy: ana.userId },
    ...{ aisle: 'drinks', timesAdded: 2 },
  });
});
