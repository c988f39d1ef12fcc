import type { Page } from '@playwright/test';
import { addDaysTo, toWall } from '@organizer/shared';
import { newItem } from './support/account';
import { PHONE } from './support/browser';
import { scriptGoogle, test } from './support/google';
import { button, storedText } from './support/phone';
import { expect } from './support/test';

// One worker, so that the server with Google's settings starts once.
test.describe.configure({ mode: 'default' });

// The server's clock is the real one, so these dates are too.
const inDays = (days: number) => addDaysTo(toWall(Date.now(), PHONE.timezoneId).day, days);
// No service worker, so that no request can pass the script that answers for Google.
const OPTIONS = { now: new Date().toISOString(), serviceWorkers: 'block' } as const;
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
const nextSync = (page: Page) => page.clock.fastForward('15:00');

async function connect(page: Page) {
  await button(page, 'Settings').click();
  await button(page, /^Connect Google Calendar/).click();
  await expect(button(page, /^Sync now Last synced: /)).toBeVisible();
  await button(page, 'Back').click();
}

test('acceptance check 9: a saved event appears in the connected calendar and shows synced', async ({
  openInbox,
  google,
  server,
}) => {
  google.insert({ summary: 'School fair', start: { date: inDays(1) }, end: { date: inDays(2) } });
  const page = await openInbox(OPTIONS);
  const requested = await scriptGoogle(page, google);
  await connect(page);
  expect(requested).toEqual(['https://accounts.google.com/gsi/client']);
  await expect(page.getByText('Say anything on your mind')).toBeVisible();

  await button(page, 'Type instead').click();
  await page
    .getByRole('textbox', { name: "What's on your mind?" })
    .fill('Dentist appointment in two days at 2pm');
  await button(page, 'Review').click();
  await button(page, 'Save all').click();
  await expect
    .poll(() => google.events().map(({ summary }) => summary))
    .toEqual(['School fair', 'Dentist appointment']);

  await button(page, 'Calendar').click();
  await expect(shown(page, 'All day · Google, read-only')).toBeVisible();
  await expect(button(page, /School fair/)).toHaveCount(0);
  await button(page, /^Dentist appointment 2–3/).click();
  await expect(shown(page, 'Synced · Google')).toBeVisible();

  const stored = await storedText(page);
  expect(stored).toContain('School fair');
  for (const token of google.tokens) expect(stored + server.log.join()).not.toContain(token);
});

test('acceptance check 10: revoked access shows the reconnect banner and keeps the user signed in', async ({
  openInbox,
  google,
  account,
}) => {
  const page = await openInbox(OPTIONS);
  await scriptGoogle(page, google);
  await connect(page);
  google.revoke();
  await nextSync(page);
  await expect(shown(page, /^Google Calendar no longer gives access/)).toBeVisible();
  expect((await account.call('GET', '/calendar')).link.status).toBe('revoked');

  await button(page, 'Reconnect').click();
  await expect(button(page, 'Reconnect')).toBeHidden();
  expect((await account.call('GET', '/calendar')).link.status).toBe('active');

  // A reload drops the token, which pauses this browser and revokes nothing.
  await page.reload();
  await button(page, 'Calendar').click();
  await expect(button(page, 'Resume Google sync')).toBeVisible();
  expect((await account.call('GET', '/calendar')).link.status).toBe('active');
  await button(page, 'Resume Google sync').click();
  await expect(button(page, 'Resume Google sync')).toBeHidden();
});

test('edits come from Google, deletions there ask first, and the calendar can be changed and disconnected', async ({
  openInbox,
  google,
  account,
}) => {
  const events = ['Choir', 'Haircut', 'Swim'].map((title) => newItem('event', title, { at: inDays(1) }));
  const [choir, haircut, swim] = events.map(({ rowId }) => rowId.replaceAll('-', ''));
  await account.write(events);
  const page = await openInbox(OPTIONS);
  await scriptGoogle(page, google);
  await connect(page);
  await button(page, 'Calendar').click();

  google.patch(choir, { summary: 'Band' });
  google.delete(haircut);
  await nextSync(page);
  await expect(button(page, /^Band All day/)).toBeVisible();
  await expect(shown(page, '“Haircut” was deleted in Google Calendar').last()).toBeVisible();
  await button(page, 'Keep it').click();
  await expect(button(page, 'Keep it')).toBeHidden();
  google.delete(swim);
  await nextSync(page);
  await button(page, 'Delete it').click();
  await expect(button(page, /^Swim/)).toBeHidden();
  await expect(button(page, /^Haircut/)).toBeVisible();

  await button(page, 'Inbox').click();
  await button(page, 'Settings').click();
  await button(page, 'Calendar to sync Personal').click();
  await page.getByRole('radio', { name: 'Family' }).click();
  await expect.poll(() => google.events(google.family)).toMatchObject([{ summary: 'Band' }]);
  await button(page, 'Disconnect').click();
  await button(page, 'Stop syncing').click();
  await expect(button(page, /^Connect Google Calendar/)).toBeVisible();
  await expect.poll(() => google.tokens.size).toBe(0);
});
