import type { Aisle } from '../../schemas/aisle.schema';
import { setOf } from './word-set';

interface AisleShift {
  cueWords: string[];
  from: Aisle[];
  to: Aisle;
}

const FRESH: Aisle[] = ['produce', 'meat', 'seafood', 'deli'];
const FOOD: Aisle[] = [...FRESH, 'bakery', 'dairy', 'pantry', 'baking', 'spices', 'breakfast', 'snacks'];
const CARE: Aisle[] = ['household', 'personal-care', 'other'];

/** Words that move a thing from its usual aisle. The first that applies wins. */
export const AISLE_SHIFTS: AisleShift[] = [
  {
    cueWords: 'dog dogs cat cats puppy kitten pet pets hamster aquarium flea'.split(' '),
    from: [...CARE, 'health', 'snacks', 'pantry'],
    to: 'pets',
  },
  { cueWords: ['baby', 'infant', 'toddler', 'newborn'], from: [...CARE, 'breakfast', 'snacks'], to: 'baby' },
  { cueWords: ['frozen'], from: [...FOOD, 'drinks', 'other'], to: 'frozen' },
  {
    cueWords: 'canned tinned jarred can cans tin tins jar jars pickled'.split(' '),
    from: [...FRESH, 'frozen', 'other'],
    to: 'pantry',
  },
  { cueWords: ['ground', 'powdered', 'granulated'], from: ['produce'], to: 'spices' },
  { cueWords: ['dried', 'dehydrated', 'instant', 'powdered'], from: [...FRESH, 'dairy'], to: 'pantry' },
  { cueWords: ['mix'], from: ['bakery', 'dairy'], to: 'baking' },
  {
    cueWords: 'fish salmon tuna cod shark marlin shrimp prawn crab'.split(' '),
    from: ['meat'],
    to: 'seafood',
  },
  { cueWords: ['fresh'], from: ['spices', 'frozen'], to: 'produce' },
  { cueWords: ['deli', 'sliced', 'shaved', 'cooked'], from: ['meat'], to: 'deli' },
];

/** After a grocery, these make it a chore: "get the chicken out", "get the carpet cleaner fixed". */
export const ERRAND_WORDS =
  setOf(`out off up down back away ready done made fixed changed checked cleaned repaired serviced started going
  sorted replaced installed tested into onto`);

/** What is fetched from these is a person, even one called Olive or Rosemary. */
export const PLACES_OF_PEOPLE = setOf(
  'school preschool daycare nursery kindergarten practice training camp airport class lesson',
);
