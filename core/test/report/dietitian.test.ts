import { expect, test } from 'vitest';
import { challengeOf, gutOf, programmeOf } from '../evidence/foodTests/programmeFixtures';
import { checkIn, food, stool, symptom } from '../support/diary';
import { readPdf } from '../support/pdf';
import { meal } from './patients';
import { readTags } from './readTags';
import { make, print } from './support';

const DIARY = [
  stool('2026-03-02T07:00', 4),
  meal('2026-03-02T08:00', 'Porridge w/ oat milk'),
  food('2026-03-02T08:10', 'coffee'),
  meal('2026-03-02T13:00', 'Mum’s onion soup', { size: 'large' }),
  symptom('2026-03-02T15:00', 'bloating', 7, { note: 'private' }),
  stool('2026-03-02T16:00', 6, { urgency: true }),
  checkIn('2026-03-02', { sleep: 'poor' }),
  meal('2026-03-03T12:00', 'Toast', { approximate: true }),
  stool('2026-03-03T14:00', 3),
  stool('2026-03-03T12:30', 5, { untimed: true }),
];

test('each meal stands beside what followed it, and no delay is given from a guessed time', async () => {
  const { withRole } = await readTags((await make(DIARY, { layout: 'dietitian', sections: ['notes'] })).bytes);
  expect(withRole('TR').map(({ children }) => children.map(({ text }) => text.trim()).join('|'))).toEqual([
    'Day|Time|Food and drink|What followed',
    'Mon, 2 Mar 2026|||7:00 · Stool, type 4',
    '8:00|Porridge w/ oat milk coffee|',
    '13:00|Mum’s onion soup (large portion)|15:00 (after 2 h) · Bloating 7/10 “private” 16:00 (after 3 h) · Stool, type 6: urgency',
    '||Check-in: poor sleep',
    'Tue, 3 Mar 2026|12:00|Toast (time approximate)|14:00 · Stool, type 3',
    '||No time · Stool, type 5',
  ]);
});

test('notes can be kept back, and every page has the date of birth', async () => {
  const options = { layout: 'dietitian', sections: ['summary', 'calendar'], name: 'W'.repeat(80), born: '1961-04-09' };
  const { text, pages } = await print(DIARY, options);
  expect(text).not.toMatch(/private|Calendar/);
  for (const page of pages) expect(page.text).toMatch(/Food and symptom diary.*Date of birth: 9 Apr 1961/s);
});

test('the low-FODMAP programme has its table', async () => {
  const records = [
    programmeOf({ groups: ['lactose', 'fructose', 'onion'] }),
    ...challengeOf('lactose', '2027-01-21'),
    ...challengeOf('fructose', '2027-01-27'),
    ...gutOf('2027-01-07', '2027-02-03', (day) => day >= '2027-01-21' && day <= '2027-01-23'),
  ];
  const options = { layout: 'dietitian', range: { from: '2027-02-01', to: '2027-02-03' }, today: '2027-02-03' };
  const { bytes } = await make(records, { ...options, sections: ['triggers'] });
  const rows = (await readTags(bytes))
    .withRole('TR')
    .map(({ children }) => children.map(({ text }) => text.trim()).join('|'));
  expect(rows).toEqual(
    expect.arrayContaining([
      expect.stringMatching(/^Lactose\|Milk 23 Jan 2027\|1\|Troublesome/),
      expect.stringMatching(/^Fructose\|Honey 29 Jan 2027\|1\|Fine No clear reaction to 2 tablespoons of honey/),
      'Fructans in onion||0|No result',
    ]),
  );
  expect((await readPdf(bytes)).text).toMatch(
    /Treatments\s+Low-FODMAP programme \(diet or habit\): since 7 Jan 2027\./,
  );
});
