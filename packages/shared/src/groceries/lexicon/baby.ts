export const BABY = `
diapers, nappies, wipes
`;
