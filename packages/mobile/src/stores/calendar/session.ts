import { standingOf, useCalendar } from '../calendar.store';
import { useRecords, type RecordsState } from '../records.store';
import { useSession } from '../session.store';
import { showLinkBanner, watchCalendarBanners } from './banners';
import { CalendarConnection } from './connection';

let current: CalendarConnection | null = null;

export function calendarConnection(): CalendarConnection {
  if (!current) throw new Error('Sign in first.');
  return current;
}

/** Google is written from the server's copy, so an event counts as saved once the server has taken it. */
function hasSavedEvent({ pendingIds, tables }: RecordsState, before: RecordsState): boolean {
  if (pendingIds === before.pendingIds) return false;
  return [...before.pendingIds].some((id) => {
    const item = pendingIds.has(id) ? undefined : tables.item.get(id);
    return item !== undefined && (item.type === 'event' || item.extEventId !== null);
  });
}

/** Runs the account's calendar link until the function that it gives is called. */
export function openCalendar(userId: string): () => void {
  const connection = new CalendarConnection(userId);
  current = connection;
  const stopBanners = watchCalendarBanners(connection);
  const stopSaves = useRecords.subscribe((records, before) => {
    const view = useCalendar.getState();
    if (view.state?.link === null || !hasSavedEvent(records, before)) return;
    void connection
      .sync()
      .then(() => standingOf(useCalendar.getState()) === 'paused' && showLinkBanner(connection));
  });
  return () => {
    stopSaves();
    connection.close();
    stopBanners();
    current = null;
    if (useSession.getState().session?.profile.id !== userId) void connection.forgetToken();
  };
}
