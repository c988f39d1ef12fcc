import type { Page } from '@playwright/test';
import { newEntry, newItem, newList } from './support/account';
import { button } from './support/phone';
import { expect, test } from './support/test';

const WEDNESDAY = '2027-03-10T20:00:00Z';
const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

async function filterBy(page: Page, name: string, choice: string) {
  await button(page, new RegExp(`^${name}: `)).click();
  await radio(page, choice).click();
}

test('the agenda shows events, dated tasks and repeats in the home zone, by week and by day', async ({
  account,
  openInbox,
}) => {
  await account.write([
    newItem('event', 'Night train', { at: '2027-03-12T03:00:00Z', until: '2027-03-12T12:00:00Z' }),
    newItem('event', 'Cabin', { at: '2027-03-13', until: '2027-03-14' }),
    newItem('task', 'Bins', { at: '2027-03-11T01:00:00Z', repeat: 'FREQ=WEEKLY' }),
    newItem('note', 'An idea'),
  ]);
  const page = await openInbox({ now: WEDNESDAY, timezoneId: 'America/Toronto' });
  await button(page, 'Calendar').click();
  for (const name of [
    /^Bins 8:00\sPM · Every week$/,
    /^Night train From 10:00\sPM · Day 1 of 2$/,
    /^Night train Until 7:00\sAM · Day 2 of 2$/,
    'Cabin All day · Day 2 of 2',
  ]) {
    await expect(button(page, name)).toBeVisible();
  }
  await button(page, 'Next week').click();
  await expect(page.getByRole('heading', { name: 'Wednesday, March 17' })).toBeVisible();
  await expect(button(page, /^Bins 8:00\sPM/)).toBeVisible();
  await radio(page, 'Day').click();
  await button(page, 'Next day').click();
  await expect(page.getByText('Nothing planned')).toBeVisible();
  await button(page, 'Today').click();
  await button(page, /^Bins/).click();
  await expect(page).toHaveURL(/\/item\//);
});

test('acceptance check 11: of 30 items, "dentist" with type event lists only the matching events', async ({
  account,
  openInbox,
}) => {
  const at = '2027-03-11T19:00:00Z';
  await account.write([
    newItem('event', 'Dentist appointment', { at }),
    newItem('event', 'Check-up', { at }, { body: 'At the DENTIST on Main Street' }),
    newItem('task', 'Pay the dentist', { at }),
    newItem('note', 'Dentist says to floss'),
    ...Array.from({ length: 26 }, (_, index) =>
      newItem(index % 2 ? 'event' : 'task', `Other ${index}`, { at }),
    ),
  ]);
  const page = await openInbox({ now: WEDNESDAY });
  await button(page, 'Search').click();
  await page.getByRole('textbox', { name: 'Search' }).pressSequentially('dentist');
  await expect(page.getByText('4 results')).toBeVisible();
  await button(page, 'Filters').click();
  await filterBy(page, 'Type', 'Events');
  await expect(page.getByText('2 results')).toBeVisible();
  await expect(button(page, /Tomorrow|dentist/i)).toHaveText([
    /Dentist appointment/,
    /Check-up.*Found in its note/,
  ]);
  const served = await account.call('GET', '/search?q=dentist&type=event');
  expect(served.map(({ row }) => row.title)).toEqual(['Dentist appointment', 'Check-up']);
});

test('search works offline over entries and transcripts, without deleted items, and by every filter', async ({
  account,
  openInbox,
}) => {
  const list = newList('Party');
  const said = {
    transcript: 'ring Sam about the café',
    lang: 'en-US',
    recordedAt: WEDNESDAY,
    durationSec: 3,
    status: 'reviewed',
  };
  const capture = { action: 'create', kind: 'capture', rowId: crypto.randomUUID(), fields: said };
  const deleted = newItem('note', 'Café gone');
  await account.write([
    list,
    capture,
    deleted,
    { action: 'update', kind: 'item', rowId: deleted.rowId, fields: { deleted: true } },
    newEntry(list.rowId, 'Cafe latte'),
    newItem('task', 'Ring Sam', {}, { captureId: capture.rowId, status: 'done' }),
    newItem('event', 'CAFÉ with Ana', { at: '2027-04-02T19:00:00Z', remindMin: 10 }),
  ]);
  const page = await openInbox({ now: WEDNESDAY });
  await button(page, 'Search').click();
  const field = page.getByRole('textbox', { name: 'Search' });
  await field.fill('café');
  await expect(page.getByText('3 results')).toBeVisible();
  await page.context().setOffline(true);
  await field.fill('%');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await field.fill(' cafe');

  async function findsOnly(name: RegExp, narrow: () => Promise<unknown>) {
    await button(page, 'Filters').click();
    await narrow();
    await expect(page.getByText('1 result')).toBeVisible();
    await expect(button(page, name)).toBeVisible();
    await button(page, 'Clear filters').click();
  }
  await findsOnly(/^Ring Sam Found in what you said/, () => filterBy(page, 'Status', 'Done'));
  await findsOnly(/^Cafe latte Party/, () => filterBy(page, 'List', 'Party'));
  await findsOnly(/^CAFÉ with Ana/, () => page.getByRole('checkbox', { name: 'Has reminder' }).click());
  await findsOnly(/^CAFÉ with Ana/, async () => {
    await button(page, 'Dates: Any').click();
    await page.getByLabel('From', { exact: true }).fill('2027-04-02');
    await page.getByLabel('To', { exact: true }).fill('2027-04-03');
    await button(page, 'Use these dates').click();
  });
  await button(page, /^Cafe latte/).click();
  await expect(page.getByRole('checkbox', { name: 'Cafe latte' })).toBeVisible();
});
