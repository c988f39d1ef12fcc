import Constants from 'expo-constants';

const DEFAULT_PORT = 3000;

/** SERVER_URL at build time. A development build without it looks on the computer that serves its bundle. */
export function serverUrl(): string {
  const configured: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof configured === 'string') return configured.replace(/\/+$/, '');
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return `http://${host}:${DEFAULT_PORT}`;
}
