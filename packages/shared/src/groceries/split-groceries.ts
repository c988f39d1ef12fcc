import { isNoun, namesGrocery } from './aisle';
import { splitStretch } from './boundaries';
import { STAND_INS } from './lexicon/grammar';
import { isGrocery, termsOf, type Term } from './terms';
import { wordsOf } from './words';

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
