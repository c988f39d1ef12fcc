import { MINUTE_MS } from '@organizer/shared';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { calendarConnection, openCalendar } from '@/stores/calendar/session';
import { useProfile } from './queries/useProfile';
import { useForeground } from './useForeground';

const SYNC_EVERY_MS = 15 * MINUTE_MS;

const sync = (): void => void calendarConnection().sync();

/** Syncs with Google Calendar on opening the app, on saving an event, and at intervals in the foreground. */
export function useCalendarSync(): void {
  const { id } = useProfile();
  useEffect(() => openCalendar(id), [id]);
  useForeground(sync);
  useEffect(() => {
    const timer = setInterval(() => AppState.currentState !== 'background' && sync(), SYNC_EVERY_MS);
    return () => clearInterval(timer);
  }, []);
}
