// German words that name no food:   what they do | words
//
// en/words.ts explains each kind of line.
//
// Written by a language model from public knowledge; no dietitian has reviewed it. It never calls a food safe for
// coeliac disease or an allergy.
export const WORDS = `
# Spelling
endings | eln>el, ern>er, en>, er>, es>, em>, e>
letters | ae>a, oe>o, ue>u, sauce>sosse
shorthand | &>und, u>und, m>mit
joints | s, n
tails | brot, brötchen, kuchen, torte, suppe, eintopf, salat, soße, saft, wein, bier, käse, quark, milch, joghurt, sahne
tails | butter, mehl, nudeln, kohl, gemüse, kartoffeln, bohnen, beeren, nuss, nüsse, fleisch, wurst, würstchen, schinken
tails | schnitzel, braten, gulasch, steak, lachs, pfanne, auflauf, pizza, toast, müsli, keks, kekse, gebäck, schokolade
tails | pudding, marmelade, honig, zucker, sirup, kaffee, schorle, likör, schnaps, essig, senf, pilze, zwiebeln, knödel
tails | strudel, schwein, bonbons, chips, kompott, püree, brühe, gratin, curry, risotto, waffeln, limonade, roulade
tails | rouladen, klöße, spätzle
leads | Milch, Joghurt, Sahne, Nudeln, Mehl
kinds | Hafer, Soja, Mandel, Kokos, Reis, Mais, Buchweizen

# Little words
and | und, sowie, dazu, danach, dann, bzw, plus
with | mit, auf, aufs, in, im, an, inkl
of | aus, vom, von
without | ohne, kein, keine, keinen, nicht, statt, anstatt, außer
nor | noch, oder
free | frei

# Amounts
little | wenig, bisschen, Schuss, Prise, Spritzer, Hauch, Schluck, Klecks, Bissen
small | klein, halb, paar, mini, viertel
large | groß, viel, doppelt, riesig, extra, reichlich
numbers | zwei>2, drei>3, vier>4, fünf>5, sechs>6, sieben>7, acht>8, zehn>10
weight | g, Gramm, kg, ml, Liter, Prozent, Uhr
measure | x, mal, Scheibe, Stück, Stk, Stückchen, Tasse, Becher, Glas, Gläser, Teller, Schüssel, Schale, Portion
measure | Handvoll, Löffel, EL, TL, Esslöffel, Teelöffel, Dose, Flasche, Packung, Tüte, Tafel, Kugel, Kanne, Tablette
measure | Kapsel, Maß, mittel

# Words that name no food and change none
filler | ein, eine, einen, einem, einer, der, die, das, den, dem, des, ich, wir, mein, meine, habe, hab, hatte, gab, es
filler | war, ist, gegessen, getrunken, zum, zur, zu, bei, beim, für, als, am, um, nach, vor, nur, auch, aber, sehr
filler | etwas, ca, etwa, wieder, heute, gestern, morgens, mittags, abends, Morgen, Mittag, Abend, Nachmittag, Frühstück
filler | Mittagessen, Abendessen, Essen, Mahlzeit, Snack, Imbiss, Vorspeise, Beilage, Gericht, Reste, Kantine, Mensa
filler | Restaurant, Bäcker, Oma, Mama, Mutter, Art, Sorte, Getränk, Drink, Geschmack, Anteil, Kohlensäure, Fett, Zusatz
filler | Ersatz, Alternative, Produkt, Rewe, Edeka, Asiate, Chinese, Grieche, Inder, Italiener
filler | roh, frisch, gekocht, gedünstet, gebacken, geröstet, geräuchert, getrocknet, eingelegt, gefroren, tiefgekühlt
filler | TK, gerieben, gehackt, gemahlen, geschält, püriert, belegt, gemischt, gesalzen, gewürzt, getoastet, pochiert
filler | selbstgemacht, hausgemacht, warm, heiß, kalt, süß, sauer, salzig, herzhaft, knusprig, cremig, weich, hart, reif
filler | trocken, halbtrocken, lieblich, still, natur, pur, bio, fettarm, mager, leicht, normal, ganz, fein, grob, jung
filler | alt, bunt, rot, grün, gelb, weiß, schwarz, braun, dunkel, hell, blau, italienisch, griechisch, türkisch
filler | bayerisch, schwäbisch, französisch, spanisch, lecker
filler | Filet, Brust, Keule, Schenkel, Flügel, Rücken, Lende, Nacken, Bauch, Medaillons, Streifen, Würfel, Spalten
filler | Ringe, Ecken, Stange, Stäbchen, Bällchen, Röllchen, Tasche, Taler, Rolle, Flocken, Keime, Schrot, Stärke
filler | Pulver, Mus, Mark, Brei, Schaum, Paste, Raspel, Schnetzel, Blatt, Blätter, Schote, Knolle, Wurzel, Röschen
filler | Platte, Topf, Mischung, Mix, Füllung, Belag, Kruste, Brat, Back, Koch, Grill, Räucher, Röst, Schmor, Rühr, Voll
filler | Frisch, Tiefkühl, Fertig, Land, Bauern, Haus, Ecke, Grütze, Mantel, gepufft, Müllerin, allem, alles, Type
filler | Blüten, Speise, Happen, Häppchen, Sticks, Scheibchen, Stifte, Schnitzen, Hälfte, Riesen, Kinder, Sommer, Winter
filler | Garten, Feld, Wald, Meer, zart, kernig, gekeimt, geschrotet, gepresst, gezapft, naturtrüb, vollfett, entrahmt
filler | pasteurisiert, gegart, blanchiert, gedörrt, gepökelt, gekörnt, instant, Konserve, Extrakt, Aroma, Konzentrat
filler | unterwegs, daheim, zuhause, Arbeit, Büro, bisher, leider, Kakaoanteil, Vollkorn, Mehrkorn, Körner, Zürcher
filler | Schwarzwälder, Lendchen, Tiroler, weichgekocht, hartgekocht

# Not foods
ordinary | alpen, amerikanern, ausschnitt, bahnen, basel, benedikt, beraten, biergarten, bischoff, blondine, bohlen
ordinary | bohren, braunkohle, briten, brustkrebs, brüssel, burg, burgen, burgenland, böhmen, bühnen, bürgern
ordinary | bürgersteig, champion, checken, donner, einhorn, eiskalt, erben, erklär, feucht, feuchte, fleischer, flucht
ordinary | formale, foster, fracht, frank, freiburg, freiburger, fristen, furcht, fürchte, gehe, geküsst, gelte, geraten
ordinary | geräten, gewusst, gipfel, gucke, haase, hacke, hacken, hafen, hammer, harz, hasse, hater, himmel, hofer
ordinary | holländer, hong, hummel, häfen, kasse, kassel, kessler, kirchen, klasse, knacken, kohle, kollegen, kranker
ordinary | krasse, krater, kreativ, kreise, kämpfen, köhler, küche, lache, lacht, lager, lagers, langes, lech, leiche
ordinary | lieber, limburg, linden, lingen, linien, linken, lutschen, margarete, meet, mekka, melanie, melissa, merken
ordinary | modell, models, mohr, moore, muslim, müller, müllers, nadeln, nasse, nerd, nerds, nettes, nürnberg, parken
ordinary | penner, pfeiffer, pickel, pille, pinsel, plündern, portale, print, prinzen, puff, pure, purer, rahmen, raupe
ordinary | reise, reisen, ries, rinde, robinson, romane, räumen, rückreise, sage, sahen, saiten, salzburg, salzburger
ordinary | sardinien, satte, schaffe, schaufeln, schein, schenken, schicken, schmale, schnapp, schnappt, schnitt
ordinary | schnittstelle, schnittstellen, scholl, schrein, schritte, schweinsteiger, schweiz, schwerin, seelen, seiten
ordinary | sekte, seltenes, spezifisch, spezifische, spezifischen, spinnt, spritzt, staaten, steck, stelle, stellen
ordinary | stoll, stolzen, stute, stühle, stützen, säge, tauben, thalia, thüringen, tom, trauen, tropfen, träumen
ordinary | trüben, täter, täters, töpfe, türkei, vermute, walker, warst, wecken, wecker, weckte, weinen, weingarten
ordinary | weisen, werther, wien, wirst, wächter, wärst, zeige, zerstörte, zucken, äussern
`;
