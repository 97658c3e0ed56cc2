import { openDiary } from '@gut-diary/core/diary/store/diary';
import { act, configure, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { closeSheet } from '@/state/sheets';
import { slideSheetsIn } from './bottomSheet';
import { device } from './device';

configure({ asyncUtilTimeout: 20_000 });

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

export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await slideSheetsIn();
  fireEvent.press(control);
}

/** Taps one spot twice, 200 ms apart, on whatever has that name each time. */
export async function doubleTap(name) {
  for (let taps = 0; taps < 2; taps++) {
    const [control] = await screen.findAllByRole('button', { name });
    fireEvent.press(control, { nativeEvent: { pageX: 300, pageY: 400 } });
    await act(() => jest.advanceTimersByTimeAsync(200));
  }
  await act(() => jest.advanceTimersByTimeAsync(200));
}

export const sheetClosed = () => waitFor(() => expect(screen.queryAllByLabelText('Close').length).toBe(0));
