export const ALCOHOL = `
beer, wine, prosecco
`;
