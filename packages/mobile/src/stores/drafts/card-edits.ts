import { LIMITS, noTiming } from '@organizer/shared';
import { newId } from '@/lib/ids';
import type { ListTarget } from '../list-target';
import type { Draft, DraftCard } from './draft';
import { readCards } from './review';

const capitalized = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
const withoutJoiner = (text: string): string => text.replace(/^and\s+|\s+and$|,$/gi, '');

/** The words between which a card can be split. */
export function splittableWords({ type, words, title }: DraftCard): string[] {
  return (type === 'entry' ? title : (words ?? title)).split(/\s+/).filter(Boolean);
}

/** Each half is read again as if it had been said alone, so that a date goes with its own half. */
export function split(draft: Draft, card: DraftCard, wordIndex: number): DraftCard[] {
  const words = splittableWords(card);
  const halves = [words.slice(0, wordIndex), words.slice(wordIndex)].map((half) =>
    withoutJoiner(half.join(' ')),
  );
  const position = draft.text.indexOf(card.words ?? card.title);
  const at = draft.sittings.findLast(({ start }) => start <= position)?.at ?? draft.sittings[0].at;

  const pieces = halves.flatMap((text, index): DraftCard[] => {
    const retitled = { ...card, title: capitalized(text).slice(0, LIMITS.titleChars), words: null };
    if (card.type === 'entry' || (card.words === null && index === 0)) return [retitled];
    const read = readCards({ ...draft, text, pauses: [], sittings: [{ start: 0, at }], listId: null });
    if (read.length === 0) return [{ ...retitled, body: null, timing: noTiming(card.timing.zone) }];
    return read.map((piece) => ({
      ...piece,
      ...(card.type === 'task' && piece.type === 'note' && { type: 'task' }),
      list: piece.list ?? card.list,
    }));
  });
  return pieces.map((piece) => ({ ...piece, id: newId(), sources: card.sources }));
}

/** "Call Sam, about the invoice". A name keeps the capital that it was spoken with. */
function joinTitles(first: DraftCard, second: DraftCard): string {
  const lowered = second.title.charAt(0).toLowerCase() + second.title.slice(1);
  const wasLowercase = second.words?.includes(lowered.split(' ')[0] ?? '') ?? false;
  return first.title + (first.type === 'entry' ? ' and ' : ', ') + (wasLowercase ? lowered : second.title);
}

/** The card with a date gives the result its type. What does not fit the title goes into the body. */
export function merge(first: DraftCard, second: DraftCard): DraftCard {
  const title = joinTitles(first, second);
  const fits = title.length <= LIMITS.titleChars;
  const [isFirstDated, isSecondDated] = [first, second].map(
    ({ type, timing }) => type !== 'note' && timing.at !== null,
  );
  const lead = isSecondDated && !isFirstDated ? second : first;
  const leftOut = (!fits || (isFirstDated && isSecondDated)) && (second.words ?? second.title);
  const body =
    [first.body, leftOut, second.body].filter(Boolean).join('\n').slice(0, LIMITS.bodyChars) || null;
  return {
    ...lead,
    id: first.id,
    sources: [...first.sources, ...second.sources],
    words: null,
    type: lead.type === 'entry' && body !== null ? 'task' : lead.type,
    title: fits ? title : first.title,
    body,
  };
}

export const asEntry = (card: DraftCard, list: ListTarget): DraftCard => ({ ...card, type: 'entry', list });

export function asTask(card: DraftCard): DraftCard {
  return { ...card, type: 'task', list: card.type === 'entry' ? null : card.list, soundsLikeAction: false };
}

export const isActionLike = ({ type, soundsLikeAction }: DraftCard): boolean =>
  type === 'note' && soundsLikeAction;
