/** Things that name a kind of other things: any of the first list before any of the second is one thing. */
export const PAIRINGS: [leads: string, nouns: string][] = [
  [
    'strawberry, raspberry, blueberry, vanilla, chocolate, lemon, mango, peach, cherry, apple, orange, coconut',
    'yogurt, ice cream, cake, jam, juice, muffins, cookies, pie, tea',
  ],
  ['chicken, beef, pork, turkey, lamb, vegetable', 'sausages, broth, stock, soup, burgers, mince'],
];
