export const MEAT = `
chicken, beef, pork, turkey, lamb, bacon, sausages, mince, steak, burgers, hot dogs
heads: thighs, breasts, wings, chops
`;
