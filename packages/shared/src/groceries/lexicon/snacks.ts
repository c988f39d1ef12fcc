export const SNACKS = `
chips, crisps, cookies, crackers, chocolate, nuts, popcorn
`;
