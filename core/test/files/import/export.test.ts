import { strFromU8 } from 'fflate';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { BUILT_IN_CHIPS } from '../../../src/diary/records/chip';
import { BLOOD_GRADES, DETAIL_FLAGS } from '../../../src/diary/records/event';
import { validate } from '../../../src/diary/records/types';
import { setting } from '../../../src/diary/records/settings';
import { exportCsv } from '../../../src/files/export/csv';
import { finish } from '../../../src/job';
import { sampleDiary } from '../../../src/sample/sampleDiary';
import { food, stool, testDiary } from '../../support/diary';
import { file, importInto, read } from './support';

const csvOf = (records) => finish(exportCsv(records));
const tableOf = (bytes) => Papa.parse(strFromU8(bytes), { skipEmptyLines: true }).data;
const byId = (records) => Object.fromEntries(records.map(({ importId, ...record }) => [record.id, record]));

/** What a German Excel does to a file: it converts whatever looks like a formula, a number or a date. */
function resaved(bytes) {
  const convert = (cell) => {
    if (/^(true|false)$/i.test(cell)) return 'WAHR';
    if (/^\s*-?\d*\.?\d+(e\d+)?\s*$/i.test(cell)) return String(Number(cell)).replace('.', ',');
    if (/^[=+@]|^-./.test(cell)) return '#NAME?';
    return /^(\d+[-/]\d+([-/]\d+)?|march \d+)$/i.test(cell) ? '02.03.2026' : cell;
  };
  const text = Papa.unparse(
    tableOf(bytes).map((row) => row.map(convert)),
    { delimiter: ';' },
  );
  return Buffer.from(`\ufeff${text}`, 'utf16le');
}

const text = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: fc.constantFrom(...'a1 ,;|"\'\n\r\t=-') }),
  fc.constantFrom('=1+1', '007', '1/2', 'March 3', 'TRUE', '-', 'n/a', "'quoted'", '1e5', 'a, "b"'),
);
const name = text.filter((it) => it.trim() && it.trim().length <= 24);
const level = (min, max) => fc.option(fc.integer({ min, max }));
const instant = fc.integer({ min: Date.UTC(2026, 0, 1), max: Date.UTC(2026, 0, 9) });
const moment = { at: instant, offset: fc.integer({ min: -720, max: 840 }) };
const day = instant.map((at) => new Date(at).toISOString().slice(0, 10));
const chipId = fc.constantFrom('coffee', 'lactose', 'fodmaps', 'own-1', 'own-2');
const flags = (...names) => Object.fromEntries(names.map((flag) => [flag, fc.boolean()]));
const drafts = (type, fields) => fc.record({ type: fc.constant(type), id: fc.uuid(), ...fields });
const event = {
  ...moment,
  ...flags('assumed', 'untimed', 'urgency', 'pain', ...DETAIL_FLAGS),
  stress: level(0, 4),
  blood: fc.constantFrom(null, ...BLOOD_GRADES),
  note: text,
  ticked: fc.array(chipId, { maxLength: 2 }),
  unticked: fc.array(chipId, { maxLength: 1 }),
  source: fc.constantFrom('app', 'shortcut', 'import'),
  createdAt: instant,
};
const hours = fc.integer({ min: 1, max: 72 });
const record = fc.oneof(
  drafts('event', { ...event, kind: fc.constant('bowel'), bristol: level(1, 7) }),
  drafts('event', { ...event, kind: fc.constant('blood') }),
  drafts('event', { ...event, kind: fc.constant('gas'), gasIntensity: level(1, 3) }),
  drafts('consumption', {
    ...moment,
    ...flags('recalled', 'approximate'),
    chipId: fc.option(chipId),
    hours,
    stoppedAt: fc.option(instant),
    words: text,
  }),
  drafts('meal', {
    ...moment,
    ...flags('recalled', 'approximate', 'isOneFood'),
    words: text.filter((it) => it.trim()),
    size: fc.constantFrom(null, 'large'),
  }),
  drafts('symptom', {
    ...moment,
    ...flags('untimed'),
    name,
    severity: level(1, 10),
    minutes: level(1, 90),
    site: fc.constantFrom(null, 'lower-left'),
    note: text,
  }),
  drafts('measurement', {
    ...moment,
    ...flags('untimed'),
    name: fc.oneof(name, fc.constant('weight')),
    value: fc.oneof(
      fc.integer({ min: -5000, max: 5000 }).map((n) => n / 1000),
      fc.double({ min: 0, max: 1e9, noNaN: true }),
    ),
    bound: fc.constantFrom(null, '<', '>'),
    unit: fc.constantFrom('', 'kg', '°C', 'µg/g', '%', '10^9/L', '=1'),
    note: text,
  }),
  drafts('correction', { dish: fc.constant('curry'), foodId: chipId, ...flags('holds'), from: fc.option(instant) }),
  drafts('chip', {
    id: chipId,
    label: name.filter((label) => !/^(coffee|lactose|FODMAPs)$/.test(label)),
    digestionHours: hours,
    sortOrder: fc.nat(),
    archived: fc.boolean(),
    mergedInto: fc.option(chipId),
  }),
  drafts('checkIn', {
    day,
    ...flags('noStool', 'period'),
    pain: level(0, 10),
    bloating: level(0, 3),
    nausea: level(0, 3),
    sleep: fc.constantFrom(null, 'poor'),
    periodEdge: fc.constantFrom(null, 'end'),
    leftOut: fc.constantFrom(null, 'travel'),
    note: text,
  }).map((it) => ({ ...it, id: `checkIn:${it.day}` })),
  drafts('medicine', {
    ...flags('archived', 'remind'),
    name,
    form: fc.constantFrom('medicine', 'diet'),
    dose: text,
    startDay: fc.option(day),
    stopDay: fc.option(day),
    everyDays: hours,
    dueFrom: fc.option(day),
  }),
  drafts('missedDose', { medicineId: fc.uuid(), day }),
  drafts('dose', { ...moment, medicineId: fc.uuid(), amount: text }),
  fc.constantFrom(setting('dayStartHour', 4), setting('diagnoses', ['ibs']), setting('lastReportDay', null)),
);
const diaries = fc.uniqueArray(record.map(validate), { selector: ({ id }) => id, maxLength: 25, size: 'max' });

test('export then import loses nothing, also after a spreadsheet program saves the file', async () => {
  await fc.assert(
    fc.asyncProperty(diaries, async (records) => {
      const bytes = csvOf(records);
      for (const version of [bytes, resaved(bytes)]) {
        const back = await read(file(version));
        expect(back.skipped).toEqual([]);
        expect(byId(back.records)).toEqual(byId(records));
      }
    }),
    { seed: 8, numRuns: 120 },
  );
});

test('a whole diary with a food test moves to a new device, and adds nothing to the one that made it', async () => {
  const records = sampleDiary(Date.UTC(2026, 5, 1));
  const [source, target] = [(await testDiary(records)).diary, (await testDiary()).diary];
  const original = await source.read((reader) => reader.all());
  const exported = file(resaved(csvOf(original)));
  expect(original.map(({ type }) => type)).toEqual(expect.arrayContaining(['foodTest', 'foodTestDay']));
  expect((await importInto(source, exported)).count).toBe(0);
  await importInto(target, exported);
  expect(byId(await target.read((reader) => reader.all()))).toEqual(byId(original));
});

test('the first nine columns read as documented, and a note is never a formula', () => {
  const rows = tableOf(
    csvOf([
      stool('2026-03-02T08:10+01:00', 6, { urgency: true, note: '=HYPERLINK("x")' }),
      food('2026-03-02T07:40+01:00', 'fodmaps'),
      stool('2026-03-02T09:00+01:00', 4, { unticked: ['fodmaps'] }),
    ]),
  );
  expect(rows.map((row) => row.slice(0, 9).join())).toEqual([
    'time,kind,bristol,gas_intensity,stress,urgency,pain,foods,note',
    '2026-03-02T07:40:00+01:00,food,,,,,,FODMAPs,',
    '2026-03-02T08:10:00+01:00,bowel,6,,,yes,no,,\'=HYPERLINK("x")',
    '2026-03-02T09:00:00+01:00,bowel,4,,,no,no,-,',
  ]);
});

test('a row copied in a spreadsheet and given another time is a new entry', async () => {
  const [header, row] = tableOf(csvOf([stool('2026-03-02T08:10', 6)]));
  const diary = await read(Papa.unparse([header, row, row, ['2026-03-03T08:10Z', ...row.slice(1)]]));
  expect(diary.stools).toEqual(['2026-03-02T08:10 6', '2026-03-03T08:10 6']);
});

test('a chip with the name of one in the diary joins it', async () => {
  const onion = (id) => ({ ...BUILT_IN_CHIPS[0], id, label: 'Onion' });
  const { diary } = await testDiary([onion('here')]);
  await importInto(diary, file(csvOf([onion('there'), food('2026-03-02T07:40', 'there')])));
  const slice = await diary.read((reader) => reader.slice({ from: '2026-03-02', to: '2026-03-02' }));
  expect(slice.consumptions).toMatchObject([{ chipId: 'here' }]);
});
