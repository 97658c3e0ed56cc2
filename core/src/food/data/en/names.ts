// English names, one food a line:   id | names that are suggested ; names that are only understood
//
// The first name is the one shown. Capitals, accents, hyphens and plurals make no difference to reading. A name with
// a "?" or "*" is also an ordinary word. It counts beside another food, and with "?" also where no word is unknown.
//
// Written by a language model from public knowledge; no dietitian has reviewed it. It never calls a food safe for
// coeliac disease or an allergy.
export const NAMES = `
# Grains and starches
wheat | wheat, whole wheat, wheat berries, wheat germ, wheat bran, durum, bulgur, cracked wheat, freekeh, farro, kamut, emmer, einkorn, farina; wholewheat, bulghur, bulgar, triticale
spelt | spelt
rye | rye
barley | barley, pearl barley
malt | malt, malt extract, barley malt; malted
gluten | gluten, seitan, wheat gluten
gluten-free-flour | gluten-free flour
oats | oats, rolled oats, oat flakes, oat bran, steel cut oats, porridge oats, jumbo oats, Quaker oats; oaty, quaker
rice | rice, white rice, brown rice, basmati rice, jasmine rice, wild rice, sticky rice, steamed rice, red rice, black rice, rice bran; basmati, arborio, glutinous rice, chawal, jeera rice
maize | maize, cornmeal, cornflour, cornstarch, polenta, hominy, masa harina, ugali, sadza; corn meal, maize meal
quinoa | quinoa
buckwheat | buckwheat, kasha, buckwheat groats
millet | millet, sorghum, teff, amaranth, ragi, jowar, bajra
tapioca | tapioca, sago, arrowroot
potato | potato, baked potato, jacket potato, boiled potatoes, new potatoes, roast potatoes, baby potatoes, white potato; spud, tattie, roasties, tater, russet, aloo, jacket*
sweet-potato | sweet potato, kumara
yam | yam, taro, dasheen, malanga, eddoe, poi, breadfruit
cassava | cassava, yuca, manioc, fufu, garri, eba, casabe; yucca
plantain | plantain, green banana, matoke
konjac | konjac, shirataki noodles, konjac noodles; shirataki
yeast | yeast, nutritional yeast, yeast extract, Marmite, Vegemite; nooch

# Milk, cheese and eggs
dairy | dairy, dairy products
lactose | lactose
milk | milk, whole milk, semi-skimmed milk, skimmed milk, skim milk, cow's milk, goat's milk, sheep's milk, buttermilk, evaporated milk, milk powder, powdered milk; milky, semi skimmed, goat milk, a2 milk
lactose-free-milk | lactose-free milk, Lactaid milk, Fairlife; lactaid, lactofree milk
cream | cream, double cream, single cream, heavy cream, whipped cream, whipping cream, clotted cream, half and half, squirty cream; creamy, creamed, half n half, elmlea
sour-cream | sour cream, crème fraîche, soured cream
yoghurt | yoghurt, yogurt, Greek yoghurt, Greek yogurt, natural yoghurt, skyr, labneh, dahi, ayran, Fage, Chobani, Oikos; yog, yogourt, siggis, yeo valley, curd
kefir | kefir
whey | whey, whey protein, casein
butter | butter, ghee, Lurpak, Kerrygold; buttered, buttery
cheese | cheese, processed cheese, American cheese, cheese slice, cheese spread, string cheese, Dairylea, Laughing Cow, Velveeta; cheesy, cheestring, cheez whiz, chz, easy cheese, kraft singles
hard-cheese | hard cheese, cheddar, Swiss cheese, Gruyère, Emmental, Gouda, Edam, Red Leicester, Monterey Jack, pepper jack, Colby, provolone, Havarti, Muenster, Manchego, Comté, Wensleydale, Jarlsberg, fontina, Babybel, double Gloucester, Caerphilly, Lancashire cheese, raclette cheese, Cathedral City; jack cheese, colby jack, swiss*, cheshire cheese, leerdammer, brick cheese, port salut, queso asadero, chihuahua cheese, tilsit, cotija cheese
parmesan | Parmesan, pecorino, Grana Padano, Asiago, Romano cheese; parm, parmigiano, parmigiano reggiano
brie | Brie, Camembert, Limburger, Taleggio
blue-cheese | blue cheese, Stilton, Gorgonzola, Roquefort; bleu cheese
feta | feta, Greek cheese
goats-cheese | goat's cheese, goat cheese, chèvre
mozzarella | mozzarella, burrata, bocconcini; mozz, buffalo mozzarella
halloumi | halloumi
cream-cheese | cream cheese, soft cheese, Philadelphia, mascarpone, Boursin, Neufchâtel; schmear, philly, primula, cream cheese spread
curd-cheese | cottage cheese, ricotta, quark, paneer, fromage frais, curd cheese, cheese curds, farmer's cheese
egg | egg, boiled egg, poached egg, hard-boiled egg, egg white, egg yolk, duck egg, quail egg, balut, century egg, pickled egg, dippy egg; yolk, eggy, egg substitute, eggs over hard

# In place of milk
plant-milk | plant milk, non-dairy milk, nut milk, hemp milk, pea milk, cashew milk, hazelnut milk, macadamia milk, Alpro; milk substitute, milk alternative, imitation milk
oat-milk | oat milk, oat drink, Oatly, oat cream
soya-milk | soya milk, soy milk, soya drink, soya cream
almond-milk | almond milk, almond drink, Almond Breeze
rice-milk | rice milk, rice drink
coconut-milk | coconut milk, coconut cream, creamed coconut
soya-yoghurt | soya yoghurt, soy yogurt, soy yoghurt, soya yogurt, Alpro yoghurt
coconut-yoghurt | coconut yoghurt, coconut yogurt
plant-cheese | vegan cheese, Violife, Daiya

# Meat
meat | meat, red meat, white meat, roast meat
beef | beef, roast beef, minced beef, ground beef, brisket, oxtail, veal, short ribs, sirloin, ribeye, rump?, chuck?, bison, sandwich steak, cube steak, London broil, stewing steak, minute steak, beef round, picanha; beef mince, silverside, topside, prime rib, angus, wagyu, ox?, tri tip
pork | pork, pork chop, roast pork, pork belly, pork loin, pork tenderloin, ground pork, pork shoulder, pig's feet; pig?, trotters, hog roast
lamb | lamb, lamb chop, lamb shank, roast lamb, mutton, goat?; gosht
chicken | chicken, roast chicken, chicken breast, chicken thigh, chicken drumstick, grilled chicken, rotisserie chicken, poultry; chkn, chix, chook, drumstick, cornish hen, poussin, murgh, game hen, cornish game hen
turkey | turkey, roast turkey, turkey breast, ground turkey
duck | duck?, goose?
game | game meat, venison, rabbit?, pheasant, quail, partridge, pigeon?, wild boar, elk?, moose?, ostrich, kangaroo, frog legs, alligator?, turtle?, emu?, armadillo?, raccoon?, opossum, guinea fowl, squab, hare*, antelope?, reindeer?, horse meat, buffalo meat, bear meat; deer?, caribou, grouse, squirrel?
offal | offal, liver?, kidney?, tripe, sweetbreads, gizzard, chitterlings, bone marrow, giblets, brains*, hog maws, pig ears; tongue*, beef heart
bacon | bacon, pancetta, lardons, streaky bacon, Canadian bacon, salt pork, guanciale; rasher
ham | ham, gammon, prosciutto, Parma ham, Serrano ham, ham hock
cured-meat | cold cuts, deli meat, luncheon meat, charcuterie, pastrami, corned beef, bresaola, bologna, mortadella, Spam, polony, salt beef, pork roll, Taylor ham, head cheese, coppa, liver loaf, olive loaf, potted meat, haslet, turkey slices; lunch meat, baloney, cured meat, capicola
gelatine | gelatine, gelatin, collagen, collagen peptides
lard | lard, dripping, suet, tallow

# Fish and seafood
fish | fish, fish fillet
white-fish | white fish, cod, haddock, hake, plaice, pollock, sea bass, sea bream, tilapia, halibut, basa, catfish, monkfish, flounder, snapper, perch, pike, carp, whiting, coley, mahi mahi, grouper, turbot, lemon sole, Dover sole, walleye, barramundi, salt cod, whitefish, butterfish, milkfish, pompano, rockfish, ocean perch, orange roughy, swai, John Dory, hoki, sturgeon, smelt, porgy, sablefish, gurnard, branzino, brill?, ling?; sole*, bass*, bream, croaker, mullet, skate wing, pangasius, saltfish, codfish, seabass, scrod, redfish, lingcod, mahi
salmon | salmon, smoked salmon, lox, gravlax
tuna | tuna, tinned tuna, ahi, albacore
oily-fish | oily fish, mackerel, sardines, trout, herring, kippers, pilchards, swordfish, eel, sprats, whitebait, Arctic char, yellowtail, bluefish, marlin, wahoo, kingfish, shad, hamachi; unagi, shark?
anchovy | anchovies
roe | roe, caviar
fish-sauce | fish sauce, shrimp paste
seafood | seafood, shellfish
prawns | prawns, shrimp, king prawns, langoustines, crayfish, crawfish
crab | crab, lobster, crab meat
mussels | mussels, clams, oysters, scallops, cockles, whelks, abalone, conch, snails, escargot
squid | squid, octopus, cuttlefish

# Pulses and meat substitutes
pulses | pulses?, legumes
beans | beans, kidney beans, black beans, pinto beans, butter beans, white beans, cannellini beans, haricot beans, navy beans, lima beans, broad beans, fava beans, borlotti beans, black-eyed peas, mung beans, adzuki beans, red beans, pigeon peas, flageolet beans, great northern beans, pink beans, field peas, crowder peas; cannellini, cowpeas, black eyed beans, lupin, calico beans, mixed beans
lentils | lentils, red lentils, green lentils, Puy lentils, split peas; moong, toor, urad
chickpeas | chickpeas, garbanzo beans, gram flour; garbanzo, besan, chana
peas | peas, garden peas, green peas, mushy peas, petits pois; matar
soya | soya, soy, soya beans, soybeans, soya mince, textured vegetable protein, soy protein; tvp, natto, soy nuts
edamame | edamame, edamame beans
tofu | tofu, bean curd, bean curd cheese; soybean curd
tempeh | tempeh
meat-substitute | meat substitute, Quorn, Beyond Meat, mycoprotein, plant-based meat; mock meat, fake meat
pea-protein | pea protein, plant protein, vegan protein powder, rice protein, hemp protein

# Vegetables
vegetables | vegetables, mixed vegetables, veg, veggies, steamed vegetables, root vegetables, crudités, fiddleheads, burdock, butterbur, sorrel, nettles, purslane, drumstick pods, winter melon, luffa; veggie, vege, veges, vegtables, vegies, veg sticks
onion | onion, red onion, white onion, shallot, onion powder, pickled onion, caramelised onion; sweet onion
spring-onion | spring onion, scallion, green onion
garlic | garlic, garlic powder, garlic clove, wild garlic; garlicky, garlic salt, clove of garlic, cloves of garlic
leek | leek
artichoke | artichoke, artichoke hearts, Jerusalem artichoke, salsify
asparagus | asparagus
beetroot | beetroot, beets
sprouts | Brussels sprouts, sprouts; brussels
savoy-cabbage | savoy cabbage
cabbage | cabbage, red cabbage, white cabbage, Chinese cabbage, napa cabbage
sauerkraut | sauerkraut
cauliflower | cauliflower, cauliflower rice, romanesco; cauli, gobi
broccoli | broccoli, tenderstem broccoli, broccolini, broccoli rabe; broc, tenderstem, rapini, calabrese
mushroom | mushrooms, chestnut mushrooms, portobello, shiitake, porcini, chanterelles; shrooms, funghi, cremini, enoki, portabella
oyster-mushroom | oyster mushrooms
celery | celery
celeriac | celeriac, celery root
mangetout | mangetout, snow peas
sugar-snaps | sugar snap peas, sugar snaps, snap peas
green-beans | green beans, runner beans, French beans, string beans, snap beans, wax beans; fine beans, haricots verts
bean-sprouts | bean sprouts, alfalfa sprouts, microgreens; alfalfa
tomato | tomato, cherry tomatoes, plum tomatoes, tinned tomatoes, sun-dried tomatoes, tomato purée, tomato paste, passata, grape tomatoes, tomatillo, beef tomato; toms
pepper | bell pepper, peppers, red pepper, green pepper, yellow pepper, sweet pepper, capsicum, pimento, orange pepper; poblano
carrot | carrot, baby carrots
parsnip | parsnip
swede | swede, turnip, rutabaga, kohlrabi; neeps
radish | radish, daikon, mooli, jicama
cucumber | cucumber; cuke
courgette | courgette, zucchini, marrow?, summer squash, courgetti, zoodles, chayote, bitter melon, yellow squash; zucchini noodles, gourd
aubergine | aubergine, eggplant; brinjal, baingan
pumpkin | pumpkin, butternut squash, squash?, acorn squash, spaghetti squash, winter squash; butternut, kabocha
sweetcorn | sweetcorn, corn, corn on the cob, baby corn
lettuce | lettuce, salad leaves, romaine, iceberg lettuce, rocket?, arugula, watercress, mixed greens, little gem, endive, radicchio, lamb's lettuce, cress, spring mix; iceberg?, escarole, mesclun, salad greens, mixed leaves
spinach | spinach, chard, Swiss chard; palak, callaloo
kale | kale, greens, collard greens, spring greens, cavolo nero, mustard greens, turnip greens, beet greens, dandelion greens, beet tops, poke greens, lambsquarters, amaranth leaves, broccoli leaves; collards, leafy greens, green leafy
pak-choi | pak choi, bok choy, choy sum
fennel | fennel
okra | okra; bhindi
palm-hearts | hearts of palm, bamboo shoots, water chestnuts, lotus root; palm hearts
cactus | cactus, nopales
seaweed | seaweed, nori, kelp, wakame, samphire
olive | olives, black olives, green olives, capers; kalamata
gherkin | gherkin, pickles, dill pickle, cornichons, pickled cucumber
avocado | avocado; avo

# Fruit
fruit | fruit, fresh fruit, mixed fruit, tropical fruit, sapodilla, cherimoya, feijoa, mangosteen, salak, acerola, jujube, tamarillo, medlar
apple | apple, apple sauce, stewed apple, baked apple, Granny Smith, Pink Lady; honeycrisp, braeburn
pear | pear, Asian pear, quince
mango | mango
watermelon | watermelon
cherry | cherries; tart cherry
peach | peach
nectarine | nectarine
plum | plum, damson, greengage
prune | prunes, dried plums
apricot | apricot, dried apricots, loquat
fig | fig
date | dates, Medjool dates; medjool, date*
raisins | raisins, sultanas, currants
dried-fruit | dried fruit, goji berries, dried cranberries, Craisins, fruit leather; goji
lychee | lychee, longan, rambutan
persimmon | persimmon, sharon fruit, custard apple
banana | banana
orange | orange, mandarin, clementine, satsuma, tangerine, blood orange, kumquat, tangelo, minneola, halos*; easy peeler, cuties, citrus
grapefruit | grapefruit, pomelo
lemon | lemon, lime, lemon juice, lime juice
grapes | grapes
kiwi | kiwi, kiwi fruit
pineapple | pineapple
papaya | papaya, pawpaw
melon | melon, cantaloupe, honeydew, honeydew melon, galia melon, casaba, charentais; rockmelon
pomegranate | pomegranate, pomegranate seeds
passion-fruit | passion fruit, dragon fruit, guava, star fruit, jackfruit, physalis, prickly pear, tamarind, soursop, durian
rhubarb | rhubarb
berries | berries, mixed berries, summer fruits, forest fruits, açaí, mulberries, elderberry, loganberries, cloudberries, aronia, sea buckthorn; youngberries, dewberries
strawberry | strawberries; strawbs
blueberry | blueberries, bilberries, huckleberries
raspberry | raspberries
blackberry | blackberries, boysenberries
cranberry | cranberries, lingonberries
blackcurrant | blackcurrants, redcurrants, gooseberries
coconut | coconut, desiccated coconut, coconut water; coconut creamed

# Nuts and seeds
nuts | nuts, mixed nuts; nutty
almond | almonds, almond butter, ground almonds
cashew | cashews, cashew nuts, cashew butter
pistachio | pistachios
peanut | peanuts, peanut butter, monkey nuts, groundnuts; pb, nut butter
walnut | walnuts
pecan | pecans
hazelnut | hazelnuts, filberts
macadamia | macadamias
brazil-nut | Brazil nuts
pine-nut | pine nuts
chestnut | chestnuts
tiger-nut | tiger nuts
seeds | seeds, mixed seeds, poppy seeds, hemp seeds, nigella seeds, melon seeds, lotus seeds, caraway seeds; seeded, hemp, hemp hearts
chia | chia seeds, chia
linseed | linseed, flaxseed, flax
pumpkin-seeds | pumpkin seeds, pepitas
sunflower-seeds | sunflower seeds; sunflower, sunbutter, sunflower butter
sesame | sesame, sesame seeds, tahini

# Herbs, spices and seasonings
chilli | chilli, chili pepper, chilli pepper, jalapeño, habanero, cayenne, chilli flakes, chilli powder, Scotch bonnet, hot pepper, chipotle, serrano pepper, red pepper flakes, chillies, green chilli, red chilli; spicy, chile, chilies, fiery?, flamin hot, extra hot, spicy food, diablo?, gochugaru
horseradish | horseradish, wasabi
black-pepper | black pepper, pepper, peppercorns, white pepper; peppered
paprika | paprika, smoked paprika
spices | spices, cumin, turmeric, nutmeg, cardamom, saffron, allspice, caraway, star anise, five spice, garam masala, curry powder, sumac, za'atar, liquorice root, cream of tartar, baking powder, baking soda, MSG, fenugreek, mace?, ras el hanout, juniper, Old Bay; spiced, seasoning, jeera, aniseed, pumpkin spice, mixed spice, bicarbonate of soda, everything seasoning
cinnamon | cinnamon
vanilla | vanilla, vanilla bean
asafoetida | asafoetida, hing?
ginger | ginger
herbs | herbs, parsley, basil, coriander, cilantro, dill, oregano, thyme, rosemary, sage?, tarragon, lemongrass, bay leaf, marjoram, chervil, lavender?, lemon balm, curry leaves, Italian seasoning, bouquet garni; herby, herbed, methi
mint | mint?, peppermint, spearmint; minted
chives | chives
salt | salt, sea salt
mustard | mustard, Dijon mustard; dijon
vinegar | vinegar, balsamic vinegar, apple cider vinegar, cider vinegar, wine vinegar, rice vinegar, malt vinegar; balsamic, acv, red wine vinegar, white wine vinegar
soy-sauce | soy sauce, soya sauce, tamari, shoyu, ponzu, coconut aminos
miso | miso, miso paste
stock | stock?

# Fats
oil | oil, olive oil, vegetable oil, rapeseed oil, sunflower oil, coconut oil, canola oil, cooking spray, MCT oil, shortening, cocoa butter, sesame oil, peanut oil, corn oil, avocado oil, flaxseed oil, palm oil, Crisco, Frylight; evoo, extra virgin olive oil
garlic-oil | garlic-infused oil, garlic oil
margarine | margarine, Flora?, buttery spread, I Can't Believe It's Not Butter, Benecol, Country Crock, Vitalite, Smart Balance, Earth Balance; marg, its not butter, butter spray, butter substitute
frying-fat | frying fat, fried food; fried, deep fried, greasy?, greasy food

# Sugars and sweeteners
sugar | sugar, brown sugar, icing sugar, cane sugar, glucose, dextrose, powdered sugar; sugary, sweetened, sugared, candied, glazed, frosted, presweetened, jaggery
syrup | syrup, golden syrup, treacle, molasses, pancake syrup, grenadine
maple-syrup | maple syrup, rice syrup; maple
honey | honey, manuka honey
fructose | fructose syrup, fructose, agave, agave syrup, high-fructose corn syrup, corn syrup; hfcs, agave nectar
sorbitol | sorbitol, xylitol, maltitol, isomalt, sugar alcohols, polyols
mannitol | mannitol
sweetener | sweetener, stevia, sucralose, aspartame, saccharin, erythritol, Splenda, Canderel, monk fruit, sugar substitute; truvia, sweet n low, artificial sweetener
inulin | inulin, chicory root, chicory, prebiotic fibre; fructans, fos, prebiotic
fodmaps | FODMAPs, high-FODMAP food; high fodmap
cocoa | cocoa, cocoa powder, cacao, cacao nibs, carob

# Drinks
water | water, sparkling water, still water, tap water, mineral water, soda water, club soda, seltzer, ice?, Perrier, San Pellegrino, LaCroix; h2o, fizzy water, carbonated water, evian, bubly, topo chico, la croix, spindrift, aqua, smartwater, dasani, volvic, aquafina, badoit
coffee | coffee, black coffee, espresso, Americano, filter coffee, instant coffee, cold brew, long black, coffee beans, Nescafé, Nespresso, ristretto; expresso, drip coffee, lungo, bulletproof coffee, pour over, french press, cuppa joe, keurig, k cup
decaf-coffee | decaf coffee, decaf, decaffeinated coffee
caffeine | caffeine, guarana, pre-workout
tea | tea, black tea, green tea, Earl Grey, English breakfast tea, matcha, oolong, white tea, yerba mate, jasmine tea, Yorkshire Tea, Twinings, Lipton, Tetley, genmaicha, pu-erh, hojicha; cuppa, pg tips, darjeeling, assam, sencha
herbal-tea | herbal tea, peppermint tea, mint tea, rooibos, ginger tea, fruit tea, hibiscus tea, redbush tea, lemon and ginger tea, nettle tea, liquorice tea, Sleepytime tea, Pukka tea; hibiscus, tisane
chamomile-tea | chamomile tea, camomile tea, fennel tea, dandelion tea; chamomile, camomile
kombucha | kombucha, water kefir
alcohol | alcohol, alcoholic drink, hard seltzer, White Claw; booze, alcoholic
beer | beer, lager, ale, IPA, stout, porter, pilsner, pale ale, wheat beer, Guinness, Heineken, Budweiser, Bud Light, Stella Artois, Peroni, Coors, Carling, Carlsberg, pint of bitter, bitter ale, Corona?, Modelo?, Miller*, Foster's?, Amstel, Asahi, Moretti, Blue Moon, real ale, craft beer; miller lite, michelob, corona extra, modelo especial, brewdog, malt liquor, best bitter, saison*, hefeweizen, busch*, pbr, yuengling, kronenbourg, barley wine, san miguel, madri
wine | wine, red wine, white wine, rosé?, prosecco, champagne, cava, sparkling wine, Merlot, Chardonnay, Sauvignon Blanc, Pinot Noir, Pinot Grigio, Malbec, Shiraz, Cabernet, Rioja, Riesling, sake, rice wine, spritzer, Tempranillo, Syrah, Moscato, Sancerre, Chablis, Bordeaux?, Burgundy?, Beaujolais, Chenin Blanc, Grenache; sauvignon, pinot, vino, zinfandel, chianti, mirin, sauv blanc, cab sav, bubbly?, fizz*, claret, glass of red, glass of white
sweet-wine | dessert wine, port?, sherry, vermouth, Madeira?, Marsala, mead; port wine
cider | cider, perry, hard cider, Strongbow, Magners, Kopparberg
spirits | spirits?, vodka, gin, rum, whisky, whiskey, bourbon?, Scotch?, brandy, cognac, tequila, mezcal, rye whiskey, schnapps, soju, ouzo, grappa, martini, Jack Daniel's, Bacardi, Jameson, Smirnoff, Hendrick's, absinthe, cachaça, baijiu, Tito's*, Captain Morgan; liquor, moonshine, calvados, raki, arak

# Supplements
supplement | supplement, vitamins, multivitamin, vitamin D, vitamin C, vitamin B12, zinc, calcium, folic acid, biotin, creatine, BCAA, glutamine, melatonin, ashwagandha, spirulina, milk thistle, greens powder, digestive enzymes, lactase, peppermint oil, glucosamine, CoQ10, wheatgrass, bee pollen, turmeric capsule, St John's wort, evening primrose oil, aloe vera, ginseng, echinacea, activated charcoal, berberine, L-theanine, lion's mane, vitamin A, vitamin B, vitamin E, vitamin K, Berocca, Emergen-C; vit, vit d, vit c, b12, d3, multivit, b complex, amino acids, ag1, athletic greens, chlorella, maca, prenatal, potassium, selenium, supps, multivitamins, k2, b6, nac*, msm, moringa, colostrum, niacin, iodine, folate, quercetin, resveratrol, centrum?
magnesium | magnesium, magnesium citrate; magnesium glycinate, mag citrate
iron | iron tablet, iron supplement, ferrous sulphate
fish-oil | fish oil, cod liver oil, omega 3, krill oil
probiotic | probiotic, acidophilus, Symprove
psyllium | psyllium, psyllium husk, fibre supplement, Fybogel, Metamucil, ispaghula, fiber supplement, Benefiber
electrolytes | electrolytes, electrolyte drink, Dioralyte, Pedialyte, Nuun, LMNT, Liquid IV, hydration drink; hydration

# Parts of other dishes
added-milk | milk to serve
flour | flour, plain flour, self-raising flour, dough?, all-purpose flour; floured, maida, atta
semolina | semolina
wholegrain | mixed grains, bran; grains
breadcrumbs | breadcrumbs, panko, croutons; breaded, crumbed, crumb?, coated in breadcrumbs, breading, crusted
batter | batter, tempura; battered, beer battered
coating | coated*; coating*
pan-frying | pan-frying; pan fried, sauteed, saute, stir fried, shallow fried, pan seared
pastry | pastry, puff pastry, shortcrust pastry, filo pastry, pie crust, vol-au-vent; phyllo, filo, en croute, pie shell
pizza-base | pizza base, pizza dough, pizza crust
mince | mince, minced meat, ground meat, hamburger meat
sofrito | sofrito, mirepoix
marinade | marinade; marinated, adobo sauce
broth | broth, bouillon, bone broth, consommé, stock cube, Bovril, dashi; oxo, jus, au jus, stock pot
seasoned | cooked with onion and garlic*; Mexican*, Cuban*, Puerto Rican*, Caribbean*, Jamaican*, Peruvian*, Indian*, Chinese*, Korean*, Thai*, Vietnamese*, Asian*, Oriental*, Moroccan*, Lebanese*, Persian*, African*, Mediterranean*, Middle Eastern*, Hawaiian*, Southwest*, Tex Mex*, Spanish*, Italian*, Tuscan*, stewed*, braised*, smothered*, mixture*, lyonnaise*
stuffed | stuffed*; devilled*, deviled*
icing | icing, frosting, buttercream, fondant, sprinkles, ganache

# Sauces, dips and spreads
sauce | sauce, bordelaise, demi-glace, chasseur sauce, Marsala sauce, lemon butter sauce; saucy
tomato-sauce | tomato sauce, pasta sauce, marinara, spaghetti sauce, red sauce, pomodoro, Napoli sauce, pizza sauce, Dolmio, tomato-based sauce; napoletana, provencal
white-sauce | white sauce, béchamel, parsley sauce, bread sauce, milk gravy, country gravy
cheese-sauce | cheese sauce, Mornay sauce, nacho cheese, cheese dip, queso dip; mornay, queso
cream-sauce | cream sauce, creamy sauce, peppercorn sauce, Diane sauce
mushroom-sauce | mushroom sauce
alfredo | Alfredo sauce, Alfredo
gravy | gravy, Bisto, brown gravy
bolognese-sauce | meat sauce, ragù, Bolognese sauce
pesto | pesto, green pesto, red pesto
hollandaise | hollandaise, Béarnaise
garlic-butter | garlic butter, herb butter
garlic-sauce | garlic sauce, aioli, garlic mayo, garlic dip, toum
mayonnaise | mayonnaise, mayo, salad cream, Miracle Whip; hellmanns
tartare-sauce | tartare sauce, tartar sauce, remoulade, burger sauce, Marie Rose sauce, Thousand Island dressing, fry sauce; thousand island
ketchup | ketchup, tomato ketchup, catsup, cocktail sauce
brown-sauce | brown sauce, HP sauce, Worcestershire sauce, steak sauce; worcestershire, worcester sauce
barbecue-sauce | barbecue sauce, BBQ sauce; bbq, barbecue, barbeque
hot-sauce | hot sauce, chilli sauce, Tabasco, chili sauce, buffalo sauce, chilli oil, chili oil, Frank's RedHot, Cholula; buffalo*, chilli crisp
chilli-paste | chilli paste, sriracha, harissa, gochujang, sambal, chipotle paste, peri peri sauce, zhoug; peri peri, piri piri, sambal oelek, perinaise, chipotle sauce
sweet-chilli-sauce | sweet chilli sauce, sweet chilli, sweet chili sauce, chilli jam; sweet chili
cajun-spice | Cajun seasoning, jerk seasoning, taco seasoning; cajun, jerk, blackened, creole
sweet-and-sour | sweet and sour sauce, sweet and sour, duck sauce, plum sauce
teriyaki | teriyaki, teriyaki sauce, hoisin sauce, oyster sauce; hoisin, char siu
stir-fry-sauce | stir-fry sauce, Chinese brown sauce; soy based sauce, soy base sauce
black-bean-sauce | black bean sauce
satay-sauce | satay sauce, satay, peanut sauce
curry-sauce | curry sauce, curry paste; curried
salsa | salsa, pico de gallo, salsa verde, taco sauce, enchilada sauce, picante sauce
mole | mole poblano, mole sauce, chicken mole
chimichurri | chimichurri, gremolata
romesco | romesco sauce, muhammara, ajvar
guacamole | guacamole; guac
hummus | hummus, houmous; humous, hommus, humus, hoummus
baba-ganoush | baba ganoush, eggplant dip, moutabal; baba ghanoush
tzatziki | tzatziki
raita | raita, mint yoghurt, yoghurt sauce, yoghurt dressing
tapenade | tapenade
taramasalata | taramasalata
dip | dip?, onion dip, spinach dip, sour cream dip, artichoke dip, spinach and artichoke dip, seven layer dip, dill dip
dressing | dressing, salad dressing, vinaigrette, French dressing, balsamic dressing, vinaigrette dressing, sesame dressing, poppy seed dressing, Catalina dressing, Russian dressing; vinegarette
italian-dressing | Italian dressing, Greek dressing
ranch | ranch dressing, ranch, creamy dressing, green goddess dressing, blue cheese dressing, buttermilk dressing
caesar-dressing | Caesar dressing
honey-mustard | honey mustard
chutney | chutney, pickle, Branston pickle, relish?, piccalilli, mango chutney, lime pickle; branston, achar
cranberry-sauce | cranberry sauce
mint-sauce | mint sauce
kimchi | kimchi
jam | jam?, jelly, marmalade, preserves?, conserve?, fruit spread, apple butter, fruit butter
lemon-curd | lemon curd
chocolate-spread | chocolate spread, Nutella, hazelnut spread, chocolate hazelnut spread
chocolate-sauce | chocolate sauce, chocolate syrup, hot fudge, fudge sauce
caramel | caramel, toffee, butterscotch, salted caramel, caramel sauce, honeycomb
condensed-milk | condensed milk, sweetened condensed milk, dulce de leche
savoury-spread | savoury spread, vegetable spread, sandwich spread
obatzda | Obatzda, pimento cheese, cheese ball
creamer | coffee creamer, creamer, Coffee-mate, coffee whitener
whipped-topping | whipped topping, Cool Whip, Dream Topping

# Bread
bread | bread, white bread, brown bread, wholemeal bread, whole wheat bread, French bread, baguette, ciabatta, focaccia, bloomer?, tiger bread, challah, Hovis, Warburtons, potato bread, milk loaf, Ezekiel bread, pan de sal, Texas toast, cottage loaf, batard; loaf?, french stick, sliced pan, sandwich thins, kingsmill, daves killer bread, wonder bread, panino, simit, on granary, on wholemeal, on brown, on white, on multigrain
gluten-free-bread | gluten-free bread, Schär bread; schar, rice bread
toast | toast, Melba toast, soldiers?
sourdough | sourdough, sourdough bread, sourdough toast
rye-bread | rye bread, pumpernickel, black bread
roll | bread roll, roll?, bun, bap, cob, barm, dinner roll, burger bun, hamburger bun, hot dog bun, kaiser roll, hoagie roll, hamburger roll, hot dog roll; barm cake, stottie
bagel | bagel, bialy
pitta | pitta, pita, pitta bread, pita bread, flatbread, lavash, khobez
naan | naan, naan bread, nan bread, kulcha, Peshwari naan
chapati | chapati, roti, paratha, phulka, thepla; chapatti, chappati
puri | puri, poori, bhatura, fry bread, fried bread, bannock, lángos
tortilla | tortilla, tortilla wrap
flour-tortilla | flour tortilla, wheat tortilla; soft taco
corn-tortilla | corn tortilla, taco shell, tostada shell
injera | injera
brioche | brioche, brioche bun, milk bread, panettone, sweet bread
croissant | croissant, crescent roll
crumpet | crumpet, English muffin, pikelet, potato scone, potato farl; english style muffin
soda-bread | soda bread, wheaten bread, Irish soda bread
cornbread | cornbread, corn muffin, cornbread muffin, johnnycake, spoonbread, corn pone
buttermilk-biscuit | buttermilk biscuit, baking powder biscuit, biscuits and gravy, biscuit with gravy, cheese scone, popover; buttermilk biscuits, on biscuit, on a biscuit
garlic-bread | garlic bread, garlic knots, dough balls, garlic sticks, garlic toast
bruschetta | bruschetta, crostini
fruit-bread | fruit bread, raisin bread, teacake, hot cross bun, malt loaf, fruit loaf, currant bun, Soreen, bara brith
pretzel | pretzel, soft pretzel; auntie annes
crackers | crackers, cream crackers, saltines, water biscuits, Ritz crackers, breadsticks, matzo, Triscuits, Wheat Thins, Cheez-Its, Mini Cheddars, Goldfish crackers, rusk, grissini, Tuc, Club crackers, Carr's*, Saladas; ritz, matzah, oyster crackers, twiglets, cheese straws, goldfish?, cheezits, cheez it, saltine, crackerbread, taralli, pita chips, bagel chips, zwieback, soup crackers
crispbread | crispbread, Ryvita, Wasa
oatcakes | oatcakes, oat cakes; nairns
rice-cakes | rice cakes, rice crackers, Snack a Jacks, rice paper; puffed rice
corn-cakes | corn cakes, corn thins
stuffing | stuffing, sage and onion stuffing, bread stuffing, cornbread dressing
yorkshire-pudding | Yorkshire pudding; yorkshires, yorkie pud, yorkshire puds
cheese-bread | pão de queijo

# Breakfast
cereal | cereal, breakfast cereal
wheat-cereal | wheat cereal, Weetabix, Shreddies, Shredded Wheat, bran flakes, All-Bran, Special K, Raisin Bran, Fruit 'n Fibre, Grape-Nuts, Wheaties, Mini-Wheats, Weet-Bix, Fiber One, Weetos, Sultana Bran, Oatibix, Kashi, Total cereal, Life cereal, puffed wheat; wheat flakes, wheat bisks, malt wheats
sweet-cereal | sweetened cereal, Froot Loops, Lucky Charms, Cinnamon Toast Crunch, Cap'n Crunch, Krave, Sugar Puffs, Golden Grahams, Honey Bunches of Oats, Apple Jacks, Cookie Crisp, Golden Nuggets, Curiously Cinnamon, Corn Pops, Fruity Pebbles, Reese's Puffs, Honey Smacks, Ricicles; fruit loops, trix, honeycomb cereal, kix
cheerios | Cheerios, Honey Nut Cheerios, oat cereal
cornflakes | cornflakes, Chex, corn cereal
frosted-flakes | Frosties, Frosted Flakes, Crunchy Nut
rice-cereal | Rice Krispies, crisp rice, rice cereal; rice crispies, rice flakes
chocolate-cereal | Coco Pops, Cocoa Puffs, Cocoa Pebbles
muesli | muesli, Alpen
granola | granola
porridge | porridge, Ready Brek, oat porridge, overnight oats, baked oats; proats
oatmeal | oatmeal, instant oatmeal, hot cereal
bircher | Bircher muesli, Bircher
semolina-pudding | semolina pudding, Cream of Wheat, Malt-O-Meal
grits | grits, cornmeal mush, mealie pap
congee | congee, rice porridge, cream of rice, jook
chia-pudding | chia pudding
acai-bowl | açaí bowl, smoothie bowl
parfait | yoghurt parfait, parfait
fruit-yoghurt | fruit yoghurt, fruit yogurt, Müller Corner, Activia, Yoplait, Petits Filous, Go-Gurt, Müllerlight; muller, dannon, danone
pancakes | pancakes, crêpe, hotcakes, Scotch pancakes, blini, drop scones, Dutch baby, blintz; griddle cake
kaiserschmarrn | Kaiserschmarrn
waffles | waffles, Belgian waffle, Eggo
french-toast | French toast, eggy bread
scrambled-eggs | scrambled eggs, egg scramble; scramble
fried-egg | fried egg, eggs over easy, sunny side up
omelette | omelette, omelet, egg bites, egg muffins
western-omelette | Denver omelette, Western omelette, Denver omelet, Western omelet
spanish-omelette | Spanish omelette, Spanish tortilla, Spanish omelet
frittata | frittata, crustless quiche, egg casserole, breakfast casserole, egg bake
eggs-benedict | eggs Benedict, eggs royale, eggs Florentine; benedict, eggs benny
shakshuka | shakshuka, menemen
huevos-rancheros | huevos rancheros
huevos-rotos | huevos rotos
devilled-eggs | devilled eggs, deviled eggs, egg mayo, egg mayonnaise, egg salad
scotch-egg | Scotch egg
full-breakfast | full English, fry-up, English breakfast, cooked breakfast, full Irish, full Scottish, Ulster fry, all day breakfast
continental-breakfast | continental breakfast
hash-browns | hash browns, rösti, tater tots, potato waffles, potato smiles
potato-pancakes | potato pancakes, latkes, potato cakes, boxty, potato patty
hash | corned beef hash, hash?, bubble and squeak, stovies
baked-beans | baked beans, Heinz beans, pork and beans
beans-on-toast | beans on toast
avocado-toast | avocado toast, smashed avocado on toast
cheese-on-toast | cheese on toast, Welsh rarebit, toastie, grilled cheese, panini, melt*, toasted sandwich; rarebit
croque-monsieur | croque monsieur, croque madame, Monte Cristo sandwich
breakfast-sandwich | breakfast sandwich, McMuffin, Egg McMuffin, McGriddle, breakfast roll, breakfast muffin

# Sandwiches, burgers and wraps
sandwich | sandwich, sub?, hoagie, butty, sarnie, Subway?, submarine sandwich, po' boy, meal deal, French dip, lobster roll, muffuletta, grinder, hero sandwich, Jimmy John's, Jersey Mike's; sando, sammich, sandwhich, sanga, footlong, sandwich roll, sarny, sambo, sammy*, filled roll
butter-bread | bread and butter
blt | BLT
club-sandwich | club sandwich; club*
pbj | peanut butter and jelly sandwich, PB&J; pbj, pb and j, uncrustables, peanut butter and jelly, peanut butter jelly
reuben | Reuben sandwich, Reuben?
cheesesteak | cheesesteak, Philly cheesesteak; philly cheese steak
cuban-sandwich | Cuban sandwich
sloppy-joe | sloppy joe
banh-mi | bánh mì
torta | Mexican torta, torta, cemita
wrap | wrap?, pinwheel
burger | burger, hamburger, Whopper, slider?, beefburger
cheeseburger | cheeseburger, Big Mac, Quarter Pounder, patty melt, McDouble; baconator, double double, mcrib, smash burger
patty | burger patty, patty, hamburger patty, hamburger steak
salisbury-steak | Salisbury steak, Swiss steak, loco moco
veggie-burger | veggie burger, vegetarian burger, Beyond Burger, Impossible Burger, vegan burger, plant burger
chicken-burger | chicken burger, McChicken, Zinger burger, chicken fillet sandwich, Chick-fil-A
hot-dog | hot dog, chili dog
corn-dog | corn dog
fast-food | fast food, McDonald's, Burger King, Wendy's, Five Guys, Happy Meal, In-N-Out, Jack in the Box, Sonic*, Arby's, Hardee's, Carl's Jr, Whataburger, Shake Shack, Culver's, White Castle; maccies, mcds, maccas, mcdonalds, junk food, mcd, mickey ds, bk*
doner | doner kebab, kebab, doner, gyro, shawarma; donner, kebap
shish-kebab | shish kebab, skewers, souvlaki, kabob, shish, brochette, yakitori; shish kabob, shashlik
kofta | kofta, seekh kebab, kofte, kibbeh, adana kebab
falafel | falafel

# Pizza, pies and pastries
pizza | pizza, margherita, Domino's, Pizza Hut, Papa John's, calzone, stromboli, pizza rolls, Hot Pocket, Little Caesars, Pizza Express, DiGiorno, Bagel Bites, Totino's; za, dominoes, pizza pocket, quattro formaggi, stuffed crust, pizza bread
hawaiian-pizza | Hawaiian pizza
supreme-pizza | supreme pizza, meat feast pizza, meat lovers pizza
tarte-flambee | tarte flambée
lahmacun | lahmacun, pide, manakish
pie | pie, turnover
meat-pie | meat pie, steak pie, steak and kidney pie, steak and ale pie, steak bake, Scotch pie, beef Wellington, Jamaican patty, tourtière; wellington*
chicken-pie | chicken pie, pot pie, chicken pot pie, chicken bake
pork-pie | pork pie
pasty | pasty, Cornish pasty, pastie, bridie, knish, pirozhki
cheese-pasty | cheese and onion pasty, cheese and onion bake, cheese and onion pie
sausage-roll | sausage roll, Greggs, pig in a blanket
quiche | quiche, quiche Lorraine
spanakopita | spanakopita, börek, spinach pie
empanada | empanada, pastelito
cottage-pie | cottage pie
shepherds-pie | shepherd's pie, Lancashire hotpot
fish-pie | fish pie, fisherman's pie
toad-in-the-hole | toad in the hole; toad in hole
souffle | soufflé

# Pasta and noodles
pasta | pasta, spaghetti, penne, fusilli, linguine, tagliatelle, fettuccine, rigatoni, macaroni, orzo, farfalle, pappardelle, rotini, ziti, bucatini, angel hair, orecchiette, conchiglie, vermicelli, cavatappi, gemelli, ditalini, capellini, lasagne sheets, manicotti shells, pastina; linguini, fettuccini, spag, mac*, pasta shells, tortiglioni, fregola, lasagna sheets
rice-noodles | rice noodles, rice pasta, rice vermicelli, glass noodles, cellophane noodles, ho fun, long rice noodles
noodles | noodles, egg noodles, udon; somen, hokkien noodles
soba | soba, soba noodles
instant-noodles | instant noodles, Pot Noodle, Cup Noodles, Super Noodles, Indomie, Maggi noodles
spaetzle | spaetzle
cheese-spaetzle | cheese spaetzle
gnocchi | gnocchi; gnocci
filled-pasta | ravioli, tortellini, tortelloni, agnolotti, stuffed shells, manicotti
maultaschen | Maultaschen
bolognese | spaghetti Bolognese, Bolognese, spag bol; spagbol, bolognaise, spaghetti bolognaise, bol*
carbonara | carbonara, spaghetti carbonara
arrabbiata | arrabbiata, puttanesca, amatriciana, fra diavolo; arrabiata
aglio-olio | aglio e olio, vongole; aglio olio
cacio-e-pepe | cacio e pepe
vodka-sauce | vodka sauce, alla vodka, rosé sauce
primavera | pasta primavera
lasagne | lasagne, lasagna, cannelloni, pastitsio
vegetable-lasagne | vegetable lasagne, vegetable lasagna, veggie lasagne, veggie lasagna
macaroni-cheese | macaroni cheese, mac and cheese, macaroni and cheese, mac cheese, Kraft dinner, macaroni with cheese; noodles with cheese
pasta-bake | pasta bake, baked ziti, Hamburger Helper
tuna-casserole | tuna casserole, tuna noodle casserole, tuna bake, tetrazzini
tinned-spaghetti | tinned spaghetti, spaghetti hoops, SpaghettiOs, Chef Boyardee
pasta-salad | pasta salad, macaroni salad
chow-mein | chow mein, lo mein, yakisoba, fried noodles, yaki udon, mee goreng, pancit, dan dan noodles
pad-thai | pad Thai, pad see ew, chow fun, japchae, char kway teow
singapore-noodles | Singapore noodles, drunken noodles
ramen | ramen, tonkotsu
pho | pho, bun bo hue
laksa | laksa, khao soi
couscous | couscous, giant couscous
fideua | fideuà

# Rice dishes
fried-rice | fried rice, egg fried rice, special fried rice, nasi goreng
pilau | pilau rice, pilaf, rice pilaf, pulao, savoury rice, yellow rice, plov, Rice-A-Roni; pilau
mexican-rice | Mexican rice, Spanish rice
risotto | risotto
arancini | arancini
paella | paella
arroz-con-pollo | arroz con pollo
arroz-cubana | Cuban-style rice
biryani | biryani; biriyani
jollof | jollof rice, jollof
jambalaya | jambalaya, dirty rice
rice-and-beans | rice and beans, rice and peas, beans and rice, red beans and rice, hoppin' John; rice with beans, beans with rice, hopping john
khichdi | khichdi, kitchari, mujadara, koshari, pongal
kedgeree | kedgeree
sushi | sushi, sushi roll, maki, nigiri, California roll, onigiri, kimbap, temaki, dragon roll, hand roll; gimbap, maki roll
sashimi | sashimi
poke | poke bowl, donburi; poke*
bibimbap | bibimbap, tteokbokki
grain-bowl | grain bowl, Buddha bowl, rice bowl, power bowl, nourish bowl; sweetgreen, cava bowl, salad bowl, protein bowl, harvest bowl
stuffed-vine-leaves | stuffed vine leaves, dolma, dolmades, stuffed grape leaves; grape leaves, vine leaves
stuffed-peppers | stuffed peppers
cabbage-rolls | cabbage rolls, stuffed cabbage, golabki

# Soups
soup | soup, cup a soup, pepperpot, cock-a-leekie, avgolemono, oxtail soup
vegetable-soup | vegetable soup, veggie soup, veg soup
cream-soup | cream soup, bisque, velouté; cream of
smooth-soup | puréed soup
tomato-soup | tomato soup
chicken-soup | chicken soup
noodle-soup | noodle soup, matzo ball soup
mushroom-soup | mushroom soup, cream of mushroom soup
onion-soup | onion soup, French onion soup
leek-soup | leek and potato soup, potato and leek soup, vichyssoise
potato-soup | potato soup
lentil-soup | lentil soup, mulligatawny, harira
pea-soup | pea soup, split pea soup
minestrone | minestrone, pasta e fagioli, ribollita
scotch-broth | Scotch broth, barley soup
wedding-soup | Italian wedding soup, wedding soup
korean-stew | jjigae, sundubu, Chinese hot pot
sinigang | sinigang, tinola
changua | changua
chowder | chowder, Cullen skink
fish-soup | fish soup, bouillabaisse, cioppino
miso-soup | miso soup
hot-and-sour-soup | hot and sour soup, tom yum, tom kha, rasam
egg-drop-soup | egg drop soup
borscht | borscht
gazpacho | gazpacho
salmorejo | salmorejo
garlic-soup | garlic soup
tortilla-soup | tortilla soup
pozole | pozole, posole
menudo | menudo, tripe soup
gumbo | gumbo, étouffée
solyanka | solyanka

# Stews and casseroles
stew | stew, hotpot, pot roast, ragout, scouse, cawl, Irish stew, osso buco, Brunswick stew, burgoo, Mulligan stew, daube, carbonnade, kare kare, ghormeh sabzi, fesenjan, brown stew
casserole | casserole, hotdish, traybake; bake*
wine-stew | beef bourguignon, coq au vin, bourguignon, chasseur, cacciatore
goulash | goulash, paprikash
stroganoff | stroganoff
newburg | seafood Newburg, thermidor, coquilles St Jacques; newburg
divan | chicken divan; divan
creamed-beef | creamed chipped beef, chipped beef
chicken-and-dumplings | chicken and dumplings, chicken with dumplings
creamy-casserole | chicken and rice casserole, King Ranch casserole
sausage-gravy | sausage gravy
vitello-tonnato | vitello tonnato
pepper-steak | pepper steak
bigos | bigos
bobotie | bobotie
onion-steak | steak and onions
heaven-and-earth | Himmel und Erde
ham-and-egg-bread | Strammer Max
mustard-eggs | eggs in mustard sauce
alpine-macaroni | Alpine macaroni
suya | suya
ackee | ackee and saltfish, ackee
baleada | baleada
fricassee | fricassee, chicken à la king; a la king
chilli-con-carne | chilli con carne, chili con carne, chili, beef chilli, con carne, bowl of chilli; chilli and rice, chilli with rice
vegetable-chilli | vegetable chilli, veggie chilli, bean chilli, vegetarian chili, chilli sin carne, veggie chili
tagine | tagine, tajine
ratatouille | ratatouille, caponata
moussaka | moussaka
cassoulet | cassoulet, feijoada, bean stew, ful medames
cocido | chickpea stew
lentil-stew | lentil stew
sancocho | sancocho
caldo-gallego | Galician broth, caldo verde
marmitako | marmitako
patatas-riojana | potatoes with chorizo
groundnut-stew | groundnut stew, peanut stew, egusi, maafe
wat | doro wat

# Meat dishes
steak | steak, beef steak, fillet steak, T-bone steak, filet mignon, sirloin steak, flank steak, ribeye steak, New York strip, porterhouse, rump steak, skirt steak; ny strip
ribs | ribs, spare ribs, baby back ribs
pulled-pork | pulled pork
roast-dinner | roast dinner, Sunday roast, Sunday dinner, Sunday lunch, carvery, Christmas dinner, Thanksgiving dinner
pot-roast-german | roast with gravy, sauerbraten
roulade | beef roulade, beef olives
mixed-grill | mixed grill, cookout, braai
meatballs | meatballs, rissoles, faggots
cream-meatballs | Swedish meatballs
meatloaf | meatloaf
savoury-mince | savoury mince, mince and tatties
sausage | sausage, chipolata, bangers, Cumberland sausage, breakfast sausage, pigs in blankets, sausage links, sausage patty
bratwurst | bratwurst, brats?, weisswurst
garlic-sausage | garlic sausage, kielbasa, Polish sausage, Italian sausage, smoked sausage, andouille, kabanos, summer sausage
frankfurter | frankfurter, wiener, saveloy, Vienna sausage, knockwurst, cocktail sausages; franks?, little smokies, lil smokies
currywurst | currywurst
leberkaese | Leberkäse
sausage-salad | sausage salad
salami | salami, Peperami, saucisson, Slim Jim, meat stick, soppressata
pepperoni | pepperoni, 'nduja
chorizo | chorizo, merguez
black-pudding | black pudding, blood sausage, white pudding, haggis, scrapple, boudin
pate | pâté, liver pâté, liverwurst, foie gras, terrine, liver sausage, braunschweiger
jerky | jerky, beef jerky, biltong
pork-scratchings | pork scratchings, pork rinds, crackling, pork skins
schnitzel | schnitzel, escalope, milanese, country fried steak, chicken fried steak, tonkatsu
cordon-bleu | cordon bleu
hunters-schnitzel | Jägerschnitzel
fried-chicken | fried chicken, KFC, southern fried chicken, popcorn chicken, Popeyes, karaage, crispy chicken, Wingstop, Raising Cane's, Zaxby's, Bojangles, Korean fried chicken, chicken shop
nuggets | chicken nuggets, nuggets, chicken tenders, chicken strips, goujons, chicken fingers, McNuggets, chicken dippers, chicken patty; tenders, tendies, nugs
wings | chicken wings, wings
hot-wings | buffalo wings, hot wings
chicken-kiev | chicken Kiev, chicken Kyiv; kiev*
parmigiana | parmigiana, parmo
chicken-parmigiana | chicken parmigiana, chicken parm, chicken Parmesan
aubergine-parmigiana | aubergine parmigiana, eggplant Parmesan, eggplant parm; melanzane
peri-peri-chicken | peri peri chicken, Nando's, piri piri chicken; nandos
hunters-chicken | hunter's chicken
piccata | piccata, chicken Marsala, saltimbocca, francese
coronation-chicken | coronation chicken
al-ajillo | cooked in garlic oil
escabeche | escabeche
ropa-vieja | ropa vieja
lomo-saltado | lomo saltado
aji-de-gallina | ají de gallina
bandeja-paisa | bandeja paisa
adobo | Filipino adobo, adobo
fondue | fondue, cheese fondue, raclette, tartiflette

# Fish dishes
battered-fish | battered fish, fried fish, fish fry, Filet-O-Fish
fish-and-chips | fish and chips, fish supper, chippy, chippy tea, chip shop
fish-fingers | fish fingers, fish sticks
fishcake | fishcake, crab cake, salmon cake, fish balls
fish-loaf | fish loaf, salmon loaf, tuna loaf, gefilte fish
baked-shellfish | clams casino, oysters Rockefeller, crab imperial, deviled crab
cod-salad | salt cod salad, lomi salmon
scampi | scampi, fried shrimp, popcorn shrimp, coconut shrimp
garlic-prawns | garlic prawns, shrimp scampi
calamari | calamari, squid rings
crab-sticks | crab sticks, surimi, imitation crab, seafood sticks
prawn-cocktail | prawn cocktail, shrimp cocktail
tuna-mayo | tuna mayo, tuna mayonnaise
tuna-salad | tuna salad
herring-salad | herring salad
ceviche | ceviche, aguachile
moules | moules marinières, moules
pulpo-gallega | Galician octopus

# Mexican and Latin American dishes
tacos | tacos, tostadas, Taco Bell, chalupa, Mexican food; leftover mexican, del taco, qdoba
burrito | burrito; crunchwrap
burrito-bowl | burrito bowl, Chipotle bowl, taco salad, taco bowl
breakfast-burrito | breakfast burrito, breakfast taco
chimichanga | chimichanga
fajitas | fajitas
quesadilla | quesadilla
enchiladas | enchiladas
taquitos | taquitos, flautas
nachos | nachos
chilaquiles | chilaquiles
tamales | tamales, tamale
arepa | arepa, gordita
pupusa | pupusa
refried-beans | refried beans, bean dip; refried
carnitas | carnitas, al pastor, cochinita pibil, pernil
barbacoa | barbacoa, birria, chile verde, chile colorado
carne-asada | carne asada
tinga | tinga, chicken tinga
chile-relleno | chile relleno, jalapeño poppers
street-corn | Mexican street corn, elote
tostones | tostones, fried plantain, plantain chips, maduros
mofongo | mofongo
pastel-de-choclo | pastel de choclo
huancaina | papa a la huancaína
causa | causa limeña

# South Asian dishes
curry | curry, masala, balti, bhuna, rogan josh, madras, vindaloo, jalfrezi, dopiaza, karahi, keema, phaal, pathia, sabzi, Indian takeaway, Indian food, thali; subzi, kadai, xacuti, nihari, an indian, leftover indian, indian meal, indian takeout, chettinad, kolhapuri, rogan, haleem, kadhi, avial, poriyal
tikka-masala | tikka masala, chicken tikka masala, butter chicken, makhani, butter masala
korma | korma, pasanda, malai kofta
tikka | tikka, tandoori
saag | saag; sag aloo
saag-paneer | saag paneer, palak paneer
dal | dal, dhal, dahl, daal, tarka dal, sambar, dhansak, dal makhani; sambhar
chana-masala | chana masala, chole; chana curry
rajma | rajma
aloo-gobi | aloo gobi
bombay-potatoes | Bombay potatoes, Bombay aloo, aloo tikki, pav bhaji, vada pav
samosa | samosa, kachori
pakora | pakora, bhaji, onion bhaji, bhajia, vada; pakoda
poppadom | poppadom, papadum, papad; popadom
dosa | dosa, idli, uttapam, appam, dhokla
upma | upma
poha | poha
chaat | chaat, pani puri, bhel puri
bombay-mix | Bombay mix, chevdo, namkeen, bhujia
indian-sweets | Indian sweets, barfi, gulab jamun, rasgulla, ras malai, ladoo, halwa, peda; burfi, laddu, mithai, kaju katli, sandesh, shrikhand, payasam

# East and South-East Asian dishes
stir-fry | stir-fry, chop suey, hibachi, teppanyaki, moo goo gai pan, moo shu; wok, stirfry
pan-dish | skillet dish, skillet
chinese-takeaway | Chinese takeaway, Chinese food, Chinese takeout, Panda Express, Chinese buffet, dim sum; a chinese, leftover chinese, chinese leftovers, chinese meal
sticky-chicken | orange chicken, General Tso's chicken, sesame chicken, chicken balls; general tso
kung-pao | kung pao, kung po, Szechuan, Sichuan, Hunan, Manchurian, salt and chilli
crispy-beef | crispy chilli beef, Mongolian beef
beef-and-broccoli | beef and broccoli, beef with broccoli
peking-duck | Peking duck, crispy duck, duck pancakes
mapo-tofu | mapo tofu
foo-yung | egg foo yung, egg foo young
dumplings | dumplings
gyoza | gyoza, potstickers, wontons, bao, bao buns, momo, siu mai, har gow, mandu, jiaozi, pork buns, steamed buns; shumai, xiao long bao, soup dumplings, dim sim, manapua, banh bao
pierogi | pierogi, pelmeni, vareniki, manti
bread-dumplings | bread dumplings
potato-dumplings | potato dumplings
spring-roll | spring roll, egg roll, lumpia, crab rangoon
summer-roll | summer roll, rice paper roll
prawn-toast | prawn toast, sesame prawn toast
prawn-crackers | prawn crackers, shrimp chips
thai-curry | Thai curry, green curry, red curry, massaman, Panang curry, yellow curry, rendang, Thai food, Thai takeaway; penang, panang, leftover thai, thai takeout, jungle curry
thai-basil | pad kra pao, larb; pad krapow, krapow, pad kaprao
katsu | katsu; catsu
katsu-curry | katsu curry
bulgogi | bulgogi, Korean barbecue, galbi, sukiyaki, gyudon; korean bbq
okonomiyaki | okonomiyaki, takoyaki, pajeon, scallion pancake

# Salads and vegetable dishes
salad | salad, side salad, mixed salad, garden salad, tossed salad, house salad
green-salad | green salad, leaf salad
ensalada-mixta | Spanish mixed salad
caesar-salad | Caesar salad, Caesar?
greek-salad | Greek salad
caprese | Caprese salad, Caprese
nicoise | salade niçoise, Niçoise
cobb-salad | Cobb salad, chef salad; cobb?
waldorf-salad | Waldorf salad
chicken-salad | chicken salad
coleslaw | coleslaw, slaw
potato-salad | potato salad
russian-salad | Russian salad, Olivier salad
bean-salad | bean salad, three bean salad, cowboy caviar
tomato-salad | tomato salad, kachumber, Shirazi salad
cucumber-salad | cucumber salad
seafood-salad | seafood salad
tabbouleh | tabbouleh, tabouli, fattoush, panzanella
antipasti | antipasti, antipasto, tapas, mezze, ploughman's, charcuterie board; meze, ploughmans
cheese-board | cheese board, cheese plate
fruit-salad | fruit salad, fruit cocktail, fruit cup, fruit bowl
compote | compote, stewed fruit, tinned fruit, coulis
roast-vegetables | roast vegetables, roasted vegetables, roast veg, roasted veg, Mediterranean vegetables, grilled vegetables, roasted veggies; mediterranean veg, med veg
chips | chips, fries, French fries, curly fries, skinny fries, steak fries, waffle fries; frites
wedges | potato wedges, potato skins; wedges
fried-potatoes | fried potatoes, home fries, sauté potatoes, breakfast potatoes
patatas-bravas | patatas bravas
poutine | poutine, loaded fries, dirty fries
mashed-potato | mashed potato, mash?, colcannon, champ*, creamed potatoes; mashed potatoes
gratin | gratin, au gratin, scalloped
dauphinoise | dauphinoise potatoes, potato bake; dauphinoise
croquettes | croquettes
croquetas | Spanish croquettes
cauliflower-cheese | cauliflower cheese
creamed-spinach | creamed spinach
green-bean-casserole | green bean casserole
succotash | succotash
corn-pudding | corn pudding, corn casserole
creamed-corn | creamed corn, cream style corn
twice-baked-potato | twice-baked potato, stuffed potato, loaded potato, stuffed baked potato
layered-salad | layered salad, seven layer salad, wedge salad
fried-vegetables | battered vegetables, fried green tomatoes, fried okra, fried pickles, vegetable tempura
pickled-vegetables | pickled vegetables, giardiniera, chow chow
kugel | kugel, noodle pudding
banh-xeo | bánh xèo
bun-cha | bún chả, vermicelli bowl
papaya-salad | papaya salad, som tam
snack-box | snack box, Lunchables
nibbles | nibbles, savoury snacks
onion-rings | onion rings, fried onions, crispy onions, blooming onion
fritters | fritters, hush puppies
mozzarella-sticks | mozzarella sticks
migas | migas
nut-roast | nut roast, nut loaf
green-sauce | Frankfurt green sauce
ready-meal | ready meal, frozen dinner, microwave meal, TV dinner, Lean Cuisine, frozen meal

# Savoury snacks
crisps | crisps, potato chips, Walkers?, Pringles, Lay's, Kettle Chips, Hula Hoops, Ruffles, Quavers, McCoy's, salt and vinegar crisps, ready salted, Skips?, Frazzles, Nik Naks, Sensations*, Tyrrells, Pom-Bear, Seabrook, Tayto, veggie straws, potato sticks; popchips
onion-crisps | cheese and onion crisps, sour cream and onion chips, Funyuns
tortilla-chips | tortilla chips, corn chips, Doritos, Fritos, Tostitos, corn nuts, Takis, Sun Chips
corn-puffs | cheese puffs, Cheetos, Wotsits, Monster Munch, corn puffs, savory snack, Pirate's Booty, Bugles, Hippeas, Smartfood; savoury snack
popcorn | popcorn, kettle corn
trail-mix | trail mix, fruit and nut mix, fruit and nuts; gorp
snack-mix | snack mix, Chex Mix, party mix
cereal-bar | cereal bar, granola bar, muesli bar, Nature Valley, Nutri-Grain, breakfast bar, snack bar, Belvita, Clif Bar, energy bar, oat bar, Trek bar, Luna bar, Fibre One bar, Alpen bar, Tracker bar, Go Ahead, Chewy bar, PowerBar, Perfect Bar; bar*, clif, nutrition bar, fiber one bar, fibre bar, fiber bar, kashi bar, rice krispie bar, nutrigrain, brunch bar, graze box, kelloggs bar, special k bar
nut-bar | nut bar, Kind bar, peanut brittle, sesame snaps; brittle*
date-bar | fruit and nut bar, Nakd bar, Lärabar, RXBAR, energy balls, bliss balls, protein balls, energy bites; nakd, rx bar
protein-bar | protein bar, Quest bar, Grenade bar, Barebells, Atkins bar; think thin, built bar, pure protein, zone bar, fulfil bar, protein cookie
flapjack | flapjack

# Cakes, biscuits and sweet pastries
cake | cake, sponge cake, cupcake, birthday cake, Victoria sponge, pound cake, Madeira cake, lemon drizzle, Swiss roll, fairy cake, Battenberg, madeleine, angel food cake, red velvet, Twinkie, snack cake, coffee cake, angel cake, chiffon cake, upside-down cake, Bundt cake, rum baba, lamington, Ding Dong, Ho Hos, cake pop, petit four, whoopie pie, parkin, French fancy; sponge*, bundt, mr kipling, little debbie, battenburg, zebra cake
chocolate-cake | chocolate cake, fudge cake, devil's food cake, lava cake
cream-cake | cream cake, gateau, torte, Black Forest gateau, Boston cream pie, strawberry shortcake; shortcake
tres-leches | tres leches cake
carrot-cake | carrot cake
fruit-cake | fruit cake, Christmas cake, Christmas pudding, mince pie, Eccles cake, spotted dick, Welsh cake
banana-bread | banana bread, banana loaf
quick-bread | sweet loaf, zucchini bread, pumpkin bread, nut bread
almond-cake | almond cake, macaron, macaroon, amaretti, financier
cheesecake | cheesecake
muffin | muffin
brownie | brownie, blondie, rocky road, tiffin, millionaire's shortbread
scone | scone, cream tea, rock cake
doughnut | doughnut, donut, Krispy Kreme, beignet, cruller, funnel cake, jalebi, yum yum, Timbits, sopaipilla, malasada, bomboloni, Munchkins, apple fritter; jellabi, donut hole, dunkin donuts
churros | churros
sweet-pastry | Danish pastry, Danish?, cinnamon roll, cinnamon bun, pain aux raisins, sticky bun, iced bun, Chelsea bun, bear claw, palmier, Pop-Tart, toaster pastry, sweet roll, cinnamon swirl, honey bun, Belgian bun, kolache, pan dulce, cream horn, cinnamon twist, Cinnabon, babka, monkey bread, cronut, kouign-amann, coffee roll; toaster strudel
pain-au-chocolat | pain au chocolat, chocolate croissant
eclair | éclair, profiteroles, cream puff, choux bun, cannoli, mille-feuille, vanilla slice
custard-tart | custard tart, pastel de nata, egg tart, custard pie, cream pie, banoffee pie, coconut cream pie, banana cream pie, chocolate cream pie, chess pie, buttermilk pie
fruit-pie | fruit pie, tart?, jam tart, fruit tart, Bakewell tart, treacle tart, galette, strudel
apple-pie | apple pie, apple tart, apple strudel, tarte Tatin, apple turnover
pumpkin-pie | pumpkin pie, sweet potato pie
pecan-pie | pecan pie
lemon-pie | lemon meringue pie, key lime pie, lemon tart, lemon bar
crumble | crumble, cobbler, fruit crisp, berry crisp, peach crisp, cherry crisp, blueberry crisp, streusel
apple-crumble | apple crumble, apple crisp, apple brown betty
rhubarb-crumble | rhubarb crumble, rhubarb crisp
baklava | baklava, kunafa
yeast-dumpling | sweet yeast dumpling
biscuits | biscuits, cookies, digestives, shortbread, Rich Tea, Hobnobs, custard creams, ginger nuts, graham crackers, wafers, biscotti, Biscoff, gingerbread, Jammie Dodgers, animal crackers, fortune cookie, ladyfingers, snickerdoodle, stroopwafel, Fig Newtons, fig rolls, ginger snaps, Nice biscuit, Garibaldi, Viennese whirl, Nilla wafers, Teddy Grahams, Nutter Butter, Girl Scout cookies, brandy snaps, pizzelle, speculoos, ice cream wafer, rugelach; bikkie, biccy, digestive biscuit, malted milk biscuit, gingernut, biccie, bickie, fig bar, lotus biscoff, party rings, pocky
chocolate-biscuits | chocolate biscuits, chocolate chip cookies, Oreos, Jaffa Cakes, Bourbon biscuits, chocolate digestives, Tim Tams, Chips Ahoy, Penguin bar, Maryland cookies, Milano cookies, Thin Mints, Tunnock's, Club biscuit, chocolate fingers, florentines; bourbons, blue riband, penguin?
alfajor | alfajor

# Puddings and ices
dessert | dessert, sweet treat, afters
pudding | pudding, blancmange, Angel Delight, milk pudding; pud
sponge-pudding | sponge pudding, sticky toffee pudding, jam roly-poly
bread-pudding | bread pudding, bread and butter pudding
custard | custard, crème brûlée, crème caramel, flan?, crème anglaise, baked custard, zabaglione, Bavarian cream, pot de crème, egg custard
rice-pudding | rice pudding, kheer, tapioca pudding
mousse | mousse, panna cotta, fool*, syllabub, posset
trifle | trifle, banana pudding
tiramisu | tiramisu
meringue | meringue
pavlova | pavlova, Eton mess
jelly | jelly dessert, Jell-O, gelatin dessert; jello
ice-cream | ice cream, gelato, sundae, soft serve, Magnum?, Ben & Jerry's, Häagen-Dazs, McFlurry, kulfi, choc ice, banana split, frozen custard, Mr Whippy, DQ Blizzard, Solero, Feast lolly, Viennetta, Klondike bar, Drumstick cone, Carte D'Or; dairy queen, halo top, ice cream lolly, ice cream bar, blizzard*, wendys frosty, baskin robbins, twister lolly
ice-cream-cone | ice cream cone, Cornetto, ice cream sandwich
frozen-yoghurt | frozen yoghurt, frozen yogurt, froyo
sherbet | sherbet, Creamsicle
milk-lolly | milk lolly, Fudgesicle, Mini Milk, pudding pop
smores | s'mores, Moon Pie, Wagon Wheel
crispy-cake | crispy cake, Rice Krispies Treat, cornflake cake, crispie cake
ambrosia | ambrosia salad
suet-pudding | suet pudding
sorbet | sorbet, ice lolly, popsicle, ice pop, granita, slushie, snow cone, Italian ice, Slurpee, Calippo; ice pole, freezer pop, shave ice, slush, icee, fruit ice, ice block, fab lolly
mochi | mochi

# Chocolate and sweets
chocolate | chocolate, milk chocolate, chocolate bar, Dairy Milk, Cadbury, Galaxy bar, Hershey's, Lindt, truffles, M&M's, Smarties, Toblerone, Easter egg, Creme Egg, Freddo, Wispa, Crunchie, Aero?, candy bar, Quality Street, chocolate buttons, Mini Eggs, Minstrels, Revels?, Rolo, Yorkie, Celebrations*, Heroes*, Roses chocolates*, Hershey's Kisses, Dove chocolate, Ghirardelli, Godiva, Kinder egg, Milka, Terry's chocolate orange, After Eight, Tony's Chocolonely, Milk Duds, Raisinets, Curly Wurly, Double Decker, pralines; chocolatey, lindor, rolos, twirl*, kinder, cadburys, flake bar, junior mints, choc bar, whoppers, mms
white-chocolate | white chocolate, Milkybar
dark-chocolate | dark chocolate, plain chocolate
chocolate-chips | chocolate chips, chocolate chunks
wafer-bar | chocolate wafer, KitKat, Twix, Kinder Bueno, Maltesers, Ferrero Rocher
caramel-bar | caramel bar, Mars bar, Milky Way, 3 Musketeers
peanut-chocolate | peanut chocolate, Snickers, Reese's, peanut butter cups, Butterfinger
coconut-bar | coconut bar, Bounty bar, Almond Joy
fudge | fudge, Scottish tablet
sweets | sweets, candy, gummies, Haribo, gummy bears, jelly beans, wine gums, Skittles, Starburst, lollipop, boiled sweets, hard candy, jelly babies, fruit snacks, Sour Patch Kids, marshmallows, candy floss, cotton candy, Turkish delight, fruit pastilles, cough drops, taffy, Swedish Fish, candy corn, pick and mix, Percy Pigs, Jelly Tots, Fruit Roll-Up, Nerds?, Airheads, Tootsie Roll, Life Savers, Starmix, Tangfastics, Maoam, Fruittella, Gushers?, Peeps?, Mike and Ike, sherbet lemons, throat lozenge; lolly, lollies, gumdrops, jolly rancher, werthers, sweeties, lozenges, candy cane, gummy worms, gummy, butterscotch candy, sucker?
liquorice | liquorice, licorice, Twizzlers, liquorice allsorts, Red Vines
marzipan | marzipan, nougat, halva
mints | mints, Tic Tacs, Polos?, Mentos, Altoids, breath mint; trebor, lifesaver mints, ice breakers
sugar-free-sweets | sugar-free sweets, sugar-free mints, sugar-free candy, diabetic chocolate, sugar-free chocolate, sugar-free gummies; dietetic candy
chewing-gum | chewing gum, gum?, sugar-free gum, bubble gum

# Hot drinks
latte | latte, cappuccino, flat white, café au lait, caffè latte, white coffee, iced latte, latte macchiato; capp, cappucino
cortado | cortado, macchiato, piccolo?
iced-coffee | iced coffee, Starbucks, Costa coffee, Dunkin; tim hortons, caffe nero, peets, dutch bros
mocha | mocha, Frappuccino, frappé, caramel macchiato, pumpkin spice latte
frozen-coffee | frozen coffee, frozen coffee drink, iced coffee drink
affogato | affogato
irish-coffee | Irish coffee, espresso martini
chicory-coffee | chicory coffee, coffee substitute, Barleycup
milky-tea | builder's tea, cup of tea, milk tea
chai | chai, chai latte, masala chai, chai tea, London fog, chai tea latte
matcha-latte | matcha latte, tea latte
golden-milk | golden milk, turmeric latte
bubble-tea | bubble tea, boba, boba tea, Thai iced tea
hot-chocolate | hot chocolate, hot cocoa, drinking chocolate
malted-drink | malted drink, Horlicks, Ovaltine, Milo, malted milk, Bournvita
atole | atole

# Cold drinks
juice | juice, fruit juice, nectar
orange-juice | orange juice, OJ, Tropicana
apple-juice | apple juice, apple cider, Appletiser
spritzer | juice spritzer
vegetable-juice | vegetable juice, green juice, V8
smoothie | smoothie, Innocent smoothie; naked juice, jamba juice, bolthouse
milkshake | milkshake, shake*, malt shake, thick shake
flavoured-milk | flavoured milk, chocolate milk, Nesquik, Yazoo, Yoo-hoo, flavored milk, strawberry milk, banana milk
lassi | lassi, drinking yoghurt, yogurt drink, Actimel, Yakult
eggnog | eggnog, advocaat
horchata | horchata
protein-powder | protein powder, protein*, protein isolate; protein sludge, mass gainer
protein-shake | protein shake, protein drink, Premier Protein, Muscle Milk, protein smoothie, Core Power, UFIT; fairlife shake
meal-shake | meal replacement shake, Ensure shake, SlimFast, Fortisip, Complan, nutritional drink, Carnation breakfast; meal replacement, nutritional shake, infant formula, instant breakfast, boost shake, glucerna, ensure plus, shakeology, herbalife, kachava, orgain
huel | Huel, Soylent
cola | cola, Coke, Coca-Cola, Pepsi, Dr Pepper
diet-cola | diet cola, Diet Coke, Coke Zero, Pepsi Max, Diet Pepsi
soft-drink | soft drink, soda, fizzy drink, lemonade, Fanta, Sprite, 7UP, ginger ale, ginger beer, root beer, tonic water, tonic, Mountain Dew, Irn-Bru, cream soda, soda pop, bitter lemon, Tango?, Orangina, Schweppes, Sierra Mist, Fresca, Faygo, dandelion and burdock, Shloer; can of pop, limeade, lilt, sunkist, mtn dew, 7 up, sodapop, carbonated drink, orangeade, cherryade
prebiotic-soda | prebiotic soda, Olipop, Poppi
squash | fruit squash, cordial?, orange squash, Ribena, Vimto, Robinsons?, Kool-Aid, Capri-Sun, fruit punch, fruit drink, juice drink, Sunny D, blackcurrant squash, elderflower cordial, Snapple, J2O, Oasis drink, Fruit Shoot, Hi-C, Hawaiian Punch, Sunny Delight, barley water, Tang*; elderflower, punch*, lime cordial, minute maid
diet-drink | diet drink, Crystal Light, flavoured water, flavored water, Vitaminwater
iced-tea | iced tea, sweet tea, ice tea, Arnold Palmer
energy-drink | energy drink, Red Bull, Monster Energy, Celsius drink, Rockstar energy, Lucozade Energy; monster*, celsius?, alani nu, bang energy, 5 hour energy, relentless?
sports-drink | sports drink, Gatorade, Lucozade, Powerade, energy gel, isotonic drink, BodyArmor, Prime Hydration, energy chews; propel?, isotonic

# Alcoholic drinks
shandy | shandy
cocktail | cocktail, mojito, margarita, daiquiri, cosmopolitan, caipirinha, mai tai, Moscow mule, Long Island iced tea, whiskey sour, alcopop, rum punch, hot toddy, pornstar martini, Pimm's, mixed drink, paloma?, tequila sunrise, sex on the beach, dark and stormy, Bahama mama, sidecar?, Smirnoff Ice, WKD, hard lemonade; gimlet, tom collins, mint julep, lemon drop, jagerbomb, cape cod, sea breeze, screwdriver*
mocktail | mocktail, Shirley Temple
gin-and-tonic | gin and tonic, G&T; gin tonic, gnt
short-cocktail | Negroni, old fashioned, Manhattan cocktail
spritz | spritz, Aperol spritz, Aperol, mimosa, Bellini, Buck's fizz, Campari, kir
sangria | sangria, mulled wine, wine cooler
bloody-mary | Bloody Mary
pina-colada | piña colada
liqueur | liqueur, amaretto, Kahlúa, limoncello, Cointreau, sambuca, Jägermeister, Malibu, curaçao, Grand Marnier, triple sec, Southern Comfort, Tia Maria, Fireball?, sloe gin, Drambuie
cream-liqueur | cream liqueur, Baileys, Irish cream, White Russian

# Words that change a dish
gluten-free | gluten-free; gf, flourless, free from, coeliac friendly
wheat-free | wheat-free
lactose-free | lactose-free; lf, lactofree, low lactose, lactose reduced
dairy-free | dairy-free; df, non dairy
vegan | vegan; plant based
vegetarian | vegetarian; meatless
low-fodmap | low-FODMAP; fodmap friendly, fody
alcohol-free | alcohol-free; non alcoholic, virgin, 0%, 0.0, nosecco
caffeine-free | caffeine-free
sugar-free | sugar-free; diet, zero, low calorie, artificially sweetened, slimline
unsweetened | unsweetened
low-carb | low-carb; keto, paleo, grain free
no-bread | without the bread; bunless, crustless, unbreaded, uncoated
mild | mild
not-fried | not fried; baked, oven, oven baked, air fried, air fryer, airfryer, grilled, steamed, broiled
`;
