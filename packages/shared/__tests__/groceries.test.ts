import { describe, expect, it } from 'vitest';
import { aisleOf, isGroceryThing, splitAmount, splitGroceries, thingKey } from '../src';

const split = (text) => splitGroceries(text).map((thing) => thing.text);

describe('splitGroceries', () => {
  // Each is spoken as one run, with the bars left out.
  it.each([
    '2 kg atta|toor dal|curry leaves|paneer',
    'mac and cheese|milk|a dozen eggs',
    'half and half|7 up|salt and vinegar chips',
    'peanut butter|bread',
    'chocolate milk',
    'butter|milk',
    'eggs|noodles',
    'egg noodles|chicken broth',
    'rice milk',
    'chicken apple sausage',
    'corn tortilla chips',
    'pork loin chops',
    'chicken|yogurt',
    'chicken|chips|milk',
    'rice|milk|eggs',
    'strawberries|yogurt',
    'strawberry banana smoothie|mango yogurt',
    'apple|banana|orange',
    'turkey|cream of mushroom soup',
    'milk|ribs|lamb chops',
    'chocolate covered almonds|smoked salmon',
    'pecorino cheese|Kerrygold butter|Huggies wipes|Tide',
    'milk|zorbees|eggs|flurb|bread',
    'Duke’s mayo|unexpected cheddar',
    'chips for the party|dip',
    'milk if they have it|eggs',
    'eggs to bake a cake',
    'those cookies Everett likes|tuna in olive oil|pasta',
    'limes x4|diapers size 4|wipes',
    'milk (2%, organic)|eggs',
    'red and green peppers',
    'a cake for Sam and Priya',
    '2 lbs. ground beef|Dr. Pepper',
    'passport|charger|toothbrush|socks',
  ])('%s', (things) => {
    expect(split(things.replaceAll('|', ' '))).toEqual(things.split('|'));
  });

  it.each([
    ['chocolate, milk', ['chocolate', 'milk']],
    ['salt and pepper', ['salt', 'pepper']],
    ['milk eggs, bread', ['milk', 'eggs', 'bread']],
    ['milk,2 eggs', ['milk', '2 eggs']],
    ['milk, the big one, and eggs.', ['milk, the big one', 'eggs']],
    ['leek tart, the Zibbo charger & wellies', ['leek tart', 'the Zibbo charger', 'wellies']],
    ['• milk\r\n• eggs', ['milk', 'eggs']],
    [' , ', []],
  ])('follows the punctuation of %j', (text, things) => {
    expect(split(text)).toEqual(things);
  });

  it('says where each thing stands and whether it is known', () => {
    expect(splitGroceries('  Jalapeños and zorbees')).toEqual([
      { text: 'Jalapeños', start: 2, end: 11, isKnown: true },
      { text: 'zorbees', start: 16, end: 23, isKnown: false },
    ]);
  });

  it('drops no word but "and", in any order of words and any case', () => {
    const words =
      'milk and , 2 a of for the big one x4 sauce flurb eggs ( ) likes Heinz half cans 🥛 दाल'.split(' ');
    const content = (text) => text.replace(/\band\b|[\s,()]/g, '');
    let seed = 7;
    const pick = () => words[(seed = (seed * 48271) % 2147483647) % words.length];
    for (let round = 0; round < 3000; round++) {
      const text = Array.from({ length: 1 + (round % 9) }, pick).join(' ');
      expect(content(split(text).join(' ')), text).toBe(content(text));
      expect(split(text.toUpperCase()), text).toEqual(split(text).map((thing) => thing.toUpperCase()));
      expect(thingKey(text), text).not.toBe('');
      expect(splitAmount(text).name, text).not.toBe('');
    }
  });
});

describe('isGroceryThing', () => {
  it.each([
    'more contact lens solution',
    'a bottle of wine for Friday',
    'turkey slices',
    'crème fraîche',
    'brocolli',
    'thimbleberries',
    'allergy tablets',
    'mom some chocolate',
  ])('takes %s', (text) => expect(isGroceryThing(text)).toBe(true));

  it.each([
    'apple watch',
    'the kids',
    'coffee table',
    'an oil change',
    'tickets for the wine tasting',
    'back to Priya',
    'rid of the old milk',
    'the chicken out of the freezer',
    'Olive from school',
    'a mandolin',
    '',
  ])('refuses %j', (text) => expect(isGroceryThing(text)).toBe(false));
});

describe('aisleOf', () => {
  it.each([
    ['Frozen peas', 'frozen'],
    ['frozen blueberries', 'frozen'],
    ['canned tomatoes', 'pantry'],
    ['two cans of peaches', 'pantry'],
    ['dried basil', 'spices'],
    ['ground ginger', 'spices'],
    ['pepper', 'spices'],
    ['peppers', 'produce'],
    ['salmon fillets', 'seafood'],
    ['hot dog buns', 'bakery'],
    ['dog toothpaste', 'pets'],
    ['Cheez-Its', 'snacks'],
    ['nail polish remover', 'personal-care'],
    ['milk for the cat', 'dairy'],
    ['coffee table', 'other'],
    ['zorbees', 'other'],
  ])('puts %s in %s', (text, aisle) => expect(aisleOf(text)).toBe(aisle));
});

describe('splitAmount', () => {
  it.each([
    ['2 lb ground beef', 'ground beef', '2 lb'],
    ['milk 2 liters', 'milk', '2 liters'],
    ['milk - 2 gal', 'milk', '2 gal'],
    ['limes x4', 'limes', 'x4'],
    ['eggs (12)', 'eggs', '12'],
    ['a dozen eggs', 'eggs', 'a dozen'],
    ['two cans of tomatoes', 'tomatoes', 'two cans'],
    ['one and a half pounds of shrimp', 'shrimp', 'one and a half pounds'],
    ['2 x 500g mince', 'mince', '2 x 500g'],
    ['a six-pack of beer', 'beer', 'a six-pack'],
    ['2 large onions', 'large onions', '2'],
    ['2 bottle gourds', 'bottle gourds', '2'],
    ['two rolls', 'rolls', 'two'],
    ['2 1% milk', '1% milk', '2'],
    ['3 tickets', 'tickets', '3'],
  ])('%s', (text, name, amount) => expect(splitAmount(text)).toEqual({ name, amount }));

  it.each([
    '7up',
    '7 Up',
    '00 flour',
    '2% milk',
    'five spice',
    'half and half',
    '80/20 ground beef',
    'a pot roast',
    'diapers size 4',
    'omega 3',
    '2 Main Street',
    '1984',
  ])('finds none in %s', (name) => expect(splitAmount(name)).toEqual({ name, amount: null }));
});

describe('thingKey', () => {
  it.each([
    ['Tomatoes', ' 2 cans of  tomato'],
    ['Jalapeños', 'JALAPENO'],
    ['corn starch', 'cornstarch'],
    ['soy beans', 'soybean'],
    ['berries', 'a berry'],
    ['cookie', 'Cookies x2'],
    ['bay leaves', 'bay leaf'],
    ['mac & cheese', 'Mac and cheese.'],
    ['Duke’s yoghurt', "duke's yogurt"],
    ['Return the books', 'return the book'],
    ['Молоко', 'молоко'],
  ])('matches %s and %s', (one, other) => expect(thingKey(one)).toBe(thingKey(other)));

  it.each([
    ['milk', 'oat milk'],
    ['1% milk', '2% milk'],
    ['pepper', 'peppers'],
    ['tape', 'tap'],
    ['AA batteries', 'AAA batteries'],
    ['diapers size 3', 'diapers size 4'],
    ['2 Main Street', '14 Main Street'],
    ['दाल', 'दिल'],
    ['パン', 'バン'],
    ['🥛', '🥚'],
    ['???', '!!!'],
  ])('tells %s from %s', (one, other) => expect(thingKey(one)).not.toBe(thingKey(other)));
});
