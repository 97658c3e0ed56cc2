// Four invented patients, each with a diary whose figures can be counted by eye. All end on 30 March 2026.
import { setting } from '../../src/diary/records/settings';
import { validate } from '../../src/diary/records/types';
import { addDays, daysIn, lastDays } from '../../src/time/day';
import { checkIn, moment, newId, stool, symptom } from '../support/diary';

export const weeksTo30March = (count) => lastDays(7 * count, '2026-03-30');

export const medicine = (name, dose, fields) => validate({ type: 'medicine', id: newId(), name, dose, ...fields });
export const meal = (time, words, fields) => validate({ type: 'meal', id: newId(), ...moment(time), words, ...fields });
export const measured = (day, name, value, unit, fields) =>
  validate({ type: 'measurement', id: newId(), ...moment(`${day}T09:00`), name, value, unit, ...fields });
export const missed = (medicineId, day) => validate({ type: 'missedDose', id: newId(), medicineId, day });

const eachDay = (weeks, recordsOf) =>
  daysIn(weeksTo30March(weeks)).flatMap((day, index) => recordsOf(day, Math.floor(index / 7), index));
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const at = (day, hour) => `${day}T${String(hour).padStart(2, '0')}:10`;

/** Eight weeks, down by 5 mg in each. */
export const taper = (from, fieldsOf = (step) => (step ? { follows: 'pred' } : { id: 'pred' })) =>
  times(8, (step) =>
    medicine('Prednisolone', `${40 - 5 * step} mg`, {
      startDay: addDays(from, 7 * step),
      stopDay: addDays(from, 7 * step + 6),
      ...fieldsOf(step),
    }),
  );

export const settledFlare = () => [
  setting('diagnoses', ['colitis']),
  setting('usualStoolsADay', 2),
  medicine('Mesalazine', '4.8 g', { id: 'mes', startDay: '2024-05-01' }),
  missed('mes', '2026-02-14'),
  ...taper('2026-01-20'),
  medicine('Ustekinumab', '90 mg', { startDay: '2026-02-17', everyDays: 56 }),
  measured('2026-01-15', 'calprotectin', 1240, 'µg/g'),
  measured('2026-03-24', 'calprotectin', 50, 'µg/g', { bound: '<' }),
  ...times(12, (week) => measured(addDays('2026-01-08', 7 * week), 'weight', 66 + Math.abs(week - 4) / 2, 'kg')),
  ...eachDay(12, (day, week, index) =>
    times([6, 9, 10, 8, 8, 7, 6, 5, 4, 3, 3, 2][week] + (index % 7 < 3 ? 1 : 0), (count) =>
      stool(at(day, 3 + 2 * count), week < 7 ? 6 + (count % 2) : 4 + (count % 2), {
        blood: week < 5 && count % 2 === 0 ? 'obvious' : week < 9 && count === 1 ? 'streaks' : null,
        urgency: week < 8 && count < 4,
        night: week < 5 && count === 0,
      }),
    ),
  ),
];

export const crohns = () => [
  setting('diagnoses', ['crohns']),
  medicine('Adalimumab', '40 mg', { id: 'ada', startDay: '2025-11-04', everyDays: 14 }),
  missed('ada', '2026-03-10'),
  measured('2026-03-25', 'crp', 31, 'mg/L'),
  measured('2026-03-28', 'temperature', 38.2, '°C'),
  ...eachDay(4, (day, week, index) =>
    week === 1 && index % 7 > 2
      ? []
      : [
          stool(at(day, 7), 5),
          ...times(week + 1, (count) => stool(at(day, 9 + 3 * count), 7)),
          checkIn(day, { pain: 2 * week }),
        ],
  ),
];

/** Stools on the first, third and sixth day of each week. The third is incomplete, and senna comes on the fifth. */
export const constipation = () => [
  setting('troubles', ['constipation']),
  medicine('Senna', '15 mg', { id: 'senna' }),
  medicine('Psyllium', '7 g', { startDay: '2026-03-10' }),
  medicine('Two kiwis a day', '', { id: 'kiwi', form: 'diet', startDay: '2026-03-17' }),
  missed('kiwi', '2026-03-20'),
  stool('2025-06-01T08:00', 1, { incomplete: true, straining: true }),
  ...eachDay(4, (day, week, index) => [
    [0, 2, 5].includes(index % 7)
      ? stool(at(day, 8), week < 2 ? 1 : 3, { incomplete: index % 7 === 2, straining: week < 2 })
      : checkIn(day, { noStool: true }),
    ...(index % 7 === 4 && week < 3
      ? [validate({ type: 'dose', id: newId(), medicineId: 'senna', ...moment(at(day, 21)), amount: '15 mg' })]
      : []),
  ]),
];

export const bloatedAfterMeals = () => [
  setting('diagnoses', ['ibs']),
  setting('troubles', ['bloating']),
  ...eachDay(4, (day, _week, index) => [
    stool(at(day, 7), 3 + (index % 2)),
    meal(at(day, 8), index % 2 ? 'Porridge with oat milk and blueberries' : '2 slices of toast, marmalade, tea'),
    meal(at(day, 13), index % 3 ? 'chicken and rice' : 'French onion soup with garlic bread, then an apple'),
    ...(index % 3 ? [] : [symptom(at(day, 15), 'bloating', 4 + (index % 5)), stool(at(day, 17), 6, { urgency: true })]),
    meal(at(day, 19), 'salmon, potatoes and carrots'),
    ...(index % 9 ? [] : [symptom(at(day, 22), 'heartburn', 3, { note: 'Lay down too soon' })]),
  ]),
  checkIn('2026-03-09', { period: true, periodEdge: 'start' }),
  checkIn('2026-03-13', { period: true, periodEdge: 'end' }),
];
