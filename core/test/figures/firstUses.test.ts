import fc from 'fast-check';
import { expect, test } from 'vitest';
import { firstUsesIn } from '../../src/diary/details';
import { storedFirstUses } from '../../src/diary/store/firstUses';
import { STOOL_SIGNS } from '../../src/figures/signs';
import { checkIn, gas, newId, stool, testDiary } from '../support/diary';

test('a detail is first used by a tick or by any answer, 0 too, on the user’s own day', () => {
  const records = [
    stool('2026-03-09T08:00', 4, { pain: true, mucus: true }),
    stool('2026-03-02T03:00', 4),
    checkIn('2026-03-05', { pain: 0 }),
  ];
  const [stoolDay, pain, mucus] = ['2026-03-01', '2026-03-05', '2026-03-09'];
  expect(firstUsesIn(records, 4)).toEqual({ stool: stoolDay, pain, painScore: pain, mucus });
});

test('the database’s indexes agree with the records, after deletions too', async () => {
  const day = fc.integer({ min: 10, max: 28 }).map((date) => `2016-03-${date}`);
  const anyRecord = fc.oneof(
    fc
      .tuple(day, fc.constantFrom(...STOOL_SIGNS, 'pain'))
      .map(([day, detail]) => stool(`${day}T08:00`, 4, { [detail]: detail === 'blood' ? 'streaks' : true })),
    fc.tuple(day, fc.constantFrom(null, 0)).map(([day, stress]) => gas(`${day}T08:00`, 1, { stress })),
    fc
      .tuple(day, fc.constantFrom({ pain: 0 }, { bloating: 0 }, { nausea: 2 }, { period: true }, { noStool: true }))
      .map(([day, answer]) => checkIn(day, { id: newId(), ...answer })),
  );
  const { diary } = await testDiary();
  const agrees = fc.asyncProperty(fc.array(anyRecord), async (records) => {
    await diary.write((writer) => writer.put(records));
    expect(await diary.read(storedFirstUses)).toEqual(firstUsesIn(records, 0));
    await diary.write((writer) => writer.remove(records.map(({ id }) => id)));
  });
  await fc.assert(agrees, { seed: 1, numRuns: 60 });
});

test('opening a diary indexes a detail that is new to it, and forgets one that has gone', async () => {
  const { database } = await testDiary([stool('2026-03-09T08:00', 4, { mucus: true })]);
  await database.exec('DROP INDEX use_event_mucus; CREATE INDEX use_event_gone ON records (at)');
  const { diary } = await testDiary([], database);
  expect((await diary.read(storedFirstUses)).mucus).toBe('2026-03-09');
  expect(await database.all(`SELECT name FROM sqlite_master WHERE name = 'use_event_gone'`, [])).toEqual([]);
});
