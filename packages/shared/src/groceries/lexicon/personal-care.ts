export const PERSONAL_CARE = `
forms: gel
heads: lotion, balm, serum, scrub, cleanser, toner, mist
toiletries, cosmetics, soap, bar soap, hand soap, castile soap, shampoo, dry shampoo, conditioner, leave in conditioner, deodorant, deo, antiperspirant, roll on, body spray, perfume, cologne, aftershave, after shave, eau de toilette, talc, talcum powder, bubble bath, bath bombs, bath salts, loofah, shower puff, shower cap, pumice stone, washcloths, face cloths, sanitizer, hand sanitizer, hand gel, shower gel, moisturizer, exfoliator, exfoliant, retinol, hyaluronic acid, niacinamide, micellar water, witch hazel, shea butter, cocoa butter, body butter, petroleum jelly, vaseline, aquaphor, aloe, aloe vera, sunscreen, sunblock, sun lotion, suntan lotion, after sun, fake tan, self tanner, lip balm, chapstick, carmex, pimple patches, nose strips, pore strips, wet wipes
* wash: body, face, hand, mouth, facial, feminine
* cream: hand, face, body, eye, night, day, foot, shaving, shave, sun, cold, moisturizing, moisturising, bb, cc, skin, hair, curl, hair removal, acne, shower, aqueous
* oil: hair, body, beard, bath, face, argan, jojoba, tea tree, essential, lavender, massage, cuticle, rosehip, eucalyptus
* mask: face, sheet, hair, clay, mud
* wipes: face, facial, makeup, make up, cleansing, hand
hair *: spray, gel, wax, mousse, dye, color, colour, ties, bands, bobbles, elastics, clips, pins, brush, grips, net, clay, product, bleach, relaxer
pomade, detangler, heat protectant, henna, mehndi, comb, bobby pins, scrunchies, edge control
toothpaste, tooth paste, toothbrush, tooth brush, toothbrush heads, floss, dental floss, flossers, floss picks, mouth rinse, interdental brushes, tongue scraper, whitening strips, denture tablets, denture adhesive, denture cleaner
razors, razor blades, razor cartridges, shaving foam, shaving soap, wax strips, tweezers, nail clippers, nail file, nail scissors, emery boards, nail polish, nail varnish, acetone, top coat polish, cotton balls, cotton buds, cotton swabs, cotton pads, cotton rounds, cotton wool, cotton tips, q tips
makeup, make up, mascara, lipstick, lip gloss, lip liner, eyeliner, eye liner, eyeshadow, eye shadow, foundation, concealer, blush, blusher, bronzer, face powder, setting powder, setting spray, eyebrow pencil, brow gel, kajal, false eyelashes, makeup sponges, makeup remover
tampons, pads, sanitary pads, sanitary towels, sanitary napkins, maxi pads, period pads, menstrual pads, panty liners, menstrual cup, incontinence pads, feminine products, tampax, kotex, depends, condoms, lube, lubricant
colgate, crest, sensodyne, aquafresh, listerine, dove, nivea, cerave, cetaphil, aveeno, neutrogena, olay, eucerin, pantene, head and shoulders, herbal essences, tresemme, old spice, rexona, lynx, irish spring, purell, nair, veet, radox, lifebuoy
makers: gillette, schick, oral b, loreal, garnier, maybelline, burts bees, dr bronners, coppertone, banana boat, himalaya, dabur, patanjali, softsoap, carex
talcum, emollient, depilatory, kohl, nail enamel, tooth powder, face pack, body powder, foot powder, lip oil, beard wash, sun spray
coconut hair oil, amla oil
tea tree
`;
