import { createHash } from 'node:crypto';
import { type Item, type ItemFields, repeatSchema, timingOf, toSchedule } from '@organizer/shared';
import type { EventContent, Part } from './calendar-provider';

export const PARTS: Part[] = ['title', 'body', 'times', 'repeat'];

/** A hash for each part: enough to tell what changed, without a second copy of what the user wrote. */
export type Hashes = Partial<Record<Part, string>>;

export function hashesOf(content: EventContent, parts = PARTS): Hashes {
  const hash = (part: Part): string =>
    createHash('sha256').update(JSON.stringify(content[part])).digest('base64url');
  return Object.fromEntries(parts.map((part) => [part, hash(part)]));
}

export function changedParts(content: EventContent, agreed: Hashes): Part[] {
  const hashes = hashesOf(content);
  return PARTS.filter((part) => hashes[part] !== agreed[part]);
}

/** What Google should show for an item, or null when it should show nothing. */
export function contentOf(item: Item): EventContent | null {
  const { title, body, startAt, endAt, allDay, zone, repeat, repeatFrom } = item;
  if (item.deletedAt || item.type !== 'event' || !startAt) return null;
  const first = (repeat && repeatFrom) || startAt;
  const length = Math.max(0, Date.parse(endAt ?? startAt) - Date.parse(startAt));
  const times = { startAt: first, endAt: new Date(Date.parse(first) + length).toISOString(), allDay, zone };
  return { title, body, times, repeat };
}

/** The fields of an item that take over these parts of Google's event. Its reminder moves along. */
export function fieldsFrom(
  item: Item,
  content: EventContent,
  parts: Part[],
  now: number,
): Partial<ItemFields> {
  const { startAt, endAt, allDay, zone } = content.times;
  const repeat = parts.includes('repeat')
    ? (repeatSchema.safeParse(content.repeat).data ?? null)
    : item.repeat;
  const timing = timingOf({ ...item, startAt, endAt, allDay, zone: zone ?? item.zone, repeat });
  return {
    ...(parts.includes('title') && { title: content.title }),
    ...(parts.includes('body') && { body: content.body }),
    ...((parts.includes('times') || parts.includes('repeat')) && toSchedule('event', timing, now)),
  };
}
