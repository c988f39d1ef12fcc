export const SEAFOOD = `
fish, salmon, shrimp, prawns, cod
`;
