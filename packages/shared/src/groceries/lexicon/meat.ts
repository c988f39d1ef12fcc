export const SAUSAGES = `chorizo, andouille, andouillette, kielbasa, bratwurst, knackwurst, weisswurst, bockwurst, currywurst, boerewors, merguez, linguica, longaniza, longganisa, boudin, morcilla, haggis, scrapple, cotechino, salsiccia, sujuk, sucuk, lap cheong, kransky, cevapi, hot links, quarter pounders, veggie dogs, beyond meat, impossible meat, quorn, tofurky`;

export const MEAT = `
meat, poultry, chicken, chook, beef, pork, lamb, mutton, veal, turkey, duck, goose, goat, venison, bison, buffalo, rabbit, hare, quail, pheasant, partridge, grouse, pigeon, squab, guinea fowl, capon, poussin, cornish hen, game hen, elk, boar, kangaroo, ostrich, emu, wagyu, gammon, bacon, rashers, lardons, streaky, sausages, snags, bangers, chipolatas, steak, mince, keema, qeema, burgers, hamburger, cheeseburger, sliders, meatballs, meatloaf, rissoles, kebabs, kabobs, kofta, kofte, souvlaki, satay, schnitzel, hot dogs, franks, frankfurters, wieners, weiners, saveloy, brats, little smokies, pigs in blankets, roast, joint of beef
heads: thighs, breasts, wings, drumsticks, drumettes, wingettes, legs, chops, cutlets, loin, tenderloin, tenders, shanks, shoulder, belly, ribs, giblets, gizzards, liver, kidneys, hocks, trotters, knuckle, cheeks, necks, bones, links
forms: patties, fillets, escalopes, medallions, skewers
ribeye, rib eye, sirloin, top sirloin, porterhouse, t bone, fillet mignon, scotch fillet, eye fillet, new york strip, striploin, tri tip, brisket, rump, topside, silverside, prime rib, london broil, chateaubriand, entrecote, bavette, onglet, picanha, tomahawk, eye of round, top round, bottom round, ground round, osso buco, oxtail, tripe, offal, sweetbreads, tongue, chitterlings, chitlins, fatback, salt pork, boston butt, pork butt, pork crackling, suckling pig, turkey crown, turducken, chicken quarters, leg quarters, chicken feet, chicken maryland, chicken kiev, chicken kyiv, cordon bleu, marrow bones, soup bones, beef shin, carne asada, carnitas, al pastor, barbacoa, bulgogi, galbi, kalbi, char siu, suya, shawarma, gyro, doner, tocino, sosaties, pulled pork, burnt ends, beef wellington, steak tartare, stew meat, sausage meat, goat meat, crown roast, ham hock, ham steak, spiral ham
* steak: ribeye, rib eye, sirloin, strip, flank, skirt, hanger, flat iron, round, cube, chuck, rump, fillet, porterhouse, t bone, minute, stewing, braising, frying, blade, salisbury, gammon, pork, lamb, beef, tomahawk, new york strip, denver, tenderloin, venison
* roast: pot, chuck, rump, rib, beef, pork, lamb, sirloin, round, shoulder, loin, standing rib
* ribs: short, spare, baby back, back, country style, st louis
* of lamb: leg, rack, shoulder, neck, breast, saddle
* joint: beef, pork, lamb, gammon, bacon, roasting, ham
* bacon: streaky, back, turkey, canadian, maple, peameal, middle, shortcut, hickory, applewood, slab, beef
* beef: ground, stewing, stew, angus, wagyu, stir fry
* sausage: italian, breakfast, cumberland, lincolnshire, cocktail, andouille, polish, lorne, toulouse, blood, chinese, chorizo, merguez, kielbasa, bratwurst
* pudding: black, white
* burgers: veggie, bean, black bean, beyond, impossible, turkey, beef, quarter pounder
${SAUSAGES}
makers: oscar mayer, jimmy dean, johnsonville, perdue, butterball, hillshire farm, hebrew national, smithfield, applegate, aidells, jennie o, clonakilty
ground chuck, beef chuck
meat loaf, fowl, spatchcock, duckling, guinea hen, porkchop, tournedos, gigot, scallopini, pigs feet, bone marrow, beef tongue, ox tongue, veal roast, swiss steak, pepper steak, wiener schnitzel, chicken cordon bleu, chicken parmigiana, chicken parma, sauerbraten, pemmican, kishke, faggots, hamburger meat, taco meat, burger meat, hamburger patties, steak tips, chicken hearts
curry cut, goat curry cut, chicken curry cut, mutton curry cut
`;
