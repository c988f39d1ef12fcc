export const PRODUCE = `
apples, bananas, oranges, lemons, limes, grapes, strawberries, blueberries, mango, avocado, tomatoes, potatoes, sweet potato, onions, garlic, ginger, carrots, celery, lettuce, spinach, broccoli, cucumber, peppers, mushrooms, corn, peas, cilantro, coriander, basil, curry leaves, tofu, okra, spring onions, chili
`;
