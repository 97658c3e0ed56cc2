// Each kind of file that people keep: its sample, and then the same kind as others would write it.
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { mealsReader } from '../../../src/diary/mealContents';
import { profileOf } from '../../../src/diary/slice';
import { unknownFoods } from '../../../src/files/import/unknownFoods';
import { mealReader } from '../../../src/food/knowledge';
import { finish } from '../../../src/job';
import { clockText } from '../../../src/time/moment';
import { file, read, sample } from './support';
import { workbook } from './workbook';

beforeEach(() => void vi.stubEnv('TZ', 'UTC'));

const everyday = (name) => sample(`everyday/${name}.csv`);

/** In a text, D1 to D9 stand for days of February, and " / " for the end of a line. */
const filesOf = (input) =>
  typeof input === 'string' ? input.replace(/\bD(\d)\b/g, '2026-02-0$1').replaceAll(' / ', '\n') : input;

/** All that a file gives, each entry as its day of the month, its time and what it is. */
async function outcome(input, answers) {
  const diary = await read(filesOf(input), { answers }).catch((error) => error);
  if (diary instanceof Error) return diary.question ? `asks ${diary.question.topic}` : diary.message;
  const medicine = (id) => diary.of('medicine').find((it) => it.id === id).name;
  const lines = diary.entries.map(([it]) => {
    if (it.type === 'checkIn') {
      const levels = ['pain', 'bloating', 'nausea'].flatMap((name) => (it[name] === null ? [] : `${name} ${it[name]}`));
      return [
        Number(it.day.slice(8)),
        it.noStool && 'no stool',
        ...levels,
        it.sleep && `slept ${it.sleep}`,
        it.note && 'note',
      ]
        .filter(Boolean)
        .join(' ');
    }
    const what = {
      event: () => (it.kind === 'gas' ? 'gas' : `type ${it.bristol ?? '?'}${it.blood ? ' blood' : ''}`),
      meal: () => [it.words, it.size].filter(Boolean).join(' '),
      symptom: () =>
        `${it.name} ${it.severity ?? '?'}${it.minutes ? ` for ${it.minutes}` : ''}${it.site ? ` ${it.site}` : ''}`,
      dose: () => `dose ${medicine(it.medicineId)} ${it.amount}`.trim(),
    }[it.type]();
    return `${Number(clockText(it).slice(8, 10))} ${it.untimed || it.approximate ? '~' : ''}${clockText(it).slice(11)} ${what}`;
  });
  return [...lines, ...diary.skippedLines.map((line) => `skips ${line}`)].join(' | ');
}

const cases = (rows) =>
  test.each(rows.map((row) => [row[0][0].name ?? row[0].slice(0, 70), ...row]))('%s', async (...row) => {
    const [, input, expected, answers] = row;
    expect(await outcome(input, answers)).toEqual(expected);
  });

describe('answers in words', () => {
  cases([
    [
      everyday('answers-in-words'),
      '2 08:00 type 6 blood | 3 08:10 type 6 blood | 4 07:50 type 5 blood | 5 08:05 type 4 | 5 08:05 dose loperamide',
    ],
    [
      'Time,Type,Blood,Meds / D1 8:00,6,Bright red on TP,didn\'t take / D2 8:00,6,none seen,ran out / D3 8:00,6,normal,taken / D4 8:00,6,not sure,"forgot Pentasa, No-Spa" / D5 8:00,6,small amount,None today',
      '1 08:00 type 6 blood | 2 08:00 type 6 | 3 08:00 type 6 | 4 08:00 type 6 | 4 08:00 dose No-Spa | 5 08:00 type 6 blood',
    ],
    [
      'Datum;Uhrzeit;Stuhlform;Blut;Medikamente / 01.02.2026;8:00;6;hellrot;vergessen / 02.02.2026;8:00;4;kein Blut;Mesalazin',
      '1 08:00 type 6 blood | 2 08:00 type 4 | 2 08:00 dose Mesalazin',
    ],
    [
      'Fecha,Hora,Tipo de heces,¿Sangre?,Medicación / "dom, 1 de febrero de 2026",8:00,Tipo 6,Sí,olvidé / "mar, 3 feb 2026",8:00,Tipo 4,sin sangre,ninguna',
      '1 08:00 type 6 blood | 3 08:00 type 4',
    ],
  ]);

  test('the preview says how each was read', async () => {
    expect((await read(everyday('answers-in-words'))).notices).toEqual([
      'Under “Blood”, read as yes: “fresh”, “mixed in”, “dark”.',
      'Under “Medication”, read as none: “no meds”, “skipped”, “forgot”.',
      'Under “Medication”, read as a dose: “loperamide”.',
    ]);
  });
});

describe('a column for each stool', () => {
  const untimed = (...days) => days.flatMap(([day, ...types]) => types.map((type) => `${day} ~12:00 type ${type}`));
  cases([
    [everyday('column-for-each-stool'), untimed([2, 4, 6, 7], [3, 3], [4, 5, 6]).join(' | ')],
    ['Date,1st stool,2nd stool,Blood / D1,4,6,yes / D2,none,,', '1 ~12:00 type 4 blood | 1 ~12:00 type 6 | 2 no stool'],
    ['Date,Poop #1,Poop #2,Poop #3 / D1,4,6,- / D2,5,0,0', untimed([1, 4, 6], [2, 5]).join(' | ')],
    ['Date,Bristol AM,Bristol PM / D1,4,6 / D2,,5', '1 ~09:00 type 4 | 1 ~20:00 type 6 | 2 ~20:00 type 5'],
    [
      'Date,Time 1,Type 1,Time 2,Type 2 / D1,7:00,4,18:30,6 / D2,8:00,5,,',
      '1 07:00 type 4 | 1 18:30 type 6 | 2 08:00 type 5',
    ],
    ['Date,BM1,BM2 / D1,2,3 / D2,1,', untimed([1, 2, 3], [2, 1]).join(' | ')],
    ['Fecha,Deposición 1,Deposición 2 / D1,4,6', untimed([1, 4, 6]).join(' | ')],
    ['Date,Bristol / D1,"4, 6" / D2,3', untimed([1, 4, 6], [2, 3]).join(' | ')],
    ['Date,Type 3,Type 4,Type 5 / D1,0,4,1 / D2,1,0,2', 'asks bristolColumn'],
    ['Date,Best type,Worst type / D1,4,6', 'asks bristolColumn'],
    [
      'Date,Morning,Evening / D1,4,6',
      '1 ~09:00 type 4 | 1 ~20:00 type 6',
      { columns: { uses: { 2: 'bristol', 3: 'bristol' } } },
    ],
  ]);
});

describe('stools with no type', () => {
  test('count-in-brackets', async () => {
    const diary = await read(everyday('count-in-brackets'));
    expect([diary.stools.filter((it) => it.endsWith('?')).length, diary.stools.length]).toEqual([21, 21]);
    expect(diary.of('checkIn')).toMatchObject([{ day: '2026-02-03', noStool: true }]);
  });
  const counted = '1 ~12:00 type ? | 1 ~12:00 type ? | 2 no stool';
  const timed = '1 07:45 type ? | 1 18:10 type ?';
  cases([
    ...[
      'BM (#)',
      'Poop [times]',
      'Bowel movement (number)',
      'stool_count',
      'Stuhlgang (Anzahl)',
      'Nº de deposiciones',
    ].map((name) => [`Date,${name} / D1,2 / D2,0`, counted]),
    [everyday('times-only-stools'), '2 07:45 type ? | 2 18:10 type ? | 3 08:15 type ?'],
    ['Date,Time,BM # / D1,7:45,1 / D1,18:10,2 / D2,8:00,1', `${timed} | 2 08:00 type ?`],
    ['Poop time / D1 7:45 / D1 18:10', timed],
    ['Date,Time of bowel movement,Notes / D1,7:45,ok / D1,18:10,', timed],
    ['Date,Time,Event / D1,7:45,poop / D1,18:10,Poop', timed],
    ['Date,Pooped? / D1,yes / D2,no', '1 ~12:00 type ? | 2 no stool'],
    ['Date,Time / D1,7:45 / D1,18:10', 'asks columns'],
    ['Date,Time / D1,7:45 / D1,18:10', timed, { columns: { uses: {}, areRowsStools: true } }],
    ['Time,Stool number / D1 7:45,4 / D1 18:10,6 / D2 8:00,3', 'asks bristolColumn'],
  ]);
});

describe('food loggers', () => {
  cases([
    [everyday('food-asks-for-bristol'), '2 08:00 Latte | 2 13:00 Onion soup | 3 19:00 Rye bread'],
    [everyday('food-name-column'), '2 ~08:00 Latte | 2 ~13:00 Onion soup | 3 ~19:00 Lager'],
    [everyday('food-desc-type-code'), '2 08:00 latte | 2 09:00 dose antacid | 2 13:00 onion soup'],
    [everyday('food-html-entities'), "2 08:00 Nan's mac & peas"],
    [
      'Day,Time,Group,Food Name,Amount,Energy (kcal),Alcohol (g),B12 (Cobalamin) (µg),Category / D1,8:15 AM,Breakfast,"Oats, Rolled",80.00 g,303,0.00,2.00,Breakfast Cereals / D1,,Dinner,Rice,1.00 cup,205,0.00,3.00,Cereal Grains / D1,,Uncategorized,"Fish oil, 1 g",1.00 capsule,9,0.00,1.00,Supplements / D1,,Snacks,Apple,1.00 medium,95,0.00,0.00,Fruits',
      '1 08:15 Oats, Rolled | 1 ~19:00 Rice | 1 12:00 dose Fish oil, 1 g | 1 ~12:00 Apple',
    ],
    ['Day,Group,Food Name,Amount / D1,Lunch,Rice,1 cup / D1,Group 5,Tea,1 cup', '1 ~13:00 Rice | 1 ~12:00 Tea'],
    [
      'Date,Name,Icon,Type,Quantity,Units,Calories,Deleted,Sugars (g) / D1,Oatmeal,Oatmeal,Breakfast,1,Cup,166,0,1 / D1,Cookie,Cookie,Afternoon Snacks,2,Each,160,1,4 / D1,Walk,Walk,Exercise,30,Minutes,-120,0,0',
      '1 ~08:00 Oatmeal | skips 3 | skips 4',
    ],
    ['Date,Meal,Food,Servings,Calories,Sugar / D1,Petit-déj,Croissant,2,400,1', '1 ~12:00 Croissant'],
    ['Datum;Mahlzeit;Produkt;Menge;kcal / D1;Abendessen;Brezel;2;300', '1 ~19:00 Brezel'],
    [
      'Fecha,Comida,Alimento,Calorías / D1,Cena,Lentejas,300 / D2,Comida,Paella,500',
      '1 ~19:00 Lentejas | 2 ~13:00 Paella',
    ],
    ['Date,Meal,Calories,Note / D1,Dinner,880,"steak, rice" / D2,Lunch,700,', '1 ~19:00 steak, rice | skips 3'],
    ['ID,Time,food,meal_type,qty / 1,D1 8:00,tea,drink,1 / 2,D1 12:00,rice,lunch,2', '1 08:00 tea | 1 12:00 rice'],
    ['Time,Item,Category / D1 8:00,Milk,Dairy / D1 9:00,Tea,Beverages', '1 08:00 Milk | 1 09:00 Tea'],
    ['Time,Meal,Portion / D1 8:00,oats,small / D1 13:00,soup,medium', '1 08:00 oats small | 1 13:00 soup'],
    ['Date,Morning,Evening / D1,toast,curry', '1 ~09:00 toast | 1 ~20:00 curry'],
    ['Date,Time,What / D1,8:00,porridge / D1,13:00,leftover stew', '1 08:00 porridge | 1 13:00 leftover stew'],
  ]);

  test('a name with commas is one food', async () => {
    const diary = await read(everyday('food-brand-commas'));
    expect(diary.of('meal').map(({ isOneFood }) => isOneFood)).toEqual(Array(6).fill(true));
    expect((await read(filesOf('Time,What did you eat? / D1 8:00,"milk, oats"'))).chips()).toEqual([['lactose']]);
    // Beer without alcohol is still made of barley.
    expect(diary.chips()).toEqual([[], [], [], [], [], ['gluten']]);
  });

  test('also among the other foods of a meal', async () => {
    const meals = ['Tea, "Milk, Oat, Unsweetened"', '"Noodles, Rice", "Yogurt, Soy"', '"Milk, Whole", Oats'];
    const diary = await read(meals.map((foods) => `03/14/2026, 08:00, Lunch, ${foods}`).join('\n'));
    expect(diary.chips()).toEqual([[], [], ['lactose']]);
  });

  test.each([
    everyday('food-meal-names-only'),
    'Date,Meal,Calories,Fat (g),Saturated Fat,Trans Fat,Sugar,Vitamin A,Note / D1,Snacks,180,6,2,1,4,3,ate late / D1,Meal 5,90,1,1,0,2,1,',
    'Date,Meal / D1,Breakfast / D1,Lunch',
    'Date,Energy (kcal),Protein (g),Completed / D1,2100,150,true',
  ])('meals and nutrients alone are no foods: %#', async (input) => {
    expect(await outcome(input)).toContain('names no foods');
  });

  test('what the catalogue does not know is listed, the most frequent first', async () => {
    const { entries } = await read(filesOf('Date,Food / D1,"Zorblat, rice" / D2,Kvxq / D3,kvxq / D4,Tesco rice'));
    expect(finish(unknownFoods(entries, mealsReader(mealReader, profileOf([]))))).toEqual([
      { words: 'Kvxq', times: 2 },
      { words: 'Zorblat', times: 1 },
    ]);
  });
});

describe('a day’s meals in one cell or one row', () => {
  const day = '1 ~08:00 toast, jam | 1 ~13:00 soup';
  cases([
    [everyday('food-list-in-cell'), '2 ~08:00 Toast | 2 ~13:00 Lentil stew | 2 ~19:00 Curry | 2 ~12:00 1 beer'],
    ['Date,Food / D1,"Breakfast: toast, jam; Lunch: soup"', day],
    ['Date,Food / D1,"Breakfast: / * toast / * jam / Lunch / * soup"', day],
    ['Date,Food / D1,"1. toast (breakfast) / 2. jam (breakfast) / 3. soup (lunch)"', day],
    ['Date,Food / D1,"toast, jam #breakfast, soup #lunch"', day],
    ['Date,Essen / D1,"Frühstück - toast, jam / Mittagessen - soup"', day],
    ['Date,Breakfast,Lunch,Dinner / D1,"toast, jam",soup,skipped', day],
    ['Date,Meal,Food / D1,Breakfast,"toast, jam" / ,Lunch,soup', day],
    ['Date,Food / D1,"7:30 toast / 1:15 pm - soup"', '1 07:30 toast | 1 13:15 soup'],
    ['Date,Lunch time,Lunch,Dinner time,Dinner / D1,12:10,soup,20:40,rice', '1 12:10 soup | 1 20:40 rice'],
    ['Date,Time,Food / D1,10:30,Breakfast: breakfast burrito (large)', '1 10:30 breakfast burrito (large)'],
    ['Date,Time,Food / D1,10:30,Lunch / D2,9:00,tea / D3,9:00,rice', '2 09:00 tea | 3 09:00 rice | skips 2'],
    ['Fecha,Desayuno,Comida,Merienda / D1,café,paella,fruta', '1 ~08:00 café | 1 ~13:00 paella | 1 ~17:00 fruta'],
  ]);
});

describe('symptoms', () => {
  cases([
    [
      everyday('symptoms-only'),
      '2 09:00 bloating 4 | 2 09:00 gas | 2 20:00 pain 2 | 2 20:00 bloating 8 | 3 10:30 pain 1 | 3 10:30 gas | 3 bloating 0',
    ],
    [
      'Time,Nausea,Heartburn (0-3),Headache,Mood / D1 9:00,yes,2,severe,3',
      '1 09:00 nausea ? | 1 09:00 heartburn 6 | 1 09:00 Headache 8',
    ],
    ['Date,Pain (0-10),Fatigue (0-10) / D1,4,7', '1 ~12:00 tiredness 7 | 1 pain 4'],
    [
      'Date,Time,Symptom,Severity,Duration / D1,9:00,Cramps,7,2h / D1,10:00,Itching,mild,30 min / D1,11:00,wind,3,',
      '1 09:00 pain 7 for 120 | 1 10:00 Itching 3 for 30 | 1 11:00 gas',
    ],
    [
      'Time,Food,Symptoms / D1 9:00,latte, / D1 11:00,,"bad bloating, nausea 3/10, no pain" / D2 9:00,tea,none',
      '1 09:00 latte | 1 11:00 bloating 8 | 1 11:00 nausea 3 | 2 09:00 tea',
    ],
    [
      'Time,Event,Details,Intensity / D1 8:00,Food,toast, / D1 9:00,Symptom,bloated,4 / D1 10:00,Nausea,,6 / D1 11:00,Exercise,run,',
      '1 08:00 toast | 1 09:00 bloating 4 | 1 10:00 nausea 6 | skips 5',
    ],
    [
      'Zeit;Bauchschmerzen;Blähbauch;Blähungen;Übelkeit / D1 9:00;stark;leicht;ja;nein',
      '1 09:00 pain 8 | 1 09:00 bloating 3 | 1 09:00 gas | 1 nausea 0',
    ],
    [
      'Fecha,Hora,Dolor abdominal (de 0 a 5),Hinchazón,Dolor de cabeza / D1,9:00,4,moderada,sí',
      '1 09:00 pain 8 | 1 09:00 bloating 5 | 1 09:00 Dolor de cabeza ?',
    ],
    [
      'time,kind,name,severity / D1 9:00,symptom,bloating,6 / D1 9:00,symptom,hiccups,',
      '1 09:00 bloating 6 | 1 09:00 hiccups ?',
    ],
    [
      'Time,Type,Description / D1 8:00,Symptom,stomach ache / D1 9:00,Bowel Movement,Type 6',
      '1 08:00 pain ? | 1 09:00 type 6',
    ],
    ['Time,Any symptoms?,How severe? (1-5) / D1 8:00,Bloating;Stomach cramps,4', '1 08:00 bloating 8 | 1 08:00 pain 8'],
    ['Time,Symptom,Location / D1 9:00,Cramps,Lower left', '1 09:00 pain ? lower-left'],
    ['Time,Reaction,Pain (0-10) / D1 9:00,Gas and cramps,5', '1 09:00 gas | 1 09:00 pain 5'],
    ['Date,Pain AM,Pain PM,Sleep,Hours slept / D1,2,5,badly,4', '1 ~09:00 pain 2 | 1 ~20:00 pain 5 | 1 slept poor'],
    ['Date,Time,Food,Symptoms,Time of symptoms / D1,8:00,latte,bloating,10:30', '1 08:00 latte | 1 10:30 bloating ?'],
    ['Date,Time,Food,Time of BM,Type / D1,8:00,latte,9:30,6', '1 09:30 type 6 | 1 08:00 latte'],
    ['Date,Meal time,Food,Symptom time,Symptoms / D1,8:00,tea,, / D2,,,15:00,wind', '1 08:00 tea | 2 15:00 gas'],
    ['Date,Time,Dose,Medicine / D1,9:00,800 mg,Mesalazine', '1 09:00 dose Mesalazine 800 mg'],
  ]);
});

describe('whose rows?', () => {
  cases([
    [everyday('two-people'), 'asks person'],
    [everyday('two-people'), '2 08:00 type 2 | 3 08:10 type 3', { person: 'a' }],
    [everyday('two-people'), '2 08:00 type 2 | 2 09:00 type 6 | 3 08:10 type 3', { person: '*' }],
    [everyday('two-people'), 'two-people.csv has no rows of “C”.', { person: 'C' }],
    [
      'Date,Time,Name,Type / D1,8:00,Ben,4 / ,9:00,Olive,6 / ,10:00,,5',
      '1 09:00 type 6 | skips 4',
      { person: 'Olive' },
    ],
    ['Time,participant_id,Food / D1 8:00,1,tea / D1 9:00,2,rice', 'asks person'],
    ['Datum,Wer,Typ / D1,Ich,4 / D2,Mia,6', 'asks person'],
    ['Time,User,Type / D1 8:00,Ben,4 / D2 8:00,ben,6 / D3 8:00,,5', '1 08:00 type 4 | 2 08:00 type 6 | 3 08:00 type 5'],
  ]);
});

describe('times without their noughts', () => {
  cases([
    [
      everyday('unpadded-minutes'),
      '1 07:15 type 4 | 2 07:45 type 4 | 3 08:05 type 3 | 4 09:20 type 6 | 5 09:20 type 5 | 6 08:30 type 4',
    ],
    ['Date,Time,Type / D1,8:5 PM,4 / D2,0:0:7,4 / D3,8.5,4', '1 20:05 type 4 | 2 00:00 type 4 | skips 4'],
  ]);
});

describe('columns that are not recognised', () => {
  const FRENCH = 'Quand,Quoi,Remède,Démangeaison / D1 8:00,du clafoutis,Spasfon,9';
  const uses = { 2: 'food', 3: 'medicine', 4: 'symptom' };
  cases([
    [FRENCH, 'asks columns'],
    [FRENCH, '1 08:00 du clafoutis | 1 08:00 Démangeaison 9 | 1 08:00 dose Spasfon', { columns: { uses } }],
    [
      FRENCH,
      'diary.csv has no column that is read as stools, foods, symptoms or medicines.',
      { columns: { uses: {} } },
    ],
    [FRENCH, 'diary.csv has no column 7.', { columns: { uses: { 7: 'food' } } }],
    ['Time,Type,Food / D1 8:00,4,tea', '1 08:00 type 4', { columns: { uses: { 3: 'unused' } } }],
    ['Time,Type,Food / D1 8:00,4,tea', '1 08:00 tea', { columns: { uses: { 2: 'unused' } } }],
    ['Time,Type,Look / D1 8:00,4,like a sausage', '1 08:00 type 4'],
  ]);

  test('a workbook asks about them only where no other sheet can be read', async () => {
    const odd = [
      ['Quand', 'Quoi'],
      [new Date('2026-02-01T08:00Z'), 'xyz'],
    ];
    const log = [
      ['Time', 'Type'],
      [new Date('2026-02-01T08:00Z'), 4],
    ];
    expect(await outcome([file(workbook({ Odd: odd }))])).toBe('asks columns');
    expect(await outcome([file(workbook({ Odd: odd, Log: log }))])).toBe('1 08:00 type 4');
  });
});
