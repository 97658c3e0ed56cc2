// What a food test can name, one a line:   to test | food | measure | three rising portions
//
// The first line of a component is the usual choice, and the others are for people who avoid it. The middle portion
// is an ordinary one. Alcohol has no line, since it is never tested.
//
// Written by a language model from public knowledge; no dietitian has reviewed it. It never calls a food safe for
// coeliac disease or an allergy.
export const PORTIONS = `
# Components
lactose | milk | glass | 0.5 1 1.5
lactose | yoghurt | pot | 0.5 1 2
fructose | honey | teaspoon | 2 4 6
fructose | mango | whole | 0.25 0.5 1
sorbitol | blackberry | whole | 3 5 10
sorbitol | avocado | whole | 0.25 0.5 1
mannitol | mushroom | cup | 0.25 0.5 1
mannitol | cauliflower | cup | 0.25 0.5 1
gos | chickpeas | tablespoon | 3 6 9
gos | beans | tablespoon | 2 4 8
fructans | onion | whole | 0.125 0.25 0.5
fructans | garlic | clove | 0.25 0.5 1
fructans | bread | slice | 1 2 3
gluten | bread | slice | 1 2 3
gluten | pasta | cup | 0.5 1 1.5
coffee | coffee | cup | 0.5 1 2
spicy | chilli | whole | 0.25 0.5 1
fried | chips | handful | 1 2 3
sugar | sweets | handful | 0.5 1 2

# Ingredients. One that is the food of a line above needs none here.
wheat | bread | slice | 1 2 3
wheat | pasta | cup | 0.5 1 1.5
rye | rye-bread | slice | 1 2 3
barley | barley | cup | 0.25 0.5 1
oats | oats | tablespoon | 3 5 8
rice | rice | cup | 0.5 1 1.5
maize | maize | cup | 0.5 1 1.5
potato | potato | whole | 0.5 1 2
sweet-potato | sweet-potato | cup | 0.5 1 1.5
dairy | milk | glass | 0.5 1 1.5
cream | cream | tablespoon | 2 4 6
sour-cream | sour-cream | tablespoon | 2 4 6
butter | butter | teaspoon | 1 2 4
cheese | cheese | slice | 1 2 3
hard-cheese | hard-cheese | slice | 1 2 3
cream-cheese | cream-cheese | tablespoon | 2 3 4
curd-cheese | curd-cheese | tablespoon | 2 4 8
egg | egg | whole | 1 2 3
oat-milk | oat-milk | glass | 0.5 1 1.5
soya-milk | soya-milk | glass | 0.5 1 1.5
beef | beef | gram | 60 120 180
pork | pork | gram | 60 120 180
chicken | chicken | gram | 60 120 180
fish | fish | gram | 60 120 180
prawns | prawns | gram | 50 100 150
pulses | chickpeas | tablespoon | 3 6 9
lentils | lentils | tablespoon | 3 6 9
peas | peas | tablespoon | 2 4 6
soya | soya-milk | glass | 0.5 1 1.5
tofu | tofu | gram | 60 120 180
leek | leek | whole | 0.25 0.5 1
asparagus | asparagus | whole | 2 4 6
beetroot | beetroot | slice | 2 4 8
sprouts | sprouts | whole | 3 5 8
cabbage | cabbage | cup | 0.5 1 1.5
broccoli | broccoli | cup | 0.5 1 1.5
celery | celery | whole | 0.5 1 2
tomato | tomato | whole | 0.5 1 2
pepper | pepper | whole | 0.25 0.5 1
carrot | carrot | whole | 0.5 1 2
cucumber | cucumber | cup | 0.5 1 1.5
lettuce | lettuce | handful | 1 2 3
spinach | spinach | handful | 1 2 3
sweetcorn | sweetcorn | tablespoon | 2 4 6
apple | apple | whole | 0.5 1 1.5
pear | pear | whole | 0.5 1 1.5
peach | peach | whole | 0.5 1 2
cherry | cherry | whole | 4 8 12
watermelon | watermelon | slice | 0.5 1 2
banana | banana | whole | 0.5 1 2
orange | orange | whole | 0.5 1 2
grapes | grapes | handful | 0.5 1 2
strawberry | strawberry | whole | 4 8 12
raisins | raisins | tablespoon | 1 2 3
nuts | nuts | handful | 0.5 1 1.5
cashew | cashew | whole | 10 15 20
almond | almond | whole | 10 15 20
peanut | peanut | handful | 0.5 1 1.5
cocoa | cocoa | teaspoon | 2 4 6
tea | tea | cup | 1 2 3
frying-fat | chips | handful | 1 2 3
`;
