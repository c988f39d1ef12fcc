import { execFileSync } from 'node:child_process';
import { cp, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import { freshEmail, newEntry, type Account } from './support/account';
import { typeThought } from './support/capture';
import { button, enterEmailAndCode, newPhone } from './support/phone';
import { startServer } from './support/server';
import { entry, onPlainHttp, shopping } from './support/sharing';
import { expect, test } from './support/test';

const MOBILE = fileURLToPath(new URL('../packages/mobile', import.meta.url));
const SYNC = '**/api/v1/sync';

const shellIsKept = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

async function onServer(account: Account) {
  return (await account.call('POST', '/sync', { sentAt: new Date(), writes: [], cursor: {} })).rows;
}
const tickedOnServer = async (account: Account) =>
  (await onServer(account)).entry.flatMap(({ text, checked }) => (checked ? text : [])).sort();

test('acceptance check 6: a note typed in airplane mode is pending, outlasts a restart, and syncs on reconnect', async ({
  account,
  openInbox,
}) => {
  const page = await openInbox();
  await shellIsKept(page);
  await page.context().setOffline(true);
  await typeThought(page, 'The gate code is 4471');
  await button(page, 'Save all').click();
  await expect(page.getByRole('img', { name: 'Pending' })).toBeVisible();

  const failed: string[] = [];
  page.on('requestfailed', (request) => failed.push(request.url()));
  await page.reload();
  await expect(page.getByRole('img', { name: 'Pending' })).toBeVisible();
  expect(failed.filter((url) => !url.includes('/api/'))).toEqual([]);
  expect(await page.evaluate(() => [...document.fonts].filter(({ status }) => status === 'error'))).toEqual(
    [],
  );
  expect((await onServer(account)).item).toEqual([]);

  await page.context().setOffline(false);
  await expect(page.getByRole('img', { name: 'Pending' })).toHaveCount(0, { timeout: 5000 });
  expect((await onServer(account)).item).toMatchObject([{ title: 'The gate code is 4471' }]);
  await button(page, /The gate code/).click();
  await expect(page.getByText('Synced')).toBeVisible();
});

test('on a weak signal the list opens at once, says how old it is, and keeps its ticks', async ({
  account,
  openInbox,
}) => {
  const things = ['Rice', 'Tea', ...Array.from({ length: 10 }, (_, index) => `Thing ${index}`)];
  const listId = await shopping(account, things);
  const page = await openInbox({ now: '2027-03-10T14:50:00-05:00', viewport: { width: 390, height: 1000 } });
  await page.goto(`/list/${listId}`);
  await expect(entry(page, 'Rice')).toBeVisible();
  await page.waitForLoadState('networkidle');

  await page.route(SYNC, () => undefined);
  await page.clock.setSystemTime('2027-03-10T15:20:00-05:00');
  await page.reload();
  await expect(page.getByRole('checkbox')).toHaveCount(12, { timeout: 3000 });
  await entry(page, 'Rice').click();
  await entry(page, 'Tea').click();
  await page.clock.fastForward(5000);
  await expect(page.getByText(/last updated 2:5\d/)).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await expect.poll(() => tickedOnServer(account)).toEqual(['Rice', 'Tea']);
  await expect(page.getByText(/last updated/)).toHaveCount(0);
});

test('without a socket, a change arrives by the 30 s poll', async ({ account, openInbox }) => {
  const listId = await shopping(account, ['Milk']);
  const page = await openInbox({ now: '2027-03-10T15:00:00-05:00' });
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.goto(`/list/${listId}`);
  await expect(entry(page, 'Milk')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await account.write([newEntry(listId, 'Wipes')]);

  await page.clock.fastForward(30_000);
  await expect(entry(page, 'Wipes')).toBeVisible();
});

test('two tabs on plain http share one queue and one session, and a 401 keeps the queue for its account', async ({
  server,
  account,
  openInbox,
}) => {
  const listId = await shopping(account, ['Rice', 'Tea', 'Salt']);
  const first = await openInbox({ baseURL: onPlainHttp(server) });
  const context = first.context();
  const second = await context.newPage();
  const syncing = second.waitForRequest(SYNC);
  for (const tab of [first, second]) await tab.goto(`/list/${listId}`);
  const { authorization } = (await syncing).headers();
  for (const tab of [first, second]) await expect(entry(tab, 'Rice')).toBeVisible();

  await context.route(SYNC, (route) => route.abort());
  await entry(first, 'Rice').click();
  await expect(entry(second, 'Rice')).toBeChecked();
  await entry(second, 'Tea').click();
  await expect(entry(first, 'Tea')).toBeChecked();

  await fetch(`${server.url}/api/v1/auth/sign-out`, { method: 'POST', headers: { authorization } });
  await context.unrouteAll();
  await first.reload();
  await expect(second.getByRole('textbox', { name: 'Email' })).toBeVisible();

  await enterEmailAndCode(first, server, freshEmail());
  await expect(second.getByText('Say anything on your mind')).toBeVisible();
  await second.goto(`/list/${listId}`);
  await expect(second.getByText(/This list isn’t here/)).toBeVisible();
  expect(await tickedOnServer(account)).toEqual([]);

  await button(first, 'Settings').click();
  await button(first, /^Sign out/).click();
  await enterEmailAndCode(second, server, account.email);
  await expect.poll(() => tickedOnServer(account)).toEqual(['Rice', 'Tea']);
});

test('a full disk shows a banner until there is room again', async ({ account, openInbox }) => {
  const page = await openInbox();
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
    window.makeRoom = () => (IDBObjectStore.prototype.put = put);
  });
  await shopping(account, ['Milk']);
  await expect(page.getByText(/can't store changes/)).toBeVisible();
  await page.evaluate(() => void window.makeRoom());
  await shopping(account, ['Eggs']);
  await expect(page.getByText(/can't store changes/)).toHaveCount(0);
});

test('a new version of the app arrives, and no answer of the API is cached', async ({ browser }) => {
  const folder = await mkdtemp(join(tmpdir(), 'organizer-web-'));
  const shell = join(folder, 'dist/index.html');
  await cp(join(MOBILE, 'dist'), join(folder, 'dist'), { recursive: true });
  const server = await startServer({ WEB_DIR: join(folder, 'dist') });
  const page = await newPhone(browser, server);
  try {
    await page.goto('/');
    await shellIsKept(page);
    await writeFile(shell, (await readFile(shell, 'utf8')).replace('<html', '<html data-version="next"'));
    for (const name of await readdir(join(folder, 'dist'))) {
      // The server would prefer these compressed copies of the old version.
      if (/\.(gz|br)$/.test(name)) await rm(join(folder, 'dist', name));
    }
    execFileSync(process.execPath, [join(MOBILE, 'scripts/build-service-worker.mjs')], { cwd: folder });
    await server.restart();

    await expect(async () => {
      await page.reload();
      await expect(page.locator('html')).toHaveAttribute('data-version', 'next', { timeout: 2000 });
    }).toPass({ timeout: 30_000 });
    expect((await page.goto('/api/v1/health'))!.fromServiceWorker()).toBe(false);
  } finally {
    await Promise.all([page.context().close(), server.stop()]);
    await rm(folder, { recursive: true });
  }
});
