// English words that name no food:   what they do | words
//
//   endings    Plurals and other endings, and what each becomes. The first that fits is used.
//   letters    Other ways to write the same letters.
//   shorthand  Stands for another word, inside names too.
//   omitted    May be left out of a name.
//   joints     May stand between the parts of a compound.
//   tails      A long word that ends in one of these is that food, whatever it begins with.
//   leads      With a comma and then one of the kinds, these are one food and no list: "Milk, oat".
//   and, with  Between two dishes.            of       Inside one: "leche de avena".
//   without    The next food was left out.    nor      So was this one.          free  So was the one before.
//   little     Too little to matter.          small, large, numbers, weight, measure: other amounts.
//   filler     Passed over.
//   ordinary   Not foods, though they could be taken for a food's plural, compound or typo.
//
// Written by a language model from public knowledge; no dietitian has reviewed it. It never calls a food safe for
// coeliac disease or an allergy.
export const WORDS = `
# Spelling
endings | ies>i, ie>i, y>i, oes>o, oe>o, ches>ch, che>ch, shes>sh, sses>ss, ss>ss, xes>x, s>
shorthand | &>and, n>and, nd>and, w>with, choc>chocolate, choco>chocolate, choccy>chocolate, yogurt>yoghurt
shorthand | omelet>omelette, soy>soya, chk>chicken
leads | milk, yoghurt, kefir, cream, ice cream, cheese, latte, coffee creamer, pasta, spaghetti, noodles, flour
leads | tortilla, crackers, cereal, bran, sauce, oil, butter, soy milk, almond milk, oat milk, rice milk, coconut milk
kinds | oat, soy, soya, almond, coconut, rice, corn, cashew, hemp, pea, buckwheat, chickpea, lentil, quinoa, potato
kinds | peanut, garlic, chocolate, almond milk, coconut milk, soy milk, brown rice

# Little words
and | and, plus, then, also, followed by, after, before
with | with, w/, on, in, over, inside, topped with, served with, made with, filled with, containing, including, incl
with | inc, side of
of | of, from, made of, made from
without | no, not, without, w/o, wo, minus, hold the, excluding, except, instead of, skipped, didn't have, didn't eat
without | never, avoided, other than, free of, sans
nor | nor, or, and/or
free | free

# Amounts
little | little, bit, splash, dash, pinch, drop, sprinkle, sprinkling, drizzle, touch, hint, trace, tiny, sip, bite of
little | taste of, smidge, mouthful, squeeze, nibble
small | small, half, mini, sm, sml, quarter, few, kids, junior, miniature, fun size, tall
large | large, big, huge, lots, lot, loads, double, triple, extra, lg, lrg, massive, giant, jumbo, xl, too much
large | too many, grande, venti, seconds
numbers | one>1, two>2, three>3, four>4, five>5, six>6, seven>7, eight>8, nine>9, ten>10, couple>2, dozen>12
weight | g, gr, gram, kg, mg, mcg, iu, ml, cl, l, litre, liter, oz, ounce, fl, lb, pound, %, pct, percent, kcal, cal
weight | calories, inch, cm, am, pm
measure | x, slice, piece, pc, pcs, cup, mug, glass, bowl, plate, portion, serving, helping, handful, spoon, spoonful
measure | tbsp, tbs, tsp, tablespoon, teaspoon, scoop, can, tin, bottle, pint, shot, pack, packet, pkt, bag, box, tub
measure | pot, jar, carton, square, chunk, stick, sachet, dollop, knob, clove, punnet, bunch, tablet, capsule, pill
measure | medium, regular

# Words that name no food and change none
filler | a, an, the, some, any, my, our, his, her, their, your, i, we, me, he, she, they, it, its, this, that, these
filler | those, is, was, were, are, be, been, had, have, has, having, ate, eat, eaten, eating, drank, drink, drinks
filler | drinking, got, get, did, do, went, made, make, to, at, for, by, as, up, out, off, but, so, too, very, just
filler | only, about, around, approx, again, more, less, other, another, each, all, both, same, usual, like, maybe
filler | probably, think, really, quite, bought, ordered, shared, tried, grabbed, per, etc, no fat, no bake, not eaten
filler | fat free, free range, no skin, no added fat, no added salt
filler | breakfast, brekkie, brunch, lunch, dinner, supper, snack, meal, food, dish, starter, main, course, side, today
filler | yesterday, tonight, morning, afternoon, evening, night, late, early, home, work, office, restaurant, cafe
filler | canteen, cafeteria, pub, school, party, takeaway, takeout, take away, delivery, leftover, left over, homemade
filler | home made, shop, store, mum, mom, dad, nan, nana, gran, grandma, packed, buffet, picnic, platter, combo
filler | special, recipe, style, type, kind, brand, flavour, flavor, flavoured, flavored, variety, assorted, mix, mixed
filler | blend, medley, selection, base, based, topping, filling, filled, topped, covered, dipped, added, served
filler | prepared, used
filler | raw, fresh, frozen, tinned, canned, jarred, bottled, dried, dry, dehydrated, instant, cooked, uncooked, boiled
filler | hard boiled, soft boiled, poached, roast, roasted, toasted, chargrilled, chargrill, grill, griddled, charred
filler | seared, simmered, slow, slow cooked, smoked, smoke, smoky, smokey, cured, pickled, fermented, microwave
filler | microwaved, heated, reheated, warm, hot, cold, iced, chilled, mashed, smashed, pureed, puree, crushed, chopped
filler | diced, sliced, grated, shredded, minced, ground, pulled, whipped, melted, blended, peeled, cut, rolled, puffed
filler | popped, flaked, sprouted, soaked, drained, squeezed, pressed, brewed, reconstituted, concentrate, powdered
filler | powder, paste, extract, liquid, ready, ready to eat, ready to heat, ready to drink, quick, easy, loaded, sticky
filler | crisp, crispy, crunchy, crunch, smooth, chunky, soft, hard, firm, silken, thick, thin, ripe, unripe, rare
filler | well done, runny, tender, fluffy, juicy, stale, burnt, wilted, dressed, seasoned, salted, unsalted, salty
filler | savoury, savory, sweet, sour, bitter, tangy, zesty, rich, strong, weak, mature, aged, sharp, still, sparkling
filler | fizzy, carbonated, draft, draught, craft, neat
filler | plain, natural, organic, pure, whole, full, full fat, low, low fat, lowfat, nonfat, non fat, reduced, high
filler | high protein, fat, fatty, lean, light, lite, skinny, skim, skimmed, semi, healthy, original, classic
filler | traditional, standard, normal, simple, basic, fancy, deluxe, premium, finest, best, good, nice, real, new, old
filler | baby, young, wild, farmed, grass fed, live, fortified, enriched, sodium, fibre, fiber, carb, energy, boneless
filler | skinless, bone, skin, peel, rind, seedless, pitted, shelled, shell, crust, deep, deep dish, pan, top, open
filler | long, short, round, flat, single, multi, super, king, size, sized, ns, nfs, form, method, cooking, commercial
filler | packaged, imitation, substitute, alternative, beverage, product, includes, solids, part, separable, trimmed
filler | meat only
filler | red, green, yellow, white, black, brown, dark, golden, purple, pink, blue, English, Irish, Scottish, Welsh
filler | British, American, French, German, Greek, Turkish, Brazilian, Japanese, Polish, Russian, Swedish, Belgian
filler | Dutch, Atlantic, Pacific, Southern, New York, country, farmhouse, garden, house, street, spring, summer, winter
filler | tropical, Christmas, birthday
filler | fillet, filet, breast, thigh, leg, loin, tenderloin, shoulder, shank, belly, chop, rack, joint, neck, tail
filler | feet, hearts, leaf, leaves, root, stalk, stem, floret, spear, tip, shoot, pod, kernel, husk, zest, pulp, flakes
filler | strips, cubes, rings, balls, bite, bites, fingers, pieces, halves, segments, clusters, puffs, pops, thins
filler | twists, links, spread, spray, cone, layer, pocket, nest, boat, stack
filler | Tesco, Sainsbury's, Asda, Morrisons, Waitrose, Aldi, Lidl, M&S, Co-op, Costco, Kirkland, Walmart, Trader Joe's
filler | Whole Foods, Kroger, Pret, Panera, Wagamama, Heinz, Kellogg's, Nestlé, Kraft, Campbell's, Birds Eye, McVitie's
filler | Jacob's, Nabisco, General Mills, Hormel, Tyson, Oscar Mayer, Silk, Arla, Dole, Knorr, Uncle Ben's, Old El Paso
filler | Barilla, Pillsbury, Myprotein, HelloFresh, Gousto, made up, cutlet, average, retail, undiluted, diluted
filler | concentrated, unflavored, unflavoured, individual, crusty, flaky, shortcrust, parboiled, polished, sifted
filler | refrigerated, freshly, lightly, pre, hand, stone, sourced, local, seasonal, sprouting, tenderised, pounded
filler | everything, dirty, treat, caps, vintage, extra virgin, cold pressed, shaved, julienne, spiralised, spiralized
filler | blanched, caramelised, caramelized, sauced, tossed, drizzled, layered, wrapped, skewered, marbled
filler | double cooked, triple cooked, thin cut, thick cut, bone in, dark meat, light meat, bottom, flank, quarters
filler | value, family, fun, share, sharing, bitesize, snack size, to go, drive thru, vending, machine, station, airport
filler | plane, hotel, hospital, lunchbox, nothing, else, as well, mainly, mostly, bits, stuff, things, various

# Not foods
ordinary | aftershave, alden, alien, allen, ample, animate, apply, aquarius, aryan, aspen, badgers, baltic, baltimore
ordinary | bankers, banners, barely, barkley, barn, baron, basque, baton, battery, beads, beams, beats, berger, berlin
ordinary | better, bikini, bikinis, billy, birdie, bitty, blind, bling, blink, blitz, blonde, boomer, booth, bowler
ordinary | branson, braves, break, breaking, breed, breeding, brodie, browne, bruh, bugger, burley, burner, buster
ordinary | butler, butt, butts, caddy, cages, calling, calms, campers, candid, candidate, candidates, cares, caress
ordinary | caring, carney, carpe, carried, carry, carve, carving, cases, caves, celebrate, celebrates, chaps, chart
ordinary | check, cheery, chess, child, chill, chills, chime, chimps, chloe, chord, chucky, cindy, cities, claims, cliff
ordinary | clips, cluck, coal, colin, collage, collars, colors, comet, compete, complain, compose, compute, conserved
ordinary | cooke, cooks, cooley, corny, costing, crack, cracking, crane, created, creating, creative, creep, crept
ordinary | crest, crete, crewe, crews, crime, crises, crisis, crud, curling, current, currents, curvy, daily, daisy
ordinary | diary, dipping, dorian, drilling, dropping, dumping, entering, fantasize, fired, fires, fischer, fleur, flies
ordinary | flips, floor, fond, founder, frances, francs, frankfurt, freddy, freed, freshwater, friedrich, friend
ordinary | fronted, frosty, gaelic, garry, gazette, grace, graces, grade, grades, grady, granite, graph, graphs, grate
ordinary | grating, grave, graves, graze, grease, greets, gripe, groundwater, grouped, hack, hacker, hamburg, hearing
ordinary | homey, honky, hooey, hotspot, hummer, insulin, justice, justices, karachi, kern, knack, kumar, larger, laser
ordinary | lassie, later, lavish, layouts, lever, limelight, limo, linda, liner, lived, liven, livery, livestock, luger
ordinary | lyon, madeline, maggie, magnets, magnus, maniac, manners, manty, martins, massa, match, mate, mateo, mates
ordinary | matte, mentoring, mentors, meta, modules, morrow, mouse, mueller, name, names, nuthouse, nutshell, oliver
ordinary | orion, overlay, padding, paisley, pantry, panty, papa, pasha, pastime, patsy, patti, pawns, pay, pays
ordinary | peaking, peasant, peeper, pence, penned, penny, petty, piazza, pigtails, pleasant, plunder, pools, poppy
ordinary | porte, poster, potter, potty, pouting, preserved, provincial, putty, quincy, quitter, racket, rape, rapes
ordinary | rocked, rocker, rube, rumours, salah, salman, salon, saloon, salud, sapphire, saucer, scenes, scottie, scout
ordinary | scrabble, seeks, seems, sends, sheds, sheets, shout, shuffle, skilled, slide, slides, smacks, snapped, sneak
ordinary | snout, space, spaced, spaces, speak, speeds, spider, spike, spiked, spikes, spine, spire, spite, spout
ordinary | sprinkled, sprinkler, sprinklers, squish, staffing, stallion, stead, steal, steam, stevie, stickers, stories
ordinary | streak, strut, sublime, sweats, sweeps, sweetwater, syllabus, tamara, teahouse, tearing, toaster, topic, tort
ordinary | toxic, trivia, tryout, twinkle, wager, waiter, waiting, walter, walters, warp, watery, weathers, whining
ordinary | whipper, wholesale, winds, winner, writing
`;
