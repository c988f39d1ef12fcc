import { addDaysTo, dayOfMoment, daysBetween, isWholeDay, toWall, type Timing } from '@organizer/shared';
import { formatLongWeekday } from '@/lib/format-time';
import { isDated, withDay } from '@/lib/timing-edits';
import type { DraftCard } from './draft';

const DAYS_PER_WEEK = 7;

export interface DateQuestion {
  text: string;
  answers: { label: string; timing: Timing }[];
}

function nextYear(day: string, today: string): string {
  const inYear = (year: number): string => new Date(`${year}${day.slice(4)}`).toISOString().slice(0, 10);
  const year = Number(today.slice(0, 4));
  return inYear(year) > today ? inYear(year) : inYear(year + 1);
}

/** What is worth asking about a card's date at `now`. No answer leaves the date as it was spoken. */
export function dateQuestion(card: DraftCard, now: number): DateQuestion | null {
  const { timing, type } = card;
  if (type === 'note' || type === 'entry' || !isDated(timing)) return null;
  const day = dayOfMoment(timing.at, timing.zone);
  const today = toWall(now, timing.zone).day;
  const answer = (label: string, chosen: string): DateQuestion['answers'][number] => ({
    label,
    timing: withDay(timing, chosen),
  });
  const isPast = ({ at }: Timing): boolean =>
    at !== null && (isWholeDay(at) ? at < today : Date.parse(at) < now);

  if (card.mayMeanToday && daysBetween(today, day) === 1 && !isPast(withDay(timing, today))) {
    return { text: 'Later today?', answers: [answer('Yes, today', today)] };
  }
  if (card.keepsPastDate || timing.repeat !== null || !isPast(timing)) return null;
  const daysAgo = daysBetween(day, today);
  if (daysAgo >= DAYS_PER_WEEK) {
    return { text: 'Did you mean next year?', answers: [answer('Yes', nextYear(day, today))] };
  }
  return {
    text: `Did you mean next ${formatLongWeekday(day)}?`,
    answers: [
      answer('Yes', addDaysTo(day, DAYS_PER_WEEK)),
      ...(daysAgo === 0 ? [answer('Tomorrow', addDaysTo(day, 1))] : []),
    ],
  };
}
