import type { Page } from '@playwright/test';
import {
  startGoogleStandIn,
  type GoogleAccount,
  type GoogleStandIn,
} from '../../packages/api/test/google-stand-in';
import { startServer } from './server';
import { test as base } from './test';

const CLIENT_ID = 'organizer.apps.googleusercontent.com';

const TOKEN_CLIENT = `window.google = { accounts: { oauth2: {
  initTokenClient: ({ client_id, scope, callback }) => ({
    requestAccessToken: async () => callback(await window.googleConsent(client_id, scope)),
  }),
  revoke: () => window.googleRevoke(),
} } }`;

/** Answers for Google's sign-in script, as a user who always agrees, and gives the list of requests to other hosts. */
export async function scriptGoogle(page: Page, google: GoogleAccount) {
  const requested: string[] = [];
  await page.context().route(
    ({ hostname }) => hostname !== '127.0.0.1',
    (route) => {
      requested.push(route.request().url());
      return route.fulfill({ contentType: 'text/javascript', body: TOKEN_CLIENT });
    },
  );
  await page.exposeFunction('googleRevoke', () => google.revoke());
  await page.exposeFunction('googleConsent', (clientId: string, scope: string) =>
    clientId === CLIENT_ID && scope.includes('/auth/calendar.events')
      ? { access_token: google.newToken(), expires_in: 3599 }
      : { error: 'invalid_request' },
  );
  return requested;
}

/** The server's real Google client, pointed at the stand-in. */
export const test = base.extend<{ google: GoogleAccount }, { standIn: GoogleStandIn }>({
  standIn: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const standIn = await startGoogleStandIn();
      await use(standIn);
      await standIn.stop();
    },
    { scope: 'worker' },
  ],
  server: [
    async ({ standIn }, use) => {
      const server = await startServer({ GOOGLE_API_URL: standIn.url, GOOGLE_WEB_CLIENT_ID: CLIENT_ID });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  google: ({ standIn }, use) => use(standIn.newAccount()),
});
