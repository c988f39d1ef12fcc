import { messageOf } from '@/lib/failure';
import { hideBanner, showBanner } from '../banner.store';
import { standingOf, useCalendar, type Standing } from '../calendar.store';
import { edit } from '../changes';
import { say } from '../notice.store';
import { commit, useRecords } from '../records.store';
import type { CalendarConnection } from './connection';

const LINK_BANNER = 'calendar-link';
const REMOVED_BANNER = 'calendar-removed';

const LINK_TROUBLES: Partial<Record<Standing, { message: string; label: string }>> = {
  revoked: {
    message: 'Google Calendar no longer gives access, so your events are not syncing.',
    label: 'Reconnect',
  },
  error: {
    message: "The chosen Google calendar can't be reached, so your events are not syncing.",
    label: 'Reconnect',
  },
  paused: { message: 'Saved. Sign in to Google to send this to your calendar.', label: 'Sign in to Google' },
};

const sayFailure = (failure: unknown): void => say(messageOf(failure));

export function connectAndTell(connection: CalendarConnection): Promise<void> {
  return connection
    .connect()
    .then((isConnected) => void (isConnected && say('Google Calendar is connected')), sayFailure);
}

export function showLinkBanner(connection: CalendarConnection): void {
  const trouble = LINK_TROUBLES[standingOf(useCalendar.getState())];
  if (!trouble) return;
  const action = { label: trouble.label, run: () => connectAndTell(connection) };
  showBanner({ id: LINK_BANNER, message: trouble.message, action });
}

/** Asks about one event at a time, and deletes nothing until the user says so. */
function askAboutRemoved(connection: CalendarConnection): void {
  const { item: items } = useRecords.getState().tables;
  const removedIds = useCalendar.getState().state?.removedItemIds ?? [];
  const item = removedIds.map((id) => items.get(id)).find((each) => each?.deletedAt === null);
  if (!item) return hideBanner(REMOVED_BANNER);
  const keep = (): Promise<void> => connection.keep(item.id).catch(sayFailure);
  const remove = (): void => {
    void commit([edit('item', item.id, { deleted: true })]);
    say('Deleted', () => commit([edit('item', item.id, { deleted: false })]));
  };
  showBanner({
    id: REMOVED_BANNER,
    message: `“${item.title}” was deleted in Google Calendar. Delete it here too?`,
    action: { label: 'Delete it', run: remove },
    otherAction: { label: 'Keep it', run: keep },
    onDismiss: keep,
  });
}

/** Keeps the banners in step with the link, until the function that it gives is called. */
export function watchCalendarBanners(connection: CalendarConnection): () => void {
  const stops = [
    useCalendar.subscribe((view, before) => {
      if (view.state !== before.state) askAboutRemoved(connection);
      const standing = standingOf(view);
      if (standing === standingOf(before)) return;
      hideBanner(LINK_BANNER);
      // A browser is paused after every reload, which is worth a banner only once an event is waiting.
      if (standing !== 'paused') showLinkBanner(connection);
    }),
    useRecords.subscribe(({ tables }, before) => {
      const removedIds = useCalendar.getState().state?.removedItemIds ?? [];
      if (removedIds.some((id) => tables.item.get(id) !== before.tables.item.get(id)))
        askAboutRemoved(connection);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
