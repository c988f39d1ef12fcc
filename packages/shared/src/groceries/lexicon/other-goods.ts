export const OTHER_GOODS = `
heads: watch, table, maker
shirt, socks, tickets
`;
