import { isNoun, namesGrocery } from './aisle';
import { splitStretch } from './boundaries';
import { isLooseName } from './lexicon';
import { STAND_INS } from './lexicon/grammar';
import { isOneProduct } from './one-product';
import { isGrocery, termsOf, type Term } from './terms';
import { isPlural, wordsOf } from './words';

export interface GrocerySpan {
  text: string;
  start: number;
  end: number;
  /** Whether the lexicon knows it as a grocery. */
  isKnown: boolean;
}

/** "the big one", "2 liters", "if they have it": words that say more of the thing before them. */
function isAfterthought(terms: Term[]): boolean {
  const tailStart = terms.findIndex(({ role }) => role === 'tail');
  const name = tailStart < 0 ? terms : terms.slice(0, tailStart);
  return !name.some(isNoun) || STAND_INS.has(name.at(-1)?.last.key ?? '');
}

/** "rice milk" beside other things, with nothing between, is rice and milk. */
function partLooseNames(terms: Term[]): Term[] {
  return terms.flatMap((term, index) => {
    const isInRun = terms[index - 1]?.role === 'thing' || terms[index + 1]?.role === 'thing';
    return isInRun && isLooseName(term.key) ? term.words.flatMap((word) => termsOf([word])) : term;
  });
}

/** The "and" of "red and green peppers" and of "cake for Sam and Priya". */
function joinsWithinThing(terms: Term[], index: number): boolean {
  const [twoBack, before, after, twoOn] = [-2, -1, 1, 2].map((step) => terms[index + step]);
  if (!before || !after) return false;
  if (after.first.isBracketed && before.last.isBracketed) return true;
  if (before.role === 'modifier')
    return !twoBack || !(isNoun(twoBack) || twoBack.role === 'tail' || twoBack.role === 'determiner');
  const isName = (term: Term): boolean => term.role === 'unknown' && !isPlural(term.last);
  return twoBack?.key === 'for' && isName(before) && isName(after) && !(twoOn && isNoun(twoOn));
}

function stretchesOf(terms: Term[]): { terms: Term[]; opener?: Term }[] {
  const stretches: { terms: Term[]; opener?: Term }[] = [{ terms: [] }];
  terms.forEach((term, index) => {
    const parts = term.role === 'break' || (term.role === 'joiner' && !joinsWithinThing(terms, index));
    if (parts) stretches.push({ terms: [], opener: term });
    else stretches.at(-1)?.terms.push(term);
  });
  return stretches;
}

function spanOf(text: string, terms: Term[]): GrocerySpan {
  const wordsStart = terms[0]?.first.start ?? 0;
  const wordsEnd = terms.at(-1)?.last.end ?? wordsStart;
  const start = /[($£€₹#@]/.test(text.charAt(wordsStart - 1)) ? wordsStart - 1 : wordsStart;
  const end = text[wordsEnd] === ')' ? wordsEnd + 1 : wordsEnd;
  return { text: text.slice(start, end), start, end, isKnown: namesGrocery(terms) };
}

/** Splits a run of things, with or without commas or "and", keeping every other word with its thing. */
export function splitGroceries(text: string): GrocerySpan[] {
  const terms = partLooseNames(termsOf(wordsOf(text)));
  const hasCommas = terms.some(
    ({ role }, index) => role === 'break' && index > 0 && index < terms.length - 1,
  );
  const things: Term[][] = [];
  let isLastKnown = false;
  const stretches = stretchesOf(terms).filter((stretch) => stretch.terms.length > 0);
  for (const { terms: stretch, opener } of stretches) {
    const standsApart = stretches.length === 1 || hasCommas || opener !== undefined;
    const parts = standsApart && isOneProduct(stretch) ? [stretch] : splitStretch(stretch, hasCommas);
    parts.forEach((thing, index) => {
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
