import { AISLE_LABELS, type Entry } from '@organizer/shared';
import type { Arrangement } from '@/stores/lists/arrangement';
import { moved } from '@/stores/lists/order';

/** The dragged card is the first on the screen, so its places are also the indexes of its lines. */
export interface Drag {
  card: Entry[];
  from: number;
  to: number;
}

export interface EntryLine {
  type: 'entry';
  key: string;
  /** As it was when the row was placed; the row keeps the height that this gave it. */
  placed: Entry;
  isFirst: boolean;
  isLast: boolean;
  /** 'lifted' while it is being dragged. */
  drag?: 'movable' | 'lifted';
}

/** One line of the screen, for a list that recycles its rows. */
export type Line =
  | EntryLine
  | { type: 'heading'; key: string; title: string }
  | { type: 'item'; key: string; isFirst: boolean; isLast: boolean }
  | { type: 'finish'; key: string }
  | { type: 'basket'; key: string };

const heading = (title: string): Line => ({ type: 'heading', key: title, title });

const cardLines = (card: Entry[]): EntryLine[] =>
  card.map((placed, place) => ({
    type: 'entry',
    key: placed.id,
    placed,
    isFirst: place === 0,
    isLast: place === card.length - 1,
  }));

/** The entries whose order is the user's to change; none on a list that goes by aisle. */
export const movableEntries = ({ groups }: Arrangement): Entry[] =>
  groups.find(({ aisle }) => aisle === null)?.entries ?? [];

function movableLines(card: Entry[], drag: Drag | null): EntryLine[] {
  return cardLines(drag ? moved(card, drag.from, drag.to) : card).map((line, place) => ({
    ...line,
    drag: place === drag?.to ? 'lifted' : 'movable',
  }));
}

/** Arrivals come last of all, so that they push nothing down. */
export function linesOf(
  { groups, basket, isBasketOpen, itemIds, arrivals }: Arrangement,
  drag: Drag | null,
): Line[] {
  const lines = groups.flatMap(({ aisle, entries }): Line[] =>
    aisle ? [heading(AISLE_LABELS[aisle]), ...cardLines(entries)] : movableLines(entries, drag),
  );
  if (basket.length > 0 && groups.length === 0) lines.push({ type: 'finish', key: 'finish' });
  if (basket.length > 0)
    lines.push({ type: 'basket', key: 'basket' }, ...cardLines(isBasketOpen ? basket : []));
  if (itemIds.length > 0) lines.push(heading('Only you see these'));
  itemIds.forEach((key, place) =>
    lines.push({ type: 'item', key, isFirst: place === 0, isLast: place === itemIds.length - 1 }),
  );
  if (arrivals.length > 0) lines.push(heading('Just added'), ...cardLines(arrivals));
  return lines;
}
