export const PASTA_SHAPES = `spaghetti, spaghettini, linguine, linguini, fettuccine, fettuccini, tagliatelle, tagliolini, pappardelle, bucatini, capellini, angel hair, vermicelli, penne, penne rigate, rigatoni, ziti, macaroni, fusilli, rotini, farfalle, conchiglie, orecchiette, orzo, risoni, ditalini, cavatappi, cavatelli, gemelli, campanelle, casarecce, radiatori, paccheri, trofie, strozzapreti, mafaldine, manicotti, cannelloni, pastina, stelline, acini di pepe, fregola, mostaccioli, rotelle, garganelli, pici, lumache, gnocchi, spaetzle, spatzle, fideo, elbows, elbow macaroni, lasagna sheets, lasagne sheets, kraft dinner, easy mac, spaghetti hoops, spaghettios, chef boyardee`;

export const PANTRY = `
heads: sauce, paste, dressing, marinade, glaze, puree, vinaigrette, spread, filling, topping, meal kit, dinner kit
rice, basmati, arborio, carnaroli, risotto, sona masoori, quinoa, couscous, bulgur, bulghur, barley, farro, freekeh, spelt, kamut, millet, sorghum, teff, amaranth, buckwheat, kasha, fonio, polenta, hominy, samp, wheat, wheat berries, cracked wheat, pearl barley, pearl couscous, israeli couscous, grains, poha, sabudana, dalia, murmura, puffed rice, garri, gari, fufu, pounded yam, amala, eba, banku, kenkey, ugali, mealie meal, mielie meal, maize meal, egusi, ogbono, attieke, farofa, rice a roni, stuffing, stove top, stove top stuffing, paxo, instant mash, potato flakes, hamburger helper
* rice: basmati, jasmine, arborio, sushi, wild, brown, white, long grain, short grain, medium grain, sticky, glutinous, risotto, paella, bomba, pilau, calrose, minute, sona masoori, ponni, idli, ofada, pudding, boil in the bag, coconut
pasta, mac and cheese, mac cheese, macaroni and cheese, macaroni cheese
${PASTA_SHAPES}
* pasta: penne, bow tie, shell, elbow, angel hair, spiral, chickpea, lentil, rotini, fusilli, rigatoni, orzo, farfalle, linguine, fettuccine, spaghetti, macaroni, ziti, wheat, alphabet
noodles, ramen, udon, soba, somen, shirataki, rice vermicelli, sevai, seviyan, maggi, indomie, top ramen, shin ramyun, ramyun, buldak, mi goreng, rice paper, nori, kombu, wakame, dulse, kelp, hijiki, seaweed, bonito flakes, katsuobushi, dashi, konjac, tteok
* noodles: egg, rice, ramen, udon, soba, glass, cellophane, hokkien, lasagna, cup, pot, maggi, hakka, chow mein, lo mein, vermicelli, spaghetti, shirataki, buckwheat, two minute, 2 minute, super, singapore, pad thai, kelp, sweet potato
beans, lentils, chickpeas, chick peas, garbanzos, cannellini, pulses, legumes, dal, chana, chole, rajma, moong, masoor, toor, urad, lobia, kala chana, kabuli chana, horse gram, green gram, black gram, soybeans, soya chunks, frijoles, ful medames, pork and beans, mushy peas, split peas, black eyed peas, pigeon peas, gungo peas, cowpeas, marrowfat peas, pease pudding, flageolet, tvp
* beans: black, kidney, pinto, navy, cannellini, garbanzo, lima, butter, fava, mung, adzuki, azuki, borlotti, haricot, great northern, baked, refried, chili, soy, soya, black eyed, lupini, white, red, honey, locust, cranberry
* lentils: puy, beluga
* dal: toor, tur, tuvar, arhar, moong, mung, masoor, urad, chana
tuna, tuna fish, albacore, albacore tuna, sardines, anchovies, pilchards, spam, vienna sausages, corned beef hash, potted meat, clam juice, chili con carne, stew
* tomatoes: crushed, diced, chopped, peeled, stewed, sun dried, san marzano, fire roasted
passata, rotel, artichoke hearts, hearts of palm, palm hearts, bamboo shoots, water chestnuts, roasted red peppers, roasted peppers, piquillo peppers, pimentos, pepperoncini, peppadews, chipotles in adobo, chipotle peppers, creamed corn, cream corn, cream style corn, fruit cocktail, applesauce, apple sauce, crushed pineapple, maraschino cherries, ackee, vine leaves, grape leaves, preserved lemons, coconut milk, coconut cream, creamed coconut, cream of coconut, tamarind, imli, kokum, fried onions, crispy onions, bacon bits, croutons, breadcrumbs, bread crumbs, panko, matzo meal, taco shells, taco kit, tostada shells, corn husks, papad, papadums, poppadoms, pappadums
olives, capers, caper berries, pickles, gherkins, cornichons, sauerkraut, giardiniera, piccalilli, relish, chutney, achar, achaar, umeboshi, takuan, kalamata, chow chow
* olives: kalamata, castelvetrano, manzanilla, nicoise
* pickle: dill, branston, mango, lime, bread and butter, sandwich, garlic
* chutney: mango, tomato, onion, mint, tamarind, coconut, apple, fig, coriander
soup, broth, stock, bouillon, consomme, bisque, chowder, minestrone, borscht, mulligatawny, vichyssoise, tom yum, cup a soup, gravy, gravy granules, gravy browning, bisto, oxo, gravox, bovril, better than bouillon, bone broth, clam chowder, lobster bisque, corn chowder, scotch broth, maggi cubes, rasam, sambar
* soup: chicken noodle, noodle, french onion, split pea, miso, lentil, minestrone, wonton, egg drop, hot and sour, tortilla, oxtail, leek and potato, pea and ham, tomato basil, tomato and basil, carrot and coriander, broccoli cheddar, matzo ball, chicken and rice, italian wedding, bean
cream of *: mushroom, chicken, celery, tomato, potato
cream of * soup: mushroom, chicken, celery, tomato, potato, broccoli, asparagus
oil, evoo, cooking spray, frylight, vanaspati, dalda
* oil: olive, vegetable, canola, sunflower, rapeseed, sesame, coconut, avocado, peanut, groundnut, corn, palm, mustard, grapeseed, safflower, soybean, walnut, truffle, chili, rice bran, flaxseed, gingelly, cooking, frying, hemp, spray, garlic, sesame seed, almond
vinegar, balsamic, acv, mirin, verjuice, cooking wine, shaoxing wine, rice wine, lemon juice, lime juice
* vinegar: balsamic, apple cider, cider, red wine, white wine, wine, rice, rice wine, malt, sherry, champagne, raspberry, coconut, cane
ketchup, catsup, mustard, dijon, mayo, mayonnaise, aioli, miracle whip, salad cream, ranch, thousand island, tabasco, sriracha, cholula, tapatio, valentina, franks red hot, worcestershire, hp, a1, tamari, shoyu, ponzu, hoisin, teriyaki, kecap manis, sambal, sambal oelek, gochujang, doenjang, ssamjang, doubanjiang, miso, wasabi, horseradish, harissa, zhug, amba, ajvar, chermoula, chimichurri, mole, sofrito, recaito, salsa, salsa verde, pesto, marinara, alfredo, bolognese, ragu, arrabbiata, puttanesca, carbonara, pomodoro, bechamel, hollandaise, bearnaise, remoulade, romesco, tahini, tahina, chili crisp, chili crunch, lao gan ma, shito, chakalaka, belacan, bagoong, nam pla, coconut aminos, liquid aminos, liquid smoke, peri peri, piri piri, chamoy, condiments, demi glace, roux, curry roux, prego, dolmio, kewpie, vegenaise, grey poupon, banana ketchup, tomato ketchup
* sauce: soy, soya, fish, oyster, hot, bbq, barbecue, tomato, pasta, pizza, spaghetti, steak, brown, mint, tartar, tartare, cocktail, cranberry, sweet and sour, sweet chili, chili garlic, black bean, duck, plum, peanut, satay, enchilada, taco, buffalo, vodka, cheese, curry, stir fry, bread, a1, chipotle, horseradish, burger, wing, xo, schezwan, chocolate, caramel, salsa, a 1
* paste: tomato, curry, ginger garlic, ginger and garlic, miso, chili, tamarind, shrimp, anchovy, red bean, bean, sesame, garlic, ginger, harissa, tikka
* mustard: dijon, honey, wholegrain, grain, yellow, english, deli
* dressing: salad, ranch, caesar, blue cheese, thousand island, balsamic, honey mustard, green goddess, poppy seed, sesame
* mayo: kewpie, chipotle, garlic, sriracha, avocado oil, olive oil, egg
* pesto: basil, tomato, sun dried tomato
jam, jelly, preserves, conserve, marmalade, compote, honey, honeycomb, syrup, agave, agave nectar, nutella, marmite, vegemite, promite, lemon curd, dulce de leche, cajeta, kaya, marshmallow fluff, membrillo, biscoff spread, skippy, jif, sunbutter, pb
* butter: peanut, almond, cashew, nut, sunflower, sunflower seed, apple, cookie, hazelnut, pumpkin, seed, pistachio
* honey: manuka, clover, wildflower, acacia, runny, set
* syrup: maple, pancake, agave, chocolate, date, rice, simple, vanilla, caramel, coffee
pomegranate molasses, chocolate spread, hazelnut spread
makers: heinz, hellmanns, best foods, kraft, campbells, progresso, knorr, barilla, de cecco, raos, bertolli, classico, goya, old el paso, kikkoman, lee kum kee, pataks, sharwoods, colmans, hidden valley, smuckers, bonne maman, hartleys, del monte, dole, starkist, bumble bee, john west, uncle bens, bens original, daawat, india gate, branston, sweet baby rays, masterfoods, swanson, mutti, nissin, maruchan, nongshim, kissan, saffola, nandos, newmans own, lea and perrins, baxters
pam spray, brown rice noodles, brown rice pasta, tilda rice, frenchs mustard
canned goods, tinned goods, borsch, cock a leekie, potage, fish chowder, seafood chowder, bulgur wheat, pickle relish, salad oil, veloute, bordelaise, espagnole, cassareep, frijoles refritos, mung, pilau, matzo balls, matzah meal, cracker crumbs, sugar syrup, brine, corn beef, turkey stuffing, cornbread stuffing, sage and onion stuffing, lemon oil, hot pepper jelly, pepper jelly, mint jelly, stock pots, stock cubes, spag, curry cubes, cocktail onions, dried mushrooms
maple, salsa con queso, hot dog relish, dill relish, bacon jam
kraft dinner
`;
