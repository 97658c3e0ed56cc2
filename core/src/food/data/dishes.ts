// Dishes, one a line:   id | always holds | usually holds | sometimes holds
//
//   id     Stored in diaries, so never changed or removed. The names are in en/, de/ and es/.
//   holds  Ingredients or other dishes. (Brackets) mean that a portion has only a little of it.
//
// A dish needs no line if its words say it all: "chicken curry" is read as chicken and curry. One that
// holds nothing is a way of cooking, and pairs.ts says what it adds.
//
// Written by a language model from public knowledge; no dietitian has reviewed it. It never calls a food safe for
// coeliac disease or an allergy.
export const DISHES = `
# Parts of other dishes
added-milk | milk | |
flour | wheat | |
semolina | wheat | |
wholegrain | | wheat |
breadcrumbs | wheat | | egg
batter | wheat | frying-fat | (milk) egg
coating | | |
pan-frying | oil (frying-fat) | |
pastry | wheat | butter |
pizza-base | wheat | |
mince | | beef | pork
sofrito | onion oil | garlic tomato pepper |
marinade | | oil garlic | (soy-sauce) (onion)
broth | stock | onion (celery) | garlic
seasoned | | |
stuffed | | |
icing | sugar | | butter

# Sauces, dips and spreads
sauce | | oil onion | garlic (wheat) cream tomato
tomato-sauce | tomato | onion garlic oil herbs |
white-sauce | milk (wheat) | butter |
cheese-sauce | white-sauce cheese | |
cream-sauce | cream | onion (wheat) butter | garlic (wine)
mushroom-sauce | mushroom | cream-sauce |
alfredo | cream parmesan | garlic butter milk |
gravy | stock | (wheat) onion |
bolognese-sauce | tomato-sauce | onion garlic beef carrot (celery) | (wine) pork
pesto | herbs oil | garlic parmesan pine-nut | cashew
hollandaise | butter egg | lemon |
garlic-butter | garlic butter | herbs |
garlic-sauce | garlic | mayonnaise | yoghurt
mayonnaise | egg oil | vinegar |
tartare-sauce | mayonnaise gherkin | (onion) |
ketchup | tomato (sugar) | vinegar (onion) |
brown-sauce | vinegar (sugar) | tomato (date) (malt) |
barbecue-sauce | tomato | (sugar) onion garlic vinegar | (fructose)
hot-sauce | chilli | vinegar | garlic
chilli-paste | chilli garlic | |
sweet-chilli-sauce | chilli sugar | garlic |
cajun-spice | chilli spices | garlic onion |
sweet-and-sour | sugar vinegar | pineapple pepper onion tomato |
teriyaki | soy-sauce (sugar) | garlic ginger |
stir-fry-sauce | soy-sauce | garlic onion ginger (sugar) |
black-bean-sauce | (beans) soy-sauce | garlic onion pepper |
satay-sauce | peanut | coconut-milk garlic (chilli) soy-sauce (sugar) |
curry-sauce | spices | onion garlic chilli | (wheat)
salsa | tomato | onion chilli garlic herbs |
mole | chilli | onion garlic (cocoa) nuts sesame spices chicken | (wheat)
chimichurri | herbs garlic oil | vinegar (chilli) |
romesco | pepper almond garlic | tomato oil |
guacamole | avocado | onion lemon tomato | garlic chilli
hummus | chickpeas sesame | garlic lemon oil |
baba-ganoush | aubergine sesame | garlic lemon |
tzatziki | yoghurt cucumber | garlic |
raita | yoghurt | cucumber mint | onion
tapenade | olive oil | garlic anchovy |
taramasalata | roe oil | (wheat) (onion) |
dip | | sour-cream onion garlic | mayonnaise
dressing | | oil vinegar | garlic mustard (sugar)
italian-dressing | oil vinegar | garlic (onion) herbs |
ranch | mayonnaise | (milk) garlic onion herbs |
caesar-dressing | mayonnaise | garlic parmesan anchovy |
honey-mustard | mustard (honey) | | mayonnaise
chutney | (sugar) vinegar | onion (fruit) | (chilli)
cranberry-sauce | cranberry (sugar) | |
mint-sauce | mint vinegar (sugar) | |
kimchi | cabbage chilli garlic | spring-onion fish-sauce |
jam | (sugar) (fruit) | |
lemon-curd | lemon sugar | egg butter |
chocolate-spread | sugar cocoa | hazelnut milk |
chocolate-sauce | sugar cocoa | | milk
caramel | sugar | (cream) butter |
condensed-milk | milk sugar | |
savoury-spread | | oil sunflower-seeds onion | garlic tomato
obatzda | brie cream-cheese butter | onion paprika |
creamer | | (milk) (sugar) oil |
whipped-topping | sugar oil | (milk) |

# Bread
bread | wheat | |
gluten-free-bread | gluten-free-flour | |
toast | bread | | butter
sourdough | (wheat) | |
rye-bread | rye | wheat |
roll | bread | |
bagel | bread | |
pitta | bread | |
naan | wheat | (yoghurt) butter | garlic
chapati | wheat | | butter
puri | wheat frying-fat | |
tortilla | | wheat | maize
flour-tortilla | wheat | |
corn-tortilla | maize | |
injera | millet | | wheat
brioche | wheat butter egg | (milk) (sugar) |
croissant | wheat butter | (milk) |
crumpet | wheat | | (milk) butter
soda-bread | wheat milk | |
cornbread | maize | wheat milk egg (sugar) |
buttermilk-biscuit | wheat milk butter | |
garlic-bread | bread garlic | butter |
bruschetta | bread tomato | garlic oil |
fruit-bread | wheat raisins | (sugar) | (milk)
pretzel | wheat | |
crackers | | wheat |
crispbread | | rye | wheat
oatcakes | oats | |
rice-cakes | rice | |
corn-cakes | maize | |
stuffing | bread onion | herbs butter | celery
yorkshire-pudding | wheat milk egg | |
cheese-bread | tapioca cheese | egg milk |

# Breakfast
cereal | | wheat added-milk (sugar) |
wheat-cereal | wheat | added-milk (malt) |
sweet-cereal | sugar | wheat maize added-milk |
cheerios | oats | added-milk (sugar) wheat |
cornflakes | maize | added-milk (malt) (sugar) |
frosted-flakes | maize sugar | added-milk (malt) |
rice-cereal | rice | added-milk (malt) (sugar) |
chocolate-cereal | cocoa sugar | rice added-milk | wheat
muesli | oats | wheat raisins nuts added-milk |
granola | oats | (sugar) nuts (wheat) | honey raisins added-milk
porridge | oats | milk |
oatmeal | oats | | milk (sugar)
bircher | oats apple | yoghurt milk nuts |
semolina-pudding | wheat | milk (sugar) |
grits | maize | butter | milk cheese
congee | rice | | stock ginger spring-onion
chia-pudding | chia | plant-milk | milk honey
acai-bowl | berries | banana granola | honey
parfait | yoghurt | fruit granola |
fruit-yoghurt | yoghurt (fruit) | sugar |
pancakes | wheat milk egg | | (sugar) butter
kaiserschmarrn | pancakes sugar | raisins |
waffles | wheat egg | milk butter (sugar) |
french-toast | bread egg | milk (sugar) butter |
scrambled-eggs | egg | butter (milk) |
fried-egg | egg frying-fat | |
omelette | egg | | butter (milk) cheese onion
western-omelette | egg ham pepper onion | cheese |
spanish-omelette | egg potato oil | onion |
frittata | egg | onion cheese vegetables | milk potato
eggs-benedict | egg crumpet hollandaise | ham |
shakshuka | egg tomato-sauce | pepper onion (chilli) |
huevos-rancheros | egg salsa corn-tortilla | beans | cheese
huevos-rotos | egg chips | ham |
devilled-eggs | egg mayonnaise | mustard |
scotch-egg | egg sausage breadcrumbs frying-fat | |
full-breakfast | | fried-egg bacon sausage baked-beans toast tomato mushroom | black-pudding hash-browns
continental-breakfast | | roll butter jam | cheese ham croissant
hash-browns | potato frying-fat | | onion
potato-pancakes | potato frying-fat | onion egg (wheat) |
hash | potato | onion cured-meat (frying-fat) |
baked-beans | beans tomato | (sugar) onion |
beans-on-toast | baked-beans toast | |
avocado-toast | avocado toast | | (chilli) lemon
cheese-on-toast | toast cheese | |
croque-monsieur | toast ham cheese | white-sauce |
breakfast-sandwich | crumpet egg | cheese | bacon sausage

# Sandwiches, burgers and wraps
sandwich | bread | | butter mayonnaise lettuce
butter-bread | bread butter | |
blt | bread bacon lettuce tomato | mayonnaise |
club-sandwich | bread bacon | chicken lettuce tomato mayonnaise |
pbj | bread peanut jam | |
reuben | rye-bread cured-meat sauerkraut hard-cheese | tartare-sauce |
cheesesteak | roll beef cheese | onion | pepper
cuban-sandwich | bread pork ham hard-cheese | gherkin mustard |
sloppy-joe | roll beef tomato-sauce | onion pepper |
banh-mi | bread | pork carrot cucumber herbs (chilli) mayonnaise |
torta | roll | beans avocado onion meat | cheese chilli
wrap | flour-tortilla | | lettuce mayonnaise
burger | roll | beef onion lettuce tomato ketchup | cheese gherkin
cheeseburger | roll cheese | beef onion gherkin ketchup | lettuce tomato
patty | | beef | onion (wheat)
salisbury-steak | beef gravy | onion (breadcrumbs) egg |
veggie-burger | roll | meat-substitute onion garlic lettuce | beans
chicken-burger | roll chicken | breadcrumbs frying-fat mayonnaise lettuce |
hot-dog | frankfurter roll | ketchup mustard | onion
corn-dog | frankfurter maize batter | |
fast-food | | burger chips |
doner | pitta | lamb onion garlic-sauce lettuce tomato | chilli yoghurt
shish-kebab | | meat onion garlic pepper spices |
kofta | onion spices | lamb garlic herbs | (wheat) chilli
falafel | chickpeas frying-fat | onion garlic herbs spices | (wheat)

# Pizza, pies and pastries
pizza | pizza-base | cheese tomato-sauce | onion
hawaiian-pizza | pizza ham pineapple | |
supreme-pizza | pizza | pepperoni sausage onion pepper mushroom |
tarte-flambee | pizza-base sour-cream onion | bacon |
lahmacun | pizza-base | lamb onion garlic tomato (chilli) |
pie | pastry | | sugar onion
meat-pie | pastry | meat onion gravy |
chicken-pie | pastry | chicken white-sauce onion carrot | peas leek
pork-pie | pastry pork | |
pasty | pastry | beef potato onion swede |
cheese-pasty | pastry cheese onion | potato |
sausage-roll | pastry sausage | onion |
quiche | pastry egg | cream milk cheese onion | bacon
spanakopita | pastry spinach feta | onion egg |
empanada | pastry | onion meat | garlic pepper egg frying-fat
cottage-pie | mashed-potato | beef onion carrot gravy | peas
shepherds-pie | mashed-potato | lamb onion carrot gravy | peas
fish-pie | fish mashed-potato white-sauce | | prawns peas leek
toad-in-the-hole | sausage yorkshire-pudding | gravy |
souffle | egg | white-sauce | cheese onion

# Pasta and noodles
pasta | wheat | |
rice-noodles | rice | |
noodles | wheat | | egg
soba | buckwheat | wheat |
instant-noodles | noodles | onion garlic stock | (chilli)
spaetzle | wheat egg | |
cheese-spaetzle | spaetzle cheese | onion | cream
gnocchi | potato | wheat egg |
filled-pasta | pasta | egg curd-cheese | meat spinach onion garlic
maultaschen | pasta | pork spinach onion egg |
bolognese | bolognese-sauce | pasta | parmesan
carbonara | egg | pasta bacon parmesan cream | garlic onion
arrabbiata | tomato-sauce chilli garlic | pasta |
aglio-olio | pasta garlic oil | (chilli) |
cacio-e-pepe | pasta parmesan black-pepper | |
vodka-sauce | tomato-sauce cream | |
primavera | pasta vegetables | garlic | cream onion
lasagne | pasta | bolognese-sauce white-sauce cheese |
vegetable-lasagne | pasta vegetables | tomato-sauce white-sauce cheese |
macaroni-cheese | pasta cheese-sauce | |
pasta-bake | pasta | tomato-sauce cheese | white-sauce
tuna-casserole | tuna | pasta white-sauce onion | peas cheese
tinned-spaghetti | pasta tomato | (sugar) (onion) |
pasta-salad | pasta | mayonnaise onion pepper | peas tomato
chow-mein | noodles soy-sauce | onion garlic cabbage bean-sprouts (frying-fat) |
pad-thai | rice-noodles | egg peanut bean-sprouts garlic spring-onion fish-sauce (sugar) | chilli prawns
singapore-noodles | rice-noodles | onion garlic chilli spices egg prawns |
ramen | noodles stock | garlic spring-onion soy-sauce egg | pork onion
pho | rice-noodles stock | beef onion bean-sprouts herbs | chilli
laksa | coconut-milk chilli | rice-noodles onion garlic prawns |
couscous | wheat | |
fideua | pasta | seafood sofrito stock |

# Rice dishes
fried-rice | rice | egg frying-fat onion garlic soy-sauce peas carrot |
pilau | rice | onion spices | garlic butter
mexican-rice | rice | tomato onion garlic |
risotto | rice | onion stock parmesan butter garlic (wine) | cream
arancini | risotto breadcrumbs frying-fat | cheese |
paella | rice | sofrito garlic seafood chicken spices | peas green-beans
arroz-con-pollo | rice chicken | sofrito garlic peas |
arroz-cubana | rice fried-egg tomato-sauce | | banana
biryani | rice spices | onion garlic chilli (yoghurt) ginger | chicken
jollof | rice tomato | onion chilli pepper garlic |
jambalaya | rice | sausage chicken prawns onion garlic celery pepper chilli |
rice-and-beans | rice beans | onion garlic |
khichdi | rice lentils | spices butter onion |
kedgeree | rice white-fish egg | onion spices butter |
sushi | rice | fish seaweed soy-sauce | avocado cucumber
sashimi | fish | soy-sauce |
poke | | rice fish soy-sauce edamame avocado spring-onion | onion
bibimbap | rice vegetables | egg chilli-paste beef sesame |
grain-bowl | | rice vegetables | chickpeas avocado quinoa
stuffed-vine-leaves | rice | onion herbs oil | lamb
stuffed-peppers | pepper | rice mince onion garlic tomato | cheese
cabbage-rolls | cabbage | mince onion rice tomato |

# Soups
soup | | stock onion vegetables | garlic celery cream (wheat)
vegetable-soup | vegetables | stock onion carrot celery potato | garlic leek
cream-soup | | stock onion milk cream (wheat) | garlic
smooth-soup | | stock onion potato | cream leek
tomato-soup | tomato | stock onion garlic (sugar) | cream (wheat)
chicken-soup | chicken stock | onion carrot celery | garlic noodles
noodle-soup | noodles stock | onion carrot | garlic celery
mushroom-soup | mushroom | cream-soup |
onion-soup | onion stock | butter bread hard-cheese |
leek-soup | leek potato | onion stock cream |
potato-soup | potato | onion stock milk | leek bacon
lentil-soup | lentils | onion garlic carrot stock | celery
pea-soup | peas | onion stock | ham
minestrone | vegetables | beans pasta onion garlic tomato celery |
scotch-broth | barley stock | lamb onion carrot leek |
wedding-soup | meatballs broth | pasta spinach |
korean-stew | chilli garlic | tofu onion kimchi | pork
sinigang | stock | pork onion tomato (passion-fruit) |
changua | milk egg | spring-onion bread |
chowder | | milk cream potato onion (wheat) | celery bacon
fish-soup | fish stock | onion garlic tomato seafood |
miso-soup | miso | tofu seaweed spring-onion |
hot-and-sour-soup | stock | mushroom tofu egg chilli garlic vinegar soy-sauce |
egg-drop-soup | stock egg | spring-onion |
borscht | beetroot | cabbage onion garlic stock sour-cream |
gazpacho | tomato | cucumber pepper garlic onion oil (bread) |
salmorejo | tomato bread oil garlic | egg ham |
garlic-soup | garlic bread | stock egg |
tortilla-soup | stock corn-tortilla | tomato onion garlic chilli chicken | avocado
pozole | maize stock | pork onion garlic chilli |
menudo | offal | onion garlic chilli |
gumbo | | okra onion celery pepper garlic (wheat) sausage prawns rice chilli |
solyanka | cured-meat gherkin | onion pepper tomato sour-cream |

# Stews and casseroles
stew | | meat onion carrot potato stock garlic (wheat) | celery tomato
casserole | | onion vegetables stock (wheat) garlic | milk cheese
wine-stew | (wine) | meat onion garlic mushroom carrot (wheat) bacon |
goulash | paprika onion | beef pepper garlic tomato | (wheat) sour-cream
stroganoff | sour-cream | beef mushroom onion (wheat) | garlic
newburg | cream | seafood (wheat) egg butter milk (sweet-wine) | onion
divan | broccoli cheese-sauce | chicken | onion
creamed-beef | cured-meat white-sauce | |
chicken-and-dumplings | chicken wheat stock | milk onion carrot celery |
creamy-casserole | | chicken rice cream-soup | cheese
sausage-gravy | sausage white-sauce | |
vitello-tonnato | beef tuna mayonnaise | |
pepper-steak | beef pepper | onion soy-sauce garlic |
bigos | sauerkraut | cabbage garlic-sausage onion mushroom |
bobotie | mince spices egg | onion milk bread raisins |
onion-steak | beef onion | gravy |
heaven-and-earth | mashed-potato apple | onion black-pudding |
ham-and-egg-bread | bread ham fried-egg | |
mustard-eggs | egg mustard white-sauce | potato |
alpine-macaroni | pasta potato cheese cream | onion |
suya | spices chilli | beef peanut onion |
ackee | fruit | white-fish onion tomato pepper |
baleada | flour-tortilla refried-beans | cheese sour-cream |
fricassee | | chicken white-sauce onion mushroom | peas
chilli-con-carne | chilli | beef beans onion garlic tomato pepper |
vegetable-chilli | chilli beans | onion garlic tomato pepper |
tagine | spices | lamb onion garlic apricot chickpeas |
ratatouille | courgette aubergine tomato | pepper onion garlic oil |
moussaka | aubergine white-sauce | lamb onion garlic tomato potato cheese |
cassoulet | beans | sausage pork onion garlic |
cocido | chickpeas | meat chorizo potato cabbage carrot onion | garlic noodles
lentil-stew | lentils | onion garlic carrot potato | chorizo
sancocho | | meat potato cassava plantain sweetcorn onion garlic |
caldo-gallego | kale potato | beans pork |
marmitako | tuna potato | sofrito |
patatas-riojana | potato chorizo | sofrito |
groundnut-stew | peanut | onion garlic tomato chilli chicken |
wat | spices chilli onion | garlic chicken butter |

# Meat dishes
steak | beef | |
ribs | | pork barbecue-sauce |
pulled-pork | pork | barbecue-sauce |
roast-dinner | | meat potato vegetables gravy yorkshire-pudding | stuffing
pot-roast-german | | meat gravy onion |
roulade | beef | bacon onion gherkin mustard gravy |
mixed-grill | | steak sausage bacon lamb | egg tomato mushroom
meatballs | | beef onion garlic (breadcrumbs) egg | pork (milk) tomato-sauce
cream-meatballs | meatballs cream-sauce | |
meatloaf | | beef onion breadcrumbs egg (milk) ketchup garlic |
savoury-mince | mince | onion gravy carrot |
sausage | | pork | (wheat) garlic (onion)
bratwurst | | pork spices | (onion)
garlic-sausage | | pork garlic |
frankfurter | | pork beef (onion) | garlic
currywurst | bratwurst ketchup spices | (frying-fat) onion | chilli
leberkaese | pork | beef (onion) |
sausage-salad | cured-meat onion | gherkin vinegar | mayonnaise
salami | | pork (garlic) |
pepperoni | pork chilli | (garlic) paprika |
chorizo | pork paprika garlic | chilli |
black-pudding | pork | oats (barley) onion |
pate | offal | onion butter | garlic (cream)
jerky | | beef (soy-sauce) (sugar) | garlic
pork-scratchings | pork frying-fat | |
schnitzel | breadcrumbs frying-fat | pork egg |
cordon-bleu | schnitzel ham cheese | |
hunters-schnitzel | schnitzel mushroom-sauce | |
fried-chicken | chicken frying-fat | wheat spices (garlic) | (milk)
nuggets | breadcrumbs frying-fat | chicken |
wings | chicken | frying-fat garlic | hot-sauce wheat
hot-wings | wings hot-sauce | |
chicken-kiev | chicken garlic-butter breadcrumbs | frying-fat |
parmigiana | tomato-sauce cheese | breadcrumbs frying-fat |
chicken-parmigiana | chicken parmigiana | |
aubergine-parmigiana | aubergine parmigiana | |
peri-peri-chicken | chicken chilli-paste | lemon |
hunters-chicken | chicken bacon cheese barbecue-sauce | |
piccata | | chicken (wheat) butter lemon garlic (wine) |
coronation-chicken | chicken mayonnaise spices | raisins (chutney) |
al-ajillo | garlic oil | | (chilli) (wine)
escabeche | vinegar oil | onion garlic carrot |
ropa-vieja | beef | sofrito garlic |
lomo-saltado | beef onion tomato | chips soy-sauce garlic rice (chilli) |
aji-de-gallina | chicken chilli | milk bread onion garlic walnut |
bandeja-paisa | beans rice | mince pork-scratchings chorizo fried-egg plantain avocado sofrito |
adobo | soy-sauce vinegar garlic | chicken | onion
fondue | cheese | bread (wine) garlic |

# Fish dishes
battered-fish | batter frying-fat | white-fish |
fish-and-chips | battered-fish chips | | peas
fish-fingers | white-fish breadcrumbs | frying-fat |
fishcake | | fish potato breadcrumbs frying-fat onion | egg (milk)
fish-loaf | | fish breadcrumbs egg onion milk |
baked-shellfish | | seafood breadcrumbs butter onion | garlic milk
cod-salad | white-fish | onion tomato oil |
scampi | prawns | breadcrumbs frying-fat | garlic
garlic-prawns | prawns garlic | butter (wine) |
calamari | squid | batter frying-fat |
crab-sticks | white-fish | (wheat) egg |
prawn-cocktail | prawns | tartare-sauce lettuce |
tuna-mayo | tuna mayonnaise | | onion celery sweetcorn
tuna-salad | tuna | mayonnaise onion celery | lettuce egg
herring-salad | oily-fish | onion sour-cream apple gherkin |
ceviche | lemon onion | fish chilli herbs |
moules | mussels | onion garlic (wine) | cream
pulpo-gallega | squid paprika oil | potato |

# Mexican and Latin American dishes
tacos | corn-tortilla | meat onion salsa | cheese lettuce flour-tortilla
burrito | flour-tortilla | beans rice onion garlic salsa cheese meat | sour-cream guacamole
burrito-bowl | | rice beans onion garlic salsa meat cheese | sour-cream guacamole
breakfast-burrito | flour-tortilla egg | cheese potato salsa | bacon sausage
chimichanga | burrito frying-fat | |
fajitas | pepper onion | flour-tortilla chicken garlic chilli spices | sour-cream cheese
quesadilla | cheese | flour-tortilla | onion salsa
enchiladas | | corn-tortilla salsa onion garlic chilli cheese chicken | sour-cream flour-tortilla
taquitos | corn-tortilla frying-fat | meat onion | cheese sour-cream
nachos | tortilla-chips | cheese salsa | sour-cream guacamole beans
chilaquiles | tortilla-chips salsa | onion sour-cream curd-cheese | egg chicken
tamales | maize | lard pork chilli onion garlic |
arepa | maize | | cheese butter
pupusa | maize | cheese beans onion | pork cabbage
refried-beans | beans | lard onion garlic |
carnitas | pork | onion garlic lard |
barbacoa | | beef onion garlic chilli |
carne-asada | beef | garlic onion lemon |
tinga | chicken onion tomato chilli | garlic |
chile-relleno | pepper (chilli) | cheese egg (wheat) frying-fat tomato-sauce |
street-corn | sweetcorn | mayonnaise hard-cheese chilli |
tostones | plantain frying-fat | |
mofongo | plantain frying-fat garlic | pork-scratchings |
pastel-de-choclo | sweetcorn | beef onion chicken egg milk |
huancaina | potato curd-cheese chilli | milk (crackers) egg |
causa | potato (chilli) | mayonnaise avocado chicken onion |

# South Asian dishes
curry | spices | onion garlic chilli ginger tomato | cream
tikka-masala | curry | cream yoghurt chicken |
korma | spices | onion garlic cream coconut-milk almond (sugar) | cashew (chilli)
tikka | spices | yoghurt garlic chilli ginger | onion
saag | spinach spices | onion garlic (chilli) | cream
saag-paneer | saag curd-cheese | |
dal | lentils spices | onion garlic (chilli) tomato butter |
chana-masala | chickpeas curry | |
rajma | beans curry | |
aloo-gobi | potato cauliflower curry | |
bombay-potatoes | potato curry | |
samosa | pastry frying-fat | potato peas onion spices chilli | lamb
pakora | chickpeas frying-fat | onion spices (chilli) |
poppadom | lentils | frying-fat |
dosa | rice lentils | | potato onion
upma | wheat | onion spices (chilli) |
poha | rice | onion spices peanut (chilli) |
chaat | | chickpeas potato onion chilli wheat frying-fat yoghurt |
bombay-mix | chickpeas frying-fat | lentils peanut chilli |
indian-sweets | sugar milk | butter nuts |

# East and South-East Asian dishes
stir-fry | | vegetables onion garlic soy-sauce ginger oil pepper | chilli mushroom noodles
pan-dish | | onion oil | garlic pepper
chinese-takeaway | | rice stir-fry meat frying-fat (sugar) | noodles batter
sticky-chicken | chicken batter sugar | garlic soy-sauce | chilli
kung-pao | chilli | chicken garlic onion soy-sauce peanut pepper |
crispy-beef | beef batter chilli | sugar garlic onion |
beef-and-broccoli | beef broccoli stir-fry-sauce | |
peking-duck | duck | teriyaki (wheat) spring-onion cucumber |
mapo-tofu | tofu chilli | pork garlic spring-onion soy-sauce |
foo-yung | egg | onion bean-sprouts soy-sauce |
dumplings | wheat | | pork onion garlic milk
gyoza | wheat | pork cabbage garlic spring-onion soy-sauce |
pierogi | wheat | potato onion curd-cheese | sauerkraut sour-cream
bread-dumplings | bread egg | milk onion |
potato-dumplings | potato | | (wheat) egg
spring-roll | wheat frying-fat | cabbage carrot onion garlic | pork
summer-roll | rice | lettuce carrot herbs prawns |
prawn-toast | bread prawns frying-fat sesame | |
prawn-crackers | tapioca frying-fat (prawns) | |
thai-curry | coconut-milk chilli | garlic onion spices fish-sauce |
thai-basil | chilli garlic herbs | chicken fish-sauce onion |
katsu | breadcrumbs frying-fat | chicken |
katsu-curry | katsu curry-sauce | rice |
bulgogi | soy-sauce garlic | beef onion (sugar) (pear) sesame |
okonomiyaki | wheat egg | cabbage spring-onion mayonnaise |

# Salads and vegetable dishes
salad | | lettuce tomato cucumber | onion dressing
green-salad | lettuce | | cucumber dressing
ensalada-mixta | lettuce tomato | onion tuna egg olive oil |
caesar-salad | | lettuce caesar-dressing parmesan breadcrumbs |
greek-salad | tomato cucumber feta | onion olive oil |
caprese | tomato mozzarella | herbs oil |
nicoise | tuna egg | green-beans potato olive tomato lettuce onion |
cobb-salad | lettuce | chicken bacon egg avocado blue-cheese tomato |
waldorf-salad | apple celery walnut mayonnaise | |
chicken-salad | chicken | lettuce mayonnaise | celery onion tomato
coleslaw | cabbage | carrot mayonnaise onion |
potato-salad | potato | mayonnaise onion | egg gherkin celery
russian-salad | potato mayonnaise | carrot peas tuna egg |
bean-salad | beans | onion dressing |
tomato-salad | tomato | onion oil |
cucumber-salad | cucumber | dressing onion | sour-cream
seafood-salad | seafood | onion pepper dressing |
tabbouleh | wheat herbs | tomato onion lemon oil |
antipasti | | olive cured-meat cheese pepper oil garlic | artichoke bread
cheese-board | cheese | crackers grapes |
fruit-salad | fruit | apple grapes melon orange |
compote | fruit | sugar |
roast-vegetables | vegetables oil | onion pepper courgette carrot | garlic
chips | potato frying-fat | |
wedges | potato | oil (frying-fat) spices | (wheat) garlic
fried-potatoes | potato frying-fat | onion | bacon
patatas-bravas | chips chilli-paste | garlic-sauce |
poutine | chips gravy cheese | |
mashed-potato | potato | milk butter |
gratin | | cream milk cheese garlic | onion
dauphinoise | potato gratin | |
croquettes | breadcrumbs frying-fat | potato milk | onion
croquetas | white-sauce breadcrumbs frying-fat | onion ham |
cauliflower-cheese | cauliflower cheese-sauce | |
creamed-spinach | spinach cream | onion garlic | (wheat)
green-bean-casserole | green-beans mushroom-soup onion | |
succotash | sweetcorn beans | onion butter |
corn-pudding | sweetcorn milk egg | (wheat) butter |
creamed-corn | sweetcorn | | milk (sugar)
twice-baked-potato | potato | milk cheese sour-cream butter |
layered-salad | lettuce | peas mayonnaise onion cheese bacon |
fried-vegetables | vegetables batter | |
pickled-vegetables | vegetables vinegar | onion |
kugel | noodles egg | curd-cheese milk sugar |
banh-xeo | rice | coconut-milk pork prawns bean-sprouts spring-onion |
bun-cha | rice-noodles | pork garlic onion fish-sauce herbs |
papaya-salad | papaya | chilli garlic fish-sauce peanut |
snack-box | | crackers cheese ham |
nibbles | | crisps nuts |
onion-rings | onion batter frying-fat | |
fritters | frying-fat | wheat egg milk | onion
mozzarella-sticks | mozzarella breadcrumbs frying-fat | |
migas | bread oil garlic | chorizo bacon |
nut-roast | nuts | onion breadcrumbs garlic vegetables |
green-sauce | herbs sour-cream | yoghurt egg |
ready-meal | | onion vegetables meat | garlic wheat milk

# Savoury snacks
crisps | potato frying-fat | | (onion)
onion-crisps | crisps onion | (milk) |
tortilla-chips | maize frying-fat | |
corn-puffs | maize | (frying-fat) (cheese) (onion) |
popcorn | maize | oil | butter sugar
trail-mix | nuts | raisins | chocolate seeds
snack-mix | | wheat pretzel (garlic) nuts |
cereal-bar | | oats sugar wheat | nuts honey dried-fruit inulin
nut-bar | nuts | (honey) (sugar) | inulin chocolate
date-bar | date | cashew nuts | cocoa
protein-bar | | whey sorbitol soya (cocoa) | inulin nuts sugar
flapjack | oats syrup butter | |

# Cakes, biscuits and sweet pastries
cake | wheat sugar | egg butter (milk) |
chocolate-cake | cake cocoa | milk |
cream-cake | cake cream | |
tres-leches | cake milk condensed-milk | |
carrot-cake | cake carrot | walnut cream-cheese |
fruit-cake | cake raisins | |
banana-bread | cake banana | | walnut
quick-bread | cake | |
almond-cake | almond sugar egg | |
cheesecake | cream-cheese sugar | wheat butter egg cream |
muffin | wheat sugar | egg milk oil |
brownie | wheat sugar cocoa | egg butter |
scone | wheat butter | milk (sugar) | raisins
doughnut | wheat sugar frying-fat | (milk) egg |
churros | wheat frying-fat | sugar |
sweet-pastry | pastry sugar | (milk) egg |
pain-au-chocolat | croissant chocolate | |
eclair | wheat egg cream sugar | chocolate |
custard-tart | pastry custard | |
fruit-pie | pastry sugar | fruit |
apple-pie | pastry apple sugar | cinnamon |
pumpkin-pie | pastry pumpkin sugar milk egg | |
pecan-pie | pastry pecan syrup egg | |
lemon-pie | pastry lemon sugar egg | condensed-milk |
crumble | wheat sugar butter | fruit | oats (milk)
apple-crumble | crumble apple | |
rhubarb-crumble | crumble rhubarb | |
baklava | pastry nuts syrup | honey pistachio |
yeast-dumpling | wheat milk sugar | custard |
biscuits | wheat | sugar butter |
chocolate-biscuits | biscuits cocoa sugar | (milk) |
alfajor | biscuits condensed-milk | |

# Puddings and ices
dessert | sugar | | wheat milk cream egg
pudding | sugar | milk |
sponge-pudding | cake | custard |
bread-pudding | bread milk egg sugar | raisins |
custard | milk sugar | egg |
rice-pudding | rice milk sugar | |
mousse | sugar | cream egg |
trifle | cake custard cream | fruit |
tiramisu | cream-cheese wheat sugar coffee | egg cocoa (spirits) |
meringue | egg sugar | |
pavlova | meringue cream | berries |
jelly | gelatine | sugar |
ice-cream | milk cream sugar | |
ice-cream-cone | ice-cream (wheat) | |
frozen-yoghurt | yoghurt sugar | |
sherbet | sugar | milk fruit |
milk-lolly | milk sugar | cocoa |
smores | sweets chocolate biscuits | |
crispy-cake | rice sugar | butter (malt) |
ambrosia | fruit | sweets cream coconut |
suet-pudding | wheat lard | milk | sugar
sorbet | sugar | fruit |
mochi | rice sugar | | beans

# Chocolate and sweets
chocolate | cocoa sugar | milk |
white-chocolate | milk sugar | |
dark-chocolate | cocoa | sugar |
chocolate-chips | cocoa (sugar) | (milk) |
wafer-bar | chocolate wheat | |
caramel-bar | chocolate caramel | (malt) |
peanut-chocolate | chocolate peanut | |
coconut-bar | chocolate coconut | |
fudge | sugar milk butter | |
sweets | sugar | |
liquorice | sugar | wheat |
marzipan | almond sugar | |
mints | mint | (sugar) | sorbitol
sugar-free-sweets | sorbitol | |
chewing-gum | | sorbitol | mannitol

# Hot drinks
latte | coffee milk | |
cortado | coffee | milk |
iced-coffee | coffee | | milk sugar
mocha | coffee milk cocoa sugar | |
frozen-coffee | coffee | milk sugar |
affogato | coffee ice-cream | |
irish-coffee | coffee spirits | sugar cream |
chicory-coffee | inulin | barley |
milky-tea | tea (milk) | |
chai | tea spices | milk sugar |
matcha-latte | tea milk | | sugar
golden-milk | spices | milk |
bubble-tea | tea sugar | milk tapioca |
hot-chocolate | cocoa | milk sugar |
malted-drink | malt milk | sugar |
atole | maize | milk sugar |

# Cold drinks
juice | | fruit |
orange-juice | orange | |
apple-juice | apple | |
spritzer | water | fruit |
vegetable-juice | vegetables | | apple celery tomato
smoothie | | fruit banana | apple yoghurt milk mango
milkshake | milk | sugar ice-cream |
flavoured-milk | milk sugar | cocoa |
lassi | yoghurt | sugar |
eggnog | milk cream egg sugar | | spirits
horchata | sugar | tiger-nut | rice milk
protein-powder | | whey sweetener |
protein-shake | protein-powder | | milk
meal-shake | | milk sugar soya | inulin
huel | | oats pea-protein linseed sweetener |
cola | | sugar (caffeine) | fructose
diet-cola | sweetener | (caffeine) |
soft-drink | | sugar | fructose
prebiotic-soda | inulin (sugar) | |
squash | | (fruit) sugar |
diet-drink | water sweetener | |
iced-tea | tea | sugar |
energy-drink | caffeine | sugar |
sports-drink | electrolytes | sugar |

# Alcoholic drinks
shandy | beer | sugar |
cocktail | spirits | sugar | lemon
mocktail | | sugar fruit |
gin-and-tonic | spirits | sugar |
short-cocktail | spirits | (sugar) |
spritz | wine | sugar |
sangria | wine sugar | fruit |
bloody-mary | spirits tomato | chilli (celery) |
pina-colada | spirits pineapple coconut-milk sugar | |
liqueur | spirits sugar | |
cream-liqueur | spirits cream sugar | |
`;
