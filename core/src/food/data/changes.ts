// Words that change a dish, one a line:   id | same as leaving out | components taken away | ingredients replaced
//
// "milk>plant-milk" replaces milk, and every kind of it; "egg>" takes it out. The first replacement that fits is used.
//
// Written by a language model from public knowledge; no dietitian has reviewed it. It never calls a food safe for
// coeliac disease or an allergy.
export const CHANGES = `
gluten-free | gluten | gluten | wheat>gluten-free-flour spelt>gluten-free-flour rye>gluten-free-flour barley> malt>
wheat-free | wheat | | wheat>gluten-free-flour
lactose-free | lactose | lactose | milk>lactose-free-milk
dairy-free | dairy | lactose | cheese>plant-cheese butter>margarine whey>pea-protein dairy>plant-milk
vegan | | lactose | cheese>plant-cheese butter>margarine whey>pea-protein dairy>plant-milk gelatine> lard> meat>meat-substitute fish-sauce> fish>meat-substitute seafood> egg> honey>
vegetarian | | | gelatine> lard> meat>meat-substitute fish-sauce> fish>meat-substitute seafood>
low-fodmap | fodmaps | lactose fructans gos fructose sorbitol mannitol | milk>lactose-free-milk onion> garlic>
alcohol-free | alcohol | alcohol | spirits>water
caffeine-free | caffeine | coffee | caffeine> coffee>decaf-coffee
sugar-free | sugar | sugar | sugar>sweetener syrup>sweetener fructose>
unsweetened | | sugar | sugar> fructose> sweetener>
low-carb | | sugar | wheat>gluten-free-flour sugar>sweetener
no-bread | | | wheat>
mild | | spicy |
not-fried | | | frying-fat>oil
`;
