import type { ItemType, Timing } from '@organizer/shared';
import { useMemo } from 'react';
import { changeDraft, findDraft } from '@/stores/drafts.store';
import { asEntry, asTask, isActionLike, merge, split } from '@/stores/drafts/card-edits';
import type { Draft, DraftCard } from '@/stores/drafts/draft';
import { reviewOf } from '@/stores/drafts/review';
import type { ListTarget } from '@/stores/list-target';
import { say } from '@/stores/notice.store';

export interface CardActions {
  setTitle: (card: DraftCard, title: string) => void;
  setTiming: (card: DraftCard, timing: Timing) => void;
  keepDate: (card: DraftCard) => void;
  setType: (card: DraftCard, type: ItemType) => void;
  setList: (card: DraftCard, list: ListTarget | null) => void;
  makeEntries: (cards: DraftCard[], list: ListTarget) => void;
  makeTasks: (cards: DraftCard[]) => void;
  /** Every note that sounds like an action. */
  makeActionsTasks: () => void;
  split: (card: DraftCard, wordIndex: number) => void;
  merge: (first: DraftCard, second: DraftCard) => void;
  remove: (cards: DraftCard[]) => void;
}

type Replacer = (card: DraftCard, draft: Draft) => DraftCard | DraftCard[];

function createActions(draftId: string): CardActions {
  function changeCards(change: (cards: DraftCard[], draft: Draft) => DraftCard[]): void {
    changeDraft(draftId, (draft) => {
      const review = reviewOf(draft);
      return { ...draft, review: { ...review, cards: change(review.cards, draft) } };
    });
  }

  /** With a message it can be undone, which leaves later edits to other cards alone. */
  function replace(targets: DraftCard[], replacer: Replacer, message?: string): void {
    const ids = new Set(targets.map(({ id }) => id));
    let undo = (cards: DraftCard[]): DraftCard[] => cards;
    changeCards((before, draft) => {
      const after = before.flatMap((card) => (ids.has(card.id) ? replacer(card, draft) : card));
      const known = new Set([...before, ...after].map(({ id }) => id));
      undo = (now) => [
        ...before.flatMap((card) => (ids.has(card.id) ? card : (now.find(({ id }) => id === card.id) ?? []))),
        ...now.filter(({ id }) => !known.has(id)),
      ];
      return after;
    });
    if (message !== undefined) say(message, () => changeCards(undo));
  }

  function makeEntries(cards: DraftCard[], list: ListTarget): void {
    const losesDetail = cards.some(
      ({ type, timing, body }) => type !== 'entry' && (timing.at ?? body) !== null,
    );
    replace(
      cards,
      (card) => asEntry(card, list),
      `Moved to ${list.name}${losesDetail ? ', which keeps only the title' : ''}`,
    );
  }

  function makeTasks(cards: DraftCard[]): void {
    replace(cards, asTask, cards.length === 1 ? 'Changed to task' : `${cards.length} changed to tasks`);
  }

  return {
    setTitle: (target, title) => replace([target], (card) => ({ ...card, title, words: null })),
    setTiming: (target, timing) =>
      replace([target], (card) => ({ ...card, timing, words: null, mayMeanToday: false })),
    keepDate: (target) =>
      replace([target], (card) => ({ ...card, mayMeanToday: false, keepsPastDate: !card.mayMeanToday })),
    setType: (target, type) =>
      replace([target], (card) => ({ ...card, type, soundsLikeAction: false }), `Changed to ${type}`),
    setList(target, list) {
      // An entry is only its text, so anything with a date or a body stays an item, filed under the list.
      const isPlainTask = target.type === 'task' && target.timing.at === null && target.body === null;
      if (list && isPlainTask) makeEntries([target], list);
      else replace([target], (card) => ({ ...card, list }));
    },
    makeEntries,
    makeTasks,
    makeActionsTasks() {
      const draft = findDraft(draftId);
      if (draft) makeTasks(reviewOf(draft).cards.filter(isActionLike));
    },
    split: (target, wordIndex) => replace([target], (card, draft) => split(draft, card, wordIndex), 'Split'),
    merge: (first, second) =>
      replace([first, second], (card) => (card.id === first.id ? merge(card, second) : []), 'Merged'),
    remove: (cards) =>
      replace(
        cards,
        () => [],
        cards.length === 1 ? `Deleted "${cards[0]?.title}"` : `Deleted ${cards.length} entries`,
      ),
  };
}

/** What the user can do to the cards in Review. Every change is stored with the draft at once. */
export function useCardActions(draftId: string): CardActions {
  return useMemo(() => createActions(draftId), [draftId]);
}
