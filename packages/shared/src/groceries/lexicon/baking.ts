export const BAKING = `
flour, sugar, yeast, baking soda, 00 flour
`;
