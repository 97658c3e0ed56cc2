import { fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { templateInsights } from '@/features/dailyInsight/sentences';
import { checkIn, gas, stool } from '../../core/test/support/diary';
import { launch, storedDiary } from './support/app';
import { device } from './support/device';

// Queries by role take seconds on a screen with a calendar.
const press = async (label) => fireEvent.press(await screen.findByLabelText(label));

const HIDDEN = { includeHiddenElements: true };

const barsOf = async (kind) =>
  (await screen.findAllByTestId(kind, HIDDEN))
    .flatMap((chart) => within(chart).queryAllByTestId('bars', HIDDEN))
    .flatMap(({ props }) => props.values);

test('Statistics draws a part month per logged day, beside its totals in text', async () => {
  const december = [28, 29, 30, 31].map((date, index) => stool(`2026-12-${date}T08:00`, index ? 4 : 6));
  await launch({ path: '/statistics', records: [...december, stool('2027-01-01T08:00', 4)], now: '2027-01-02T07:00Z' });

  await screen.findByLabelText('Type 4: 1 in January, 3 in December');
  screen.getByText('100% of days were in the normal range in January. That is up from 75% in December.');
  screen.getByText('1 stool a day in January. That is the same as in December.');
  expect(await barsOf('months')).toEqual([0.75, 0.25, 1]);
});

describe('Statistics for someone who logged only a stool every fourth day of December', () => {
  const december = ['01', '05', '09', 13, 17, 21, 25, 29].map((date) => stool(`2026-12-${date}T08:00`, 3));

  test('gives the count and its days, and no rate', async () => {
    const records = [...december, gas('2026-12-03T08:00', 2)];
    await launch({ path: '/statistics', records, now: '2026-12-31T12:00Z' });

    await screen.findByText('8 stools logged in December, on 8 of 31 days.');
    screen.getByText('1 episode of gas logged since 3 Dec.');
    screen.getByText('8 days were in the normal range in December. 22 days are not known.');
    screen.getByLabelText(/^Days with no stool: 1 \(22 days not known\) in December/);
    expect(screen.queryByText(/(stools?|gas) a day in/)).toBeNull();
  });

  test('shows no fall once they confirm the days between', async () => {
    const nones = [1, 3, 4].map((date) => checkIn(`2027-01-0${date}`, { noStool: true }));
    const records = [...december, ...nones, stool('2027-01-02T08:00', 3)];
    await launch({ path: '/statistics', records, now: '2027-01-04T22:00Z' });

    await screen.findByText('0.3 stools a day in January.');
    screen.getByText('8 stools on 8 of 31 days');
    expect(await barsOf('months')).toEqual([1, 1]);
  });
});

const everyDay = (month, count, recordsOn) =>
  Array.from({ length: count }, (_, index) =>
    recordsOn(`${month}-${String(index + 1).padStart(2, '0')}`, index + 1),
  ).flat();

test('Statistics names no winner of a tie, and gives a month before a detail’s first use no figure for it', async () => {
  const december = everyDay('2026-12', 31, (day, date) =>
    date % 4 === 1 ? stool(`${day}T08:00`, 4) : checkIn(day, { noStool: true }),
  );
  const january = everyDay('2027-01', 10, (day, date) => [
    gas(`${day}T07:00`, 1),
    ...(date % 2 ? [7, 6, 5, 4].map((type, hour) => stool(`${day}T1${hour}:00`, type, { mucus: date === 9 })) : []),
  ]);
  await launch({ path: '/statistics', records: [...december, ...january], now: '2027-01-11T07:00Z' });

  await screen.findByText('No one type was the most common.');
  screen.getByText('0% of days were in the normal range in January. That is down from 26% in December.');
  screen.getByText('1 episode of gas a day in January.');
  screen.getByLabelText('Gas, Mild: 10 in January, Not recorded in December');
  screen.getByLabelText('Days with no stool: 5 of 10 in January, 23 of 31 in December');
  screen.getByLabelText(/^Mucus: 4 of 4 \(since .*\) in January, Not recorded in December/);
});

describe('Statistics for stools that a spreadsheet only counted', () => {
  const counted = (date) => stool(`${date}T12:00`, null, { untimed: true });
  const open = (...december) =>
    launch({ path: '/statistics', records: [...december, stool('2027-01-01T08:00', 6)], now: '2027-01-01T20:00Z' });

  test('calls a month’s types not logged, and not 0', async () => {
    await open(counted('2026-12-31'));
    await screen.findByLabelText('Type 6: 1 in January, Not logged in December');
  });

  test('does not let their days shorten a month’s bars', async () => {
    await open(counted('2026-12-30'), stool('2026-12-31T08:00', 6));
    expect(await barsOf('months')).toEqual([1, 1]);
  });
});

test('confirming empty days reveals a long gap with pain, whose card can be put away and brought back', async () => {
  await launch({ records: [stool('2027-01-02T08:00', 2), checkIn('2027-01-05', { pain: 5 })] });

  await screen.findByText('No bowel movement on Sunday, Monday or yesterday?');
  expect(screen.queryByText('Get medical advice today')).toBeNull();
  await press('Confirm none');
  await screen.findByText(/You have logged pain, and no bowel movement for 3 days/);

  await press(/^I have read this/);
  await waitFor(() => expect(screen.queryByText('Get medical advice today')).toBeNull());
  await press('Undo');
  await screen.findByText('Get medical advice today');
});

test('a check-in that cannot be saved keeps its answers for another try', async () => {
  await launch();
  await press(/^5 January/);
  await press(/^Check in/);
  await press('Pain 6 of 10');
  fireEvent.changeText(screen.getByLabelText('Note'), 'Cramps all evening');

  device.failSql = /INSERT/;
  await press('Save');
  await waitFor(() => expect(device.toasts.at(-1)).toMatch(/^Not saved/));
  device.failSql = null;
  await press('Save');
  await waitFor(() => expect(device.toasts.at(-1)).toBe('Check-in saved'));

  const stored = await (await storedDiary()).read((reader) => reader.record('checkIn', 'checkIn:2027-01-05'));
  expect(stored).toMatchObject({ pain: 6, bloating: null, note: 'Cramps all evening' });
});

test('symptoms that cannot be saved keep their strengths, and are then stored once', async () => {
  await launch({ path: '/day/2027-01-05' });
  for (const label of ['Symptom', 'Bloating', 'Nausea', 'Severe']) await press(label);
  device.failSql = /INSERT/;
  await press('3 of 10');
  await waitFor(() => expect(device.toasts.at(-1)).toMatch(/^Not saved/));
  device.failSql = null;
  await press('Save');
  await waitFor(() => expect(device.toasts.at(-1)).toBe('Saved: bloating, nausea'));

  const stored = await (await storedDiary()).read((reader) => reader.slice({ from: '2027-01-05', to: '2027-01-05' }));
  expect(stored.symptoms.map(({ name, severity }) => `${name} ${severity}`).sort()).toEqual(['bloating 8', 'nausea 3']);
});

test('the check-in is for the day on screen, and keeps nothing of another', async () => {
  await launch({ path: '/day/2027-01-05', records: [checkIn('2027-01-05', { pain: 5, note: 'Cramps' })] });
  await press(/^Previous day/);
  await press(/^Check in/);
  await press('Pain 2 of 10');
  await press('Save');
  await waitFor(() => expect(device.toasts.at(-1)).toBe('Check-in saved'));

  const stored = await (await storedDiary()).read((reader) => reader.slice({ from: '2027-01-04', to: '2027-01-05' }));
  expect(stored.checkIns).toMatchObject([
    { day: '2027-01-04', pain: 2, note: '' },
    { day: '2027-01-05', pain: 5, note: 'Cramps' },
  ]);
});

test('an insight says its own figures, and never calls figures that read the same a change', () => {
  const link = [{ change: 'looser', delay: { unit: 'hours', from: 2, to: 8 } }];
  const facts = [
    { kind: 'streak', of: 'normal', days: 28, orMore: true },
    { kind: 'comparison', of: 'normalShare', recent: 0.5, before: 0.75 },
    { kind: 'comparison', of: 'stoolsADay', recent: 1.04, before: 1 },
    { kind: 'trigger', trigger: { parts: ['gluten'], food: 'gluten', link } },
  ];
  expect(facts.map(templateInsights.textFor)).toEqual([
    'Most of your stools have been type 3 or 4, the normal range, for at least 28 days in a row.',
    'In the past week 50% of stools were type 3 or 4. That is down from 75% the week before.',
    'In the past week you logged 1 stool a day. That is the same as the week before.',
    expect.stringMatching(/^Gluten: likely linked to looser stools. .*Ask for a coeliac test before cutting it out/),
  ]);
});
