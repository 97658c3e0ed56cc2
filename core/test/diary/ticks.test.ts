import { describe, expect, test } from 'vitest';
import { stopChip } from '../../src/diary/edits/intakes';
import { logEvent } from '../../src/diary/edits/logEvent';
import { amendTick, removeWhole, withFood, withTick } from '../../src/diary/edits/ticks';
import { activeChips, foodsOf } from '../../src/diary/foods';
import { builtInChip } from '../../src/diary/records/chip';
import { validate } from '../../src/diary/records/types';
import { narrow } from '../../src/diary/slice';
import { exportCsv } from '../../src/files/export/csv';
import { undoImport } from '../../src/files/import/history';
import { finish } from '../../src/job';
import { clockText } from '../../src/time/moment';
import { file, importInto } from '../files/import/support';
import { food, moment, stool, testDiary } from '../support/diary';
import { deviceOn, syncInOrder } from '../sync/support/device';
import { memoryCloud } from '../sync/support/memoryCloud';

const [alcohol, coffee, spicy] = ['alcohol', 'coffee', 'spicy'].map(builtInChip);
const read = (diary, from = '2026-03-01', to = '2026-03-31') => diary.read((reader) => reader.slice({ from, to }));
const listed = ({ consumptions }) =>
  consumptions.map((it) => `${it.chipId} ${it.approximate ? '~' : ''}${clockText(it).slice(8)}`);
const intakes = async (diary) => listed(await read(diary));

function ticked(event, chip, hoursBefore = null) {
  const withIt = { ...event, ...withFood(event, chip, true, false) };
  return { ...withIt, ...withTick(withIt, chip, { hoursBefore }) };
}

async function edit(diary, change) {
  const [seen] = (await read(diary)).events;
  await diary.write((writer) => logEvent(writer, { ...seen, ...change(seen) }, seen));
}

const entry = stool('2026-03-10T02:00', 6);
const TICKED = ['alcohol 09T23:00', 'coffee ~10T02:00'];
const FORMS = {
  'by this version': [ticked(ticked(entry, alcohol, 3), coffee)],
  'by version 0.3.1': [
    { ...entry, ticked: ['alcohol', 'coffee'] },
    food('2026-03-09T23:00', 'alcohol', 12, { id: `${entry.id}:alcohol`, recalled: true }),
    // An import gave it an id of another kind.
    food('2026-03-10T02:00', 'coffee', 6, { recalled: true, approximate: true }),
  ],
};

describe.each(Object.entries(FORMS))('a food ticked %s', (_, records) => {
  test('is a recalled intake on its own day, once, however the diary is read', async () => {
    const { diary } = await testDiary(records);
    const slice = await read(diary);
    expect(listed(slice)).toEqual(TICKED);
    expect(slice.consumptions).toMatchObject([12, 6].map((hours) => ({ hours, recalled: true, tickedOn: entry.id })));
    for (const [day, expected] of Object.entries({ '2026-03-09': TICKED.slice(0, 1), '2026-03-11': TICKED })) {
      expect(listed(await read(diary, day, day))).toEqual(expected);
      expect(listed(narrow(slice, { from: day, to: day }))).toEqual(expected);
    }
  });

  test('moves with its entry, and takes another answer to "When?"', async () => {
    const { diary } = await testDiary(records);
    await edit(diary, () => moment('2026-03-25T09:00'));
    expect(await intakes(diary)).toEqual(['alcohol 25T06:00', 'coffee ~25T09:00']);
    await edit(diary, (seen) => withTick(seen, coffee, { hoursBefore: 1 }));
    expect(await intakes(diary)).toEqual(['alcohol 25T06:00', 'coffee 25T08:00']);
  });

  test('goes when it is unticked, and a real one recorded later counts', async () => {
    const { diary } = await testDiary(records);
    for (const chip of [alcohol, coffee]) await edit(diary, (seen) => withFood(seen, chip, false, false));
    expect(await intakes(diary)).toEqual([]);
    await diary.write((writer) => writer.put([food('2026-03-10T01:00', 'coffee')]));
    const { events, consumptions } = await read(diary);
    expect(foodsOf(events[0], consumptions)).toEqual(['coffee']);
  });

  test('goes with its entry, and returns with Undo', async () => {
    const { diary } = await testDiary(records);
    const undo = await diary.write((writer) => removeWhole(writer, [entry.id]));
    expect(await intakes(diary)).toEqual([]);
    await diary.write(undo);
    expect(await intakes(diary)).toEqual(TICKED);
  });

  test('leaves its entry when its row is deleted, and returns with Undo', async () => {
    const { diary } = await testDiary(records);
    const [row] = (await read(diary)).consumptions;
    const undo = await diary.write((writer) => amendTick(writer, row, null));
    expect(await read(diary)).toMatchObject({ events: [{ ticked: ['coffee'] }], consumptions: [{ chipId: 'coffee' }] });
    await diary.write(undo);
    expect(await intakes(diary)).toEqual(TICKED);
  });

  test('can be stopped, and stays off when its entry is corrected', async () => {
    const { diary } = await testDiary(records);
    const [{ consumptions }, { at }] = [await read(diary), moment('2026-03-10T04:00')];
    await diary.write((writer) => stopChip(writer, consumptions, 'coffee', at));
    await edit(diary, () => moment('2026-03-10T03:00'));
    expect([...activeChips((await read(diary)).consumptions, at).keys()]).toEqual(['alcohol']);
  });

  test('goes through an export and an import, and leaves when that is undone', async () => {
    const { diary } = await testDiary();
    const later = stool('2026-03-10T03:00', 4, { unticked: ['alcohol'] });
    const csv = finish(exportCsv([...records, later]));
    expect(Buffer.from(csv).toString()).toContain('T03:00:00+00:00,bowel,4,,,no,no,coffee,');
    const { id } = await importInto(diary, file(csv));
    expect(await intakes(diary)).toEqual(TICKED);
    await diary.write((writer) => undoImport(writer, id));
    expect(await intakes(diary)).toEqual([]);
  });

  test('follows what two devices do to its entry apart', async () => {
    const cloud = memoryCloud();
    const phone = await deviceOn(cloud);
    const tablet = await deviceOn(cloud);
    await phone.diary.write((writer) => writer.put(records));
    await syncInOrder(phone, tablet);
    for (const device of [phone, tablet]) device.clock.now += 1000;
    await edit(phone.diary, () => moment('2026-03-20T09:00'));
    tablet.clock.now += 1000;
    await edit(tablet.diary, (seen) =>
      withFood({ ...seen, ...withFood(seen, coffee, false, false) }, spicy, true, false),
    );
    await syncInOrder(phone, tablet, phone);
    for (const { diary } of [phone, tablet])
      expect(await intakes(diary)).toEqual(['alcohol 20T06:00', 'spicy ~20T09:00']);
  });
});

test('a tick with no time gives way to the intake that is recorded afterwards', async () => {
  const real = ['alcohol', 'coffee'].map((chipId) => food('2026-03-09T22:00', chipId));
  const { diary } = await testDiary([...FORMS['by this version'], ...real]);
  expect(await intakes(diary)).toEqual(['alcohol 09T22:00', 'coffee 09T22:00', 'alcohol 09T23:00']);
});

test('a tick keeps the hours that its chip had', async () => {
  const { diary } = await testDiary([ticked(entry, coffee), { ...coffee, digestionHours: 2 }]);
  expect((await read(diary)).consumptions).toMatchObject([{ hours: 6 }]);
});

test('what version 0.3.1 left adrift reads as it did', async () => {
  const { diary } = await testDiary([
    { ...entry, ticked: ['alcohol', 'coffee'] },
    food('2026-03-05T23:00', 'alcohol', 12, { id: `${entry.id}:alcohol`, recalled: true }),
  ]);
  await edit(diary, () => ({ note: 'cramps' }));
  expect(await intakes(diary)).toEqual(['alcohol 05T23:00']);
});

test('editing an entry of a merged chip doubles no food, and the chips can still be separated', async () => {
  const milk = validate({ type: 'chip', id: 'milk', label: 'milk', digestionHours: 2 });
  const { diary } = await testDiary([{ ...milk, mergedInto: 'lactose' }, ticked(entry, milk, 12)]);
  await edit(diary, () => ({ note: 'cramps' }));
  expect(await intakes(diary)).toEqual(['lactose 09T14:00']);
  await diary.write((writer) => writer.put([milk]));
  expect(await intakes(diary)).toEqual(['milk 09T14:00']);
});
