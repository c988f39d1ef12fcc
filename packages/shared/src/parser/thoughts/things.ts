import { splitAmount } from '../../groceries/split-amount';
import { startsAction } from '../clauses/shape';
import { textOf } from '../title';
import { ERRAND_PLACE, LISTS_OF_TITLES } from '../vocabulary/destinations';
import { ARTICLES, PREPOSITIONS } from '../vocabulary/word-classes';
import { isNumber } from '../words/numbers';
import { phrase } from '../words/phrase';
import { Gap, type Token } from '../words/token';
import { isDangling, isModifier } from '../words/word-kind';
import { Words } from '../words/words';
import type { ListRef } from './destination';
import { groceriesIn } from './groceries';

const BEFORE_THING = phrase(
  '(and|also|maybe|probably|just|oh|plus|then|get|grab|buy|some more|some (of (those|that|the))?|more (of (those|that|the))?|any|like)+ (=_) (!of)',
);

function cutWhere(tokens: Token[], startsThing: (token: Token, index: number) => boolean): Token[][] {
  const things: Token[][] = [];
  tokens.forEach((token, index) => {
    if (index === 0 || startsThing(token, index)) things.push([]);
    things.at(-1)?.push(token);
  });
  return things;
}

const isFinished = (word = ''): boolean => !isDangling(word) && !isModifier(word) && !isNumber(word);

/** Titles and places, which the grocery lexicon would cut in the wrong spots. */
function splitNames(tokens: Token[]): Token[][] {
  const lastComma = tokens.findLastIndex(
    ({ gap, word }, index) => index > 0 && gap >= Gap.Comma && word !== 'and',
  );
  return cutWhere(tokens, ({ word, gap }, index) => {
    if (tokens[index - 1]?.word === 'and') return false;
    return (
      gap >= Gap.Comma ||
      (word === 'and' && index > lastComma) ||
      (gap === Gap.Hesitation && isFinished(tokens[index - 1]?.word))
    );
  });
}

function splitErrands(tokens: Token[]): Token[][] {
  return splitNames(tokens).flatMap((name) => {
    const words = new Words(name);
    if (startsAction(words, Number(words.word(0) === 'and'))) return [name];
    let placeEnd = -1;
    return cutWhere(name, ({ word }, index) => {
      const isNext = index === placeEnd || words.skip(ERRAND_PLACE, index - 1) === index;
      placeEnd = Math.max(
        placeEnd,
        words.skip(ERRAND_PLACE, index - 1) > index ? words.skip(ERRAND_PLACE, index - 1) : -1,
      );
      return (
        (isNext && words.has(ERRAND_PLACE, index)) || (word === 'the' && isFinished(words.word(index - 1)))
      );
    });
  });
}

function splitGoods(tokens: Token[]): Token[][] {
  return groceriesIn(tokens).flatMap(({ tokens: thing, isKnown }) =>
    isKnown
      ? [thing]
      : cutWhere(thing, ({ gap }, index) => gap > Gap.None && isFinished(thing[index - 1]?.word)),
  );
}

/** "A rotisserie chicken" loses its article, and "a dozen eggs" keeps it. */
function trimThing(thing: Token[]): Token[] {
  const rest = thing.slice(
    /^(and|also|maybe|probably|just|oh|plus|then|get|grab|buy|some|more|any|like)$/.test(thing[0]?.word ?? '')
      ? new Words(thing).skip(BEFORE_THING)
      : 0,
  );
  const hasArticle = rest.length > 1 && ARTICLES.has(rest[0]?.word ?? '');
  return hasArticle && !/^an? /i.test(splitAmount(textOf(rest)).amount ?? '') ? rest.slice(1) : rest;
}

/** One entry for each thing named, in the way that suits the list. */
export function splitThings(tokens: Token[], list?: ListRef): Token[][] {
  const holdsTitles = list?.kind !== 'grocery' && LISTS_OF_TITLES.test(list?.name ?? '');
  if (holdsTitles)
    return splitNames(tokens).map((name) => name.slice(Number(name.length > 1 && name[0]?.word === 'and')));
  return (list?.kind === 'errand' ? splitErrands(tokens) : splitGoods(tokens)).map((thing) =>
    list?.kind === 'errand' && /^(get|grab|buy)$/.test(thing[0]?.word ?? '') ? thing : trimThing(thing),
  );
}

/** "Laundry and dishes" are two chores; "email Sam and Priya" is one. */
export function splitChores(tokens: Token[]): Token[][] {
  const chores: Token[][] = [];
  for (const name of splitNames(tokens)) {
    const rest = name.slice(Number(name[0]?.word === 'and'));
    const last = chores.at(-1);
    const isAction = (words: Token[]): boolean =>
      startsAction(new Words(words)) || /ing$/.test(words[0]?.word ?? '');
    const isOwnChore =
      !last ||
      (last.length > 1
        ? (isAction(rest) && !/^(it|them)$/.test(rest[1]?.word ?? '')) ||
          (new Words(rest).skip(ERRAND_PLACE) === rest.length && name[0]?.word !== 'and') ||
          (!isAction(last) && !last.some(({ word }) => PREPOSITIONS.has(word)))
        : rest.length <= 2 || !startsAction(new Words(last)));
    if (last && (!isOwnChore || rest.length === 0)) last.push(...name);
    else chores.push(rest);
  }
  return chores;
}
