import { GOOGLE_SCOPES, type GoogleAccess } from './google-access-types';

const SCRIPT_URL = 'https://accounts.google.com/gsi/client';
/** A token is dropped this long before it expires, so that its expiry is never taken for a revocation. */
const MARGIN_SEC = 5 * 60;

/** The part of Google Identity Services that is used here. */
interface OAuth {
  initTokenClient(config: {
    client_id: string;
    scope: string;
    prompt: string;
    callback: (answer: { access_token?: string; expires_in?: number | string }) => void;
    error_callback: (error: { type: string }) => void;
  }): { requestAccessToken(): void };
  revoke(token: string, done?: () => void): void;
}

const loadedOAuth = (): OAuth | undefined =>
  (window as { google?: { accounts?: { oauth2?: OAuth } } }).google?.accounts?.oauth2;

/** Nothing is fetched from Google until someone connects. */
async function loadOAuth(): Promise<OAuth> {
  const script = Object.assign(document.createElement('script'), { src: SCRIPT_URL });
  await new Promise((settle) => {
    script.onload = script.onerror = settle;
    document.head.append(script);
  });
  const oauth = loadedOAuth();
  if (!oauth) throw new Error("Can't reach Google. Check your connection.");
  return oauth;
}

// In memory only: whatever a page stores, any script on it can read.
let held: { userId: string; token: string; goodUntil: number } | null = null;

export const googleAccess: GoogleAccess = {
  isSetUp: (webClientId) => webClientId !== null,

  async ask(userId, webClientId) {
    const oauth = loadedOAuth() ?? (await loadOAuth());
    return new Promise((resolve, reject) => {
      const client = oauth.initTokenClient({
        client_id: webClientId ?? '',
        scope: GOOGLE_SCOPES.join(' '),
        prompt: 'select_account',
        callback({ access_token: token, expires_in: lifeSec }) {
          if (token) held = { userId, token, goodUntil: Date.now() + (Number(lifeSec) - MARGIN_SEC) * 1000 };
          resolve(Boolean(token));
        },
        error_callback({ type }) {
          if (type === 'popup_closed') resolve(false);
          else reject(new Error("Google's window did not open. Try again, or allow pop-ups for this page."));
        },
      });
      client.requestAccessToken();
    });
  },

  token: (userId) =>
    Promise.resolve(held?.userId === userId && Date.now() < held.goodUntil ? held.token : null),

  forget() {
    held = null;
    return Promise.resolve();
  },

  revoke() {
    if (held) loadedOAuth()?.revoke(held.token);
    return Promise.resolve();
  },
};
