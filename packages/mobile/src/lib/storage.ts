import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore, Pair } from './key-value';

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)).sort();
}

// AsyncStorage's calls for many keys refuse an empty list.
async function remove(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export const storage: KeyValueStore = {
  get: (key) => AsyncStorage.getItem(key),
  async getAll(prefix) {
    const keys = await keysUnder(prefix);
    if (keys.length === 0) return [];
    return (await AsyncStorage.multiGet(keys)).filter((pair): pair is Pair => pair[1] !== null);
  },
  async set(pairs) {
    if (pairs.length > 0) await AsyncStorage.multiSet(pairs);
  },
  remove,
  removeAll: async (prefix) => remove(await keysUnder(prefix)),
};
