import { casual } from 'chrono-node/en';
import type { Card, ParseRequest, Span } from '../schemas/card.schema';
import { LIMITS } from '../schemas/limits';
import { fromWall, MINUTE_MS, zoneOffset } from '../time/wall-clock';
import { zoneOfPlace } from '../time/zones';

export class TranscriptTooLongError extends Error {
  constructor(length: number) {
    super(
      `That is ${length} characters, and one capture can hold ${LIMITS.transcriptChars}. Save it in parts.`,
    );
    this.name = 'TranscriptTooLongError';
  }
}

const titled = (text: string): string => {
  const title = text.replace(/\s+/g, ' ').trim().slice(0, LIMITS.titleChars);
  return title.charAt(0).toUpperCase() + title.slice(1);
};

function readClause(clause: string, span: Span, request: ParseRequest): Card[] {
  const things = request.into ? clause : /^\s*(?:buy|pick up|get) (.+)/i.exec(clause)?.[1];
  const now = Date.parse(request.now);
  const [date] = casual.parse(
    clause,
    { instant: new Date(now), timezone: zoneOffset(now, request.zone) / MINUTE_MS },
    { forwardDate: true },
  );
  if (things && (request.into || !date)) {
    const list = request.into ?? request.groceryList ?? 'Groceries';
    const titles = things
      .split(/,| and /)
      .map(titled)
      .filter(Boolean);
    return titles.map((title) => ({ type: 'entry', title, list, listKind: 'grocery', span }));
  }
  if (!date) return [{ type: 'note', title: titled(clause), span }];
  const [place = '', city = ''] = /(\w+) time\b/i.exec(clause) ?? [];
  const zone = zoneOfPlace(city) ?? request.zone;
  const [year, month, dayOfMonth, hour, minute] = (['year', 'month', 'day', 'hour', 'minute'] as const).map(
    (part) => date.start.get(part) ?? 0,
  ) as [number, number, number, number, number];
  const day = new Date(Date.UTC(year, month - 1, dayOfMonth)).toISOString().slice(0, 10);
  const title = titled(clause.replace(date.text, '').replace(place, '')) || titled(clause);
  const type = /\b(meet|call|appointment)/i.test(clause) ? 'event' : 'task';
  if (!date.start.isCertain('hour')) return [{ type, title, at: day, span }];
  const at = fromWall({ day, minutes: hour * 60 + minute }, zone);
  const until = type === 'event' ? new Date(at + 60 * MINUTE_MS).toISOString() : undefined;
  return [{ type, title, at: new Date(at).toISOString(), until, zone, span }];
}

/** Turns what someone said or typed into cards for them to confirm. */
export function parseTranscript(request: ParseRequest): Card[] {
  const { text } = request;
  if (text.length > LIMITS.transcriptChars) throw new TranscriptTooLongError(text.length);
  let start = 0;
  return text.split(/([.!?](?:\s|$)|\n|\b(?:and also|then|plus)\b)/i).flatMap((clause, index) => {
    const span = { start, end: (start += clause.length) };
    return index % 2 === 0 && clause.trim() ? readClause(clause, span, request) : [];
  });
}
