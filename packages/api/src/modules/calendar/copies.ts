import type { Queryable } from '../database/database.service';
import type { RemoteEvent } from './calendar-provider';
import type { Hashes } from './event-content';

/** One of the app's events as it was written to Google. */
export interface Copy {
  itemId: string;
  userId: string;
  calendarId: string;
  eventId: string;
  /** Deleted in Google, it is 'removed' until the user answers, and 'detached' if they keep their own. */
  state: 'linked' | 'removed' | 'detached';
  ours: Hashes;
  theirs: Hashes;
}

// Google's ids allow a-v and digits. `g2` counts ids that Google would not give back; `_…` names an occurrence.
const OWN_ID = /^(([\da-f]{8})([\da-f]{4})([\da-f]{4})([\da-f]{4})([\da-f]{12})(?:g\d+)?)(?:_\d{8}\w*)?$/;

/** Derived from the item, so that a repeated create meets the first one instead of making a second. */
export function eventIdOf(itemId: string, attempt: number): string {
  return itemId.replaceAll('-', '') + (attempt === 0 ? '' : `g${attempt}`);
}

/** The item that an event from Google would belong to, and the id of its event or whole series. */
export function readEventId({ id, seriesId }: RemoteEvent): { itemId: string; eventId: string } | null {
  const [, eventId, ...groups] = OWN_ID.exec(seriesId ?? id) ?? [];
  return eventId ? { itemId: groups.join('-'), eventId } : null;
}

export async function loadCopies(db: Queryable, userId: string): Promise<Map<string, Copy>> {
  const copies = (await db.calendarCopy.findMany({ where: { userId } })) as Copy[];
  return new Map(copies.map((copy) => [copy.itemId, copy]));
}

export async function saveCopy(db: Queryable, copy: Copy): Promise<void> {
  await db.calendarCopy.upsert({ where: { itemId: copy.itemId }, create: copy, update: copy });
}
