import type { Locator, Page } from '@playwright/test';
import { newItem, newList } from './support/account';
import { typeThought } from './support/capture';
import { button } from './support/phone';
import { expect, test } from './support/test';

const now = '2027-03-10T15:00:00-05:00';
const row = (page: Page, title: string) => page.getByRole('button', { name: new RegExp(`^${title}`) });
const box = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });
const many = (count: number, make: (number: string) => object) =>
  Array.from({ length: count }, (_, index) => make(String(index).padStart(3, '0')));

async function swipe(page: Page, target: Locator, distance: number) {
  const { x, y, width, height } = (await target.boundingBox())!;
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 6 });
  await page.mouse.up();
}

test('rows show their time and list, a tick moves nothing, and the day rolls over in the home zone', async ({
  account,
  openInbox,
}) => {
  const home = newList('Home', 'general');
  await account.write([
    home,
    newItem('event', 'Call Ana', { at: '2027-03-10T21:00Z', zone: 'Europe/London' }),
    newItem('task', 'Reading log', { at: '2027-03-05T19:00-05:00', repeat: 'FREQ=DAILY' }),
    newItem('task', 'Take the bins out', { at: '2027-03-10T20:00-05:00' }, { listId: home.rowId }),
    newItem('task', 'Library books', { at: '2027-03-11' }),
    newItem('note', 'Gift idea'),
  ]);
  const page = await openInbox({ now, timezoneId: 'America/Los_Angeles' });
  await expect(page.getByText('This device is on Los Angeles time')).toBeVisible();
  await button(page, 'Dismiss').click();
  await expect(row(page, 'Call Ana')).toContainText(/4:00\sPM · 9:00\sPM London/);
  await expect(row(page, 'Take the bins out')).toContainText(/8:00\sPMHome/);
  await expect(row(page, 'Reading log')).toHaveCount(1);

  const below = await row(page, 'Gift idea').boundingBox();
  await box(page, 'Take the bins out').click();
  await box(page, 'Reading log').click();
  await expect(page.getByRole('status')).toContainText('Done. Next: Tomorrow');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  expect(await row(page, 'Gift idea').boundingBox()).toEqual(below);
  await box(page, 'Take the bins out').click();
  await expect(box(page, 'Take the bins out')).not.toBeChecked();

  await page.clock.fastForward('09:00:00');
  await expect(page.getByText('Thursday, March 11')).toBeVisible();
  await expect(row(page, 'Call Ana')).toBeHidden();
  await expect(button(page, '1 from earlier')).toBeVisible();
  await expect(page.getByText('Upcoming')).toBeHidden();
  await expect(box(page, 'Reading log')).not.toBeChecked();
});

test('a swipe ticks or deletes without opening the row, and a delete can be undone or restored', async ({
  account,
  openInbox,
}) => {
  await account.write([
    newItem('task', 'Call the vet'),
    newItem('task', 'Renew passport'),
    newItem('note', 'Gift idea'),
  ]);
  const page = await openInbox();
  await swipe(page, row(page, 'Call the vet'), 50);
  await swipe(page, row(page, 'Renew passport'), 140);
  await expect(box(page, 'Renew passport')).toBeChecked();
  await expect(box(page, 'Call the vet')).not.toBeChecked();

  await swipe(page, row(page, 'Gift idea'), -140);
  await expect(row(page, 'Gift idea')).toBeHidden();
  await button(page, 'Undo').click();
  await row(page, 'Gift idea').click();
  await button(page, 'Delete').click();
  await expect(row(page, 'Renew passport')).toBeHidden();

  await button(page, 'Settings').click();
  await row(page, 'Recently deleted').click();
  await button(page, 'Restore Gift idea').click();
  await page.goto('/');
  await expect(row(page, 'Gift idea')).toBeVisible();
});

test('two taps clear the dates of 18 tasks from earlier, and one brings them all back', async ({
  account,
  openInbox,
}) => {
  await account.write(
    many(18, (number) => newItem('task', `Chore ${number}`, { at: `2027-02-${10 + Number(number)}` })),
  );
  const dates = async () =>
    (await account.call('GET', '/account/export')).item.map(({ id, dueAt }) => `${id} ${dueAt}`).sort();
  const before = await dates();
  const page = await openInbox({ now });
  await button(page, '18 from earlier').click();
  await button(page, 'Move all to No date').click();
  await expect(button(page, '16 more in No date')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, '18 from earlier')).toBeVisible();

  await button(page, '18 from earlier').click();
  await expect(row(page, 'Chore 017')).toContainText('Feb 27');
  await expect(page.getByRole('img', { name: 'Pending' })).toHaveCount(0);
  expect(await dates()).toEqual(before);
});

test('500 items make a short Inbox, which still shows what was just saved', async ({
  account,
  openInbox,
}) => {
  await account.write([
    ...many(200, (number) => newItem('task', `Today ${number}`, { at: '2027-03-10' })),
    ...many(100, (number) => newItem('event', `Soon ${number}`, { at: '2027-03-11' })),
    ...many(100, (number) => newItem('task', `Someday ${number}`)),
    ...many(100, (number) => newItem('note', `Note ${number}`)),
  ]);
  const page = await openInbox({ now, viewport: { width: 375, height: 600 } });
  await expect(button(page, '197 more in Today')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /^Today/ })).toHaveCount(3);
  await button(page, 'Upcoming').click();
  await page.reload();
  await expect(button(page, /^Upcoming\s+100/)).toBeVisible();

  await typeThought(page, 'Dentist appointment on June 3 at 2pm');
  await button(page, 'Save all').click();
  await expect(row(page, 'Dentist appointment')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(/^Reminders are off/)).toBeInViewport();
  await row(page, 'Dentist appointment').click();
  await expect(page.getByText('“Dentist appointment on June 3 at 2pm”')).toBeVisible();
});

test('One at a time goes through today, and on to the tasks with no date', async ({ account, openInbox }) => {
  await account.write([
    newItem('task', 'Send the invoice', { at: '2027-03-10T15:40-05:00' }),
    newItem('task', 'Water the plants', { at: '2027-03-10' }),
    newItem('task', 'Post the parcel', { at: '2027-03-08' }),
    newItem('task', 'Renew passport'),
    newItem('note', 'Gift idea'),
  ]);
  const page = await openInbox({ now });
  await button(page, 'One at a time').click();
  await expect(button(page, /in (39|40) minutes Send the invoice/)).toBeVisible();
  await button(page, 'Done').click();
  await button(page, 'Undo').click();
  await expect(page.getByText('1 of 3 today')).toBeVisible();
  await button(page, 'Done').click();
  await button(page, 'Later').click();
  await button(page, 'Move to tomorrow').click();
  await expect(button(page, /Post the parcel/)).toBeVisible();
  await button(page, 'Skip').click();
  await button(page, 'Go on to tasks with no date').click();
  await expect(button(page, 'Renew passport')).toBeVisible();
  await button(page, 'Done').click();
  await button(page, 'Back to Inbox').click();

  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await expect(row(page, 'Water the plants')).toContainText('Tomorrow');
  await expect(button(page, '1 from earlier')).toBeVisible();
});

test('Item Detail saves each edit by itself, offline too, and refuses an empty title', async ({
  account,
  openInbox,
}) => {
  const task = newItem('task', 'Call the vet');
  await account.write([task, newList('Home', 'general')]);
  const page = await openInbox({ now });
  await row(page, 'Call the vet').click();
  await expect(page.getByText('Synced')).toBeVisible();
  await page.getByLabel('Title').fill(' ');
  await expect(page.getByRole('alert')).toHaveText('The title cannot be empty');

  await page.context().setOffline(true);
  await page.getByLabel('Title').fill('Call Dr Lee');
  await button(page, 'Add date').click();
  await button(page, 'Tomorrow').click();
  await expect(page.getByText(/Next reminder: Tomorrow · 9:00\sAM/)).toBeVisible();
  await button(page, 'Add list').click();
  await page.getByRole('radio', { name: 'Home' }).click();
  await expect(page.getByText('Pending')).toBeVisible();
  await page.getByLabel('Details').fill('Ask about the tablets');
  await page.goBack();
  await expect(button(page, 'Call Dr Lee Tomorrow Home Pending')).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(() => account.call('GET', `/items/${task.rowId}`))
    .toMatchObject({ title: 'Call Dr Lee', body: 'Ask about the tablets' });
});
