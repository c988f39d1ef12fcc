import { isNoun } from './aisle';
import { isBrandOf, qualifies } from './lexicon';
import { LINKING_MODIFIERS, TAILS_OF_GOODS } from './lexicon/grammar';
import { isGrocery, type Term } from './terms';
import { isPlural } from './words';

/** How the words between two commas or "and"s are read. */
interface Reading {
  /** Several things with nothing between them, so an unknown word is likely one more. */
  isRun: boolean;
  /** The speaker parts things with commas, so what has none between is likely one thing. */
  trustsCommas: boolean;
}

const RUN: Reading = { isRun: true, trustsCommas: false };

const isKindOf = (lead: Term, noun?: Term): boolean => noun !== undefined && qualifies(lead.key, noun.key);

/** "x4" and "size 4" tell of the thing before them. */
const isTrailing = ({ role, first, words }: Term): boolean =>
  role === 'amount' ? /^[x×]/.test(first.key) : first.key === 'size' && words.length > 1;

/** Anything can be a sauce or a powder, but only an animal has ribs. */
function takesHead(noun: Term, head: Term, { isRun, trustsCommas }: Reading): boolean {
  if (noun.role === 'unknown' || trustsCommas) return true;
  switch (head.aisle) {
    case 'pantry':
    case 'spices':
    case 'baking':
      return true;
    case 'meat':
      return noun.aisle === 'meat' || noun.aisle === 'seafood';
    case 'other':
      return !isRun && noun.role !== 'head';
    default:
      return !isRun || !isGrocery(noun);
  }
}

function completes(noun: Term, next: Term, afterNext: Term | undefined, reading: Reading): boolean {
  const { isRun, trustsCommas } = reading;
  if (noun.role === 'maker' || (next.role === 'form' && !isGrocery(next))) return true;
  if (isBrandOf(noun.key, next.key)) return true;
  // English keeps a leading noun singular.
  if (isPlural(noun.last)) return trustsCommas && !isGrocery(noun);
  if (next.role === 'form') return true;
  if (next.role === 'head') return takesHead(noun, next, reading);
  if (noun.role === 'unknown' || next.role === 'unknown') return !isRun || noun.role === next.role;
  if (next.role === 'maker') return false;
  if (!isGrocery(noun) || !isGrocery(next)) return trustsCommas;
  if (trustsCommas) return qualifies(noun.key);
  // "strawberry banana smoothie"
  return (
    isKindOf(noun, next) || (!isPlural(next.last) && isKindOf(noun, afterNext) && isKindOf(next, afterNext))
  );
}

function startsThing(previous: Term, term: Term, next: Term | undefined, reading: Reading): boolean {
  if (!isNoun(previous)) return previous.role === 'amount' && term.role === 'amount';
  if (isNoun(term)) return !completes(previous, term, next, reading);
  if (term.role !== 'modifier') return previous.role !== 'unknown' || term.key !== 'the';
  if (LINKING_MODIFIERS.has(term.first.key) && term.words.length === 1 && !isPlural(previous.last))
    return false;
  const mayLead = previous.role === 'unknown' ? !reading.isRun : reading.trustsCommas;
  return previous.role !== 'maker' && (!mayLead || isPlural(previous.last));
}

/** A tail runs until it has its object and a grocery follows. */
function endsTail(opener: Term, previous: Term, term: Term, next: Term | undefined): boolean {
  if (previous.role === 'tail-verb') return term.role !== 'unknown';
  if (isNoun(term) && !isGrocery(term)) return false;
  // "to bake a cake", "for making pancakes"
  const followsVerb = opener.key === 'to' || (previous.role === 'unknown' && previous.key.endsWith('ing'));
  if (followsVerb && !isGrocery(previous)) return false;
  if (previous.role === 'modifier' || previous.role === 'amount') {
    return isNoun(term) && !TAILS_OF_GOODS.has(opener.first.key);
  }
  // "for the big party", "from the new store"
  if (previous.role === 'unknown' && term.role !== 'thing' && next && !isGrocery(next) && isNoun(next))
    return false;
  return startsThing(previous, term, next, RUN);
}

/** Finds where each thing starts among words that have no comma or "and" between them. */
export function splitStretch(terms: Term[], hasCommas: boolean): Term[][] {
  const thingCount = terms.filter(({ role }) => role === 'thing').length;
  const reading = { isRun: thingCount >= (hasCommas ? 3 : 2), trustsCommas: hasCommas && thingCount <= 2 };
  const things: Term[][] = [];
  let current: Term[] = [];
  let tailOpener: Term | undefined;

  const startsAt = (term: Term, next: Term | undefined): boolean => {
    const previous = current.at(-1);
    if (!previous) return true;
    if (term.first.isBracketed) return false;
    if (previous.last.isBracketed && term.role !== 'tail') return current.some(isNoun);
    if (term.role === 'tail' || term.role === 'tail-verb' || isTrailing(term)) return false;
    if (isTrailing(previous)) return current.length > 1;
    return tailOpener
      ? endsTail(tailOpener, previous, term, next)
      : startsThing(previous, term, next, reading);
  };

  terms.forEach((term, index) => {
    if (startsAt(term, terms[index + 1])) {
      current = [];
      things.push(current);
      tailOpener = undefined;
    }
    current.push(term);
    if (term.role === 'tail') tailOpener = term;
  });
  return things;
}
