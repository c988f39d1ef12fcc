import AxeBuilder from '@axe-core/playwright';
import { connectAccount, freshEmail, newEntry, newList } from './support/account';
import { card, typeThought } from './support/capture';
import { button, storedText } from './support/phone';
import { scriptSpeech } from './support/speech';
import { expect, test } from './support/test';

const MONDAY = '2027-01-04T09:00:00-05:00';

async function stored(account) {
  const { item, entry, capture } = await account.call('GET', '/account/export');
  return { items: item, entries: entry, captures: capture };
}

const titles = (page) => page.getByRole('button', { name: /^Edit / });
const radio = (page, name) => page.getByRole('radio', { name });

async function speakThought(page, text) {
  const speech = await scriptSpeech(page);
  await button(page, 'Speak').click();
  await speech.say(text);
  await button(page, 'Stop').click();
}

async function saveAll(page, account, itemCount) {
  await button(page, 'Save all').click();
  await expect.poll(async () => (await stored(account)).items.length).toBe(itemCount);
  return stored(account);
}

test('acceptance check 3: an appointment becomes an event of an hour in the home zone', async ({
  account,
  openInbox,
}) => {
  const page = await openInbox({ now: MONDAY });
  await speakThought(page, 'Dentist appointment Thursday at 2pm');
  await expect(button(page, 'Type: Event')).toBeVisible();
  await expect(button(page, /^Date/)).toHaveText('Thu, Jan 7 · 2–3 PM EST');
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);

  const { items, captures } = await saveAll(page, account, 1);
  expect(items[0]).toMatchObject({
    startAt: '2027-01-07T19:00:00.000Z',
    endAt: '2027-01-07T20:00:00.000Z',
    zone: 'America/New_York',
    remindMin: account.profile.defaultReminderMin,
    captureId: captures[0].id,
  });
  expect(captures).toMatchObject([{ transcript: 'Dentist appointment Thursday at 2pm', status: 'reviewed' }]);
});

test('acceptance check 4: groceries make the Groceries list, with two unchecked entries', async ({
  openInbox,
}) => {
  const page = await openInbox();
  await speakThought(page, 'Buy milk and eggs');
  await button(page, 'Save all').click();
  await button(page, 'Lists').click();
  await button(page, /^Groceries/).click();

  await expect(page.getByRole('checkbox')).toHaveCount(2);
  for (const name of ['Milk', 'Eggs']) await expect(page.getByRole('checkbox', { name })).not.toBeChecked();
});

test('acceptance check 12: a London time shows at 16:00 in Berlin', async ({ server, openInbox }) => {
  const account = await connectAccount(server, freshEmail(), 'Europe/Berlin');
  const page = await openInbox({
    email: account.email,
    now: '2027-01-04T09:00:00+01:00',
    timezoneId: 'Europe/Berlin',
    locale: 'en-GB',
  });
  await speakThought(page, 'call Ana 3pm London time');
  await expect(button(page, /^Date/)).toContainText('16:00–17:00');
  await expect(page.getByText('15:00 in London is 16:00 in Berlin')).toBeVisible();

  const { items } = await saveAll(page, account, 1);
  expect(items[0]).toMatchObject({ startAt: '2027-01-04T15:00:00.000Z', zone: 'Europe/London' });
  await expect(button(page, /Call Ana/)).toContainText('16:00');
});

test('every chip changes its card, and a changed transcript keeps those edits', async ({
  account,
  openInbox,
}) => {
  const home = newList('Home', 'general');
  await account.write([home]);
  const page = await openInbox({ now: MONDAY });
  await typeThought(
    page,
    'I need to paint the shed. Remind me to call the vet tomorrow at 5. Sam likes dinosaurs.',
  );
  await expect(card(page, 'Call the vet')).toContainText('At the time');

  const shed = card(page, /shed/);
  await button(shed, 'Type: Task').click();
  await radio(page, 'Event').click();
  await button(shed, 'Add date').click();
  await button(page, 'Pick a date and time').click();
  await page.getByLabel('Day', { exact: true }).fill('2027-01-09');
  await page.getByRole('switch', { name: 'All day' }).click();
  await page.getByLabel('Starts').fill('10:15');
  await page.getByLabel('Ends').fill('12:00');
  await button(page, /^Time zone/).click();
  await page.getByRole('textbox', { name: 'City or time zone' }).fill('chicago');
  await radio(page, /^Chicago/).click();
  await button(page, 'Done').click();
  await button(shed, /^Reminder/).click();
  await button(page, '1 hour before').click();
  await button(shed, /^Reminder/).click();
  await page.getByRole('switch', { name: /Keep reminding me/ }).click();
  await button(shed, 'Add repeat').click();
  await button(page, 'Custom').click();
  await button(page, 'Less often').click();
  await button(page, 'Done').click();
  await button(shed, 'Add list').click();
  await radio(page, 'Home').click();

  await button(page, 'Edit Paint the shed').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('');
  await button(page, 'Save all').click();
  await expect(page.getByText('The title cannot be empty')).toBeVisible();
  await page.getByText('No title').click();
  await page.keyboard.type('Stain the shed\n');
  await expect(page.getByText('The title cannot be empty')).toHaveCount(0);

  await button(page, /^Transcript/).click();
  const transcript = page.getByRole('textbox', { name: 'What you said' });
  await transcript.fill((await transcript.inputValue()).replace('dinosaurs', 'volcanoes'));
  await expect.poll(() => storedText(page)).toContain('volcanoes');
  await page.reload();
  await expect(titles(page)).toHaveText(['Stain the shed', 'Call the vet', /Sam likes volcanoes/]);

  const { items } = await saveAll(page, account, 3);
  expect(items.find(({ title }) => title === 'Stain the shed')).toMatchObject({
    type: 'event',
    startAt: '2027-01-09T16:15:00.000Z',
    endAt: '2027-01-09T18:00:00.000Z',
    zone: 'America/Chicago',
    reminderAt: '2027-01-09T15:15:00.000Z',
    keepReminding: true,
    repeat: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=SA',
    listId: home.rowId,
  });
});

test('cards split, merge, change type, move to a list and back, and each step can be undone', async ({
  account,
  openInbox,
}) => {
  const groceries = newList('Groceries');
  await account.write([groceries, newEntry(groceries.rowId, 'Eggs')]);
  const page = await openInbox({ now: MONDAY });
  await expect(page.getByText('Say anything on your mind')).toBeVisible();
  await typeThought(page, 'I need to fix the bike lock. Buy milk and eggs. Sam likes dinosaurs');
  const original = ['Fix the bike lock', 'Milk', /Eggs\s+already on the list/, 'Sam likes dinosaurs'];
  await expect(titles(page)).toHaveText(original);

  async function undoable(taps, expected) {
    for (const tap of taps) await (typeof tap === 'string' ? button(page, tap) : tap).click();
    await expect(titles(page)).toHaveText(expected);
    await button(page, 'Undo').click();
    await expect(titles(page)).toHaveText(original);
  }
  const [lock, milk, eggs, sam] = original;
  const more = 'More for Fix the bike lock';
  await undoable([more, 'Split', 'Split before lock'], ['Fix the bike', 'Lock', milk, eggs, sam]);
  await undoable([more, 'Merge', 'Sam likes dinosaurs'], [`${lock}, ${sam}`, milk, eggs]);
  await undoable([more, 'Delete'], [milk, eggs, sam]);
  await undoable(['Delete Milk'], [lock, eggs, sam]);
  await undoable(['Type: Note', radio(page, 'Event')], original);
  await expect(button(page, 'Type: Note')).toBeVisible();

  await button(page, 'Type: Task').click();
  await radio(page, 'List entry').click();
  await radio(page, 'Errands').click();
  await expect(titles(card(page, 'Errands'))).toHaveText([lock]);
  for (const name of ['More for Groceries', 'Change just one', 'Milk', 'Make it a task'])
    await button(page, name).click();
  await expect(card(page, 'Milk')).toContainText('Task');

  const { entries } = await saveAll(page, account, 2);
  expect(entries.map(({ text }) => text).sort()).toEqual(['Eggs', lock]);
  await expect(page.getByRole('status')).toHaveText(
    '1 task, 1 note saved to Inbox · 1 added to Errands · Already on Groceries',
  );
});

test('questions are asked in place, never block saving, and "always" is remembered', async ({
  account,
  openInbox,
}) => {
  const page = await openInbox({ now: '2027-03-10T00:40:00-05:00' });
  await typeThought(
    page,
    'Bins tomorrow at 7am. Pay the sitter on March 4 2027 at 5pm. Water the plants. Clean the garage.',
  );
  await expect(card(page, 'Bins')).toContainText(/Thu, Mar 11 · 7:00\sAM.*Later today\?/);
  await button(page, 'Yes, today').click();
  await expect(card(page, 'Bins')).toContainText(/Wed, Mar 10 · 7:00\sAM/);
  await expect(page.getByText('Did you mean next Thursday?')).toBeVisible();
  await button(page, 'Yes').click();
  await expect(card(page, 'Pay the sitter')).toContainText('Thu, Mar 11');

  await button(card(page, 'Water the plants'), 'Make all 2 tasks').click();
  await expect(button(page, 'Type: Task')).toHaveCount(4);
  await button(page, 'Always').click();
  await saveAll(page, account, 4);

  await typeThought(page, 'Fold the laundry. Call Jo today at 12:10am');
  await expect(card(page, 'Fold the laundry')).toContainText('Task');
  await expect(page.getByText('Did you mean next Wednesday?')).toBeVisible();
  await saveAll(page, account, 6);

  await button(page, 'Settings').click();
  await page.getByRole('switch', { name: /Always make it a task/, checked: true }).click();
  await button(page, 'Back').click();
  await typeThought(page, 'Mow the lawn');
  await button(page, 'Make it a task').click();
  await expect(button(page, 'Type: Task')).toBeVisible();
  await expect(button(page, 'Always')).toHaveCount(0);
});

test('Save all works offline and saves once, from a double tap or a second tab', async ({
  account,
  openInbox,
}) => {
  const page = await openInbox({ now: MONDAY });
  await typeThought(page, 'A thought to throw away');
  await button(page, 'Discard').click();
  await button(page, 'Undo').click();
  await button(page, /^1 to review/).click();
  await button(page, 'Discard').click();

  await typeThought(page, 'I need to oil the gate. Buy 2 lemons');
  const otherTab = await page.context().newPage();
  await otherTab.goto(page.url());
  await expect(card(otherTab, 'Oil the gate')).toBeVisible();

  await page.context().setOffline(true);
  await button(page, 'Save all').evaluate((element: HTMLElement) => [element.click(), element.click()]);
  await expect(page.getByRole('img', { name: 'Pending' })).toHaveCount(1);
  await expect(otherTab.getByText('Nothing to review')).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(async () => (await stored(account)).items.length).toBe(1);
  const { entries, captures } = await stored(account);
  expect(entries).toMatchObject([{ text: '2 lemons', timesAdded: 1 }]);
  expect(captures.map(({ status, transcript }) => [status, transcript]).sort()).toEqual([
    ['discarded', ''],
    ['reviewed', 'I need to oil the gate. Buy 2 lemons'],
  ]);
});
