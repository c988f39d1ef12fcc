export const PETS = `
dog food, cat food, cat litter
`;
