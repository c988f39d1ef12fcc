import { NOTE, POLITE, REMINDER, SCHEDULING, TO_DO } from '../vocabulary/lead-ins';
import { phrase, type Phrase } from '../words/phrase';
import { WHEN } from '../words/token';
import type { Words } from '../words/words';
import type { Intent } from './thought';

const IDLE = phrase(`
  if (not|so|i don't|it isn't|it's not|they aren't|they're not) (there|on there)? (=please|add|put|can|could|then) |
  (also|really|definitely|probably|then|later|maybe|sometime) (=i|we|remind|add|put|list|include|set|buy|get|grab|need|don't|call|pick) | no (=(i|we) (need|have|should|must)) | did i (already)? (say|mention) | i (just)? remembered (that)? (=i|we)`);

/** Tried in this order, again and again, since lead-ins pile up: "can you please remind me that I need to". */
const LEAD_INS: [Phrase, Intent?][] = [
  [TO_DO, 'todo'],
  [REMINDER, 'reminder'],
  [NOTE, 'note'],
  [SCHEDULING, 'calendar'],
  [POLITE],
  [IDLE],
];
const WEAKEST_FIRST: (Intent | undefined)[] = [undefined, 'todo', 'note', 'calendar', 'reminder'];

export const strongerIntent = (a: Intent | undefined, b: Intent | undefined): Intent | undefined =>
  WEAKEST_FIRST.indexOf(a) > WEAKEST_FIRST.indexOf(b) ? a : b;

/** Finds where the lead-ins and dates that open a clause end, and what they call it. */
export function splitLeadIn(words: Words, start = 0): { end: number; intent?: Intent } {
  let end = start;
  let intent: Intent | undefined;
  for (;;) {
    const at = end;
    const found = LEAD_INS.find(([leadIn]) => {
      end = words.skip(leadIn, at);
      return end > at && words.isUnbroken(at, end);
    });
    end = found ? end : at + Number(words.word(at) === WHEN);
    if (end === at || !words.isUnbroken(at, end + 1))
      return { end, intent: strongerIntent(intent, found?.[1]) };
    // "Note that I need to …" is still a note; "note to self, I need to …" is one too.
    intent = strongerIntent(intent, found?.[1]);
    if (found?.[1] === 'note') return { end, intent };
  }
}
