export const HOUSEHOLD = `
forms: spray
heads: cleaner, remover, freshener, polish, softener, repellent, killer, liners, descaler, degreaser, deodorizer
toilet paper, toilet roll, toilet tissue, loo roll, loo paper, bog roll, bath tissue, tp, paper towels, kitchen roll, kitchen paper, kitchen towels, tissues, facial tissues, tissue paper, kleenex, napkins, serviettes, paper napkins, paper plates, paper cups, paper bowls, plastic cups, plastic plates, plastic forks, plastic spoons, plastic knives, plastic cutlery, plastic utensils, disposable plates, disposable cups, disposable cutlery, solo cups, straws, paper straws, drinking straws, toothpicks, cocktail sticks, bamboo skewers, wooden skewers, chopsticks, doilies, coffee stirrers, cheesecloth, twine, kitchen twine, tupperware, food containers, storage containers, mason jars, canning jars, canning lids, foil trays, foil pans
foil, tin foil, aluminum foil, kitchen foil, alfoil, cling film, cling wrap, plastic wrap, saran wrap, glad wrap, reynolds wrap, beeswax wraps, parchment, ziploc, ziplock, baggies
* paper: parchment, baking, wax, waxed, greaseproof, butcher, freezer, wrapping, printer
* bags: trash, garbage, bin, rubbish, ziploc, ziplock, zip lock, zip, sandwich, freezer, storage, snack, lunch, paper, vacuum, hoover, compost, recycling, food, oven, lawn, leaf, kitchen, food waste, plastic, grocery, shopping, carrier
bin liners, refuse sacks, black sacks
detergent, laundry detergent, laundry soap, washing powder, washing liquid, washing up liquid, washing soda, soda crystals, fabric softener, fabric conditioner, dryer sheets, dryer balls, scent boosters, scent beads, color catchers, colour catchers, stain remover, stain stick, spray starch, lint roller, clothes pegs, clothespins, pegs, non bio, mothballs, moth balls, dish soap, dish liquid, dish detergent, dishwashing liquid, dishwash bar, rinse aid, fairy liquid
laundry *: pods, powder, liquid, capsules, tablets, sheets, sanitizer, gel
dishwasher *: pods, tablets, tabs, detergent, salt, powder, liquid, soap, gel, capsules
washing *: pods, capsules, tablets, gel, detergent
bleach, disinfectant, ammonia, borax, lye, caustic soda, phenyl, sugar soap, white spirit, cleaning supplies, cleaning products, cleaning vinegar, household goods, household supplies, drain unblocker, drain opener, toilet blocks, rim blocks, toilet duck, floor wax, wd 40, goo gone
* cleaner: all purpose, multi purpose, multi surface, surface, glass, window, toilet, toilet bowl, bathroom, kitchen, floor, oven, drain, carpet, shower, tile, grout, wood, washing machine, dishwasher, stainless steel, cream
* wipes: disinfecting, disinfectant, cleaning, antibacterial, clorox, lysol, dettol, surface, floor, flushable, lens, screen, sanitizing
* polish: furniture, shoe, silver, floor, wood, metal
* spray: bug, fly, cleaning, surface, room, insect, wasp, ant, mold, mould
sponges, scourers, scrubbers, scouring pads, scrub pads, steel wool, brillo, brillo pads, magic erasers, scrub daddy, dishcloths, dish cloths, cleaning cloths, microfiber cloths, j cloths, chux, dish towels, tea towels, dusters, feather duster, mop, mop heads, mop pads, broom, dustpan, dustpan and brush, squeegee, plunger, marigolds, swiffer, swiffer pads
* brush: dish, scrub, scrubbing, toilet, washing up, bottle
* gloves: rubber, dish, cleaning, washing up, latex, nitrile, disposable, vinyl
air freshener, candles, tea lights, wax melts, incense, incense sticks, agarbatti, camphor, reed diffuser, potpourri, matches, lighter, lighter fluid, firelighters, fire starters, charcoal, briquettes, kindling, firewood, propane, butane, citronella, mosquito coils, insecticide, fly paper, ant bait, roach bait, rat poison, batteries, light bulbs, bulbs, light globes, fuses, rubber bands, elastic bands, super glue, sellotape, softener salt, plant food
* traps: mouse, rat, ant, fly, roach, moth, fruit fly
* filter: water, brita, furnace, air, vacuum, fridge
* batteries: double a, triple a, c, d, button, coin, lithium, rechargeable, watch, hearing aid, alkaline
* tape: scotch, duct, masking, packing, sticky, parcel
tide, persil, ariel, omo, daz, surf excel, lenor, downy, woolite, oxiclean, vanish, napisan, dawn, cascade, palmolive, vim, clorox, lysol, dettol, domestos, harpic, lizol, cif, windex, pine sol, fabuloso, mr clean, mr muscle, mr sheen, ajax, comet, bar keepers friend, zoflora, cillit bang, febreze, glade, air wick, drano, pledge, charmin, bounty, andrex, cottonelle, calgon, jet dry, pine o cleen, spray and wipe
makers: duracell, energizer, reynolds, seventh generation, mrs meyers, ecover, arm and hammer, scotch brite, quilted northern, sorbent, quilton, brawny
hefty bags, dixie cups
toilet bowl brush, aluminum pans, paper towel rolls, toilet paper rolls
dish sponges
`;
