import type { Item } from '@organizer/shared';
import type { Period, RemoteCalendars } from './calendar-provider';
import { contentOf } from './event-content';

/** What both halves of one sync work with. */
export interface SyncRun {
  userId: string;
  calendarId: string;
  remote: RemoteCalendars;
  /** The days whose events are imported. Nothing that ended before them is sent. */
  period: Period;
}

/** Whether the item is an event that is not long over. */
export function isCurrent(item: Item, period: Period): boolean {
  const content = contentOf(item);
  return content !== null && (content.repeat !== null || content.times.endAt >= period.from);
}
