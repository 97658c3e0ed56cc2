import { expect, test } from 'vitest';
import { phoneLink } from '../../src/diary/careTeam';
import { amountTyped, asTyped, measureTyped, offeredMeasures, usualUnit } from '../../src/diary/edits/measurements';
import { amountText } from '../../src/diary/measures';
import { sliceOf } from '../../src/diary/slice';
import { latestMeasurements } from '../../src/diary/store/measurements';
import { measurementSeries } from '../../src/figures/measurements';
import { readMeasurementTrends } from '../../src/figures/trends/measurements';
import { file, importInto } from '../files/import/support';
import { measured, testDiary } from '../support/diary';

const spaced = (text) => text.replaceAll('\u00A0', ' ');
const MARCH = { from: '2026-03-01', to: '2026-03-31' };

test.each([
  ['weight', 'kg', '68,4', '', '68.4 kg'],
  ['weight', 'kg', ' 68.45 KG', '', '68.45 kg'],
  ['weight', 'st', '10', '11,5', '10 st 11.5 lb'],
  ['weight', 'st', '10.5', '', '10 st 7 lb'],
  ['weight', 'st', '10', '14', 'pounds'],
  ['weight', 'kg', '684', '', 'impossible'],
  ['weight', 'kg', '<60', '', 'notNumber'],
  ['temperature', '°C', '101', '', 'impossible'],
  ['temperature', '°F', '101', '', '101 °F'],
  ['calprotectin', 'µg/g', '< 50', '', '<50 µg/g'],
  ['calprotectin', 'µg/g', '>1,800', '', '>1800 µg/g'],
  ['calprotectin', 'µg/g', '1.800', '', '1800 µg/g'],
  ['crp', 'mg/dL', ',35', '', '0.35 mg/dL'],
  ['crp', 'mg/L', '-1', '', 'impossible'],
  ['crp', 'mg/L', '4-5', '', 'notNumber'],
  ['crp', 'mg/L', ' ', '', 'empty'],
  ['Steps', '', '10,000', '', 'ambiguous'],
  ['Urine density', '', '1.025', '', '1.025'],
])('%s in %s, typed as “%s” “%s”, is %s', (name, unit, number, pounds, expected) => {
  const amount = amountTyped({ name, unit, number, pounds, bound: null });
  if (typeof amount === 'string') return expect(amount).toBe(expected);
  expect(spaced(amountText(amount))).toBe(expected);
  expect(amountTyped(asTyped({ name, ...amount }))).toEqual(amount);
});

test('a series is in its latest unit, and units that cannot be compared stay apart', () => {
  const records = [
    measured('2026-03-01T08:00', 'Ferritin', 12, 'µg/L'),
    measured('2026-03-02T08:00', 'ferritin', 27, 'pmol/L'),
    measured('2026-03-03T08:00', 'crp', 1.2, 'mg/dl'),
    measured('2026-03-04T08:00', 'CRP', 5, 'mg/L', { bound: '<' }),
    measured('2026-03-05T08:00', 'temperature', 100.4, 'F'),
    measured('2026-03-06T08:00', 'temperature', 37, '°C'),
    measured('2026-03-07T08:00', 'weight', 69.84, 'kg'),
    measured('2026-03-08T08:00', 'weight', 10.5, 'st'),
  ];
  const series = measurementSeries(sliceOf(records, MARCH));
  expect(series.map(({ label, points }) => [label, ...points.map(({ text }) => spaced(text))])).toEqual([
    ['Weight', '11 st', '10 st 7 lb'],
    ['Temperature', '38 °C', '37 °C'],
    ['CRP', '12 mg/L', '<5 mg/L'],
    ['Ferritin', '12 µg/L'],
    ['Ferritin', '27 pmol/L'],
  ]);
});

test('a trend reaches back for rare tests, and the sheet offers what was last used', async () => {
  const { diary } = await testDiary([
    ...['02-20', '03-01', '03-10', '03-20', '03-31'].map((day) => measured(`2026-${day}T08:00`, 'weight', 150, 'lb')),
    ...[900, 620, 240, 60].map((value, month) =>
      measured(`2025-0${month + 5}-01T00:00`, 'calprotectin', value, 'µg/g'),
    ),
    measured('2024-01-01T08:00', 'Waist', 80, 'cm'),
  ]);
  const [weight, calprotectin, ...others] = await diary.read((reader) => readMeasurementTrends(reader, MARCH));
  expect(weight).toMatchObject({ range: MARCH, scale: [147, 153], places: Array(4).fill({ y: 0.5 }) });
  expect(calprotectin).toMatchObject({ range: { from: '2025-06-01' }, scale: [0, 700], first: { value: 620 } });
  expect(others).toEqual([]);

  const latest = await diary.read((reader) => latestMeasurements(reader, 1));
  const names = [' waist', 'crp', 'Weight', 'Pulse'].map((word) => measureTyped(word, offeredMeasures(latest)));
  expect(names.map((name) => `${name} ${usualUnit(name, latest)}`)).toEqual([
    'Waist cm',
    'crp mg/L',
    'weight lb',
    'Pulse ',
  ]);
});

test('rows typed into an export are read as the sheet reads them, once', async () => {
  const rows = ['Weight;68,4;kg', 'calprotectin;>1,800;ug/g', 'crp;high;mg/L'];
  const csv = ['time;kind;name;value;unit', ...rows.map((row) => `2026-03-02 08:00;measurement;${row}`)].join('\n');
  const { diary } = await testDiary();
  await importInto(diary, file(csv));
  await importInto(diary, file(csv));
  const series = measurementSeries(await diary.read((reader) => reader.slice(MARCH)));
  expect(series.flatMap(({ points }) => points.map(({ text }) => spaced(text)))).toEqual(['68.4 kg', '>1800 µg/g']);
});

test.each([
  ['020 7946 0123', 'tel:02079460123'],
  ['+44 (0)20 7946-0123 ext. 45', 'tel:+442079460123,45'],
  ['\u202a(202) 555-0123\u202c', 'tel:2025550123'],
  ['111', 'tel:111'],
  ['', null],
  ['Ward 12', null],
  ['*21*123#', null],
  ['020 7946 0123 or 111', null],
])('the care team’s number “%s” calls %s', (written, link) => expect(phoneLink(written)).toBe(link));

test('the latest of each measure are found by name, whatever its case, in time order', async () => {
  const { diary } = await testDiary([
    ...[1, 2, 3].map((day) => measured(`2026-03-0${day}T08:00`, 'weight', 70 + day, 'kg')),
    ...['Waist', 'waist', 'WAIST'].map((name, day) => measured(`2026-02-0${3 - day}T08:00`, name, 80 + day, 'cm')),
    measured('2020-01-01T08:00', 'crp', 5, 'mg/L'),
  ]);
  const latest = await diary.read((reader) => latestMeasurements(reader, 2));
  expect(latest.map(({ value }) => value)).toEqual([5, 81, 80, 72, 73]);
});
