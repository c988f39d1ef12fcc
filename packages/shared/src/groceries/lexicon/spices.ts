export const SPICES = `
tata salt
heads: powder, seeds, seasoning, spice, masala, rub
forms: leaves, flakes
salt, pepper, peppercorns, msg, ajinomoto, fleur de sel, kala namak, maldon, pepper grinder
* salt: sea, kosher, table, rock, himalayan, himalayan pink, garlic, celery, onion, flaky, pickling, chicken, seasoning, truffle, curing
* pepper: black, white, cayenne, lemon, sichuan, szechuan, aleppo, crushed red, alligator, long, espelette, urfa
* peppercorns: sichuan, szechuan, tellicherry
cumin, paprika, pimenton, cayenne, turmeric, cinnamon, cassia, nutmeg, mace, cloves, allspice, cardamom, anise, aniseed, star anise, saffron, sumac, caraway, fenugreek, nigella, juniper, juniper berries, asafoetida, asafetida, annatto, achiote, mahlab, mastic, grains of paradise, sesame, oregano, marjoram, summer savory, bay leaves, lavender, chipotle, ancho, guajillo, pasilla, chili de arbol, barberries, lemon myrtle, wattleseed, sansho, file powder, licorice root
hing, haldi, jeera, zeera, ajwain, elaichi, saunf, kalonji, amchur, amchoor, anardana, kasuri methi, kasoori methi, tej patta, dalchini, laung, kesar, mirchi, mirch, khus khus, panch phoron, podi
zaatar, zatar, baharat, ras el hanout, dukkah, berbere, mitmita, advieh, hawaij, furikake, togarashi, shichimi, gochugaru, gomasio, five spice, 5 spice, seven spice, tajin, adobo, sazon, old bay, mrs dash, aromat, vegeta, lawrys, herbes de provence, herbs de provence, fines herbes, bouquet garni, mixed herbs, italian herbs, meat tenderizer, red pepper flakes, chili flakes, crushed chilies, garlic granules
* masala: garam, chaat, chana, tandoori, biryani, sambar, pav bhaji, chai, chicken, kitchen king
* powder: chili, curry, garlic, onion, ginger, mustard, turmeric, coriander, cumin, sambar, rasam, mango, five spice, cinnamon, dhania
* seeds: cumin, mustard, fennel, coriander, sesame, poppy, caraway, celery, nigella, fenugreek, carom, dill, anise, methi
* seasoning: taco, italian, cajun, creole, jerk, fajita, poultry, steak, everything bagel, everything but the bagel, ranch, chili, all purpose
* spice: mixed, pumpkin, pumpkin pie, apple pie, pickling, mulling, suya, shawarma
* chilies: ancho, guajillo, kashmiri, pasilla, dried
dried *: basil, parsley, mint, dill, chives, rosemary, thyme, sage, tarragon, cilantro, coriander, herbs, ginger, chervil, limes, garlic, onion
makers: mccormick, schwartz, mdh, badia
morton salt
monosodium glutamate, winter savory, spice blend, spice mix, dry rub, stick cinnamon, chili lime seasoning, coriander ground
`;
