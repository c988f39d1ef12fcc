import { isNoun, namesGrocery } from './aisle';
import { qualifies } from './lexicon';
import { STAND_INS } from './lexicon/grammar';
import { isGrocery, termsOf, type Term } from './terms';
import { isPlural, loneStemOf, wordsOf } from './words';

export interface GrocerySpan {
  text: string;
  start: number;
  end: number;
  /** Whether the lexicon knows it as a grocery. */
  isKnown: boolean;
}

/** How the words between two commas or "and"s are read. */
interface Reading {
  /** Several things with nothing between them, so an unknown word is likely one more. */
  isRun: boolean;
  /** The speaker parts things with commas, so what has none between is likely one thing. */
  trustsCommas: boolean;
}

function completes(noun: Term, next: Term, { isRun, trustsCommas }: Reading): boolean {
  if (noun.role === 'maker' || next.role === 'form') return true;
  if (isPlural(noun.last) && noun.role !== 'unknown')
    return qualifies(noun.key, [next.key]) && noun.key !== next.key && !isRun && noun.aisle !== 'produce';
  if (next.role === 'head') return true;
  if (noun.role === 'unknown') return isPlural(noun.last) ? trustsCommas : !isRun || next.role === 'unknown';
  if (next.role === 'unknown') return !isRun;
  if (next.role === 'maker') return false;
  if (!isGrocery(noun) || !isGrocery(next)) return trustsCommas;
  return qualifies(noun.key, trustsCommas ? undefined : [next.key, loneStemOf(next.last.key)]);
}

function startsThing(previous: Term, term: Term, inTail: boolean, reading: Reading): boolean {
  if (term.role === 'tail' || term.role === 'tail-verb') return false;
  if (previous.role === 'tail-verb') return term.role !== 'unknown';
  if (!isNoun(previous)) return previous.role === 'amount' && term.role === 'amount' && !inTail;
  if (inTail && !isGrocery(term) && isNoun(term)) return false;
  if (isNoun(term))
    return !completes(previous, term, inTail ? { isRun: true, trustsCommas: false } : reading);
  if (term.role === 'modifier') {
    const mayLead = previous.role === 'unknown' ? !reading.isRun : reading.trustsCommas;
    return previous.role !== 'maker' && (inTail || !mayLead || isPlural(previous.last));
  }
  return previous.role !== 'unknown' || term.key !== 'the';
}

function splitStretch(terms: Term[], hasCommas: boolean): Term[][] {
  const thingCount = terms.filter(({ role }) => role === 'thing').length;
  const reading = { isRun: thingCount >= (hasCommas ? 3 : 2), trustsCommas: hasCommas && thingCount <= 2 };
  const things: Term[][] = [];
  let current: Term[] = [];
  let inTail = false;
  for (const term of terms) {
    const previous = current.at(-1);
    // "x4" counts the thing before it.
    const endsInCount = previous?.role === 'amount' && current.length > 1 && /^[x×]/.test(previous.first.key);
    const isCount = term.role === 'amount' && /^[x×]/.test(term.first.key);
    if (!previous || endsInCount || (!isCount && startsThing(previous, term, inTail, reading))) {
      current = [];
      things.push(current);
      inTail = false;
    }
    current.push(term);
    inTail ||= term.role === 'tail';
  }
  return things;
}

/** "the big one", "2 liters", "if they have it": words that say more of the thing before them. */
function isAfterthought(terms: Term[]): boolean {
  const tailStart = terms.findIndex(({ role }) => role === 'tail');
  const name = tailStart < 0 ? terms : terms.slice(0, tailStart);
  return !name.some(isNoun) || STAND_INS.has(name.at(-1)?.last.key ?? '');
}

function stretchesOf(terms: Term[]): { terms: Term[]; opener?: Term }[] {
  const stretches: { terms: Term[]; opener?: Term }[] = [{ terms: [] }];
  terms.forEach((term, index) => {
    // "red and green peppers" is one thing.
    const joinsModifiers =
      term.role === 'joiner' &&
      terms[index - 1]?.role === 'modifier' &&
      terms[index + 1]?.role === 'modifier';
    const parts = term.role === 'break' || (term.role === 'joiner' && !joinsModifiers);
    if (parts) stretches.push({ terms: [], opener: term });
    else stretches.at(-1)?.terms.push(term);
  });
  return stretches;
}

function spanOf(text: string, terms: Term[]): GrocerySpan {
  const start = terms[0]?.first.start ?? 0;
  const wordsEnd = terms.at(-1)?.last.end ?? start;
  const end = text[wordsEnd] === ')' ? wordsEnd + 1 : wordsEnd;
  return { text: text.slice(start, end), start, end, isKnown: namesGrocery(terms) };
}

/** Splits a run of things, with or without commas or "and", keeping every other word with its thing. */
export function splitGroceries(text: string): GrocerySpan[] {
  const terms = termsOf(wordsOf(text));
  const hasCommas = terms.some(
    ({ role }, index) => role === 'break' && index > 0 && index < terms.length - 1,
  );
  const things: Term[][] = [];
  let isLastKnown = false;
  for (const { terms: stretch, opener } of stretchesOf(terms)) {
    splitStretch(stretch, hasCommas).forEach((thing, index) => {
      const mayAttach = index > 0 || (opener?.role === 'break' && isLastKnown);
      if (mayAttach && isAfterthought(thing)) {
        things.at(-1)?.push(...thing);
      } else {
        things.push(thing);
        isLastKnown = thing.some(isGrocery);
      }
    });
  }
  return things.map((thing) => spanOf(text, thing));
}
