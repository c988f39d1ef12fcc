import { readFile } from 'node:fs/promises';
import { connectAccount, newItem, newList } from './support/account';
import { button, storedText } from './support/phone';
import { expect, test } from './support/test';

test('settings are checked, saved and exported, and signing out warns of unsent changes', async ({
  account,
  openInbox,
}) => {
  await account.write([newItem('note', 'Gate code')]);
  const page = await openInbox();
  async function enter(line: RegExp, field: string, text: string) {
    await button(page, line).click();
    await page.getByRole('textbox', { name: field }).fill(text);
    await button(page, 'Save').click();
  }
  await button(page, 'Settings').click();
  await expect(page.getByText('No Google client ID is set up for this app.')).toBeVisible();
  await enter(/^Display name/, 'Your name', ' Sam ');
  await enter(/^Default reminder/, 'Minutes before', '1441');
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number of minutes from 0 to 1440');
  await page.getByRole('textbox', { name: 'Minutes before' }).fill('120');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Default reminder 2 hours before')).toBeVisible();
  await button(page, 'Home time zone New York').click();
  await page.getByRole('textbox', { name: 'City or time zone' }).fill('munich');
  await page.getByRole('radio', { name: /^Munich/ }).click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, /^Export my data/).click(),
  ]);
  expect(download.suggestedFilename()).toMatch(/^voice-organizer-.*\.json$/);
  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
    profile: [{ displayName: 'Sam', defaultReminderMin: 120, homeZone: 'Europe/Berlin' }],
    item: [{ title: 'Gate code' }],
  });

  await page.context().setOffline(true);
  await enter(/^Display name/, 'Your name', 'Sammy');
  await button(page, /^Sign out/).click();
  await expect(page.getByText('1 change has not been sent yet')).toBeVisible();
  await button(page, 'Sign out anyway').click();
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
});

test("deleting the account empties the device and takes its lists off the members' phones", async ({
  server,
  account,
  openInbox,
}) => {
  const list = newList('Camping');
  await account.write([list, newItem('note', 'Gate code')]);
  const ana = await connectAccount(server);
  await ana.call(
    'POST',
    `/invites/${(await account.call('POST', `/lists/${list.rowId}/invites`)).token}/accept`,
  );
  const [page, anasPage] = await Promise.all([openInbox(), openInbox({ email: ana.email })]);
  await button(anasPage, 'Lists').click();
  await expect(button(anasPage, /^Camping/)).toBeVisible();
  const stored = () => storedText(page);
  await expect.poll(stored).toContain('Gate code');

  await button(page, 'Settings').click();
  await button(page, 'Delete account').click();
  await page.route('**/api/v1/account', (route) => route.abort(), { times: 1 });
  await button(page, 'Delete everything').click();
  await expect(page.getByRole('alert')).toHaveText(/^Can't reach the server/);
  await button(page, 'Delete everything').click();
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
  expect(await stored()).not.toMatch(new RegExp(`${account.profile.id}|Gate code|${account.email}`));
  await expect(account.call('GET', '/account')).rejects.toThrow('401');
  await expect(anasPage.getByText('No lists yet')).toBeVisible();
});
