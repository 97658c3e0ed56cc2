import { getDocumentProxy } from 'unpdf';
import { describe, expect, test } from 'vitest';
import { DIAGNOSES, setting } from '../../src/diary/records/settings';
import { validate } from '../../src/diary/records/types';
import { recordsSource } from '../../src/report/gather';
import { makeReport } from '../../src/report/makeReport';
import { paperFor, sinceLastReport, skipsDays } from '../../src/report/options';
import { currentVoice, ENGLISH } from '../../src/text/i18n';
import { daysIn, lastDays } from '../../src/time/day';
import { checkIn, food, stool } from '../support/diary';
import { readPdf } from '../support/pdf';
import { readTags } from './readTags';
import { fonts, make, MARCH, OPTIONS, print } from './support';

const noted = (note) => [stool('2026-03-05T09:00', 4, { note })];

const EVERYTHING = {
  blood: 'obvious',
  black: true,
  mucus: true,
  night: true,
  straining: true,
  incomplete: true,
  accident: true,
  urgency: true,
  pain: true,
  stress: 4,
};

function crowded(range) {
  const medicines = [1, 2, 3, 4].map((number) =>
    validate({
      type: 'medicine',
      id: `m${number}`,
      name: `Prolonged-release medicine ${number}`,
      dose: '1.2 g',
      startDay: '2020-01-01',
    }),
  );
  const days = daysIn(range).flatMap((day, index) => [
    ...[1, 2, 3].map((hour) =>
      stool(`${day}T0${hour}:00`, 1 + ((index + hour) % 7), {
        ...EVERYTHING,
        blood: ['streaks', 'obvious', 'alone'][hour - 1],
      }),
    ),
    checkIn(day, { pain: 10, bloating: 3, nausea: 3, period: true }),
  ]);
  return [setting('diagnoses', [...DIAGNOSES]), setting('usualStoolsADay', 2), ...medicines, ...days];
}

function expectTidy(pages) {
  for (const { pieces, width, height } of pages)
    for (const [index, piece] of pieces.entries()) {
      const isInside = piece.x > 41 && piece.x + piece.width < width - 41 && piece.y > 27 && piece.y < height - 30;
      const overlapped = pieces.find(
        (other, at) =>
          at > index &&
          Math.abs(other.y - piece.y) < 0.6 * Math.min(other.height, piece.height) &&
          other.x < piece.x + piece.width - 0.3 &&
          piece.x < other.x + other.width - 0.3,
      );
      if (!isInside || overlapped) expect.fail(`"${piece.text}" runs into ${overlapped?.text ?? 'the margin'}`);
    }
}

test.each([
  [1, 'a4'],
  [30, 'letter'],
  [93, 'a4'],
  [365, 'a4'],
  [1100, 'a4'],
])('a crowded diary of %i days on %s has no text in the margins or over other text', async (days, paper) => {
  const range = lastDays(days, '2026-03-30');
  const sections = days > 30 ? ['summary', 'calendar'] : OPTIONS.sections;
  const { pages } = await print(crowded(lastDays(2 * days, range.to)), {
    range,
    paper,
    sections,
    name: 'W'.repeat(80),
  });
  expectTidy(pages);
  expect(pages[0].text).toContain('Prolonged-release medicine 4 1.2 g: daily since');
});

test('the patient’s name and questions are on page one, even on a crowded Letter page', async () => {
  const options = { paper: 'letter', name: 'A. Patient', questions: 'Is this dose right?\nDo I need a scan?' };
  const { pages } = await print(crowded(MARCH), options);
  expect(pages[0].text).toContain('The patient’s questions Is this dose right? Do I need a scan?');
  for (const [index, { text }] of pages.entries()) {
    expect(text).toContain('A. Patient');
    expect(text).toContain(`Page ${index + 1} of ${pages.length}`);
  }
});

test('a note longer than a page wraps and loses no word', async () => {
  const words = Array.from({ length: 1500 }, (_, index) => `w${index}`);
  const { pages, text } = await print(noted(`${words.join(' ')} ${'Z'.repeat(300)}`));
  expectTidy(pages);
  expect(text.match(/\bw\d+/g)).toEqual(words);
  expect(text.match(/Z/g)).toHaveLength(300);
});

test('accents, Greek and Cyrillic come out as typed', async () => {
  const note = 'Crème brûlée, żółć, İğne, phở; πόνος στην κοιλιά; болит живот, їжа; officinal 38 °C ½';
  const { text, made } = await print(noted(note.normalize('NFD')), { name: 'Ζωή Иванова' });
  expect(text).toContain(note);
  expect(text).toContain('Ζωή Иванова');
  expect(made.hasMissingCharacters).toBe(false);
});

test('each character that cannot be drawn is marked, and its page says so', async () => {
  const { pages, made } = await print(noted('a 肚子 b 😀 c ❤️ d दर्द e \u0000'));
  expect(pages.at(-1).text).toContain('a �� b � c � d ���� e �');
  expect(pages.map(({ text }) => text.includes('� marks a character'))).toEqual([false, true]);
  expect(made.hasMissingCharacters).toBe(true);
});

test('text that looks like PDF code stays text', async () => {
  const code = '> Tj ET (x) \\ /JavaScript %%EOF';
  expect((await print(noted(code), { name: code, questions: code })).text.split(code)).toHaveLength(5);
});

test('only the chosen sections are printed, and notes can be kept back', async () => {
  const headings = /Signs and symptoms|Calendar|Possible food triggers|Entries|private/g;
  const printed = async (sections) => (await print(noted('private'), { sections })).text.match(headings);
  expect(await printed(OPTIONS.sections)).toEqual([
    'Signs and symptoms',
    'Calendar',
    'Possible food triggers',
    'Entries',
    'private',
  ]);
  expect(await printed(['calendar', 'entries'])).toEqual(['Calendar', 'Entries']);
  expect(await printed(['triggers', 'notes'])).toEqual(['Possible food triggers']);
});

test('every page made from the sample diary says so', async () => {
  const { pages } = await print(noted(''), { isSample: true });
  expect(pages.map(({ text }) => text.includes('Sample diary'))).toEqual([true, true]);
});

test('the paper follows the region', async () => {
  const sizeIn = async (region) => {
    const [{ width, height }] = (await print(noted(''), { paper: paperFor(region) })).pages;
    return [Math.round(width), Math.round(height)];
  };
  expect(await sizeIn('US')).toEqual([612, 792]);
  expect(await sizeIn('GB')).toEqual([595, 842]);
});

test.each([
  [{ range: { from: '2026-04-01', to: '2026-04-30' } }, 'Nothing is logged for 1 Apr 2026 to 30 Apr 2026'],
  [{ range: { from: '2026-03-30', to: '2026-03-01' } }, 'The first day comes after the last day'],
  [{ range: { from: '1026-03-01', to: '2026-03-30' } }, 'at most 10 years'],
  [{ sections: ['notes'] }, 'at least one section'],
  [{ questions: '?'.repeat(1001) }, 'at most 1,000 characters'],
])('a report that cannot be made says why: %#', async (options, reason) => {
  expect(await make(noted(''), options)).toEqual({ ok: false, message: expect.stringContaining(reason) });
});

test('the file names its language and title, and its outline leads to the page of each section', async () => {
  const made = await make(noted('Fine'), { questions: 'Why?' });
  const document = await getDocumentProxy(new Uint8Array(made.bytes));
  expect((await document.getMetadata()).info).toMatchObject({ Title: 'Bowel diary report', Language: 'en-GB' });
  expect(await document.getViewerPreferences()).toMatchObject({ DisplayDocTitle: true });
  const { pages } = await readPdf(made.bytes);
  const outline = await document.getOutline();
  expect(outline.map(({ title }) => title)).toEqual(
    expect.arrayContaining(['Stool form', 'The patient’s questions', 'Calendar', 'Possible food triggers', 'Entries']),
  );
  for (const { title, dest } of outline) expect(pages[await document.getPageIndex(dest[0])].text).toContain(title);
});

test('progress only moves forward', async () => {
  const steps = [];
  await makeReport(recordsSource(crowded(MARCH)), OPTIONS, fonts, (progress) => void steps.push(progress));
  expect(steps.filter((step, index) => step < steps[index - 1] - 1e-9)).toEqual([]);
  expect(steps.at(-1)).toBeGreaterThan(0.9);
});

test('"since my last report" repeats no day, and skips none', () => {
  expect(sinceLastReport('2026-03-05', '2026-04-01')).toEqual({ from: '2026-03-06', to: '2026-04-01' });
  expect([null, '2026-04-01'].map((day) => sinceLastReport(day, '2026-04-01'))).toEqual([null, null]);
  const ends = [null, '2026-03-10', '2026-02-28', '2026-02-27'];
  expect(ends.map((day) => skipsDays(day, MARCH))).toEqual([false, false, false, true]);
});

test('a long food name is printed whole', async () => {
  const label = 'Wurstsalatkräuterwürzung';
  const records = daysIn(MARCH).flatMap((day, index) => [
    stool(`${day}T09:00`, 4),
    ...(index % 3 ? [] : [food(`${day}T08:00`, 'c')]),
  ]);
  const { text, pages } = await print([validate({ type: 'chip', id: 'c', label }), ...records], {
    sections: ['triggers'],
  });
  expect(text).toContain(label);
  expectTidy(pages);
});

describe('in a voice of its own', () => {
  const every = (translation) => new Proxy({}, { get: () => translation });
  const sections = ['summary', 'calendar', 'entries'];

  test('no word or date is that of the screens, which keep theirs between its steps', async () => {
    const voice = { ...ENGLISH, locale: 'ru-RU', messages: every('ж') };
    const records = crowded(MARCH).filter(({ type }) => type !== 'medicine');
    const between = new Set();
    const made = await makeReport(
      recordsSource(records),
      { ...OPTIONS, sections, voice },
      fonts,
      () => void between.add(currentVoice()),
    );
    const { text } = await readPdf(made.bytes);
    expect(text).toContain('март');
    expect(text + (await readTags(made.bytes)).withRole('Figure').map(({ alt }) => alt)).not.toMatch(/[a-z]/i);
    expect([...between]).toEqual([ENGLISH]);
  });

  test('another region’s dates and times fit', async () => {
    const { pages, text } = await print(crowded(MARCH), { sections, voice: { ...ENGLISH, locale: 'en-US' } });
    expect(text).toMatch(/Mon, Mar 2, 2026 1:00\sAM/);
    expectTidy(pages);
  });
});
