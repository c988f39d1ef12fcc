import { create } from 'zustand';
import type { Alarm } from './types';

/** The alarms that have rung inside the page, oldest first. On a phone the system shows them, and this stays empty. */
export const useRinging = create<{ alarms: Alarm[] }>(() => ({ alarms: [] }));
