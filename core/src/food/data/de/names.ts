// German names, one food a line:   id | names that are suggested ; names that are only understood
//
// The first name is the one shown. Capitals, accents, hyphens and plurals make no difference to reading. A name with
// a "?" or "*" is also an ordinary word. It counts beside another food, and with "?" also where no word is unknown.
// A dish with no line here goes by its English name.
//
// Written by a language model from public knowledge; no dietitian has reviewed it. It never calls a food safe for
// coeliac disease or an allergy.
export const NAMES = `
# Grains and starches
wheat | Weizen, Hartweizen, Bulgur, Weizenkleie, Weizenkeime, Einkorn, Emmer
spelt | Dinkel, Grünkern
rye | Roggen
barley | Gerste, Graupen
malt | Malz
gluten | Gluten, Seitan, Weizeneiweiß
gluten-free-flour | glutenfreies Mehl
oats | Hafer, Haferflocken, Haferkleie, Schmelzflocken
rice | Reis, Basmatireis, Naturreis, Vollkornreis, Wildreis, Jasminreis
maize | Maismehl, Polenta, Maisgrieß, Maisstärke, Speisestärke
quinoa | Quinoa
buckwheat | Buchweizen, Buchweizengrütze
millet | Hirse, Amaranth
tapioca | Tapioka, Sago
potato | Kartoffel, Salzkartoffeln, Pellkartoffeln, Ofenkartoffel, Erdäpfel, Folienkartoffel; Drillinge
sweet-potato | Süßkartoffel
yam | Yamswurzel, Taro
cassava | Maniok
plantain | Kochbanane
konjac | Konjak, Konjaknudeln
yeast | Hefe, Hefeflocken

# Milk, cheese and eggs
dairy | Milchprodukte; Milchprodukt
lactose | Laktose, Milchzucker; Lactose
milk | Milch, Kuhmilch, Vollmilch, H-Milch, Magermilch, Ziegenmilch, Schafsmilch, Buttermilch, Kondensmilch, Milchpulver, Dickmilch
lactose-free-milk | laktosefreie Milch; lactosefreie Milch
cream | Sahne, Schlagsahne, Rahm, Obers, Schlagobers, Kaffeesahne; sahnig, Creme
sour-cream | saure Sahne, Schmand, Sauerrahm, Crème fraîche
yoghurt | Joghurt, Naturjoghurt, griechischer Joghurt, Skyr, Ayran, Sauermilch, Schwedenmilch; Jogurt
kefir | Kefir
whey | Molke, Molkenprotein
butter | Butter, Butterschmalz, Ghee
cheese | Käse, Schmelzkäse, Scheibletten, Streichkäse, Reibekäse
hard-cheese | Hartkäse, Schnittkäse, Bergkäse, Emmentaler, Gouda, Edamer, Tilsiter, Butterkäse, Appenzeller, Harzer Käse, Handkäse, Leerdammer, Maasdamer, Raclettekäse, Greyerzer, Cheddar, Esrom, Havarti, Räucherkäse, Pecorino; Harzer
parmesan | Parmesan
brie | Brie, Camembert, Limburger
blue-cheese | Blauschimmelkäse, Gorgonzola, Schimmelkäse
feta | Feta, Schafskäse, Hirtenkäse
goats-cheese | Ziegenkäse
mozzarella | Mozzarella, Burrata
halloumi | Halloumi, Grillkäse
cream-cheese | Frischkäse, Weichkäse, Mascarpone, Exquisa, Bresso, Almette, Doppelrahmfrischkäse
curd-cheese | Quark, Hüttenkäse, Magerquark, Topfen, körniger Frischkäse, Ricotta, Speisequark
egg | Ei, Eier, gekochtes Ei, Eigelb, Eiklar, Frühstücksei, Hühnerei; Eiern

# In place of milk
plant-milk | Pflanzenmilch, Pflanzendrink, Nussmilch, Hanfmilch, Erbsenmilch, Cashewmilch, Haselnussmilch, Lupinendrink, Lupinenjoghurt, Dinkeldrink, Pflanzensahne
oat-milk | Hafermilch, Haferdrink, Hafersahne, Haferjoghurt, Hafercuisine
soya-milk | Sojamilch, Sojadrink, Sojasahne
almond-milk | Mandelmilch, Mandeldrink
rice-milk | Reismilch, Reisdrink
coconut-milk | Kokosmilch, Kokosdrink
soya-yoghurt | Sojajoghurt, Sojaquark
coconut-yoghurt | Kokosjoghurt
plant-cheese | veganer Käse

# Meat
meat | Fleisch
beef | Rindfleisch, Rind, Rinderhack, Kalb, Kalbfleisch, Roastbeef, Tafelspitz, Tatar; Ochse
pork | Schweinefleisch, Schwein, Kotelett, Schweinefilet, Schweinebauch, Eisbein, Haxe, Schweinshaxe, Mett, Nackensteak, Spanferkel, Krustenbraten, Schäufele, Schweinelende, Wammerl, Surhaxe, Schweinelendchen
lamb | Lamm, Lammfleisch, Hammel, Ziege
chicken | Hähnchen, Huhn, Hühnchen, Hähnchenbrust, Hühnerfleisch, Geflügel, Brathähnchen, Hendl, Poulet, Broiler; Hühner
turkey | Pute, Putenbrust, Truthahn
duck | Ente, Entenbrust, Gans; Gänse
game | Wildfleisch, Hirsch, Reh, Wildschwein, Kaninchen, Hase, Fasan, Wachtel; Wild*
offal | Innereien, Leber, Nieren, Kutteln
bacon | Speck, Bacon, Frühstücksspeck
ham | Schinken, Kochschinken, Kassler, Kasseler, Lachsschinken, Rohschinken, Schwarzwälder Schinken, Katenschinken, Geselchtes, Serranoschinken
cured-meat | Aufschnitt, Wurstaufschnitt, Mortadella, Lyoner, Fleischwurst, Bierschinken, Jagdwurst, Gelbwurst, Bündnerfleisch, Sülze
gelatine | Gelatine, Kollagen
lard | Schmalz

# Fish and seafood
fish | Fisch
white-fish | Weißfisch, Kabeljau, Seelachs, Dorsch, Scholle, Rotbarsch, Zander, Heilbutt, Dorade, Karpfen, Hecht, Barsch, Seezunge, Schellfisch, Seehecht, Pangasius, Steinbutt, Wolfsbarsch, Wels, Seeteufel, Tilapia, Felchen, Flunder, Alaska-Seelachs
salmon | Lachs, Räucherlachs
tuna | Thunfisch
oily-fish | Fettfisch, Makrele, Sardinen, Forelle, Hering, Matjes, Aal, Rollmops, Saibling, Sprotten, Bückling, Brathering, Bismarckhering, Schwertfisch, Schillerlocke
anchovy | Sardellen
roe | Rogen, Kaviar
fish-sauce | Fischsauce
seafood | Meeresfrüchte
prawns | Garnelen, Krabben, Shrimps
crab | Krebs, Hummer
mussels | Muscheln, Miesmuscheln, Austern, Jakobsmuscheln
squid | Tintenfisch, Oktopus

# Pulses and meat substitutes
pulses | Hülsenfrüchte
beans | Bohnen, Kidneybohnen, weiße Bohnen, schwarze Bohnen, dicke Bohnen, Lupinen
lentils | Linsen, rote Linsen, Schälerbsen
chickpeas | Kichererbsen
peas | Erbsen
soya | Soja, Sojabohnen, Sojaschnetzel, Sojagranulat
edamame | Edamame
tofu | Tofu, Räuchertofu
tempeh | Tempeh
meat-substitute | Fleischersatz, Veggie-Hack, Veggie-Wurst, Veggie-Schnitzel, Sojasteak
pea-protein | Erbsenprotein, veganes Proteinpulver

# Vegetables
vegetables | Gemüse, Mischgemüse, Rohkost, Kaisergemüse, Buttergemüse, Leipziger Allerlei, Suppengemüse, Wurzelgemüse, Stielmus, Sauerampfer
onion | Zwiebel, rote Zwiebel, Schalotte
spring-onion | Frühlingszwiebel, Lauchzwiebel
garlic | Knoblauch, Knoblauchzehe, Bärlauch; Knobi
leek | Lauch, Porree
artichoke | Artischocke, Topinambur, Schwarzwurzel
asparagus | Spargel
beetroot | Rote Bete, Rote Beete, Rote Rübe
sprouts | Rosenkohl
savoy-cabbage | Wirsing
cabbage | Kohl, Weißkohl, Rotkohl, Spitzkohl, Chinakohl, Blaukraut, Kraut, Rotkraut, Weißkraut
sauerkraut | Sauerkraut
cauliflower | Blumenkohl, Karfiol, Romanesco
broccoli | Brokkoli
mushroom | Pilze, Champignons, Steinpilze, Pfifferlinge, Schwammerl; Champignon
oyster-mushroom | Austernpilze, Kräuterseitlinge
celery | Sellerie, Staudensellerie, Stangensellerie
celeriac | Knollensellerie
mangetout | Zuckerschoten, Kaiserschoten
sugar-snaps | Zuckererbsen
green-beans | grüne Bohnen, Brechbohnen, Prinzessbohnen, Stangenbohnen, Fisolen, Buschbohnen, Wachsbohnen; Bohne grün
bean-sprouts | Sprossen, Sojasprossen
tomato | Tomate, Kirschtomaten, Cocktailtomaten, Tomatenmark, Paradeiser, Fleischtomate
pepper | Paprika, Paprikaschote, Spitzpaprika
carrot | Karotte, Möhre, Mohrrübe, Rüebli
parsnip | Pastinake, Petersilienwurzel
swede | Steckrübe, Kohlrabi, Rübe
radish | Radieschen, Rettich
cucumber | Gurke, Salatgurke
courgette | Zucchini, Zoodles
aubergine | Aubergine, Melanzani
pumpkin | Kürbis, Hokkaido, Butternut
sweetcorn | Mais, Maiskolben, Zuckermais, Kukuruz
lettuce | Blattsalat, Kopfsalat, Eisbergsalat, Feldsalat, Rucola, Endivie, Chicorée, Radicchio, Kresse, Romanasalat, Pflücksalat, Eichblattsalat, Lollo Rosso, Vogerlsalat, Nüsslisalat, Rauke, Portulak; Eisberg
spinach | Spinat, Blattspinat, Mangold
kale | Grünkohl
pak-choi | Pak Choi
fennel | Fenchel
okra | Okra
palm-hearts | Palmherzen, Bambussprossen
cactus | Kaktusblätter
seaweed | Algen, Nori
olive | Oliven, Kapern
gherkin | Gewürzgurke, saure Gurke, Essiggurke, Cornichons, Senfgurken, Spreewaldgurken
avocado | Avocado

# Fruit
fruit | Obst, Frucht, Früchte, Kernobst, Steinobst, Südfrüchte, Mispel
apple | Apfel, Apfelmus, Bratapfel, Apfelmark
pear | Birne, Quitte
mango | Mango
watermelon | Wassermelone
cherry | Kirschen, Sauerkirschen
peach | Pfirsich
nectarine | Nektarine
plum | Pflaume, Zwetschge, Mirabelle; Zwetschke
prune | Backpflaumen, Trockenpflaumen
apricot | Aprikose, Marille
fig | Feige
date | Datteln
raisins | Rosinen, Sultaninen
dried-fruit | Trockenobst, Trockenfrüchte, Dörrobst, Gojibeeren
lychee | Litschi
persimmon | Kaki
banana | Banane
orange | Orange, Mandarine, Clementine, Apfelsine; Zitrusfrüchte
grapefruit | Grapefruit, Pampelmuse
lemon | Zitrone, Limette, Zitronensaft
grapes | Trauben, Weintrauben
kiwi | Kiwi
pineapple | Ananas
papaya | Papaya
melon | Melone, Honigmelone
pomegranate | Granatapfel, Granatapfelkerne
passion-fruit | Maracuja, Passionsfrucht, Drachenfrucht, Guave, Physalis
rhubarb | Rhabarber
berries | Beeren, Waldbeeren, Waldfrüchte, Holunder, Sanddorn, Aronia, Maulbeeren
strawberry | Erdbeeren
blueberry | Heidelbeeren, Blaubeeren
raspberry | Himbeeren
blackberry | Brombeeren
cranberry | Cranberrys, Preiselbeeren
blackcurrant | Johannisbeeren, Stachelbeeren, Ribisel
coconut | Kokos, Kokosnuss, Kokosraspeln, Kokoswasser

# Nuts and seeds
nuts | Nüsse, Nuss, Nussmischung, Nussmix
almond | Mandeln, Mandelmus
cashew | Cashewkerne, Cashews, Cashewnüsse
pistachio | Pistazien
peanut | Erdnüsse, Erdnuss, Erdnussbutter, Erdnussmus
walnut | Walnüsse, Walnuss
pecan | Pekannüsse
hazelnut | Haselnüsse, Haselnuss
macadamia | Macadamia
brazil-nut | Paranüsse
pine-nut | Pinienkerne
chestnut | Maronen, Esskastanien, Maroni
tiger-nut | Erdmandeln
seeds | Samen, Saaten, Kerne, Mohn, Hanfsamen; Hanf
chia | Chiasamen, Chia
linseed | Leinsamen
pumpkin-seeds | Kürbiskerne
sunflower-seeds | Sonnenblumenkerne; Sonnenblumen
sesame | Sesam, Tahin

# Herbs, spices and seasonings
chilli | Chili, Peperoni, Chilischote, Pfefferoni; scharf
horseradish | Meerrettich, Wasabi, Kren
black-pepper | Pfeffer
paprika | Paprikapulver
spices | Gewürze, Kümmel, Kreuzkümmel, Kurkuma, Muskat, Kardamom, Safran, Anis, Nelken, Currypulver, Backpulver, Natron, Piment, Wacholder, Sternanis, Bockshornklee, Gewürzmischung
cinnamon | Zimt
vanilla | Vanille
asafoetida | Asant
ginger | Ingwer
herbs | Kräuter, Petersilie, Basilikum, Koriander, Dill, Oregano, Thymian, Rosmarin, Salbei, Majoran, Estragon, Kerbel, Liebstöckel, Lorbeer, Melisse, Bohnenkraut, Brennnessel, Zitronengras, Hagebutte
mint | Minze, Pfefferminze
chives | Schnittlauch
salt | Salz, Meersalz
mustard | Senf
vinegar | Essig, Balsamico, Apfelessig, Weinessig
soy-sauce | Sojasauce, Sojasoße
miso | Miso
stock | Fond

# Fats
oil | Öl, Olivenöl, Rapsöl, Sonnenblumenöl, Kokosöl, Leinöl, Distelöl, Kürbiskernöl, Walnussöl, Sesamöl, Pflanzenöl, Kokosfett, Speiseöl, Pflanzenfett
garlic-oil | Knoblauchöl
margarine | Margarine
frying-fat | Frittierfett, Frittiertes; frittiert, fettig, ausgebacken

# Sugars and sweeteners
sugar | Zucker, Rohrzucker, Puderzucker, Traubenzucker, Kokosblütenzucker, Vanillezucker, Kandis, Glukose, Dextrose; gezuckert, gesüßt, kandiert
syrup | Sirup, Rübensirup, Melasse
maple-syrup | Ahornsirup, Reissirup
honey | Honig
fructose | Fruktose, Fruchtzucker, Agavendicksaft, Agavensirup, Maissirup; Fructose
sorbitol | Sorbit, Xylit, Maltit, Birkenzucker, Zuckeralkohole
mannitol | Mannit
sweetener | Süßstoff, Stevia, Erythrit, Aspartam
inulin | Inulin, Zichorie; Fruktane
fodmaps | FODMAPs
cocoa | Kakaopulver, Backkakao

# Drinks
water | Wasser, Mineralwasser, Sprudel, Leitungswasser, Sprudelwasser, Selters, Eiswürfel
coffee | Kaffee, schwarzer Kaffee, Espresso, Filterkaffee, Bohnenkaffee, Kaffeebohnen, Mokka
decaf-coffee | entkoffeinierter Kaffee, koffeinfreier Kaffee
caffeine | Koffein, Guarana
tea | Tee, Schwarztee, schwarzer Tee, grüner Tee, Grüntee, Matcha, Matetee
herbal-tea | Kräutertee, Pfefferminztee, Früchtetee, Rooibos, Ingwertee, Hagebuttentee
chamomile-tea | Kamillentee, Fencheltee; Kamille
kombucha | Kombucha
alcohol | Alkohol
beer | Bier, Pils, Weizenbier, Weißbier, Hefeweizen, Kölsch, Altbier, Helles Bier, Dunkelbier, Bockbier, Kellerbier, Schwarzbier; ein Helles, ein Weizen, Feierabendbier, Glas Weizen, Flasche Weizen, Kristallweizen
wine | Wein, Rotwein, Weißwein, Sekt, Prosecco, Weinschorle, Champagner, Roséwein, Grauburgunder, Spätburgunder, Dornfelder, Silvaner, Grüner Veltliner, Weißburgunder, Gespritzter
sweet-wine | Dessertwein, Portwein, Sherry, Wermut, Federweißer
cider | Cidre, Apfelwein
spirits | Spirituosen, Schnaps, Wodka, Obstler, Weinbrand, Korn?, Doppelkorn, Kirschwasser, Ouzo, Grappa, Williams Birne

# Supplements
supplement | Nahrungsergänzung, Vitamine, Vitamin D, Zink, Kalzium, Folsäure, Kreatin, Laktase, Multivitamin, Selen, Biotin, Vitamin B12, Heilerde, Gerstengras, Spirulina, Jod
magnesium | Magnesium
iron | Eisentablette
fish-oil | Fischöl, Lebertran
probiotic | Probiotikum, Probiotika
psyllium | Flohsamen, Flohsamenschalen
electrolytes | Elektrolyte

# Parts of other dishes
added-milk | Milch dazu
flour | Mehl, Teig, Weizenmehl, Hefeteig
semolina | Grieß
wholegrain | Kleie, Getreide
breadcrumbs | Paniermehl, Semmelbrösel, Panade, Croutons; paniert
batter | Backteig, Bierteig, Tempura
coating | mehliert*
pan-frying | Anbraten; gebraten, angebraten
pastry | Blätterteig, Mürbeteig, Teigtasche
pizza-base | Pizzateig
mince | Hackfleisch, Hack, Gehacktes, Faschiertes
sofrito | Suppengrün
marinade | Marinade; mariniert
broth | Brühe, Bouillon, Kraftbrühe
seasoned | geschmort*; asiatisch*, indisch*, chinesisch*, mediterran*, mexikanisch*
stuffed | gefüllt*
icing | Zuckerguss, Glasur, Buttercreme

# Sauces, dips and spreads
sauce | Soße, Sauce, Tunke
tomato-sauce | Tomatensoße, Napoli
white-sauce | Béchamel, helle Soße, Mehlschwitze
cheese-sauce | Käsesoße
cream-sauce | Sahnesoße, Rahmsoße, Pfeffersoße
mushroom-sauce | Pilzsoße, Jägersoße, Champignonsoße
gravy | Bratensoße, braune Soße
bolognese-sauce | Hackfleischsoße, Hacksoße
pesto | Pesto
hollandaise | Hollandaise
garlic-butter | Knoblauchbutter, Kräuterbutter
garlic-sauce | Knoblauchsoße, Aioli
mayonnaise | Mayonnaise, Mayo
tartare-sauce | Remoulade, Cocktailsoße
ketchup | Ketchup
brown-sauce | Worcestersoße, Maggi
barbecue-sauce | Barbecuesoße, Grillsoße
hot-sauce | Chilisoße, scharfe Soße, Chiliöl
chilli-paste | Chilipaste, Sambal Oelek
sweet-chilli-sauce | süße Chilisoße
cajun-spice | Cajungewürz
sweet-and-sour | Süßsauersoße, süßsauer
teriyaki | Teriyakisoße, Austernsoße
stir-fry-sauce | Woksoße
black-bean-sauce | Schwarze-Bohnen-Soße
satay-sauce | Erdnusssoße, Saté
curry-sauce | Currysoße, Currypaste
salsa | Salsa
romesco | Ajvar
guacamole | Guacamole
hummus | Hummus
baba-ganoush | Auberginencreme
tzatziki | Zaziki, Tsatsiki
raita | Joghurtsoße, Joghurtdressing
tapenade | Olivenpaste
dip | Dip, Kräuterquark
dressing | Dressing, Salatsoße, Vinaigrette
honey-mustard | Honig-Senf-Soße
chutney | Chutney, Relish
cranberry-sauce | Preiselbeersoße
mint-sauce | Minzsoße
kimchi | Kimchi
jam | Marmelade, Konfitüre, Gelee, Fruchtaufstrich
lemon-curd | Zitronencreme
chocolate-spread | Nutella, Nuss-Nougat-Creme, Schokocreme
chocolate-sauce | Schokosoße
caramel | Karamell
condensed-milk | gezuckerte Kondensmilch
savoury-spread | Aufstrich, Brotaufstrich
obatzda | Obatzda, Obazda
creamer | Kaffeeweißer
whipped-topping | Sprühsahne

# Bread
bread | Brot, Weißbrot, Baguette, Ciabatta, Fladenbrot, Weizenbrot, Stulle, Schnitte, Bemme, Kastenbrot, Landbrot, Krustenbrot, Eiweißbrot; Bütterken
gluten-free-bread | glutenfreies Brot
toast | Toast, Toastbrot
sourdough | Sauerteigbrot, Sauerteig
rye-bread | Roggenbrot, Schwarzbrot, Vollkornbrot, Pumpernickel, Graubrot, Mischbrot, Bauernbrot
roll | Brötchen, Semmel, Schrippe, Weckle, Weck, Körnerbrötchen, Rundstück, Weggli, Kaisersemmel, Kornspitz, Vinschgerl
bagel | Bagel
pitta | Pita
naan | Naan
puri | Langos
tortilla | Tortillafladen
flour-tortilla | Weizentortilla
corn-tortilla | Maistortilla
brioche | Brioche, Hefezopf, Milchbrötchen, Stuten
croissant | Croissant, Hörnchen, Kipferl, Gipfeli
garlic-bread | Knoblauchbrot, Kräuterbaguette
bruschetta | Bruschetta
fruit-bread | Rosinenbrot, Rosinenbrötchen, Stollen, Früchtebrot
pretzel | Brezel, Breze, Laugenstange, Laugenbrötchen, Salzstangen, Laugengebäck, Laugenecke, Salzbrezeln; Brezn, Laugen
crackers | Cracker, Zwieback, Grissini, Kräcker
crispbread | Knäckebrot, Knäcke
oatcakes | Hafercracker
rice-cakes | Reiswaffeln, Reispapier
corn-cakes | Maiswaffeln
stuffing | Brotfüllung

# Breakfast
cereal | Frühstücksflocken, Cerealien
sweet-cereal | Smacks, Cini Minis
cornflakes | Cornflakes
rice-cereal | Puffreis
chocolate-cereal | Schokopops
muesli | Müsli, Früchtemüsli
granola | Granola, Knuspermüsli
porridge | Haferbrei, Porridge, Haferschleim
bircher | Birchermüsli
semolina-pudding | Grießbrei, Grießpudding
grits | Maisbrei
congee | Reisbrei
chia-pudding | Chiapudding
fruit-yoghurt | Fruchtjoghurt, Fruchtzwerge, Fruchtquark
pancakes | Pfannkuchen, Eierkuchen, Palatschinken, Crêpe
kaiserschmarrn | Kaiserschmarrn
waffles | Waffeln
french-toast | Arme Ritter
scrambled-eggs | Rührei, Rühreier, Eierspeise
fried-egg | Spiegelei, Spiegeleier
omelette | Omelett
western-omelette | Bauernomelett, Bauernfrühstück
spanish-omelette | spanische Tortilla
frittata | Frittata
shakshuka | Shakshuka
devilled-eggs | Eiersalat, gefüllte Eier
continental-breakfast | Brotzeit, Abendbrot, Vesper, Jause
hash-browns | Rösti
potato-pancakes | Kartoffelpuffer, Reibekuchen, Reiberdatschi
hash | Gröstl, Labskaus
baked-beans | Baked Beans
avocado-toast | Avocadotoast
cheese-on-toast | Käsetoast, Toast Hawaii

# Sandwiches, burgers and wraps
sandwich | Sandwich, belegtes Brötchen, belegtes Brot
butter-bread | Butterbrot, Butterbrezel
wrap | Wrap
burger | Burger, Hamburger
cheeseburger | Cheeseburger
patty | Hacksteak
veggie-burger | Veggieburger, Gemüseburger, Bratling
chicken-burger | Chickenburger
hot-dog | Hotdog
fast-food | Fastfood; Mäcces, Mecces
doner | Döner, Dürüm, Gyros, Dönerteller, Yufka, Dönerbox, Schawarma
shish-kebab | Schaschlik, Fleischspieß, Spieß, Souvlaki
kofta | Cevapcici, Köfte
falafel | Falafel

# Pizza, pies and pastries
pizza | Pizza, Pizza Margherita, Tiefkühlpizza
hawaiian-pizza | Pizza Hawaii
tarte-flambee | Flammkuchen, Zwiebelkuchen
lahmacun | Lahmacun, türkische Pizza
pie | Pastete
meat-pie | Fleischpastete
chicken-pie | Königinpastete
sausage-roll | Würstchen im Schlafrock
quiche | Quiche
spanakopita | Börek
empanada | Empanada
fish-pie | Fischauflauf
souffle | Soufflé

# Pasta and noodles
pasta | Nudeln, Pasta, Spaghetti, Makkaroni, Bandnudeln, Teigwaren, Spirelli
rice-noodles | Reisnudeln, Glasnudeln
noodles | Mie-Nudeln, Eiernudeln
instant-noodles | Instantnudeln
spaetzle | Spätzle, Knöpfle
cheese-spaetzle | Käsespätzle, Kässpatzen
gnocchi | Gnocchi, Schupfnudeln
filled-pasta | Ravioli, Tortellini
maultaschen | Maultaschen
bolognese | Spaghetti Bolognese, Bolognese; Bolo
carbonara | Carbonara
lasagne | Lasagne, Cannelloni
vegetable-lasagne | Gemüselasagne
macaroni-cheese | Käsemakkaroni
pasta-bake | Nudelauflauf
pasta-salad | Nudelsalat
chow-mein | Bratnudeln, gebratene Nudeln, Bami Goreng
ramen | Ramen
couscous | Couscous

# Rice dishes
fried-rice | gebratener Reis, Bratreis, Nasi Goreng
pilau | Pilaw, Reispfanne, Djuvecreis
mexican-rice | Tomatenreis
risotto | Risotto
paella | Paella
biryani | Biryani
sushi | Sushi
sashimi | Sashimi
stuffed-vine-leaves | gefüllte Weinblätter
stuffed-peppers | gefüllte Paprika
cabbage-rolls | Kohlrouladen, Krautwickel

# Soups
soup | Suppe, Süppchen
vegetable-soup | Gemüsesuppe, Gemüseeintopf
cream-soup | Cremesuppe, Rahmsuppe
smooth-soup | pürierte Suppe
tomato-soup | Tomatensuppe
chicken-soup | Hühnersuppe
noodle-soup | Nudelsuppe, Flädlesuppe, Frittatensuppe, Backerbsensuppe, Grießnockerlsuppe
mushroom-soup | Pilzsuppe, Champignonsuppe
onion-soup | Zwiebelsuppe
leek-soup | Lauchsuppe
potato-soup | Kartoffelsuppe, Erdäpfelsuppe
lentil-soup | Linsensuppe, Linseneintopf
pea-soup | Erbsensuppe, Erbseneintopf
minestrone | Minestrone
scotch-broth | Graupensuppe
wedding-soup | Hochzeitssuppe, Grießklößchensuppe, Leberknödelsuppe
fish-soup | Fischsuppe
miso-soup | Misosuppe
hot-and-sour-soup | Pekingsuppe
borscht | Borschtsch
gazpacho | Gazpacho
garlic-soup | Knoblauchsuppe
solyanka | Soljanka

# Stews and casseroles
stew | Eintopf, Ragout, Schmortopf, Schmorbraten, Pichelsteiner, Hasenpfeffer, Bauerntopf, Ragout fin, Würzfleisch
casserole | Auflauf
goulash | Gulasch, Gulaschsuppe
stroganoff | Geschnetzeltes, Stroganoff
bigos | Szegediner Gulasch, Schlachtplatte
onion-steak | Zwiebelrostbraten, Rostbraten, Rostbrätel
heaven-and-earth | Himmel und Erde; Himmel un Ääd
ham-and-egg-bread | Strammer Max
mustard-eggs | Senfeier
alpine-macaroni | Älplermagronen
fricassee | Frikassee, Hühnerfrikassee
chilli-con-carne | Chili con Carne
vegetable-chilli | Chili sin Carne
ratatouille | Ratatouille, Letscho
moussaka | Moussaka
cassoulet | Bohneneintopf
cocido | Kichererbseneintopf

# Meat dishes
steak | Steak, Rumpsteak, Rinderfilet
ribs | Rippchen, Spareribs
pulled-pork | Pulled Pork
pot-roast-german | Braten, Sauerbraten, Sonntagsbraten
roulade | Rouladen, Rinderrouladen
mixed-grill | Grillteller, Grillfleisch, Grillplatte
meatballs | Frikadellen, Buletten, Hackbällchen, Fleischpflanzerl, Fleischküchle, Fleischbällchen; Klopse
cream-meatballs | Königsberger Klopse, Köttbullar
meatloaf | Hackbraten, Falscher Hase
savoury-mince | Hackpfanne
sausage | Wurst, Würstchen, Pinkel, Saumagen, Debreziner, Kochwurst, Rindswurst, Käsekrainer, Presssack
bratwurst | Bratwurst, Weißwurst, Rostbratwurst, Nürnberger, Thüringer, Grillwurst
garlic-sausage | Krakauer, Knoblauchwurst, Mettwurst, Sucuk, Cabanossi
frankfurter | Wiener Würstchen, Bockwurst, Wiener, Knacker, Frankfurter; Wienerle, Wienerli, Saitenwürstle
currywurst | Currywurst
leberkaese | Leberkäse, Fleischkäse, Leberkäs
sausage-salad | Wurstsalat, Fleischsalat
salami | Salami, Landjäger, Teewurst, Cervelat, Pfefferbeißer, Bifi, Kaminwurzen
chorizo | Chorizo
black-pudding | Blutwurst, Grützwurst, Tote Oma
pate | Leberwurst, Leberpastete
jerky | Trockenfleisch
pork-scratchings | Schweinekruste
schnitzel | Schnitzel, Wiener Schnitzel
cordon-bleu | Cordon bleu
hunters-schnitzel | Jägerschnitzel, Rahmschnitzel
fried-chicken | Backhendl
nuggets | Chicken Nuggets
wings | Chicken Wings, Hähnchenflügel
fondue | Käsefondue, Fondue, Raclette

# Fish dishes
battered-fish | Backfisch
fish-fingers | Fischstäbchen, Schlemmerfilet
fishcake | Fischfrikadelle
scampi | Scampi
calamari | Calamari, Tintenfischringe
crab-sticks | Surimi
prawn-cocktail | Krabbencocktail
tuna-salad | Thunfischsalat
herring-salad | Heringssalat, Sahnehering; Matjes Hausfrauenart, Matjes nach Hausfrauenart

# Mexican and Latin American dishes
tacos | Tacos
burrito | Burrito
fajitas | Fajitas
quesadilla | Quesadilla
enchiladas | Enchiladas
nachos | Nachos

# South Asian dishes
curry | Curry
dal | Dal
samosa | Samosa
pakora | Pakora

# East and South-East Asian dishes
stir-fry | Wokgemüse, Wokpfanne, Asiapfanne
pan-dish | Pfanne
chinese-takeaway | chinesisches Essen
peking-duck | Pekingente, Ente kross
dumplings | Teigtaschen
gyoza | Gyoza, Wan Tan
pierogi | Piroggen, Pelmeni
bread-dumplings | Semmelknödel, Knödel, Serviettenknödel
potato-dumplings | Kartoffelknödel, Klöße, Kloß, Kartoffelklöße, Marillenknödel, Zwetschgenknödel
spring-roll | Frühlingsrolle
summer-roll | Sommerrolle
prawn-crackers | Krabbenchips, Krupuk
thai-curry | Thaicurry

# Salads and vegetable dishes
salad | Salat, gemischter Salat, Beilagensalat
green-salad | grüner Salat
caesar-salad | Caesar Salat
greek-salad | griechischer Salat, Bauernsalat, Hirtensalat
cobb-salad | Chefsalat
waldorf-salad | Waldorfsalat
chicken-salad | Geflügelsalat
coleslaw | Krautsalat
potato-salad | Kartoffelsalat, Erdäpfelsalat
bean-salad | Bohnensalat
tomato-salad | Tomatensalat
cucumber-salad | Gurkensalat
seafood-salad | Meeresfrüchtesalat
tabbouleh | Taboulé, Bulgursalat, Couscoussalat
antipasti | Antipasti
cheese-board | Käseplatte
fruit-salad | Obstsalat
compote | Kompott, rote Grütze
roast-vegetables | Ofengemüse, Grillgemüse, Gemüsepfanne
chips | Pommes, Pommes frites, Fritten
wedges | Kartoffelspalten, Kartoffelecken
fried-potatoes | Bratkartoffeln
mashed-potato | Kartoffelpüree, Kartoffelbrei, Kartoffelstampf, Püree
gratin | Gratin; überbacken, gratiniert
dauphinoise | Kartoffelgratin, Kartoffelauflauf
croquettes | Kroketten
cauliflower-cheese | Blumenkohlauflauf
creamed-spinach | Rahmspinat
layered-salad | Schichtsalat
pickled-vegetables | Mixed Pickles
onion-rings | Zwiebelringe, Röstzwiebeln
fritters | Puffer, Küchle
mozzarella-sticks | Backcamembert
nut-roast | Nussbraten
green-sauce | grüne Soße
ready-meal | Fertiggericht

# Savoury snacks
crisps | Chips, Kartoffelchips
tortilla-chips | Tortillachips
corn-puffs | Erdnussflips, Flips
popcorn | Popcorn
trail-mix | Studentenfutter
snack-mix | Knabberzeug, Knabbermischung
cereal-bar | Müsliriegel, Riegel, Corny, Haferriegel
nut-bar | Nussriegel, Krokant, gebrannte Mandeln
date-bar | Fruchtriegel, Energiebällchen
protein-bar | Proteinriegel, Eiweißriegel

# Cakes, biscuits and sweet pastries
cake | Kuchen, Rührkuchen, Marmorkuchen, Gugelhupf, Biskuit, Streuselkuchen, Blechkuchen, Baumkuchen, Amerikaner, Zitronenkuchen, Butterkuchen, Sandkuchen, Nusskuchen, Mohnkuchen, Kalter Hund
chocolate-cake | Schokoladenkuchen, Schokokuchen, Sachertorte
cream-cake | Torte, Sahnetorte, Schwarzwälder Kirschtorte, Bienenstich, Donauwelle, Frankfurter Kranz, Eierschecke, Herrentorte, Cremeschnitte
carrot-cake | Karottenkuchen, Rüblikuchen
fruit-cake | Früchtekuchen
banana-bread | Bananenbrot
almond-cake | Makronen, Zimtsterne
cheesecake | Käsekuchen, Quarkkuchen
muffin | Muffin
brownie | Brownie
doughnut | Donut, Berliner, Krapfen, Quarkbällchen, Schmalzkuchen
churros | Churros
sweet-pastry | Plunder, Gebäck, Teilchen, Zimtschnecke, Franzbrötchen, Nussecke, Nussschnecke, Schweineohr, Rosinenschnecke, Mohnschnecke, Quarktasche, Hefeschnecke, Kopenhagener, Streuseltaler, Nusszopf, Mandelhörnchen, Striezel, Mohnstriezel, Zopf?; süßes Stückchen, Stückle
pain-au-chocolat | Schokocroissant, Schokobrötchen
eclair | Windbeutel, Eclair
custard-tart | Puddingteilchen
fruit-pie | Obstkuchen, Strudel, Obsttorte, Zwetschgendatschi, Linzer Torte, Wähe
apple-pie | Apfelkuchen, Apfelstrudel, Apfeltasche
lemon-pie | Zitronentarte
crumble | Crumble, Streusel
baklava | Baklava
yeast-dumpling | Dampfnudel, Germknödel, Buchteln
biscuits | Kekse, Plätzchen, Butterkeks, Spekulatius, Lebkuchen, Vanillekipferl, Löffelbiskuit, Printen, Dominosteine, Waffelröllchen, Mürbekeks, Pfeffernüsse, Leibniz, Manner Schnitte
chocolate-biscuits | Schokokekse, Prinzenrolle, Hanuta, Knoppers

# Puddings and ices
dessert | Nachtisch, Dessert, Nachspeise, Süßspeise
pudding | Pudding, Vanillepudding
bread-pudding | Ofenschlupfer
custard | Vanillesoße, Karamellpudding
rice-pudding | Milchreis
mousse | Mousse, Panna cotta, Quarkspeise
tiramisu | Tiramisu
meringue | Baiser
jelly | Götterspeise, Wackelpudding
ice-cream | Eis, Eiscreme, Speiseeis, Milcheis, Eisbecher, Softeis, Spaghettieis
ice-cream-cone | Eiswaffel
frozen-yoghurt | Frozen Joghurt
sorbet | Sorbet, Wassereis

# Chocolate and sweets
chocolate | Schokolade, Vollmilchschokolade, Milchschokolade, Pralinen, Milka, Ritter Sport, Schokoriegel, Kinderschokolade, Kinderriegel, Nougat, Mon Chéri, Merci*, Toffifee, Yogurette, Überraschungsei, Schokobons, Schokolinsen, Raffaello; Schoko, Rittersport
white-chocolate | weiße Schokolade
dark-chocolate | dunkle Schokolade, Zartbitterschokolade, Bitterschokolade; Zartbitter, Schokolade dunkel
chocolate-chips | Schokostückchen, Schokostreusel, Stracciatella
wafer-bar | Duplo, Milchschnitte
sweets | Süßigkeiten, Bonbons, Gummibärchen, Weingummi, Fruchtgummi, Lutscher, Süßes, Schaumkuss, Zuckerwatte, Kaubonbon, Lolli, Mäusespeck, Hustenbonbon, Nimm 2, Katjes; Süßkram, Naschkram, Bonbon
liquorice | Lakritz
marzipan | Marzipan
mints | Pfefferminzbonbon
sugar-free-sweets | zuckerfreie Bonbons
chewing-gum | Kaugummi

# Hot drinks
latte | Milchkaffee, Cappuccino, Latte macchiato, Melange, Kaffee Latte
mocha | Moccaccino
affogato | Eiskaffee
chicory-coffee | Malzkaffee, Getreidekaffee, Muckefuck
milky-tea | Ostfriesentee
chai | Chai
golden-milk | goldene Milch
hot-chocolate | Kakao, heiße Schokolade, Trinkschokolade, Kaba
malted-drink | Ovomaltine

# Cold drinks
juice | Saft, Fruchtsaft, Nektar, Multivitaminsaft
orange-juice | Orangensaft, O-Saft
apple-juice | Apfelsaft, Apfelschorle
spritzer | Schorle, Saftschorle
vegetable-juice | Gemüsesaft
smoothie | Smoothie
milkshake | Milchshake, Shake*
flavoured-milk | Schokomilch, Müllermilch
lassi | Trinkjoghurt, Lassi
eggnog | Eierlikör
protein-powder | Proteinpulver, Eiweißpulver; Eiweiß, Protein*
protein-shake | Proteinshake, Eiweißshake
meal-shake | Trinknahrung, Fresubin, Almased, Yfood
cola | Cola, Spezi
diet-cola | Cola light, Cola Zero
soft-drink | Limonade, Limo, Softdrink, Brause, Almdudler, Bionade, Malzbier, Fassbrause, Mezzo Mix, Schwip Schwap, Rivella, Tonic Water, Zitronenlimonade
squash | Fruchtsaftgetränk, Holunderblütensirup
iced-tea | Eistee
energy-drink | Energydrink, Club-Mate
sports-drink | Isodrink, Sportgetränk

# Alcoholic drinks
shandy | Radler, Alster
cocktail | Cocktail, Longdrink, Bowle
mocktail | Kinderpunsch
gin-and-tonic | Gin Tonic
spritz | Aperol Spritz, Hugo?
sangria | Glühwein, Punsch
liqueur | Likör, Kräuterlikör
cream-liqueur | Sahnelikör

# Words that change a dish
gluten-free | glutenfrei
wheat-free | weizenfrei
lactose-free | laktosefrei; MinusL, laktosearm
dairy-free | milchfrei
vegan | vegan; pflanzlich, Pflanzen
vegetarian | vegetarisch; fleischlos
low-fodmap | FODMAP-arm
alcohol-free | alkoholfrei
caffeine-free | koffeinfrei
sugar-free | zuckerfrei
unsweetened | ungesüßt
low-carb | Low Carb
no-bread | unpaniert
mild | mild
not-fried | aus dem Ofen; Ofen, Backofen, Heißluftfritteuse, gegrillt, gedämpft
`;
