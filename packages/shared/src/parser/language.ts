import { FOREIGN_WORDS } from './vocabulary/other-languages';
import { PLAIN_VERBS } from './vocabulary/verbs';
import type { Token } from './words/token';
import { isFunctionWord } from './words/word-kind';

const OTHER_SCRIPT = /[^\P{L}\p{Script=Latin}]/u;
/** English words that other languages use as often. */
const SHARED_WORDS = /^(a|an|as|am|in|no|me|on|so|to|do|was|will|her|i|is|we|of|per|via|had|over|also|for)$/;

/** Whether the words are mostly not English. Dishes such as "pico de gallo" are too few to count. */
export function isOtherLanguage(tokens: Token[]): boolean {
  const foreign = new Set<string>();
  let [english, otherScript] = [0, 0];
  for (const { word } of tokens) {
    if (FOREIGN_WORDS.has(word)) foreign.add(word);
    else if (isFunctionWord(word) || PLAIN_VERBS.has(word)) english += SHARED_WORDS.test(word) ? 0.25 : 1;
    else if (word.charAt(0) > 'z' && OTHER_SCRIPT.test(word)) otherScript++;
  }
  if (otherScript > 0 && otherScript >= tokens.length / 2 && english < 1) return true;
  const hasLongWord = [...foreign].some((word) => word.length > 2);
  return foreign.size >= (hasLongWord ? 2 : 3) && foreign.size > 3 * english;
}
