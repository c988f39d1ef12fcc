import type { Card } from '../schemas/card.schema';
import { LIMITS } from '../schemas/limits';
import { DEFAULT_EVENT_MINUTES } from '../rules/schedule';
import { isWholeDay, MINUTE_MS, toWall, type WallTime } from '../time/wall-clock';
import type { ListRef } from './thoughts/destination';
import { groceriesIn } from './thoughts/groceries';
import { namesOccasion } from './thoughts/occasions';
import { spanOf, type Thought } from './thoughts/thought';
import { fitTitle, sentenceCase, textOf } from './title';
import { EVENING_WORDS, MORNING_WORDS } from './vocabulary/events';
import type { Leaning } from './when/resolve-clock';
import { resolveWhen, type Setting, type Timing } from './when/resolve';
import { isDate } from './when/when';
import type { Token } from './words/token';
import { Words } from './words/words';

/** The title and body of a card; what the title cannot hold goes into the body. */
export function wording(text: string, detail = ''): Pick<Card, 'title' | 'body'> {
  const { title, overflow } = fitTitle(sentenceCase(text));
  const body = [overflow, sentenceCase(detail)].filter(Boolean).join(' ').slice(0, LIMITS.bodyChars);
  return body ? { title, body } : { title };
}

function entryCards({ things = [], detail }: Thought, { name, kind }: ListRef): Card[] {
  const isGrocery = (thing: Token[]): boolean => groceriesIn(thing).some(({ isKnown }) => isKnown);
  const listKind = kind ?? (things.every(isGrocery) ? 'grocery' : 'general');
  const list = name
    .slice(0, LIMITS.listNameChars)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
  return things.map((thing, index) => ({
    type: 'entry',
    ...wording(textOf(thing), index === things.length - 1 ? textOf(detail) : ''),
    list,
    listKind,
    span: spanOf(thing),
  }));
}

function leaningOf(words: Token[]): Leaning {
  if (words.some(({ word }) => MORNING_WORDS.has(word))) return 'am';
  return words.some(({ word }) => EVENING_WORDS.has(word)) ? 'pm' : undefined;
}

function remindMinutes(
  { when, ringsAt, intent }: Thought,
  { at }: Timing,
  setting: Setting,
): number | undefined {
  if (when?.leadMinutes !== undefined) return Math.min(when.leadMinutes, LIMITS.reminderMin);
  if (isWholeDay(at) || intent !== 'reminder') return undefined;
  const after = { ...toWall(Date.parse(at), setting.zone), minutes: 0 };
  const ring = ringsAt && resolveWhen(ringsAt, setting, { leaning: undefined, after })[0]?.at;
  const early = ring && !isWholeDay(ring) ? Math.round((Date.parse(at) - Date.parse(ring)) / MINUTE_MS) : 0;
  return Math.min(Math.max(early, 0), LIMITS.reminderMin);
}

function datedCard(thought: Thought, timing: Timing, setting: Setting): Card {
  const { words, shape, intent, detail, span } = thought;
  const isEvent =
    intent === 'calendar' ||
    namesOccasion(new Words(words), shape) ||
    (timing.until !== undefined && shape !== 'action');
  const usualEnd =
    isEvent && !isWholeDay(timing.at)
      ? new Date(Date.parse(timing.at) + DEFAULT_EVENT_MINUTES * MINUTE_MS).toISOString()
      : undefined;
  const fields = {
    ...timing,
    until: timing.until ?? usualEnd,
    remindMin: remindMinutes(thought, timing, setting),
  };
  return {
    type: isEvent ? 'event' : 'task',
    ...wording(textOf(words) || (intent === 'calendar' ? 'Event' : 'Reminder'), textOf(detail)),
    ...Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)),
    span,
  };
}

function undatedCard({ words, shape, intent, when, detail, span }: Thought, transcript: string): Card {
  // A date that no calendar has, such as 30 February, stays in the words.
  const text =
    when && isDate(when)
      ? transcript.slice(span.start, span.end).replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
      : textOf(words);
  if (intent && intent !== 'note') return { type: 'task', ...wording(text, textOf(detail)), span };
  return {
    type: 'note',
    ...wording(text, textOf(detail)),
    ...(shape === 'action' && { suggest: 'task' }),
    span,
  };
}

/** Gives each thought its type and its place on the calendar. */
export function toCards(
  thoughts: Thought[],
  transcript: string,
  setting: Setting,
  groceries: ListRef,
): Card[] {
  const starts = new Map<Thought | undefined, WallTime>();
  return thoughts.flatMap((thought) => {
    if (thought.things) return entryCards(thought, thought.list ?? groceries);
    const { when, words, follows } = thought;
    const timings =
      when && isDate(when)
        ? resolveWhen(when, setting, { leaning: leaningOf(words), after: starts.get(follows) })
        : [];
    const at = timings[0]?.at;
    if (!at) return [undatedCard(thought, transcript)];
    starts.set(thought, isWholeDay(at) ? { day: at, minutes: 0 } : toWall(Date.parse(at), setting.zone));
    return timings.map((timing) => datedCard(thought, timing, setting));
  });
}
