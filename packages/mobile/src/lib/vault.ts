import * as SecureStore from 'expo-secure-store';

// Readable while the phone is locked, or background sync could not sign its requests.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (name: string): Promise<string | null> => SecureStore.getItemAsync(name, OPTIONS);
export const keepSecret = (name: string, value: string): Promise<void> =>
  SecureStore.setItemAsync(name, value, OPTIONS);
export const forgetSecret = (name: string): Promise<void> => SecureStore.deleteItemAsync(name, OPTIONS);
