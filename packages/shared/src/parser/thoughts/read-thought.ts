import { CONDITION } from '../clauses/open-clause';
import { opensRequest } from '../clauses/openings';
import { startsAction, startsStatement } from '../clauses/shape';
import {
  AN_ITEM,
  BEING_ADDED,
  DESTINATION,
  LIST_AFTERTHOUGHT,
  LIST_QUESTION,
} from '../vocabulary/destinations';
import { ADDING, SIGN_OFF } from '../vocabulary/lead-ins';
import { MUSING } from '../vocabulary/revisions';
import { PLAIN_VERBS } from '../vocabulary/verbs';
import { phrase, type Phrase } from '../words/phrase';
import { Gap, type Token } from '../words/token';
import { isDangling, isFinite, isPastTense } from '../words/word-kind';
import { Words } from '../words/words';
import { pickDate } from './dates';
import { findDestination, headingAt, type Place } from './destination';
import { shoppingAt } from './groceries';
import { splitLeadIn, strongerIntent } from './lead-in';
import { listFor, thingsFor, type Lists } from './listing';
import { namesOccasion } from './occasions';
import { spanOf, type Intent, type Thought } from './thought';
import { trimTitle } from './trim-title';

const INTENT_OF_PLACE: Partial<Record<string, Intent>> = {
  calendar: 'calendar',
  chores: 'todo',
  notes: 'note',
};
const PRONOUN_ONLY = phrase(
  '((i|we)? (need|want))? (it|that|this|them|those|these|some|one|more|some more) $',
);

export const withoutDates = (words: Words): Words =>
  words.tokens.some(({ when }) => when) ? new Words(words.tokens.filter(({ when }) => !when)) : words;

/** Leaves out the words before `end`, apart from the dates among them. */
const dropOpening = (words: Words, end: number): Words =>
  end === 0 ? words : new Words(words.tokens.filter(({ when }, index) => index >= end || when));

function dropEnding(words: Words, ending: Phrase): Words {
  const match = words.find(ending);
  return match && match.start > 0 ? words.slice(0, match.start) : words;
}

/** "When I get home, remind me to call" becomes "remind me to call when I get home". */
function conditionLast(words: Words): Words {
  const { end: from } = splitLeadIn(words);
  if (!words.has(CONDITION, from) || words.find(DESTINATION)) return words;
  const main = words.tokens.findIndex(
    ({ word, gap }, at) =>
      at > from + 1 &&
      ((/^(i|we|remind|don't|remember)$/.test(word) && at > from + 2 && opensRequest(words, at)) ||
        ((gap >= Gap.Comma ||
          (at > from + 2 &&
            /^(the|my)$/.test(words.word(at + 1)) &&
            PLAIN_VERBS.has(word) &&
            !isDangling(words.word(at - 1)))) &&
          startsAction(words, at)) ||
        (from > 0 &&
          words.word(at - 1) === 'to' &&
          at > from + 2 &&
          !/^(go|get|going|back|head|come|drive)$/.test(words.word(at - 2)) &&
          startsAction(words, at))),
  );
  if (main < 0) return words;
  const condition = words.tokens.slice(from, main - Number(words.word(main - 1) === 'to'));
  const moved = condition.map((token, index) =>
    index === 0 ? { ...token, gap: Gap.None, text: token.word } : token,
  );
  return new Words([...words.tokens.slice(0, from), ...words.tokens.slice(main), ...moved]);
}

/** Takes out the destination, if the clause names one as somewhere to put things. */
function takePlace(words: Words, lists: Lists): { place?: Place; rest: Words; after: Token[] } {
  const heading = headingAt(words, 0, lists.all) ?? headingAt(words, splitLeadIn(words).end, lists.all);
  if (heading)
    return {
      place: heading.place,
      rest: dropEnding(dropOpening(words, heading.end), BEING_ADDED),
      after: [],
    };
  const destination = findDestination(words, lists.all);
  if (!destination) return { rest: words, after: [] };
  const { place, start, end } = destination;
  const before = words.slice(0, start);
  const { end: verbAt, intent } = splitLeadIn(before);
  const isJotted = intent === 'note' && startsAction(before, verbAt);
  const isShopping = shoppingAt(before, verbAt) !== undefined;
  const isAdded =
    isJotted || before.has(ADDING, verbAt) || before.find(BEING_ADDED) !== undefined || verbAt === start;
  const isNamedInFull =
    typeof place === 'string' &&
    place !== 'any' &&
    (place === 'calendar' || !/^(for|in|my)$/.test(words.word(start)));
  const isWanted =
    (isShopping || before.has(LIST_QUESTION, verbAt)) &&
    (/^(list|calendar)$/.test(words.word(end - 1)) || (isShopping && typeof place !== 'string'));
  const isOwnList =
    typeof place !== 'string' &&
    place.kind !== undefined &&
    words.word(end - 1) === 'list' &&
    !startsStatement(before, verbAt);
  if (!isAdded && !isWanted && !((isNamedInFull || isOwnList) && !startsAction(before, verbAt)))
    return { rest: words, after: [] };
  const tail = words.slice(end);
  const after = tail.slice(0, tail.find(LIST_AFTERTHOUGHT)?.start).tokens;
  const isAside = typeof place !== 'string' || !INTENT_OF_PLACE[place];
  const isDateAlone = isAside && after.every(({ when }) => when);
  return {
    place,
    rest: new Words([...dropEnding(before, BEING_ADDED).tokens, ...(isDateAlone ? [] : after)]),
    after: isDateAlone ? after : [],
  };
}

function takeLeadIns(clause: Words, hasPlace: boolean): { intent?: Intent; rest: Words } {
  const first = splitLeadIn(clause);
  if (!hasPlace) return { intent: first.intent, rest: dropOpening(clause, first.end) };
  const added = clause.skip(ADDING, first.end);
  const asked = added > first.end ? added : clause.skip(LIST_QUESTION, first.end);
  const second = splitLeadIn(clause, clause.skip(AN_ITEM, asked));
  const end = clause.word(second.end) === 'to' ? second.end + 1 : second.end;
  // "I need to add …" calls the adding a to-do, not the thing.
  return { intent: second.intent, rest: dropOpening(clause, end) };
}

function shapeOf(core: Words): Thought['shape'] {
  if (startsAction(core)) return 'action';
  const isTensed = core.tokens.some(
    ({ word }, index) =>
      (isFinite(word) && (index > 0 || core.gap(1) < Gap.Comma)) ||
      (isPastTense(word) &&
        core.gap(index + 1) < Gap.Comma &&
        /^(the|a|my|me|us|at|to|about|on|in|so|his|her)$/.test(core.word(index + 1))),
  );
  return isTensed || startsStatement(core) || core.has(MUSING) ? 'statement' : 'name';
}

export interface Reading extends Thought {
  /** Where the clause itself said that it goes. */
  place?: Place;
  /** It has no subject of its own: "put that on my list". */
  isEmpty: boolean;
}

/** Reads one clause by itself. */
export function readThought(clause: Words, lists: Lists, isOneLine: boolean): Reading {
  const { place, rest: unplaced, after } = takePlace(conditionLast(clause), lists);
  const { intent: spoken, rest } = takeLeadIns(unplaced, place !== undefined);
  const body = dropEnding(rest, SIGN_OFF);
  const core = withoutDates(body);
  const shape =
    place && !startsAction(core) && !/^(i|we|there)\b/.test(core.word(0)) ? 'name' : shapeOf(core);
  const isChore = place === 'any' && shape === 'action' && !lists.into && !shoppingAt(core, 0);
  const placed = isChore ? 'todo' : typeof place === 'string' ? INTENT_OF_PLACE[place] : undefined;
  const implied = core.word(0) === 'remind' ? 'todo' : placed;
  const intent = placed === 'calendar' ? placed : strongerIntent(spoken, implied);
  const list = placed ? undefined : listFor(place, lists);
  const isEmpty = core.length === 0 || core.has(PRONOUN_ONLY);
  const reading: Reading = {
    span: spanOf(clause.tokens),
    words: body.tokens,
    detail: after,
    shape,
    intent,
    place,
    list,
    isEmpty,
  };
  if (list)
    return {
      ...reading,
      ...(!isEmpty || (lists.into && body.length > 0) ? thingsFor(body, list, reading, isOneLine) : {}),
    };
  if (intent === 'note') return reading;

  const { when, used } = pickDate(body, reading, namesOccasion(core, shape));
  const undated = used.length === 0 ? body : new Words(body.tokens.filter((token) => !used.includes(token)));
  const isDateFirst = used.length > 0 && used.includes(body.tokens[0] as Token);
  const groceries = placed ? undefined : thingsFor(undated, undefined, reading, isOneLine);
  if (groceries && !when) return { ...reading, ...groceries };
  return { ...reading, when, isDateFirst, ...trimTitle(undated, { ...reading, when }) };
}
