import { DAY_MS } from '@organizer/shared';
import { describe, expect, test } from 'vitest';
import { edit } from '@/stores/changes';
import { describeRefused } from '@/stores/sync/describe-refused';
import { newEntry, newList, newNote } from './support/changes';
import { checkConverged } from './support/checks';
import { entriesOn, notesOn, sharedList, useServer } from './support/scene';
import type { Tab } from './support/tab';

const server = useServer();

const keysOf = ({ device }: Tab, part: string) =>
  [...device.disk.pairs.keys()].filter((key) => key.includes(part));

describe("the device's storage", () => {
  test('a full disk is reported, and the write is stored once there is room, even offline', async () => {
    const { world, ana, act, restart } = await sharedList(server());
    ana.device.disk.isFull = true;
    expect(await act(ana, newNote(world.dice.id(), 'First'))).toBe(false);
    expect([ana.view.isStorageFailing, notesOn(ana)]).toEqual([true, ['First']]);

    ana.device.disk.isFull = false;
    await world.offline(void ana.sync());
    expect(ana.view.isStorageFailing).toBe(false);
    await restart(ana);
    expect(notesOn(ana)).toEqual(['First']);
  });

  test.each([
    ['/rows/entry/', '[{"id":'],
    ['/rows/entry/', '[null]'],
    ['/rows/profile/', '{}'],
    ['/rows/progress', 'null'],
  ])('damage to %s (%s) keeps the queue, and the rows are fetched again', async (part, damaged) => {
    const { world, ana, act, sync, restart } = await sharedList(server());
    await act(ana, newNote(world.dice.id(), 'Queued'));
    ana.device.disk.pairs.set(keysOf(ana, part)[0], damaged);
    await restart(ana);
    expect([notesOn(ana), ana.view.tables.profile.size]).toEqual([['Queued'], 1]);

    await sync(ana);
    await restart(ana);
    await checkConverged(world);
  });

  test('a damaged action goes to "Not saved" with its words, and the others are sent', async () => {
    const { world, ana, act, sync, restart } = await sharedList(server());
    await act(ana, newNote(world.dice.id(), 'Ring the "vet"', 'Ask about the rash'));
    await act(ana, newNote(world.dice.id(), 'Sound'));
    const { pairs } = ana.device.disk;
    const [key] = keysOf(ana, '/outbox/');
    pairs.set(key, pairs.get(key)!.replace(/ rash.*/, ''));
    await restart(ana);
    await sync(ana);

    expect([notesOn(ana), ana.view.pendingIds.size]).toEqual([['Sound'], 0]);
    expect(ana.view.refused.map(describeRefused)).toMatchObject([{ words: 'Ring the "vet"\nAsk about the' }]);
    await world.offline(ana.replica!.dismissRefused([ana.view.refused[0].write.opId]));
    expect(keysOf(ana, '/outbox/')).toEqual([]);
  });

  test('an item deleted over 30 days ago leaves the device, with no need to read everything again', async () => {
    const { world, ana, act, sync, restart } = await sharedList(server());
    const id = world.dice.id();
    await act(ana, newNote(id, 'Old thought'), edit('item', id, { deleted: true }));
    await sync(ana);
    server().clock.advance(31 * DAY_MS);
    await restart(ana);
    await sync(ana);
    await restart(ana);
    await sync(ana);
    expect([...ana.device.disk.pairs.values()].join()).not.toContain('Old thought');
  });
});

describe('two tabs', () => {
  test('one sends what the other queued before it was closed, ahead of its own edit', async () => {
    const { world, ana, ben, rice, act, sync } = await sharedList(server());
    const second = await world.open(ana.profile, ana.device);
    await act(ana, edit('entry', rice, { text: 'Earlier', checked: true }));
    await act(second, edit('entry', rice, { text: 'Later' }));
    await sync(second, ben);
    expect([entriesOn(ben), keysOf(ana, '/outbox/')]).toEqual([['Later ✓', 'Tea'], []]);
  });

  test("a slow tab's old rows under the other's newer cursor are noticed at the next start", async () => {
    const { world, ana, ben, rice, act, sync, restart } = await sharedList(server());
    const slow = await world.open(ana.profile, ana.device);
    await act(ben, edit('entry', rice, { text: 'Old' }));
    await sync(ben);
    await world.offline(void slow.sync());
    await world.network.deliver(world.network.requests.pop()!);
    const late = world.network.answers.pop()!;
    await act(ben, edit('entry', rice, { text: 'New' }));
    await sync(ben, ana);
    await world.offline(late.arrive());
    await sync(ana);

    await restart(ana);
    await sync(ana);
    expect(entriesOn(ana)).toEqual(['New', 'Tea']);
  });
});

/** Copies every table, and gives the function that puts the copies back. */
async function backUp() {
  const { db } = server();
  const tables = await db.$queryRaw<{ name: string }[]>`
    SELECT tablename::text AS name FROM pg_tables WHERE schemaname = 'public'`;
  await db.$executeRawUnsafe('CREATE SCHEMA backup');
  for (const { name } of tables)
    await db.$executeRawUnsafe(`CREATE TABLE backup."${name}" AS TABLE "${name}"`);
  return () =>
    db.$transaction(async (tx) => {
      await tx.$executeRawUnsafe('SET LOCAL session_replication_role = replica');
      for (const { name } of tables) {
        await tx.$executeRawUnsafe(`DELETE FROM "${name}"`);
        await tx.$executeRawUnsafe(`INSERT INTO "${name}" TABLE backup."${name}"`);
      }
      await tx.$executeRawUnsafe('DROP SCHEMA backup CASCADE');
    });
}

describe('a server restored from a backup', () => {
  test('gets back what devices still have, though others wrote past their cursors since', async () => {
    const { world, ana, ben, listId, rice, tea, act, sync } = await sharedList(server(), 3);
    ana.device.clockErrorMs = DAY_MS;
    const restore = await backUp();
    const [noteId, newListId] = [world.dice.id(), world.dice.id()];
    await act(
      ana,
      newNote(noteId, 'Lost'),
      edit('entry', rice, { text: 'Basmati' }),
      edit('entry', tea, { text: 'Chai' }),
    );
    await act(ana, newList(newListId, 'Trip'), newEntry(world.dice.id(), newListId, 'Tent'));
    await sync(ana);
    await act(ana, edit('item', noteId, { title: 'Lost, then edited offline' }));

    await restore();
    await act(ben, edit('entry', tea, { text: 'Green tea' }));
    await act(ben, newEntry(world.dice.id(), listId, 'Jam'), newEntry(world.dice.id(), listId, 'Oats'));
    await sync(ben, ana, ben);

    expect(entriesOn(ana)).toEqual(['Basmati', 'Green tea', 'Jam', 'Oats', 'Tent']);
    expect([notesOn(ana), ana.view.refused]).toEqual([['Lost, then edited offline'], []]);
    await checkConverged(world);
  });

  test('is left as it is by a device that had seen nothing since the backup', async () => {
    const { world, ana, ben, rice, act, sync } = await sharedList(server());
    await act(ana, edit('entry', rice, { checked: true }));
    await sync(ana);
    await (
      await backUp()
    )();
    world.network.batches.length = 0;
    await sync(ben);
    expect([entriesOn(ben), world.network.batches]).toEqual([['Rice ✓', 'Tea'], [[]]]);
  });
});
