import { OCCASIONS } from '../vocabulary/events';
import { ARRANGING, HAVING } from '../vocabulary/lead-ins';
import { ARTICLES } from '../vocabulary/word-classes';
import { isDate } from '../when/when';
import { phrase } from '../words/phrase';
import type { Words } from '../words/words';
import { startsAction } from '../clauses/shape';
import { opensOccasion } from '../clauses/openings';
import type { Thought } from './thought';

const REASON = phrase(
  "because | since (i|it|it's|we|he|she|they) | so (that)? (i|we|there|it|he|she|they) | otherwise | or else | in case",
);
/** What is left hanging once the date is taken out: "the party is", "the meeting I have". */
const LOOSE_END = phrase(`
  ((that|which)? (is|are|will be|(i|we) have|(i've|we've) got|start[s]|begin[s]) (going to be|scheduled|happening|set|planned|booked|coming up|held|now)? (on)? |
  (got|was|has been|have been) (scheduled|rescheduled|moved|pushed|booked|set) | and | but | for | at | from | of | to | the | a | my | sometime | starting | repeating | in my | reminder | as | with (a|an)? | let's say | with a reminder | and (repeat|remind me))+ $`);
const LOOSE_START = phrase("(to|that|about|of|for|on (!call)|and|is|it's|as|with (=a|an)) (=_)");
const SCHOOL_STARTS = phrase('_{1,2} (starts|begins) $');
const WILL = phrase(
  "(i|we) (will|shall) (!be) | i'll (!be) | we'll (!be) | (i'm|we're|i am|we are) (going to|gonna) (!the|a|my) | let's",
);
const EVENT_REMINDER = phrase('(event)? reminder');

/** Shortens the words of a task or event to its title, moving a reason to the body. */
export function trimTitle(all: Words, thought: Thought): Pick<Thought, 'words' | 'detail' | 'shape'> {
  const { intent, when } = thought;
  const isDated = when !== undefined && isDate(when);
  if (!isDated && !intent) return { words: all.tokens, detail: thought.detail, shape: thought.shape };
  const reason = all.find(REASON);
  const cut = reason && reason.start > 0 ? reason.start : all.length;
  let words = all.slice(0, cut);
  let { shape } = thought;

  const isUncalled = intent === undefined || intent === 'calendar';
  const arranged = words.skip(ARRANGING);
  const isAdded = /^(add|set|create|mark)$/.test(words.word(0)) && words.word(1) !== 'the';
  const isArranged =
    isDated &&
    arranged > 0 &&
    (intent !== 'reminder' || isAdded) &&
    (opensOccasion(words, arranged, isUncalled ? 2 : 0) || (isUncalled && words.word(0) === 'schedule'));
  const had = isDated || intent === 'reminder' ? words.skip(HAVING) : 0;
  const start = isArranged
    ? arranged
    : had || (startsAction(words, words.skip(WILL)) ? words.skip(WILL) : 0) || words.skip(LOOSE_START);
  if (start > 0 && start < words.length) {
    words = words.slice(start);
    shape =
      !isArranged && startsAction(words) && had === 0 ? 'action' : isArranged || had > 0 ? 'name' : shape;
  }
  const end = words.has(SCHOOL_STARTS) ? undefined : words.find(LOOSE_END);
  if (end && end.start > 0) words = words.slice(0, end.start);
  if (words.length > 1 && /^(on|in)$/.test(words.word(words.length - 1)) && shape !== 'action')
    words = words.slice(0, -1);
  const reminder = words.find(EVENT_REMINDER);
  if (reminder && OCCASIONS.has(words.word(reminder.start - 1))) words = words.without(reminder);
  const first = Number(words.length > 1 && ARTICLES.has(words.word(0)));
  return { words: words.tokens.slice(first), detail: [...all.tokens.slice(cut), ...thought.detail], shape };
}
