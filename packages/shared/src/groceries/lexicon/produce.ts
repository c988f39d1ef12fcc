export const PRODUCE = `
fruit, produce, veg, veggies, vegetables, greens, herbs, salad, citrus, berries, stone fruit, root vegetables, fruit salad, fruit tray, fruit bowl, veggie tray, crudites, sabzi, sabji, food
apples, pears, bananas, oranges, lemons, limes, grapes, grapefruit, peaches, nectarines, plums, apricots, cherries, mangoes, pineapple, papaya, pawpaw, papaw, kiwi, kiwi fruit, figs, pomegranate, persimmon, quince, guava, lychee, litchi, longan, rambutan, mangosteen, durian, jackfruit, breadfruit, dragon fruit, pitaya, star fruit, carambola, passion fruit, granadilla, feijoa, tamarillo, cherimoya, soursop, guanabana, sapodilla, sapote, mamey, loquat, kumquat, cumquat, jujube, physalis, medlar, salak, lucuma, lulo, kiwano, pepino, rhubarb, coconut, plantain, matoke, avocado, avos, prickly pear, sharon fruit, nashi, pluot, aprium, plumcot, damson, greengage, mirabelle, sloe, acerola, jabuticaba, langsat, santol, atemoya, cupuacu, marula, sugar cane, crab apple, rose hip, sea buckthorn, aronia, muscadine, scuppernong
clementines, mandarins, satsumas, tangerines, tangelo, minneola, pomelo, pummelo, yuzu, citron, bergamot, calamansi, sudachi, ugli, cuties, halos, easy peelers, navels, cara cara, mosambi, kinnow, buddhas hand
granny smith, honeycrisp, pink lady, gala, royal gala, fuji, braeburn, mcintosh, golden delicious, red delicious, cosmic crisp, jonagold, bramley, pippin, bartlett, bosc, anjou, comice
* apples: granny smith, honeycrisp, pink lady, gala, royal gala, fuji, braeburn, mcintosh, golden delicious, red delicious, cosmic crisp, jonagold, bramley, cox, jazz, envy, empire, ambrosia, cortland, custard, sugar, rose, star, wood, eating
* pears: bartlett, bosc, anjou, comice, conference, asian, nashi, packham, williams, cactus
* oranges: navel, blood, valencia, mandarin, seville, jaffa, cara cara
* lime: key, kaffir, makrut, finger
* grapes: concord, cotton candy, muscat, champagne, table
meyer lemon, alphonso mango, ataulfo mango, champagne mango, rainier cherries, bing cherries, donut peaches, ruby grapefruit, lady finger bananas, pomegranate seeds, pomegranate arils, medjool dates, fuyu persimmon
strawberries, raspberries, blueberries, blackberries, cranberries, gooseberries, cape gooseberries, mulberries, boysenberries, loganberries, elderberries, huckleberries, lingonberries, bilberries, cloudberries, blackcurrants, black currants, red currants, white currants, kiwi berries, juneberries
melon, watermelon, cantaloupe, honeydew, rockmelon, muskmelon, galia, casaba
* melon: honeydew, cantaloupe, galia, canary, winter, bitter, horned, crenshaw, charentais
tomatoes, tomatillos, potatoes, spuds, taters, onions, shallots, eschalots, scallions, leeks, garlic, ginger, galangal, lemongrass, carrots, parsnips, turnips, swede, neeps, rutabaga, beets, beetroot, radishes, daikon, mooli, celery, celeriac, fennel, kohlrabi, jicama, yams, kumara, cassava, yuca, manioc, taro, cocoyam, eddoes, malanga, ube, oca, salsify, scorzonera, sunchokes, artichokes, jerusalem artichoke, globe artichoke, cardoon, asparagus, okra, corn, sweet corn, corn on the cob, corn cobs, baby corn, maize, mielies, cucumber, cukes, zucchini, courgette, marrow, eggplant, aubergine, brinjal, garden eggs, pumpkin, squash, butternut, gourd, chayote, choko, calabash, calabaza, kabocha, delicata, luffa, nopales, samphire, fiddleheads, ramps, burdock, lotus root, celtuce, yacon, garlic scapes, garlic cloves, garlic bulb, horseradish root, turmeric root, banana blossom, banana leaves, zucchini flowers, squash blossoms, edible flowers, zoodles, courgetti, cauliflower rice, riced cauliflower, mirepoix
* tomatoes: cherry, grape, roma, plum, vine, beefsteak, beef, campari, truss, cocktail, salad, vine ripened, baby plum
tomatoes on the vine
* potatoes: sweet, russet, yukon, yukon gold, idaho, fingerling, new, jacket, maris piper, king edward, charlotte, desiree, kipfler, rooster, salad, roasting, waxy, floury, chat, jersey royal
russets, yukon golds, jersey royals, maris pipers
* onions: spring, green, vidalia, pearl, cipollini, salad, walla walla
* cucumber: mini, english, persian, lebanese, continental, kirby, pickling, telegraph
* squash: butternut, acorn, spaghetti, summer, winter, kabocha, delicata, hubbard, patty pan, crookneck, gem, chayote, button
* pumpkin: butternut, kent, pie, sugar
* gourd: bottle, bitter, ridge, snake, ash, ivy, pointed, sponge, wax
* peppers: bell, red, green, yellow, orange, sweet, hot, chili, jalapeno, serrano, poblano, habanero, anaheim, shishito, banana, padron, romano, fresno, ghost, scotch bonnet, cubanelle, hatch, mixed, pointed
peppers, capsicum, chili, jalapeno, serrano, poblano, habanero, shishito, scotch bonnet, birds eye chili, hatch chili, finger chili, rocoto, aji amarillo, carolina reaper, tatashe, pimiento
lettuce, romaine, iceberg, cos, little gem, spinach, kale, chard, swiss chard, rainbow chard, silverbeet, arugula, rocket, roquette, watercress, cress, endive, escarole, frisee, radicchio, chicory, witlof, mesclun, mache, mizuna, tatsoi, komatsuna, sorrel, purslane, callaloo, collards, cavolo nero, rapini, broccoli rabe, broccoli, broccolini, tenderstem, broccoflower, romanesco, cauliflower, cauli, cabbage, wombok, sprouts, brussels sprouts, brussel sprouts, bok choy, pak choi, choy sum, yu choy, gai lan, kai lan, ong choy, kangkong, morning glory, microgreens, spring mix, alfalfa, wheatgrass, nettles, dandelion, moringa, malunggay, ugu, ewedu, bitter leaf, waterleaf, sukuma wiki, molokhia, lollo rosso, radish greens, slaw mix, coleslaw mix, broccoli slaw, salad kit, salad mix, salad leaves, stir fry mix, stir fry vegetables, stir fry veg, mixed leaves
* lettuce: mixed greens, romaine, iceberg, cos, butter, bibb, boston, butterhead, leaf, gem, little gem, lambs, oak leaf
* greens: collard, mustard, turnip, beet, dandelion, salad, spring, leafy, mixed, field, power, baby, micro
* cabbage: napa, savoy, sweetheart, hispi
* broccoli: tenderstem, sprouting
* kale: lacinato, tuscan, dinosaur
* sprouts: bean, alfalfa, mung bean, broccoli, radish, pea
* shoots: pea, sunflower
* beans: green, string, french, runner, broad, snap, wax, long, snake, fine, romano, cluster, yardlong, pole
* peas: snow, snap, sugar snap, english
* salad: garden, caesar, side, green, bagged, chopped, spinach, kale, rocket
water spinach, sugar snaps, mangetout, haricots verts
mushrooms, shiitake, portobello, portabella, cremini, crimini, baby bella, porcini, chanterelles, morels, enoki, maitake, shimeji, matsutake, champignons, ceps, girolles, lions mane, hen of the woods, black truffle, white truffle
* mushrooms: button, chestnut, oyster, king oyster, shiitake, portobello, portabella, cremini, crimini, baby bella, porcini, chanterelle, morel, enoki, maitake, field, swiss brown, closed cup, wood ear, beech, straw, trumpet
basil, cilantro, coriander, parsley, mint, dill, chives, rosemary, thyme, sage, tarragon, chervil, lovage, borage, shiso, perilla, culantro, epazote, pandan, spearmint, peppermint, lemon balm, lemon verbena, lemon thyme, holy basil, garlic chives, flat leaf parsley, tulsi, hyssop
* leaves: curry, lime, kaffir lime, methi, fenugreek, coriander, betel, pandan, mint, basil, spinach, beet
aloo, pyaz, tamatar, bhindi, baingan, gobi, gobhi, palak, methi, lauki, dudhi, karela, tinda, tindora, turai, parwal, arbi, gajar, matar, adrak, lehsun, dhania, dhaniya, pudina, kadi patta, hari mirch, shimla mirch, nimbu, kheera, kaddu, suran, amla, chikoo, jamun, sitaphal, anar, kela, saag, sarson, ladies finger
tofu, tempeh, seitan, bean curd, yuba, tofu puffs, natto, wonton wrappers, dumpling wrappers, egg roll wrappers, gyoza wrappers
dill weed, gingerroot, lemon zest, orange zest, nasturtium, sassafras, comfrey, dasheen, cushaw, haricot vert, sugar beet, citrus fruit, ugli fruit, avocado pear, damson plum, pitahaya, sweetsop, canistel, quandong, pulasan, morello, shaddock, macoun, winesap, cobnuts, broccoli raab, savoy, oyster plant, baby carrots, snack peppers, soup greens, coconut meat, cos hearts, ginger root, sprouted beans
`;
