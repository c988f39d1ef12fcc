export const FISH = `salmon, cod, haddock, hake, halibut, pollock, pollack, coley, whiting, plaice, sole, flounder, turbot, brill, tilapia, trout, char, steelhead, bass, bream, branzino, dorade, snapper, grouper, mahi mahi, swordfish, marlin, monkfish, catfish, carp, perch, pike, zander, walleye, mackerel, herring, kippers, sprats, whitebait, smelt, mullet, barramundi, flathead, basa, swai, hoki, john dory, dory, orange roughy, ling, lingcod, gurnard, sablefish, rockfish, redfish, whitefish, bluefish, kingfish, yellowtail, hamachi, amberjack, wahoo, bonito, sturgeon, eel, unagi, pomfret, pompano, rohu, hilsa, surmai, bangus, milkfish, snoek, croaker, shad, tilefish, trevally, tarakihi, ahi, sockeye, coho, saltfish, stockfish, bacalao, bacalhau, lox, gravlax, gravadlax, rollmops, sashimi, ceviche, surimi, caviar, roe, tobiko, ikura, bottarga, bombay duck, lutefisk, gefilte fish, barracuda, shark, skate wing, dogfish, anglerfish, wolffish, conger, lamprey, sea cucumber, sea urchin, jellyfish`;

export const SEAFOOD = `
seafood, shellfish, fish
${FISH}
shrimp, prawns, scampi, langoustines, lobster, lobster tails, crab, crab meat, crab legs, crab claws, crab sticks, crab cakes, crayfish, crawfish, crawdads, yabbies, krill, clams, mussels, oysters, scallops, cockles, whelks, winkles, periwinkles, abalone, paua, conch, geoduck, quahogs, littlenecks, pipis, squid, calamari, cuttlefish, octopus, escargot, snails, marinara mix, fish cakes, fish balls, fish pie mix, shrimp cocktail, prawn cocktail, moreton bay bugs
* salmon: sockeye, coho, king, chinook, keta
* tuna: ahi, yellowfin, bluefin, fresh, sushi grade
* steak: tuna, salmon, swordfish, halibut, cod, fish
* bass: sea, striped, chilean sea
* trout: rainbow, sea, ocean, steelhead, lake, brook
* prawns: king, tiger
* shrimp: tiger, gulf, cocktail, rock, salad
* crab: king, snow, dungeness, soft shell, imitation, mud, stone, lump
* clams: razor, littleneck, manila, cherrystone
* sole: dover, lemon
* scallops: sea, bay, king
sea bream, arctic char, salt cod, rock lobster, salmon burgers
scrod, porgy, pickerel, crappie, finnan haddie, limpets, brisling, elvers, fugu, sand dab, lobster thermidor, oysters rockefeller, katla, surimi sticks, seafood sticks
`;
