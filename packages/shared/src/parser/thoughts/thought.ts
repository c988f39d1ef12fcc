import type { Span } from '../../schemas/card.schema';
import type { When } from '../when/when';
import type { Token } from '../words/token';
import type { ListRef } from './destination';

/** What the speaker called it. */
export type Intent = 'todo' | 'reminder' | 'calendar' | 'note';

/** One thing on the speaker's mind. Later clauses may still change it before it becomes cards. */
export interface Thought {
  span: Span;
  /** The words of its title. */
  words: Token[];
  /** Reasons and asides, for the card's body. */
  detail: Token[];
  shape: 'action' | 'statement' | 'name';
  intent?: Intent;
  when?: When;
  /** A time to ring that differs from its own: "the meeting is at 9, remind me at 8:40". */
  ringsAt?: When;
  /** The date was said first, so it holds for the actions listed after this one too. */
  isDateFirst?: boolean;
  /** The thought whose day a bare time falls on: "then at 4". */
  follows?: Thought;
  /** Set when it names things for a list. Without `list`, they are groceries. */
  things?: Token[][];
  list?: ListRef;
}

export const spanOf = (tokens: Token[]): Span => ({
  start: Math.min(...tokens.map(({ start }) => start)),
  end: Math.max(...tokens.map(({ end }) => end)),
});
