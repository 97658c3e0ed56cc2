import { screen } from 'expo-router/testing-library';
import { stool } from '../../core/test/support/diary';
import { launch } from './support/app';

// In a file of its own, since React remembers how a lazy import ended.
jest.mock('victory-native', () => {
  throw new Error('The engine did not load');
});

test('Statistics keeps its figures when the charts’ engine cannot load', async () => {
  // React reports what the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await launch({ path: '/statistics', records: [stool('2026-12-30T08:00', 4), stool('2027-01-02T08:00', 6)] });

  await screen.findAllByText(/^The chart could not be drawn/, { includeHiddenElements: true });
  await screen.findByLabelText('Type 6: 1 in January, 0 in December');
});
