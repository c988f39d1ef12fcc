import type { Aisle } from '../schemas/aisle.schema';
import { AISLE_SHIFTS, ERRAND_WORDS } from './lexicon/shifts';
import { isGrocery, termsOf, type Term } from './terms';
import { wordsOf } from './words';

export const AISLE_LABELS: Record<Aisle, string> = {
  produce: 'Produce',
  bakery: 'Bakery',
  deli: 'Deli',
  meat: 'Meat',
  seafood: 'Seafood',
  dairy: 'Dairy and eggs',
  pantry: 'Pantry',
  baking: 'Baking',
  spices: 'Herbs and spices',
  breakfast: 'Breakfast',
  snacks: 'Snacks and sweets',
  drinks: 'Drinks',
  alcohol: 'Beer, wine and spirits',
  frozen: 'Frozen',
  household: 'Household',
  'personal-care': 'Personal care',
  health: 'Health',
  baby: 'Baby',
  pets: 'Pets',
  other: 'Other',
};

export function isNoun({ role }: Term): boolean {
  return role === 'thing' || role === 'head' || role === 'maker' || role === 'form' || role === 'unknown';
}

/** The nouns that name the thing, without its tail ("for the party"). */
function namingNouns(terms: Term[]): Term[] {
  const nouns: Term[] = [];
  for (const term of terms) {
    if (term.role === 'tail' || (term.role === 'break' && nouns.length > 0)) break;
    if (isNoun(term)) nouns.push(term);
  }
  return nouns;
}

/** The last noun, passing over forms and makers: "turkey" in "turkey slices", "butter" in "butter Amul". */
function headOf(nouns: Term[]): Term | undefined {
  return nouns.findLast(({ role }) => role !== 'form' && role !== 'maker') ?? nouns.find(isGrocery);
}

export function namesGrocery(terms: Term[]): boolean {
  const nouns = namingNouns(terms);
  const head = headOf(nouns);
  if (!head) return false;
  const afterName = terms.slice(terms.indexOf(head) + 1).find(({ role }) => role !== 'form');
  if (afterName && ERRAND_WORDS.has(afterName.first.key)) return false;
  if (head.role === 'unknown') return nouns.some(({ role }) => role === 'maker');
  return isGrocery(head);
}

/** Whether the text names food, drink or household goods, going by its head noun. */
export function isGroceryThing(text: string): boolean {
  return namesGrocery(termsOf(wordsOf(text)));
}

/** Where a shop keeps the thing; 'other' when that is not known. */
export function aisleOf(text: string): Aisle {
  const words = wordsOf(text);
  const nouns = namingNouns(termsOf(words));
  // What is on a grocery list is most likely a grocery, so any known noun beats an unknown head.
  const head = headOf(nouns.filter(({ role }) => role !== 'unknown'));
  const aisle = head?.aisle ?? 'other';
  if (head?.role === 'thing' && aisle === 'other') return aisle;
  // A word inside a known name ("hot dog buns") shifts nothing.
  const loose = words.filter(({ start }) => !head || start < head.first.start || start > head.last.start);
  const cues = loose.filter(({ start }) =>
    nouns.every(({ first, last, wordCount }) => wordCount === 1 || start < first.start || start > last.start),
  );
  const shift = AISLE_SHIFTS.find(
    ({ cueWords, from }) => from.includes(aisle) && cues.some(({ key }) => cueWords.includes(key)),
  );
  return shift?.to ?? aisle;
}
