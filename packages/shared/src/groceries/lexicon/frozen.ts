export const FROZEN = `
ice cream, pizza, fish fingers
`;
