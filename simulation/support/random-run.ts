import { DAY_MS } from '@organizer/shared';
import { expect } from 'vitest';
import { Refusal, type InMemoryServer } from '../../packages/api/test/in-memory-server';
import { newEntry, newList, newNote } from './changes';
import { checkConverged } from './checks';
import { Dice } from './dice';
import { timedOut } from './network';
import { randomEdit } from './random-edits';
import type { Tab } from './tab';
import { untilIdle, World } from './world';

const STEPS = 350;

/** An owner with a phone and a browser of two tabs, and a guest on one of the owner's lists with a phone. */
async function setScene(server: InMemoryServer, seed: number) {
  const world = new World(server, seed, new Dice(-seed).pick([2, 5, 1000]));
  const { dice } = world;
  const skewed = (isBrowser = false) =>
    world.newDevice({ isBrowser, clockErrorMs: dice.below(2 * DAY_MS) - DAY_MS });
  const [owner, guest] = [await world.newUser(), await world.newUser()];
  const phone = await world.open(owner, skewed());
  const listId = dice.id();
  const first = [newList(listId, 'Shop'), newEntry(dice.id(), listId, 'Salt'), newNote(dice.id(), 'Idea')];
  await world.offline(phone.commit(first));
  await world.online(phone.sync());
  await world.join(owner, listId, guest);
  const browser = skewed(true);
  const others = [
    await world.open(guest, skewed()),
    await world.open(owner, browser),
    await world.open(owner, browser),
  ];
  for (const tab of others) await world.online(tab.sync());
  return { world, owner, guest, listId, phone, guestPhone: others[0] };
}

/** With no network, a phone must show every note that it called stored and the server did not refuse. */
function checkShown({ deeds }: World, phone: Tab) {
  if (!phone.replica) return;
  const refused = phone.view.refused.map(({ write }) => write.opId);
  for (const { tab, kind, action, safeAt, opId, rowId } of deeds) {
    const isOwed =
      tab === phone && kind === 'item' && action === 'create' && safeAt && !refused.includes(opId);
    if (isOwed) expect(phone.view.tables.item.has(rowId), `note ${rowId} is on screen`).toBe(true);
  }
}

async function syncAll(world: World) {
  for (const tab of [...world.tabs, ...world.tabs]) expect(await world.online(tab.sync())).toBe(true);
  await checkConverged(world);
}

/** Plays edits, faults and single steps of disks and network in a seeded order, then heals all and checks that they agree. */
export async function runAtRandom(server: InMemoryServer, seed: number) {
  const { world, owner, guest, listId, phone, guestPhone } = await setScene(server, seed);
  const { dice, network, tabs } = world;
  const { requests, answers } = network;
  const takeAny = <Value>(values: Value[]) => values.splice(dice.below(values.length), 1)[0];
  const unlessRefused = (work: Promise<unknown>) =>
    work.catch((error) => (error instanceof Refusal ? undefined : Promise.reject(error)));

  for (let step = 0; step < STEPS; step++) {
    server.clock.advance(dice.chance(3) ? dice.below(30_000) : 1 + dice.below(100));
    const tab = dice.pick(tabs);
    const { disk } = tab.device;
    const working = tabs.filter(({ diskSteps }) => diskSteps.length > 0);
    const when = (isPossible: unknown, weight: number) => (isPossible ? weight : 0);
    await dice.weigh<() => unknown>([
      [when(working.length, 120), () => dice.pick(working).diskSteps.shift()!()],
      [when(tab.replica, 18), () => void tab.commit(randomEdit(tab, dice))],
      [when(tab.replica && !tab.isSyncing, 30), () => void tab.sync()],
      [when(requests.length, 30), () => network.deliver(takeAny(requests))],
      [when(answers.length, 30), () => takeAny(answers).arrive()],
      // Doubled; lost; given up on but still under way; and an answer lost.
      [when(requests.length, 2), () => network.deliver(dice.pick(requests))],
      [when(requests.length, 3), () => takeAny(requests).fail(timedOut())],
      [when(requests.length, 3), () => dice.pick(requests).fail(timedOut())],
      [when(answers.length, 5), () => takeAny(answers).message.fail(timedOut())],
      [tab.diskSteps.length > 0 ? 8 : 1, () => void tab.start()],
      [disk.isFull ? 20 : 1, () => (disk.isFull = !disk.isFull)],
      [when(tab === guestPhone && tab.replica, 2), () => void tab.switchTo(dice.pick([owner, guest, guest]))],
      [
        1,
        () =>
          unlessRefused(
            dice.chance(50) ? world.remove(owner, listId, guest) : world.join(owner, listId, guest),
          ),
      ],
    ])();
    await untilIdle();
    checkShown(world, phone);
  }

  for (const { device } of tabs) device.disk.isFull = false;
  // What a tab finds after a restart shows whether kills and other tabs left its disk in order.
  for (const tab of tabs) if (dice.chance(70)) void tab.start();
  await world.online();
  await syncAll(world);
  // The other account may have a queue waiting on the guest's phone.
  await world.offline(guestPhone.switchTo(guestPhone.profile === guest ? owner : guest));
  await syncAll(world);
  return world;
}
