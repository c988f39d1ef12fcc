import { derivedCardId, foldText, noTiming, type Card, type ItemType } from '@organizer/shared';
import { shallow } from 'zustand/shallow';
import { namedTarget, type ListTarget } from '../list-target';
import { selectProfile, useRecords } from '../records.store';
import type { Draft, DraftCard, Review } from './draft';
import { parseDraft } from './parse-draft';

/** The parser's cards for a draft, with the user's defaults filled in. Cards that read the same have the same id. */
export function readCards(draft: Draft): DraftCard[] {
  const records = useRecords.getState();
  const { homeZone, defaultReminderMin, actionsBecomeTasks } = selectProfile(records);
  const spokenInto = records.tables.list.get(draft.listId ?? '');
  // A list that is yet to be made must be the same one on every card that names it.
  const unmade = (draft.review?.cards ?? []).flatMap(({ list }) =>
    list && !records.tables.list.has(list.id) ? [list] : [],
  );
  const targets: ListTarget[] = spokenInto ? [spokenInto, ...unmade] : unmade;

  function targetOf({ list: name, listKind = 'general' }: Card): ListTarget | null {
    if (name === undefined) return null;
    const known = targets.find((target) => foldText(target.name) === foldText(name));
    const target = known ?? namedTarget(records.tables, name, listKind);
    if (!known) targets.push(target);
    return { id: target.id, name: target.name, kind: target.kind };
  }

  const readings = new Map<string, number>();
  return parseDraft(draft).map((card) => {
    const { span, type, title, body = null, at = null, until = null, repeat = null, zone = homeZone } = card;
    const reading = JSON.stringify([type, title, body, at, until, repeat, card.list, card.remindMin]);
    readings.set(reading, (readings.get(reading) ?? 0) + 1);
    const id = derivedCardId(draft.id, `${readings.get(reading)}${reading}`);
    const soundsLikeAction = card.suggest === 'task';
    const remindMin = card.remindMin ?? defaultReminderMin;
    return {
      id,
      sources: [id],
      words: draft.text.slice(span.start, span.end).trim(),
      type: soundsLikeAction && actionsBecomeTasks ? 'task' : type,
      title,
      body,
      timing: at === null ? noTiming(homeZone) : { at, until, zone, repeat, remindMin, keepReminding: false },
      list: targetOf(card),
      soundsLikeAction: soundsLikeAction && !actionsBecomeTasks,
      mayMeanToday: card.ask === 'tomorrow',
      keepsPastDate: false,
    };
  });
}

// By the draft's sittings, which stay the same while it is spoken into, and go when it goes.
const lastReadings = new WeakMap<Draft['sittings'], { inputs: unknown[]; cards: DraftCard[] }>();

/** Live cards, Review, Save all and the reminders share one reading. A card that reads as before keeps its identity. */
function readOnce(draft: Draft): DraftCard[] {
  const { tables } = useRecords.getState();
  const { id, text, pauses, listId, review, sittings } = draft;
  const inputs = [id, text, pauses, listId, review, tables.list, tables.entry, tables.profile];
  const last = lastReadings.get(sittings);
  if (last && shallow(last.inputs, inputs)) return last.cards;
  const cards = readCards(draft).map((card, index) => {
    const before = last?.cards[index];
    return before?.id === card.id && JSON.stringify(before) === JSON.stringify(card) ? before : card;
  });
  lastReadings.set(sittings, { inputs, cards });
  return cards;
}

/** The draft's cards. Where the text still reads as it did, the user's edits stand in for the parser's card. */
export function reviewOf(draft: Draft): Review {
  const { text, review } = draft;
  if (review?.text === text) return review;
  const parsed = readOnce(draft);
  if (!review) return { text, parsedIds: parsed.map(({ id }) => id), cards: parsed };
  const editsOf = (card: DraftCard): DraftCard[] =>
    review.parsedIds.includes(card.id)
      ? review.cards.filter(({ sources }) => sources.includes(card.id))
      : [card];
  return { text, parsedIds: parsed.map(({ id }) => id), cards: [...new Set(parsed.flatMap(editsOf))] };
}

export type CardGroup = { item: DraftCard; type: ItemType } | { list: ListTarget; entries: DraftCard[] };

/** Entries for one list come together where the first of them was spoken. */
export function groupCards(cards: DraftCard[]): CardGroup[] {
  const groups = new Map<string, CardGroup>();
  for (const card of cards) {
    const { id, type, list } = card;
    const group = groups.get(list?.id ?? '');
    if (type !== 'entry') groups.set(id, { item: card, type });
    else if (group && 'entries' in group) group.entries.push(card);
    else if (list) groups.set(list.id, { list, entries: [card] });
  }
  return [...groups.values()];
}
