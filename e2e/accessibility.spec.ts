import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { connectAccount, newEntry, newItem, newList } from './support/account';
import { textBox } from './support/capture';
import { openList, seedList } from './support/lists';
import { button, doubleTextSize } from './support/phone';
import { scriptSpeech } from './support/speech';
import { expect, test } from './support/test';

type Name = string | RegExp;

const now = '2027-03-10T15:00:00-05:00';

/** Checks what is on screen. Only colours differ between the themes, so the dark one gets only the rules on colour. */
async function audit(page: Page, place: string) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
    // Legacy mode saves opening a second page for every run; the app has no frames.
    const axe = new AxeBuilder({ page }).setLegacyMode();
    const { violations } = await (
      colorScheme === 'dark' ? axe.withTags('cat.color').disableRules('color-contrast-enhanced') : axe
    ).analyze();
    const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect.soft(found, `${place}, ${colorScheme}`).toEqual([]);
  }
}

/** Presses each button in turn, and audits where it leads. */
async function visit(page: Page, ...names: Name[]) {
  for (const name of names) {
    await button(page, name).last().click();
    await audit(page, String(name));
  }
}

/** Audits sheets, each reached by one button or by a path of them, and closes each with Escape. */
async function visitSheets(page: Page, ...paths: (Name | Name[])[]) {
  for (const path of paths.map((each) => [each].flat())) {
    for (const name of path.slice(0, -1)) await button(page, name).last().click();
    await visit(page, path.at(-1)!);
    await expect(page.getByRole('dialog').last()).toBeVisible();
    await expect(async () => {
      await page.keyboard.press('Escape');
      expect(await page.getByRole('dialog').count()).toBe(0);
    }).toPass();
  }
}

const someItems = () => [
  newItem('event', 'Call Ana', { at: '2027-03-10T21:00Z', zone: 'Europe/London', remindMin: 10 }),
  newItem('task', 'Send the invoice', { at: '2027-03-10', repeat: 'FREQ=WEEKLY' }),
  newItem('task', 'Post the parcel', { at: '2027-03-08' }),
  newItem('note', 'Gift idea'),
];

test.describe('axe finds nothing in either theme', () => {
  test('on sign-in, Capture and Review', async ({ server, account, openPhone }) => {
    await account.write([newList('Home', 'general')]);
    const page = await openPhone({ now });
    await page.goto('/nowhere');
    await page.getByRole('button').waitFor();
    await audit(page, 'Not found');
    await page.goto('/');
    await visit(page, 'Continue');
    await page.getByRole('textbox', { name: 'Email' }).fill(account.email);
    const code = await server.codeFor(account.email, () => button(page, 'Continue').click());
    await page.getByLabel('Sign-in code').waitFor();
    await audit(page, 'Sign-in code');
    await page.getByLabel('Sign-in code').fill(code);
    await button(page, 'Start talking').waitFor();
    await audit(page, 'Empty Inbox');

    const speech = await scriptSpeech(page);
    await button(page, 'Speak').click();
    await speech.say(
      'Dentist appointment Thursday at 2pm. Buy milk and eggs. The gate code is on the fridge.',
    );
    await audit(page, 'Listening');
    await button(page, 'Stop').click();
    await button(page, 'Save all').waitFor();
    await audit(page, 'Review');
    await visit(page, /^Transcript/);
    const menu = 'More for Dentist appointment';
    await visitSheets(
      page,
      menu,
      [menu, 'Split'],
      [menu, 'Merge'],
      ['More for Groceries', 'Change just one'],
      ['More for Groceries', 'Move to another list'],
    );
    await visit(page, 'Back', 'Type instead');
    await textBox(page).fill('Renew passport');
    await button(page, 'Close').click();
    await visitSheets(page, /to review/);
  });

  test('on the Inbox, One at a time, Item Detail and its editors', async ({ account, openInbox }) => {
    await account.write([newList('Home', 'general'), ...someItems()]);
    const page = await openInbox({ now });
    await page.getByRole('checkbox', { name: 'Send the invoice' }).click();
    await visit(page, '1 from earlier', 'One at a time');
    await visitSheets(page, 'Later');
    await button(page, 'Skip').click();
    await visit(page, 'Skip');
    await button(page, 'Back to Inbox').click();
    await visit(page, /^Call Ana/);
    const exact = [/^Date/, 'Pick a date and time'];
    await visitSheets(
      page,
      /^Type:/,
      /^Date/,
      exact,
      [...exact, /^Time zone/],
      /^Reminder/,
      [/^Reminder/, 'Pick a moment'],
      'Add repeat',
      ['Add repeat', 'Custom'],
      'Add list',
    );
    await page.clock.fastForward('55:00');
    await page.getByRole('alert', { name: 'Reminder' }).waitFor();
    await audit(page, 'A reminder ringing');
  });

  test('on lists and sharing', async ({ server, account, openInbox }) => {
    const friend = await connectAccount(server);
    const theirs = newList('Camping', 'general');
    const named = {
      action: 'update',
      kind: 'profile',
      rowId: friend.profile.id,
      fields: { displayName: 'Sam' },
    };
    await friend.write([named, theirs, newEntry(theirs.rowId, 'Tent')]);
    const { token } = await friend.call('POST', `/lists/${theirs.rowId}/invites`);
    await seedList(account, 'Groceries', ['Milk', 'Apples', 'Bread']);
    const page = await openInbox();
    await visit(page, 'Lists');
    await visitSheets(page, 'New list');
    await openList(page, 'Groceries');
    await page.getByRole('checkbox', { name: 'Milk' }).click();
    await audit(page, 'List Detail');
    await visitSheets(
      page,
      'Share',
      'List options',
      ['List options', 'Aisle order'],
      ['List options', 'Rename'],
    );
    await button(page, 'List options').click();
    await visit(page, /^Edit entries/);
    await visitSheets(page, 'Edit Apples', ['Edit Apples', /^Move to another aisle/]);

    await page.goto(`/join/${token}`);
    await page.getByRole('textbox', { name: /Your name/ }).fill('Jo');
    await audit(page, 'Join Invite');
    await button(page, 'Accept').click();
    await visitSheets(page, /^Members/, [/^Members/, 'Leave list']);
  });

  test('on Calendar, Search and Settings', async ({ account, openInbox }) => {
    await account.write(someItems());
    const page = await openInbox({ now });
    await button(page, /^Gift idea/).click();
    await button(page, 'Delete').click();
    await visit(page, 'Calendar', 'Search');
    await page.getByRole('textbox', { name: 'Search' }).fill('the');
    await visit(page, 'Filters');
    await visitSheets(page, 'Type: Any', 'Status: Any', 'List: Any', 'Dates: Any');
    await button(page, 'Inbox').click();
    await visit(page, 'Settings');
    await visitSheets(page, /^Display name/, /^Home time zone/, /^Default reminder/, 'Delete account');
    await visit(page, /^Recently deleted/);
    await page.goto('/not-saved');
    await button(page, 'Back').waitFor();
    await audit(page, 'Not saved');
  });
});

test('at 200% text on a 320-point screen, no control leaves the screen or shrinks below a thumb', async ({
  account,
  openInbox,
}) => {
  await account.write(someItems());
  const page = await openInbox({ now, viewport: { width: 320, height: 640 } });
  await doubleTextSize(page);
  const misfits = () =>
    page.locator('button, [role=checkbox], textarea').evaluateAll((controls) =>
      controls
        .filter((control) => {
          const { left, right, width, height } = control.getBoundingClientRect();
          const isClipped = left < 0 || right > 320 || control.scrollWidth > width + 1;
          return control.checkVisibility() && (isClipped || Math.min(width, height) < 44);
        })
        .map((control) => control.ariaLabel ?? control.textContent),
    );
  for (const name of ['Dismiss', 'One at a time', 'Close', /^Call Ana/, 'Back', 'Settings']) {
    await button(page, name).click();
    await expect.poll(misfits, String(name)).toEqual([]);
  }
});

test('the keyboard alone signs in, captures, edits, ticks, deletes, shops and searches', async ({
  server,
  account,
  openPhone,
}) => {
  const page = await openPhone({ now });
  const { keyboard } = page;
  const hasFocus = (target) => target.evaluate((element) => element === document.activeElement);
  async function reach(target) {
    await target.waitFor();
    for (let tabs = 0; tabs < 40 && !(await hasFocus(target)); tabs++) await keyboard.press('Tab');
    await expect(target).toBeFocused();
  }
  async function press(name: Name, role: 'button' | 'checkbox' = 'button') {
    const target = page.getByRole(role, { name, exact: true });
    await reach(target);
    await expect(target).not.toHaveCSS('outline-style', 'none');
    await keyboard.press(role === 'button' ? 'Enter' : 'Space');
  }
  async function type(target, text: string) {
    await reach(target);
    await keyboard.type(text);
  }

  await page.goto('/');
  await type(page.getByRole('textbox', { name: 'Email' }), account.email);
  const code = await server.codeFor(account.email, () => keyboard.press('Enter'));
  await type(page.getByLabel('Sign-in code'), code);
  await press('Type instead');
  await type(textBox(page), 'I need to renew my passport. Buy milk. Pay the rent on Friday.');
  await press('Review');
  await press('Save all');

  await press(/^Renew/);
  await press('Add date');
  await press('Today');
  await expect(button(page, /^Date:/)).toBeFocused();
  await press('Back');
  // Tab follows the rows as they are drawn, though the last one has just become the first.
  await reach(button(page, 'One at a time'));
  await keyboard.press('Tab');
  await expect(page.getByRole('checkbox', { name: /^Renew/ })).toBeFocused();
  await keyboard.press('Space');
  await expect(page.getByRole('checkbox', { name: /^Renew/ })).toBeChecked();
  await press(/^Pay the rent/);
  await press('Delete');
  await press('Undo');

  await press('Lists');
  await press(/^Groceries/);
  await type(page.getByRole('textbox', { name: 'Add to Groceries' }), 'Eggs\n');
  await press('Eggs', 'checkbox');
  await expect(page.getByRole('checkbox', { name: 'Eggs' })).toBeChecked();
  await press('Back');
  await press('Calendar');
  await press(/^Next (day|week)$/);
  await press('Search');
  await type(page.getByRole('textbox', { name: 'Search' }), 'rent');
  await press(/^Pay the rent/);
  await expect(page.getByLabel('Title')).toHaveValue('Pay the rent');
});
