export const BABY = `
diapers, nappies, pull ups, training pants, nappy pants, swim diapers, swim nappies, wipes, water wipes, formula, follow on milk, toddler milk, infant milk, pacifiers, dummies, binky, teether, teething ring, teething gel, teething biscuits, teething wafers, bibs, burp cloths, muslins, sippy cups, teats, bottle nipples, nursing pads, breast pads, nipple cream, lanolin, breast milk bags, gripe water, gas drops, infacol, pedialyte, pediasure, nasal aspirator, sudocrem, desitin, bepanthen, butt paste, yogurt melts, food pouches, fruit pouches, pampers, huggies, luvs, goodnites, similac, enfamil, aptamil, cerelac, lactogen, rice cereal
baby *: food, wipes, formula, milk, cereal, rice, oatmeal, puffs, snacks, shampoo, lotion, oil, powder, wash, soap, bottles, puree, porridge, rusks
diaper *: cream, rash cream, bags, pail refills, genie refills
nappy *: cream, rash cream, bags, sacks
makers: gerber, ellas kitchen, cow and gate, beech nut, johnsons, hipp, sma, kendamil
baby rice cereal
`;
