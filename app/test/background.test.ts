// Android runs no timer while another app is in front. Here the clock moves, and timers stay still.
import { runJob } from '@gut-diary/core/job';
import { File, Paths } from 'expo-file-system';
import { Alert, AppState, Platform } from 'react-native';
import { shareFile } from '@/platform/files';
import { pauseForScreen } from '@/state/pause';

jest.mock('expo-sharing', () => ({ shareAsync: async () => undefined }));

const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'performance'] }));

test('long work gives way between its slices, and still ends', async () => {
  const idle = jest.spyOn(global, 'requestIdleCallback').mockImplementation(setImmediate);
  function* work() {
    for (const end = performance.now() + 50; performance.now() < end;) yield 0;
    yield 1;
    return 'done';
  }
  expect(await runJob(work(), pauseForScreen())).toBe('done');
  expect(idle).toHaveBeenCalled();
});

(Platform.OS === 'android' ? test : test.skip)(
  'a shared file goes at the first return after its five minutes',
  async () => {
    const listeners = new Set();
    AppState.addEventListener = (_, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    };
    Alert.alert.mockImplementation((_title, _text, buttons) =>
      buttons.find(({ text }) => /share/i.test(text)).onPress(),
    );
    const share = () => shareFile({ name: 'report.pdf', mimeType: 'application/pdf', bytes: Uint8Array.of(1) });
    function isKeptAfter(minutes) {
      jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
      for (const listener of [...listeners]) listener('active');
      return new File(Paths.cache, 'outgoing', 'report.pdf').exists;
    }

    await share();
    expect(isKeptAfter(4)).toBe(true);
    // Another of the same name has its own five minutes.
    await share();
    expect([isKeptAfter(4), isKeptAfter(2)]).toEqual([true, false]);
  },
);
