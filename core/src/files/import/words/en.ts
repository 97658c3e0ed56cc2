// What people write in spreadsheets: in small letters, with * for any letters. Accents and apostrophes do not count.
// Written by a language model. Every language is tried on every file, so a word must not mislead in another.
export const ENGLISH = {
  // Dates and times
  /** How each begins, with any other spelling after a space. */
  months: 'jan, feb, mar, apr, may, jun, jul, aug, sep, oct, nov, dec',
  weekday: 'mon*, tue*, wed*, thu*, fri*, sat*, sun*',
  /** Between the parts of a date, and around a time. */
  dateFiller: 'of, at, about, approx',
  earlyMorning: 'pre, early morning',
  morning: 'am, morning, mid morning, mid-morning',
  noon: 'all day, noon, midday',
  afternoon: 'mid, afternoon, tea time, teatime',
  evening: 'pm, evening',
  night: 'night, bedtime',
  breakfast: 'breakfast*, bfast',
  lunch: 'lunch*, brunch',
  dinner: 'dinner*, supper*',
  afternoonMeal: 'afternoon tea',
  /** The labels of meals that have no hour. */
  snack: 'snack*, meal, dessert, uncategorized, uncategorised, unspecified, pre-workout, post-workout',

  // The names of columns
  when: '*date*, *day*, *time*, when, hour*',
  clock: 'time',
  year: 'year, yr, yy, yyyy',
  month: 'month, mon, mo, mm',
  week: 'week',
  day: 'day, day of month, day of the month, date, dd',
  hour: 'hour, hours, hh, h, hr, hrs',
  minute: 'minute, minutes, min, mins, m',
  duration: 'duration, how long, spent, length, lasted',
  notAClock: 'taken, sleep*, slept, wake*, woke, bed*, since, per day, weight, kg, temp*, steps, calor*',
  /** Small numbers that are no Bristol types. */
  notAType: 'mood, sleep*, slept, energy, water, exercise, steps, weight, anxiety, wellbeing, hunger, cycle',
  bristol: '*bristol*, bss, bsfs, bscs',
  type: 'type, consistency, form',
  stool: 'stool, poo, poop, pooped, bm, bowel, bowel movement, movement, toilet, bathroom, visit, trip',
  stools: 'stools, poos, poops, bms, bowel movements, movements, visits, trips',
  howMany: 'count, frequency, freq, times, how many, tally',
  number: 'number, no, num, n, #, id, index',
  perDay: 'daily, total, per, a, day, today, of',
  measure: 'average, size, colour, color',
  ordinal: 'first, second, third, fourth, fifth, sixth',
  food: 'food, foods, meal, meals, ate, eat, eaten, drink, drinks, drank, beverage*, diet, snack, snacks, dish',
  meal: 'meal',
  /** Of a food or of a person, as the rest of the sheet shows. */
  name: 'name',
  item: 'name, item, items, product, what, title, entry, text, description, desc',
  /** Beside `food`, these head one food to a cell. */
  oneFood: 'name, item, product',
  kind: 'kind, event, category, entry, group, class',
  nutrient:
    'calorie*, kcal, kj, protein*, carb*, fat, fats, fiber, fibre, sodium, potassium, cholesterol, vitamin, calcium, iron',
  /** Foods that are nutrients too. */
  foodOrNutrient: 'sugar, sugars, alcohol, caffeine, water, salt',
  amount: 'amount, quantity, qty, serving*, portion*, unit, units, grams',
  size: 'size, portion',
  dose: 'dose, dosage',
  site: 'location, where, site',
  sleep: 'sleep, slept',
  medicine: 'medicine*, medication*, med, meds, supplement*, drug, drugs',
  note: 'note, notes, comment*, remark*, description, desc, details',
  period: 'period, menstruation, on period',
  person: 'user*, person, who, whose, patient*, participant*, subject, member, child, kid, profile, uid, pid',
  deleted: 'deleted',
  symptoms: 'symptom, symptoms, complaint, complaints, reaction, reactions',
  severity: 'level, score, scale, rating, intensity, severity, strength, how bad, how severe, how strong',
  /** Before a column's name: "Any blood?" */
  asking: 'any, had',
  /** "Pain relief" is no pain. */
  notASymptom: 'free, relief, killer*, thinner*, pill, pills, tablet*, pressure, sugar, glucose, test, location',

  // What a row is
  foodRow: 'food, drink, drinks, beverage*',
  /** In a column such as "food_type" or "Meal". */
  foodCode: 'f, b, w, l, d, s',
  medicineCode: 'm',
  otherRow: 'exercise, workout, sleep, weight, mood, total, totals',

  // Answers
  yes: 'y, yes, true, x, ✓, ✔, urgent, very urgent, painful',
  no: 'n, no, false, none, nil, nope, nothing, never, negative',
  /** These deny what they stand with. */
  not: 'no, not, none, nil, without, didnt, did not, gone',
  unsure: 'maybe, unsure, possibly, perhaps, unknown, dont know, period',
  fine: 'fine, ok, okay, good, normal, clear, clean',
  missed: 'skip*, forgot*, missed, ran out, stopped, paused, refused, fasted, fasting, not taken, none taken',
  taken: 'taken, took, took them, all, all taken, done, usual, as usual, as prescribed',
  mild: 'mild, slight, low, light, little, a little, a bit, trace',
  moderate: 'moderate, medium, some',
  severe: 'severe, strong, high, bad, heavy, a lot, lots',
  extreme: 'unbearable, extreme, very severe, very high, very bad',
  small: 'small',
  large: 'large, big, huge',
  poor: 'poor, poorly, bad, badly, very poor, very bad, terrible, awful, restless',
  fair: 'fair, ok, okay, average, so-so',
  good: 'good, well, very good, very well, great, excellent',
  and: 'and',
  outOf: 'out of, to',
  twice: 'twice, times',

  // Symptoms
  gas: 'gas, gassy, gassiness, wind, flatulence, flatus, fart, farts, farting',
  bloating: '*bloat*, distension, distention, distended, trapped wind, trapped gas',
  ache: '*pain*, cramp*, *ache, *aches, discomfort',
  /** With no place named, these are of the belly. */
  pain: 'pain, pains, cramp, cramps, cramping',
  belly: 'abdom*, stomach*, belly*, tummy*, gut, bowel, intestin*, gas',
  nausea: 'nause*, queasy, feeling sick, felt sick',
  heartburn: 'heartburn, heart burn, reflux, gerd, gord',
  vomiting: 'vomit*, threw up, throwing up',
  tiredness: 'tired*, fatigue*, exhaust*, letharg*',
  stress: 'stress*',
  burping: 'burp*, belch*',
  otherSymptom:
    'headache*, migraine*, indigestion, brain fog, dizz*, rumbling, gurgling, rash, joint pain, back pain, diarrh*, constipat*',

  // A stool's details
  urgency: 'urgent, urgency, very urgent',
  painful: 'pain, painful',
  blood: 'blood, bloody, bleeding',
  bloodSeen:
    'streak*, spot*, speck*, smear*, trace*, drop*, clot*, red, pink*, maroon, paper, tissue, wip*, bowl, pan, small, tiny, fresh, bright, dark, mixed, visible, obvious, frank, coating, in stool, on stool, present, blood*',
  black: 'black, tarry, black stool, tarry stool',
  mucus: 'mucus, mucous, slimy',
  nocturnal: 'nocturnal, woke me, woke up',
  straining: 'strain, strained, straining',
  incomplete: 'incomplete, partial evacuation',
  accident: 'accident, incontinence',
};

export type Words = typeof ENGLISH;
