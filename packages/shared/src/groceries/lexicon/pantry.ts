export const PANTRY = `
rice, pasta, noodles, beans, oil, olive oil, peanut butter, jam, honey, soup, broth, stock, ketchup, mayo, mustard, tuna, mac and cheese, toor dal, atta, pesto
heads: sauce, paste
`;
