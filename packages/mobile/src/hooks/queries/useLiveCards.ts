import { useEffect, useMemo, useRef, useState } from 'react';
import type { Draft } from '@/stores/drafts/draft';
import { groupCards, reviewOf, type CardGroup } from '@/stores/drafts/review';

const STEADY_MS = 300;
const WORDS_OF_A_THOUGHT = 3;

/** Follows `value`, but changes only a few times a second. */
function useSteady<Value>(value: Value): Value {
  const [steady, setSteady] = useState(value);
  const changedAt = useRef(0);
  useEffect(() => {
    const wait = Math.min(STEADY_MS, changedAt.current + STEADY_MS - Date.now());
    const timer = setTimeout(
      () => {
        changedAt.current = Date.now();
        setSteady(value);
      },
      Math.max(0, wait),
    );
    return () => clearTimeout(timer);
  }, [value]);
  return steady;
}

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
