import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Draft, DraftCard } from '@/stores/drafts/draft';
import { dateQuestion, type DateQuestion } from '@/stores/drafts/question';
import { groupCards, reviewOf, type CardGroup } from '@/stores/drafts/review';
import type { ListTarget } from '@/stores/list-target';
import { entriesOf, isOpen, keyOf } from '@/stores/lists/things';
import { useRecords } from '@/stores/records.store';
import { useNow } from '../useNow';

export { isActionLike, splittableWords } from '@/stores/drafts/card-edits';

export function useReview(draft: Draft): { cards: DraftCard[]; groups: CardGroup[] } {
  const { cards } = useMemo(() => reviewOf(draft), [draft]);
  return useMemo(() => ({ cards, groups: groupCards(cards) }), [cards]);
}

export function useDateQuestion(card: DraftCard): DateQuestion | null {
  return dateQuestion(card, useNow());
}

/** For each entry, whether the list has that thing open already. */
export function useAlreadyListed(list: ListTarget, entries: DraftCard[]): boolean[] {
  return useRecords(
    useShallow(({ tables }) => {
      const isListThere = tables.list.get(list.id)?.deletedAt === null;
      const open = isListThere ? entriesOf(tables.entry, list.id).filter(isOpen) : [];
      const keys = new Set(open.map(({ text }) => keyOf(text)));
      return entries.map(({ title }) => keys.has(keyOf(title)));
    }),
  );
}
