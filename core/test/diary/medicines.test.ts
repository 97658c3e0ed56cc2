import { expect, test } from 'vitest';
import { deleted, medicineProblem, regimenOf } from '../../src/diary/edits/medicines';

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
