import type { CalendarChoice } from '@organizer/shared';

/** As on an item: a whole day is its UTC midnight, and then `endAt` is the last day included. */
export interface EventTimes {
  startAt: string;
  endAt: string;
  allDay: boolean;
  zone: string | null;
}

/** The parts of an event that are edited, and so merged, one by one. A series has the times of its first event. */
export interface EventContent {
  title: string;
  body: string | null;
  times: EventTimes;
  repeat: string | null;
}

export interface RemoteEvent {
  id: string;
  seriesId: string | null;
  /** Null once deleted, when only the id is certain. */
  content: EventContent | null;
  updatedAt: string | null;
  /** Declined, or a marker such as a working location. */
  isHidden: boolean;
}

export type StandingEvent = RemoteEvent & { content: EventContent };

export interface Changes {
  /** A series comes as its single occurrences, each with the id `<series id>_<time>`. */
  events: RemoteEvent[];
  syncToken: string | null;
}

export interface Period {
  from: string;
  to: string;
}

export type FaultKind = 'token-refused' | 'busy' | 'gone' | 'id-taken' | 'rejected' | 'unavailable';

/** Holds only its kind, so that neither a token nor an event's text can reach a log through it. */
export class CalendarFault extends Error {
  constructor(readonly kind: FaultKind) {
    super(kind);
  }
}

/** For `catch`: faults of these kinds give null, and everything else is thrown on. */
export function nullOn(...kinds: FaultKind[]): (error: unknown) => null {
  return (error) => {
    if (error instanceof CalendarFault && kinds.includes(error.kind)) return null;
    throw error;
  };
}

/** The calendars that one access token reaches. Every failure is a `CalendarFault`. */
export interface RemoteCalendars {
  listWritable(): Promise<CalendarChoice[]>;
  /** All that changed since a sync token, or all events in a period. An expired token is 'gone'. */
  listChanges(calendarId: string, since: string | Period): Promise<Changes>;
  get(calendarId: string, id: string): Promise<RemoteEvent>;
  /** An id that is in use, or once was, is 'id-taken'. */
  create(calendarId: string, id: string, content: EventContent): Promise<RemoteEvent>;
  /** Changes the named parts only, and asks for a deleted event to come back. */
  update(calendarId: string, id: string, content: EventContent, parts: Part[]): Promise<RemoteEvent>;
  delete(calendarId: string, id: string): Promise<void>;
}

export type Part = keyof EventContent;

export abstract class CalendarProvider {
  abstract open(accessToken: string): RemoteCalendars;
}
