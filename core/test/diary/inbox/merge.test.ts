import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { foodsOf } from '../../../src/diary/foods';
import { setting } from '../../../src/diary/records/settings';
import { eventsToConfirm } from '../../../src/diary/inbox/assumed';
import { inboxText, parseEntry } from '../../../src/diary/inbox/entry';
import { mergeInbox } from '../../../src/diary/inbox/merge';
import { deleteAll } from '../../../src/sync/wipe';
import { importInto } from '../../files/import/support';
import { food, moment, stool, testDiary } from '../../support/diary';

const FIXTURE = readFileSync(new URL('entry.txt', import.meta.url), 'utf8').trim();
const NOW = moment('2026-03-03T09:00').at;

const tap = (id, time, kind = 'bowel', bristol = null) => inboxText({ id, kind, ...moment(time), bristol });

function inboxOf(...texts) {
  const files = new Map(texts.map((text, index) => [`${index}.json`, text]));
  const aside = [];
  return {
    files,
    aside,
    list: () => [...files.keys()],
    read: async (name) => files.get(name),
    remove: (name) => files.delete(name),
    setAside: (name) => aside.push(files.get(name)) && files.delete(name),
  };
}

const everything = (diary) => diary.read((reader) => reader.slice({ from: '1960-01-01', to: '2100-01-01' }));
const events = async (diary) => (await everything(diary)).events;
const fail = () => {
  throw new Error('failed');
};

test('TypeScript reads and writes the fixture that Swift and Kotlin are checked against', () => {
  expect(parseEntry(FIXTURE)).toMatchObject({ kind: 'gas', ...moment('2026-03-02T09:10+01:00') });
  expect(inboxText(parseEntry(FIXTURE))).toBe(FIXTURE);
});

test('a quick log takes the last-used value, marked as assumed', async () => {
  const { diary } = await testDiary([setting('lastBristol', 6), setting('lastGasIntensity', 3)]);
  const inbox = inboxOf(tap('a', '2026-03-02T07:00'), FIXTURE);
  expect(await mergeInbox(inbox, diary, NOW)).toBe(2);
  expect(await events(diary)).toMatchObject([
    { kind: 'bowel', bristol: 6, gasIntensity: null, assumed: true, source: 'shortcut', stress: null },
    { kind: 'gas', bristol: null, gasIntensity: 3, assumed: true, offset: 60 },
  ]);
  expect(inbox.files.size).toBe(0);
});

test('with no type used yet it assumes 4', async () => {
  const { diary } = await testDiary();
  await mergeInbox(inboxOf(tap('a', '2026-03-02T07:00')), diary, NOW);
  expect(await events(diary)).toMatchObject([{ bristol: 4, assumed: true }]);
});

test('foods come from the time of the tap, not of the merge', async () => {
  const { diary } = await testDiary([food('2026-03-02T06:00', 'coffee', 6), food('2026-03-03T08:00', 'gluten', 24)]);
  await mergeInbox(inboxOf(FIXTURE), diary, NOW);
  const { events, consumptions } = await everything(diary);
  expect(foodsOf(events[0], consumptions)).toEqual(['coffee']);
});

test('a type chosen on the watch is observed, and is the last-used one for later taps only', async () => {
  const { diary } = await testDiary();
  const taps = [tap('c', '2026-03-02T09:00'), tap('b', '2026-03-02T08:00', 'bowel', 7), tap('a', '2026-03-02T07:00')];
  await mergeInbox(inboxOf(...taps), diary, NOW);
  expect(await everything(diary)).toMatchObject({
    settings: { lastBristol: 7 },
    events: [
      { bristol: 4, assumed: true },
      { bristol: 7, assumed: false },
      { bristol: 7, assumed: true },
    ],
  });
});

test('a late delivery from the watch leaves a newer last-used type alone', async () => {
  const { diary } = await testDiary([stool('2026-03-02T20:00', 2), setting('lastBristol', 2)]);
  await mergeInbox(inboxOf(tap('a', '2026-03-02T08:00', 'bowel', 7)), diary, NOW);
  expect((await everything(diary)).settings.lastBristol).toBe(2);
});

test('a file merged again neither overwrites an edit nor revives a deletion', async () => {
  const { diary } = await testDiary();
  const taps = [tap('edited', '2026-03-02T07:00'), tap('deleted', '2026-03-02T08:00')];
  await mergeInbox(inboxOf(...taps), diary, NOW);
  await diary.write(async (writer) => {
    await writer.put([{ ...(await writer.record('event', 'edited')), bristol: 1, assumed: false }]);
    await writer.remove(['deleted']);
  });
  const again = inboxOf(...taps);
  expect(await mergeInbox(again, diary, NOW)).toBe(0);
  expect(await events(diary)).toMatchObject([{ id: 'edited', bristol: 1, assumed: false }]);
  expect(again.files.size).toBe(0);
});

test('a wrong clock drops no entry', async () => {
  const { diary } = await testDiary();
  const absurd = inboxText({ id: 'absurd', kind: 'gas', at: 9e15, offset: 0, bristol: null });
  await mergeInbox(inboxOf(tap('reset', '1970-01-01T00:00'), tap('fast', '2031-01-01T00:00'), absurd), diary, NOW);
  expect((await events(diary)).map(({ id, at }) => [id, at])).toEqual([
    ['reset', 0],
    ['absurd', NOW],
    ['fast', Date.UTC(2031, 0)],
  ]);
});

test.each([
  ['empty', ''],
  ['cut short', FIXTURE.slice(0, 40)],
  ['not an object', 'null'],
  ['of a later format', FIXTURE.replace('"v":1', '"v":2')],
  ['of gas with a type', FIXTURE.replace('null', '4')],
  ['of type 9', tap('x', '2026-03-02T07:00', 'bowel', 9)],
])('a file that is %s is set aside and blocks nothing', async (_, damaged) => {
  const { diary } = await testDiary();
  const inbox = inboxOf(damaged, tap('good', '2026-03-02T07:00'));
  await mergeInbox(inbox, diary, NOW);
  expect(await events(diary)).toMatchObject([{ id: 'good' }]);
  expect(inbox.aside).toEqual([damaged]);
});

test('a file that cannot be read now is left for later, and blocks nothing', async () => {
  const { diary } = await testDiary();
  const inbox = inboxOf(FIXTURE, tap('good', '2026-03-02T07:00'));
  await mergeInbox({ ...inbox, read: (name) => (name === '0.json' ? fail() : inbox.read(name)) }, diary, NOW);
  expect(await events(diary)).toMatchObject([{ id: 'good' }]);
  expect(inbox.list()).toEqual(['0.json']);
});

test('whatever fails, repeats or overlaps, each tap ends in the diary exactly once', async () => {
  const step = fc.record({
    taps: fc.array(fc.nat(9), { maxLength: 4 }),
    trouble: fc.constantFrom('none', 'read', 'commit', 'remove', 'overlap'),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 6 }), async (steps) => {
      const { diary } = await testDiary();
      const inbox = inboxOf();
      const failsToCommit = { write: (work) => diary.write((writer) => work(writer).then(fail)) };
      for (const { taps, trouble } of steps) {
        for (const id of taps) inbox.files.set(`${id}.json`, tap(`${id}`, '2026-03-02T07:00'));
        const merge = () =>
          mergeInbox({ ...inbox, [trouble]: fail }, trouble === 'commit' ? failsToCommit : diary, NOW);
        await Promise.allSettled(trouble === 'overlap' ? [merge(), merge()] : [merge()]);
      }
      await mergeInbox(inbox, diary, NOW);
      const tapped = new Set(steps.flatMap(({ taps }) => taps.map(String)));
      expect((await events(diary)).map(({ id }) => id).sort()).toEqual([...tapped].sort());
      expect(inbox.files.size).toBe(0);
    }),
    { seed: 7, numRuns: 60 },
  );
});

test('Home asks about assumed entries of the last week and from a fast clock, newest first', async () => {
  const { diary } = await testDiary([stool('2026-03-03T08:00', 3)]);
  const taps = [tap('old', '2026-02-20T07:00'), tap('recent', '2026-03-02T07:00'), tap('fast', '2026-03-09T07:00')];
  await mergeInbox(inboxOf(...taps), diary, NOW);
  expect(await diary.read((reader) => eventsToConfirm(reader, NOW))).toMatchObject([{ id: 'fast' }, { id: 'recent' }]);
});

test('Home does not ask about stools that a spreadsheet only counted', async () => {
  const { diary } = await testDiary();
  expect((await importInto(diary, 'Date,BMs,Type\n2026-03-02,3,6')).count).toBe(3);
  expect(await diary.read((reader) => eventsToConfirm(reader, NOW))).toEqual([]);
});

test('a merge that Delete all overtakes puts nothing into the emptied diary', async () => {
  const { diary } = await testDiary();
  const inbox = inboxOf(FIXTURE);
  inbox.read = async () => {
    inbox.files.clear();
    await deleteAll(diary);
    return FIXTURE;
  };
  await mergeInbox(inbox, diary, NOW);
  expect(await events(diary)).toEqual([]);
});
