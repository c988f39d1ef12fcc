import { splitAmount } from '../groceries/split-amount';
import { opensRequest } from './clauses/openings';
import { startsStatement } from './clauses/shape';
import { endsWithGrocery, isOneName, startsWithGrocery } from './thoughts/groceries';
import { textOf } from './title';
import { FAINT_REPAIR_CUE, REPAIR_CUE } from './vocabulary/chatter';
import { CHANGE, DROP, RETIME } from './vocabulary/revisions';
import { PLAIN_VERBS, CONTACT_VERBS } from './vocabulary/verbs';
import { ADJECTIVES, DETERMINERS, PEOPLE, SUBJECT_PRONOUNS } from './vocabulary/word-classes';
import { isNumber } from './words/numbers';
import { Gap, wordSet, type Token } from './words/token';
import { isDangling, isFinite, isFunctionWord, isVerb } from './words/word-kind';
import { Words } from './words/words';

const CUE_STARTS = wordSet('oh or no nah wait sorry actually i correction oops make');
const ENDS_REPAIR = wordSet('and also oh then plus i we okay instead please <when>');
const REACH = 9;

/** The words that were said just before a cue, and where the better words start. */
interface Slip {
  said: Token[];
  words: Words;
  at: number;
  /** The cue cannot be an ordinary word here. */
  isSure: boolean;
}

/** What stands in place of `said`, and how many of the better words that took. */
interface Repair {
  said: Token[];
  taken: number;
}

function phraseLength(words: Words, at: number): number {
  let end = at + 1;
  while (words.gap(end) === Gap.None && !ENDS_REPAIR.has(words.word(end)) && end - at < REACH) end++;
  return end - at;
}

function replace(said: Token[], from: number, count: number, better: Token[]): Repair {
  const gap = said[from]?.gap ?? Gap.None;
  const inPlace = better.map((token, index) => (index === 0 ? { ...token, gap } : token));
  return { said: [...said.slice(0, from), ...inPlace, ...said.slice(from + count)], taken: better.length };
}

/** Starts again from `from`. A date that was said since then still holds. */
function restart({ said, words, at }: Slip, from: number): Repair {
  const dates = said.slice(from).filter(({ when }) => when);
  const length = dates.length > 0 ? phraseLength(words, at) : 1;
  const repair = replace(said, from, said.length, words.tokens.slice(at, at + length));
  return { ...repair, said: [...repair.said, ...dates] };
}

/** "… cheddar, sorry, not cheddar, parmesan". */
function repairByDenial({ said, words, at }: Slip): Repair | undefined {
  if (words.word(at) !== 'not') return undefined;
  const denied = DETERMINERS.has(words.word(at + 1)) ? at + 2 : at + 1;
  const from = said.findLastIndex(({ word }) => word === words.word(denied));
  let count = 0;
  while (from >= 0 && said[from + count]?.word === words.word(denied + count)) count++;
  const better = words.word(denied + count) === 'but' ? denied + count + 1 : denied + count;
  if (count === 0 || words.gap(better) >= Gap.Stop || ENDS_REPAIR.has(words.word(better))) return undefined;
  const length = from + count === said.length ? 1 : phraseLength(words, better);
  return {
    ...replace(said, from, count, words.tokens.slice(better, better + length)),
    taken: better + length - at,
  };
}

const amountLength = (tokens: Token[]): number =>
  splitAmount(`${textOf(tokens)} things`).amount?.split(' ').length ?? 1;

/** "2 lb of beef, no, 3 lb" and "two, no, three boxes". */
function repairAmount(slip: Slip): Repair | undefined {
  const { said, words, at } = slip;
  const isAmount = (word: string): boolean =>
    isNumber(word) || /^(\d+[a-z]{1,2}|dozen|couple|half)$/.test(word);
  if (!isAmount(words.word(at)) && !(words.word(at) === 'a' && isAmount(words.word(at + 1))))
    return undefined;
  // In "a lens cloth, no, two lens cloths" the article was the amount.
  const isSameThing = (index: number): boolean => words.word(at + 1).startsWith(said[index + 1]?.word ?? ' ');
  let from = said.findLastIndex(
    ({ word }, index) => isAmount(word) || (/^an?$/.test(word) && isSameThing(index)),
  );
  if (/^an?$/.test(said[from]?.word ?? '')) return restart(slip, from);
  while (from > 0 && (isAmount(said[from - 1]?.word ?? '') || said[from - 1]?.word === 'a')) from--;
  if (from < 0) return undefined;
  const better = words.tokens.slice(at, at + phraseLength(words, at));
  const length = amountLength(better);
  const namesThingAgain = better
    .slice(length)
    .some(({ word }) => said.slice(from).some((old) => old.word === word));
  const oldLength = length === 1 && isNumber(said[from]?.word ?? '') ? 1 : amountLength(said.slice(from));
  return namesThingAgain || from + oldLength >= said.length
    ? restart(slip, from)
    : replace(said, from, oldLength, better.slice(0, length));
}

/** "to Marcus, sorry, to Marcia": the better words start as the slip did. */
function repairByEcho(slip: Slip): Repair | undefined {
  const { said, words, at, isSure } = slip;
  const first = words.word(at);
  const lastWhere = (test: (word: string) => boolean): number => said.findLastIndex(({ word }) => test(word));
  let from = lastWhere((word) => word === first);
  // "No wait, I already did that" takes the thought back, which a later stage does.
  if (words.word(at + 1) === 'already') return undefined;
  if (SUBJECT_PRONOUNS.has(first) && from >= 0) {
    // A new "I need to …" replaces the old one only when most of it is said again.
    const again = words.tokens.slice(at, at + said.length - from + 1).map(({ word }) => word);
    const isSaidAgain = said
      .slice(from + 2)
      .some(({ word }) => !isFunctionWord(word) && again.includes(word));
    return isSure && (isSaidAgain || isDangling(said.at(-1)?.word ?? '')) ? restart(slip, from) : undefined;
  }
  // "Oh wait, the vet is at 10" speaks of an earlier thought.
  if (startsStatement(words, at) && !said.some(({ word }) => isFinite(word))) return undefined;
  if (from < 0 && isSure && DETERMINERS.has(first)) from = lastWhere((word) => DETERMINERS.has(word));
  if (from < 0 && isSure && (PLAIN_VERBS.has(first) || CONTACT_VERBS.has(first))) {
    from = said.findLastIndex(
      ({ word }, index) => isVerb(word) && !DETERMINERS.has(said[index - 1]?.word ?? ''),
    );
    const isVerbAlone = phraseLength(words, at) === 1;
    const keepsObject = /^(it|her|him|them)$/.test(words.word(at + 1));
    if (from >= 0 && (isVerbAlone || keepsObject)) {
      return { ...replace(said, from, 1, words.tokens.slice(at, at + 1)), taken: isVerbAlone ? 1 : 2 };
    }
  }
  return from < 0 ? undefined : restart(slip, from);
}

/** "pumpkin, no sorry, sweet potato": the better words replace the last thing named. */
function repairLastThing(slip: Slip): Repair | undefined {
  const { said, words, at, isSure } = slip;
  if (
    opensRequest(words, at) ||
    startsStatement(words, at) ||
    isFunctionWord(words.word(at)) ||
    isNumber(words.word(at))
  )
    return undefined;
  if (ADJECTIVES.has(words.word(at)) && ADJECTIVES.has(said.at(-1)?.word ?? ''))
    return restart(slip, said.length - 1);
  const lastThing = startsWithGrocery(words, at) ? endsWithGrocery(said) : 0;
  if (lastThing > 0) {
    // "Chicken thighs, I mean breasts" is still chicken.
    const mended = [...said.slice(-lastThing, -1), ...words.tokens.slice(at, at + 1)];
    return restart(slip, said.length - (lastThing > 1 && isOneName(mended) ? 1 : lastThing));
  }
  if (!isSure) return undefined;
  const last = said.findLastIndex(({ when }) => !when);
  // "the blue folder, sorry, red folder" and "Dr Lee, sorry, Dr Li" go back as far as the better words reach.
  const better = words.tokens.slice(at, at + Math.min(3, phraseLength(words, at)));
  const echo = better.findIndex(({ word }) => word === said[last]?.word);
  const from = Math.max(0, last - Math.max(echo, 0));
  return last < 0
    ? undefined
    : restart(slip, from - Number(PEOPLE.has(words.word(at)) && PEOPLE.has(said[from - 1]?.word ?? '')));
}

function findSlip(kept: Token[], words: Words, cueAt: number): Slip | undefined {
  const sureEnd = words.skip(REPAIR_CUE, cueAt);
  const at = sureEnd > cueAt ? sureEnd : words.skip(FAINT_REPAIR_CUE, cueAt);
  const next = words.tokens[at];
  if (at === cueAt || !next || next.when || next.gap >= Gap.Line || words.gap(cueAt) >= Gap.Line)
    return undefined;
  if (words.has(DROP, at) || words.has(RETIME, at) || (words.has(CHANGE, at) && words.word(at) !== 'do'))
    return undefined;
  const isBare = /^(no|sorry)$/.test(words.word(cueAt)) && at === cueAt + 1;
  const isSetOff = words.gap(cueAt) > Gap.None && next.gap > Gap.None;
  const isSure = sureEnd > cueAt || (isBare && isSetOff) || (words.word(at - 2) === 'make' && at > cueAt + 1);
  const before = words.word(cueAt - 1);
  if (!isSure && (isDangling(before) || /^(with|say|have|got)$/.test(before))) return undefined;
  // After a full stop, a plain "actually" more often adds than corrects.
  if (!isSure && !isBare && (words.gap(cueAt) >= Gap.Stop || isVerb(next.word))) return undefined;
  const recent = kept.slice(-REACH);
  const said = recent.slice(
    Math.max(
      0,
      recent.findLastIndex(({ gap }) => gap >= Gap.Stop),
    ),
  );
  return { said, words, at, isSure };
}

/** Puts right the slips that are corrected on the spot. Corrections of dates and of earlier thoughts come later. */
export function repairSlips(words: Words): Words {
  const kept: Token[] = [];
  for (let index = 0; index < words.length; index++) {
    const slip =
      CUE_STARTS.has(words.word(index)) && kept.length > 0 ? findSlip(kept, words, index) : undefined;
    const repair =
      slip && (repairByDenial(slip) ?? repairAmount(slip) ?? repairByEcho(slip) ?? repairLastThing(slip));
    if (slip && repair) {
      kept.splice(kept.length - slip.said.length, slip.said.length, ...repair.said);
      index = slip.at + repair.taken - 1;
    } else {
      kept.push(words.tokens[index] as Token);
    }
  }
  return kept.length === words.length ? words : new Words(kept);
}
