import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { connectAccount, newEntry } from './support/account';
import { checkbox, openList, rowTops, seedList } from './support/lists';
import { button, doubleTextSize, storedText } from './support/phone';
import { scriptSpeech } from './support/speech';
import { expect, test } from './support/test';

const notice = (page: Page) => page.getByRole('status');
const expectRows = (page: Page, names: string[], selector?: string) =>
  expect.poll(async () => Object.keys(await rowTops(page, selector))).toEqual(names);

async function type(page: Page, text: string) {
  await page.getByRole('textbox', { name: /^Add to / }).fill(text);
  await page.keyboard.press('Enter');
}

async function choose(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

async function listOption(page: Page, ...names: (string | RegExp)[]) {
  await button(page, 'List options').click();
  await choose(page, ...names);
}

async function entryOption(page: Page, entry: string, ...names: (string | RegExp)[]) {
  await checkbox(page, entry).hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
  await choose(page, ...names);
}

async function joinAsSam(server, owner, listId: string) {
  const sam = await connectAccount(server);
  await sam.write([
    { action: 'update', kind: 'profile', rowId: sam.profile.id, fields: { displayName: 'Sam' } },
  ]);
  const { token } = await owner.call('POST', `/lists/${listId}/invites`);
  await sam.call('POST', `/invites/${token}/accept`);
  return sam;
}

test('a whole shop, with the network cut halfway and a partner adding things', async ({
  server,
  account,
  openInbox,
}) => {
  const listId = await seedList(account, 'Groceries', ['Rice', 'Bananas', 'Yogurt', '4 limes']);
  const sam = await joinAsSam(server, account, listId);
  const [page, home] = await Promise.all([openInbox(), openInbox({ email: sam.email })]);
  await Promise.all([openList(page, 'Groceries'), openList(home, 'Groceries')]);
  await expectRows(page, ['Bananas', '4 limes', 'Yogurt', 'Rice']);
  const atTheDoor = await rowTops(page);

  await checkbox(page, 'Bananas').tap();
  await expect(checkbox(home, 'Bananas')).toBeChecked();
  await type(home, 'apples');
  await expect(notice(page)).toHaveText('Sam added apples');
  await expect(checkbox(page, 'Apples').getByText('S', { exact: true })).toBeVisible();
  await expect(page.getByText('4 left', { exact: true })).toBeVisible();

  await page.context().setOffline(true);
  await checkbox(page, '4 limes').tap();
  await expect(page.getByText(/Offline · last updated/)).toBeVisible();
  expect(await rowTops(page)).toMatchObject(atTheDoor);
  await type(page, 'milk');
  await type(home, 'MILK, eggs');
  await checkbox(page, 'Yogurt').tap();

  await page.context().setOffline(false);
  await expect(checkbox(home, 'Yogurt')).toBeChecked();
  await expect(checkbox(page, 'Eggs')).toBeVisible();
  for (const phone of [page, home])
    await expect(phone.getByRole('checkbox', { name: 'milk' })).toHaveCount(1);

  for (const name of ['Apples', 'milk', 'Eggs', 'Rice']) await page.getByRole('checkbox', { name }).tap();
  for (const phone of [page, home]) await expect(phone.getByText('All done', { exact: true })).toBeVisible();
  await button(page, 'Tidy up').tap();
  await expect(button(page, /^In the basket\s+7$/)).toBeVisible();
  await button(page, 'Clear ticked').tap();
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await button(page, 'Undo').tap();
  await expect(button(page, /^In the basket\s+7$/)).toBeVisible();
});

test('no change by someone else moves a row, even far down a long list', async ({
  server,
  account,
  openInbox,
}) => {
  const listId = await seedList(
    account,
    'Groceries',
    Array.from({ length: 80 }, (_, n) => `Widget no${n}`),
  );
  const sam = await joinAsSam(server, account, listId);
  const page = await openInbox();
  await openList(page, 'Groceries');
  await checkbox(page, 'Widget no1').hover();
  await page.mouse.wheel(0, 10_000);
  await checkbox(page, 'Widget no79').tap();
  const inView = async () =>
    Object.values(await rowTops(page, '[aria-label*=Widget]')).filter((top) => top > 100);
  const before = await inView();

  const entries = await sam.call('GET', `/lists/${listId}/entries`);
  const change = (n: number, fields: object) => {
    const { id } = entries.find(({ text }) => text === `Widget no${n}`);
    return { action: 'update', kind: 'entry', rowId: id, fields };
  };
  await sam.write([
    change(2, { deleted: true }),
    change(72, { deleted: true }),
    change(73, { text: 'Widget in the blue box from the top shelf, not the one we had last time' }),
    change(74, { aisle: 'produce' }),
    change(75, { checked: true }),
    change(76, { position: -1 }),
    { action: 'update', kind: 'list', rowId: listId, fields: { aisleOrder: ['other'] } },
    newEntry(listId, 'Apples'),
  ]);
  await expect(notice(page)).toHaveText('Sam added apples');
  await expect(checkbox(page, 'Widget no75')).toBeChecked();
  expect(before.length).toBeGreaterThan(8);
  expect(await inView()).toEqual(before);

  await button(page, 'Widget no72 was removed. Put back').tap();
  await expect(checkbox(page, 'Widget no72')).toBeVisible();
});

test('a newcomer moves no row, and their news neither blocks a tick nor replaces an Undo', async ({
  server,
  account,
  openInbox,
}) => {
  const name = 'Saturday market and bakery';
  const listId = await seedList(
    account,
    name,
    Array.from({ length: 20 }, (_, n) => `Widget no${n}`),
  );
  const page = await openInbox({ now: new Date().toISOString() });
  await openList(page, name);
  await checkbox(page, 'Widget no1').waitFor();
  const { y: top } = await checkbox(page, 'Widget no1').boundingBox();
  const sam = await joinAsSam(server, account, listId);
  await expect(page.getByRole('img', { name: /^Members/ })).toBeVisible();
  expect((await checkbox(page, 'Widget no1').boundingBox()).y).toBe(top);

  await sam.write([newEntry(listId, 'Eggs')]);
  const news = await notice(page).getByText('Sam added eggs').boundingBox();
  await page.touchscreen.tap(news.x + news.width / 2, news.y + news.height / 2);
  await expect(page.getByText('20 left', { exact: true })).toBeVisible();

  await type(page, 'rice');
  await sam.write([newEntry(listId, 'Tea')]);
  await expect(page.getByText('22 left', { exact: true })).toBeVisible();
  await button(page, 'Undo').tap();
  await expect(notice(page)).toHaveText('Sam added tea');
});

test('ticked rows fold into the basket after 15 minutes away, and not before', async ({
  account,
  openInbox,
}) => {
  await seedList(account, 'Groceries', ['Flour', 'Sugar']);
  const page = await openInbox({ now: new Date().toISOString() });
  await openList(page, 'Groceries');
  const setVisibility = (value: string) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  const pocketFor = async (time: string) => {
    await setVisibility('hidden');
    await page.clock.fastForward(time);
    await setVisibility('visible');
  };
  await checkbox(page, 'Flour').tap();
  await pocketFor('14:00');
  await pocketFor('14:00');
  await expectRows(page, ['Flour', 'Sugar']);
  await pocketFor('15:00');
  await expectRows(page, ['Sugar']);
  await expect(button(page, /^In the basket\s+1$/)).toBeVisible();
});

test('a row brushed by accident is still there two minutes later, and a swipe never ticks', async ({
  account,
  openInbox,
}) => {
  await seedList(account, 'Groceries', ['Flour', 'Sugar']);
  const page = await openInbox({ now: new Date().toISOString() });
  await openList(page, 'Groceries');
  const flour = checkbox(page, 'Flour');
  await flour.dragTo(flour, { sourcePosition: { x: 60, y: 28 }, targetPosition: { x: 260, y: 28 } });
  await expect(flour).not.toBeChecked();

  const before = await rowTops(page);
  await flour.tap({ position: { x: 330, y: 8 } });
  await page.clock.fastForward('02:00');
  await expect(flour.getByText('Flour')).toHaveCSS('text-decoration-line', 'line-through');
  expect(await rowTops(page)).toEqual(before);
  await flour.tap();
  await expect(flour).not.toBeChecked();

  await flour.tap();
  await button(page, 'Back').tap();
  await button(page, 'Groceries, 1 left').tap();
  await expectRows(page, ['Sugar']);
  await button(page, /^In the basket/).tap();
  await expect(flour).toBeChecked();
});

test('typing, pasting and speaking fill a new list without doubles, and it remembers', async ({
  openInbox,
}) => {
  const page = await openInbox({ permissions: ['clipboard-read', 'clipboard-write'] });
  const speech = await scriptSpeech(page);
  await button(page, 'Lists').click();
  await expect(page.getByText('No lists yet')).toBeVisible();
  await button(page, 'New list').click();
  await choose(page, 'Create list');
  await expect(page.getByRole('alert')).toHaveText('The list name cannot be empty');
  await page.getByRole('textbox', { name: 'List name' }).fill('Weekly');
  await choose(page, 'Create list');

  const field = page.getByRole('textbox', { name: 'Add to Weekly' });
  await page.evaluate(() => navigator.clipboard.writeText('- 6 eggs\r\n- tofu\r\n- zorblat'));
  await field.press('ControlOrMeta+v');
  await field.press('Enter');
  await expect(notice(page)).toContainText('3 added to Weekly');
  await expect(field).toBeFocused();
  await type(page, ' 12  eggs');
  await expect(notice(page)).toContainText('already on the list, now 12');

  await button(page, 'Add by voice').click();
  await speech.say('bananas, bleach and eggs');
  await expect(page.getByRole('group', { name: 'Heard so far' })).toContainText('Bananas');
  await button(page, 'Leave out Bleach').click();
  await button(page, 'Add 2').click();
  await expect(notice(page)).toContainText('1 added to Weekly. Eggs already on the list');
  await button(page, 'Add by voice').click();
  await speech.say('caviar');
  await button(page, 'Cancel').click();

  await entryOption(page, 'Tofu', /^Move to another aisle/);
  await page.getByRole('radio', { name: 'Frozen' }).click();
  await listOption(page, 'Aisle order', 'Move Dairy and eggs up', 'Close');
  await checkbox(page, 'Tofu').click();
  await listOption(page, 'Clear ticked');
  await field.fill('to');
  await expect.poll(() => storedText(page)).toContain('"to"');
  await page.reload();
  await expect(field).toHaveValue('to');
  await field.click();
  await button(page, 'Add Tofu').click();
  const walk = [
    'Weekly',
    'Dairy and eggs',
    '12 eggs',
    'Produce',
    'Bananas',
    'Frozen',
    'Tofu',
    'Other',
    'Zorblat',
  ];
  await expectRows(page, walk, '[role=checkbox], [role=heading]');

  await listOption(page, 'Send as text');
  await expect(notice(page)).toContainText('List copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('Frozen:\n- Tofu');
});

test('errands are reordered, reworded, moved and reminded of', async ({ account, openInbox }) => {
  const stops = Array.from({ length: 20 }, (_, n) => `Stop no${n}`);
  await seedList(account, 'Errands', ['Bank', 'Post office', 'Library', 'Vet'], 'errand');
  await seedList(account, 'Later', stops, 'general');
  const page = await openInbox();
  await openList(page, 'Errands');
  const drag = async (name: string, toY: number) => {
    await page.mouse.move(340, (await button(page, `Edit ${name}`).boundingBox()).y + 28);
    await page.mouse.down();
    await page.mouse.move(340, toY, { steps: 5 });
  };

  await entryOption(page, 'Vet', 'Move up');
  await expectRows(page, ['Bank', 'Post office', 'Vet', 'Library']);
  const { Vet: vetTop } = await rowTops(page);
  await listOption(page, /^Edit or reorder/);
  await drag('Bank', vetTop + 28);
  await page.mouse.up();
  await button(page, 'Edit Post office').click();
  await choose(page, 'Edit');
  await page.getByRole('textbox', { name: 'Entry' }).fill('Post the parcel');
  await choose(page, 'Save');
  await button(page, 'Done').click();
  await expectRows(page, ['Post the parcel', 'Vet', 'Bank', 'Library']);

  await entryOption(page, 'Library', 'Move to another list', 'Later');
  await entryOption(page, 'Vet', 'Remind me', 'Tomorrow');
  await expect(notice(page)).toContainText('Reminder set: Tomorrow');
  await expect(page.getByRole('heading', { name: 'Only you see these' })).toBeVisible();
  await expect(button(page, /^Vet\s*Tomorrow/)).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Later, 21 left').click();
  await listOption(page, /^Edit or reorder/);
  await drag('Stop no0', 760);
  await expect(button(page, 'Edit Library')).toBeInViewport({ ratio: 1 });
  await page.mouse.up();
  await button(page, 'Done').click();
  await expect.poll(async () => Object.keys(await rowTops(page)).slice(-2)).toEqual(['Library', 'Stop no0']);
});

test('lists are renamed, chosen for speech, and deleted with undo', async ({
  server,
  account,
  openInbox,
}) => {
  await seedList(account, 'Costco', ['Rice']);
  const partner = await connectAccount(server);
  const { token } = await partner.call('POST', `/lists/${await seedList(partner, 'Family', [])}/invites`);
  await account.call('POST', `/invites/${token}/accept`);
  const page = await openInbox();
  await button(page, 'Lists').click();
  await button(page, /^Family, .*Spoken groceries go here/).click();
  await listOption(page);
  await expect(button(page, /Rename|Delete list/)).toHaveCount(0);
  await choose(page, 'Close');
  await button(page, 'Back').click();

  await button(page, 'Costco, 1 left').click();
  await listOption(page, 'Send spoken groceries here');
  await listOption(page, 'Rename');
  await page.getByRole('textbox', { name: 'List name' }).fill('Bulk');
  await choose(page, 'Close');
  await listOption(page, 'Delete list');
  await expect(notice(page)).toContainText('Bulk deleted');
  await expect(button(page, /^Bulk/)).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(button(page, 'Bulk, 1 left, Spoken groceries go here')).toBeVisible();
});

test('a shared list is accessible, and fits 320 points at 200% text', async ({
  server,
  account,
  openInbox,
}) => {
  const listId = await seedList(account, 'Groceries', [
    '2 liters of milk',
    'Worcestershiresauce for the barbecue',
  ]);
  await joinAsSam(server, account, listId);
  const page = await openInbox({ colorScheme: 'dark', viewport: { width: 320, height: 640 } });
  await doubleTextSize(page);
  await openList(page, 'Groceries');
  const before = await rowTops(page);
  await checkbox(page, '2 liters of milk').press('Space');
  await expect(button(page, 'Tidy up')).toBeInViewport({ ratio: 1 });
  expect(await rowTops(page)).toEqual(before);
  await expect(button(page, 'Add by voice')).toBeInViewport({ ratio: 1 });
  for (const part of [page.getByRole('heading', { name: 'Groceries' }), page.getByRole('textbox')]) {
    const overflow = await part.evaluate((box) => [
      box.scrollWidth - box.clientWidth,
      box.scrollHeight - box.clientHeight,
    ]);
    expect(overflow).toEqual([0, 0]);
  }
  const words = checkbox(page, 'Worcestershiresauce for the barbecue').getByText(/^Worcester/);
  expect(await words.evaluate((text) => text.getBoundingClientRect().left + text.scrollWidth)).toBeLessThan(
    320,
  );
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});
