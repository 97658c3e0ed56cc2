import { expect, test } from 'vitest';
import { daysIn } from '../../src/time/day';
import { checkIn, stool, symptom } from '../support/diary';
import { MARCH, print } from './support';

const stools = daysIn(MARCH).map((day) => stool(`${day}T08:00`, 4));

test('symptoms logged as they come reach page one, their own table and the entries', async () => {
  const { text } = await print([
    ...stools,
    symptom('2026-02-10T14:00', 'bloating', 5),
    symptom('2026-03-02T14:00', 'bloating', 4),
    symptom('2026-03-02T20:00', 'bloating', 8),
    checkIn('2026-03-03', { bloating: 1, pain: 3, sleep: 'poor', period: true, periodEdge: 'start' }),
    symptom('2026-03-03T10:00', 'pain', 6, { site: 'lower-left', minutes: 30 }),
    symptom('2026-03-04T10:00', 'Headache', null),
    symptom('2026-03-05T10:00', 'headache', null),
    checkIn('2026-03-08', { period: true, periodEdge: 'end' }),
  ]);
  for (const expected of [
    'Bloating None 2 of 30 days (7%)',
    'Worst daily pain Not logged mean 6.0 of 10, highest 6',
    'Menstruation None 6 days',
    'Headache None logged 2 days 5 Mar',
    'Bloating 2 1 1 5.0 8 3 Mar Logged 2 times.',
    'Headache 2 – – – – 5 Mar',
    'Lower left ×1',
    'Nights of sleep: 1 poor, 0 fair, 0 good.',
    'Pain 6/10 (Lower left), for 30 min',
    'poor sleep, first day of menstruation',
  ])
    expect(text.replace(/\s+/g, ' ')).toContain(expected);
});

test('a period that was never ended is not given a last day, nor days to come', async () => {
  const start = checkIn('2026-03-29', { period: true, periodEdge: 'start' });
  const { text } = await print([...stools, start], { today: '2026-03-30' });
  expect(text).toMatch(/Menstruation\s2 days[^]*from 29 Mar \(no last day given\)/);
});
