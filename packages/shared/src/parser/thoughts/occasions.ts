import { ATTENDING, MEETING_WORD, OCCASIONS } from '../vocabulary/events';
import { PREPOSITIONS } from '../vocabulary/word-classes';
import type { Words } from '../words/words';
import type { Thought } from './thought';

/** Whether these words, given a date, would be an event. */
export function namesOccasion(words: Words, shape: Thought['shape']): boolean {
  const isDeadline = words.tokens.some(({ word }) => word === 'due');
  const meeting = words.find(MEETING_WORD);
  // "Class photos" and "party supplies" are things; "call" and "meet" are verbs too.
  if (meeting && !(isDeadline && !/^(meet|call|appointment)/.test(words.word(meeting.start)))) return true;
  if (isDeadline || (shape === 'action' && !words.has(ATTENDING))) return false;
  if (shape === 'action' && /^(catch|hang|facetime|zoom|skype|chat)/.test(words.word(0))) return true;
  const firstLink = words.tokens.findIndex(({ word }, index) => index > 1 && PREPOSITIONS.has(word));
  const name = shape === 'name' && firstLink > 0 ? words.tokens.slice(0, firstLink) : words.tokens;
  return name.some(({ word }, index) =>
    OCCASIONS.has(index === name.length - 1 ? word.replace(/'s$/, '') : word),
  );
}
