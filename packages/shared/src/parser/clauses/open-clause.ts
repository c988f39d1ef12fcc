import { splitLeadIn } from '../thoughts/lead-in';
import { findDestination, headingAt, type ListRef } from '../thoughts/destination';
import { leadsToGrocery, shoppingAt, startsWithGrocery } from '../thoughts/groceries';
import { ADDING, POLITE, REMINDER } from '../vocabulary/lead-ins';
import { TAKE_BACK } from '../vocabulary/revisions';
import { CAUSATIVE_VERBS, REPORTING_VERBS } from '../vocabulary/verbs';
import { SUBJECT_PRONOUNS } from '../vocabulary/word-classes';
import { combine, isDate, type When } from '../when/when';
import { phrase } from '../words/phrase';
import { Gap, wordSet } from '../words/token';
import { isFinite, isPastTense, isVerb } from '../words/word-kind';
import type { Words } from '../words/words';
import { opensOccasion } from './openings';
import { startsAction } from './shape';

/** A clause as far as it has been read. */
export interface OpenClause {
  start: number;
  /** The first word after its lead-in. */
  bodyStart: number;
  kind: 'things' | 'action' | 'statement' | 'name';
  /** "Add … to my list" is one clause up to here, whatever it holds. */
  heldUntil: number;
  hasLeadIn: boolean;
  contentWords: number;
  when?: When;
  /** Up to here a verb would belong to a clause inside this one: "help Maya finish", "if you hold". */
  awaitsVerbUntil: number;
  /** It opened with "if" or "when", and the main part is still to come. */
  isCondition: boolean;
  /** It holds "can", "would" or "to", so a verb after "and" may share it. */
  hasModal: boolean;
}

export const CONDITION = phrase(
  '(if (!not|so)|when|whenever|once|before|after|while|next time|as soon as) (!that) | on (the|my) way',
);
const IS_IT_LISTED = phrase('(do|did) (i|we) | is | are | if | (check|see) (to see)? (if|whether)');
/** "The oil change is on Tuesday" only starts like a grocery. */
const NAMED_SUBJECT = phrase('(the|my|our) _{2,3} (is|are|was|starts|expires)');
const EMBEDS_A_CLAUSE = wordSet(
  'that because if when whenever where whether while which who what why how unless',
);
const MODALS = wordSet("can could would should will might must to it'd you");
const VERB_REACH = 5;
const DESTINATION_REACH = 40;

/** Where "add … to my list" ends, if the destination comes before another request does. */
function destinationEnd(words: Words, at: number, lists: ListRef[]): number {
  if (!words.has(ADDING, at) && !words.has(IS_IT_LISTED, at)) return 0;
  let end = at + 1;
  const isAnotherRequest = (index: number): boolean =>
    /^(add|remind|we|we're|oh)$/.test(words.word(index)) ||
    (words.word(index) === 'put' && index > at + 1) ||
    (words.word(index) === 'i' && /^(need|should|gotta)$/.test(words.word(index + 1)));
  while (end < at + DESTINATION_REACH && words.gap(end) < Gap.Stop && !isAnotherRequest(end)) end++;
  const destination = findDestination(words.slice(at, end), lists);
  return destination ? at + destination.end + Number(words.word(at + destination.end) === 'that') * 2 : 0;
}

export function openClause(words: Words, start: number, lists: ListRef[], isInList: boolean): OpenClause {
  const heading = headingAt(words, start, lists);
  const takenBack = words.skip(TAKE_BACK, start);
  const leadIn = splitLeadIn(words, heading?.end ?? (shoppingAt(words, takenBack) ? takenBack : start));
  const { intent } = leadIn;
  // "… remind me an hour before" is whole, so a lead-in after it opens the next clause.
  const reminderEnd =
    start > 0 && intent === 'reminder' ? words.skip(REMINDER, words.skip(POLITE, start)) : 0;
  const isLeadTime = words.tokens[reminderEnd - 1]?.when?.leadMinutes !== undefined;
  const bodyStart = isLeadTime ? reminderEnd : leadIn.end;
  const shopping = shoppingAt(words, bodyStart);
  const heldUntil = destinationEnd(words, bodyStart, lists);
  const isAction = startsAction(words, bodyStart);
  const isShopping = shopping && (shopping.isSupply || leadsToGrocery(words, shopping.end));
  const isBareThings =
    !shopping &&
    !isAction &&
    (isInList ||
      (heading !== undefined && heading.place !== 'calendar') ||
      (startsWithGrocery(words, bodyStart) &&
        !opensOccasion(words, bodyStart, 1) &&
        !words.has(NAMED_SUBJECT, bodyStart)));
  return {
    start,
    bodyStart: isShopping ? shopping.end : bodyStart,
    kind: isShopping || isBareThings ? 'things' : isAction || intent === 'todo' ? 'action' : 'name',
    heldUntil,
    hasLeadIn: intent !== undefined,
    contentWords: 0,
    awaitsVerbUntil: 0,
    isCondition: heldUntil === 0 && words.has(CONDITION, bodyStart),
    hasModal: false,
  };
}

/** Takes one more word into the clause. */
export function extend(clause: OpenClause, words: Words, at: number): void {
  const { word, when } = words.tokens[at] ?? { word: '' };
  if (when && (isDate(when) || when.leadMinutes !== undefined))
    clause.when = combine(clause.when ?? when, when);
  if (when || at < clause.bodyStart) return;
  clause.contentWords++;
  clause.hasModal ||= MODALS.has(word);
  const isTensed =
    isFinite(word) ||
    (clause.contentWords > 1 && isPastTense(word)) ||
    (at > clause.start && SUBJECT_PRONOUNS.has(words.word(at - 1)));
  if (
    isTensed &&
    at > clause.bodyStart - 1 &&
    (clause.kind === 'name' || (clause.kind === 'things' && clause.contentWords <= 3 && isFinite(word)))
  ) {
    clause.kind = 'statement';
  }
  const isSubject = SUBJECT_PRONOUNS.has(word) && !/^(it|there|you)$/.test(word);
  const isCausative =
    CAUSATIVE_VERBS.has(word) &&
    (word === 'sure' || !/^(a|an|<when>)$/.test(words.word(at + 1))) &&
    !/^(make|have|see|watch)$/.test(word);
  if (EMBEDS_A_CLAUSE.has(word) || REPORTING_VERBS.has(word) || isCausative || isSubject) {
    clause.awaitsVerbUntil = at + (word === 'that' || isSubject ? 2 : VERB_REACH);
  } else if (isFinite(word) || (isVerb(word) && at > clause.bodyStart)) {
    clause.awaitsVerbUntil = 0;
  }
}
