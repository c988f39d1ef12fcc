import type { CalendarChoice, CalendarLink } from '@organizer/shared';
import { standingOf, useCalendar, type Standing } from '@/stores/calendar.store';
import { connectAndTell } from '@/stores/calendar/banners';
import { calendarConnection } from '@/stores/calendar/session';

export type { Standing };

const ACTIONS = {
  /** Says by itself how it went. */
  connect: (): Promise<void> => connectAndTell(calendarConnection()),
  sync: (): Promise<boolean> => calendarConnection().sync(),
  choices: (): Promise<CalendarChoice[]> => calendarConnection().choices(),
  choose: (calendarId: string): Promise<void> => calendarConnection().choose(calendarId),
  disconnect: (): Promise<void> => calendarConnection().disconnect(),
};

type GoogleCalendar = typeof ACTIONS & {
  standing: Standing;
  link: CalendarLink | null;
  problem: string | null;
};

export function useGoogleCalendar(): GoogleCalendar {
  const view = useCalendar();
  return { ...ACTIONS, standing: standingOf(view), link: view.state?.link ?? null, problem: view.problem };
}
