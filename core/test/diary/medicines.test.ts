import { describe, expect, test } from 'vitest';
import { deleted, medicineProblem, regimenOf, saveMedicine } from '../../src/diary/edits/medicines';
import { validate } from '../../src/diary/records/types';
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
  expect(medicineProblem(another(), [deleted(loperamide)])).toBeNull();
});

test('a daily medicine is still taken on its last day', () => {
  const course = another({ startDay: '2026-03-02', stopDay: '2026-03-09' });
  expect(['2026-03-09', '2026-03-10'].map((today) => regimenOf(course, today))).toEqual(['daily', 'stopped']);
});

describe('a change of dose', () => {
  const course = validate({ type: 'medicine', id: 'p', name: 'Prednisolone', dose: '40 mg', startDay: '2025-12-01' });

  async function usedIn(records, seen, fields, from, ...months) {
    const { diary } = await testDiary(records);
    await diary.write((writer) => saveMedicine(writer, seen, { ...seen, ...fields }, from));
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
