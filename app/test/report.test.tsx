import { SUBSCRIPTION_KEYS } from '@gut-diary/core/premium/provider';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { Alert } from 'react-native';
import { fakeStore } from '../../core/test/premium/fakeStore';
import { stool } from '../../core/test/support/diary';
import { launch, NOW, press, storedDiary } from './support/app';

const mockPhone = { billing: null, shared: [] };

jest.mock('expo-iap', () =>
  Object.fromEntries(
    Object.keys(require('../../core/test/premium/fakeStore').fakeStore().launch()).map((name) => [
      name,
      (argument) => mockPhone.billing[name](argument),
    ]),
  ),
);
jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  getNetworkStateAsync: async () => ({ isInternetReachable: true }),
}));
jest.mock('expo-sharing', () => ({
  async shareAsync(uri, { mimeType }) {
    const file = new (require('expo-file-system').File)(uri);
    mockPhone.shared.push({ file, mimeType, bytes: await file.bytes() });
  },
}));
jest.mock('@expo-google-fonts/noto-sans/400Regular', () => ({
  NotoSans_400Regular: 'noto-sans/400Regular/NotoSans_400Regular',
}));
jest.mock('@expo-google-fonts/noto-sans/600SemiBold', () => ({
  NotoSans_600SemiBold: 'noto-sans/600SemiBold/NotoSans_600SemiBold',
}));
jest.mock('@/platform/assetBytes', () => ({
  async assetBytes(asset) {
    const path = typeof asset === 'string' ? asset : 'source-serif-4/600SemiBold/SourceSerif4_600SemiBold';
    return new Uint8Array(
      jest.requireActual('node:fs').readFileSync(require.resolve(`@expo-google-fonts/${path}.ttf`)),
    );
  },
}));

// This whole file runs as a store build: the real module, evaluated and called with __DEV__ off.
jest.mock('@/platform/seller', () => {
  const asRelease = (work) => {
    global.__DEV__ = false;
    try {
      return work();
    } finally {
      global.__DEV__ = true;
    }
  };
  const { seller, loadProvider } = asRelease(() => jest.requireActual('@/platform/seller'));
  return { seller, loadProvider: (diary) => asRelease(() => loadProvider(diary)) };
});

let store;
beforeEach(() => {
  store = fakeStore(process.env.EXPO_OS, () => Date.now());
  Object.assign(mockPhone, { billing: store.launch(), shared: [] });
});

const records = [stool('2027-01-05T08:00', 4, { note: 'Πόνος' })];
const active = { status: 'active', premiumUntil: Date.parse(NOW) + 1e9, periodEnd: null, renews: true };
const keep = async (key, value) => (await storedDiary()).write((writer) => writer.setLocal(key, value));

test('the store is not contacted for someone who has never used it', async () => {
  await launch({ path: '/settings/subscription', records });
  await screen.findByRole('heading', { name: 'Free' });
  expect(store.calls).toEqual([]);
});

test('a store build offers no test purchase and honours none, but sells at the store’s price', async () => {
  await keep(SUBSCRIPTION_KEYS.test, active);
  await launch({ path: '/report', records });
  await screen.findByText('3,99 € a month');
  expect(screen.queryByText(/test purchase/i)).toBeNull();

  store.answer = 'defer';
  await press('Subscribe');
  await screen.findByText('Waiting for payment');
  await act(async () => store.approve());
  await screen.findByRole('button', { name: 'Export PDF' });
});

test('a lapse is noticed at launch, locks the report and keeps the diary', async () => {
  await keep(SUBSCRIPTION_KEYS.store, active);
  await launch({ path: '/report', records });
  await screen.findByRole('button', { name: 'Subscribe' });
  await press('Back');
  await screen.findByRole('button', { name: /^5 January, type 4/ });
});

test('with a decoder that knows only UTF-8, the PDF reaches the share sheet and its file is then removed', async () => {
  global.TextDecoder = require('expo/src/winter/TextDecoder').TextDecoder;
  expect(() => new TextDecoder('ascii')).toThrow();
  store.pay();
  await keep(SUBSCRIPTION_KEYS.store, active);
  await launch({ path: '/report', records });
  Alert.alert.mockImplementation((_title, _text, buttons) => buttons.find(({ text }) => text === 'Share').onPress());
  await press('Export PDF');
  await waitFor(() => expect(mockPhone.shared).toHaveLength(1), { timeout: 200_000 });
  const [{ file, mimeType, bytes }] = mockPhone.shared;
  expect(mimeType).toBe('application/pdf');
  expect(String.fromCharCode(...bytes.slice(0, 5))).toBe('%PDF-');
  // The sheet may have been cancelled, which a phone does not tell.
  await screen.findByRole('button', { name: 'Mark as sent' });
  const lastReportDay = async () =>
    (await (await storedDiary()).read((reader) => reader.profile())).settings.lastReportDay;
  expect(await lastReportDay()).toBeNull();
  await press('Mark as sent');
  await screen.findByText('Marked as sent');
  expect(await lastReportDay()).toBe(NOW.slice(0, 10));
  await act(() => jest.advanceTimersByTimeAsync(5 * 60_000));
  expect(file.exists).toBe(false);
});
