import type { Aisle } from '../../schemas/aisle.schema';
import { setOf } from './word-set';

const mapOf = (pairs: string): Map<string, string> =>
  new Map(Array.from(setOf(pairs), (pair) => pair.split('=') as [string, string]));

export const JOINERS = 'and, plus, also, then, as well as, along with';

export const DETERMINERS = `
a, an, the, some, more, another, any, my, our, his, her, their, your, those, these, this, several, enough
maybe, probably, just, about
`;

export const ARTICLES = setOf('a an the some more');

/** Each opens words that say more of the thing before it. */
export const TAIL_OPENERS = `
for, from, if, with, without, in, at, on, to, of, or, but, not, no, that, which, when, while, unless, because
so, by, before, after, like, we, i, he, she, they, you, out, off, into, onto, as, preferably, ideally
`;

/** Tails whose object is itself goods: "tuna in oil", unlike "chips for the party". */
export const TAILS_OF_GOODS = setOf('with without in of or not no like');

export const TAIL_VERBS =
  'likes, liked, loves, wants, wanted, needs, uses, eats, prefers, asked, recommended';

/** Each stands for a thing already named: "the big one". */
export const STAND_INS = setOf('one ones kind type sort brand size flavor version please too');

export const FORMS = `
slices, pieces, chunks, cubes, strips, sticks, halves, wedges, rings, rounds, balls, pouch, cups, pots
bags, packets, pack, sachets, tubs, cans, tins, bottles, jars, cartons, box, refills, sheets, pods, minis
crowns, shavings, pearls, swirl, twists
singles, shreds, crumbles, florets, hearts, spears, stalks, tips, root, kernels, base, shells, blend, medley
concentrate, substitute, alternative, multipack, variety pack, selection, assortment, platter, thins, squares
`;

export const MODIFIERS = `
red, green, yellow, white, black, brown, blue, purple, pink, golden, gold, dark, light, lite, pale, clear
big, large, small, medium, little, mini, jumbo, giant, extra, double, triple, single, long, short, thick, thin
family size, king size, travel size, bite size, fun size, party size, regular, standard, bulk, value, size
fresh, frozen, canned, tinned, jarred, bottled, boxed, dried, dry, raw, ripe, cooked, ready, ready made, instant
organic, natural, plain, original, classic, pure, wild, local, free range, cage free, grass fed, pasture raised
good, nice, cheap, fancy, decent, best, new, old, usual, favorite, favourite, proper, real, other, spare, special
whole, half, ground, cut, split, loose, mixed, assorted, soft, hard, firm, extra firm, silken, smooth, crunchy
creamy, crispy, crusty, chunky, chewy, fizzy, sparkling, still, flat, curly, fine, coarse, heavy, lean, mature
sweet, sour, hot, cold, iced, mild, spicy, sharp, strong, bitter, savory, savoury, salty, tangy, smoky, zesty
low fat, full fat, nonfat, fat free, reduced fat, low sodium, low salt, low carb, low sugar, low calorie, diet
gluten free, dairy free, sugar free, lactose free, nut free, caffeine free, alcohol free, fragrance free, zero
no sugar, no salt, no added sugar, no pulp, non dairy, non alcoholic, non stick, high protein, high fiber, keto
vegan, vegetarian, plant based, kosher, halal, paleo, prebiotic, semi, uht, long life
whole wheat, whole grain, wholemeal, multigrain, stone ground, steel cut, old fashioned, all purpose, quick
extra virgin, virgin, cold pressed, bone in, skin on, center cut, thick cut, thin cut, dry roasted, thinly, freshly
italian, french, greek, spanish, mexican, indian, chinese, japanese, korean, thai, vietnamese, english, irish
scottish, welsh, british, american, canadian, german, dutch, turkish, persian, lebanese, moroccan, asian
jamaican, caribbean, african, mediterranean, hawaiian, atlantic, pacific, alaskan, belgian, russian, cuban, desi
antibacterial, disposable, reusable, biodegradable, compostable, sensitive, gentle, whitening, waterproof, daily
heavy duty, extra strength, maximum strength, overnight, nighttime, daytime, chewable, soluble, liquid, foaming
baby, infant, toddler, newborn, kids, childrens, mens, womens, adult, dog, cat, puppy, kitten, pet, senior
deli, homemade, home, homestyle, artisan, gourmet, premium, rustic, seasonal, heirloom, microwave, oven, cooking
baking, breakfast, lunch, dinner, party, birthday, christmas, easter, holiday, school, kitchen, bathroom, bbq
store brand, own brand, name brand, generic, kirkland, kirkland signature, great value, trader joes, costco
tesco, sainsburys, asda, aldi, lidl, waitrose, coles, woolworths, kroger, wegmans, publix, whole foods, percent
* percent: 0, 1, 2, 5, 10, 70, 80, 85, 90, 93, one, two, zero
* ply: 2, 3, two, three
* in 1: 2, 3
* grain: 7, 9, 12, seven, nine, twelve
size *: 0, 1, 2, 3, 4, 5, 6, 7, 8, one, two, three, four, five, six, seven
spf *: 15, 30, 50, 70
factor *: 15, 30, 50
* volt: 9, nine
* watt: 40, 60, 100
* inch: 6, 8, 9, 10, 12
honey roasted, honey baked, hickory smoked, oak smoked, applewood smoked, oven roasted
aged, free, style, flavor, aa, aaa, 9v, led, spf, super, ultra, tiny, round, square, wide, young, live, active, unripe, hass
`;

/** Each ties the noun before it to the noun after it: "chocolate covered almonds". */
export const LINKING_MODIFIERS = setOf(`
flavored flavor scented covered coated infused filled crusted dipped glazed wrapped based style free`);

export const ABBREVIATIONS = setOf('dr st mr mrs lb lbs oz fl doz pkg qt approx');

/** Written forms of one word. */
export const SPELLINGS = mapOf(`
&=and +=and n=and %=percent yoghurt=yogurt yoghurts=yogurts chilli=chili chillies=chilies chillis=chilies
chile=chili chiles=chilies doughnut=donut doughnuts=donuts aluminium=aluminum flavour=flavor fibre=fiber
flavoured=flavored whiskey=whisky houmous=hummus humous=hummus pitta=pita pittas=pitas daal=dal dhal=dal
dahl=dal omelette=omelet liquorice=licorice moisturiser=moisturizer sanitiser=sanitizer barbeque=barbecue
filet=fillet filets=fillets colouring=coloring`);

export const IRREGULAR_PLURALS = mapOf(`
leaves=leaf loaves=loaf halves=half knives=knife shelves=shelf scarves=scarf geese=goose mice=mouse
teeth=tooth children=child octopuses=octopu cacti=cactu`);

/** Plurals that name something other than their singular does. */
export const DISTINCT_PLURALS = setOf(`
peppers greens sweets bitters glasses shorts shapes halls mints minis singles thins rounds squares halves
lights smalls depends always pampers twirls roses heroes celebrations nerds dots wipes spirits likes loves
wants needs uses eats prefers its his this plus kids news goods ones franks dates bloomers crumbles bugles mixers scrubs puffs`);

/** Stems that give away an unknown word's aisle. */
export const TELLING_ENDINGS: [string, Aisle][] = [
  ['berri', 'produce'],
  ['melon', 'produce'],
  ['fruit', 'produce'],
  ['cress', 'produce'],
  ['bread', 'bakery'],
  ['brot', 'bakery'],
  ['cake', 'bakery'],
  ['torte', 'bakery'],
  ['kuchen', 'bakery'],
  ['wurst', 'meat'],
  ['burger', 'meat'],
  ['steak', 'meat'],
  ['fish', 'seafood'],
  ['milk', 'dairy'],
  ['cheese', 'dairy'],
  ['sauce', 'pantry'],
  ['bean', 'pantry'],
  ['wine', 'alcohol'],
];
