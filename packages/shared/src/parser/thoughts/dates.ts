import { clashes, combine, hasTime, isDate, type When } from '../when/when';
import { phrase } from '../words/phrase';
import type { Token } from '../words/token';
import { isFinite, isPastTense } from '../words/word-kind';
import type { Words } from '../words/words';
import type { Thought } from './thought';

const PLANNING = phrase(
  "<when>* (i'll | we'll | (i|we) will | (i'm|we're|i am|we are) (going to|gonna) | let's)",
);
const REARRANGED = phrase(
  'moved|rescheduled|pushed|changed|booked|scheduled|postponed|planned|set|switched|invited|confirmed|due|supposed|(said|told _) to',
);

const HAS_GOT = phrase("(have|has|/.+'(ve|s)/) (also|still)? got");
const GOT_THERE = phrase('got (to|back|home|out|through|in|into|off|/.+ed/)');

/** Whether the nearest verb puts the date behind us: "Tunde had a temperature on Monday". */
function tellsOfThePast(words: Words, at: number, when: When, isOccasion: boolean): boolean {
  const isSurelyAhead = (when.daysAhead ?? when.weeksAhead ?? when.monthsAhead ?? 0) > 0;
  if (isSurelyAhead || words.find(REARRANGED)) return false;
  const isTensed = ({ word }: Token, index: number): boolean =>
    !/^(be|get)$/.test(words.word(index - 1)) &&
    (isFinite(word) ||
      (isPastTense(word) &&
        !isFinite(words.word(index - 1)) &&
        !/^(the|a|an|my)$/.test(words.word(index - 1))));
  const verb = words.tokens.slice(0, at).findLast(isTensed) ?? words.tokens.find(isTensed);
  // "I've got a lesson" and "I got a dentist appointment" speak of having one.
  const isHaving =
    verb?.word === 'got' && (words.find(HAS_GOT) !== undefined || (isOccasion && !words.find(GOT_THERE)));
  return verb !== undefined && isPastTense(verb.word) && !isHaving;
}

/** The date of a thought, and the words that said it. Date words that do not fit it stay in the title. */
export function pickDate(
  words: Words,
  { shape, intent }: Pick<Thought, 'shape' | 'intent'>,
  isOccasion: boolean,
): { when?: When; used: Token[] } {
  const isRemark = shape === 'statement' && intent === undefined && !words.has(PLANNING);
  const candidates = words.tokens.filter(
    ({ when }, index) =>
      when && !when.isPast && !(isRemark && tellsOfThePast(words, index, when, isOccasion)),
  );
  const rank = ({ when = {} }: Token): number => (isDate(when) ? Number(Boolean(when.isLoose)) : 2);
  let when: When | undefined;
  const used: Token[] = [];
  for (const token of candidates.sort((a, b) => rank(a) - rank(b))) {
    const part = token.when ?? {};
    // "For 20 minutes" is the length of an event or a repeat, and otherwise part of what is to be done.
    const isLengthAlone = !isDate(part) && part.leadMinutes === undefined;
    if (isLengthAlone && !(when && (isOccasion || when.repeat || intent === 'calendar'))) continue;
    if (when && (clashes(when, part) || (when.shift?.minutes && isDate(part)))) continue;
    const { length, ...rest } = part;
    when = combine(
      when ?? { isLoose: part.isLoose },
      part.leadMinutes === undefined ? { ...rest, ...(length && { length }) } : rest,
    );
    used.push(token);
  }
  if (!when) return { used };
  if (!isDate(when)) return intent === 'reminder' ? { when, used } : { used: [] };
  const isHabit =
    isRemark && !isOccasion && when.isLoose && !(hasTime(when) && when.clocks) && !words.find(REARRANGED);
  return isHabit ? { used: [] } : { when, used };
}
