// What two foods mean together, one rule a line:   this food | where | that food | takes away | adds
//
//   foods       Any one of those listed. "fruit*" is fruit or any kind of it, and "*" is any food.
//   where       "before" as in "oat latte" and "leche de avena". "near" is also "latte with oat milk".
//   takes away  Ingredients, with their kinds. "beef?" goes only where it was a guess. "(fruit)" leaves a little.
//   adds        "gravy?" is only usual.
//
// Written by a language model from public knowledge; no dietitian has reviewed it. It never calls a food safe for
// coeliac disease or an allergy.
export const PAIRS = `
# Plants in place of milk
plant-milk* | near | * | milk |
lactose-free-milk | near | * | milk |
plant-cheese | near | * | cheese |
soya-yoghurt coconut-yoghurt | near | * | yoghurt |
water | near | porridge oatmeal hot-chocolate protein-shake semolina-pudding grits | milk |
plant-milk* | before | yoghurt fruit-yoghurt kefir cream ice-cream frozen-yoghurt creamer cheese | dairy |
oats | before | milk coffee iced-coffee latte cortado mocha chai matcha-latte hot-chocolate yoghurt curd-cheese kefir cream ice-cream creamer rice-pudding | oats dairy | oat-milk
soya | before | milk latte cortado mocha chai matcha-latte hot-chocolate milkshake cream ice-cream creamer custard pudding rice-pudding | soya dairy | soya-milk
soya | before | yoghurt fruit-yoghurt kefir curd-cheese | soya dairy | soya-yoghurt
almond | before | milk latte cortado mocha chai matcha-latte yoghurt kefir cream creamer rice-pudding | almond dairy | almond-milk
coconut | before | milk latte cortado mocha chai matcha-latte kefir cream creamer rice-pudding | coconut dairy | coconut-milk
rice | before | milk latte yoghurt cream | rice dairy | rice-milk
soya cashew almond oats | before | cheese cream-cheese | dairy | plant-cheese
cashew | before | latte yoghurt kefir cream ice-cream | dairy |
soya peas | before | protein-powder protein-shake | whey |

# Other flours in place of wheat
rice maize buckwheat quinoa millet lentils chickpeas konjac edamame | before | pasta noodles flour crackers crispbread tortilla wrap cereal wholegrain couscous | wheat rye |
sweetcorn | before | pasta flour crackers tortilla wrap cereal | wheat sweetcorn | maize
oats almond coconut potato tapioca cassava soya | before | flour | wheat |
rice buckwheat millet lentils | before | bread semolina | wheat |
almond coconut | before | crackers tortilla wrap | wheat |
gluten-free-flour | near | * | wheat |
gluten-free-bread | near | bread toast roll sandwich blt club-sandwich pbj cheese-on-toast beans-on-toast avocado-toast french-toast burger cheeseburger hot-dog | wheat |
rice-noodles konjac courgette rice potato | near | bolognese carbonara arrabbiata | wheat? |
rice-noodles konjac | near | ramen chow-mein noodle-soup stir-fry | wheat |
buckwheat | before | pancakes | wheat |
lettuce | before | wrap | wheat |
cauliflower | before | pizza-base | wheat |
spelt rye | before | bread toast roll sourdough flour pasta noodles crackers crispbread wholegrain biscuits | wheat |
oats | before | wholegrain | wheat |
corn-tortilla | near | tacos quesadilla enchiladas fajitas | wheat |

# One meat in place of another
beef pork lamb chicken turkey duck game offal fish* seafood* tofu tempeh meat-substitute | before | * | beef? pork? lamb? chicken? |
beef pork lamb chicken turkey duck game fish* seafood* tofu tempeh meat-substitute | near | tikka-masala tagine thai-basil kung-pao katsu fajitas enchiladas doner pho | beef? pork? lamb? chicken? |
pork lamb chicken turkey duck game ham fish* tofu cauliflower | before | steak | beef |
chicken turkey beef | before | bacon ham | bacon ham |
vegetables beans lentils chickpeas halloumi falafel | before | * | meat? |
vegetables soya | before | sausage bratwurst frankfurter nuggets meatballs mince patty schnitzel bacon | meat vegetables | meat-substitute
cheese* spinach mushroom potato | before | empanada pasty enchiladas tamales filled-pasta | meat? |
turkey chicken game | before | chilli | | beans? onion? garlic? tomato?

# Sweet or savoury
fruit* chocolate nuts* custard cream | before | pie | onion | sugar
pumpkin sweet-potato | near | pie | onion | sugar milk? egg?
meat* steak sausage mince | before | pie | sugar | gravy?
fruit* | before | crisps chips | potato onion |
vegetables* plantain lentils halloumi | before | crisps chips wedges | potato |
vegetables* | before | mashed-potato | potato |
fruit* | before | salad | vegetables? |
rice pasta couscous quinoa noodles lentils chickpeas beetroot carrot | before | salad | lettuce? |
fruit* chocolate vanilla caramel | before | sauce | onion garlic oil tomato wheat | (sugar)
fruit* vanilla | before | yoghurt | (fruit) | sugar?
fruit* chocolate | before | dumplings | meat onion garlic | sugar
horseradish mustard mint hollandaise mayonnaise custard butter lemon | before | sauce | onion garlic tomato wheat |

# Ways of cooking that bring more with them
seasoned | near | meat beef pork lamb chicken turkey duck game offal cured-meat sausage steak mince fish* seafood* tofu pulses* rice noodles vegetables potato cabbage | | onion? garlic?
coating | near | meat* steak fish* seafood* vegetables* cheese* | | wheat?
stuffed | near | meat beef pork lamb chicken turkey fish* seafood* mushroom tomato courgette aubergine pumpkin artichoke | | onion? breadcrumbs?
meat* mince fish* seafood* | before | dumplings | | onion? garlic?
pulses* fish* seafood* rice couscous quinoa broccoli beetroot | before | salad | | onion? dressing?
meat* fish* seafood* vegetables* | before | stock | | onion?
frying-fat | near | fish white-fish prawns squid mussels chicken | | wheat?

# Named after a flavour
fruit* | before | jam vinegar oil tea herbal-tea iced-tea water diet-drink soft-drink cola squash sports-drink energy-drink syrup sweets chewing-gum jelly spirits liqueur beer cider kombucha dressing fruit-yoghurt ice-cream | (fruit) |
vegetables* nuts* seeds* avocado soya | before | oil vinegar stock broth jam chutney | (vegetables) (nuts) (avocado) (soya) |
meat* fish* | before | stock broth gravy crisps | (meat) (fish) |
decaf-coffee | near | tea milky-tea chai iced-tea cola diet-cola | decaf-coffee caffeine |
decaf-coffee | near | * | coffee |
garlic | before | oil | garlic | garlic-oil
coffee | before | cake ice-cream biscuits sweets | (coffee) |
beer wine spirits cider | before | sauce gravy cake stew pie meat-pie risotto ice-cream | (alcohol) |
`;
