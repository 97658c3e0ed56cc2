import type { Qualifiers, Terms } from './terms';

/** Only what English lacks. Compounds need no entry where their parts give the right chips. */
export const GERMAN: Terms = [
  [
    ['gluten'],
    `weizen, dinkel, roggen, gerste, grünkern, grieß, graupen, mehl, malz, brot, brötchen, semmel, brezel, breze, laugen,
     knäcke, zwieback, teig, nudel, spätzle, knödel, maultasche, müsli, salzstange, paniert`,
  ],
  [
    ['lactose'],
    'laktose, milch, sahne, rahm, schmand, joghurt, jogurt, topfen, molke, käse, frischkäse, hüttenkäse, weichkäse',
  ],
  [
    ['fodmaps'],
    `zwiebel, knoblauch, lauch, porree, schalotte, artischocke, spargel, blumenkohl, rosenkohl, wirsing, pilz, champignon,
     sellerie, rote bete, rote beete, topinambur, schwarzwurzel, erbse, zuckerschote, zuckererbse, bohne, linse,
     sojamilch, apfel, apfelmus, birne, kirsche, pfirsich, nektarine, pflaume, zwetschge, aprikose, brombeere,
     wassermelone, feige, dattel, rosine, trockenobst, trockenfrüchte, cashewkern, pistazie, sorbit, xylit, kaugummi`,
  ],
  [['alcohol'], 'alkohol, wein, sekt, schnaps, likör, wodka, spirituose'],
  [['coffee'], 'kaffee, koffein, bohnenkaffee, kaffeebohne'],
  [['spicy'], 'scharf, peperoni, meerrettich'],
  [['fried'], 'frittiert, pommes, fritten, bratkartoffel, kartoffelpuffer, reibekuchen, krokette'],
  [
    ['sugar'],
    `zucker, sirup, bonbon, süßigkeit, gummibärchen, weingummi, lakritz, marzipan, limonade, limo, eistee, bitterschokolade,
     zartbitterschokolade, dunkle schokolade, schokolade dunkel`,
  ],
  [['gluten', 'lactose'], 'pfannkuchen, flammkuchen, waffel'],
  [['gluten', 'sugar'], 'kuchen, keks, gebäck, plätzchen'],
  [['gluten', 'lactose', 'sugar'], 'torte'],
  [['lactose', 'sugar'], 'schokolade, schoko, eis, eiscreme, speiseeis, milcheis, vanilleeis, praline, milchreis'],
  [['gluten', 'fried'], 'fischstäbchen'],
  [['gluten', 'fried', 'sugar'], 'krapfen'],
  [['gluten', 'fodmaps'], 'döner'],
  [['fodmaps', 'sugar'], 'honig'],
  [['alcohol', 'gluten'], 'bier, pils, radler'],
  [
    [],
    `wasser, tee, reis, reiswaffel, maiswaffel, mais, hirse, buchweizen, hafer, haferflocken, kartoffel, ei, eier, rührei,
     spiegelei, huhn, hühnchen, hähnchen, pute, rind, schwein, lamm, fleisch, schinken, speck, wurst, leberkäse, fisch,
     lachs, forelle, garnele, salat, spinat, mangold, gurke, tomate, möhre, karotte, pastinake, paprika, brokkoli, kürbis,
     fenchel, kohlrabi, radieschen, schnittlauch, grüne bohne, bohne grün, sojasprosse, olive, ingwer, banane, zitrone,
     traube, weintraube, ananas, honigmelone, granatapfel, erdbeere, himbeere, heidelbeere, blaubeere, mandel, nuss, nüsse,
     kokos, salz, pfeffer, zimt, hartkäse, schnittkäse, bergkäse, emmentaler`,
  ],
];

export const GERMAN_QUALIFIERS: Qualifiers = {
  freeOf: {
    gluten: 'glutenfrei',
    lactose: 'laktosefrei, lactosefrei, milchfrei, pflanzlich',
    alcohol: 'alkoholfrei',
    sugar: 'zuckerfrei, ungesüßt',
  },
  without: 'ohne, kein',
  plants: 'hafer, mandel, soja, reis, kokos, hanf, nuss',
  milky: 'milch, joghurt, sahne, quark',
  flours: 'reis, mais, buchweizen, hirse, linsen, kartoffel, mandel, kokos, glas',
  starchy: 'mehl, nudel, brot, grieß',
  condiments: 'erdnussbutter, marmelade, konfitüre, gelee, senf, essig, öl',
};
