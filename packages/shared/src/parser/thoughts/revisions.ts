import { startsAction } from '../clauses/shape';
import type { Clause } from '../clauses/split-clauses';
import { splitAmount } from '../../groceries/split-amount';
import { textOf } from '../title';
import { CHANGE, DROP, DROP_ON_SECOND_THOUGHT, RETIME, TAKE_BACK } from '../vocabulary/revisions';
import { markDates } from '../when/mark-dates';
import { combine, correct, isDate, type When } from '../when/when';
import { isNumber } from '../words/numbers';
import { phrase } from '../words/phrase';
import { Gap, type Token } from '../words/token';
import { isPastTense } from '../words/word-kind';
import type { Words } from '../words/words';
import { findMention, keysOf, type Mention } from './mentions';
import { splitThings } from './things';
import type { Thought } from './thought';

const AFTERTHOUGHT = phrase(
  "(i|we|he|she|they|it)? (already) _* $ | (i|we|i've|we've|it's|he|she|they|there's|because) _* $ | (off|from) (the|my)? _? list _* $ | after all $ | _{1,2} (has|is)? (already)? (done|did|doing|got|sorted|handled|handling) (it|that|them) _* $",
);
const CONTRAST = phrase('(not|instead of|rather than) _+ $ | instead $');
const BEFORE_NEW_VALUE = phrase(
  "(is|are|it's|that's|was|should be|will be|starts|to|for|at|on|be|actually|really|now|moved|got|has|been|changed|back|pushed|due|until)+ $",
);
const INSTEAD = phrase('instead of | rather than | in place of');
const SWAPPING = phrase("(let's)? (make (that|it)|get|buy|grab|do)");
const IT = phrase("(it|that|this|it's|that's|them|those)? (one)? $");

function remove(thoughts: Thought[], { thought, thing }: Mention): void {
  if (thing && thought.things) thought.things = thought.things.filter((other) => other !== thing);
  if (!thing || thought.things?.length === 0) thoughts.splice(thoughts.lastIndexOf(thought), 1);
}

/** "Scratch that". */
function takeBack(thoughts: Thought[], { words, joint }: Clause): Words | undefined {
  const end = words.skip(TAKE_BACK);
  const thought = thoughts.at(-1);
  if (end === 0 || !thought) return undefined;
  // A sentence of its own takes back the whole sentence before it.
  const isWhole =
    joint.gap >= Gap.Stop &&
    joint.start === joint.end &&
    end === words.length &&
    words.word(end - 1) === 'that';
  remove(thoughts, { thought, thing: isWhole ? undefined : thought.things?.at(-1) });
  // "I found the card, never mind" takes back the job that this settles.
  const isNews = !thought.intent && thought.words.slice(0, 3).some(({ word }) => isPastTense(word));
  const settled = isNews ? findMention(thoughts, thought.words) : undefined;
  if (settled) remove(thoughts, settled);
  const rest = words.slice(end);
  return rest.has(AFTERTHOUGHT) && !/need|have to|should/.test(textOf(rest.tokens))
    ? words.slice(0, 0)
    : rest;
}

/** "Never mind the eggs". */
function dropByName(thoughts: Thought[], { words, joint }: Clause): Words | undefined {
  const isPlainRemoval = /^(skip|remove|delete|take|cross|drop)$/.test(words.word(0));
  const start =
    words.skip(DROP) || (joint.isSecondThought || isPlainRemoval ? words.skip(DROP_ON_SECOND_THOUGHT) : 0);
  if (start === 0) return undefined;
  const rest = words.slice(start);
  const named = rest.slice(0, rest.find(AFTERTHOUGHT)?.start).tokens;
  const whole = findMention(thoughts, named);
  const last = thoughts.at(-1);
  if (last && keysOf(named).length === 0 && words.has(DROP)) {
    remove(thoughts, { thought: last, thing: last.things?.at(-1) });
    return words.slice(0, 0);
  }
  const each = splitThings(named)
    .flatMap((thing) => findMention(thoughts, thing) ?? [])
    .filter(({ thing }) => thing);
  const mentions = each.length > 0 ? each : whole ? [whole] : [];
  // "Take the chicken out" is a job of its own, although chicken is on the list.
  const isOwnJob =
    !joint.isSecondThought &&
    !words.has(DROP) &&
    !(words.word(0) === 'drop'
      ? each.length > 0 && named.length <= 3 && !named.some(({ word, when }) => when || word === 'off')
      : /^skip|off|list/.test(textOf(words.tokens).toLowerCase()));
  if (mentions.length === 0 || isOwnJob || (words.word(0) === 'take' && !/off/i.test(textOf(words.tokens))))
    return undefined;
  for (const mention of mentions) if (thoughts.includes(mention.thought)) remove(thoughts, mention);
  return words.slice(0, 0);
}

/** The date at the end of a correction, where a bare number is an hour: "make the dentist 3". */
function newDate({ tokens }: Words): { when: When; at: number } | undefined {
  let at = tokens.findLastIndex(({ when, word }) => !when && !isNumber(word)) + 1;
  while (at < tokens.length - 1 && !tokens[at]?.when && tokens[at + 1]?.when) at++;
  const [first] = tokens.slice(at);
  if (!first) return undefined;
  const said = first.when
    ? tokens.slice(at)
    : markDates([{ ...first, word: 'at' }, ...tokens.slice(at)]).tokens;
  const dates = said.flatMap(({ when }) => when ?? []);
  // "Move it from Thursday to Friday" reads as a range, of which the end is meant.
  const when = dates.length > 0 && dates.reduce(combine);
  return when && !when.isPast ? { when, at } : undefined;
}

function changeAmount({ thought, thing = [] }: Mention, better: Token[]): boolean {
  const amount = splitAmount(textOf(thing)).amount?.split(' ').length ?? 0;
  const isAmountAlone = splitAmount(`${textOf(better)} things`).name === 'things';
  const kept = thing.slice(better.length === 1 && isNumber(thing[0]?.word ?? '') ? 1 : amount);
  thought.things = thought.things?.map((other) =>
    other === thing ? [...better, ...(isAmountAlone ? kept : [])] : other,
  );
  return true;
}

/** "Make the milk two gallons", "make that three avocados". */
function changeThing(thoughts: Thought[], words: Words): boolean {
  const valueAt = words.tokens.findIndex(
    ({ word }, index) => isNumber(word) || word === 'to' || (index > 0 && word === 'a'),
  );
  const isPronoun = /^(it|that)$/.test(words.word(0));
  const better = words.tokens.slice(isPronoun ? 1 : valueAt + Number(words.word(valueAt) === 'to'));
  const last = thoughts.at(-1);
  const mention =
    findMention(
      thoughts,
      (isPronoun || valueAt === 0 ? better : words.tokens.slice(0, valueAt)).filter(
        ({ word }) => !isNumber(word),
      ),
    ) ?? (isPronoun && last ? { thought: last, thing: last.things?.at(-1) } : undefined);
  return (
    (isPronoun || valueAt >= 0) &&
    better.length > 0 &&
    mention?.thing !== undefined &&
    changeAmount(mention, better)
  );
}

/** "Make that Swiss instead of provolone". */
function swapThing(thoughts: Thought[], { words }: Clause): Words | undefined {
  const instead = words.find(INSTEAD);
  const start = words.skip(SWAPPING);
  const mention = instead && instead.start > start && findMention(thoughts, words.tokens.slice(instead.end));
  if (!mention || !mention.thing || start === 0) return undefined;
  changeAmount(mention, words.tokens.slice(start, instead.start));
  return words.slice(0, 0);
}

/** "The bank meeting is at 10", when that meeting was given a time before. */
function restatesTime(thoughts: Thought[], words: Words): boolean {
  if (!words.has(RETIME)) return false;
  const earlier = findMention(thoughts, words.tokens)?.thought;
  const known = keysOf(earlier?.words ?? []);
  return earlier?.shape === 'name' && keysOf(words.tokens).every((key) => known.includes(key));
}

/** "Actually make the dentist 3", "oh wait, the vet is on Friday", "no, Friday". */
function change(thoughts: Thought[], { words: all, joint }: Clause): Words | undefined {
  const verbEnd = all.skip(CHANGE);
  const isPlainChange = /^(make|move|change|push|switch|shift|bump|reschedule)$/.test(all.word(verbEnd - 1));
  if (!joint.isSecondThought && !isPlainChange && !restatesTime(thoughts, all)) return undefined;
  const words = all.slice(verbEnd, all.find(CONTRAST)?.start || undefined);
  const done = all.slice(0, 0);
  const date = newDate(words);
  if (date) {
    const named = words.slice(0, date.at);
    const subject = named.slice(0, named.find(BEFORE_NEW_VALUE)?.start);
    const isLatest = subject.has(IT) && !subject.tokens.some(({ when }) => when);
    const thought = isLatest
      ? (thoughts.slice(-2).findLast(({ when }) => when) ?? thoughts.at(-1))
      : findMention(thoughts, subject.tokens)?.thought;
    const isOwnJob = !isLatest && !joint.isSecondThought && !thought?.when;
    const isNewAction = verbEnd === 0 && startsAction(words) && thought?.words[0]?.word !== words.word(0);
    if (thought && !thought.things && !isOwnJob && !isNewAction && (isDate(date.when) || thought.when)) {
      const isMove = date.when.end && isPlainChange && all.word(verbEnd - 1) !== 'make' && !thought.when?.end;
      thought.when = correct(thought.when ?? {}, isMove ? (date.when.end ?? {}) : date.when);
      return done;
    }
  }
  const isAboutThing = isPlainChange && (joint.isSecondThought || /^(it|that)$/.test(words.word(0)));
  return isAboutThing && changeThing(thoughts, words) ? done : undefined;
}

/** Applies a clause that takes back or changes an earlier thought, and returns the words of it that remain. */
export function revise(thoughts: Thought[], clause: Clause): Words {
  if (thoughts.length === 0) return clause.words;
  return (
    takeBack(thoughts, clause) ??
    dropByName(thoughts, clause) ??
    swapThing(thoughts, clause) ??
    change(thoughts, clause) ??
    clause.words
  );
}
