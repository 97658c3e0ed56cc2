// Ingredients, one a line:   id | a kind of | components | swaps
//
//   id          Stored in diaries, so never changed or removed. The names are in en/, de/ and es/.
//   a kind of   The wider ingredient. "No cheese" leaves out every kind of cheese.
//   components  What a usual portion has enough of to matter. (Brackets) mean only a little. A "!" means that even a
//               little of the ingredient brings enough.
//   swaps       Foods to try in its place.
//
// Written by a language model from public knowledge; no dietitian has reviewed it. It never calls a food safe for
// coeliac disease or an allergy.
export const INGREDIENTS = `
# Grains and starches
wheat | | gluten! fructans | rice oats quinoa gluten-free-flour
spelt | | gluten! (fructans) | rice oats buckwheat
rye | | gluten! fructans | oats buckwheat gluten-free-bread
barley | | gluten! fructans (gos) | rice quinoa millet
malt | | gluten | maple-syrup cocoa
gluten | | gluten! | rice potato tofu
gluten-free-flour | | |
oats | | (fructans) |
rice | | |
maize | | |
quinoa | | |
buckwheat | | |
millet | | |
tapioca | | |
potato | | |
sweet-potato | vegetables | (mannitol) |
yam | vegetables | |
cassava | vegetables | (gos) |
plantain | | |
konjac | | |
yeast | | |

# Milk, cheese and eggs
dairy | | lactose | lactose-free-milk almond-milk hard-cheese
lactose | dairy | lactose | lactose-free-milk almond-milk
milk | dairy | lactose | lactose-free-milk almond-milk rice-milk
lactose-free-milk | dairy | |
cream | dairy | lactose | coconut-milk lactose-free-milk
sour-cream | dairy | lactose | soya-yoghurt mayonnaise
yoghurt | dairy | lactose | coconut-yoghurt soya-yoghurt
kefir | dairy | lactose | coconut-yoghurt lactose-free-milk
whey | dairy | lactose | pea-protein egg
butter | dairy | (lactose) |
cheese | dairy | lactose | hard-cheese feta brie
hard-cheese | cheese | (lactose) |
parmesan | cheese | |
brie | cheese | (lactose) |
blue-cheese | cheese | (lactose) |
feta | cheese | (lactose) |
goats-cheese | cheese | (lactose) |
mozzarella | cheese | lactose | hard-cheese brie
halloumi | cheese | lactose | feta tofu
cream-cheese | cheese | lactose | brie hard-cheese
curd-cheese | cheese | lactose | feta tofu
egg | | |

# In place of milk
plant-milk | | |
oat-milk | plant-milk | (fructans) |
soya-milk | plant-milk | gos | almond-milk rice-milk lactose-free-milk
almond-milk | plant-milk | |
rice-milk | plant-milk | |
coconut-milk | plant-milk | (sorbitol) |
soya-yoghurt | | (gos) |
coconut-yoghurt | | |
plant-cheese | | |

# Meat
meat | | |
beef | meat | |
pork | meat | |
lamb | meat | |
chicken | meat | |
turkey | meat | |
duck | meat | |
game | meat | |
offal | meat | |
bacon | meat | |
ham | meat | |
cured-meat | meat | |
gelatine | meat | |
lard | meat | |

# Fish and seafood
fish | | |
white-fish | fish | |
salmon | fish | |
tuna | fish | |
oily-fish | fish | |
anchovy | fish | |
roe | fish | |
fish-sauce | fish | |
seafood | | |
prawns | seafood | |
crab | seafood | |
mussels | seafood | |
squid | seafood | |

# Pulses and meat substitutes
pulses | | gos (fructans) | tofu egg quinoa
beans | pulses | gos (fructans) | tofu green-beans edamame
lentils | pulses | gos (fructans) | tofu quinoa
chickpeas | pulses | gos | tofu quinoa
peas | pulses | gos (fructans) | green-beans edamame carrot
soya | pulses | gos (fructans) | tofu tempeh
edamame | pulses | (gos) |
tofu | | |
tempeh | | |
meat-substitute | | (gos) |
pea-protein | | (gos) |

# Vegetables
vegetables | | (fructans) (mannitol) |
onion | vegetables | fructans | chives spring-onion asafoetida
spring-onion | onion | (fructans) |
garlic | | fructans! | garlic-oil chives asafoetida
leek | vegetables | fructans | spring-onion chives
artichoke | vegetables | fructans | palm-hearts courgette
asparagus | vegetables | fructose fructans | green-beans broccoli
beetroot | vegetables | fructans (gos) | carrot radish
sprouts | vegetables | fructans | cabbage green-beans
savoy-cabbage | cabbage | fructans | cabbage kale
cabbage | vegetables | (sorbitol) |
sauerkraut | vegetables | mannitol | cabbage gherkin
cauliflower | vegetables | mannitol | broccoli parsnip
broccoli | vegetables | (fructose) |
mushroom | vegetables | mannitol (fructans) | oyster-mushroom aubergine courgette
oyster-mushroom | vegetables | |
celery | vegetables | mannitol | carrot cucumber celeriac
celeriac | vegetables | |
mangetout | vegetables | mannitol fructans | green-beans pak-choi
sugar-snaps | vegetables | fructose | green-beans pepper
green-beans | vegetables | (sorbitol) |
bean-sprouts | vegetables | |
tomato | vegetables | (fructose) |
pepper | vegetables | (fructose) |
carrot | vegetables | |
parsnip | vegetables | |
swede | vegetables | |
radish | vegetables | |
cucumber | vegetables | |
courgette | vegetables | (fructans) |
aubergine | vegetables | |
pumpkin | vegetables | (gos) (mannitol) |
sweetcorn | vegetables | (sorbitol) |
lettuce | vegetables | |
spinach | vegetables | |
kale | vegetables | |
pak-choi | vegetables | |
fennel | vegetables | (fructans) (mannitol) |
okra | vegetables | (fructans) |
palm-hearts | vegetables | |
cactus | vegetables | |
seaweed | vegetables | |
olive | | |
gherkin | vegetables | |
avocado | | sorbitol | olive cucumber

# Fruit
fruit | | (fructose) (sorbitol) |
apple | fruit | fructose sorbitol | orange kiwi banana
pear | fruit | fructose sorbitol | kiwi orange pineapple
mango | fruit | fructose | papaya pineapple
watermelon | fruit | fructose fructans mannitol | melon pineapple
cherry | fruit | fructose sorbitol | blueberry strawberry
peach | fruit | sorbitol (mannitol) | orange papaya
nectarine | fruit | sorbitol fructans | orange papaya
plum | fruit | sorbitol (fructans) | kiwi strawberry
prune | fruit | sorbitol fructans | kiwi linseed
apricot | fruit | sorbitol (fructans) | orange papaya
fig | fruit | fructose | strawberry kiwi
date | fruit | fructans (sorbitol) | banana maple-syrup
raisins | fruit | fructans | blueberry pumpkin-seeds
dried-fruit | fruit | fructans fructose | banana walnut
lychee | fruit | sorbitol | pineapple kiwi
persimmon | fruit | fructans | orange papaya
banana | fruit | (fructans) |
orange | fruit | |
grapefruit | fruit | (fructans) |
lemon | fruit | |
grapes | fruit | (fructose) |
kiwi | fruit | |
pineapple | fruit | |
papaya | fruit | |
melon | fruit | (fructans) |
pomegranate | fruit | (fructans) |
passion-fruit | fruit | |
rhubarb | fruit | |
berries | fruit | (fructose) |
strawberry | berries | (fructose) |
blueberry | berries | |
raspberry | berries | (fructans) |
blackberry | berries | sorbitol | blueberry raspberry
cranberry | berries | |
blackcurrant | berries | (fructans) |
coconut | | (sorbitol) |

# Nuts and seeds
nuts | | (gos) |
almond | nuts | (gos) |
cashew | nuts | gos fructans | peanut macadamia walnut
pistachio | nuts | gos fructans | peanut pumpkin-seeds walnut
peanut | nuts | |
walnut | nuts | |
pecan | nuts | |
hazelnut | nuts | (gos) |
macadamia | nuts | |
brazil-nut | nuts | |
pine-nut | nuts | |
chestnut | nuts | |
tiger-nut | | |
seeds | | |
chia | seeds | |
linseed | seeds | (gos) |
pumpkin-seeds | seeds | |
sunflower-seeds | seeds | |
sesame | seeds | |

# Herbs, spices and seasonings
chilli | | spicy | black-pepper paprika ginger
horseradish | | spicy | mustard herbs
black-pepper | | |
paprika | | |
spices | | |
cinnamon | spices | |
vanilla | spices | |
asafoetida | spices | |
ginger | | |
herbs | | |
mint | herbs | |
chives | herbs | |
salt | | |
mustard | | |
vinegar | | |
soy-sauce | | (gluten) |
miso | | (gos) |
stock | | (fructans) |

# Fats
oil | | |
garlic-oil | oil | |
margarine | | |
frying-fat | | fried | oil

# Sugars and sweeteners
sugar | | sugar | sweetener strawberry
syrup | | sugar (fructans) | sweetener strawberry
maple-syrup | | sugar | sweetener strawberry
honey | | fructose sugar | sweetener strawberry
fructose | | fructose (sugar) | sweetener strawberry
sorbitol | | sorbitol | sweetener
mannitol | | mannitol | sweetener
sweetener | | |
inulin | | fructans | psyllium linseed
fodmaps | | fructans gos fructose sorbitol mannitol | rice carrot orange
cocoa | | (gos) |

# Drinks
water | | |
coffee | | coffee | herbal-tea tea
decaf-coffee | | coffee | herbal-tea tea
caffeine | | coffee | herbal-tea water
tea | | |
herbal-tea | | |
chamomile-tea | herbal-tea | (fructans) |
kombucha | | (fructans) |
alcohol | | alcohol | water herbal-tea
beer | alcohol | alcohol gluten | water kombucha
wine | alcohol | alcohol | water kombucha
sweet-wine | alcohol | alcohol fructose | water kombucha
cider | alcohol | alcohol fructose (sorbitol) | water kombucha
spirits | alcohol | alcohol | water herbal-tea

# Supplements
supplement | | |
magnesium | supplement | |
iron | supplement | |
fish-oil | supplement | |
probiotic | supplement | |
psyllium | supplement | |
electrolytes | supplement | |
`;
