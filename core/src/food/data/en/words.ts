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
leads | rice, chicken, squash
kinds | oat, soy, soya, almond, coconut, rice, corn, cashew, hemp, pea, buckwheat, chickpea, lentil, quinoa, potato
kinds | peanut, chocolate, almond milk, coconut milk, soy milk, brown rice, fried, spaghetti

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
filler | wholegrain, wholemeal, multigrain, granary, grain, deli, dunkers, prime, supreme, shapes, crinkle, pasteurised
filler | pasteurized, UHT, sterilised, homogenised, granules, block, reduced fat, half fat, serve, day, hot water bottle
filler | infusion

# Not foods
ordinary | aftershave, alden, alien, allen, ample, animate, apply, aquarius, aryan, aspen, avail, badgers, baltic
ordinary | baltimore, bankers, banners, bans, barely, barkley, barn, barney, baron, basque, baton, battery, beads, beams
ordinary | beats, berger, berlin, better, bikini, bikinis, billy, birdie, bitty, blind, bling, blink, blitz, blonde
ordinary | boomer, booth, bowler, brad, branson, braves, break, breaking, bred, breed, breeding, brodie, browne, bruh
ordinary | bugger, burley, burner, buster, butler, butt, butts, caddy, cages, calling, calms, campers, candid, candidate
ordinary | candidates, capote, cares, caress, caring, carney, carpe, carried, carry, carve, carving, cases, caves
ordinary | celebrate, celebrates, chairs, champion, chaps, chart, check, cheery, chess, child, chill, chills, chime
ordinary | chimps, chloe, chord, chucky, churches, cindy, cities, claims, cliff, clips, cluck, coal, colin, collage
ordinary | collars, colonies, colors, comet, compete, complain, compose, compute, conserved, cooke, cooks, cooley, corny
ordinary | costing, crack, cracking, crane, created, creating, creative, creep, crept, crest, crete, crewe, crews, crime
ordinary | crises, crisis, crud, curling, current, currents, curvy, daily, daisy, diary, dipping, dorian, drilling
ordinary | dropping, dumping, entering, fantasize, fired, fires, firewall, fischer, fleur, flies, flips, floor, fond
ordinary | founder, frances, francs, frankfurt, freddy, freed, freshwater, friedrich, friend, fronted, frosty, gaelic
ordinary | garry, gazette, grace, graces, grade, grades, grady, grandeur, granite, graph, graphs, grate, grating, grave
ordinary | graves, graze, grease, greets, gripe, groundwater, grouped, hack, hacker, hamburg, hearing, homey, honky
ordinary | hooey, hotspot, insulin, justice, justices, karachi, kern, knack, kumar, larger, laser, lassie, later, lavish
ordinary | layouts, lever, lilly, limelight, limestone, linda, liner, lived, liven, livery, livestock, lowly, luger
ordinary | lyon, madeline, maggie, magnets, magnus, maniac, manners, manty, marcello, mardi, marlon, martins, massa
ordinary | match, mate, mateo, mates, matte, mentoring, mentors, merlin, meta, militias, minds, mines, mitts, model
ordinary | models, modules, mormon, morrow, morton, mouse, mueller, name, names, nuthouse, nutshell, oliver, orion
ordinary | overlay, padding, paisley, pantry, panty, papa, parking, pasha, pastime, patsy, patti, pawns, pay, pays
ordinary | peaking, peasant, peeper, pence, penn, penned, penny, petty, phillies, piazza, pigtails, piranha, pleasant
ordinary | plunder, poncho, pools, poppy, porte, poster, potter, potty, pouting, preserved, print, printed, printer
ordinary | provincial, putty, quincy, quitter, racket, raja, rape, rapes, rebels, reddish, reels, reveals, rocked
ordinary | rocker, rube, rumours, salah, salman, salon, saloon, salud, sapphire, saucer, scenes, scottie, scout
ordinary | scrabble, seedlings, seeks, seems, sellers, sends, sheds, sheets, shelters, ships, shout, shuffle, sicker
ordinary | sidebar, skies, skilled, slide, slides, slips, slopes, smacks, snapped, sneak, snout, space, spaced, spaces
ordinary | speak, speeds, spider, spike, spiked, spikes, spinal, spine, spire, spite, spout, sprinkled, sprinkler
ordinary | sprinklers, squish, staffing, stallion, stead, steal, steam, stevie, stickers, stories, streak, strut
ordinary | sublime, surgeon, sway, sweats, sweeps, sweetwater, syllabus, tamara, teahouse, tearing, toaster, topic
ordinary | tortsarah, toxic, trivia, tryout, twinkle, vampires, visceral, vitality, wager, waiter, waiting, walter
ordinary | walters, warp, washer, watery, weathers, wedgie, whining, whipper, wholesale, winds, winner, writing
`;
