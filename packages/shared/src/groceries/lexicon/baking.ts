export const BAKING = `
forms: mix
heads: extract, essence, starch, batter
flour, meal, cornmeal, corn meal, cornstarch, corn starch, cornflour, masa, masa harina, harina pan, semolina, atta, maida, besan, sooji, suji, rava, rawa, idli rava, ragi, jowar, bajra, arrowroot, tapioca, sago, gluten, vital wheat gluten, malt, wheat germ, bran, almond meal, ground almonds, flaked almonds, slivered almonds, flaxseed meal
* flour: all purpose, plain, self raising, self rising, bread, cake, pastry, wheat, whole wheat, almond, coconut, rice, corn, rye, spelt, oat, buckwheat, chickpea, gram, tapioca, potato, cassava, semolina, 00, tipo 00, pizza, chapati, millet, sorghum, teff, soy, barley, yam, plantain, ragi, durum, glutinous rice
sugar, sweetener, stevia, splenda, canderel, truvia, sweet and low, erythritol, xylitol, allulose, sucralose, aspartame, saccharin, monk fruit, jaggery, gur, piloncillo, demerara, muscovado, molasses, treacle, golden syrup, corn syrup, glucose, glucose syrup, karo
* sugar: brown, white, caster, castor, icing, powdered, confectioners, granulated, cane, coconut, palm, demerara, muscovado, turbinado, superfine, vanilla, rock, jam, pearl, sanding, cinnamon
yeast, nutritional yeast, brewers yeast, sourdough starter, baking soda, baking powder, bicarb, bicarb soda, bicarbonate of soda, sodium bicarbonate, cream of tartar, gelatin, gelatine, agar, agar agar, pectin, xanthan gum, guar gum, citric acid, lecithin, rennet, glycerin, shortening, vegetable shortening, crisco, copha, trex
vanilla, vanilla beans, vanilla bean paste, cocoa, cacao, cacao nibs, cocoa nibs, carob, rose water, orange blossom water, kewra, marzipan, almond paste, fondant, icing, royal icing, frosting, cream cheese frosting, buttercream, ganache, sprinkles, hundreds and thousands, nonpareils, jimmies, food coloring, food dye, flavoring, candy melts, edible glitter, cake decorations, cake toppers, glace cherries, mixed peel, candied peel, crystallized ginger, stem ginger, mincemeat, currants, sultanas, marshmallows, jello, jell o, jelly crystals, angel delight, bisquick, pie crust, pie shell, pie filling, pastry case, tart shells, graham cracker crust, meringue nests, sponge fingers, ladyfingers, savoiardi, pumpkin puree, canned pumpkin, couverture
* powder: cocoa, cacao, custard, milk, meringue, arrowroot, espresso, malt
* milk: condensed, evaporated, powdered, dry, malted
* chips: chocolate, choc, butterscotch, peanut butter, carob, toffee
* chocolate: baking, cooking, bakers, semi sweet, bittersweet
* coconut: desiccated, shredded, flaked
* mix: cake, brownie, muffin, cookie, bread, cornbread, pudding, biscuit, scone, batter
* cases: cupcake, muffin, cake
* liners: cupcake, muffin
coconut flakes, chocolate chunks, baking cups, piping bags, chia, chia seeds, flax, flaxseed, flax seeds, linseed, hemp seeds, hemp hearts, psyllium husk
makers: betty crocker, duncan hines, pillsbury, king arthur, bobs red mill, dr oetker, aashirvaad, toll house
* chocolate chips: semi sweet, dark, milk, white
brown rice flour, white rice flour, whole milk powder, skim milk powder
food color, food colour, dough, bread dough, pastry dough, beet sugar, whole meal flour, soybean flour, pea flour, wheat gluten, peppermint oil, dragees, orange peel, lemon peel, icing mixture, cake pan spray, baking spray, sugar cubes, sugar paste, gum paste, vanilla pods, sugar substitute, egg replacer, bread improver, black treacle, cream of rice
maple brown sugar, bread machine yeast
french vanilla
`;
