import { setting } from '@gut-diary/core/diary/records/settings';
import { screen, waitFor } from 'expo-router/testing-library';
import { lactoseTest } from '../../core/test/evidence/foodTests/fixtures';
import { launch, press, storedDiary } from './support/app';

const startDay = '2027-01-06';

test('Home gives the day’s instruction, and one tap records it', async () => {
  await launch({ records: [lactoseTest({ startDay })] });
  await screen.findByText('Have lactose with breakfast and lunch');
  await press('Done', 'radio');
  await waitFor(() => expect(screen.getByRole('radio', { name: 'Done' })).toBeChecked());
  const slice = await (await storedDiary()).read((reader) => reader.slice({ from: startDay, to: startDay }));
  expect(slice.foodTestDays).toMatchObject([{ testId: 'test', day: startDay, followed: true }]);
});

test('Home stops asking for gluten once coeliac disease is recorded', async () => {
  const gluten = lactoseTest({ startDay, chipId: 'gluten', food: 'gluten', hasGluten: true });
  await launch({ records: [gluten, setting('diagnoses', ['coeliac'])] });
  await screen.findByText('Do not go on with the test of gluten');
  expect(screen.queryByText(/^Have gluten/)).toBeNull();
});

test('an unused trial opens a food test, which warns of an earlier one stopped for strong symptoms', async () => {
  const stopped = lactoseTest({ startDay: '2026-11-01', stoppedDay: '2026-11-03', stopReason: 'symptoms' });
  await launch({ path: '/food-test/new?chip=lactose', records: [stopped] });
  await press('Start 7-day trial');
  await screen.findByText('This food gave you strong symptoms');
});
