import type { Aisle } from '../schemas/aisle.schema';
import { AISLE_SHIFTS, ERRAND_WORDS, PLACES_OF_PEOPLE } from './lexicon/shifts';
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

const CARE_AISLES: Aisle[] = ['personal-care', 'health', 'baby', 'pets'];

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

function isErrand(afterHead: Term[]): boolean {
  const [next, ...rest] = afterHead.filter(({ role }) => role !== 'form');
  if (!next) return false;
  if (next.key === 'from') return rest.some(({ last }) => PLACES_OF_PEOPLE.has(last.key));
  return ERRAND_WORDS.has(next.first.key);
}

export function namesGrocery(terms: Term[]): boolean {
  const nouns = namingNouns(terms);
  const head = headOf(nouns);
  if (!head || isErrand(terms.slice(terms.indexOf(head) + 1))) return false;
  if (head.role !== 'unknown') return isGrocery(head);
  return nouns.some((noun) => isGrocery(noun) && (noun.role === 'maker' || noun.role === 'form'));
}

/** Whether the text names food, drink or household goods, going by its head noun. */
export function isGroceryThing(text: string): boolean {
  return namesGrocery(termsOf(wordsOf(text)));
}

/** Where a shop keeps the thing; 'other' when that is not known. */
export function aisleOf(text: string): Aisle {
  const terms = termsOf(wordsOf(text));
  // What is on a grocery list is most likely a grocery, so any known noun beats an unknown head.
  const nouns = namingNouns(terms).filter(({ role }) => role !== 'unknown');
  // "Nail polish remover" stands with the nail polish, not with the other removers.
  const isCleaner = nouns.at(-1)?.role === 'head' && nouns.at(-1)?.aisle === 'household';
  const head = (isCleaner && nouns.find(({ aisle }) => CARE_AISLES.includes(aisle))) || headOf(nouns);
  const aisle = head?.aisle ?? 'other';
  if (head && head.role !== 'form' && aisle === 'other') return aisle;
  // A word inside a known name ("hot dog buns") shifts nothing.
  const cues = terms.flatMap((term) =>
    isNoun(term) && (term === head || term.words.length > 1) ? [] : term.words,
  );
  const shift = AISLE_SHIFTS.find(
    ({ cueWords, from }) => from.includes(aisle) && cues.some(({ key }) => cueWords.includes(key)),
  );
  return shift?.to ?? aisle;
}
