import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { exportCsv } from '@gut-diary/core/files/export/csv';
import { finish } from '@gut-diary/core/job';
import { allDone, lactoseTest, ordinary, stoolsOf, upsetBy } from '../../core/test/evidence/foodTests/fixtures';
import analyze from '../src/analyze';
import { UsageError } from '../src/usageError';

const sample = (name) => join(import.meta.dirname, '../../core/test/files/import/samples', name);

async function run(...args) {
  const log = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  try {
    await analyze(args);
    return log.mock.calls.map(([line]) => JSON.parse(line));
  } finally {
    log.mockRestore();
  }
}

function written(text) {
  const folder = mkdtempSync(join(tmpdir(), 'gut-diary-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'diary.csv'), text);
  return join(folder, 'diary.csv');
}

test('each path gives one line, and a folder is one diary', async () => {
  const paths = ['diary.csv', 'poop-tracker', 'mysymptoms.csv', 'cara-care', 'bearable.csv'].map(sample);
  expect(await run(...paths)).toMatchObject([
    { bowel: 3, gas: 1, loggedDays: 4, firstDay: '2026-03-02', lastDay: '2026-03-29', triggers: [] },
    { bowel: 3, blood: 1, bristol: [0, 1, 0, 1, 0, 1, 0] },
    { bowel: 2, gas: 1, meals: 2, doses: 1, skipped: [{ line: 7 }, { line: 9 }] },
    { bowel: 2, gas: 1, urgent: 1, noStoolDays: 1, meals: 1, consumptions: 3 },
    { bowel: 0, meals: 2, symptoms: 2, skipped: [{ line: 5 }, { line: 7 }] },
  ]);
});

test('a food that keeps coming before loose stools heads the trigger list', async () => {
  const days = Array.from({ length: 30 }, (_, index) => `2026-03-${String(index + 1).padStart(2, '0')}`);
  const rows = days.map((day, index) =>
    index % 3 ? `${day}T12:00Z,bowel,4,` : `${day}T09:00Z,food,,lactose\n${day}T12:00Z,bowel,7,`,
  );
  const [{ triggers }] = await run(written(['time,kind,bristol,foods', ...rows].join('\n')));
  expect(triggers[0]).toMatchObject({ food: 'lactose', score: 1, eventsWith: 10, eventsWithout: 20 });
});

test('blood alone is blood, and no stool', async () => {
  const rows = ['time,kind,bristol,blood', '2026-03-01T08:00Z,bowel,4,streaks', '2026-03-02T08:00Z,blood,,alone'];
  expect(await run(written(rows.join('\n')))).toMatchObject([{ bowel: 1, blood: 2, loggedDays: 2 }]);
});

test('food tests are given with their verdicts as of the diary’s last day', async () => {
  const tests = [
    lactoseTest({ id: 'a', startDay: '2026-01-01' }),
    lactoseTest({ id: 'b', startDay: '2026-02-01', chipId: 'sugar', food: 'sugar' }),
    lactoseTest({ id: 'c', startDay: '2026-03-01', chipId: 'fried', food: 'fried' }),
    lactoseTest({ id: 'd', startDay: '2026-04-01', chipId: 'spicy', food: 'spicy' }),
  ];
  const stools = tests.flatMap((each, index) => stoolsOf(each, index ? ordinary : upsetBy({ bristol: 7 })));
  const [{ foodTests }] = await run(written(finish(exportCsv([...tests, ...stools, ...allDone(tests[1])]))));
  expect(foodTests).toMatchObject([
    { food: 'spicy', verdict: 'running' },
    { food: 'fried', verdict: 'unclear' },
    { food: 'sugar', verdict: 'cleared' },
    { food: 'lactose', verdict: 'affects' },
  ]);
});

test('a mistyped year is named, and does not move the days that are analysed', async () => {
  const days = ['2026-03-01', '2062-03-02', '2026-03-03', '2026-03-04', '2006-03-05'];
  const [figures] = await run(written(['Time,Type', ...days.map((day) => `${day} 08:00,4`)].join('\n')));
  expect(figures).toMatchObject({ bowel: 5, loggedDays: 5, firstDay: '2026-03-01', lastDay: '2026-03-04' });
  expect(figures.notices.join()).toContain('2062-03-02 (diary.csv, line 3)');
});

test('where the app would ask, it names the flag that answers', async () => {
  const path = written('Typed,Happened,A,B\n04/03/2026 09:00,03/04/2026 08:30,1,4');
  const flags = [];
  for (const answer of [
    ['--time-column', '2'],
    ['--bristol-column', '4'],
    ['--date-order', 'mdy'],
  ]) {
    await expect(run(path, ...flags)).rejects.toThrow(answer[0]);
    flags.push(...answer);
  }
  expect(await run(path, ...flags)).toMatchObject([{ firstDay: '2026-03-04', bristol: [0, 0, 0, 1, 0, 0, 0] }]);
});

test.each([
  [[]],
  [['missing.csv']],
  [[sample('diary.csv'), '--date-order', 'ymd']],
  [[sample('diary.csv'), '--time-column', '0']],
])('a mistake in %j is explained without a stack', (args) => expect(run(...args)).rejects.toBeInstanceOf(UsageError));
