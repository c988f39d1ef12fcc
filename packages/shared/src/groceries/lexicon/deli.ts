export const DELI = `
ham, salami, hummus, pepperoni, rotisserie chicken
`;
