import { z } from 'zod';

/** In the order of a usual walk through a shop. */
export const aisleSchema = z.enum([
  'produce',
  'bakery',
  'deli',
  'meat',
  'seafood',
  'dairy',
  'pantry',
  'baking',
  'spices',
  'breakfast',
  'snacks',
  'drinks',
  'alcohol',
  'frozen',
  'household',
  'personal-care',
  'health',
  'baby',
  'pets',
  'other',
]);

export type Aisle = z.infer<typeof aisleSchema>;
