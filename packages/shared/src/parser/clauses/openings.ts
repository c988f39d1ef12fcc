import { NAME_STARTERS, OCCASIONS } from '../vocabulary/events';
import { LACKING, NEEDING, NOTE, POLITE, REMINDER, RUNNING_OUT, TO_DO } from '../vocabulary/lead-ins';
import { DROP, MUSING, TAKE_BACK } from '../vocabulary/revisions';
import { DETERMINERS } from '../vocabulary/word-classes';
import { isDate, type When } from '../when/when';
import { phrase } from '../words/phrase';
import { Gap, WHEN, wordSet } from '../words/token';
import { isFunctionWord, isPossessive } from '../words/word-kind';
import type { Words } from '../words/words';

const REQUESTS = [TO_DO, REMINDER, NEEDING, RUNNING_OUT, POLITE, NOTE, MUSING, TAKE_BACK, DROP, LACKING];

/** The openings that are beyond doubt even with no sign of a break before them. */
const PLAIN_OPENING_WORDS = wordSet(`
  i we i'm i've i'll i'd we're we've we'll remind alert notify don't gotta remember can could will would please set make create
  add give send note never nevermind scratch forget what idea apparently maybe errands jot need it wouldn't`);
const PLAIN_OPENING = phrase(`
  (!(note|idea) (!that|to self|for a)) (!need (!to)) (!please $) (!(i|we) (have|need|want) $) (!maybe (!i|we)) (!forget) (!add (!a reminder|a task))`);
const ENDS_LOOKAHEAD = wordSet("oh also then remind we we're anyway okay gotta");
const COFFEE_DATE = phrase('coffee (with|at|<when>|date|chat|morning|meeting|catch-up|catch up|$)');
const DATE_REACH = 12;
const LONGEST_OCCASION = 5;

/** Whether a lead-in such as "I need to", "remind me" or "never mind" starts here. */
export const opensRequest = (words: Words, at: number): boolean =>
  REQUESTS.some((request) => words.has(request, at));

export const plainlyOpensRequest = (words: Words, at: number): boolean =>
  PLAIN_OPENING_WORDS.has(words.word(at)) &&
  (words.word(at) === 'errands' || (words.has(PLAIN_OPENING, at) && opensRequest(words, at)));

/** The next date, if it comes before another thought can have started. */
export function dateAhead(words: Words, at: number): When | undefined {
  for (let index = at + 1; index < at + DATE_REACH && words.gap(index) < Gap.Stop; index++) {
    const token = words.tokens[index];
    if (!token || ENDS_LOOKAHEAD.has(token.word) || (token.word === 'i' && words.word(index + 1) !== 'have'))
      break;
    if (token.when && isDate(token.when)) return words.word(index - 1) === 'and' ? undefined : token.when;
  }
  return undefined;
}

/** Whether the name of an occasion starts here, with at most so many unfamiliar words before it. */
export function opensOccasion(words: Words, at: number, strangeWords: number): boolean {
  let left = strangeWords;
  for (let index = at; index < at + LONGEST_OCCASION; index++) {
    const word = words.word(index);
    if (index > at && words.gap(index) > Gap.Hesitation) return false;
    // "Coffee and tea" is shopping; "coffee with Ana" is not.
    if (word === 'coffee' && !words.has(COFFEE_DATE, index)) return false;
    if (OCCASIONS.has(word)) return true;
    if (word === WHEN || (isFunctionWord(word) && !(index === at && DETERMINERS.has(word)))) return false;
    if (!NAME_STARTERS.has(word) && !isPossessive(word) && --left < 0) return false;
  }
  return false;
}
