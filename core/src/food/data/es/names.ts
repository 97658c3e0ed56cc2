// Spanish names, one food a line:   id | names that are suggested ; names that are only understood
//
// The first name is the one shown. Capitals, accents, hyphens and plurals make no difference to reading. A name with
// a "?" or "*" is also an ordinary word. It counts beside another food, and with "?" also where no word is unknown.
// A dish with no line here goes by its English name.
//
// Written by a language model from public knowledge; no dietitian has reviewed it. It never calls a food safe for
// coeliac disease or an allergy.
export const NAMES = `
# Grains and starches
wheat | trigo, bulgur, salvado de trigo, germen de trigo
spelt | espelta
rye | centeno
barley | cebada
malt | malta
gluten | gluten, seitán
gluten-free-flour | harina sin gluten
oats | avena, copos de avena, salvado de avena, hojuelas de avena
rice | arroz, arroz blanco, arroz integral, arroz basmati
maize | harina de maíz, polenta, maicena, mote, masa de maíz
quinoa | quinoa, quinua
buckwheat | trigo sarraceno, alforfón
millet | mijo, sorgo, amaranto
tapioca | tapioca
potato | patata, papa, patata asada, patata cocida, cachelos, papas arrugadas
sweet-potato | boniato, batata, camote
yam | ñame, malanga, yautía
cassava | yuca, mandioca
plantain | plátano macho, plátano verde
konjac | konjac
yeast | levadura, levadura nutricional

# Milk, cheese and eggs
dairy | lácteos
lactose | lactosa
milk | leche, leche entera, leche desnatada, leche semidesnatada, leche descremada, leche de vaca, leche de cabra, leche en polvo, leche evaporada
lactose-free-milk | leche sin lactosa, leche deslactosada
cream | nata, crema, crema de leche, nata montada, crema batida; cremoso, cremosa
sour-cream | crema agria, nata agria, crema ácida
yoghurt | yogur, yogur natural, yogur griego, cuajada, jocoque; yogurt, yogures, yoghourt
kefir | kéfir
whey | suero de leche, proteína de suero
butter | mantequilla, ghee
cheese | queso, quesito, queso fundido, tranchete
hard-cheese | queso curado, queso manchego, queso semicurado, queso de oveja, idiazábal, queso amarillo, cotija, provoleta, provolone, queso de bola, queso Chihuahua, queso gouda, queso emmental, tetilla, queso mahón, queso cheddar
parmesan | parmesano, queso parmesano
brie | brie, camembert
blue-cheese | queso azul, cabrales, roquefort
feta | feta, queso feta
goats-cheese | queso de cabra, rulo de cabra
mozzarella | mozzarella, burrata, queso Oaxaca, quesillo
halloumi | halloumi
cream-cheese | queso crema, queso de untar, mascarpone, queso Philadelphia
curd-cheese | queso fresco, requesón, queso de Burgos, queso panela, queso batido, queso blanco, ricota, mató
egg | huevo, huevo duro, huevo cocido, huevo escalfado, clara de huevo, yema; claras

# In place of milk
plant-milk | bebida vegetal, leche vegetal, leche de avellanas
oat-milk | leche de avena, bebida de avena
soya-milk | leche de soja, bebida de soja, leche de soya
almond-milk | leche de almendras, bebida de almendras
rice-milk | leche de arroz, bebida de arroz
coconut-milk | leche de coco, crema de coco
soya-yoghurt | yogur de soja, yogur de soya
coconut-yoghurt | yogur de coco
plant-cheese | queso vegano

# Meat
meat | carne, carne roja
beef | ternera, res, carne de res, vacuno, buey, añojo, vaca, falda de res, vacío, entraña, asado de tira, matambre de res, morcillo, aguayón, sobrebarriga, cuadril
pork | cerdo, lomo, puerco, chancho, cochinillo, lechón, secreto ibérico, chuleta, magro, codillo, cinta de lomo, presa ibérica, zorza, raxo, oreja de cerdo, manitas de cerdo, pluma ibérica, solomillo de cerdo, lomo de cerdo, aguja de cerdo, bondiola, marrano, cochino; oreja?
lamb | cordero, lechazo, cabrito, borrego, chivo, chuletas de cordero, chuletillas
chicken | pollo, pechuga de pollo, pollo asado, muslo de pollo, gallina, jamoncitos, cuarto de pollo, alas de pollo; pechuga, contramuslo, ave?
turkey | pavo, pechuga de pavo, guajolote
duck | pato, ganso, magret
game | carne de caza, conejo, venado, ciervo, jabalí, codorniz, perdiz, cuy
offal | casquería, hígado, riñones, mollejas, vísceras; lengua*
bacon | beicon, bacon, panceta, tocino, tocineta
ham | jamón, jamón serrano, jamón york, jamón ibérico, jamón cocido, lacón, paleta ibérica
cured-meat | fiambre, embutido, mortadela, cecina, chopped, lomo embuchado, chóped, lomo ibérico, cabeza de jabalí, queso de puerco
gelatine | colágeno, grenetina
lard | manteca

# Fish and seafood
fish | pescado
white-fish | pescado blanco, merluza, bacalao, lubina, dorada, lenguado, rape, pescadilla, rodaballo, besugo, mero, corvina, huachinango, mojarra, róbalo, panga, cazón, gallo de mar, salmonete, rosada, abadejo, palometa, congrio, reineta, pargo, tilapia, bagre, fletán, bacaladilla, sargo
salmon | salmón, salmón ahumado
tuna | atún, bonito del norte, ventresca, mojama, melva; bonito*
oily-fish | pescado azul, sardinas, caballa, trucha, arenque, pez espada, jurel, anguila; emperador*
anchovy | anchoas, boquerones
roe | huevas, caviar
fish-sauce | salsa de pescado
seafood | marisco, frutos del mar
prawns | gambas, camarones, langostinos, cigalas, gambones, quisquillas, carabineros
crab | cangrejo, langosta, bogavante, centollo, jaiba, nécora
mussels | mejillones, almejas, ostras, vieiras, berberechos, navajas, ostiones, caracoles, zamburiñas, percebes, coquinas, chirlas, cholgas, machas, choros, conchas de abanico, bígaros
squid | calamar, pulpo, sepia, chipirones

# Pulses and meat substitutes
pulses | legumbres
beans | alubias, frijoles, judías blancas, porotos, habichuelas, habas, judiones, caraotas, frijoles negros, altramuces, gandules, frijolitos, alubias pintas, alubias rojas; judías, fabes, frejoles, mongetes
lentils | lenteja roja, lentejas cocidas; lenteja
chickpeas | garbanzos
peas | guisantes, arvejas, chícharos
soya | soja, soya, soja texturizada
edamame | edamame
tofu | tofu
tempeh | tempeh
meat-substitute | carne vegetal, Heura
pea-protein | proteína vegetal, proteína de guisante

# Vegetables
vegetables | verduras, vegetales, hortalizas, borraja, flor de calabaza, quelites, verdolagas, huitlacoche, tagarninas, olluco
onion | cebolla, cebolla morada, chalota; encebollado, encebollada
spring-onion | cebolleta, cebollín, cebolla de verdeo, calçots
garlic | ajo, diente de ajo, ajetes
leek | puerro, poro
artichoke | alcachofa, alcaucil, cardo
asparagus | espárragos, trigueros
beetroot | remolacha, betabel, betarraga
sprouts | coles de Bruselas
savoy-cabbage | col rizada de Saboya, berza
cabbage | col, repollo, lombarda
sauerkraut | chucrut
cauliflower | coliflor
broccoli | brócoli, brécol, bimi
mushroom | champiñones, setas, hongos, boletus, níscalos
oyster-mushroom | setas de ostra, gírgolas
celery | apio
celeriac | apionabo
mangetout | tirabeques
sugar-snaps | guisantes dulces
green-beans | judías verdes, ejotes, vainitas, chauchas, porotos verdes
bean-sprouts | brotes de soja, germinados
tomato | tomate, jitomate, tomates cherry, tomate triturado
pepper | pimiento, pimiento rojo, pimiento verde, morrón, pimientos de Padrón, piquillo, rajas, chile poblano, ají dulce, pimentón rojo
carrot | zanahoria
parsnip | chirivía
swede | nabo, colinabo
radish | rábano, jícama, rabanitos
cucumber | pepino
courgette | calabacín, calabacita, zapallito, chayote
aubergine | berenjena
pumpkin | calabaza, zapallo, auyama
sweetcorn | maíz, choclo, elote, mazorca
lettuce | lechuga, rúcula, canónigos, escarola, endibia, berros, cogollos
spinach | espinacas, acelgas
kale | kale, col rizada, grelos
pak-choi | pak choi
fennel | hinojo
okra | okra, quimbombó
palm-hearts | palmitos, brotes de bambú
cactus | nopal
seaweed | algas, alga nori
olive | aceitunas, olivas, alcaparras
gherkin | pepinillos, encurtidos
avocado | aguacate, palta

# Fruit
fruit | fruta, fruta del tiempo, zapote, tejocote, nance, granadilla, uchuva, tomate de árbol, feijoa, higo chumbo
apple | manzana, compota de manzana
pear | pera
mango | mango
watermelon | sandía
cherry | cerezas, guindas, picotas
peach | melocotón, durazno, paraguayo
nectarine | nectarina
plum | ciruela
prune | ciruelas pasas
apricot | albaricoque, damasco, chabacano, orejones, níspero
fig | higo, breva
date | dátiles
raisins | pasas, uvas pasas
dried-fruit | fruta deshidratada, fruta seca, bayas de goji
lychee | lichi
persimmon | caqui, chirimoya, kaki
banana | plátano, banana, banano, guineo, cambur
orange | naranja, mandarina, clementina
grapefruit | pomelo, toronja
lemon | limón, lima, zumo de limón
grapes | uvas
kiwi | kiwi
pineapple | piña, ananá
papaya | papaya, lechosa
melon | melón
pomegranate | granada
passion-fruit | maracuyá, guayaba, pitaya, tamarindo, guanábana, fruta de la pasión, mamey, lúcuma, lulo
rhubarb | ruibarbo
berries | frutos rojos, frutas del bosque, bayas
strawberry | fresas, frutillas, fresones
blueberry | arándanos
raspberry | frambuesas
blackberry | moras, zarzamoras
cranberry | arándanos rojos
blackcurrant | grosellas
coconut | coco, agua de coco

# Nuts and seeds
nuts | frutos secos
almond | almendras
cashew | anacardos, marañón, nuez de la India, castañas de cajú
pistachio | pistachos, pistaches
peanut | cacahuetes, maní, cacahuates, crema de cacahuete, mantequilla de maní, mantequilla de cacahuete
walnut | nueces, nuez
pecan | pacanas, nuez pecana
hazelnut | avellanas
macadamia | macadamias
brazil-nut | nueces de Brasil
pine-nut | piñones
chestnut | castañas
tiger-nut | chufa
seeds | semillas, semillas de amapola, cáñamo
chia | chía, semillas de chía
linseed | linaza, lino, semillas de lino
pumpkin-seeds | pipas de calabaza, semillas de calabaza
sunflower-seeds | pipas, semillas de girasol; girasol
sesame | sésamo, ajonjolí, tahini

# Herbs, spices and seasonings
chilli | chile, guindilla, ají, jalapeño, chipotle, cayena, rocoto, chile serrano, chile habanero, chile de árbol, chile guajillo, ají amarillo, merkén, Tajín; picante, picoso, picosa, enchilado
horseradish | rábano picante, wasabi
black-pepper | pimienta
paprika | pimentón
spices | especias, comino, cúrcuma, nuez moscada, azafrán, anís, achiote
cinnamon | canela
vanilla | vainilla
asafoetida | asafétida
ginger | jengibre
herbs | hierbas, perejil, albahaca, cilantro, eneldo, orégano, tomillo, romero, laurel, finas hierbas
mint | menta, hierbabuena
chives | cebollino
salt | sal
mustard | mostaza
vinegar | vinagre, vinagre de Módena, vinagre de manzana
soy-sauce | salsa de soja, salsa de soya, sillao
miso | miso
stock | fondo de cocina

# Fats
oil | aceite, aceite de oliva, aceite de girasol; aove, aceite de oliva virgen extra
garlic-oil | aceite de ajo
margarine | margarina
frying-fat | fritura, fritanga; frito, frita, fritos, fritas, grasiento

# Sugars and sweeteners
sugar | azúcar, azúcar moreno, panela, piloncillo; azucarado, azucarada
syrup | sirope, jarabe, almíbar, melaza
maple-syrup | sirope de arce, miel de maple, jarabe de arce
honey | miel
fructose | fructosa, agave, sirope de agave
sorbitol | sorbitol, xilitol, maltitol
mannitol | manitol
sweetener | edulcorante, sacarina, estevia, eritritol
inulin | inulina, achicoria; fructanos
fodmaps | FODMAP
cocoa | cacao, cacao en polvo, algarroba

# Drinks
water | agua, agua con gas, agua mineral, hielo
coffee | café, café solo, café americano, café negro, expreso, cafecito
decaf-coffee | café descafeinado, descafeinado
caffeine | cafeína, guaraná
tea | té, té verde, té negro, té rojo, mate, yerba mate, tereré
herbal-tea | infusión, poleo, poleo menta, tila, rooibos, tisana
chamomile-tea | manzanilla
kombucha | kombucha, tepache
alcohol | alcohol
beer | cerveza, caña, chela, birra, Mahou, botellín, cerveza artesanal, tercio?, litrona, Estrella Galicia, Cruzcampo, caguama, cervecita
wine | vino, vino tinto, vino blanco, cava, tinto, champán, albariño, verdejo, vino rosado, txakoli, Ribera del Duero, fino?, vinito, malbec
sweet-wine | vino dulce, vermut, jerez, oporto, moscatel, vermú
cider | sidra
spirits | aguardiente, ron, ginebra, tequila, mezcal, pisco, orujo, coñac, chupito, güisqui, anís seco, whisky, vodka, brandy, cachaza

# Supplements
supplement | suplemento, vitaminas, vitamina D, vitamina C, calcio, ácido fólico, creatina, multivitamínico, lactasa
magnesium | magnesio
iron | suplemento de hierro
fish-oil | aceite de pescado
probiotic | probiótico
psyllium | psyllium, plantago
electrolytes | electrolitos, suero oral

# Parts of other dishes
added-milk | leche para acompañar
flour | harina, masa
semolina | sémola
wholegrain | cereal integral, salvado
breadcrumbs | pan rallado, picatostes; empanado, empanizado, empanizada, apanado
batter | rebozado, tempura; rebozada, a la romana, capeado, a la andaluza
coating | enharinado*
pan-frying | salteado; salteada, rehogado, rehogada
pastry | hojaldre, masa quebrada
pizza-base | masa de pizza
mince | carne picada, carne molida
sofrito | sofrito, hogao
marinade | adobo; adobado, adobada, marinado, marinada
broth | caldo, consomé
seasoned | guisada*; estofada*, mexicano*, mexicana*, criollo*, criolla*, vizcaína*, veracruzana*, riojana*, chilindrón*
icing | glaseado, betún

# Sauces, dips and spreads
sauce | salsa, en salsa
tomato-sauce | salsa de tomate, tomate frito, salsa roja, tuco
white-sauce | bechamel, salsa blanca
cheese-sauce | salsa de queso
cream-sauce | salsa de nata, salsa a la pimienta, a la crema
mushroom-sauce | salsa de champiñones
alfredo | salsa Alfredo
gravy | salsa de carne
bolognese-sauce | salsa boloñesa, ragú
pesto | pesto
hollandaise | salsa holandesa
garlic-butter | mantequilla de ajo
garlic-sauce | alioli, ajoaceite, mojo, mojo picón
mayonnaise | mayonesa, mahonesa
tartare-sauce | salsa tártara, salsa rosa, salsa golf
ketchup | kétchup, cátsup
brown-sauce | salsa inglesa
barbecue-sauce | salsa barbacoa
hot-sauce | salsa picante, salsa Valentina
chilli-paste | pasta de chile, salsa brava, salsa macha
sweet-chilli-sauce | salsa de chile dulce
cajun-spice | sazonador cajún
sweet-and-sour | salsa agridulce, agridulce
teriyaki | salsa teriyaki, salsa de ostras
black-bean-sauce | salsa de judías negras
satay-sauce | salsa de cacahuete
curry-sauce | salsa de curry
salsa | pico de gallo, salsa verde, salsa mexicana, salsa ranchera, pebre, salsa criolla
mole | mole, mole poblano, pipián
chimichurri | chimichurri
romesco | romesco
guacamole | guacamole
hummus | hummus
baba-ganoush | paté de berenjena
raita | salsa de yogur
tapenade | olivada
dip | dip
dressing | vinagreta, aliño, aderezo
caesar-dressing | salsa César
honey-mustard | mostaza y miel
chutney | chutney
cranberry-sauce | salsa de arándanos
mint-sauce | salsa de menta
kimchi | kimchi
jam | mermelada, confitura, jalea, membrillo, dulce de membrillo
lemon-curd | crema de limón
chocolate-spread | Nocilla, crema de cacao
chocolate-sauce | sirope de chocolate
caramel | caramelo líquido, tofe
condensed-milk | leche condensada, dulce de leche, cajeta, arequipe, manjar, lechera
savoury-spread | paté vegetal
creamer | crema para café
whipped-topping | chantilly

# Bread
bread | pan, pan blanco, pan integral, pan de molde, barra de pan, chapata, hogaza, pan Bimbo, pan de pueblo, pan francés, pan de barra, pan casero, pan de cereales, pan de caja, pan amasado, pan lactal, pan de payés; pancito, panes
gluten-free-bread | pan sin gluten
toast | tostada, tosta, pan tostado, biscote, tostadita; tostadas
sourdough | pan de masa madre, masa madre
rye-bread | pan de centeno
roll | panecillo, bolillo, mollete, bollo, telera, marraqueta, hallulla
bagel | bagel
pitta | pan de pita, pan árabe
puri | sopaipilla, torta frita
flour-tortilla | tortilla de harina, tortilla de trigo
corn-tortilla | tortilla de maíz
brioche | brioche, pan de leche, medianoche, roscón
croissant | cruasán, medialuna, cuernito; croasán
cornbread | pan de maíz, pan de elote
garlic-bread | pan de ajo
bruschetta | pan con tomate, pan tumaca, pa amb tomàquet
fruit-bread | pan de pasas
pretzel | pretzel
crackers | galletas saladas, picos, colines, regañás, tostaditas, galletas de agua, galletas de soda, rosquilletas, crackers
crispbread | pan crujiente
oatcakes | tortitas de avena
rice-cakes | tortitas de arroz, galletas de arroz
corn-cakes | tortitas de maíz
stuffing | relleno de pan
cheese-bread | pandebono, chipá, pan de yuca, almojábana

# Breakfast
cereal | cereales
sweet-cereal | Chocapic
cornflakes | copos de maíz, hojuelas de maíz
frosted-flakes | Zucaritas
rice-cereal | arroz inflado
chocolate-cereal | Choco Krispies
muesli | muesli
granola | granola
porridge | gachas de avena, gachas
oatmeal | avena cocida
semolina-pudding | papilla de sémola
grits | gofio
chia-pudding | pudin de chía
fruit-yoghurt | yogur de sabores, Danonino, petit suisse
pancakes | tortitas, crepes, panqueques, filloas, crepas
waffles | gofres
french-toast | torrijas, tostadas francesas
scrambled-eggs | huevos revueltos, revuelto
fried-egg | huevo frito, huevo estrellado
omelette | tortilla francesa, omelette
spanish-omelette | tortilla de patatas, tortilla, tortilla española, tortilla de papas, pincho de tortilla
eggs-benedict | huevos benedictinos
shakshuka | huevos a la flamenca, huevos al plato
huevos-rancheros | huevos rancheros, huevos a la mexicana, huevos divorciados, huevos pericos
huevos-rotos | huevos rotos
devilled-eggs | huevos rellenos
potato-pancakes | tortitas de papa
baked-beans | alubias con tomate
avocado-toast | tostada de aguacate
cheese-on-toast | sándwich mixto, bikini, molletes, tostado de jamón y queso

# Sandwiches, burgers and wraps
sandwich | bocadillo, sándwich, bocata, montadito, emparedado, pincho, pulga*, sánguche, serranito, chacarero, barros luco, tramezzino, pepito de lomo
butter-bread | pan con mantequilla
club-sandwich | sándwich club
cheesesteak | pepito, chivito, lomito
cuban-sandwich | sándwich cubano
torta | torta, torta ahogada, pambazo
wrap | wrap
burger | hamburguesa; amburguesa
cheeseburger | hamburguesa con queso
patty | filete ruso
veggie-burger | hamburguesa vegetal, hamburguesa vegana
chicken-burger | hamburguesa de pollo
hot-dog | perrito caliente, pancho, perro caliente, choripán, completo italiano, dogo, jocho
fast-food | comida rápida
doner | kebab, durum
shish-kebab | brocheta, pincho moruno, anticuchos, pinchitos
falafel | falafel

# Pizza, pies and pastries
pizza | pizza, Telepizza, fugazza
hawaiian-pizza | pizza hawaiana
meat-pie | pastel de carne
chicken-pie | pastel de pollo
quiche | quiche
spanakopita | pascualina
empanada | empanada, empanadilla, empanada gallega, salteña
cottage-pie | pastel de papa
fish-pie | pastel de pescado
souffle | suflé

# Pasta and noodles
pasta | pasta, espaguetis, macarrones, tallarines, fideos, espirales, coditos
rice-noodles | fideos de arroz, pasta de arroz
noodles | fideos chinos
instant-noodles | fideos instantáneos, Maruchan, Yatekomo
gnocchi | ñoquis
filled-pasta | raviolis, tortellini, sorrentinos
bolognese | espaguetis a la boloñesa, boloñesa
carbonara | carbonara
lasagne | lasaña, canelones, pasticho
vegetable-lasagne | lasaña de verduras
macaroni-cheese | macarrones con queso
pasta-bake | macarrones gratinados
pasta-salad | ensalada de pasta
chow-mein | tallarines salteados, tallarín saltado
ramen | ramen
couscous | cuscús
fideua | fideuá

# Rice dishes
fried-rice | arroz frito, arroz tres delicias, arroz chaufa, chaufa
pilau | arroz amarillo, arroz pilaf
mexican-rice | arroz rojo, arroz a la mexicana
risotto | risotto, arroz meloso
paella | paella, arroz a banda, arroz negro, arroz caldoso, arroz al horno, arroz con mariscos
arroz-con-pollo | arroz con pollo, asopao, locrio
arroz-cubana | arroz a la cubana
rice-and-beans | gallo pinto, moros y cristianos, arroz con frijoles, arroz con gandules, congrí, casado*, tacu tacu, calentado, casamiento, arroz mamposteao
sushi | sushi
sashimi | sashimi, tiradito
stuffed-vine-leaves | hojas de parra
stuffed-peppers | pimientos rellenos
cabbage-rolls | rollitos de col

# Soups
soup | sopa, sopa de cocido, sopa de sobre, menestrón, aguadito, chairo, sopa de mondongo
vegetable-soup | sopa de verduras, puré de verduras, crema de verduras, sopa juliana
cream-soup | sopa crema
smooth-soup | sopa triturada; crema de
tomato-soup | sopa de tomate
chicken-soup | sopa de pollo, caldo de pollo, caldo tlalpeño
noodle-soup | sopa de fideos
mushroom-soup | crema de champiñones
onion-soup | sopa de cebolla
leek-soup | crema de puerros, porrusalda
potato-soup | sopa de papa, ajiaco
lentil-soup | sopa de lentejas
pea-soup | crema de guisantes
minestrone | minestrone
wedding-soup | sopa de picadillo, sopa de albóndigas
changua | changua
chowder | chupe
fish-soup | sopa de pescado, sopa de marisco, zarzuela de marisco, suquet, caldereta de pescado, encebollado de pescado
miso-soup | sopa de miso
hot-and-sour-soup | sopa agripicante
gazpacho | gazpacho
salmorejo | salmorejo, porra antequerana
garlic-soup | sopa de ajo, sopa castellana, ajoblanco
tortilla-soup | sopa de tortilla, sopa azteca
pozole | pozole
menudo | menudo, callos, mondongo, pancita

# Stews and casseroles
stew | estofado, guiso, caldereta, guisado, carne guisada, rabo de toro, carrilleras, fricandó, jardinera, carrillada, chilorio, mixiote, seco de carne, sudado, hilachas, pepián, charquicán, chanfaina, puchero canario
casserole | cazuela
wine-stew | al vino
goulash | gulash
vitello-tonnato | vitel toné
baleada | baleada
fricassee | fricasé, pepitoria
chilli-con-carne | chile con carne
ratatouille | pisto, samfaina, tumbet
moussaka | musaka
cassoulet | fabada, fabada asturiana, frijoles charros, pochas, porotos granados, judías con chorizo
cocido | cocido, cocido madrileño, puchero, potaje, escudella
lentil-stew | lentejas, lentejas estofadas
sancocho | sancocho, caldo de res, locro, carbonada
caldo-gallego | caldo gallego
marmitako | marmitako
patatas-riojana | patatas a la riojana

# Meat dishes
steak | bistec, filete de ternera, entrecot, chuletón, solomillo, bife, arrachera, churrasco; filete, bisteck
ribs | costillas, costillar
pulled-pork | cerdo desmechado
pot-roast-german | redondo de ternera, carne mechada
roulade | matambre
mixed-grill | parrillada, asado argentino, barbacoa de carne, churrascada, fritanga mixta; un asado, el asado
meatballs | albóndigas
meatloaf | albondigón, pan de carne
savoury-mince | picadillo
sausage | salchicha, longaniza, butifarra, salchicha fresca, botillo, farinato
garlic-sausage | chistorra
frankfurter | salchicha de Frankfurt, vienesa
salami | salchichón, fuet, salami, salame
chorizo | chorizo, sobrasada
black-pudding | morcilla, moronga
pate | paté, foie
jerky | charqui, machaca, tasajo
pork-scratchings | chicharrón, torreznos, cortezas
schnitzel | milanesa, escalope, filete empanado
cordon-bleu | san jacobo, cachopo, flamenquín, libritos de lomo, libritos
fried-chicken | pollo frito, pollo broaster
nuggets | nuggets de pollo, fingers de pollo, lagrimitas
wings | alitas, alitas de pollo
parmigiana | milanesa napolitana
al-ajillo | al ajillo, al pil pil, al mojo de ajo, ajoarriero
escabeche | escabeche, en escabeche
ropa-vieja | ropa vieja, carne desmechada, pabellón criollo, pabellón
lomo-saltado | lomo saltado
aji-de-gallina | ají de gallina
bandeja-paisa | bandeja paisa
fondue | fondue

# Fish dishes
battered-fish | pescado frito, pescaíto frito, pescado rebozado
fish-fingers | palitos de pescado, varitas de merluza
fishcake | buñuelos de bacalao, tortillitas de camarones
fish-loaf | pastel de cabracho
cod-salad | esqueixada, serenata de bacalao
scampi | gambas rebozadas
calamari | calamares a la romana, rabas, calamares fritos, chopitos
crab-sticks | surimi, palitos de cangrejo, gulas
prawn-cocktail | cóctel de gambas, cóctel de camarones
tuna-salad | ensalada de atún
ceviche | ceviche, cebiche, aguachile
moules | a la marinera
pulpo-gallega | pulpo a la gallega, pulpo a feira

# Mexican and Latin American dishes
tacos | tacos, sopes, huaraches, tlacoyos, tlayuda, panuchos, salbutes, memelas, garnachas, vampiros, mulitas
burrito | burrito
chimichanga | chimichanga
fajitas | fajitas, alambre
quesadilla | quesadilla, sincronizada, gringa*
enchiladas | enchiladas, entomatadas, enfrijoladas, enmoladas
taquitos | flautas, tacos dorados, taquitos
nachos | nachos
chilaquiles | chilaquiles
tamales | tamales, tamal, hallaca, humita, nacatamal
arepa | arepa, gorditas, cachapa
pupusa | pupusas
refried-beans | frijoles refritos
carnitas | carnitas, al pastor, cochinita pibil, pernil, cochinita, chicharrón en salsa
barbacoa | barbacoa, birria
carne-asada | carne asada
tinga | tinga
chile-relleno | chile relleno, chiles en nogada, rajas con crema
street-corn | esquites
tostones | tostones, patacones, tajadas, plátano frito
mofongo | mofongo, mangú, bolón, majado de verde, tigrillo
pastel-de-choclo | pastel de choclo
huancaina | papa a la huancaína
causa | causa limeña, causa rellena

# South Asian dishes
curry | curry
samosa | samosa

# East and South-East Asian dishes
stir-fry | wok, salteado de verduras
chinese-takeaway | comida china
sticky-chicken | pollo al limón chino
peking-duck | pato laqueado
gyoza | gyozas, wantán
spring-roll | rollito de primavera
summer-roll | rollito vietnamita
prawn-crackers | pan de gambas
thai-curry | curry tailandés

# Salads and vegetable dishes
salad | ensalada
green-salad | ensalada verde
ensalada-mixta | ensalada mixta
caesar-salad | ensalada César
greek-salad | ensalada griega
caprese | caprese
nicoise | ensalada campera
chicken-salad | ensalada de pollo
coleslaw | ensalada de col
potato-salad | ensalada de patata, papas aliñás, ensalada de papa
russian-salad | ensaladilla rusa, ensaladilla
bean-salad | ensalada de alubias, empedrado
tomato-salad | ensalada de tomate, pipirrana, tomate aliñado
cucumber-salad | ensalada de pepino
seafood-salad | salpicón
tabbouleh | tabulé
antipasti | tapas, picoteo, entremeses
cheese-board | tabla de quesos
fruit-salad | macedonia, ensalada de frutas
compote | compota
roast-vegetables | verduras asadas, escalivada, parrillada de verduras, menestra
chips | patatas fritas, papas fritas, papas a la francesa
wedges | patatas gajo
fried-potatoes | patatas a lo pobre, patatas panaderas
patatas-bravas | patatas bravas, bravas
poutine | salchipapas
mashed-potato | puré de patatas, puré de papas, puré
gratin | gratén, gratinado; gratinada
croquettes | papa rellena
croquetas | croquetas
cauliflower-cheese | coliflor gratinada
creamed-spinach | espinacas a la crema
pickled-vegetables | curtido
onion-rings | aros de cebolla
fritters | frituras de harina, tortitas fritas, alcapurrias, bacalaítos, carimañolas, sorullitos
mozzarella-sticks | tequeños, palitos de queso
migas | migas
ready-meal | comida precocinada

# Savoury snacks
crisps | patatas de bolsa, papitas, patatas chips, Sabritas
tortilla-chips | totopos, kikos, Doritos
corn-puffs | gusanitos, ganchitos, Chizitos, Cheetos, Risketos
popcorn | palomitas, pochoclo, canchita, cotufas
trail-mix | cóctel de frutos secos
cereal-bar | barrita de cereales, barrita, barra de granola
nut-bar | garrapiñadas, palanqueta
date-bar | barrita de dátiles
protein-bar | barrita de proteínas, barrita proteica

# Cakes, biscuits and sweet pastries
cake | bizcocho, pastel, queque, magdalena, sobao, ponqué, panqué, budín inglés, mantecada, bizcochuelo, chocotorta, pastelillo, Gansito, plum cake, coca dulce, bica
chocolate-cake | tarta de chocolate, pastel de chocolate
cream-cake | tarta, brazo de gitano, torta de cumpleaños
tres-leches | tres leches
carrot-cake | tarta de zanahoria
fruit-cake | pan de Pascua
banana-bread | pan de plátano
almond-cake | tarta de Santiago
cheesecake | tarta de queso, pay de queso, quesada
muffin | muffin
brownie | brownie
doughnut | dónut, rosquilla, dona, buñuelos, berlina, pestiños, picarones
churros | churros, porras
sweet-pastry | bollería, ensaimada, palmera, pan dulce, concha, factura*, facturas?, xuixo, caña de crema, cuerno, orejas?, pastelito dulce
pain-au-chocolat | napolitana, napolitana de chocolate
eclair | profiteroles, milhojas, pionono
custard-tart | pastel de nata
fruit-pie | tartaleta, pay, tarta de frutas
apple-pie | tarta de manzana
pumpkin-pie | pay de calabaza
lemon-pie | tarta de limón
crumble | crumble
baklava | baklava
biscuits | galletas, galletas María, pastas de té, polvorones, mantecados, barquillos, obleas, galletas Digestive, campurrianas, rosquillos, marranitos, tejas, perrunillas
chocolate-biscuits | galletas de chocolate, galletas Príncipe
alfajor | alfajor

# Puddings and ices
dessert | postre
pudding | pudin, budín
bread-pudding | capirotada, budín de pan
custard | natillas, flan, crema catalana, crema pastelera, leche frita, flan de huevo, tocino de cielo, quesillo de leche, jericalla, majarete, mazamorra, suspiro limeño
rice-pudding | arroz con leche
mousse | mousse
tiramisu | tiramisú
meringue | merengue, suspiro
jelly | gelatina
ice-cream | helado
ice-cream-cone | cucurucho
frozen-yoghurt | yogur helado
sorbet | sorbete, polo*, granizado, paleta helada, raspado

# Chocolate and sweets
chocolate | chocolate, chocolate con leche, bombones, chocolatina, Lacasitos, tableta de chocolate, chocolatín, trufas
white-chocolate | chocolate blanco
dark-chocolate | chocolate negro, chocolate amargo
chocolate-chips | pepitas de chocolate, chispas de chocolate
wafer-bar | Huesitos
peanut-chocolate | Conguitos
sweets | caramelos, chuches, gominolas, golosinas, dulces, piruleta, gomitas, chucherías, malvaviscos, Chupa Chups
liquorice | regaliz
marzipan | mazapán, turrón
mints | caramelos de menta
sugar-free-sweets | caramelos sin azúcar
chewing-gum | chicle

# Hot drinks
latte | café con leche, capuchino, cafelito con leche, lágrima?
cortado | cortado, café cortado, manchado
iced-coffee | café con hielo, café helado
mocha | café bombón, moca
irish-coffee | carajillo
chicory-coffee | café de cereales
golden-milk | leche dorada
hot-chocolate | chocolate caliente, Cola Cao, chocolate a la taza
atole | atole, champurrado

# Cold drinks
juice | zumo, jugo, néctar, licuado de frutas, jugo natural
orange-juice | zumo de naranja, jugo de naranja
apple-juice | zumo de manzana, jugo de manzana
vegetable-juice | jugo verde
smoothie | batido de frutas
milkshake | batido, licuado, malteada
flavoured-milk | Cacaolat, leche con chocolate, leche merengada
lassi | yogur líquido, yogur bebible
eggnog | rompope, coquito
horchata | horchata
protein-powder | proteína en polvo; proteína
protein-shake | batido de proteínas
meal-shake | batido sustitutivo
cola | Coca-Cola, refresco de cola, coca
diet-cola | Coca-Cola Zero, Coca-Cola light
soft-drink | refresco, gaseosa, limonada, tónica, Jarritos, Inca Kola, Kas, Trina*, Bitter Kas, Sidral, Postobón
squash | agua fresca, agua de jamaica, chicha morada, mosto
diet-drink | agua saborizada
iced-tea | té helado, Nestea
energy-drink | bebida energética
sports-drink | bebida isotónica, Aquarius

# Alcoholic drinks
shandy | clara con limón, michelada
cocktail | cóctel, cubata, cubalibre, pisco sour, fernet
gin-and-tonic | gin-tonic
spritz | rebujito
sangria | sangría, tinto de verano, calimocho, kalimotxo
pina-colada | piña colada
liqueur | licor, pacharán
cream-liqueur | crema de orujo

# Words that change a dish
gluten-free | sin gluten; apto para celíacos, sin tacc
wheat-free | sin trigo
lactose-free | sin lactosa; deslactosado, deslactosada
dairy-free | sin lácteos
vegan | vegano; vegana
vegetarian | vegetariano; vegetariana
low-fodmap | bajo en FODMAP
alcohol-free | sin alcohol
caffeine-free | sin cafeína
sugar-free | sin azúcar
unsweetened | sin endulzar
low-carb | bajo en carbohidratos
no-bread | sin rebozar
mild | poco picante
not-fried | al horno; horneado, horneada, a la plancha, al vapor, freidora de aire
`;
