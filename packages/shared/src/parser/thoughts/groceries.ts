import { splitGroceries } from '../../groceries/split-groceries';
import { isGrocery, termsOf, type Term } from '../../groceries/terms';
import { wordsOf } from '../../groceries/words';
import { BUYING, LACKING, NEEDING, RUNNING_OUT } from '../vocabulary/lead-ins';
import { phrase } from '../words/phrase';
import { Gap, WHEN, type Token } from '../words/token';
import { isFunctionWord, isParticiple } from '../words/word-kind';
import type { Words } from '../words/words';

export interface Thing {
  tokens: Token[];
  isKnown: boolean;
}

const GLANCE = 5;

/** Parts a run of words into the things that it names. */
export function groceriesIn(tokens: Token[]): Thing[] {
  let text = '';
  const offsets = tokens.map((token) => {
    if (text !== '') text += token.gap >= Gap.Comma ? ', ' : ' ';
    text += token.text;
    return text.length - token.text.length;
  });
  const things: Thing[] = [];
  let next = 0;
  for (const { start, end, isKnown } of splitGroceries(text)) {
    const thing: Token[] = [];
    for (; (offsets[next] ?? Infinity) < end; next++) {
      const token = tokens[next] as Token;
      if (
        (offsets[next] ?? 0) + token.text.length > start ||
        !/^(and|plus|or|also|then|as|well)$/.test(token.word)
      )
        thing.push(token);
    }
    if (thing.length > 0) things.push({ tokens: thing, isKnown });
  }
  things.at(-1)?.tokens.push(...tokens.slice(next).filter(({ word }) => word !== 'and'));
  return things;
}

/** Whether a grocery is named here, after any amount and describing words. */
export function startsWithGrocery(words: Words, at: number): boolean {
  const terms = termsOf(wordsOf(glance(words, at)));
  const first = terms.find(({ role }) => role !== 'amount' && role !== 'modifier' && role !== 'determiner');
  return first !== undefined && isGrocery(first);
}

/** Whether one of the first things named here is a grocery. */
export const leadsToGrocery = (words: Words, at: number): boolean =>
  splitGroceries(glance(words, at))
    .slice(0, 2)
    .some(({ isKnown }) => isKnown);

function glance(words: Words, at: number): string {
  let text = words.tokens[at]?.text ?? '';
  for (
    let next = at + 1;
    next < at + GLANCE && words.gap(next) < Gap.Stop && words.word(next) !== WHEN;
    next++
  ) {
    text += `${words.gap(next) >= Gap.Comma ? ',' : ''} ${words.tokens[next]?.text}`;
  }
  return text;
}

const termsIn = (tokens: Token[]): Term[] => termsOf(wordsOf(tokens.map(({ text }) => text).join(' ')));

/** Whether the lexicon has these words as one name. */
export const isOneName = (tokens: Token[]): boolean => termsIn(tokens).length === 1;

const ABSTRACT =
  /^(help|time|money|sleep|space|rest|cash|gas|petrol|fuel|advice|answers?|approval|info|information|ideas?|feedback|volunteers|people|work|practice|exercise|directions|permission|insurance|patience|energy|details|\w+ing)$/;

/** Whether this is a bare noun that the lexicon has never met, as new brands and foods are. */
export const isNewToUs = (tokens: Token[]): boolean =>
  tokens.length <= 3 &&
  tokens.every(({ word }) => !isFunctionWord(word) && !ABSTRACT.test(word) && word !== 'new') &&
  termsIn(tokens).at(-1)?.role === 'unknown';

/** How many of the last words name a grocery. */
export function endsWithGrocery(tokens: Token[]): number {
  const from = tokens.findLastIndex(({ word }) => /^(need|buy|get|grab|up|add|of|<when>)$/.test(word)) + 1;
  const last = groceriesIn(tokens.slice(from)).at(-1);
  return last?.isKnown ? last.tokens.length : 0;
}

/** A verb of shopping or of running out. What one is out of is a supply, known or not. */
export function shoppingAt(words: Words, at: number): { end: number; isSupply: boolean } | undefined {
  const ranOut = words.skip(RUNNING_OUT, at);
  if (ranOut > at) return { end: ranOut, isSupply: true };
  const end = [BUYING, NEEDING, LACKING].map((verb) => words.skip(verb, at)).find((after) => after > at);
  return end === undefined ? undefined : { end, isSupply: false };
}

const NOT_SHOPPING = phrase(`
  (back|rid|ready|hold|ahold|a hold|started|going|to|in|on|out|off|up|down|through|over|around|together|home|into|away|after|where|there) (!_? (chips|sauce))`);
const MOVED = phrase(
  'out (of|$|from|for|to) | off | down | (in|into|on|onto) the (oven|fridge|freezer|grill|table|stove|car|pot|slow|dishwasher) | (with|ready|going) (!_ (flavor|flavour)) | (in|on|up|back) $',
);

/** "Get the chicken out of the freezer" and "get the oil changed" buy nothing. */
export function isIdiom(verb: string, object: Words): boolean {
  if (!/^(get|grab|pick|need)/.test(verb)) return false;
  if (object.has(NOT_SHOPPING)) return true;
  const moved = object.find(MOVED);
  if (
    moved &&
    (object.word(moved.start) !== 'with' ||
      /^(coffee|lunch|dinner|drinks?|beers?|breakfast|brunch|tea|pizza|cream|sushi|tacos)$/.test(
        object.word(moved.start - 1),
      ))
  )
    return true;
  return object.tokens.some(
    ({ word, gap }, index) =>
      index > 0 &&
      gap === Gap.None &&
      isParticiple(word) &&
      (object.gap(index + 1) >= Gap.Stop ||
        /^(for|by|before|at|and|in|on|when|to)$/.test(object.word(index + 1))),
  );
}
