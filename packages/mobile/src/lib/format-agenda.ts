import type { AgendaEntry } from '@organizer/shared';
import { formatRepeat } from './format-repeat';
import { formatClockRange } from './format-schedule';
import { formatClock } from './format-time';

function formatHours({ from, to, part, occurrence }: AgendaEntry): string | false {
  if (from === null) return to === null ? occurrence.until !== null && 'All day' : `Until ${formatClock(to)}`;
  if (to !== null) return formatClockRange(from, to);
  return part ? `From ${formatClock(from)}` : formatClock(from);
}

/** An agenda row's second line: "2–3 PM · Every Monday", "All day · Day 2 of 3" or "9–10 AM · Google, read-only". */
export function formatAgendaEntry(entry: AgendaEntry): string {
  const { part, occurrence, kind } = entry;
  return [
    formatHours(entry),
    part && `Day ${part.number} of ${part.of}`,
    occurrence.repeat && formatRepeat(occurrence.repeat),
    kind === 'imported' && 'Google, read-only',
  ]
    .filter(Boolean)
    .join(' · ');
}
