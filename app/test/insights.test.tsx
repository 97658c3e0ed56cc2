import { startTrial } from '@gut-diary/core/premium/trial';
import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { ANALYSIS_KEY, ANALYSIS_VERSION } from '@/state/analysis';
import { checkIn, food, stool } from '../../core/test/support/diary';
import { launch, NOW, press, storedDiary } from './support/app';

const december = [...Array(20).keys()].flatMap((index) => {
  const day = `2026-12-${index + 10}`;
  return index % 2 ? [food(`${day}T08:00`, 'gluten'), stool(`${day}T14:00`, 6)] : [stool(`${day}T14:00`, 4)];
});

test('the trial is not promised results while no food can be rated', async () => {
  await launch({ path: '/insights', records: december.filter(({ type }) => type === 'event') });
  await screen.findByText(/Your free trial can wait/);
  expect(screen.queryByText('Your first results are ready')).toBeNull();
});

test('Insights says when it is days left out that keep it under 14, and ignores a result of an older version', async () => {
  const ill = [...Array(8).keys()].map((index) => checkIn(`2026-12-${index + 10}`, { leftOut: 'illness' }));
  const old = { analysis: { loggedDays: 20, triggers: [{ link: { symptoms: ['looser'] } }] } };
  await (await storedDiary()).write((writer) => writer.setLocal(ANALYSIS_KEY, old));
  await launch({ path: '/insights', records: [...december, ...ill] });
  await screen.findByText('8 more logged days are left out, and do not count.');
  await press('Put days back');
  await press(/^Put back/);
  await press('Back');
  await screen.findByText('Your first results are ready');
});

test('a food had every day is named as unjudged, and the symptoms are not put down to something else', async () => {
  const records = [...Array(20).keys()].flatMap((index) => {
    const day = `2026-12-${index + 10}`;
    return [food(`${day}T08:00`, 'lactose', 8), stool(`${day}T11:00`, 6), stool(`${day}T21:00`, 4)];
  });
  await launch({ path: '/insights', records });
  await press('Start 7-day trial');
  await screen.findByText('Lactose cannot be judged yet: there are too few days without it.');
  expect(screen.queryByText(/causes other than food/)).toBeNull();
});

test('a food followed by stools with no type lists them, and does not say that they came too late', async () => {
  const records = december.map((record) => (record.bristol ? { ...record, bristol: null } : record));
  await launch({ path: '/insights/food?chip=gluten', records });
  await press('Start 7-day trial');
  expect(await screen.findAllByText('Stool, type not known, 6 h later')).toHaveLength(10);
  expect(screen.queryAllByText(/Most of your entries come more than/).length).toBe(0);
});

test('Home names a likely trigger from a recent result, and not once that is four weeks old', async () => {
  const triggers = [{ foodId: 'lactose', parts: ['lactose'], evidence: 'likely', link: null }];
  const diary = await storedDiary();
  await diary.write(async (writer) => {
    await startTrial(writer, Date.parse(NOW));
    await writer.setLocal(ANALYSIS_KEY, {
      version: ANALYSIS_VERSION,
      analysis: { range: { to: '2026-12-09' }, triggers },
    });
  });
  await launch();
  await screen.findByText(/^Lactose: likely linked/);
  jest.setSystemTime(new Date('2027-01-08T12:00:00Z'));
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  await waitFor(() => expect(screen.queryByText(/^Lactose: likely linked/)).toBeNull());
});

test('gluten is rated on trial with coeliac advice, and no longer once coeliac disease is diagnosed', async () => {
  await launch({ path: '/insights', records: december });
  await press('Start 7-day trial');
  await screen.findByRole('button', { name: /^Gluten, Likely.*coeliac test.*10 entries with, 10 without/ });

  await act(() => router.navigate('/settings/about'));
  await press(/^Coeliac/, 'checkbox');
  await press('Back');
  await press(/^Gluten, Never rated with coeliac disease/);
  expect(await screen.findAllByRole('button', { name: /Type 6, 6 h later/ })).toHaveLength(10);
  expect(screen.queryByRole('button', { name: 'Test this food' })).toBeNull();
});
