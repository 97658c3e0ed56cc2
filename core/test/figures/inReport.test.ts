// What Statistics takes care to say, the doctor's report has to say too.
import { expect, test } from 'vitest';
import { print } from '../report/support';
import { stool } from '../support/diary';

test('stools that a spreadsheet counted are not put down to a shortcut', async () => {
  const { text } = await print([stool('2026-03-05T12:00', 4, { assumed: true, source: 'import' })]);
  expect(text).toContain('1 stool, counted in frequency');
  expect(text).not.toMatch(/shortcut|type 4/);
});

test('a stool logged every fourth day is not headed as one a day', async () => {
  const stools = ['01', '05', '09', 13, 17, 21, 25, 29].map((date) => stool(`2026-03-${date}T08:00`, 1));
  const { text } = await print(stools);
  expect(text).not.toContain('Stools a day 1.0');
  expect(text).toContain('on 8 of 30 days');
});
