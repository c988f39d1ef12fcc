import { BEER_BRANDS, WINES } from './alcohol';
import { CEREAL_BRANDS } from './breakfast';
import { CHEESES } from './dairy';
import { TEAS } from './drinks';
import { SAUSAGES } from './meat';
import { PASTA_SHAPES } from './pantry';
import { FISH } from './seafood';

export type Pairing = [leads: string, nouns: string];

const FRUITS = `
strawberry, raspberry, blueberry, blackberry, cranberry, blackcurrant, cherry, berry, apple, pear, peach, apricot
plum, fig, grape, mango, pineapple, banana, orange, lemon, lime, grapefruit, watermelon, pomegranate, guava
passion fruit, lychee, rhubarb, coconut, fruit, elderflower, ginger, pumpkin, date, raisin, quince, gooseberry`;

const SWEET_FLAVORS = `
chocolate, dark chocolate, white chocolate, chocolate chips, vanilla, vanilla bean, caramel, salted caramel, toffee
butterscotch, cinnamon, mint, peppermint, almond, hazelnut, pistachio, walnut, pecan, mocha, matcha, oreo, custard
pumpkin spice, fudge, gingerbread, oat, maple, brown sugar, maple brown sugar, buttermilk, red bean, green tea
french vanilla, lemon poppy seed, apple cinnamon, cinnamon swirl`;

const SWEET_THINGS = `
yogurt, greek yogurt, ice cream, gelato, sorbet, popsicles, cake, cupcakes, cheesecake, muffins, scones, donuts, pie
tart, crumble, cobbler, danish, croissants, turnovers, strudel, cookies, biscuits, wafers, brownies, pudding, mousse
custard, jello, frosting, icing, syrup, milkshake, smoothie, shake, creamer, kefir, lassi, granola, oatmeal, waffles
pancakes, pop tarts, protein powder, fudge, candy, gummies, liqueur, latte, pastry, gum, flavoring, loaf, macarons
cream cheese, coffee creamer, protein shake, granola bars, pie filling, protein bars
truffles, souffle, eclairs, macaroons, shortbread, biscotti, taffy, lollipops, sundae, fondue, meringues`;

const FRUIT_THINGS = `
juice, jam, jelly, preserves, marmalade, compote, curd, chutney, nectar, cordial, squash, soda, seltzer, lemonade
sparkling water, tea, iced tea, kombucha, cider, vodka, gin, schnapps, drink, gatorade, fanta, la croix, salsa, applesauce`;

const MEATS = `
chicken, beef, pork, lamb, mutton, turkey, duck, veal, venison, bison, goat, fish, salmon, shrimp, prawn, crab
lobster, seafood, vegetable, veggie, veg, mushroom, soy, quorn`;

const MEAT_THINGS = `
sausages, burgers, mince, meatballs, hot dogs, franks, kebabs, kofta, schnitzel, satay, meat, jerky, pate, broth
stock, bouillon, gravy, soup, stew, curry, pie, casserole, dumplings, gyoza, potstickers, wontons, spring rolls
samosas, nuggets, burritos, tacos, enchiladas, fajitas, empanadas, tamales, lasagna, lasagne, biryani, korma, ramen
stir fry, fried rice, chow mein, shawarma, katsu, tempura, salami, bologna, pastrami, chorizo, sandwich, steak
bone broth, stew meat, keema, chowder, goulash, vindaloo, jalfrezi, tikka masala, pad thai, gumbo, paella, pasty, sliders, roast`;

const FILLINGS = `
cheese, pepperoni, margherita, tomato, spinach, mushroom, ricotta, garlic, onion, potato, sweet potato, pumpkin
butternut squash, broccoli, cauliflower, carrot, leek, pea, lentil, bean, black bean, jalapeno, chili, veggie
red pepper, roasted red pepper, herb, rosemary, basil, beet, beetroot, sesame, truffle, chipotle, cheddar, chive`;

const FILLED_THINGS = `
pizza, ravioli, tortellini, gnocchi, soup, bisque, quiche, risotto, hummus, dip, focaccia, pierogi, relish, fritters
burgers, burritos, pasty, pakora, paratha, aioli, powder, baby food`;

const SCENTS =
  'lavender, lemon, coconut, aloe, aloe vera, vanilla, rose, mint, charcoal, tea tree oil, citrus';

/** Things that name a kind of other things: any of the first list before any of the second is one thing. */
export const KIND_PAIRINGS: Pairing[] = [
  [FRUITS + SWEET_FLAVORS, SWEET_THINGS],
  [FRUITS, FRUIT_THINGS],
  [MEATS, MEAT_THINGS],
  ['spring mix, mesclun, frisee', 'lettuce, salad'],
  ['salmon, tuna, chicken, beef, lamb, duck', 'cat treats, dog treats, dog chews, kibble'],
  ['caramel, toffee, cheddar, white cheddar, sea salt, honey mustard, parmesan', 'popcorn, pretzels'],
  ['argan oil, tea tree, coconut, lavender, eucalyptus', 'shampoo, conditioner, laundry detergent'],
  [CHEESES, 'cheese'],
  [PASTA_SHAPES, 'pasta'],
  [FISH, 'fish, steak'],
  [SAUSAGES, 'sausage'],
  [WINES, 'wine'],
  [TEAS, 'tea, tea bags'],
  ['ranch, vinaigrette, balsamic, thousand island, blue cheese, honey mustard', 'salad dressing'],
  [FILLINGS, FILLED_THINGS],
  [
    SCENTS,
    'soap, hand soap, dish soap, shampoo, body wash, candles, toothpaste, floss, air freshener, deodorant',
  ],
  ['coffee, honey, peanut butter, maple syrup', 'ice cream, cake, gelato, granola, pretzels, granola bars'],
  [
    'teriyaki, satay, curry, tikka, peri peri, piri piri, lemon pepper, katsu',
    'chicken, beef, salmon, tofu, jerky',
  ],
  [
    'vanilla, chocolate',
    'almond milk, oat milk, soy milk, protein, protein bars, cereal, digestives, hobnobs',
  ],
  ['ranch, nacho cheese', 'doritos, chips, dip'],
  ['egusi, ogbono, pepper, okra, oxtail, wonton', 'soup, stew'],
];

/** Brands that are said alone ("Tide") as often as before what they sell ("Tide detergent"). */
export const BRAND_PAIRINGS: Pairing[] = [
  [
    'tide, persil, ariel, omo, daz, surf excel, woolite, downy, lenor, cascade, dawn, palmolive, vim',
    'detergent, laundry detergent, dish soap, soap, softener, washing powder, dishwasher pods, dishwasher tablets',
  ],
  [
    'clorox, lysol, dettol, domestos, swiffer',
    'bleach, wipes, disinfectant, soap, hand wash, hand soap, dusters, mop',
  ],
  ['bounty, charmin, andrex, cottonelle, kleenex', 'paper towels, toilet paper, toilet roll, tissues, wipes'],
  ['febreze, glade, air wick', 'air freshener, candles'],
  ['colgate, crest, sensodyne, aquafresh, listerine', 'toothpaste, toothbrush, mouthwash, floss'],
  [
    'dove, nivea, cerave, cetaphil, aveeno, neutrogena, olay, pantene, tresemme, head and shoulders, old spice',
    'soap, shampoo, conditioner, deodorant, body wash, face wash, moisturizer, sunscreen, cream',
  ],
  ['pampers, huggies, luvs, similac, enfamil, aptamil', 'diapers, nappies, wipes, pull ups, formula'],
  [
    'purina, pedigree, iams, whiskas, friskies, fancy feast, tidy cats',
    'food, dog food, cat food, litter, treats',
  ],
  ['chobani, fage, yoplait, activia, oikos, siggis, noosa', 'yogurt, greek yogurt'],
  ['oatly, fairlife, lactaid', 'milk, oat milk, chocolate milk'],
  ['lurpak, flora, country crock, coffee mate', 'butter, margarine, creamer'],
  [
    'philadelphia, philly, babybel, boursin, velveeta, laughing cow, cathedral city',
    'cheese, cream cheese, cheddar',
  ],
  ['lays, doritos, tostitos, ruffles, pringles, tayto', 'chips, potato chips, tortilla chips, crisps'],
  ['jif, skippy', 'peanut butter'],
  ['eggos', 'waffles, pancakes'],
  ['ben and jerrys, haagen dazs, halo top, magnum', 'ice cream'],
  ['nescafe, nespresso', 'coffee, coffee pods'],
  ['pg tips', 'tea, tea bags'],
  [
    'smirnoff, absolut, titos, grey goose, bacardi, jameson, jack daniels, tanqueray',
    'vodka, rum, whisky, gin',
  ],
  [BEER_BRANDS, 'beer, lager, stout'],
  [`${CEREAL_BRANDS}, nutri grain`, 'cereal'],
  ['vicks', 'vaporub, vapor rub'],
];

/** Names of two staples, which in a run are more often two things: "rice milk eggs". */
export const LOOSE_NAMES = `
rice milk, rice flour, rice cereal, rice crackers, rice wine, rice pudding, cheese bread, cheese rolls, cheese crackers
butter chicken, butter lettuce, butter cookies, butter beans, garlic butter, garlic oil, bread pudding, water crackers
tea biscuits, tea bread, sugar cookies, pasta salad, chicken salt, onion salt, beer nuts, beef bacon, turkey ham
pizza cheese, salad tomatoes, salad potatoes, salad onions, salad cucumber, beef tomatoes, fruit yogurt, jam sugar
honey beans, coffee syrup, cream crackers, cream biscuits, corn oil, corn bread, ham steak, olive bread, soda crackers
`;

const SNACKS = `
popcorn, chips, crisps, crackers, pretzels, almonds, peanuts, cashews, buns, bagels, sauce, vinegar, salad`;

/** As often two things in a run, so they pair only where nothing else is said beside them. */
export const LOOSE_PAIRINGS: Pairing[] = [
  [
    `${FRUITS}${SWEET_FLAVORS}\nhoney`,
    `${SWEET_THINGS}${FRUIT_THINGS}${SNACKS}\nchocolate, cereal, sausage, bars`,
  ],
  [
    `${MEATS}${FILLINGS}\nparmesan, buffalo`,
    `${MEAT_THINGS}${FILLED_THINGS}${SNACKS}\nwraps, sushi, omelet, wings, scampi`,
  ],
  ['chicken, turkey, pork, steak', 'sausage, fajitas, tacos, burritos, sandwich'],
  [`${SCENTS}, baking soda`, 'conditioner, detergent, toothpaste, cleaner'],
];
