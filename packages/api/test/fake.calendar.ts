import {
  CalendarFault,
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

  async listChanges(_calendarId, since) {
    return {
      events: this.events(typeof since === 'string' ? Number(since) : 0),
      syncToken: String(this.history.length),
    };
  }

  async get(_calendarId, id) {
    const event = this.history.findLast((each) => each.id === id);
    if (!event) throw new CalendarFault('gone');
    return event;
  }

  async create(_calendarId, id, content) {
    if (this.history.some((event) => event.id === id)) throw new CalendarFault('id-taken');
    return this.record(id, content);
  }

  async update(calendarId, id, content, parts) {
    const stored = (await this.get(calendarId, id)).content ?? content;
    return this.record(id, { ...stored, ...Object.fromEntries(parts.map((part) => [part, content[part]])) });
  }

  async delete(calendarId, id) {
    await this.get(calendarId, id);
    this.record(id, null);
  }

  private record(id, content) {
    const event = { id, seriesId: null, content, updatedAt: null, isHidden: false };
    this.history.push(event);
    return event;
  }
}
