import { WHEN, type Token } from '../words/token';
import { isFunctionWord } from '../words/word-kind';
import type { Thought } from './thought';

const VAGUE = /^(thing|one|stuff|bit|part|please|instead|anymore|after|reminder|list)$/;

const stemOf = (word: string): string =>
  word
    .replace(/'s$/, '')
    .replace(/(?<=...)(ing|ed|es|s|e)$/, '')
    .replace(/(.)\1$/, '$1');

/** The words that tell one thought from another, without their endings. */
export const keysOf = (tokens: Token[]): string[] =>
  tokens.flatMap(({ word }) =>
    word === WHEN || isFunctionWord(word) || VAGUE.test(word) ? [] : [stemOf(word)],
  );

export interface Mention {
  thought: Thought;
  /** Which of its things, if it lists things. */
  thing?: Token[];
}

/** A correction reaches this many thoughts back, which keeps the work linear. */
const REACH = 30;

/** The earlier thought or thing that these words speak of: the best match, and of equals the latest. */
export function findMention(thoughts: Thought[], tokens: Token[]): Mention | undefined {
  const wanted = keysOf(tokens);
  let best: Mention | undefined;
  let bestScore = 0;
  for (const thought of thoughts.slice(-REACH)) {
    for (const thing of thought.things?.slice(-REACH) ?? [undefined]) {
      const keys = keysOf(thing ?? thought.words);
      const shared = wanted.filter((key) => keys.includes(key)).length;
      const score = shared + Number(shared === keys.length) / 2;
      if (
        shared * 2 > wanted.length ||
        (shared > 0 && shared === keys.length) ||
        (shared * 2 === wanted.length && keys.includes(wanted[0] ?? '') && !thing)
      ) {
        if (score >= bestScore) [best, bestScore] = [{ thought, thing }, score];
      }
    }
  }
  return best;
}
