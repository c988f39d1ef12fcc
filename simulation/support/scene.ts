import { afterAll, beforeAll, expect } from 'vitest';
import type { Change } from '@/stores/sync/tables';
import { startInMemoryServer, type InMemoryServer } from '../../packages/api/test/in-memory-server';
import { newEntry, newList } from './changes';
import type { Tab } from './tab';
import { World } from './world';

export function useServer() {
  let server: InMemoryServer;
  beforeAll(async () => void (server = await startInMemoryServer()));
  afterAll(() => server.close());
  return () => server;
}

/** Ana's phone with her list of rice and tea, and Ben's phone, which has joined it. Both are up to date. */
export async function sharedList(server: InMemoryServer, pageRows?: number) {
  const world = new World(server, expect.getState().currentTestName!, pageRows);
  const [ana, ben] = [await world.open(await world.newUser()), await world.open(await world.newUser())];
  const [listId, rice, tea] = [world.dice.id(), world.dice.id(), world.dice.id()];

  /** One action, a second after whatever came before, and not yet sent. */
  function act(tab: Tab, ...changes: Change[]) {
    server.clock.advance(1000);
    return world.offline(tab.commit(changes));
  }
  async function sync(...tabs: Tab[]) {
    for (const tab of tabs) expect(await world.online(tab.sync())).toBe(true);
  }

  await act(ana, newList(listId, 'Shop'), newEntry(rice, listId, 'Rice'), newEntry(tea, listId, 'Tea'));
  await sync(ana);
  await world.join(ana.profile, listId, ben.profile);
  await sync(ana, ben);
  return { world, ana, ben, listId, rice, tea, act, sync, restart: (tab: Tab) => world.offline(tab.start()) };
}

export const entriesOn = ({ view }: Tab) =>
  [...view.tables.entry.values()].map(({ text, checked }) => (checked ? `${text} ✓` : text)).sort();

export const notesOn = ({ view }: Tab) => [...view.tables.item.values()].map(({ title }) => title).sort();
