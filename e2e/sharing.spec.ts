import AxeBuilder from '@axe-core/playwright';
import { connectAccount, freshEmail } from './support/account';
import { button, enterEmailAndCode, newPhone, signIn } from './support/phone';
import { startServer } from './support/server';
import { entry, inviteTo, joinList, onPlainHttp, shopping } from './support/sharing';
import { expect, test } from './support/test';

const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };

test('acceptance check 7: an invite is accepted, and a tick shows on the other device within 5 s', async ({
  server,
  account,
  openInbox,
  openPhone,
}) => {
  const listId = await shopping(account, ['Milk', 'Eggs']);
  const owner = await openInbox(CLIPBOARD);
  await owner.goto(`/list/${listId}`);
  await button(owner, 'Share').click();
  await expect(owner.getByText(/stay private.*To share a task, add it to the list/)).toBeVisible();
  await owner.getByRole('textbox', { name: /Your name/ }).fill('Sam');
  await expect(button(owner, 'Copy link')).toBeEnabled();
  expect((await new AxeBuilder({ page: owner }).include('[aria-modal]').analyze()).violations).toEqual([]);
  await button(owner, 'Copy link').click();
  await expect(owner.getByText('Link copied')).toBeVisible();
  const link = await owner.evaluate(() => navigator.clipboard.readText());
  expect(link).toMatch(new RegExp(`^${server.url}/join/[\\w-]{32}$`));

  const guest = await openPhone();
  await guest.goto(link);
  await expect(button(guest, 'Open in the app')).toBeVisible();
  await guest.reload();
  await enterEmailAndCode(guest, server, freshEmail());
  await expect(guest.getByText('Sam invited you to this list')).toBeVisible();
  await expect(guest.getByText('Shopping', { exact: true })).toBeVisible();
  await guest.getByRole('textbox', { name: /Your name/ }).fill('Jo');
  await button(guest, 'Accept').click();

  for (const page of [guest, owner]) await expect(button(page, 'Members: Sam, Jo')).toBeVisible();
  await expect(button(guest, 'Share')).toHaveCount(0);
  await entry(guest, 'Milk').click();
  await expect(entry(owner, 'Milk')).toBeChecked({ timeout: 5000 });
  await entry(owner, 'Eggs').click();
  await expect(entry(guest, 'Eggs')).toBeChecked({ timeout: 5000 });

  await button(guest, 'Members: Sam, Jo').click();
  await button(guest, 'Leave list').click();
  await button(guest, 'Leave').click();
  await expect(guest.getByRole('heading', { name: 'Inbox' })).toBeVisible();
  await expect(button(owner, /^Members/)).toHaveCount(0);
  await guest.goto(link);
  await expect(guest.getByText('This invite was already used')).toBeVisible();
});

test('acceptance check 8: an invite older than 7 days shows "Invite expired" and adds no member', async ({
  browser,
}) => {
  const server = await startServer();
  const guest = await newPhone(browser, server);
  try {
    const owner = await connectAccount(server);
    const listId = await shopping(owner, ['Milk']);
    const path = await inviteTo(owner, listId);
    await signIn(guest, server);

    await server.restart({ NODE_OPTIONS: clockAhead(7 * 24 + 1) });
    await guest.goto(path);
    await expect(guest.getByText('Invite expired')).toBeVisible();
    await expect(button(guest, 'Accept')).toHaveCount(0);
    const { rows } = await owner.call('POST', '/sync', { sentAt: new Date(), writes: [], cursor: {} });
    expect(rows.list).toMatchObject([{ id: listId, members: [{ role: 'owner' }] }]);
  } finally {
    await Promise.all([guest.context().close(), server.stop()]);
  }
});

function clockAhead(hours: number) {
  const script = `const { now } = Date; Date.now = () => now() + ${hours} * 3600000;`;
  return `--import=data:text/javascript,${encodeURIComponent(script)}`;
}

test('an invite waits through a sign-in elsewhere, and declining leaves it unused', async ({
  server,
  account,
  openPhone,
}) => {
  const path = await inviteTo(account, await shopping(account, ['Milk']));
  const guest = await openPhone();
  await guest.goto(path);
  await expect(guest.getByText(/You're invited/)).toBeVisible();
  await guest.goto('/');
  await enterEmailAndCode(guest, server, freshEmail());
  await button(guest, 'Decline').click();
  await expect(guest.getByRole('heading', { name: 'Inbox' })).toBeVisible();

  await guest.goto(path.slice(0, -3));
  await expect(guest.getByText(/Check that the whole link was copied/)).toBeVisible();
  await guest.goto(path);
  await button(guest, 'Accept').click();
  await expect(entry(guest, 'Milk')).toBeVisible();
  await button(guest, 'Back').click();
  await expect(guest.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('a removed member loses the list, and what they added offline is in "Not saved"', async ({
  server,
  account,
  openInbox,
}) => {
  const listId = await shopping(account, ['Milk']);
  const jo = await connectAccount(server);
  await jo.write([
    { action: 'update', kind: 'profile', rowId: jo.profile.id, fields: { displayName: 'Jo' } },
  ]);
  await joinList(jo, account, listId);
  const [owner, guest] = [await openInbox(), await openInbox({ email: jo.email, ...CLIPBOARD })];
  for (const page of [owner, guest]) await page.goto(`/list/${listId}`);
  await expect(entry(guest, 'Milk')).toBeVisible();

  await guest.route('**/api/v1/sync', (route) => route.abort());
  await guest.getByRole('textbox', { name: 'Add to Shopping' }).fill('Crème fraîche');
  await guest.keyboard.press('Enter');
  await button(owner, /^Members/).click();
  await button(owner, 'Remove Jo').click();
  await button(owner, 'Remove').click();
  await expect(owner.getByText('Jo was removed')).toBeVisible();
  await guest.unrouteAll();

  await guest.goto('/');
  await button(guest, 'See it').click();
  await expect(guest.getByText('This list is no longer available to you.')).toBeVisible();
  await button(guest, 'Copy Crème fraîche').click();
  expect(await guest.evaluate(() => navigator.clipboard.readText())).toBe('Crème fraîche');
  await button(guest, 'Dismiss Crème fraîche').click();
  await expect(guest.getByText('Nothing left here')).toBeVisible();
  await guest.goto(`/list/${listId}`);
  await expect(guest.getByText(/no longer shared with you/)).toBeVisible();
});

test('on plain http, with no clipboard or share sheet to call, the link is still copied', async ({
  server,
  account,
  openInbox,
}) => {
  const listId = await shopping(account, ['Milk']);
  const page = await openInbox({ baseURL: onPlainHttp(server) });
  await page.goto(`/list/${listId}`);
  expect(await page.evaluate(() => window.isSecureContext)).toBe(false);
  await button(page, 'Share').click();
  await button(page, 'Send link').click();
  await expect(page.getByText(/Invite copied/)).toBeVisible();

  const box = page.getByRole('textbox', { name: 'Add to Shopping' });
  await box.press('ControlOrMeta+v');
  await expect(box).toHaveValue(new RegExp(`“Shopping”.* ${onPlainHttp(server)}/join/`));
});
