import { describe, expect, test } from 'vitest';
import {
  deleteTreatment,
  medicineProblem,
  regimenOf,
  saveMedicine,
  stopTreatment,
} from '../../src/diary/edits/medicines';
import { taperCourses } from '../../src/diary/edits/taper';
import { missedDose } from '../../src/diary/records/medicine';
import { validate } from '../../src/diary/records/types';
import { daysToRemind, dueDays, treatmentsOf } from '../../src/diary/treatments';
import { summarise } from '../../src/figures/summary';
import { monthRange } from '../../src/time/month';
import { moment, testDiary } from '../support/diary';

const loperamide = { id: 'a', name: 'Loperamide', dose: '2 mg', startDay: null, stopDay: null, archived: false };
const another = (fields) => ({ ...loperamide, id: 'b', ...fields });

test('a medicine needs a name, and a course cannot end before it starts', () => {
  expect(medicineProblem(another({ name: '  ' }), [])).toBe('noName');
  expect(medicineProblem(another({ startDay: '2026-03-02', stopDay: '2026-03-01' }), [])).toBe('stopsBeforeStart');
  expect(medicineProblem(another({ startDay: '2026-03-02', stopDay: '2026-03-02' }), [])).toBeNull();
});

test('two chips for the same dose are refused; another dose, a course or a deleted one is no obstacle', () => {
  expect(medicineProblem(another({ name: 'loperamide ' }), [loperamide])).toBe('duplicate');
  expect(medicineProblem(loperamide, [loperamide])).toBeNull();
  expect(medicineProblem(another({ dose: '4 mg' }), [loperamide])).toBeNull();
  expect(medicineProblem(another({ startDay: '2026-03-02' }), [loperamide])).toBeNull();
  expect(medicineProblem(another(), [{ ...loperamide, archived: true }])).toBeNull();
});

test('a daily medicine is still taken on its last day', () => {
  const course = another({ startDay: '2026-03-02', stopDay: '2026-03-09' });
  expect(['2026-03-09', '2026-03-10'].map((today) => regimenOf(course, today))).toEqual(['scheduled', 'stopped']);
});

describe('a change of dose', () => {
  const course = validate({ type: 'medicine', id: 'p', name: 'Prednisolone', dose: '40 mg', startDay: '2025-12-01' });

  async function usedIn(records, seen, fields, from, ...months) {
    const { diary } = await testDiary(records);
    await diary.write((writer) => saveMedicine(writer, seen, { ...seen, ...fields }, from, from));
    const slices = await Promise.all(months.map((month) => diary.read((reader) => reader.slice(monthRange(month)))));
    return slices.map((slice) =>
      summarise(slice).medicines.map(({ medicine, dose, days }) => `${medicine.name} ${dose}: ${days}`),
    );
  }

  test('holds from its day, and leaves the past as it was', async () =>
    expect(await usedIn([course], course, { dose: '10 mg' }, '2026-01-06', '2025-12', '2026-01')).toEqual([
      ['Prednisolone 40 mg: 31'],
      ['Prednisolone 40 mg: 5', 'Prednisolone 10 mg: 26'],
    ]));

  test('from the first day is a correction', async () =>
    expect(await usedIn([course], course, { dose: '4 mg' }, '2025-12-01', '2025-12')).toEqual([
      ['Prednisolone 4 mg: 31'],
    ]));

  test('to “as needed” keeps the days on which it was taken', async () =>
    expect(await usedIn([course], course, { startDay: null }, '2026-01-06', '2026-01')).toEqual([
      ['Prednisolone 40 mg: 5'],
    ]));

  test('of a medicine taken as needed leaves its logged doses', async () => {
    const asNeeded = { ...course, startDay: null };
    const dose = { type: 'dose', id: 'd', medicineId: 'p', amount: '40 mg', ...moment('2025-12-09T08:00') };
    expect(await usedIn([asNeeded, dose], asNeeded, { dose: '10 mg' }, '2026-01-06', '2025-12')).toEqual([
      ['Prednisolone 40 mg: 1'],
    ]);
  });
});

const medicine = (fields) => validate({ type: 'medicine', id: 'm', name: 'M', startDay: '2026-03-01', ...fields });
const coursesIn = async (diary) =>
  treatmentsOf((await diary.read((reader) => reader.profile())).medicines).flatMap(({ courses }) => courses);
const outline = (courses) => courses.map(({ dose, startDay, stopDay }) => `${dose} ${startDay} ${stopDay}`);

describe('a taper', () => {
  const taper = (dose, lowerBy, stepDays = 7) => taperCourses(medicine({ dose }), { lowerBy, stepDays });

  test('has a step for each dose above nothing, written as it was typed', () => {
    expect(outline(taper('40 mg', '5')).slice(-2)).toEqual([
      '10 mg 2026-04-12 2026-04-18',
      '5 mg 2026-04-19 2026-04-25',
    ]);
    expect(taper('5mg', '1,5').map(({ dose }) => dose)).toEqual(['5mg', '3,5mg', '2mg', '0,5mg']);
    expect(taper('0.3', '0.1 mg').map(({ dose }) => dose)).toEqual(['0.3', '0.2', '0.1']);
  });

  test('guesses at no dose', () =>
    expect([
      taper('two', '1'),
      taper('1,000 mg', '250'),
      taper('2 x 20 mg', '1'),
      taper('40 mg', '0'),
      taper('900', '1'),
    ]).toEqual(['doseHasNoNumber', 'doseHasNoNumber', 'doseHasNoNumber', 'noStep', 'tooManySteps']));

  test('moves its later steps when one is made longer, and drops them when it is stopped', async () => {
    const steps = taper('15 mg', '5');
    const { diary } = await testDiary(steps);
    await diary.write((writer) =>
      saveMedicine(writer, steps[0], { ...steps[0], stopDay: '2026-03-09' }, '', '2026-03-05'),
    );
    const moved = ['15 mg 2026-03-01 2026-03-09', '10 mg 2026-03-10 2026-03-16', '5 mg 2026-03-17 2026-03-23'];
    expect(outline(await coursesIn(diary))).toEqual(moved);

    let undo;
    await diary.write(async (writer) => void (undo = await stopTreatment(writer, steps[1], '2026-03-12')));
    expect(outline(await coursesIn(diary))).toEqual([moved[0], '10 mg 2026-03-10 2026-03-12']);
    await diary.write(undo);
    expect(outline(await coursesIn(diary))).toEqual(moved);
    await diary.write((writer) => deleteTreatment(writer, steps[1]));
    expect(await coursesIn(diary)).toEqual([]);
  });
});

describe('a dose every eight weeks', () => {
  const infusion = medicine({ dose: '300 mg', everyDays: 56, remind: true });
  async function dueAfter(fields) {
    const { diary } = await testDiary([infusion]);
    await diary.write((writer) =>
      saveMedicine(writer, infusion, { ...infusion, ...fields }, '2026-05-10', '2026-05-10'),
    );
    return (await coursesIn(diary)).flatMap((course) => dueDays(course, '2026-01-01', '2026-08-31'));
  }

  test('keeps its past days when the next is moved, and its rhythm when the dose changes', async () => {
    expect(await dueAfter({ dueFrom: '2026-06-25' })).toEqual(['2026-03-01', '2026-04-26', '2026-06-25', '2026-08-20']);
    expect(await dueAfter({ dose: '400 mg' })).toEqual(['2026-03-01', '2026-04-26', '2026-06-21', '2026-08-16']);
  });

  test('reminds only where asked, and counts a miss only on a due day', async () => {
    expect(daysToRemind([infusion], '2026-04-26').slice(0, 2)).toEqual(['2026-04-26', '2026-06-21']);
    expect(daysToRemind([{ ...infusion, remind: false }], '2026-04-26')).toEqual([]);
    const { diary } = await testDiary([infusion, missedDose('m', '2026-04-26'), missedDose('m', '2026-04-27')]);
    const [{ due, missed }] = summarise(await diary.read((reader) => reader.slice(monthRange('2026-04')))).medicines;
    expect([due, missed]).toEqual([['2026-04-26'], ['2026-04-26']]);
  });
});
