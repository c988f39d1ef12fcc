import { foldText } from '../text/fold';
import { ARTICLES } from './lexicon/grammar';
import { splitAmount } from './split-amount';
import { loneStemOf, stemOf, wordsOf } from './words';

/** Equal for the same thing in any case, spacing, plural, accent or amount. */
export function thingKey(text: string): string {
  const keys = wordsOf(splitAmount(text).name)
    .filter(({ isBreak }) => !isBreak)
    .map(({ key }) => key);
  const nameStart = keys.findIndex((key) => !ARTICLES.has(key));
  const name = keys.slice(Math.max(nameStart, 0));
  const stems = name.length === 1 ? name.map(loneStemOf) : name.map(stemOf);
  // Spaces go, except between figures: "1 12" is not "11 2". Every y is stemmed, so "soy bean" is "soybean".
  const key = stems
    .join(' ')
    .replace(/ (?!\d)|(\D) /g, '$1')
    .replace(/y/g, 'i');
  return key || foldText(text) || text;
}
