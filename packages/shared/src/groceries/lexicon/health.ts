export const HEALTH = `
ibuprofen, vitamins, band aids
`;
