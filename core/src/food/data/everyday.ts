// The foods that are suggested first, the commonest at the top.
//
// Written by a language model from public knowledge; no dietitian has reviewed it. It never calls a food safe for
// coeliac disease or an allergy.
export const EVERYDAY = `
coffee tea water toast bread egg chicken rice pasta salad sandwich banana apple cheese milk yoghurt porridge cereal
soup pizza potato latte chips crisps chocolate biscuits beer wine curry burger salmon tuna beef pork bacon sausage
ham fish tomato onion garlic broccoli carrot avocado mushroom beans peas spinach orange strawberry blueberry grapes
nuts peanut butter jam honey cake ice-cream scrambled-eggs omelette bolognese lasagne stir-fry noodles wrap bagel roll
croissant granola muesli oats oat-milk smoothie orange-juice cola hummus crackers steak tacos burrito sushi pancakes
mashed-potato vegetables fruit protein-shake protein-bar lentils tofu prawns cucumber pepper lettuce sweet-potato
tikka-masala
`;
