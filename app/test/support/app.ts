import { openDiary } from '@gut-diary/core/diary/store/diary';
import { act, configure, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { closeSheet } from '@/state/sheets';
import { device } from './device';

configure({ asyncUtilTimeout: 20_000 });

// Idle work takes turns, and one left waiting on this test's clock would hold up the next test's for ever.
afterEach(() => act(() => jest.advanceTimersByTimeAsync(100)));

export const NOW = '2027-01-06T12:00:00Z';

/** The database that the app uses, for a test to fill or inspect. */
export const storedDiary = () => openDiary(device.database, () => Date.now());

/** Starts the whole app on a diary with these records, with Jest's fake clock at `now`. */
export async function launch({ path = '/', records = [], now = NOW } = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  if (records.length) await (await storedDiary()).write((writer) => writer.put(records));
  closeSheet();
  renderRouter('./src/app', { initialUrl: path });
  jest.setSystemTime(new Date(now));
  await screen.findAllByRole(/heading|button/);
}

export const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));

export const sheetClosed = () => waitFor(() => expect(screen.queryAllByLabelText('Close').length).toBe(0));
