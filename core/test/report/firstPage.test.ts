import { expect, test } from 'vitest';
import { setting } from '../../src/diary/records/settings';
import { isLaxative } from '../../src/report/laxatives';
import { daysIn } from '../../src/time/day';
import { checkIn, stool } from '../support/diary';
import {
  bloatedAfterMeals,
  constipation,
  crohns,
  medicine,
  missed,
  settledFlare,
  taper,
  weeksTo30March,
} from './patients';
import { print } from './support';

async function pageOne(records, weeks, options) {
  const { pages } = await print(records, { range: weeksTo30March(weeks), sections: ['summary'], ...options });
  return pages[0].text.replace(/\s+/g, ' ').replaceAll('μ', 'µ');
}

const expectAll = (text, phrases) => phrases.forEach((phrase) => expect(text).toContain(phrase));

test('a settled flare leads with the last 7 days, and has one lane and one sentence for its taper', async () => {
  const text = await pageOne(settledFlare(), 12);
  expectAll(text, [
    'In the last 7 days the patient had 2.4 stools a day, against 6.3 over the whole period and 10.4 in the week to 26 Jan.',
    'They logged blood on 63 days, but not since 9 Mar.',
    'Types 6–7 were 0% of stools in the last 7 days, and 75% in all.',
    'Night stools None 35 of 533 stools (7%) 9 Feb',
    'Prednisolone 40 mg 35 mg 30 mg 25 mg 20 mg 15 mg 10 mg 5 mg Ustekinumab 90 mg',
    'Prednisolone: daily from 20 Jan 2026 to 16 Mar 2026, tapered from 40 mg to 5 mg in 8 steps.',
    'Mesalazine 4.8 g: daily since 1 May 2024. Missed on 14 Feb.',
    'Ustekinumab 90 mg: every 8 weeks since 17 Feb 2026. Last due on 17 Feb.',
    'above usual +4.4 +7.4 +8.4 +6.4 +6.4 +5.4 +4.4 +3.4 +2.4 +1.4 +1.4 +0.4 Days with blood 7 7 7 7 7 7 7 7 7 0 0 0',
    'more than streaks 7 7 7 7 7 0 0 0 0 0 0 0',
    'Calprotectin <50 µg/g (24 Mar) 1240 µg/g (15 Jan)',
    'Weight 69.5 kg (26 Mar) 12 readings. First 68 kg (8 Jan); lowest 66 kg (5 Feb)',
  ]);
  expect(text).not.toMatch(/Not recorded|Mucus|remission|�/);
});

test('a taper typed as separate medicines is one, and one under way gives the dose reached', async () => {
  const text = await pageOne([...taper('2026-03-10', () => ({})), stool('2026-03-30T08:00', 4)], 4);
  expect(text).toMatch(/Prednisolone 40 mg 35 mg 30 mg Treatments/);
  expect(text).toContain('from 10 Mar 2026 to 4 May 2026, tapering from 40 mg to 5 mg in 8 steps; 30 mg on 30 Mar.');
});

test('the newest of many treatments keeps its lane', async () => {
  const old = Array.from({ length: 12 }, (_, index) => medicine(`Old ${index}`, '', { startDay: '2025-01-01' }));
  const text = await pageOne(
    [...old, medicine('New', '', { startDay: '2026-03-29' }), stool('2026-03-30T08:00', 4)],
    4,
  );
  expect(text).toContain('New Treatments');
});

test('Crohn’s has liquid stools and pain, and no rate for a week of three days', async () => {
  expectAll(await pageOne(crohns(), 4), [
    '7 days to 9 Mar 16 Mar 23 Mar 30 Mar Days with stools known 7 3 7 7',
    '(types 6–7) 1.0 – 3.0 4.0 Days with pain 0 3 7 7 Worst daily pain, mean of 10 0.0 – 4.0 6.0',
    'They logged pain on 7 of the last 7 days, and on 17 days in all.',
  ]);
});

test('constipation has complete spontaneous bowel movements, and names what it took for laxatives', async () => {
  expectAll(await pageOne(constipation(), 4), [
    'In the last 7 days the patient logged 3 stools, against 3.0 a week over the whole period.',
    'Bowel movements 3 3 3 3 Days with a laxative 1 1 1 0 Spontaneous 2 2 2 3 Complete 2 2 2 2 Complete and spontaneous 1 1 1 2',
    'Counted as laxatives, by name: Senna. Not counted: Psyllium.',
    'Two kiwis a day (diet or habit): since 17 Mar 2026. Not kept on 20 Mar.',
  ]);
});

test('a daily laxative counts from before the period but not when missed, and completeness is never assumed', async () => {
  const records = [
    setting('troubles', ['constipation']),
    medicine('Movicol', '', { startDay: '2026-01-01', stopDay: '2026-03-23' }),
    medicine('Lactulose', '', { id: 'lac', startDay: '2026-03-28' }),
    missed('lac', '2026-03-28'),
    ...daysIn(weeksTo30March(1)).map((day) => stool(`${day}T08:00`, 2)),
  ];
  const text = await pageOne(records, 1);
  expect(text).toContain('Days with a laxative 2 Spontaneous 4 Spontaneous:');
  expect(text).toContain('had not recorded whether stools felt complete');
});

test('laxatives are known by name', () => {
  const laxatives = ['Senokot', 'Dulcolax', 'MiraLAX', 'Laxoberal', 'Lactulosa', 'Milk of magnesia', 'Glycerol supp.'];
  const others = ['Psyllium', 'Linaclotide', 'Mesalazine enema', 'Salofalk suppository', 'Muscle relaxant', 'Lactase'];
  expect([...laxatives, ...others].filter(isLaxative)).toEqual(laxatives);
});

test('without a diagnosis that asks for them there are no weekly figures, and bloating and periods have lanes', async () => {
  const text = await pageOne(bloatedAfterMeals(), 4);
  expectAll(text, ['They logged bloating on 3 of the last 7 days', 'Bloating Heartburn Menstruation']);
  expect(text).not.toContain('Week by week');
});

test('a diary that stopped before the last 7 days is never said to have settled', async () => {
  const records = [stool('2026-03-04T08:00', 7, { blood: 'obvious' }), checkIn('2026-03-05', { pain: 8 })];
  const text = await pageOne(records, 4);
  expectAll(text, ['Stools are not known for the last 7 days.', 'blood on 1 day, most recently on 4 Mar.']);
  expect(text).not.toMatch(/not since|None/);
});

test('one stool a day is in the singular', async () => {
  const records = daysIn(weeksTo30March(4)).map((day) => stool(`${day}T08:00`, 4));
  expect(await pageOne(records, 4)).toContain('the patient had 1 stool a day, as over the whole period.');
});
