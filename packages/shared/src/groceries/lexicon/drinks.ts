export const TEAS = `chai, masala chai, matcha, sencha, genmaicha, hojicha, oolong, pu erh, darjeeling, assam, ceylon, earl grey, earl gray, lady grey, english breakfast, irish breakfast, lapsang souchong, rooibos, chamomile, camomile, hibiscus, yerba mate, tisane, pg tips, chai latte, matcha powder, sleepytime`;

export const DRINKS = `
drinks, beverages, water, seltzer, soda, pop, soda pop, cola, soft drinks, fizzy drinks, cool drink, lemonade, limeade, orangeade, tonic, ginger ale, ginger beer, root beer, birch beer, cream soda, club soda, sarsaparilla, bitter lemon, dandelion and burdock, cordial, elderflower, juice, juice boxes, oj, nectar, smoothie, punch, fruit punch, kombucha, kvass, horchata, agua fresca, tepache, chicha, sharbat, thandai, zobo, malta, mauby, boba, slushie, mixers, mocktail, apple cider, sparkling cider, grenadine, ginger shots, shakes, drink mix, lemon lime soda, arnold palmer
* water: sparkling, mineral, spring, tonic, soda, coconut, seltzer, distilled, drinking, vitamin, barley, alkaline, smart, fiji
* juice: orange, apple, cranberry, grape, grapefruit, pineapple, tomato, mango, pomegranate, prune, carrot, fruit, vegetable, beet, celery, cherry, aloe, aloe vera, sugar cane, guava
* drink: energy, sports, electrolyte, malt, fruit, protein, aloe, chocolate
* squash: orange, lemon, blackcurrant, fruit, apple and blackcurrant, summer fruits
coke, coca cola, coke zero, pepsi, pepsi max, sprite, fanta, 7 up, seven up, dr pepper, doctor pepper, mountain dew, mtn dew, fresca, sunkist, squirt, irn bru, lilt, tango, vimto, ribena, lucozade, orangina, appletiser, thums up, limca, maaza, frooti, rooh afza, jarritos, inca kola, guarana, ramune, calpico, supermalt, gatorade, powerade, bodyarmor, pocari sweat, red bull, monster, monster energy, rockstar, celsius, la croix, perrier, pellegrino, san pellegrino, topo chico, spindrift, bubly, evian, volvic, dasani, aquafina, bisleri, poland spring, snapple, capri sun, kool aid, crystal light, sunny d, v8, clamato, fruit shoots, olipop, poppi, yoo hoo, miwadi, cherry coke, vanilla coke
coffee, espresso, decaf, latte, cappuccino, americano, macchiato, mocha, flat white, cortado, frappuccino, frappe, cold brew, coffee beans, espresso beans, coffee grounds, coffee pods, coffee capsules, nespresso capsules, k cups, nespresso, nescafe, arabica, robusta, filter coffee, whole bean coffee, coffee filters, barley tea
* roast: dark, medium, light, french, blonde
* coffee: decaf, arabica, espresso, colombian, ethiopian, kona, cold brew, drip, hazelnut
tea, tea bags, tea leaves
${TEAS}
* tea: green, black, herbal, herb, mint, peppermint, chamomile, camomile, jasmine, oolong, rooibos, earl grey, earl gray, english breakfast, irish breakfast, chai, matcha, hibiscus, ginger, lemon, bubble, boba, ice, loose leaf, yorkshire, darjeeling, assam, ceylon, fruit, redbush, sleepytime, nettle, fennel, tulsi, lemon and ginger, builders, decaf, masala
hot chocolate, hot cocoa, drinking chocolate, milo, ovaltine, horlicks, nesquik, bournvita, swiss miss, complan
makers: tropicana, minute maid, ocean spray, welchs, motts, robinsons, schweppes, canada dry, fever tree, bundaberg, lipton, twinings, tetley, typhoo, tazo, bigelow, celestial seasonings, dilmah, pukka, folgers, maxwell house, lavazza, illy, kenco, moccona, douwe egberts, peets, cafe bustelo, keurig, tassimo, bru
cafe au lait, ice coffee, ice water, root beer float, ice cream soda, egg cream, pepsi cola, orange pekoe, kava, postum, v8 juice, papaya juice, water enhancer, soda stream syrup, cold drinks, badam milk
decaf beans
iced tea, sweet tea
filter coffee
`;
