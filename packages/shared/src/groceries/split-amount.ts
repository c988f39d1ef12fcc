import { quantityAt } from './quantity';
import { isGrocery, termsOf } from './terms';
import { isPlural, wordsOf } from './words';

export interface NameAndAmount {
  name: string;
  amount: string | null;
}

const MARKS_BESIDE_AMOUNT = ' \t,:-–—()';

function trimMarks(text: string, side: 'start' | 'end'): string {
  let [start, end] = [0, text.length];
  const isMark = (index: number): boolean => start < end && MARKS_BESIDE_AMOUNT.includes(text.charAt(index));
  while (side === 'start' && isMark(start) && text[start] !== '(') start += 1;
  while (side === 'end' && isMark(end - 1) && text[end - 1] !== ')') end -= 1;
  return text.slice(start, end).trim();
}

/** Parts an entry into its thing and how much of it, each as it was written. */
export function splitAmount(text: string): NameAndAmount {
  const words = wordsOf(text).filter(({ isBreak }) => !isBreak);
  const terms = termsOf(words);
  const [first, last, beforeLast] = [terms[0], terms.at(-1), terms.at(-2)];
  if (!first || !last || !beforeLast) return { name: text.trim(), amount: null };

  if (first.role === 'amount') {
    // A bare number must count something: "2 tickets", but not "2 Main Street".
    const isCount = terms.some(isGrocery) || words.some(isPlural) || ['1', 'one'].includes(first.last.key);
    if (!isCount && !quantityAt(words, 0)?.hasUnit) return { name: text.trim(), amount: null };
    const amount = text.slice(first.first.start, first.last.end).replace(/\sof$/i, '').trim();
    return { name: trimMarks(text.slice(first.last.end), 'start').replace(/^\.\s+/, ''), amount };
  }
  if (last.role === 'amount') {
    // A bare number counts only after a grocery: "eggs 12", but not "diapers size 4" or "gate 12".
    const hasUnit = quantityAt(words, words.length - last.words.length)?.hasUnit;
    if (hasUnit || (isGrocery(beforeLast) && /^\d/.test(last.first.key))) {
      const amount = text.slice(last.first.start, last.last.end);
      return { name: trimMarks(text.slice(0, last.first.start), 'end'), amount };
    }
  }
  return { name: text.trim(), amount: null };
}
