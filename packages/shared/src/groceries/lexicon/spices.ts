export const SPICES = `
salt, pepper, hing, cumin, paprika, five spice
heads: powder, seeds, seasoning
`;
