import { repeatParts } from '@organizer/shared';

const UNITS: Partial<Record<string, string>> = {
  MINUTELY: 'minute',
  HOURLY: 'hour',
  DAILY: 'day',
  WEEKLY: 'week',
  MONTHLY: 'month',
  YEARLY: 'year',
};
const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const DAY_SETS: Partial<Record<string, string>> = {
  'Mon, Tue, Wed, Thu, Fri': 'weekday',
  'Sat, Sun': 'weekend',
};
const PLACES: Partial<Record<string, string>> = {
  1: 'first',
  2: 'second',
  3: 'third',
  4: 'fourth',
  '-1': 'last',
};

/** "Monday", "weekday" or "Mon, Thu". */
function nameWeekdays(byDay: string): string {
  const names = WEEKDAYS.filter((name) => byDay.includes(name.slice(0, 2).toUpperCase()));
  const short = names.map((name) => name.slice(0, 3)).join(', ');
  return names.length === 1 ? names.join() : (DAY_SETS[short] ?? short);
}

function nameMonthDay(day: string): string {
  if (day === '-1') return 'last day';
  return day + (/^1\d$/.test(day) ? 'th' : (['th', 'st', 'nd', 'rd'][Number(day) % 10] ?? 'th'));
}

/** "Every day", "Every Monday", "Every 2 weeks on Mon, Thu", "Every month on the last Friday, 6 times". */
export function formatRepeat(repeat: string): string {
  const { FREQ = '', INTERVAL = '1', BYDAY, BYMONTHDAY, BYSETPOS, COUNT } = repeatParts(repeat);
  const unit = UNITS[FREQ];
  if (unit === undefined) return 'Repeats';
  const every = INTERVAL === '1' ? `Every ${unit}` : `Every ${INTERVAL} ${unit}s`;
  const times = COUNT === undefined || COUNT === '1' ? '' : `, ${COUNT} times`;
  if (BYDAY !== undefined) {
    const place = PLACES[BYSETPOS ?? Number.parseInt(BYDAY, 10)];
    const days = nameWeekdays(BYDAY);
    if (place) return `${every} on the ${place} ${days}${times}`;
    const isEachWeek = INTERVAL === '1' && (unit === 'week' || unit === 'day');
    if (isEachWeek) return `Every ${days}${times}`;
    return `${every} on ${days.startsWith('week') ? `${days}s` : days}${times}`;
  }
  if (BYMONTHDAY === undefined || unit !== 'month') return every + times;
  return `${every} on the ${BYMONTHDAY.split(',').map(nameMonthDay).join(' and ')}${times}`;
}
