export const PETS = `
kibble, litter, kitty litter, catnip, cat grass, rawhide, bully sticks, pig ears, dentastix, greenies, milk bones, dental chews, dental sticks, chew toy, poop bags, poo bags, pee pads, puppy pads, training pads, litter box, litter tray, scratching post, wormer, dewormer, worming tablets, birdseed, bird seed, suet cakes, suet balls, fat balls, mealworms, cuttlebone, hay, timothy hay, wood shavings, fish flakes, chicken feed, layer pellets, pellets, water conditioner, pill pockets, dreamies, temptations, whiskas, friskies, fancy feast, meow mix, sheba, pedigree, purina, iams, tidy cats, frontline, nexgard, bravecto, schmackos
* food: dog, cat, pet, puppy, kitten, fish, bird, rabbit, hamster, guinea pig, turtle, wet, dry, parrot, goldfish
dog *: treats, biscuits, chews, bones, toy, shampoo
cat *: treats, biscuits, litter, toy, milk, sand
flea *: treatment, collar, drops, spray, medicine, and tick treatment
makers: blue buffalo, royal canin, hills science diet, science diet
* bedding: hamster, rabbit, pet, guinea pig
`;
