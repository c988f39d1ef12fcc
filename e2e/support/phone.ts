import type { Browser, BrowserContextOptions, Locator, Page } from '@playwright/test';
import { freshEmail } from './account';
import { PHONE } from './browser';
import type { Server } from './server';

export interface PhoneOptions extends BrowserContextOptions {
  /** Where the phone's clock starts; it then runs, and `page.clock` can move it. */
  now?: string;
}

/** A browser of phone size with storage of its own. Nothing is loaded yet. */
export async function newPhone(browser: Browser, server: Server, { now, ...options }: PhoneOptions = {}) {
  const context = await browser.newContext({ ...PHONE, baseURL: server.url, ...options });
  if (now) await context.clock.install({ time: now });
  return context.newPage();
}

export const button = (page: Page | Locator, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** Fills in the sign-in screen that is showing. */
export async function enterEmailAndCode(page: Page, server: Server, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  const code = await server.codeFor(email, () => button(page, 'Continue').click());
  await page.getByLabel('Sign-in code').fill(code);
}

export async function signIn(page: Page, server: Server, email = freshEmail()) {
  await page.goto('/');
  await enterEmailAndCode(page, server, email);
  await page.getByRole('heading', { name: 'Inbox' }).waitFor();
}

/** As the browser's own font-size setting at 200% would. */
export const doubleTextSize = (page: Page) => page.addStyleTag({ content: 'html { font-size: 200% }' });

/** All that the page has put in the browser's storage, as one text. */
export const storedText = async (page: Page) =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));
