import { setStringAsync } from 'expo-clipboard';

/** Rejects with a message fit to show. */
export async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new Error('Copying is not allowed here. Select the text instead.');
}
