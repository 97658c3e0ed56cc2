import { expect, test } from 'vitest';
import { startDocument } from '../../src/report/pdf/document';
import { daysIn } from '../../src/time/day';
import { checkIn, stool } from '../support/diary';
import { readTags } from './readTags';
import { fonts, make, MARCH } from './support';

const DIARY = [
  stool('2026-02-27T09:00', 1),
  stool('2026-03-01T09:00', 4),
  stool('2026-03-03T08:00', 6, { blood: 'streaks' }),
  stool('2026-03-03T19:30', 6, { note: 'Cramps' }),
  stool('2026-03-04T10:00', 4, { assumed: true }),
];
const FOUR_DAYS = { range: { from: '2026-03-01', to: '2026-03-04' } };
const BUSY = daysIn(MARCH).flatMap((day) => [1, 2, 3, 4, 5, 6, 7].map((type) => stool(`${day}T0${type}:00`, type)));

const tagsOf = async (records, options) => readTags((await make(records, options)).bytes);
const cellsOf = ({ children }) => children.map(({ role, text }) => `${role} ${text}`.trim());

test('the file says that it is tagged, and has a title with a heading for each section', async () => {
  const { markInfo, tags } = await tagsOf(DIARY, { ...FOUR_DAYS, questions: 'Why?' });
  expect(markInfo.Marked).toBe(true);
  expect(cellsOf({ children: tags.filter(({ role }) => /^H\d$/.test(role)) })).toEqual([
    'H1 Bowel diary report',
    'H2 Stools by day',
    'H2 Signs and symptoms',
    'H2 Stool form',
    'H2 The patient’s questions',
    'H2 Calendar',
    'H2 Possible food triggers',
    'H2 About the figures',
    'H2 Entries',
  ]);
});

test('all text is reached through the tags, except margins, keys and repeats', async () => {
  const { artifacts, unreached } = await tagsOf(DIARY, FOUR_DAYS);
  expect(unreached).toEqual([]);
  expect(artifacts).toEqual([
    'types 1–2 types 3–5 types 6–7 type not seen not logged Before Patient-reported diary. Not a diagnosis. Page 1 of 2',
    '×2 stools that day blood or black gas type not seen not logged 4 6 6 Bowel diary report 1 Mar 2026 to 4 Mar 2026 Page 2 of 2',
  ]);
});

test('what only the footer says is read once', async () => {
  const { withRole } = await tagsOf(BUSY, { name: '肚' });
  const paragraphs = withRole('P').map(({ text }) => text);
  expect(paragraphs.filter((text) => /marks a character|^Patient-reported diary/.test(text))).toHaveLength(2);
});

test('tables have header cells for their columns and rows', async () => {
  const rows = (await tagsOf(DIARY, FOUR_DAYS)).withRole('TR').map(cellsOf);
  for (const row of [
    ['TH The app’s split', 'TH Hard 1–2', 'TH Normal 3–4', 'TH Loose 5–7'],
    ['TH This period', 'TD 0%', 'TD 33%', 'TD 67%'],
    ['TD', 'TH Days logged', 'TH Stools a day', 'TH Longest gap', 'TH Blood'],
    ['TH Sign', 'TH Whole period', 'TH Last', 'TH Before'],
    ['TH Day', 'TH Time', 'TH Entry', 'TH Details'],
    ['TH Sun, 1 Mar 2026', 'TD 9:00', 'TD Stool, type 4', 'TD'],
    ['TH Tue, 3 Mar 2026', 'TD 8:00', 'TD Stool, type 6', 'TD Blood (streaks)'],
    ['TD 19:30', 'TD Stool, type 6', 'TD “Cramps”'],
  ])
    expect(rows).toContainEqual(row);
});

test('a table over several pages has one head, and each day heads all its rows', async () => {
  const { bytes, pages } = await make(BUSY, { sections: ['entries'] });
  expect(pages).toBeGreaterThan(2);
  expect((await readTags(bytes)).withRole('TH')).toHaveLength(4 + 30);
  // pdf.js does not pass on a cell's attributes.
  const file = Buffer.from(bytes).toString('latin1');
  expect(file.match(/\/Scope\/Column/g)).toHaveLength(4);
  expect(file.match(/\/Scope\/Row\/RowSpan 7/g)).toHaveLength(30);
});

test('a cell that runs over pages is read in full', async () => {
  const words = Array.from({ length: 1500 }, (_, index) => `w${index}`);
  const { withRole } = await tagsOf([stool('2026-03-05T09:00', 4, { note: words.join(' ') })]);
  const parts = withRole('TD').filter(({ text }) => /w\d/.test(text));
  expect(parts.length).toBeGreaterThan(1);
  expect(parts.flatMap(({ text }) => text.match(/w\d+/g))).toEqual(words);
});

test('a space keeps the last word of a line apart from the first of the next', async () => {
  const { flow } = await startDocument({ title: 'Title', locale: 'en-GB', paper: 'a4' }, fonts);
  flow.paragraph('First\nsecond');
  const glyphs = flow.page.takeContent().match(/\w+(?=> Tj)/g);
  expect(glyphs.join('')).toContain(flow.type.faces.regular.shape('First second').hex);
});

test('each chart and month is a figure whose alternative text gives what it shows', async () => {
  const { withRole } = await tagsOf(DIARY, FOUR_DAYS);
  expect(withRole('Figure').map(({ alt }) => alt)).toEqual([
    'Bar chart: Stools by day, 1 Mar 2026 to 4 Mar 2026. Highest: 2, for 3 Mar 2026. The bars in order: 1; not logged; 2; 1.',
    'Blood or black on 1 day, 3 Mar 2026.',
    expect.stringMatching(
      /^Bar chart of Bristol types\. Type 1: 0 stools, 0%, before 100%\. .* Type 6: 2 stools, 67%, before 0%\./,
    ),
    'March 2026. 1 Mar: 1 stool, type 4. 2 Mar: not logged. 3 Mar: 2 stools, type 6, blood or black. 4 Mar: 1 stool, type not seen.',
  ]);
});

test('the charts of a period without stools say so', async () => {
  const { withRole } = await tagsOf([checkIn('2026-03-02', { bloating: 1 })], { ...FOUR_DAYS, sections: ['summary'] });
  expect(withRole('Figure').map(({ alt }) => alt)).toEqual([
    'Bar chart: Stools by day, 1 Mar 2026 to 4 Mar 2026. The bars in order: not logged; logged, stools not known; not logged; not logged.',
    'Bloating on 1 day, 2 Mar 2026.',
    'Bar chart of Bristol types. No stool has an observed type.',
  ]);
});
