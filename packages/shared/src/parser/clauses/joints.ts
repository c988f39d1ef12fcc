import { ASIDE, CHATTER_STARTS, LINK, SECOND_THOUGHT, TURN, WARM_UP } from '../vocabulary/chatter';
import { PLUS_BRANDS } from '../vocabulary/word-classes';
import { isNumber } from '../words/numbers';
import { phrase } from '../words/phrase';
import { Gap, widerGap } from '../words/token';
import { isDangling } from '../words/word-kind';
import type { Words } from '../words/words';
import { opensRequest } from './openings';
import { startsAction, startsStatement } from './shape';

/** How strongly a joint says that a new thought follows. */
export const Sign = { None: 0, Hesitation: 1, Link: 2, Turn: 3, Sure: 4 } as const;
export type Sign = (typeof Sign)[keyof typeof Sign];

/** The marks and chatter between two words of content; it may be empty. */
export interface Joint {
  start: number;
  end: number;
  sign: Sign;
  gap: Gap;
  /** "Actually", "no wait". */
  isSecondThought: boolean;
  /** "Anyway", "what else": the speaker has moved on. */
  hasAside: boolean;
}

const SIGN_OF_GAP: Sign[] = [
  Sign.None,
  Sign.Hesitation,
  Sign.Link,
  Sign.Hesitation,
  Sign.Link,
  Sign.Sure,
  Sign.Sure,
  Sign.Sure,
];
const THEN_AS_A_TIME = /^(by|until|before|since|back|from|for|right|around)$/;
const PLUS_AS_A_SUM = phrase(
  'plus (size[d]|one[s]|1|tax|tip|vat|shipping|sign|side|account|subscription|password|membership|plan|trial)',
);
const BRAND = phrase('hello (fresh|kitty) | so (far|much|many|good|delicious)');

function isContent(words: Words, at: number): boolean {
  const [before, word] = [words.word(at - 1), words.word(at)];
  if (words.gap(at) > Gap.Hesitation) return words.has(BRAND, at);
  if (word === 'then') return THEN_AS_A_TIME.test(before);
  if (word === 'plus') return PLUS_BRANDS.has(before) || isNumber(before) || words.has(PLUS_AS_A_SUM, at);
  return false;
}

function warmUpEnd(words: Words, at: number): number {
  const end = words.skip(WARM_UP, at);
  if (end === at) return at;
  const isFollowedByChatter = [ASIDE, TURN, LINK, WARM_UP, SECOND_THOUGHT].some((chatter) =>
    words.has(chatter, end),
  );
  const isFollowedByThought =
    /^(i|we)\b|<when>/.test(words.word(end)) ||
    opensRequest(words, end) ||
    (words.word(at) !== 'no' &&
      (startsAction(words, end) || (/^(the|my)$/.test(words.word(end)) && startsStatement(words, end))));
  return words.gap(end) > Gap.None || isFollowedByChatter || isFollowedByThought ? end : at;
}

/** Reads as much chatter as there is from `start`. */
export function jointAt(words: Words, start: number): Joint {
  const gap = words.gap(start);
  const joint: Joint = {
    start,
    end: start,
    sign: SIGN_OF_GAP[gap] ?? Sign.None,
    gap,
    isSecondThought: false,
    hasAside: false,
  };
  while (CHATTER_STARTS.has(words.word(joint.end)) && !isContent(words, joint.end)) {
    const at = joint.end;
    const mayWarmUp =
      joint.sign > Sign.None && !(at === start && gap < Gap.Stop && isDangling(words.word(at - 1)));
    const aside = words.skip(ASIDE, at);
    const secondThought = aside > at ? at : words.skip(SECOND_THOUGHT, at);
    const turn = Math.max(aside, secondThought) > at ? Math.max(aside, secondThought) : words.skip(TURN, at);
    const link = turn > at ? turn : words.skip(LINK, at);
    const end = link > at || !mayWarmUp ? link : warmUpEnd(words, at);
    if (end === at) break;
    const sign = aside > at ? Sign.Sure : turn > at ? Sign.Turn : Sign.Link;
    for (let index = at + 1; index <= end && index < words.length; index++)
      joint.gap = widerGap(joint.gap, words.gap(index));
    joint.sign = Math.max(joint.sign, sign, SIGN_OF_GAP[joint.gap] ?? 0) as Sign;
    joint.isSecondThought ||= secondThought > at || (words.word(at) === 'no' && end === at + 1);
    joint.hasAside ||=
      aside > at && !/^(and also|after that)$/.test(`${words.word(at)} ${words.word(at + 1)}`);
    joint.end = end;
  }
  return joint;
}
