import { calendar, type calendar_v3 as google } from '@googleapis/calendar';
import type { CalendarChoice } from '@organizer/shared';
import { z } from 'zod';
import {
  CalendarFault,
  CalendarProvider,
  type Changes,
  type EventContent,
  type FaultKind,
  type Part,
  type Period,
  type RemoteCalendars,
  type RemoteEvent,
} from './calendar-provider';
import { PARTS } from './event-content';
import { fromGoogle, storable, toGoogle } from './google-event';

const TIMEOUT_MS = 20_000;
const EVENTS_PER_PAGE = 2500;
const MAX_PAGES = 100;
const NAME_CHARS = 200;

const FAULT_BY_STATUS: Record<number, FaultKind> = {
  400: 'rejected',
  401: 'token-refused',
  404: 'gone',
  409: 'id-taken',
  410: 'gone',
  429: 'busy',
};

const answerSchema = z.object({ response: z.object({ status: z.number(), data: z.unknown() }) });
const reasonsSchema = z.object({ error: z.object({ errors: z.array(z.object({ reason: z.string() })) }) });

function faultOf(error: unknown): FaultKind {
  const response = answerSchema.safeParse(error).data?.response;
  if (response?.status !== 403) return FAULT_BY_STATUS[response?.status ?? 0] ?? 'unavailable';
  const reason = reasonsSchema.safeParse(response.data).data?.error.errors[0]?.reason ?? '';
  if (/limitExceeded|quotaExceeded/i.test(reason)) return 'busy';
  return reason === 'insufficientPermissions' ? 'token-refused' : 'rejected';
}

/** The library's errors carry the request, token included, so none leaves this file. */
async function dataOf<Data>(call: Promise<{ data: Data }>): Promise<Data> {
  try {
    return (await call).data;
  } catch (error) {
    throw new CalendarFault(faultOf(error));
  }
}

/** A page can be empty and still have a next one. */
async function* pages<Page extends { nextPageToken?: string | null }>(
  ask: (pageToken?: string) => Promise<{ data: Page }>,
): AsyncGenerator<Page> {
  let pageToken: string | undefined;
  for (let count = 0; count < MAX_PAGES; count++) {
    const page = await dataOf(ask(pageToken));
    yield page;
    if (!page.nextPageToken) return;
    pageToken = page.nextPageToken;
  }
  // Only a flood of changes is this long, and reading the calendar afresh gets past it.
  throw new CalendarFault('gone');
}

class GoogleCalendars implements RemoteCalendars {
  constructor(private readonly api: google.Calendar) {}

  async listWritable(): Promise<CalendarChoice[]> {
    const entries: google.Schema$CalendarListEntry[] = [];
    const listing = pages((pageToken) => this.api.calendarList.list({ minAccessRole: 'writer', pageToken }));
    for await (const { items = [] } of listing) entries.push(...items);
    return entries.map(({ id, summaryOverride, summary, primary }) => ({
      id: id ?? '',
      name: storable(summaryOverride ?? summary ?? id ?? '', NAME_CHARS),
      isPrimary: primary === true,
    }));
  }

  async listChanges(calendarId: string, since: string | Period): Promise<Changes> {
    const query = {
      calendarId,
      singleEvents: true,
      showDeleted: true,
      maxResults: EVENTS_PER_PAGE,
      ...(typeof since === 'string' ? { syncToken: since } : { timeMin: since.from, timeMax: since.to }),
    };
    const changes: Changes = { events: [], syncToken: null };
    for await (const page of pages((pageToken) => this.api.events.list({ ...query, pageToken }))) {
      changes.events.push(...(page.items ?? []).map(fromGoogle));
      changes.syncToken = page.nextSyncToken ?? null;
    }
    return changes;
  }

  async get(calendarId: string, eventId: string): Promise<RemoteEvent> {
    return fromGoogle(await dataOf(this.api.events.get({ calendarId, eventId })));
  }

  async create(calendarId: string, id: string, content: EventContent): Promise<RemoteEvent> {
    // The app rings by itself, so Google's default reminder would be a second alarm.
    const requestBody = { ...toGoogle(content, PARTS), id, reminders: { useDefault: false } };
    return fromGoogle(await dataOf(this.api.events.insert({ calendarId, requestBody })));
  }

  async update(
    calendarId: string,
    eventId: string,
    content: EventContent,
    parts: Part[],
  ): Promise<RemoteEvent> {
    const requestBody = toGoogle(content, parts);
    return fromGoogle(await dataOf(this.api.events.patch({ calendarId, eventId, requestBody })));
  }

  async delete(calendarId: string, eventId: string): Promise<void> {
    await dataOf(this.api.events.delete({ calendarId, eventId }));
  }
}

export class GoogleCalendarProvider extends CalendarProvider {
  constructor(private readonly rootUrl: string) {
    super();
  }

  open(accessToken: string): RemoteCalendars {
    const headers = { Authorization: `Bearer ${accessToken}` };
    // Devices try again after a pause, so the library's quick retries would only spend quota.
    return new GoogleCalendars(
      calendar({ version: 'v3', rootUrl: this.rootUrl, headers, timeout: TIMEOUT_MS, retry: false }),
    );
  }
}
