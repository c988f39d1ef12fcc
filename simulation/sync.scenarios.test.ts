import { DAY_MS, onDemandListId } from '@organizer/shared';
import { describe, expect, test } from 'vitest';
import { RequestFailure } from '@/api/request-failure';
import { edit } from '@/stores/changes';
import { describeRefused } from '@/stores/sync/describe-refused';
import { newEntry, newList, newNote } from './support/changes';
import { timedOut, TOO_LARGE } from './support/network';
import { entriesOn, notesOn, sharedList, useServer } from './support/scene';

const server = useServer();

describe('two people', () => {
  test('an untick after seeing the tick stands, and an unseen one 1 s after it does not', async () => {
    const { ana, ben, rice, tea, act, sync } = await sharedList(server());
    await act(ana, edit('entry', rice, { checked: true }));
    await sync(ana, ben);
    await act(ana, edit('entry', tea, { checked: true }));
    await act(ben, edit('entry', rice, { checked: false }), edit('entry', tea, { checked: false }));
    await sync(ana, ben, ana);
    expect([entriesOn(ana), entriesOn(ben)]).toEqual([
      ['Rice', 'Tea ✓'],
      ['Rice', 'Tea ✓'],
    ]);
  });

  test('the truly later edit wins over a clock that is a day ahead', async () => {
    const { ana, ben, rice, act, sync } = await sharedList(server());
    ana.device.clockErrorMs = DAY_MS;
    await act(ana, edit('entry', rice, { text: 'Brown rice' }));
    await act(ben, edit('entry', rice, { text: 'Basmati' }));
    await sync(ben, ana);
    expect(entriesOn(ana)).toEqual(['Basmati', 'Tea']);
  });

  test('Groceries made offline on two devices is one list with both entries', async () => {
    const { world, ana, act, sync } = await sharedList(server());
    const tablet = await world.open(ana.profile);
    const id = onDemandListId(ana.profile.id, 'grocery');
    await act(ana, newList(id, 'Groceries'), newEntry(world.dice.id(), id, 'Milk'));
    await act(tablet, newList(id, 'Groceries'), newEntry(world.dice.id(), id, 'Eggs'));
    await sync(ana, tablet, ana);
    expect([...ana.view.tables.list.values()].map(({ name }) => name)).toEqual(['Shop', 'Groceries']);
    expect(entriesOn(ana)).toEqual(['Eggs', 'Milk', 'Rice', 'Tea']);
  });

  test('a removed member loses the list, keeps their words, and gets it all back on rejoining', async () => {
    const { world, ana, ben, listId, rice, act, sync, restart } = await sharedList(server(), 1);
    await act(
      ben,
      newEntry(world.dice.id(), listId, 'Crème fraîche'),
      edit('entry', rice, { checked: true }),
    );
    await act(ben, newNote(world.dice.id(), 'My own'));
    await world.remove(ana.profile, listId, ben.profile);
    await sync(ben);
    await restart(ben);

    expect([ben.view.tables.list.size, entriesOn(ben), notesOn(ben)]).toEqual([0, [], ['My own']]);
    expect(ben.view.refused.map(describeRefused)).toMatchObject([
      {
        deed: 'Added to a list',
        words: 'Crème fraîche',
        reason: expect.stringMatching(/no longer available/),
      },
      { deed: 'Checked off', words: 'Rice' },
    ]);

    await world.join(ana.profile, listId, ben.profile);
    await sync(ben);
    expect(entriesOn(ben)).toEqual(['Rice', 'Tea']);
  });

  test("another account on the phone sees nothing of the first one's queue, which waits for its author", async () => {
    const { world, ana, ben, act, sync } = await sharedList(server());
    const author = ana.profile;
    await act(ana, newNote(world.dice.id(), 'Secret'));
    await world.offline(ana.switchTo(ben.profile));
    await sync(ana);
    expect(notesOn(ana)).toEqual([]);
    expect([...ana.device.disk.pairs.keys()].filter((key) => key.startsWith(`${author.id}/rows`))).toEqual(
      [],
    );

    await world.offline(ana.switchTo(author));
    await sync(ana);
    expect([...(await world.truth(author.id)).item.values()]).toMatchObject([{ title: 'Secret' }]);
  });

  test('a tick, and a pull with no news, leave every other row and table as the same object', async () => {
    const { ana, ben, rice, tea, act, sync } = await sharedList(server());
    const before = ben.view;
    await sync(ben);
    for (const part of ['tables', 'pendingIds', 'refused']) expect(ben.view[part]).toBe(before[part]);

    await act(ana, edit('entry', rice, { checked: true }));
    await act(ben, edit('entry', rice, { text: 'Rice' }));
    await sync(ana, ben);
    expect(ben.view.tables.entry.get(rice)!.checked).toBe(true);
    expect(ben.view.tables.entry.get(tea)).toBe(before.tables.entry.get(tea));
    expect(ben.view.tables.list).toBe(before.tables.list);
  });
});

test('an edit that waited for its author loses to a later one by another account on that phone', async () => {
  const { world, ana, ben, rice, act, sync } = await sharedList(server());
  const author = ana.profile;
  await act(ana, edit('entry', rice, { text: 'Earlier' }));
  await world.offline(ana.switchTo(ben.profile));
  await act(ana, edit('entry', rice, { text: 'Later' }));
  await sync(ana);
  await world.offline(ana.switchTo(author));
  await sync(ana);
  expect(entriesOn(ana)).toEqual(['Later', 'Tea']);
});

describe('a bad connection', () => {
  test('ticks outlast an older copy from the server and a restart, and are sent later', async () => {
    const { world, ana, ben, rice, tea, act, sync, restart } = await sharedList(server());
    await act(ben, edit('entry', rice, { text: 'Basmati' }));
    await sync(ben);
    await world.offline(void ana.sync());
    await act(ana, edit('entry', rice, { checked: true }), edit('entry', tea, { checked: true }));
    await world.network.deliver(world.network.requests.pop()!);
    await world.offline(world.network.answers.pop()!.arrive());
    world.network.requests.pop()!.fail(timedOut());
    expect(entriesOn(ana)).toEqual(['Basmati ✓', 'Tea ✓']);

    await restart(ana);
    expect([entriesOn(ana), ana.view.pendingIds]).toEqual([['Basmati ✓', 'Tea ✓'], new Set([rice, tea])]);
    server().clock.advance(3 * DAY_MS);
    await sync(ana, ben);
    expect(entriesOn(ben)).toEqual(['Basmati ✓', 'Tea ✓']);
  });

  test('a write whose answer was lost is not applied again', async () => {
    const { world, ana, rice, act, sync } = await sharedList(server());
    await act(ana, edit('entry', rice, { checked: true }));
    await world.offline(void ana.sync());
    await world.network.deliver(world.network.requests.pop()!);
    const { rev } = (await world.truth(ana.profile.id)).entry.get(rice)!;
    await world.offline(world.network.answers.pop()!.message.fail(timedOut()));
    await sync(ana);
    expect([ana.view.tables.entry.get(rice)!.rev, ana.view.pendingIds.size]).toEqual([rev, 0]);
  });

  test('batches are bounded by count and by size, and halve after a time-out', async () => {
    const { world, ana, act, sync } = await sharedList(server());
    const notes = (count: number, body?: string) =>
      Array.from({ length: count }, () => newNote(world.dice.id(), 'Note', body));
    await act(ana, ...notes(300), ...notes(150, '長'.repeat(5000)));
    const { batches, requests } = world.network;
    batches.length = 0;
    await world.offline(void ana.sync());
    await world.offline(requests.pop()!.fail(timedOut()));

    for (const value of ana.device.disk.pairs.values())
      expect(Buffer.byteLength(value)).toBeLessThan(2_000_000);
    await sync(ana);
    expect(batches.slice(0, 3).map(({ length }) => length)).toEqual([200, 100, 200]);
    for (const batch of batches) expect(Buffer.byteLength(JSON.stringify(batch))).toBeLessThan(1_000_000);
    expect((await world.truth(ana.profile.id)).item.size).toBe(450);
  });

  test('a write that is refused, alone or with its whole request, blocks no other', async () => {
    const { world, ana, act, sync, restart } = await sharedList(server());
    const titles = ['A', TOO_LARGE, 'B', 'x'.repeat(201), 'C'];
    await act(ana, ...titles.map((title) => newNote(world.dice.id(), title)));
    await sync(ana);
    expect(notesOn(ana)).toEqual(['A', 'B', 'C']);
    expect(ana.view.refused.map(describeRefused)).toMatchObject([
      { words: TOO_LARGE, reason: 'This is too long for the server.' },
      { words: titles[3], reason: expect.stringMatching(/at most 200/) },
    ]);

    await world.offline(ana.replica!.dismissRefused([ana.view.refused[0].write.opId]));
    await restart(ana);
    expect(ana.view.refused.map(describeRefused)).toMatchObject([{ words: titles[3] }]);
  });

  test('a Wi-Fi portal that answers 400 to everything costs no write', async () => {
    const { world, ana, act } = await sharedList(server());
    await act(ana, newNote(world.dice.id(), 'A'), newNote(world.dice.id(), 'B'));
    const syncing = ana.sync();
    for (await world.offline(); world.network.requests.length > 0; await world.offline()) {
      world.network.requests.pop()!.fail(new RequestFailure('Log in to the Wi-Fi', 400, 'unexpected'));
    }
    expect([await syncing, ana.view.refused, ana.view.pendingIds.size]).toEqual([false, [], 2]);
  });
});
