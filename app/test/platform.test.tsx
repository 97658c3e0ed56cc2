// The phone's own services, against stand-ins that fail as the libraries' sources say that they do.
import { Directory, Paths } from 'expo-file-system';
import { screen } from 'expo-router/testing-library';
import { Alert, Platform } from 'react-native';
import { shareFile } from '@/platform/files';
import { http } from '@/platform/http';
import { systemCloud } from '@/platform/systemCloud';
import { launch, press, storedDiary } from './support/app';
import { device } from './support/device';

const mockPhone = { offset: 0, isOnline: true, signInError: null };

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const modules = {
    SystemZone: { offsetAt: () => mockPhone.offset },
    DriveSignIn: { authorize: () => Promise.reject(mockPhone.signInError) },
  };
  return { ...expo, requireOptionalNativeModule: (name) => modules[name] ?? expo.requireOptionalNativeModule(name) };
});
jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  getNetworkStateAsync: async () => ({ isInternetReachable: mockPhone.isOnline }),
}));

const onAndroid = Platform.OS === 'android' ? test : test.skip;

test('after a flight, an entry has the system’s offset and lands on the system’s today', async () => {
  await launch({ now: '2027-01-06T22:30:00Z' });
  mockPhone.offset = 9 * 60;
  await press('Gas');
  await press('Save');
  await screen.findByRole('button', { name: /^7 January.*gas/ });
  const { events } = await (
    await storedDiary()
  ).read((reader) => reader.slice({ from: '2027-01-07', to: '2027-01-07' }));
  expect(events).toMatchObject([{ offset: 540 }]);
});

describe('a request', () => {
  const get = () => http({ method: 'GET', url: 'https://dav.example/', headers: {} });

  test.each([
    ['java.net.UnknownHostException: Unable to resolve host "dav.example"', true, 'noSuchHost'],
    ['java.net.UnknownHostException: Unable to resolve host "dav.example"', false, 'unreachable'],
    ['A server with the specified hostname could not be found.', true, 'noSuchHost'],
    ['javax.net.ssl.SSLHandshakeException: java.security.cert.CertPathValidatorException: Trust', true, 'insecure'],
    ['The certificate for this server is invalid.', true, 'insecure'],
    ['javax.net.ssl.SSLException: Read error: I/O error during system call, Connection reset', true, 'unreachable'],
  ])('that fails with "%s" (online: %s) is %s', async (message, isOnline, problem) => {
    mockPhone.isOnline = isOnline;
    global.fetch = () => Promise.reject(new Error(`fetch failed: ${message}`));
    await expect(get()).rejects.toMatchObject({ problem });
  });

  onAndroid('whose download breaks gives no bytes', async () => {
    function answer(reads, headers = {}) {
      const read = async () => (reads[0] instanceof Error ? Promise.reject(reads[0]) : { value: reads.shift() });
      global.fetch = async () => ({
        status: 200,
        headers: new Headers(headers),
        body: { getReader: () => ({ read }) },
      });
    }
    answer([Uint8Array.of(1, 2), Uint8Array.of(3)], { 'Content-Length': '3' });
    expect(await get()).toEqual({ status: 200, headers: { 'content-length': '3' }, body: Uint8Array.of(1, 2, 3) });
    answer([Uint8Array.of(1, 2)], { 'Content-Length': '3' });
    await expect(get()).rejects.toThrow('broke off');
    answer([Uint8Array.of(1, 2), new Error('unexpected end of stream')]);
    await expect(get()).rejects.toThrow('unexpected end');
  });
});

onAndroid.each([
  ['STATUS_10', '10: ', 'unregistered'],
  ['STATUS_8', '8: Unknown error [status=UNREGISTERED_ON_API_CONSOLE].', 'unregistered'],
  ['STATUS_7', '7: ', 'unreachable'],
  ['STATUS_16', '16: Cancelled by user.', 'signedOut'],
  ['STATUS_17', '17: API is not available on this device.', 'noPlayServices'],
  ['STATUS_8', '8: ', 'refused'],
])('Google’s sign-in error %s "%s" is %s', async (code, message, problem) => {
  mockPhone.signInError = Object.assign(new Error(message), { code });
  await expect(systemCloud.signIn()).rejects.toMatchObject({ problem });
});

onAndroid('a file can be saved to a folder, and neither a cancel nor a full disk leaves one there', async () => {
  const folder = new Directory(Paths.document, 'chosen');
  folder.create();
  const save = () => shareFile({ name: 'diary.csv', mimeType: 'text/csv', bytes: Uint8Array.of(65) });
  Alert.alert.mockImplementation((_title, _text, buttons) => buttons.at(-1).onPress());
  const pick = jest.spyOn(Directory, 'pickDirectoryAsync');

  pick.mockRejectedValueOnce({ code: 'ERR_PICKER_CANCELLED' });
  expect(await save()).toBe('cancelled');
  const write = () => {
    throw new Error('ENOSPC');
  };
  pick.mockResolvedValueOnce({ createFile: (...named) => Object.assign(folder.createFile(...named), { write }) });
  await expect(save()).rejects.toThrow('ENOSPC');
  expect([folder.list(), device.toasts]).toEqual([[], []]);

  pick.mockResolvedValueOnce(folder);
  expect(await save()).toBe('saved');
  expect(await folder.list()[0].text()).toBe('A');
});
