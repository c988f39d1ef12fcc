import { phraseKey, senseOf } from './lexicon';
import {
  CONTAINERS,
  MEASURES,
  NOT_COUNTED,
  NUMBER_WORDS,
  PACK_SIZES,
  VAGUE_COUNTS,
} from './lexicon/quantities';
import { stemOf, type Word } from './words';

const FIGURE = /^(?!0\d)(?:\d{1,4}(?:[.,-]\d{1,3})?[½¼¾⅓⅔]?|\d\/\d|\.\d+|[½¼¾⅓⅔])$/;
const FIGURE_WITH_UNIT = /^(?:\d+[x×])?[\d.,/½¼¾]+([a-z]+)$/;
const MULTIPLIER = /^(?:[x×]\d+|\d+[x×])$/;
const LONGEST_AMOUNT = 9;

export interface Quantity {
  /** The index after its last word, a closing "of" included. */
  end: number;
  /** False for a bare number, which may as well be part of a name. */
  hasUnit: boolean;
}

const isUnit = (key: string): boolean => MEASURES.has(key) || CONTAINERS.has(key);
const isUnitWord = (key: string): boolean =>
  isUnit(key) || isUnit(key.replace(/s$/, '')) || isUnit(stemOf(key));
const isNumber = (key: string): boolean => NUMBER_WORDS.has(key) || FIGURE.test(key);

/** "500g", "x4", "six-pack". */
function isNumberWithUnit({ key, text }: Word): boolean {
  if (MULTIPLIER.test(key)) return true;
  if (!text.includes('-')) return isUnitWord(FIGURE_WITH_UNIT.exec(key)?.[1] ?? '');
  const [number = '', unit = ''] = text.toLowerCase().split('-');
  return isNumber(number) && isUnitWord(unit);
}

/** The amount that starts at a word: "2", "2 lb", "half a dozen", "two large cans of", "a bunch of". */
export function quantityAt(words: Word[], start: number): Quantity | null {
  let found = null as Quantity | null;
  let isCounted = false;
  for (let index = start; index < start + LONGEST_AMOUNT; index += 1) {
    const word = words[index];
    if (!word) break;
    const { key } = word;
    const next = words[index + 1]?.key ?? '';
    const end = index + 1;
    const hasUnit = found?.hasUnit ?? false;
    if (key === 'of' && found?.end === index) return { end, hasUnit };
    if (NOT_COUNTED.has(next)) break;
    if (isNumberWithUnit(word)) {
      if (hasUnit) break;
      found = { end, hasUnit: true };
    } else if (isNumber(key) || (VAGUE_COUNTS.has(key) && (isCounted || next === 'of'))) {
      if (hasUnit && key !== 'half') break;
      found = { end, hasUnit };
    } else if (isUnitWord(key) && (isCounted || next === 'of' || key === 'dozen')) {
      // In "two rolls" the container is the thing itself.
      if (!MEASURES.has(key) && !next && start === 0 && !hasUnit) break;
      // "a pot roast", "2 bottle gourds"
      if (senseOf(phraseKey(key, next))?.wordCount === 2) break;
      found = { end, hasUnit: true };
    } else if (key === 'x' || key === '×') {
      if (!found) return isNumber(next) ? { end: end + 1, hasUnit: true } : null;
      // "2 x 500g" goes on.
      if (!/^\d/.test(next)) return { end, hasUnit: true };
    } else if (key === 'and') {
      if (!found || next !== 'a' || words[index + 2]?.key !== 'half') break;
    } else if (key === 'or' || key === 'to') {
      if (!found || hasUnit || !isNumber(next)) break;
    } else if (key === 'a' || key === 'an') {
      if (hasUnit && next !== 'half') break;
    } else if (!PACK_SIZES.has(key)) break;
    isCounted ||= !PACK_SIZES.has(key);
  }
  return found;
}
