import type { CalendarState } from '@organizer/shared';
import { create } from 'zustand';
import { googleAccess } from '@/lib/google-access';

export interface CalendarView {
  /** As the server last gave it; null until it has. */
  state: CalendarState | null;
  hasToken: boolean;
  /** Why the last attempt failed, fit to show. */
  problem: string | null;
}

export const NO_CALENDAR: CalendarView = { state: null, hasToken: false, problem: null };

export const useCalendar = create<CalendarView>(() => NO_CALENDAR);

/** 'paused' and 'elsewhere' are a sound link that this device has no token for; only the first can get one. */
export type Standing = 'unknown' | 'not-set-up' | 'off' | 'revoked' | 'paused' | 'elsewhere' | 'error' | 'on';

export function standingOf({ state, hasToken }: CalendarView): Standing {
  if (!state) return 'unknown';
  const isSetUp = googleAccess.isSetUp(state.webClientId);
  if (!isSetUp) return state.link ? 'elsewhere' : 'not-set-up';
  if (!state.link) return 'off';
  if (state.link.status === 'revoked') return 'revoked';
  if (!hasToken) return 'paused';
  return state.link.status === 'error' ? 'error' : 'on';
}
