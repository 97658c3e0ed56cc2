import { afterEach, expect, test } from 'vitest';
import { messageFaults } from '../../scripts/lib/messageFaults.mjs';
import { mealsReader } from '../src/diary/mealContents';
import { sliceOf } from '../src/diary/slice';
import { GROUPS } from '../src/diary/records/programme';
import { foodsFor, portionWords } from '../src/evidence/foodTests/programme/foods';
import { mealReader } from '../src/food/knowledge';
import { sentences } from '../src/report/sections/phrases';
import { loadVoice } from '../src/text/catalogues';
import { formatDay, formatMonthName, formatTenths } from '../src/text/format';
import { ENGLISH, firstLanguageOf, inVoice, speak } from '../src/text/i18n';
import { listText } from '../src/text/list';

afterEach(() => speak(ENGLISH));

test('the language is the first of the device’s that the app has', () => {
  const lists = [['de-AT', 'en'], ['ca-ES', 'es-ES', 'en'], ['en-DE', 'de'], ['fr-FR'], []];
  expect(lists.map(firstLanguageOf)).toEqual(['de', 'es', 'en', 'en', 'en']);
});

test.each([
  ['en', 'de-DE', 'March'],
  ['de', 'en-US', 'März'],
  ['es', 'de-DE', 'marzo'],
])('%s on a device set to %s has its own months', async (language, tag, month) => {
  speak(await loadVoice(language, { tag, region: tag.slice(3), uses24hourClock: null }));
  expect(formatMonthName('2027-03')).toBe(month);
});

test('numbers are written as the device’s region writes that language', async () => {
  const voices = [await loadVoice('es'), await loadVoice('es', { tag: 'es-MX', region: 'MX' })];
  expect(voices.map((voice) => inVoice(voice, () => formatTenths(1.5)))).toEqual(['1,5', '1.5']);
});

test('a Spanish list ends with "e" before the sound "i"', async () => {
  speak(await loadVoice('es'));
  const lists = ['hinchazón', 'Infliximab', 'hígado', 'hielo', 'yogur'].map((last) => listText(['ajo', last]));
  expect(lists).toEqual(['ajo e hinchazón', 'ajo e Infliximab', 'ajo e hígado', 'ajo y hielo', 'ajo y yogur']);
});

test('a German sentence of the report that ends on a short date has one full stop', async () => {
  speak(await loadVoice('de'));
  const ending = (day) => `Blut ${formatDay(day)}.`;
  expect(sentences([ending('2027-01-06'), false, ending('2027-05-06')])).toBe('Blut 6. Jan. Blut 6. Mai.');
});

test.each(['de', 'es'])(
  'in %s the programme’s cups give millilitres, and are read as without them',
  async (language) => {
    speak(await loadVoice(language));
    const read = mealReader({ language });
    const cups = GROUPS.flatMap((group) => foodsFor(group, false))
      .flatMap((food) => [1, 2, 3].map((size) => portionWords(food, size)))
      .filter((words) => /Tasse|taza/.test(words));
    expect(cups).toHaveLength(21);
    for (const words of cups) {
      expect(words).toMatch(/ \(\d+ ml\)$/);
      expect(read(words)).toEqual({ ...read(words.replace(/ \(.*/, '')), unknown: [] });
    }
  },
);

test('a meal is read in the user’s language, whatever the report’s', async () => {
  const kitchen = sliceOf([], { from: '2027-03-01', to: '2027-03-01' });
  const read = () => mealsReader(mealReader, kitchen)({ words: 'tortilla', at: 0 });
  const [english, spanish] = [read(), await loadVoice('es')];
  expect(inVoice(spanish, read)).toEqual(english);
  speak(spanish);
  expect(read()).not.toEqual(english);
});

test.each([
  ['{n, plural, one {# day} other {# days}}', '{n, plural, one {ein Tag} other {# Tage}}', null],
  ['Save', '', 'has no translation'],
  ['Save', undefined, 'is not in the catalogue'],
  [undefined, 'Speichern', 'is no longer used'],
  ['{from} to {to}', '{von} bis {to}', 'other placeholders'],
  ['{n, plural, other {# in {month}}}', '{n, plural, other {#}}', 'other placeholders'],
  ['{x, select, gas {Gas} other {Stool}}', '{x, select, Wind {Wind} other {Stuhl}}', 'other placeholders'],
  ['{n} days', '{n Tage', 'does not parse'],
])('the catalogue check on “%s” as “%s”', (message, translation, fault) => {
  const faults = messageFaults(
    message ? { id: { message } } : {},
    translation === undefined ? {} : { id: { translation } },
  );
  expect(faults).toEqual(fault ? [expect.stringContaining(fault)] : []);
});
