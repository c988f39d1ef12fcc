export const BREAKFAST = `
cereal, oats, cheerios, granola
`;
