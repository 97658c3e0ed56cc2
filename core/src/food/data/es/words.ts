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
filler | francés, francesa, inglés, ruso, rusa, flor, piel, grasa, multicereales, montañés, pinto, pinta, energética
filler | suizas, Burgos

# Not foods
ordinary | acepte, aguascalientes, ahí, ajena, aletas, americana, anchas, anchos, anotó, antojo, apagado, arena
ordinary | arequipa, atroz, bajón, balcón, balón, barata, barriga, barros, bañado, bello, benedicto, boletas, boletos
ordinary | bolo, bolsillo, bolso, broche, burros, caballo, cabral, cacho, caido, cairo, cajita, calabozo, calado
ordinary | calambres, calentando, callados, callas, calles, calvo, camino, caminó, canalla, cancela, cancha, candela
ordinary | captado, carmelo, carnet, carrito, carros, casaron, castillos, caudillo, caído, cerco, cerda, cerro, cerró
ordinary | certeza, chapman, charlas, checa, claros, cocina, cogido, colinas, collares, comieron, comporta, concejo
ordinary | configura, consejo, consume, contado, cordial, corrales, cortando, cortina, coruña, cosmopolita, costado
ordinary | creas, creativa, creces, creditos, credo, crees, creia, creía, creías, créditos, cuela, cuervo, curro, cálido
ordinary | códice, códigos, diablo, diablos, digestivo, domingos, dominios, dominó, donna, ente, enteraron, entraba
ordinary | entrada, entran, entrara, entrará, entrena, especies, estragos, expresa, exprese, extraña, financiar
ordinary | financiera, financiero, florentino, foster, fracturas, franceses, frank, fritz, grabada, guaraní, guayana
ordinary | guinea, guiño, hablas, habrás, habías, hadas, hagas, hallaba, hallada, haria, harás, haría, harían, hayas
ordinary | hilo, hueco, huecos, hueso, huesos, inclina, insulina, jabón, japon, japón, jardinero, jardinería, jason
ordinary | judas, judíos, lecho, limitó, ling, macarena, machado, macro, maderas, magno, mancha, manchas, mandaron
ordinary | manejar, manta, manzano, maratón, marcaron, marcha, marchado, marchan, marchas, mariano, marrón, matar, mauro
ordinary | mediar, mella, mental, mente, menuda, modelo, modelos, mojada, monta, morro, morón, multas, módulo, nancy
ordinary | naranjo, nerd, olivares, olivia, olivo, olivos, pagas, palas, palma, paloma, palomas, papal, papito, paraguay
ordinary | paraguaya, pararon, parque, pasan, pasar, pasaron, pasea, pases, pasto, pastos, patada, patadas, patas
ordinary | patria, pauta, pecado, perra, perras, pesadilla, pesado, pesas, pescador, pescadores, pide, pides, pillo
ordinary | pincel, pincha, pinos, pintores, pinza, pisos, pista, pistas, plantado, plata, platino, poblado, porque
ordinary | porqué, porro, portar, portero, posta, puesto, quedo, quedó, quejo, quejó, quemada, quemó, quince, quiso
ordinary | rabino, ramas, ranas, raras, ratas, rayas, razas, realice, rebaño, rejas, resuelto, resueltos, revela, reveló
ordinary | revuelo, rincones, rinde, rinden, robinson, salas, salga, salgado, salia, salidas, salmo, salmos, salomón
ordinary | salta, salva, salvador, salvando, salía, sectas, sepas, serás, sets, señas, sobrepasa, soltero, soy, suya
ordinary | suyas, tanta, tanto, tarda, tarea, tarragona, telas, temas, tercera, ternura, tinta, tinte, tiraron, tobillo
ordinary | tolera, tom, tomarte, tomaste, tonta, tonto, torna, trago, traigo, trata, tratar, túnica, vacuna, vacía
ordinary | valió, venido, vicio, vieras, vinilo, visitó, vísperas, walker
`;
