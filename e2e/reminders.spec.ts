import type { Page } from '@playwright/test';
import { newItem } from './support/account';
import { typeThought } from './support/capture';
import { button, signIn } from './support/phone';
import { expect, test } from './support/test';

const at = (clock: string) => `2027-03-10T${clock}-05:00`;
const reminder = (page: Page) => page.getByRole('alert', { name: 'Reminder' });
const shown = (page: Page) => page.evaluate<{ title: string; time: number }[]>('shown');

/** Headless Chromium shows no notifications, so this one notes them, and answers the prompt with `reply`. */
function scriptNotifications(reply: string) {
  globalThis.shown = [];
  globalThis.Notification = class {
    static permission = 'default';
    static requestPermission = async () => (this.permission = reply);
    constructor(title: string) {
      globalThis.shown.push({ title, time: Date.now() });
    }
    close() {}
  } as never;
}

test('acceptance check 5: due in 10 minutes with a 5-minute offset, it rings at due − 5', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone({ now: at('15:00') });
  await page.addInitScript(scriptNotifications, 'granted');
  await signIn(page, server);
  await typeThought(page, 'Take the cake out at 3:10pm');
  await button(page, /^Reminder:/).click();
  await button(page, '5 min before').click();
  await button(page, 'Save all').click();
  await expect(page.getByText('In a browser, reminders ring only while this tab is open.')).toBeVisible();
  await button(page, 'Dismiss').click();

  await page.clock.pauseAt(at('15:04:59'));
  expect(await shown(page)).toEqual([]);
  await page.clock.runFor(1000);
  expect(await shown(page)).toEqual([{ title: 'Take the cake out', time: Date.parse(at('15:05')) }]);

  await page.clock.resume();
  await reminder(page).getByRole('button', { name: 'Snooze 10 min' }).click();
  await expect(reminder(page)).toBeHidden();
  await page.clock.fastForward('11:00');
  await reminder(page).getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('Say anything on your mind')).toBeVisible();
  expect(await shown(page)).toHaveLength(2);
  await expect(page.getByText('In a browser')).toBeHidden();
});

test('with notifications refused the item is saved, a banner says so, and the page itself still rings', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone({ now: at('15:00') });
  await page.addInitScript(scriptNotifications, 'denied');
  await signIn(page, server);
  await typeThought(page, 'Remind me at 5 to call the vet');
  await button(page, 'Save all').click();
  await expect(page.getByText(/^Reminders are off/)).toBeVisible();

  await page.clock.pauseAt(at('16:59:59'));
  await expect(reminder(page)).toBeHidden();
  await page.clock.resume();
  await reminder(page)
    .getByRole('button', { name: /^Call the vet/ })
    .click();
  await expect(page.getByLabel('Title')).toHaveValue('Call the vet');
  expect(await shown(page)).toEqual([]);
});

test('a reminder follows what another device does to it', async ({ account, openInbox }) => {
  const [kept, dropped] = ['Stretch', 'Call the vet'].map((title) =>
    newItem('task', title, { at: at('15:30'), remindMin: 0 }),
  );
  const page = await openInbox({ now: at('15:00') });
  await account.write([kept, dropped]);
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await account.write([{ ...dropped, action: 'update', fields: { deleted: true } }]);
  await expect(page.getByRole('checkbox')).toHaveCount(1);

  await page.clock.fastForward('31:00');
  await expect(reminder(page)).toContainText('Stretch');
  await account.write([{ ...kept, action: 'update', fields: { status: 'done' } }]);
  await expect(reminder(page)).toBeHidden();
});
