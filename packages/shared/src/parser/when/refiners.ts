import type { Refiner } from 'chrono-node';
import { REPAIR_CUE_SOURCE } from '../vocabulary/chatter';
import { phrase, type Phrase } from '../words/phrase';
import { wordSet } from '../words/token';
import { wordBefore, type Context, type Piece } from './piece';
import { clashes, combine, competes, correct, hasDay, hasTime, isDate, type When } from './when';

const GLUE = phrase(
  ',? (preferably|probably|maybe|sometime|say|starting|beginning)? (at|on|in|of|by|for|from|before|around|-)? (the)? $',
);
const RANGE = phrase('(to|until|through|-|up to|up until|and (ending|ends) (on|at)?) $');
const CORRECTION = phrase(`
  (${REPAIR_CUE_SOURCE} | or? no+ | sorry | (oh|or)? (actually|wait) | (actually)? make (that|it) | scratch that) (not _{1,2})? (it's|its|(he|she|they) said|make (that|it)|let's (say|do))?
  (on|at|by|for|from|the)* (end: to|until)? $`);
const CONTRAST = phrase('(not|instead of|rather than) (on|at|the)* $');
const LONGEST_GAP = 48;

const PREPOSITIONS = wordSet('on at by for before from until through starting beginning around between due');
const SOFTENERS = wordSet('sometime starting beginning preferably');
/** An "on" after one of these verbs' objects is theirs only when no day follows that takes "on". */
const TAKES_NO_ON = /^ (at|in|today|tomorrow|tonight|this|every|each|\d+ (am|pm))\b/;

function matchGap(pattern: Phrase, gap: string): RegExpExecArray | null {
  pattern.here.lastIndex = 0;
  return pattern.here.exec(gap);
}

const refiner = (refine: (pieces: Piece[], context: Context) => Piece[]): Refiner => ({
  refine: (context, results) => refine(results as Piece[], context),
});

/** Of two pieces that overlap, the one that is sure stays, and else the longer. */
function keepLongest(pieces: Piece[]): Piece[] {
  const kept: Piece[] = [];
  for (const piece of pieces) {
    const last = kept.at(-1);
    if (!last || piece.index >= last.stop) kept.push(piece);
    else if (piece.text.length > last.text.length || (piece.text === last.text && last.needs)) {
      kept[kept.length - 1] = piece;
    }
  }
  return kept;
}

function corrected(first: When, better: Piece, isEnd: boolean): When {
  if (isEnd) return { ...first, end: better.when };
  // "March 3, no, 4": a bare number corrects the day when no time was given.
  const isDayNumber = better.needs && first.dayOfMonth && !first.clocks && /^ \d+$/.test(better.text);
  return correct(first, isDayNumber ? { dayOfMonth: Number(better.text) } : better.when);
}

/** What two neighbours mean together, if they belong together. `before` is the word ahead of the first. */
type Join = (first: Piece, second: Piece, gap: string, before: string) => When | undefined;

/** "Thursday, no wait, Friday" and "from Monday to Wednesday". */
function asCorrectionOrRange(first: Piece, second: Piece, gap: string, before: string): When | undefined {
  const [a, b] = [first.when, second.when];
  const bareGap = gap.replace(/[,.] /g, '');
  const correction = bareGap && !first.needs && matchGap(CORRECTION, bareGap);
  if (correction) return corrected(a, second, Boolean(correction.groups?.end));
  if (bareGap && !first.needs && matchGap(CONTRAST, bareGap)) return a;
  const isRange = matchGap(RANGE, gap) || (gap === 'and ' && before === 'between');
  if (!isRange || a.end || !isDate(a) || !isDate(b) || (first.needs && second.needs)) return undefined;
  // In "Monday to Wednesday at 9" the time is the start's.
  return hasDay(b) && hasTime(b) && !hasTime(a)
    ? { ...a, clocks: b.clocks, dayPart: b.dayPart, end: b }
    : { ...a, end: b };
}

/** "On Friday", "at 3" and "London time". */
function asOneMoment(first: Piece, second: Piece, gap: string): When | undefined {
  const [a, b] = [first.when, second.when];
  if (
    !(matchGap(GLUE, gap) || (gap === 'after ' && a.weekdays && hasDay(b))) ||
    (gap.includes('-') && competes(a, b))
  )
    return undefined;
  if (
    a.weekdays &&
    !a.repeat &&
    !b.weekdays &&
    hasDay(b) &&
    !hasTime(a) &&
    /^(before|after) (the )?$/.test(gap)
  ) {
    // "The Sunday before Easter" is the first Sunday from a week before it.
    return {
      ...b,
      weekdays: a.weekdays,
      shift: { months: 0, days: gap.startsWith('after') ? 1 : -7, workdays: 0, minutes: 0 },
      isCountedFrom: true,
    };
  }
  if (a.leadMinutes !== undefined)
    return a.length && gap === '' && hasDay(b) ? { ...b, shift: a.length } : undefined;
  const isUnsupported =
    first.needs === 'after' || (first.needs && second.needs && !a.nth && !a.shift && !b.dayPart);
  // Across a comma the clause decides, since the second piece may open the next thought.
  const isAcrossComma = gap.startsWith(',') && !first.needs && !second.needs;
  if (isUnsupported || isAcrossComma || clashes(a, b) || b.leadMinutes !== undefined) return undefined;
  if (first.needs && a.shift && !hasDay(b)) return undefined;
  if (
    second.needs &&
    (b.shift || (b.zone && !hasTime(a)) || (b.clocks && !b.end && gap !== '' && gap !== ', '))
  )
    return undefined;
  return combine(a, b);
}

const joining =
  (join: Join) =>
  (pieces: Piece[], { text }: Context): Piece[] => {
    const phrases: Piece[] = [];
    for (const piece of pieces) {
      const last = phrases.at(-1);
      const gap =
        last && piece.index - last.stop < LONGEST_GAP
          ? text.slice(last.stop + 1, piece.index + 1)
          : undefined;
      const when = last && gap !== undefined && join(last, piece, gap, wordBefore(text, last.index));
      if (last && when)
        Object.assign(last, { when, text: text.slice(last.index, piece.stop), needs: undefined });
      else phrases.push(piece);
    }
    return phrases;
  };

/** Takes in the words that introduce a phrase, and drops the phrases that only look like dates. */
function settle(phrases: Piece[], { text }: Context): Piece[] {
  let floor = 0;
  return phrases.filter((piece) => {
    const lead = wordBefore(text, piece.index);
    const isIntroduced = PREPOSITIONS.has(lead) && !(lead === 'on' && TAKES_NO_ON.test(piece.text));
    if (piece.needs && !(piece.needs === 'preposition' && isIntroduced)) return false;
    if ((lead === 'until' || lead === 'through') && !piece.when.end) piece.when = { end: piece.when };
    for (
      let word = lead, takes = isIntroduced && lead !== 'due';
      takes || SOFTENERS.has(word);
      takes = false
    ) {
      if (piece.index - word.length - 1 < floor) break;
      piece.index -= word.length + 1;
      piece.text = ` ${word}${piece.text}`;
      word = wordBefore(text, piece.index);
    }
    floor = piece.stop;
    return true;
  });
}

export const refiners = [keepLongest, joining(asOneMoment), joining(asCorrectionOrRange), settle].map(
  refiner,
);
