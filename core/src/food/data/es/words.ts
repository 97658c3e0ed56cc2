// Spanish words that name no food:   what they do | words
//
// en/words.ts explains each kind of line.
//
// Written by a language model from public knowledge; no dietitian has reviewed it. It never calls a food safe for
// coeliac disease or an allergy.
export const WORDS = `
# Spelling
endings | ces>z, es>, e>, s>
shorthand | &>y, c>con
omitted | de
leads | leche, yogur, pasta, fideos, harina, tortilla
kinds | soja, soya, almendra, coco, arroz, maíz, de avena, de soja, de almendras, de arroz, de maíz

# Little words
and | y, e, más, luego, después
with | con, c/, en, sobre, acompañado de, acompañada de, relleno de, rellena de, rellenos de, rellenas de
of | de, del
without | sin, s/, no, nada de, libre de, en vez de, en lugar de, excepto
nor | ni, o

# Amounts
little | poco, poca, poquito, chorrito, chorro, pizca, toque, gota, sorbo, bocado
small | pequeño, pequeña, medio, media, mini, chico, chica, cuarto
large | grande, mucho, mucha, doble, enorme, extra, bastante
numbers | uno>1, dos>2, tres>3, cuatro>4, cinco>5, seis>6, siete>7, ocho>8, diez>10, par>2
weight | g, gr, gramos, kg, ml, litro, por ciento
measure | x, rebanada, loncha, rodaja, trozo, pedazo, pieza, taza, tazón, vaso, copa, plato, bol, cuenco, ración
measure | porción, puñado, cucharada, cucharadita, lata, botella, jarra, paquete, bolsa, onza, bola, tapa, unidad
measure | pastilla, cápsula, mediano, mediana

# Words that name no food and change none
filler | el, la, los, las, lo, un, una, unos, unas, mi, mis, su, yo, me, he, ha, se, que, a, al, por, para, pero, muy
filler | solo, algo, otro, otra, también, comí, comido, tomé, tomado, bebí, cené, desayuné, almorcé, hoy, ayer, mañana
filler | tarde, noche, desayuno, almuerzo, comida, merienda, cena, aperitivo, entrante, primero, segundo, menú, día
filler | guarnición, sobras, casa, trabajo, bar, restaurante, abuela, mamá, madre, estilo, tipo, sabor, bebida
filler | Mercadona, Hacendado
filler | crudo, cruda, fresco, fresca, cocida, hervido, hervida, asado, asada, ahumado, ahumada, seco, seca, congelado
filler | congelada, rallado, rallada, picado, picada, molido, molida, troceado, triturado, machacado, relleno, rellena
filler | tostado, casero, casera, natural, integral, entero, entera, desnatado, desnatada, descremado, descremada
filler | semidesnatada, ligero, ligera, caliente, frío, fría, dulce, salado, salada, amargo, suave, tierno, tierna
filler | maduro, madura, curado, crujiente, variado, variada, mixto, mixta, completo, aliñado, aliñada, exprimido
filler | conserva, polvo, parrilla, brasa, plancha, horno, sartén, olla, rojo, roja, verde, blanco, blanca, negro, negra
filler | amarillo, amarilla, moreno, ibérico, ibérica, español, española, italiano, italiana, gallego, gallega, griego
filler | griega, chino, china, valenciana, vasca, andaluz, deshebrado, deshebrada, desmenuzado, virgen, vegetal
filler | filetes de, filete de, muslo, pierna, paletilla, lomo de, lomos de, tiras, dados, copos, hojas, brotes, palitos
filler | barra, tabla, surtido, mezcla, light, bio, ecológico, ecológica, pelado, pelada, laminado, escaldado, pochado
filler | pochada, confitado, confitada, escabechado, braseado, templado, fina, grueso, jugoso, rico, rica, típico
filler | tradicional, especial, normal, sencillo, campero, campera, serrano, serrana, norteño, andaluza, madrileña
filler | madrileño, catalana, asturiana, canario, cubano, cubana, peruano, argentino, colombiano, venezolano, chileno
filler | francés, francesa, inglés, ruso, rusa, flor, piel, grasa

# Not foods
ordinary | acepte, aguascalientes, ahí, ajena, aletas, americana, anchas, anchos, anotó, antojo, apagado, arena
ordinary | arequipa, atroz, bajón, balcón, balón, barata, barriga, barros, bañado, bello, benedicto, boletas, boletos
ordinary | bolo, bolsillo, bolso, broche, burros, caballo, cabral, cacho, caido, cajita, calabozo, calado, callas
ordinary | calles, calvo, camino, caminó, canalla, cancela, cancha, candela, captado, carmelo, carnet, carrito, casaron
ordinary | castillos, caudillo, caído, cerco, cerda, cerro, cerró, certeza, chapman, checa, claros, cocina, cogido
ordinary | colinas, comieron, comporta, concejo, configura, consejo, consume, contado, cordial, corrales, cortando
ordinary | cortina, cosmopolita, costado, creas, creativa, creces, credo, crees, creia, creía, creías, cuela, cuervo
ordinary | curro, cálido, códice, códigos, diablo, diablos, digestivo, dominó, donna, ente, enteraron, especies, expresa
ordinary | exprese, financiar, financiera, financiero, franceses, frank, fritz, grabada, guaraní, guayana, guinea, guiño
ordinary | hablas, habrás, habías, hadas, hagas, hallaba, hallada, haria, harás, haría, harían, hayas, hueco, huecos
ordinary | hueso, huesos, inclina, insulina, jabón, japon, japón, jardinero, jardinería, jason, judas, judíos, lecho
ordinary | limitó, machado, macro, magno, manejar, manta, manzano, maratón, marchado, marchan, marrón, matar, mauro
ordinary | mental, mente, menuda, monta, morro, morón, naranjo, olivares, olivia, olivo, olivos, pagas, palas, palma
ordinary | papal, papito, paraguay, paraguaya, pararon, parque, pasan, pasar, pasaron, pasea, pases, pasto, pastos
ordinary | patada, patadas, patas, pauta, pecado, perra, perras, pesadilla, pesado, pesas, pescador, pescadores, pide
ordinary | pides, pillo, pincha, pinos, pinza, pisos, pista, pistas, plantado, plata, platino, poblado, porque, porqué
ordinary | porro, posta, puesto, quedo, quedó, quejo, quejó, quemada, quemó, quince, quiso, rabino, realice, rebaño
ordinary | resuelto, resueltos, revuelo, rincones, rinde, rinden, robinson, salas, salga, salgado, salia, salmo, salmos
ordinary | salomón, salta, salva, salvador, salvando, salía, sectas, sepas, serás, señas, sobrepasa, soy, tanta, tanto
ordinary | tarda, tarea, tarragona, tercera, ternura, tinta, tinte, tiraron, tobillo, tolera, tom, tomarte, tomaste
ordinary | tonta, tonto, torna, trago, traigo, trata, túnica, vacuna, venido, vieras, vísperas, walker
`;
