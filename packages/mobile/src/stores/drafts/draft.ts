import { LIMITS, MINUTE_MS, type ItemType, type Timing } from '@organizer/shared';
import type { Words } from '@/lib/transcriber/transcriber';
import type { ListTarget } from '../list-target';

/** A stretch of the text that was said in one go; its "tomorrow" counts from `at`. */
interface Sitting {
  start: number;
  at: string;
}

export interface DraftCard {
  /** Becomes the item's id. */
  id: string;
  /** The ids of the parser's cards that this one came from. */
  sources: string[];
  /** What was said, for as long as the card still matches it. */
  words: string | null;
  type: ItemType | 'entry';
  title: string;
  body: string | null;
  timing: Timing;
  list: ListTarget | null;
  soundsLikeAction: boolean;
  /** "Tomorrow" was said in the small hours. */
  mayMeanToday: boolean;
  /** The user has said that a date in the past is right. */
  keepsPastDate: boolean;
}

/** The cards as the user has edited them. */
export interface Review {
  /** The text that they were read from. */
  text: string;
  /** Every card that the parser found in it, so that a deleted one stays deleted. */
  parsedIds: string[];
  cards: DraftCard[];
}

/** Words that have not been through Review yet. They stay on this device. */
export interface Draft {
  /** Becomes the id of the Capture, which is how a draft is known to be saved. */
  id: string;
  text: string;
  pauses: number[];
  sittings: [Sitting, ...Sitting[]];
  durationSec: number;
  /** The list that the mic was tapped in. */
  listId: string | null;
  /** Recordings made while no recogniser could run. */
  clips: string[];
  review: Review | null;
}

export function emptyDraft(id: string, listId: string | null, now: number): Draft {
  const sittings: Draft['sittings'] = [{ start: 0, at: new Date(now).toISOString() }];
  return { id, text: '', pauses: [], sittings, durationSec: 0, listId, clips: [], review: null };
}

export const isBlank = ({ text, clips }: Draft): boolean => text.trim() === '' && clips.length === 0;

export const isTooLong = ({ text }: Draft): boolean => text.length > LIMITS.transcriptChars;

/** Words added at the end from now on were said at `now`. */
export function resumed(draft: Draft, now: number): Draft {
  const { text, sittings } = draft;
  const latest = sittings.at(-1) ?? sittings[0];
  if (now - Date.parse(latest.at) < MINUTE_MS) return draft;
  return { ...draft, sittings: [...sittings, { start: text.length, at: new Date(now).toISOString() }] };
}

/** `base` is the draft as it was when the recording began. */
export function withSpoken(base: Draft, { text, pauses }: Words): Pick<Draft, 'text' | 'pauses'> {
  const lead = base.text === '' || text === '' ? base.text : `${base.text}\n`;
  return { text: lead + text, pauses: [...base.pauses, ...pauses.map((offset) => offset + lead.length)] };
}

/** The text was edited by hand: the marks on either side of the edit stay with their words. */
export function withText(draft: Draft, text: string): Draft {
  const before = draft.text;
  const shortest = Math.min(before.length, text.length);
  let head = 0;
  while (head < shortest && before[head] === text[head]) head++;
  let tail = 0;
  while (tail < shortest - head && before.at(-1 - tail) === text.at(-1 - tail)) tail++;
  const isReplaced = (offset: number): boolean => offset > head && offset < before.length - tail;
  const moved = (offset: number): number =>
    offset <= head ? offset : Math.max(head, offset + text.length - before.length);
  const [first, ...later] = draft.sittings;
  return {
    ...draft,
    text,
    pauses: draft.pauses.filter((offset) => !isReplaced(offset)).map(moved),
    sittings: [first, ...later.map((sitting) => ({ ...sitting, start: moved(sitting.start) }))],
  };
}
