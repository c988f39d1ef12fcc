import type { ParseRequest } from '../../schemas/card.schema';
import { foldText } from '../../text/fold';
import { startsAction } from '../clauses/shape';
import { SHOPPING_TRIP } from '../vocabulary/destinations';
import { ADDING } from '../vocabulary/lead-ins';
import { phrase } from '../words/phrase';
import { Gap } from '../words/token';
import type { Words } from '../words/words';
import type { ListRef, Place } from './destination';
import { groceriesIn, isIdiom, isNewToUs, shoppingAt, startsWithGrocery } from './groceries';
import { splitChores, splitThings } from './things';
import type { Thought } from './thought';

/** The lists that a transcript can speak of. */
export interface Lists {
  all: ListRef[];
  groceries: ListRef;
  errands: ListRef;
  into?: ListRef;
}

export function listsOf({ lists: all = [], groceryList = 'Groceries', into }: ParseRequest): Lists {
  const named = (name: string): ListRef | undefined =>
    all.find((list) => foldText(list.name) === foldText(name));
  return {
    // A copy, since their keys are remembered by array.
    all: [...all],
    groceries: named(groceryList) ?? { name: groceryList, kind: 'grocery' },
    errands: named('Errands') ??
      all.find(({ kind }) => kind === 'errand') ?? { name: 'Errands', kind: 'errand' },
    into: into?.trim() ? (named(into) ?? { name: into }) : undefined,
  };
}

export function listFor(place: Place | undefined, lists: Lists): ListRef | undefined {
  if (lists.into) return lists.into;
  if (place === 'errands') return lists.errands;
  return typeof place === 'string' ? lists.groceries : place;
}

const REASON = phrase(
  "because | since | so (that)? (i|we|the|it) | as (i|we) | in case | (i'm|we're) (all|almost|nearly)? out | to (make|bake|cook|use|go with|bring|take|clean|fix|try)",
);
const IS_LOW = phrase(`
  (is|are|'s) (all|almost|nearly|getting|running)* (gone|finished|empty|low|out|over) $ | (has|have) (run out|gone off) $ | ran out $`);
const MAKINGS = phrase('(some|the)? (stuff|something|things|bits|ingredients|fixings) for (the)?');
const MEAL = phrase('breakfast | brunch | lunch[es] | dinner | supper | tea | dessert');
const PLAIN_ADDING = phrase('(add|include|put down|write down|(i|we) (also)? (want|would like)) (!to|up)');

function split(
  object: Words,
  list: ListRef | undefined,
  thought: Thought,
): Pick<Thought, 'things' | 'detail'> {
  const reason = object.find(REASON);
  const cut = reason && reason.start > 0 ? reason.start : object.length;
  let named = object.slice(0, cut);
  for (
    let trip = named.find(SHOPPING_TRIP);
    trip && trip.end - trip.start < named.length;
    trip = named.find(SHOPPING_TRIP)
  ) {
    named = named.without(trip);
  }
  return {
    things: splitThings(named.tokens, list),
    detail: [...object.tokens.slice(cut), ...thought.detail],
  };
}

function thingsInList(
  words: Words,
  list: ListRef,
  thought: Thought,
  isOneLine: boolean,
): Pick<Thought, 'things' | 'detail'> {
  const shopping = shoppingAt(words, 0);
  const isErrand = list.kind === 'errand' && words.word(0) !== 'add' && thought.shape === 'action';
  const isBought = shopping && !isErrand && !isIdiom(words.word(0), words.slice(shopping.end));
  const start = isBought ? shopping.end : /^(add|include)$/.test(words.word(0)) ? words.skip(ADDING) : 0;
  const object = start < words.length ? words.slice(start) : words;
  const isRemark = !isBought && thought.shape === 'statement';
  const isAction =
    startsAction(object) &&
    (list.kind === 'errand' || /^(the|my|our|up|off|out|a|an)$/.test(object.word(1))) &&
    object.gap(1) === Gap.None;
  const isLine = isOneLine && !isBought;
  if (isAction && !isLine && list.kind === 'errand')
    return { things: splitChores(object.tokens), detail: thought.detail };
  return isRemark || isAction || isLine
    ? { things: [object.tokens], detail: thought.detail }
    : split(object, list, thought);
}

/** The things in a clause: always some for a list, and with no list only when the clause is about groceries. */
export function thingsFor(
  words: Words,
  list: ListRef | undefined,
  thought: Thought,
  isOneLine: boolean,
): Pick<Thought, 'things' | 'detail'> | undefined {
  if (list) return thingsInList(words, list, thought, isOneLine);
  const shopping = shoppingAt(words, 0);
  const low = shopping ? undefined : words.find(IS_LOW);
  const start = shopping?.end ?? words.skip(PLAIN_ADDING);
  const object = words.slice(start, low?.start);
  const isBare = start === 0 && !low;
  if (object.length === 0 || (isBare && (thought.shape === 'statement' || thought.intent))) return undefined;
  if (
    shopping &&
    isIdiom(
      words.word(
        Math.max(
          0,
          words.tokens.findIndex(({ word }) => /^(get|grab|pick|buy|need)/.test(word)),
        ),
      ),
      object,
    )
  )
    return undefined;
  if (isBare && thought.shape === 'action' && !groceriesIn(words.tokens.slice(0, 1))[0]?.isKnown)
    return undefined;
  const found = split(object, undefined, thought);
  const known =
    found.things?.filter((thing) => groceriesIn(thing).some(({ isKnown }) => isKnown)).length ?? 0;
  const isNeeded = words.word(0) === 'we' && found.things?.every(isNewToUs);
  const mealAt = object.skip(MAKINGS);
  const isForAMeal = mealAt > 0 && (object.has(MEAL, mealAt) || startsWithGrocery(object, mealAt));
  if (shopping) return shopping.isSupply || isForAMeal || isNeeded || known > 0 ? found : undefined;
  const isAllThings = !object.tokens.some(
    ({ word }, index) => index > 0 && /^(the|my|our|to|at|with|on|in|for)$/.test(word),
  );
  return known * 2 > (found.things?.length ?? 0) && (isAllThings || !isBare) ? found : undefined;
}
