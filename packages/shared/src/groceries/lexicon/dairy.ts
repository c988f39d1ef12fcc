export const CHEESES = `cheddar, mozzarella, parmesan, parm, parmigiano, parmigiano reggiano, grana padano, pecorino, pecorino romano, romano, asiago, provolone, fontina, gorgonzola, taleggio, mascarpone, ricotta, ricotta salata, burrata, bocconcini, stracciatella, stracchino, scamorza, caciocavallo, dolcelatte, fior di latte, robiola, montasio, piave, bel paese
brie, camembert, roquefort, comte, gruyere, emmental, emmentaler, emmenthal, raclette, reblochon, chevre, epoisses, morbier, mimolette, munster, muenster, neufchatel, port salut, saint agur, beaufort, cantal, tomme, vacherin, brillat savarin, chaource, appenzeller, swiss, fondue, gouda, edam, maasdam, leerdammer, jarlsberg, havarti, tilsit, limburger, cambozola, butterkase, brunost, gjetost
stilton, wensleydale, red leicester, double gloucester, cheshire, lancashire, caerphilly, shropshire blue, yarg, cashel blue, dubliner, monterey jack, pepper jack, colby, colby jack, cheddar jack, manchego, mahon, cabrales, idiazabal, feta, halloumi, haloumi, kasseri, kefalotyri, mizithra, graviera, akkawi, kashkaval, nabulsi, sulguni, bryndza, twarog, tvorog, chhena, cotija, queso, queso fresco, queso blanco, oaxaca, panela, asadero, requeijao, danish blue, mexican blend`;

export const DAIRY = `
dairy, milk, semi skimmed, buttermilk, cream, creamer, half and half, half half, butter, margarine, ghee, eggs, yogurt, skyr, kefir, quark, curd, dahi, lassi, chaas, raita, labneh, labne, ayran, laban, doogh, amasi, smetana, crema, creme fraiche, fromage frais, fromage blanc, kaymak, malai, khoya, khoa, mawa, shrikhand, eggnog, custard, pudding, mousse, trifle, flan, panna cotta, creme brulee, creme caramel, kheer, junket, syllabub, blancmange, posset, semi skimmed, milkshake, egg whites, egg yolks, egg beaters, just egg, liquid eggs, lard, suet, dripping, tallow, schmaltz, duck fat, goose fat
* milk: whole, skim, skimmed, semi skimmed, full cream, oat, almond, soy, soya, cashew, rice, hemp, pea, macadamia, hazelnut, flax, nut, goat, goats, cows, sheeps, buffalo, chocolate, strawberry, banana, vanilla, toned, a2, barista, plant, lactaid, blue top, green top, red top
* cream: sour, soured, heavy, whipping, whipped, double, single, clotted, thickened, pouring, squirty, table, cooking, light, chantilly, fresh, oat
* butter: garlic, herb, spreadable, cultured, clarified, brandy, plant
* eggs: quail, duck, goose, hen, hens, century, hard boiled
* yogurt: greek, coconut, soy, oat, goat, drinking, drinkable, pot set, icelandic, fruit
* pudding: rice, tapioca, chia, bread, bread and butter
* creamer: coffee, oat, oat milk, almond milk
* dough: cookie, pizza, crescent, biscuit
yogurt drink, yogurt tubes, crescent rolls, buttery spread, olive spread, sunflower spread, dairy spread, cheese spread, cheese curds, cheese strings, cheese triangles, cheese sticks, cheese dip
cheese, paneer
${CHEESES}
* cheese: cream, cottage, string, goat, goats, blue, bleu, swiss, american, cheddar, mozzarella, parmesan, feta, ricotta, brie, gouda, provolone, mascarpone, romano, asiago, gruyere, jack, monterey jack, pepper jack, colby, colby jack, muenster, havarti, manchego, cotija, halloumi, paneer, gorgonzola, stilton, edam, camembert, oaxaca, pimento, nacho, tasty, farmers, curd, sheep, cashew, pizza, taco, mexican blend, soft
buffalo mozzarella, vintage cheddar
babybel, boursin, philadelphia, philly, laughing cow, dairylea, velveeta, kraft singles, cheez whiz, cathedral city, lurpak, country crock, utterly butterly, i cant believe its not butter, earth balance, nuttelex, western star, yakult, actimel, activia, gogurt, danimals, petits filous, frubes, muller corner, muller light, oikos, chobani, yoplait, fage, siggis, noosa, oatly, lactaid, fairlife, coffee mate, reddi wip, elmlea, cravendale, snack pack
makers: kerrygold, land o lakes, tillamook, sargento, cabot, amul, mother dairy, nandini, danone, dannon, muller, alpro, califia, stonyfield, yeo valley, arla, bega, devondale, avonmore, egglands best, vital farms, violife, daiya, almond breeze, international delight
skim, flora spread, almond milk yogurt, coconut milk yogurt, whole milk yogurt
oleo, milk shake, egg nog, quark cheese, soybean milk, kumis, creme anglaise, protein yogurt, bleu, string cheese sticks, raw milk cheese, yolks, cold foam
white cheddar
`;
