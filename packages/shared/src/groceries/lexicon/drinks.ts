export const DRINKS = `
water, juice, coffee, tea, soda, coke, 7 up
`;
