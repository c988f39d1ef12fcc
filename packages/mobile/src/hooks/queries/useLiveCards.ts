import { useMemo } from 'react';
import type { Draft } from '@/stores/drafts/draft';
import { groupCards, reviewOf, type CardGroup } from '@/stores/drafts/review';
import { useSteady } from '../useSteady';

const WORDS_OF_A_THOUGHT = 3;

/** The cards so far. The first word or two of a thought make no card yet, since it would only turn into another. */
export function useLiveCards(draft: Draft | undefined, isMidSentence: boolean): CardGroup[] {
  const steady = useSteady(useMemo(() => ({ draft, isMidSentence }), [draft, isMidSentence]));
  return useMemo(() => {
    const cards = steady.draft ? reviewOf(steady.draft).cards : [];
    const last = cards.at(-1);
    const isJustBegun =
      steady.isMidSentence && last?.type === 'note' && last.title.split(' ').length < WORDS_OF_A_THOUGHT;
    return groupCards(isJustBegun ? cards.slice(0, -1) : cards);
  }, [steady]);
}
