import {
  CalendarFault,
  type EventContent,
  type Part,
  type Period,
  type RemoteCalendars,
  type RemoteEvent,
} from '../src/modules/calendar/calendar-provider';

/** One calendar in memory, with nothing of Google's in it. A sync token is a place in its history. */
export class FakeCalendar implements RemoteCalendars {
  private readonly history: RemoteEvent[] = [];

  events(since = 0) {
    return [...new Map(this.history.slice(since).map((event) => [event.id, event])).values()];
  }

  async listWritable() {
    return [{ id: 'main', name: 'Main', isPrimary: true }];
  }

  async listChanges(_calendarId: string, since: string | Period) {
    return {
      events: this.events(typeof since === 'string' ? Number(since) : 0),
      syncToken: String(this.history.length),
    };
  }

  async get(_calendarId: string, id: string) {
    const event = this.history.findLast((each) => each.id === id);
    if (!event) throw new CalendarFault('gone');
    return event;
  }

  async create(_calendarId: string, id: string, content: EventContent) {
    if (this.history.some((event) => event.id === id)) throw new CalendarFault('id-taken');
    return this.record(id, content);
  }

  async update(calendarId: string, id: string, content: EventContent, parts: Part[]) {
    const stored = (await this.get(calendarId, id)).content ?? content;
    return this.record(id, { ...stored, ...Object.fromEntries(parts.map((part) => [part, content[part]])) });
  }

  async delete(calendarId: string, id: string) {
    await this.get(calendarId, id);
    this.record(id, null);
  }

  private record(id: string, content: EventContent | null) {
    const event = { id, seriesId: null, content, updatedAt: null, isHidden: false };
    this.history.push(event);
    return event;
  }
}
