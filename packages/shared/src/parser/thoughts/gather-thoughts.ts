import { opensRequest } from '../clauses/openings';
import { startsStatement } from '../clauses/shape';
import type { Clause } from '../clauses/split-clauses';
import { IDLE_REMARK } from '../vocabulary/chatter';
import { TAKE_BACK, UNLIST } from '../vocabulary/revisions';
import { combine, clashes, isDate } from '../when/when';
import { Gap, type Token } from '../words/token';
import { isDangling } from '../words/word-kind';
import { Words } from '../words/words';
import { absorb, inherit } from './context';
import { findDestination } from './destination';
import { startsWithGrocery } from './groceries';
import { strongerIntent } from './lead-in';
import { thingsFor, type Lists } from './listing';
import { keysOf } from './mentions';
import { readThought, type Reading } from './read-thought';
import { dropRepeats } from './repeats';
import { revise } from './revisions';
import { splitChores } from './things';
import { spanOf, type Thought } from './thought';

/** Applies "Errands:" or "Tomorrow:" to a clause under it. */
function applyHeading(heading: Reading, reading: Reading, words: Words, isOneLine: boolean): void {
  if (reading.place) return;
  if (heading.list) {
    const body = reading.when ? words : new Words(reading.words);
    Object.assign(
      reading,
      { list: heading.list, when: undefined },
      thingsFor(body, heading.list, reading, isOneLine),
    );
    return;
  }
  reading.intent = strongerIntent(heading.intent, reading.intent);
  if (heading.when && !clashes(heading.when, reading.when ?? {})) {
    Object.assign(reading, {
      when: combine(heading.when, reading.when ?? {}),
      things: undefined,
      isDateFirst: true,
    });
  }
}

/** "I need to call the": given up before it said anything. */
const isFalseStart = ({ words }: Reading, clause: Words): boolean =>
  /^(the|a|my|to)$/.test(clause.word(clause.length - 1)) &&
  isDangling(clause.word(clause.length - 1)) &&
  keysOf(words).length <= 1;

/** "Driving home, remind me to …": a few words that set the scene, kept in the body of the first card. */
function isPreamble(
  { words, shape, intent, when, things, place }: Reading,
  next: Clause | undefined,
): boolean {
  if (!next || intent || when || things || place || shape === 'action' || words.length > 3) return false;
  const isListed =
    next.joint.gap >= Gap.Stop || next.chatter.some(({ word }) => /^(and|also|plus|then)$/.test(word));
  const isFact = startsStatement(new Words(words)) || words.some(({ word }) => /\d/.test(word));
  return (
    !isListed && !isFact && (opensRequest(next.words, 0) || next.words.tokens.some((token) => token.when))
  );
}

/** In "remove milk and add eggs", speech can only do the adding. */
function isUnlisting(words: Words, neighbours: (Clause | undefined)[], lists: Lists): boolean {
  const start = words.skip(UNLIST);
  const isBesideAdding = neighbours.some((other) =>
    other?.words.tokens.some(({ word }) => /^(add|put)$/.test(word)),
  );
  return (
    start > 0 &&
    isBesideAdding &&
    (findDestination(words, lists.all) !== undefined ||
      /\b(from|off)\b.* list/.test(words.tokens.map(({ word }) => word).join(' ')) ||
      (words.word(0) !== 'take' && startsWithGrocery(words, start)))
  );
}

/** Reads the clauses in order, each in the light of the ones before it. */
export function gatherThoughts(clauses: Clause[], lists: Lists): Thought[] {
  const thoughts: Thought[] = [];
  let heading: Reading | undefined;
  let isHeadingUsed = false;
  let isJustRevised = false;
  let preamble: Token[] = [];
  clauses.forEach((whole, index) => {
    // In "I already mailed that, never mind" the second half only repeats the first.
    if (isJustRevised && whole.words.skip(TAKE_BACK) === whole.words.length) return;
    const words = revise(thoughts, whole);
    isJustRevised =
      words.length === 0 && whole.words.tokens.some(({ word }) => /^(already|have|got)$/.test(word));
    const isLast = index === clauses.length - 1;
    if (words.length === 0 || words.has(IDLE_REMARK) || words.skip(TAKE_BACK) === words.length) return;
    if (isUnlisting(words, [clauses[index - 1], clauses[index + 1]], lists)) return;
    const clause = { ...whole, words };
    const isOneLine = clause.joint.gap === Gap.Bullet;
    const reading = readThought(words, lists, isOneLine);
    // A false start stays for a "never mind" to take back, which would otherwise hit the thought before it.
    const isTakenBack = (): boolean =>
      clauses.slice(index + 1, index + 3).some((next) => next.words.find(TAKE_BACK));
    if (!isLast && isFalseStart(reading, words) && !isTakenBack()) return;
    if (index === 0 && isPreamble(reading, clauses[1])) {
      preamble = words.tokens;
      return;
    }
    const isHeading =
      reading.words.length === 0 &&
      !isLast &&
      (thoughts.length === 0 ||
        words.tokens.at(-1)?.close.includes(':') ||
        (reading.place !== undefined && clause.joint.gap >= Gap.Stop));
    if (isHeading) {
      [heading, isHeadingUsed] = [reading, false];
      return;
    }
    if (absorb(thoughts.at(-1), reading, clause)) return;
    if (reading.words.length === 0 && !(reading.when && isDate(reading.when))) return;
    if (isHeadingUsed && clause.joint.gap < Gap.Line) heading = undefined;
    if (heading) applyHeading(heading, reading, words, isOneLine);
    else inherit(thoughts, reading, clause);
    isHeadingUsed = true;
    const chores = reading.place === 'chores' && !isOneLine ? splitChores(reading.words) : [];
    if (chores.length > 1)
      thoughts.push(...chores.map((chore) => ({ ...reading, words: chore, span: spanOf(chore) })));
    else thoughts.push(reading);
  });
  const [first] = thoughts;
  if (first) first.detail = [...preamble, ...first.detail];
  else if (preamble.length > 0) thoughts.push(readThought(new Words(preamble), lists, false));
  return dropRepeats(thoughts, lists.groceries.name);
}
