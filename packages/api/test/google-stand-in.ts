import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type Request, type RequestHandler } from 'express';

// Built from Google's reference and its documented errors. It has never been compared with the real service.

const PAGE_SIZE = 3;
const OCCURRENCES = 3;
const DAY_MS = 86_400_000;
const NOT_WITH_SYNC_TOKEN = ['timeMin', 'timeMax', 'updatedMin', 'orderBy', 'q', 'iCalUID'];

type Time = { date?: string; dateTime?: string; timeZone?: string };
type Fields = { start?: Time; end?: Time; recurrence?: string[]; [name: string]: unknown };
type Event = Fields & { id: string; start: Time; end: Time };
type Query = Record<string, string | undefined>;
type Call = Request<{ calendarId: string; id: string }, unknown, Event, Query>;

class Failure {
  constructor(
    readonly code: number,
    readonly reason: string,
  ) {}
}

const instantOf = (time: Time) => Date.parse(time.date ?? time.dateTime ?? '');
const withoutNulls = (fields: Time = {}): Time =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null));

function checkTimes({ start, end, recurrence }: Event) {
  const hasOneForm = [start, end].every((time) => time && !time.date !== !time.dateTime);
  if (!hasOneForm || !start.date !== !end.date) throw new Failure(400, 'invalid');
  if (instantOf(end) < instantOf(start) + (start.date ? 1 : 0)) throw new Failure(400, 'timeRangeEmpty');
  if (recurrence?.length && start.dateTime && !start.timeZone) throw new Failure(400, 'required');
}

/** Every series is given as a few events a week apart: the client never reads their times against its rule. */
function singleEvents({ recurrence, ...event }: Event): Event[] {
  if (!recurrence?.length) return [event];
  return Array.from({ length: OCCURRENCES }, (_, week) => {
    const shift = (time: Time): Time => {
      const moved = new Date(instantOf(time) + week * 7 * DAY_MS).toISOString();
      return time.date ? { date: moved.slice(0, 10) } : { ...time, dateTime: moved };
    };
    const [start, end] = [shift(event.start), shift(event.end)];
    const id = `${event.id}_${(start.date ?? start.dateTime ?? '').replace(/[-:]|\.\d+/g, '')}`;
    return { ...event, id, recurringEventId: event.id, start, end };
  });
}

const asAnswered = (event: Event) =>
  event.status === 'cancelled' ? { id: event.id, status: 'cancelled' } : event;

/** One Google account. Tests call these methods as its user would act in Google's own app. */
export class GoogleAccount {
  readonly primary = `${randomUUID().slice(0, 8)}@example.com`;
  readonly family = `${randomUUID().slice(0, 8)}@group.example.com`;
  readonly calendars = [
    { id: this.primary, summary: 'Personal', primary: true, accessRole: 'owner' },
    { id: 'holidays', summary: 'Holidays', accessRole: 'reader' },
    { id: 'work', summary: 'Work', accessRole: 'writerWithoutPrivateAccess' },
    { id: this.family, summary: 'Family', accessRole: 'writer' },
  ];
  readonly tokens = new Set<string>();
  readonly calls: string[] = [];
  /** Reports differ on whether an update brings a deleted event back. */
  revivesDeleted = true;
  private readonly stored = new Map(
    this.calendars.map(({ id }) => [id, new Map<string, { event: Event; version: number }>()]),
  );
  private readonly mishaps: { method: string; failure: Failure; isApplied: boolean }[] = [];
  private version = 0;
  private oldestSyncToken = 0;

  constructor(private readonly now: () => number) {}

  newToken() {
    const token = `ya29.${randomUUID()}`;
    this.tokens.add(token);
    return token;
  }

  revoke() {
    this.tokens.clear();
  }

  expireSyncTokens() {
    this.oldestSyncToken = ++this.version;
  }

  /** The next call with this method fails; with `isApplied`, only after it took effect, as when an answer is lost. */
  failNext(method: string, code: number, reason: string, isApplied = false) {
    this.mishaps.push({ method, failure: new Failure(code, reason), isApplied });
  }

  events(calendarId = this.primary) {
    return [...this.eventsOf(calendarId).values()]
      .map(({ event }) => event)
      .filter(({ status }) => status !== 'cancelled');
  }

  insert(
    { id = randomUUID().replaceAll('-', '').slice(0, 26), ...fields }: Fields & { id?: string },
    calendarId = this.primary,
  ) {
    if (!/^[a-v\d]{5,1024}$/.test(id)) throw new Failure(400, 'invalid');
    if (this.eventsOf(calendarId).has(id)) throw new Failure(409, 'duplicate');
    const times = { start: withoutNulls(fields.start), end: withoutNulls(fields.end) };
    return this.store(calendarId, { ...fields, ...times, id, status: 'confirmed' });
  }

  get(id: string, calendarId = this.primary) {
    const event = this.eventsOf(calendarId).get(id)?.event;
    if (!event) throw new Failure(404, 'notFound');
    return event;
  }

  patch(id: string, fields: Fields, calendarId = this.primary) {
    const event = this.get(id, calendarId);
    if (event.status === 'cancelled' && !this.revivesDeleted) throw new Failure(403, 'forbidden');
    const merged = (name: 'start' | 'end') => withoutNulls({ ...event[name], ...fields[name] });
    return this.store(calendarId, { ...event, ...fields, start: merged('start'), end: merged('end') });
  }

  delete(id: string, calendarId = this.primary) {
    const event = this.get(id, calendarId);
    if (event.status === 'cancelled') throw new Failure(410, 'deleted');
    this.store(calendarId, { ...event, status: 'cancelled' });
  }

  list(calendarId: string, query: Query) {
    const { syncToken, timeMin = '', timeMax = '' } = query;
    if (syncToken && (NOT_WITH_SYNC_TOKEN.some((name) => query[name]) || query.showDeleted === 'false')) {
      throw new Failure(400, 'invalid');
    }
    if (syncToken && Number(syncToken) < this.oldestSyncToken) throw new Failure(410, 'fullSyncRequired');
    const isWanted = ({ status, start, end }: Event) =>
      syncToken ||
      (status !== 'cancelled' &&
        instantOf(end) > Date.parse(timeMin) &&
        instantOf(start) < Date.parse(timeMax));
    const events = [...this.eventsOf(calendarId).values()]
      .filter(({ version }) => version > Number(syncToken ?? 0))
      .flatMap(({ event }) => (query.singleEvents === 'true' ? singleEvents(event) : event))
      .filter(isWanted);
    return pageOf(events.map(asAnswered), query.pageToken, { nextSyncToken: String(this.version) });
  }

  answer(method: string, work: () => unknown) {
    this.calls.push(method);
    const [mishap] = this.mishaps[0]?.method === method ? this.mishaps.splice(0, 1) : [];
    const result = !mishap || mishap.isApplied ? work() : null;
    if (mishap) throw mishap.failure;
    return result;
  }

  private eventsOf(calendarId: string) {
    const events = this.calendars.some(({ id }) => id === calendarId) && this.stored.get(calendarId);
    if (!events) throw new Failure(404, 'notFound');
    return events;
  }

  private store(calendarId: string, fields: Event): Event {
    checkTimes(fields);
    const event = { ...fields, updated: new Date(this.now()).toISOString() };
    this.eventsOf(calendarId).set(event.id, { event, version: ++this.version });
    return event;
  }
}

/** The first page is always empty, which Google allows, and only the last carries `last`. */
function pageOf(items: unknown[], pageToken: string | undefined, last = {}) {
  if (pageToken === undefined) return { items: [], nextPageToken: 'from-0' };
  const end = Number(pageToken.slice('from-'.length)) + PAGE_SIZE;
  return {
    items: items.slice(end - PAGE_SIZE, end),
    ...(end < items.length ? { nextPageToken: `from-${end}` } : last),
  };
}

export type GoogleStandIn = Awaited<ReturnType<typeof startGoogleStandIn>>;

/** Google's Calendar API on a loopback port. Give its `url` to the server as GOOGLE_API_URL. */
export async function startGoogleStandIn() {
  const accounts: GoogleAccount[] = [];
  const route =
    (
      work: (account: GoogleAccount, request: Call) => unknown,
    ): RequestHandler<Call['params'], unknown, Event, Query> =>
    (request, response) => {
      try {
        const account = accounts.find(({ tokens }) =>
          tokens.has(request.headers.authorization?.replace('Bearer ', '') ?? ''),
        );
        if (!account) throw new Failure(401, 'authError');
        const result = account.answer(request.method, () => work(account, request));
        if (result) response.json(result);
        else response.status(204).end();
      } catch (error) {
        if (!(error instanceof Failure)) throw error;
        const { code, reason } = error;
        response
          .status(code)
          .json({ error: { code, message: reason, errors: [{ domain: 'global', reason }] } });
      }
    };
  const writable = ({ calendars }: GoogleAccount, { query }: Call) =>
    pageOf(
      calendars.filter(({ accessRole }) => query.minAccessRole !== 'writer' || accessRole !== 'reader'),
      query.pageToken,
    );
  const events = '/calendar/v3/calendars/:calendarId/events';
  const event = `${events}/:id`;
  const server = express()
    .use(express.json())
    .get('/calendar/v3/users/me/calendarList', route(writable))
    .get(
      events,
      route((account, { params, query }) => account.list(params.calendarId, query)),
    )
    .post(
      events,
      route((account, { params, body }) => account.insert(body, params.calendarId)),
    )
    .get(
      event,
      route((account, { params }) => asAnswered(account.get(params.id, params.calendarId))),
    )
    .patch(
      event,
      route((account, { params, body }) => account.patch(params.id, body, params.calendarId)),
    )
    .delete(
      event,
      route((account, { params }) => account.delete(params.id, params.calendarId)),
    )
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    newAccount(now = () => Date.now()) {
      const account = new GoogleAccount(now);
      accounts.push(account);
      return account;
    },
    stop: () => new Promise((resolve) => server.close(resolve).closeAllConnections()),
  };
}
