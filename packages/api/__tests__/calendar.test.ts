import { Logger } from '@nestjs/common';
import { DAY_MS, GOOGLE_TOKEN_HEADER, noTiming, type Timing, toSchedule } from '@organizer/shared';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { CalendarProvider } from '../src/modules/calendar/calendar-provider';
import { allRows } from '../test/all-rows';
import { itemFields, request, useServer } from '../test/device';
import { FakeCalendar } from '../test/fake.calendar';
import { startGoogleStandIn } from '../test/google-stand-in';

const standIn = await startGoogleStandIn();
const { server, newDevice } = useServer({ env: { GOOGLE_API_URL: standIn.url } });
afterAll(() => standIn.stop());

const ZONE = 'America/New_York';
const THURSDAY = '2027-03-11T19:00:00.000Z';
const schedule = (timing: Partial<Timing>) =>
  toSchedule('event', { ...noTiming(ZONE), ...timing }, server.clock.now());
const anHour = (start: string) => ({
  start: { dateTime: start, timeZone: ZONE },
  end: { dateTime: new Date(Date.parse(start) + 3_600_000).toISOString(), timeZone: ZONE },
});
const later = () => server.clock.advance(1000);

/** Sam's phone, connected to the main calendar of a new Google account. */
async function connected() {
  const sam = await newDevice();
  const google = standIn.newAccount(() => server.clock.now());
  const held = { token: google.newToken() };
  const call = (method: string, path: string, body?: object) =>
    request(server.url, method, `/calendar${path}`, body, {
      authorization: `Bearer ${sam.session.token}`,
      [GOOGLE_TOKEN_HEADER]: held.token,
    });
  async function sync(body = {}) {
    await sam.sync();
    const answer = await call('POST', '/sync', body);
    await sam.sync();
    later();
    return answer;
  }
  const add = (title: string, timing: Partial<Timing> = {}) =>
    sam.create('item', itemFields(title, { type: 'event', ...schedule({ at: THURSDAY, ...timing }) }));
  async function addSynced(title = 'Dentist', timing: Partial<Timing> = {}) {
    const id = add(title, timing);
    await sync();
    return { id, eventId: sam.row('item', id)!.extEventId! };
  }
  const titles = (calendarId?: string) => google.events(calendarId).map(({ summary }) => summary);
  const imported = () => sam.all('imported').filter(({ deletedAt }) => !deletedAt);
  const importedTitles = () =>
    imported()
      .map(({ title }) => title)
      .sort();
  expect((await call('PUT', '/link', {})).status).toBe(200);
  return { sam, google, held, call, sync, add, addSynced, titles, imported, importedTitles };
}

describe("the app's events", () => {
  test('go to Google once, and tasks, notes and events long over stay out', async () => {
    const { sam, google, sync, add, imported } = await connected();
    const id = add('Dentist');
    add('Last year', { at: '2026-03-11T19:00:00.000Z' });
    sam.create('item', itemFields('Pay rent', { dueAt: THURSDAY }));
    expect((await sync()).body.link).toMatchObject({
      status: 'active',
      calendarName: 'Personal',
      lastSyncAt: expect.any(String),
    });
    expect(google.events()).toMatchObject([{ summary: 'Dentist', ...anHour(THURSDAY) }]);
    const item = sam.row('item', id);
    expect(item).toMatchObject({ extEventId: id.replaceAll('-', ''), syncState: 'synced' });

    google.calls.length = 0;
    await sync();
    expect(new Set(google.calls)).toEqual(new Set(['GET']));
    expect(sam.row('item', id)).toEqual(item);
    expect(imported()).toEqual([]);
  });

  test('whole days end exclusively in Google, and can turn into times and back', async () => {
    const { sam, google, sync, addSynced } = await connected();
    const { id, eventId } = await addSynced('Trip', { at: '2027-03-12', until: '2027-03-14' });
    expect(google.get(eventId)).toMatchObject({ start: { date: '2027-03-12' }, end: { date: '2027-03-15' } });
    sam.edit('item', id, schedule({ at: THURSDAY }));
    await sync();
    expect(google.get(eventId).start).toEqual(anHour(THURSDAY).start);
    sam.edit('item', id, schedule({ at: '2027-03-20' }));
    await sync();
    google.patch(eventId, { end: { date: '2027-03-23' } });
    await sync();
    expect(sam.row('item', id)).toMatchObject({
      allDay: true,
      startAt: '2027-03-20T00:00:00.000Z',
      endAt: '2027-03-22T00:00:00.000Z',
    });
  });

  test('take an edit from Google, and their reminder moves along', async () => {
    const { sam, google, sync, addSynced } = await connected();
    const { id, eventId } = await addSynced('Dentist', { remindMin: 30 });
    const description = 'Bring the <b>card</b><br>Q&amp;A';
    google.patch(eventId, { summary: 'Dr Lee', description, ...anHour('2027-03-12T10:00:00-05:00') });
    await sync();
    expect(sam.row('item', id)).toMatchObject({
      title: 'Dr Lee',
      body: 'Bring the card\nQ&A',
      startAt: '2027-03-12T15:00:00.000Z',
      reminderAt: '2027-03-12T14:30:00.000Z',
    });
    sam.edit('item', id, { title: 'Dr Li' });
    await sync();
    expect(google.get(eventId)).toMatchObject({ summary: 'Dr Li', description });
  });

  test.each(['app', 'Google'])(
    'edited on both sides keep both edits, and the later title, from the %s',
    async (last) => {
      const { sam, google, sync, addSynced } = await connected();
      const { id, eventId } = await addSynced();
      const inApp = () => sam.edit('item', id, { title: 'app', body: 'Floss first' });
      const inGoogle = () =>
        google.patch(eventId, { summary: 'Google', ...anHour('2027-03-12T15:00:00.000Z') });
      for (const step of last === 'app' ? [inGoogle, later, inApp] : [inApp, later, inGoogle]) step();
      await sync();
      expect(sam.row('item', id)).toMatchObject({
        title: last,
        body: 'Floss first',
        startAt: '2027-03-12T15:00:00.000Z',
      });
      expect(google.events()).toMatchObject([
        { summary: last, description: 'Floss first', ...anHour('2027-03-12T15:00:00.000Z') },
      ]);
    },
  );

  test.each([
    ['FREQ=WEEKLY;BYDAY=TH;UNTIL=20270401', THURSDAY, 'FREQ=WEEKLY;BYDAY=TH;UNTIL=20270402T035900Z'],
    ['FREQ=MONTHLY', '2027-03-30T19:00:00.000Z', 'FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1'],
  ])('repeating %s are one series that is edited as a whole', async (repeat, at, rule) => {
    const { sam, google, sync, addSynced, imported } = await connected();
    const { id, eventId } = await addSynced('Choir', { at, repeat });
    expect(google.get(eventId).recurrence).toEqual([`RRULE:${rule}`]);
    google.patch(eventId, { summary: 'Band' });
    await sync();
    expect(sam.row('item', id)).toMatchObject({ title: 'Band', repeat, startAt: at });
    google.patch(eventId, { recurrence: ['RRULE:FREQ=DAILY'] });
    await sync();
    expect(sam.row('item', id)).toMatchObject({ repeat: 'FREQ=DAILY', startAt: at });
    expect(imported()).toEqual([]);
    google.delete(eventId);
    expect((await sync()).body.removedItemIds).toEqual([id]);
  });

  test.each([true, false])(
    'leave Google when deleted and return on Undo (deleted ids revive: %s)',
    async (revives) => {
      const { sam, google, sync, addSynced, titles, imported } = await connected();
      google.revivesDeleted = revives;
      const { id } = await addSynced();
      sam.edit('item', id, { deleted: true });
      await sync();
      expect(titles()).toEqual([]);
      sam.edit('item', id, { deleted: false });
      await sync();
      expect((await sync()).body.removedItemIds).toEqual([]);
      expect([titles(), imported()]).toEqual([['Dentist'], []]);
      sam.edit('item', id, { type: 'note', ...toSchedule('note', noTiming(ZONE), 0) });
      await sync();
      expect([titles(), sam.row('item', id)!.extEventId]).toEqual([[], null]);
    },
  );

  test.each([
    ['retried', {}, ['Dentist']],
    ['edited', { title: 'Dr Lee' }, ['Dr Lee']],
    ['deleted', { deleted: true }, []],
  ])('whose creation went unanswered are never doubled when %s', async (_, fields, expected) => {
    const { sam, google, sync, add, titles, imported } = await connected();
    const id = add('Dentist');
    google.failNext('POST', 503, 'backendError', true);
    expect((await sync()).body.code).toBe('google_unavailable');
    sam.edit('item', id, fields);
    await sync();
    expect([titles(), imported()]).toEqual([expected, []]);
  });

  test('that Google refuses are marked, hold up no other, and are tried again', async () => {
    const { sam, google, sync, add, titles } = await connected();
    add('Fine');
    const refused = add('Refused');
    google.failNext('POST', 400, 'invalid');
    await sync();
    expect([titles(), sam.row('item', refused)!.syncState]).toEqual([['Fine'], 'error']);
    await sync();
    expect([titles(), sam.row('item', refused)!.syncState]).toEqual([['Fine', 'Refused'], 'synced']);
  });

  test('go in shares when there are many, and two devices at once double none', async () => {
    const { sam, call, sync, add, titles } = await connected();
    for (let count = 0; count < 52; count++) add(`Event ${count}`);
    await sam.sync();
    const answers = await Promise.all([call('POST', '/sync', {}), call('POST', '/sync', {})]);
    expect(answers.map(({ body }) => body.code ?? body.hasMore).sort()).toEqual(['calendar_busy', true]);
    expect((await sync()).body.hasMore).toBe(false);
    expect(titles()).toHaveLength(52);
  });
});

describe('an event deleted in Google', () => {
  test.each([false, true])('stays until the user deletes it (sync token expired: %s)', async (isExpired) => {
    const { sam, google, sync, addSynced } = await connected();
    const { id, eventId } = await addSynced();
    google.delete(eventId);
    if (isExpired) google.expireSyncTokens();
    expect((await sync()).body.removedItemIds).toEqual([id]);
    expect((await sync()).body.removedItemIds).toEqual([id]);
    expect(sam.row('item', id)!.deletedAt).toBeNull();
    sam.edit('item', id, { deleted: true });
    expect((await sync()).body.removedItemIds).toEqual([]);
  });

  test('and kept stays out of Google until it is edited', async () => {
    const { sam, google, call, sync, addSynced, titles } = await connected();
    const { id, eventId } = await addSynced();
    google.delete(eventId);
    await sync();
    await call('POST', `/keep/${id}`);
    expect([(await sync()).body.removedItemIds, titles(), sam.row('item', id)!.extEventId]).toEqual([
      [],
      [],
      null,
    ]);
    sam.edit('item', id, { title: 'Dr Lee' });
    await sync();
    expect(titles()).toEqual(['Dr Lee']);
  });
});

describe("Google's own events", () => {
  test('arrive over several pages as read-only rows, and follow edits and deletions', async () => {
    const { sam, google, sync, imported, importedTitles } = await connected();
    const lunch = google.insert({ summary: 'Lunch\0', ...anHour(THURSDAY) });
    const yoga = google.insert({ summary: 'Yoga', recurrence: ['RRULE:FREQ=WEEKLY'], ...anHour(THURSDAY) });
    google.insert({ start: { date: '2027-03-12' }, end: { date: '2027-03-13' } });
    google.insert({
      summary: 'Declined',
      attendees: [{ self: true, responseStatus: 'declined' }],
      ...anHour(THURSDAY),
    });
    await sync();
    expect(importedTitles()).toEqual(['(No title)', 'Lunch', 'Yoga', 'Yoga', 'Yoga']);
    expect(imported().find(({ allDay }) => allDay)).toMatchObject({
      startAt: '2027-03-12T00:00:00.000Z',
      endAt: '2027-03-12T00:00:00.000Z',
    });
    expect(sam.all('item')).toEqual([]);
    const [outcome] = await sam.edit('imported', imported()[0]!.id, { title: 'Mine' }).sync();
    expect(outcome!.status).toBe('refused');

    google.patch(lunch.id, { summary: 'Brunch' });
    google.delete(yoga.id);
    google.insert({ summary: 'Far off', ...anHour('2030-01-01T12:00:00Z') });
    await sync();
    expect(importedTitles()).toEqual(['(No title)', 'Brunch']);
  });

  test("are read afresh after a 410, which leaves the app's own alone", async () => {
    const { google, sync, addSynced, titles, importedTitles } = await connected();
    const [gone] = ['Gone', 'Stays'].map((summary) => google.insert({ summary, ...anHour(THURSDAY) }));
    await addSynced();
    google.delete(gone!.id);
    google.expireSyncTokens();
    expect((await sync()).body.removedItemIds).toEqual([]);
    expect([importedTitles(), titles()]).toEqual([['Stays'], ['Stays', 'Dentist']]);
  });

  test('come into view as the months pass', async () => {
    const { google, sync, importedTitles } = await connected();
    google.insert({ summary: 'Wedding', ...anHour(server.clock.date(410 * DAY_MS).toISOString()) });
    await sync();
    expect(importedTitles()).toEqual([]);
    server.clock.advance(31 * DAY_MS);
    onTestFinished(() => server.clock.advance(-31 * DAY_MS));
    await sync();
    expect(importedTitles()).toEqual(['Wedding']);
  });
});

describe('the link', () => {
  test('offers the writable calendars, and choosing another moves the events', async () => {
    const { google, call, sync, addSynced, titles, importedTitles } = await connected();
    google.insert({ summary: 'Lunch', ...anHour(THURSDAY) });
    google.insert({ summary: 'Picnic', ...anHour(THURSDAY) }, google.family);
    await addSynced();
    expect((await call('GET', '/choices')).body).toMatchObject([
      { name: 'Personal' },
      { name: 'Work' },
      { name: 'Family' },
    ]);
    expect((await call('PUT', '/link', { calendarId: 'holidays' })).body.code).toBe('calendar_gone');
    await call('PUT', '/link', { calendarId: google.family });
    await sync();
    expect([titles(), titles(google.family), importedTitles()]).toEqual([
      ['Lunch'],
      ['Picnic', 'Dentist'],
      ['Picnic'],
    ]);
  });

  test('is not handed to another Google account, and is an error once its calendar is gone', async () => {
    const { google, held, call, sync } = await connected();
    await call('PUT', '/link', { calendarId: google.family });
    held.token = standIn.newAccount().newToken();
    expect((await call('PUT', '/link', {})).body.code).toBe('other_account');
    held.token = google.newToken();
    google.calendars.pop();
    expect((await sync()).body.code).toBe('calendar_gone');
    expect((await call('GET', '')).body.link.status).toBe('error');
    expect((await call('PUT', '/link', {})).body.link).toMatchObject({
      status: 'active',
      calendarName: 'Personal',
    });
  });

  test('drops the imported events when disconnected, and carries on when connected again', async () => {
    const { sam, google, call, sync, addSynced, titles, importedTitles } = await connected();
    google.insert({ summary: 'Lunch', ...anHour(THURSDAY) });
    const { id, eventId } = await addSynced();
    await call('DELETE', '/link');
    google.patch(eventId, { summary: 'Dr Lee' });
    expect([(await sync()).body.link, importedTitles()]).toEqual([null, []]);
    await call('PUT', '/link', {});
    await sync();
    expect([titles(), importedTitles(), sam.row('item', id)!.title]).toEqual([
      ['Lunch', 'Dr Lee'],
      ['Lunch'],
      'Dr Lee',
    ]);
  });

  test('is revoked only by a token that cannot be renewed, and never with a 401', async () => {
    const { google, held, call, sync } = await connected();
    google.revoke();
    expect(await sync({ canRenew: true })).toMatchObject({
      status: 403,
      body: { code: 'google_token_refused' },
    });
    expect((await call('GET', '')).body.link.status).toBe('active');
    expect(await sync()).toMatchObject({ status: 200, body: { link: { status: 'revoked' } } });
    held.token = google.newToken();
    expect((await sync()).body.link.status).toBe('active');
  });

  test.each([
    [403, 'rateLimitExceeded'],
    [403, 'userRateLimitExceeded'],
    [429, 'rateLimitExceeded'],
  ])('stays active when Google answers %i %s', async (code, reason) => {
    const { google, call, sync, add, titles } = await connected();
    add('Dentist');
    google.failNext('POST', code, reason);
    expect(await sync()).toMatchObject({ status: 503, body: { code: 'google_busy' } });
    expect((await call('GET', '')).body.link.status).toBe('active');
    await sync();
    expect(titles()).toEqual(['Dentist']);
  });
});

test("Google's token reaches no table and no log, and a deleted account leaves no calendar row", async () => {
  const writers = [
    vi.spyOn(Logger.prototype, 'error'),
    vi.spyOn(process.stdout, 'write'),
    vi.spyOn(process.stderr, 'write'),
    vi.spyOn(console, 'log'),
    vi.spyOn(console, 'error'),
  ];
  onTestFinished(() => void vi.restoreAllMocks());
  const tablesWith = async (text: string) =>
    (await allRows(server)).filter((row) => row.includes(text)).map((row) => row.split(' ')[0]);
  const { sam, google, held, sync, addSynced } = await connected();
  google.insert({ summary: 'Lunch', ...anHour(THURSDAY) });
  await addSynced();
  google.failNext('GET', 500, 'backendError');
  const failure = await sync();
  google.revoke();
  await sync();
  expect(await tablesWith(held.token)).toEqual([]);
  expect(JSON.stringify([failure.body, writers.map(({ mock }) => mock.calls.map(String))])).not.toContain(
    held.token,
  );

  const data = await sam.must('GET', '/account/export');
  expect(data).toMatchObject({ calendar: { calendarName: 'Personal' }, imported: [{ title: 'Lunch' }] });
  expect(await tablesWith(sam.userId)).toEqual(
    expect.arrayContaining(['CalendarCopy', 'CalendarLink', 'ImportedEvent']),
  );
  await sam.must('DELETE', '/account');
  expect(await tablesWith(sam.userId)).toEqual([]);
});

test('the same sync runs on the fake calendar, which has nothing of Google in it', async () => {
  const fake = new FakeCalendar();
  const open = vi.spyOn(server.app.get(CalendarProvider), 'open').mockReturnValue(fake);
  onTestFinished(() => open.mockRestore());
  const { sync, addSynced, importedTitles } = await connected();
  const { id, eventId } = await addSynced();
  const { content } = await fake.get('main', eventId);
  expect(content).toMatchObject({ title: 'Dentist', times: { startAt: THURSDAY } });
  await fake.create('main', 'lunch', { ...content!, title: 'Lunch' });
  await fake.delete('main', eventId);
  expect([(await sync()).body.removedItemIds, importedTitles()]).toEqual([[id], ['Lunch']]);
});
