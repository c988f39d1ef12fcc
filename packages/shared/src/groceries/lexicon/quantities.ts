import { setOf } from './word-set';

export const NUMBER_WORDS = setOf(`
one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen
eighteen nineteen twenty thirty forty fifty sixty seventy eighty ninety hundred half quarter twentyfour
twentyfive thirtytwo thirtysix`);

/** Counts only after "a" or before "of". */
export const VAGUE_COUNTS = setOf('couple few lot lots load loads bit plenty');

export const MEASURES = setOf(`
g gm gr gram gramme kg kilo kilogram mg lb pound oz ounce fl fluid ml cl dl l lt ltr liter litre milliliter
millilitre gal gallon qt quart pt pint dozen doz ct count pk pc pcs tsp tbsp teaspoon tablespoon`);

export const CONTAINERS = setOf(`
bag bar block bottle box bulb bunch bundle can canister carton case clove container crate cup ear fillet
handful head jar jug keg knob link loaf loaves multipack pack package packet pair piece pot pouch punnet rack
rasher roll sachet sack scoop sheet slab sleeve slice sprig stalk stick tin tray tub tube wedge wheel`);

/** May stand between a number and its container: "two large cans". */
export const PACK_SIZES = setOf(
  'big large small little medium giant jumbo huge more extra whole about another',
);

/** A number before one of these is no amount. */
export const NOT_COUNTED = setOf('percent am pm oclock');
