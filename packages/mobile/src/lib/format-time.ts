import { daysBetween, MINUTE_MS } from '@organizer/shared';
import { deviceLocale } from './device';

const STYLES = {
  clock: { hour: 'numeric', minute: '2-digit' },
  weekday: { weekday: 'short' },
  longWeekday: { weekday: 'long' },
  date: { weekday: 'short', month: 'short', day: 'numeric' },
  dateWithYear: { month: 'short', day: 'numeric', year: 'numeric' },
  longDate: { weekday: 'long', month: 'long', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type Style = keyof typeof STYLES;

// Formatters are slow to make on phones. They are handed wall times as UTC, so no zone shifts them.
const formatters = new Map<Style, Intl.DateTimeFormat>();

function format(style: Style, wallAsUtc: number): string {
  const formatter =
    formatters.get(style) ?? new Intl.DateTimeFormat(deviceLocale(), { ...STYLES[style], timeZone: 'UTC' });
  formatters.set(style, formatter);
  return formatter.format(wallAsUtc);
}

/** "2:00 PM" or "14:00", by the device's locale. */
export const formatClock = (minutes: number): string => format('clock', minutes * MINUTE_MS);

/** "Monday, January 4" */
export const formatLongDate = (day: string): string => format('longDate', Date.parse(day));

/** "Thu, Jan 7", or "Jan 7, 2028" in another year. */
export function formatDate(day: string, today: string): string {
  return format(day.slice(0, 4) === today.slice(0, 4) ? 'date' : 'dateWithYear', Date.parse(day));
}

/** The shortest name that is still clear: "Today", "Tomorrow", "Thu", else the date. */
export function formatNearDay(day: string, today: string): string {
  const ahead = daysBetween(today, day);
  const named = ['Yesterday', 'Today', 'Tomorrow'][ahead + 1];
  return named ?? (ahead > 0 && ahead < 7 ? format('weekday', Date.parse(day)) : formatDate(day, today));
}

/** "Thu" */
export const formatWeekday = (day: string): string => format('weekday', Date.parse(day));

/** "Thu, Jan 7 to Wed, Jan 13", or the one date when both are the same. */
export function formatDateRange(first: string, last: string, today: string): string {
  return [...new Set([first, last])].map((day) => formatDate(day, today)).join(' to ');
}

/** "Thursday" */
export const formatLongWeekday = (day: string): string => format('longWeekday', Date.parse(day));

/** "1:05" */
export function formatSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;
}
