export const HOUSEHOLD = `
paper towels, toilet paper, dish soap, detergent, laundry detergent, trash bags, bin bags, batteries, bleach, foil
`;
