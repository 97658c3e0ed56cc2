import { afterEach, expect, test } from 'vitest';
import { ENGLISH, speak } from '../../../src/text/i18n';
import { read, sample } from './support';

afterEach(() => speak(ENGLISH));

test('the language changes what an import says, and nothing that it stores', async () => {
  const inputs = [
    ...['bearable.csv', 'cara-care', 'diary.csv', 'mysymptoms.csv'].map(sample),
    '_id,date,type,color\n1,2026-03-14 08:00,4,Green',
    'Date,Kind,\n2026-03-14 08:00,stool,Type 4\n2026-03-14 09:00,gas,Type 2',
  ];
  const readAll = () => Promise.all(inputs.map((input) => read(input)));
  const english = await readAll();
  speak({ ...ENGLISH, messages: new Proxy({}, { get: () => 'Anders' }) });
  const other = await readAll();
  expect(other.map(({ records }) => records)).toEqual(english.map(({ records }) => records));
  const said = other.flatMap(({ notices, skipped }) => [...notices, ...skipped.map(({ reason }) => reason)]);
  expect(new Set(said)).toEqual(new Set(['Anders']));
});

test('a value that no record can have is named in plain words, as is a column with no name', async () => {
  const own = await read('time,kind,bristol,stress\n2026-03-14T08:00Z,bowel,4,99');
  expect(own.skipped.map(({ reason }) => reason)).toEqual(['A value is out of range (stress)']);
  const bare = await read('2026-03-14 08:00,Type 4,home');
  expect(bare.notices).toEqual(['These columns are not imported: “Column 3”.']);
});
