export const BAKERY = `
bread, bagels, buns, rolls, tortillas, pita, naan, muffins, cake, crumpets, pie, hot dog buns
`;
