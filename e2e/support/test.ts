import { test as base, expect, type Page } from '@playwright/test';
import { connectAccount, type Account } from './account';
import { newPhone, signIn, type PhoneOptions } from './phone';
import { startServer, type Server } from './server';

interface Fixtures {
  /** A new, empty account. */
  account: Account;
  /** Opens a phone that is not signed in. A script error on it fails the test. */
  openPhone: (options?: PhoneOptions) => Promise<Page>;
  /** Opens a phone at the Inbox of `account`, or of the account with `email`. */
  openInbox: (options?: PhoneOptions & { email?: string }) => Promise<Page>;
}

export const test = base.extend<Fixtures, { server: Server }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const server = await startServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  account: async ({ server }, use) => use(await connectAccount(server)),
  openPhone: async ({ browser, server }, use) => {
    const pages: Page[] = [];
    const errors: Error[] = [];
    await use(async (options) => {
      const page = await newPhone(browser, server, options);
      pages.push(page.on('pageerror', (error) => errors.push(error)));
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(errors).toEqual([]);
  },
  openInbox: ({ server, account, openPhone }, use) =>
    use(async ({ email = account.email, ...options } = {}) => {
      const page = await openPhone(options);
      await signIn(page, server, email);
      return page;
    }),
});

export { expect };
