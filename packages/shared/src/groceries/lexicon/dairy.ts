export const DAIRY = `
milk, eggs, butter, cheese, cheddar, parmesan, yogurt, cream, sour cream, cream cheese, half and half, paneer, ghee
* milk: oat, almond, chocolate, soy
`;
