// What two devices do apart, and what both then show.
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { amend } from '../../src/diary/edits/amend';
import { answerCheckIn } from '../../src/diary/edits/checkIn';
import { saveMedicine } from '../../src/diary/edits/medicines';
import { builtInChip } from '../../src/diary/records/chip';
import { validate } from '../../src/diary/records/types';
import { join } from '../../src/diary/store/join';
import { revise } from '../../src/diary/store/revise';
import { closed, opened } from '../../src/diary/store/state';
import { exportCsv } from '../../src/files/export/csv';
import { undoImport } from '../../src/files/import/history';
import { finish } from '../../src/job';
import { file, importInto } from '../files/import/support';
import { checkIn, food, measured, moment, stool, symptom } from '../support/diary';
import { contentsOf, deviceOn, syncInOrder } from './support/device';
import { memoryCloud } from './support/memoryCloud';

const DAY = '2026-03-02';
const ENTRY = stool(`${DAY}T08:00`, 4, { id: 'entry', note: 'first' });

const march = ({ diary }) => diary.read((reader) => reader.slice({ from: '2026-03-01', to: '2026-03-31' }));
const change = (fields) => (writer) => amend(writer, ENTRY, { ...ENTRY, ...fields });
const answer = (answers) => (writer) => answerCheckIn(writer, DAY, answers);
const put =
  (...records) =>
  (writer) =>
    writer.put(records);
const remove = (writer) => writer.remove([ENTRY.id]);

/** The second device acts `later` milliseconds after the first. Gives what both show, whichever syncs first. */
async function apart(records, first, second, later = 1000) {
  const shown = [];
  for (const order of [
    [0, 1, 0, 1],
    [1, 0, 1, 0],
  ]) {
    const cloud = memoryCloud();
    const devices = [await deviceOn(cloud, { records }), await deviceOn(cloud)];
    await syncInOrder(...devices);
    devices[0].clock.now += 1000;
    devices[1].clock.now += 1000 + later;
    await devices[0].diary.write(first);
    await devices[1].diary.write(second);
    await syncInOrder(...order.map((index) => devices[index]));
    shown.push(...(await Promise.all(devices.map(march))));
  }
  for (const other of shown) expect(other).toEqual(shown[0]);
  return shown[0];
}

test('a symptom keeps the edits of both, and a period begun on one device is ended on the other', async () => {
  const pain = symptom(`${DAY}T14:00`, 'pain', 5);
  const edit = (fields, day, periodEdge) => async (writer) => {
    await amend(writer, pain, { ...pain, ...fields });
    await answerCheckIn(writer, day, { period: true, periodEdge });
  };
  expect(
    await apart([pain], edit({ severity: 7 }, DAY, 'start'), edit({ site: 'upper' }, '2026-03-08', 'end')),
  ).toMatchObject({ symptoms: [{ severity: 7, site: 'upper' }], periods: [{ from: DAY, to: '2026-03-08' }] });
});

describe('an entry', () => {
  test('keeps a note from one device and a type from the other', async () =>
    expect((await apart([ENTRY], change({ note: 'cramps' }), change({ bristol: 6 }))).events).toMatchObject([
      { note: 'cramps', bristol: 6 },
    ]));

  test.each([1000, 0])('keeps both notes, written %i ms apart, and their common lines once', async (later) => {
    const { events } = await apart(
      [ENTRY],
      change({ note: 'first\ncramps' }),
      change({ note: 'first\nrushed' }),
      later,
    );
    expect(events[0].note.split('\n').sort()).toEqual(['cramps', 'first', 'rushed']);
  });

  test('takes its time and zone from one edit', async () => {
    const [abroad, home] = [moment(`${DAY}T09:00+09:00`), moment(`${DAY}T10:00`)];
    expect((await apart([ENTRY], change(abroad), change(home))).events).toMatchObject([home]);
  });

  test('goes with a later deletion, unless that had not seen its note', async () => {
    expect((await apart([ENTRY], change({ bristol: 6 }), remove)).events).toEqual([]);
    expect((await apart([ENTRY], change({ note: 'unread' }), remove)).events).toMatchObject([{ note: 'unread' }]);
  });

  test('keeps a new type though version 0.3.1 later restates the old one with its note', async () => {
    const body = JSON.stringify({ ...ENTRY, note: 'first, and more' });
    const older = (writer) =>
      writer.merge([{ id: ENTRY.id, type: 'event', updatedAt: 2e12, body, history: null }], { unsent: true });
    expect((await apart([ENTRY], change({ bristol: 6 }), older)).events).toMatchObject([
      { bristol: 6, note: 'first, and more' },
    ]);
  });

  test('keeps a note that arrives while its sheet is open', async () => {
    const both = (writer) => change({ note: 'synced' })(writer).then(() => change({ note: 'typed' })(writer));
    expect((await apart([ENTRY], both, put())).events).toMatchObject([{ note: 'synced\ntyped' }]);
  });
});

test('a measurement never takes its number from one device and its unit from the other', async () => {
  const weight = measured(`${DAY}T08:00`, 'weight', 150, 'kg');
  const correct = (fields) => (writer) => amend(writer, weight, { ...weight, ...fields });
  const { measurements } = await apart([weight], correct({ unit: 'lb', note: 'clinic' }), correct({ value: 68 }));
  expect(measurements).toMatchObject([{ value: 68, unit: 'kg', note: 'clinic' }]);
});

describe('a check-in', () => {
  test('keeps the answers and notes that each device began it with', async () =>
    expect(
      (await apart([], answer({ pain: 6, note: 'cramps' }), answer({ bloating: 2, note: 'tight' }))).checkIns,
    ).toMatchObject([{ pain: 6, bloating: 2, note: 'cramps\ntight' }]));

  test('loses only the answer that was taken back, though that was its last', async () =>
    expect(
      (await apart([checkIn(DAY, { period: true })], answer({ pain: 6, note: 'cramps' }), answer({ period: false })))
        .checkIns,
    ).toMatchObject([{ pain: 6, note: 'cramps', period: false }]));

  test('that is emptied leaves the diary and the cloud', async () => {
    const cloud = memoryCloud();
    const phone = await deviceOn(cloud, { records: [checkIn(DAY, { note: 'private' })] });
    await phone.sync();
    await phone.diary.write(answer({ note: '' }));
    await phone.sync();
    expect(await phone.diary.read((reader) => reader.span())).toBeNull();
    expect(JSON.stringify(contentsOf(cloud))).not.toContain('private');
  });
});

describe('what is added on both devices is one', () => {
  const onion = (id, label) => put({ type: 'chip', id, label }, food(`${DAY}T1${id.charCodeAt(0) % 2}:00`, id));
  const medicine = (id, fields) => validate({ type: 'medicine', id, name: 'Prednisolone', dose: '40 mg', ...fields });

  test('a food, with all its history, also once it is renamed', async () => {
    const { chips, consumptions } = await apart([], onion('a', 'Onion'), onion('b', 'onion '));
    expect([chips.slice(8), consumptions]).toMatchObject([[{ id: 'a' }], [{ chipId: 'a' }, { chipId: 'a' }]]);

    const rename = async (writer) => amend(writer, chips[8], { ...chips[8], label: 'Leek' });
    const renamed = await apart([chips[8], { ...chips[8], id: 'b' }], rename, put());
    expect(renamed.chips.slice(8)).toMatchObject([{ label: 'Leek' }]);
  });

  test('a built-in food, with the edits of both', async () => {
    const coffee = builtInChip('coffee');
    const { chips } = await apart([], put({ ...coffee, digestionHours: 3 }), put({ ...coffee, sortOrder: -1 }));
    expect(chips[0]).toMatchObject({ id: 'coffee', label: null, digestionHours: 3 });
  });

  test('a medicine, with all its doses', async () => {
    const taken = (id, dose) =>
      put(medicine(id, { dose }), {
        type: 'dose',
        id: `of-${id}`,
        medicineId: id,
        ...moment(`${DAY}T0${dose.length}:00`),
      });
    const { medicines, doses } = await apart([], taken('a', '2 mg'), taken('b', '2mg'));
    expect([medicines, doses]).toMatchObject([[{ id: 'a' }], [{ medicineId: 'a' }, { medicineId: 'a' }]]);
  });

  test('a daily medicine, from the earlier first day', async () => {
    const { medicines } = await apart(
      [],
      put(medicine('a', { startDay: '2026-03-03' })),
      put(medicine('b', { startDay: DAY })),
    );
    expect(medicines).toMatchObject([{ startDay: DAY, stopDay: null }]);
  });

  test('and two changes of dose follow each other', async () => {
    const course = medicine('a', { startDay: DAY });
    const lower = (dose, from) => (writer) => saveMedicine(writer, course, { ...course, dose }, from, from);
    const { medicines } = await apart([course], lower('30 mg', '2026-03-09'), lower('20 mg', '2026-03-16'));
    expect(medicines.map(({ dose, startDay, stopDay }) => `${dose} ${startDay} ${stopDay}`)).toEqual([
      '40 mg 2026-03-02 2026-03-08',
      '30 mg 2026-03-09 2026-03-15',
      '20 mg 2026-03-16 null',
    ]);
  });
});

describe('undoing an import', () => {
  const SHEET = 'Time,Type,Pain (0-10),Foods\n2026-03-03 08:00,5,2,latte';
  const undo = ({ diary }, { id }) => diary.write((writer) => undoImport(writer, id));
  const everything = ({ diary }) => diary.read((reader) => reader.all());

  test.each([
    ['before sync is on', false],
    ['while sync is on', true],
  ])('of another device’s export, %s, takes nothing from that device', async (_, isOn) => {
    const cloud = memoryCloud();
    const phone = await deviceOn(cloud, {
      records: [ENTRY, checkIn(DAY, { pain: 3 }), { type: 'chip', id: 'kiwi', label: 'kiwi' }],
    });
    await importInto(phone.diary, SHEET);
    const [before, exported] = [await march(phone), file(finish(exportCsv(await everything(phone))))];
    const tablet = await deviceOn(cloud);
    if (!isOn) await phone.sync();
    const done = await importInto(tablet.diary, exported);
    if (isOn) await tablet.sync();
    await undo(tablet, done);
    expect(await everything(tablet)).toEqual([]);
    await syncInOrder(tablet, phone, tablet, phone);
    expect([await march(phone), await march(tablet)]).toEqual([before, before]);
  });

  test('takes its entries from the devices that they reached, but for those edited there', async () => {
    const cloud = memoryCloud();
    const [phone, tablet] = [await deviceOn(cloud), await deviceOn(cloud)];
    const done = await importInto(phone.diary, SHEET);
    await syncInOrder(phone, tablet);
    await tablet.put({ ...(await march(tablet)).events[0], note: 'mine' });
    await undo(phone, done);
    await syncInOrder(phone, tablet, phone);
    expect([await everything(phone), await everything(tablet)]).toMatchObject(Array(2).fill([{ note: 'mine' }]));
  });
});

test('edits join to the same record in any order, and with repeats', () => {
  const edits = fc.array(
    fc.record({
      from: fc.nat(),
      time: fc.integer({ min: 2e12, max: 2e12 + 3 }),
      fields: fc.record(
        { pain: fc.constantFrom(null, 1), nausea: fc.nat(2), note: fc.constantFrom('', 'a', 'b') },
        { requiredKeys: [] },
      ),
    }),
    { minLength: 3, maxLength: 8 },
  );
  const check = fc.property(edits, (steps) => {
    const versions = [revise(undefined, checkIn(DAY, { pain: 5 }), 2e12)];
    for (const { from, time, fields } of steps) {
      const [a, b] = [versions[from % versions.length], versions[(from >> 4) % versions.length]];
      const previous = join(a, b);
      const record = checkIn(DAY, { ...JSON.parse(previous.body ?? '{}'), ...fields });
      versions.push(revise(previous, record, Math.max(time, previous.updatedAt + 1)) ?? previous);
    }
    const shown = (list) => {
      const { body, ...rest } = closed(opened(list.reduce(join)));
      return [rest, checkIn(DAY, JSON.parse(body ?? '{}'))];
    };
    expect(shown([...versions, ...versions].reverse())).toEqual(shown(versions));
  });
  fc.assert(check, { seed: 1, numRuns: 500 });
});
