import { storage } from './storage';

// Browsers have no keychain; the origin's own storage is the closest thing.
const keyOf = (name: string): string => `secret/${name}`;

export const readSecret = (name: string): Promise<string | null> => storage.get(keyOf(name));
export const keepSecret = (name: string, value: string): Promise<void> => storage.set([[keyOf(name), value]]);
export const forgetSecret = (name: string): Promise<void> => storage.remove([keyOf(name)]);
