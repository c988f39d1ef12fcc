import type { Aisle } from '../../schemas/aisle.schema';
import { ALCOHOL } from './alcohol';
import { BABY } from './baby';
import { BAKERY } from './bakery';
import { BAKING } from './baking';
import { BREAKFAST } from './breakfast';
import { DAIRY } from './dairy';
import { DELI } from './deli';
import { DRINKS } from './drinks';
import { FROZEN } from './frozen';
import { HEALTH } from './health';
import { HOUSEHOLD } from './household';
import { MEAT } from './meat';
import { PANTRY } from './pantry';
import { PERSONAL_CARE } from './personal-care';
import { PETS } from './pets';
import { PRODUCE } from './produce';
import { SEAFOOD } from './seafood';
import { SNACKS } from './snacks';
import { SPICES } from './spices';

/** Names are in lower case, with no accents, hyphens or apostrophes, and spelled as `SPELLINGS` has them. */
export const AISLE_WORDS: [Aisle, string][] = [
  ['produce', PRODUCE],
  ['dairy', DAIRY],
  ['meat', MEAT],
  ['seafood', SEAFOOD],
  ['bakery', BAKERY],
  ['deli', DELI],
  ['pantry', PANTRY],
  ['baking', BAKING],
  ['spices', SPICES],
  ['breakfast', BREAKFAST],
  ['snacks', SNACKS],
  ['drinks', DRINKS],
  ['alcohol', ALCOHOL],
  ['frozen', FROZEN],
  ['household', HOUSEHOLD],
  ['personal-care', PERSONAL_CARE],
  ['health', HEALTH],
  ['baby', BABY],
  ['pets', PETS],
];
