import { createStore, delMany, get, promisifyRequest, setMany } from 'idb-keyval';
import type { KeyValueStore, Pair } from './key-value';

// IndexedDB, because AsyncStorage's localStorage stops at 5 MB.
const store = createStore('voice-organizer', 'pairs');
const under = (prefix: string): IDBKeyRange => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

export const storage: KeyValueStore = {
  get: async (key) => (await get<string>(key, store)) ?? null,
  getAll: (prefix) =>
    store('readonly', async (pairs) => {
      const [keys, values] = await Promise.all([
        promisifyRequest(pairs.getAllKeys(under(prefix))),
        promisifyRequest<unknown[]>(pairs.getAll(under(prefix))),
      ]);
      return keys.map((key, index) => [key, values[index]] as Pair);
    }),
  set: (pairs) => setMany(pairs, store),
  remove: (keys) => delMany(keys, store),
  removeAll: (prefix) =>
    store('readwrite', (pairs) => {
      pairs.delete(under(prefix));
      return promisifyRequest(pairs.transaction);
    }),
};
