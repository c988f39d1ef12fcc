export const PERSONAL_CARE = `
soap, shampoo, toothpaste, deodorant, sunscreen
`;
