export const CEREAL_BRANDS = `cheerios, honey nut cheerios, corn flakes, frosted flakes, bran flakes, frosties, rice krispies, rice bubbles, coco pops, cocoa puffs, cocoa pebbles, fruity pebbles, froot loops, fruit loops, lucky charms, special k, raisin bran, all bran, sultana bran, shredded wheat, shreddies, weetabix, weet bix, weetos, mini wheats, grape nuts, chex, rice chex, corn chex, wheaties, kix, trix, apple jacks, corn pops, golden grahams, capn crunch, captain crunch, cinnamon toast crunch, honey bunches of oats, crunchy nut, fruit and fiber, alpen, sugar puffs, puffed wheat, chocos, life cereal, reeses puffs, krave, magic spoon`;

export const BREAKFAST = `
cereal, oats, oatmeal, porridge, porridge oats, rolled oats, oat bran, granola, muesli, bircher, grits, farina, cream of wheat, ready brek, oat so simple, pancakes, hotcakes, french toast, pancake mix, waffle mix, pop tarts, toaster pastries, belvita, nutri grain, up and go, upma, pinhead oats, groats
${CEREAL_BRANDS}
* cereal: bran, oat, wheat, corn, granola, cheerios
* bars: cereal, breakfast, oat
makers: kelloggs, quaker, general mills, kashi, uncle tobys, flahavans, kodiak, natures path, sanitarium
hominy grits, buttermilk pancakes, gruel, atole, wheat flakes, oat flakes, wheat biscuits, overnight oats, breakfast biscuits, maltabella, pronutro
`;
