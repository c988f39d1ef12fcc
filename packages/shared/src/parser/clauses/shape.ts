import { ERRAND_PLACE } from '../vocabulary/destinations';
import { OCCASIONS } from '../vocabulary/events';
import { NOUN_VERBS, PLAIN_VERBS } from '../vocabulary/verbs';
import {
  ADJECTIVES,
  COMPOUND_ENDS,
  CONTRACTIONS,
  DETERMINERS,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from '../vocabulary/word-classes';
import { isNumber } from '../words/numbers';
import { Gap, WHEN } from '../words/token';
import { endsInEd, isFinite, isFunctionWord, isPossessive } from '../words/word-kind';
import type { Words } from '../words/words';

const LONGEST_NAME = 4;
const LONGEST_SUBJECT = 9;

/** Whether the words here name something ("oil change is due", "book club") although the first could be a verb. */
function startsName(words: Words, at: number): boolean {
  const isNounToo = NOUN_VERBS.has(words.word(at));
  if (isNounToo && words.skip(ERRAND_PLACE, at) > at + 1) return true;
  const isPersonNext = /^(call|text|ring|message|ping)$/.test(words.word(at));
  if (isNounToo && !isPersonNext && COMPOUND_ENDS.has(words.word(at + 1))) return true;
  for (let index = at + 1; index <= at + LONGEST_NAME && words.gap(index) === Gap.None; index++) {
    const word = words.word(index);
    if (isFinite(word) && !CONTRACTIONS.has(word)) return isNounToo || index <= at + 2;
    if (isFunctionWord(word) || word === WHEN) return false;
    const isObject =
      /^(book|plan|call|text|phone|ring|schedule|pack|order|cook|start|host|watch)$/.test(words.word(at)) &&
      word !== 'club';
    if (isNounToo && !isObject && OCCASIONS.has(word)) return true;
  }
  return false;
}

/** Whether an instruction starts here: "water the plants". */
export function startsAction(words: Words, at = 0): boolean {
  const [word, next] = [words.word(at), words.word(at + 1)];
  if (OCCASIONS.has(word) && next === 'with') return false;
  if (/^(do|have|let)$/.test(word)) return !/^(i|we|you|they|not|been)$/.test(next) && next !== '';
  if (PLAIN_VERBS.has(word) || NOUN_VERBS.has(word)) return !startsName(words, at);
  // A word that is not known acts as a verb before "the": "degunk the dryer".
  const couldBeVerb =
    /^[a-z-]{3,}$/.test(word) &&
    !isFunctionWord(word) &&
    !isFinite(word) &&
    !endsInEd(word) &&
    !/(ly|[^s]s)$/.test(word);
  return (
    couldBeVerb &&
    !ADJECTIVES.has(word) &&
    !isNumber(word) &&
    words.gap(at + 1) === Gap.None &&
    /^(the|my|our)$/.test(next) &&
    !startsStatement(words, at + 1)
  );
}

/** Where the verb is, if a subject and its verb start here. */
export function statementVerbAt(words: Words, at: number): number | undefined {
  const first = words.word(at);
  if (CONTRACTIONS.has(first)) return at;
  if (SUBJECT_PRONOUNS.has(first)) return words.gap(at + 1) <= Gap.Hesitation ? at + 1 : undefined;
  if (isFinite(first) || PREPOSITIONS.has(first) || (SUBORDINATORS.has(first) && first !== 'that'))
    return undefined;
  for (let index = at + 1; index <= at + LONGEST_SUBJECT && words.gap(index) <= Gap.Hesitation; index++) {
    const [before, word] = [words.word(index - 1), words.word(index)];
    if (
      SUBJECT_PRONOUNS.has(word) ||
      CONTRACTIONS.has(word) ||
      SUBORDINATORS.has(word) ||
      /^(oh|and|remind|don't|then)$/.test(word)
    )
      break;
    const isNoun =
      (DETERMINERS.has(before) && before !== 'this') ||
      isPossessive(before) ||
      before === 'to' ||
      isNumber(before);
    if (isFinite(word) && !(isNoun && !/^(is|are|was)$/.test(word))) return index;
    if (word === 'due' && before !== 'the') return index;
    if (DETERMINERS.has(word) && !PREPOSITIONS.has(before))
      return endsInEd(before) && index > at + 1 ? index - 1 : undefined;
  }
  return undefined;
}

export const startsStatement = (words: Words, at = 0): boolean => statementVerbAt(words, at) !== undefined;
