import { cloudKitCloud } from '@gut-diary/core/sync/clouds/cloudKit';
import { driveCloud } from '@gut-diary/core/sync/clouds/drive';
import { readCode } from '@gut-diary/core/sync/key';
import { deleteAll } from '@gut-diary/core/sync/wipe';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { stool } from '../../core/test/support/diary';
import { cloudKitDouble } from '../../core/test/sync/support/cloudKitDouble';
import { deviceOn, KEY } from '../../core/test/sync/support/device';
import { driveDouble } from '../../core/test/sync/support/driveDouble';
import { launch, press, storedDiary } from './support/app';
import { device } from './support/device';

const isIos = Platform.OS === 'ios';
const CLOUD = isIos ? /^iCloud/ : /^Google Drive/;
const mockKeychain = new Map();
const mockClearInbox = jest.fn();
const mockLeaveAll = jest.fn();
const mockShare = jest.fn();
let mockService;

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const modules = {
    DiaryCloudKit: new Proxy({}, { get: (_, name) => mockService.module[name] }),
    DriveSignIn: {
      authorize(_scope, mayAsk) {
        if (mayAsk) mockService.condition = null;
        return mockService.signIn.accessToken();
      },
      clearToken: () => mockService.signIn.discardToken(),
    },
  };
  return { ...expo, requireOptionalNativeModule: (name) => modules[name] ?? expo.requireOptionalNativeModule(name) };
});
jest.mock('@/platform/http', () => ({ http: (request) => mockService.http(request) }));
jest.mock('@/platform/inbox', () => ({
  inbox: { list: () => [], countSetAside: () => 0 },
  clearInbox: () => mockClearInbox(),
}));
jest.mock('@/state/groups/leaveAll', () => ({ leaveAllGroups: () => mockLeaveAll() }));
jest.mock('@/platform/files', () => ({ shareFile: (file) => mockShare(file), clearTemporaryFiles() {} }));
jest.mock('react-native-keychain', () => {
  const nameOf = ({ service, cloudSync }) => `${service} ${cloudSync}`;
  return {
    ACCESSIBLE: {},
    getGenericPassword: async (item) => mockKeychain.get(nameOf(item)) ?? false,
    setGenericPassword: async (_, password, item) => mockKeychain.set(nameOf(item), { password }),
    resetGenericPassword: async (item) => mockKeychain.delete(nameOf(item)),
  };
});

beforeEach(() => {
  mockService = isIos ? cloudKitDouble() : driveDouble();
  mockKeychain.clear();
  mockLeaveAll.mockClear();
});

const entry = (id) => stool('2027-01-06T08:00', 4, { id });
const storedEntry = async (id) => (await storedDiary()).read((reader) => reader.record('event', id));

const otherDevice = (options) =>
  deviceOn(isIos ? cloudKitCloud(mockService.module) : driveCloud(mockService.http, mockService.signIn), options);

async function turnOn() {
  await press(CLOUD);
  const code = (await screen.findByText(/^\w{4}(-\w{4}){7}$/)).props.children;
  await press(/^I have kept this code/, 'switch');
  await press('Continue');
  await screen.findByText(/^Last synced today/);
  return code;
}

test("syncs with the phone's own cloud, and says when that is signed out or another account", async () => {
  await launch({ path: '/settings/sync', records: [entry('mine')] });
  expect(mockService.requests).toBe(0);
  const code = await turnOn();
  const other = await otherDevice({ key: readCode(code) });
  await act(other.sync);
  expect(await other.ids()).toEqual(['mine']);
  await waitFor(() => expect([...mockKeychain.values()]).toEqual(isIos ? [{ password: code }] : []));

  mockService.condition = 'signedOut';
  await press('Sync now');
  await screen.findByText('Signed out of your cloud');
  Object.assign(mockService, { condition: null, user: 'somebody else' });
  await press('Sync now');
  await press('Sync with this account');
  await waitFor(() => expect(screen.queryByText('This is another account')).toBeNull());
  await screen.findByText(/^Last synced today/);
  const inNewAccount = await otherDevice({ key: readCode(code) });
  await act(inNewAccount.sync);
  expect(await inNewAccount.ids()).toEqual(['mine']);
});

test('a second iPhone gets the key from iCloud Keychain, and Android asks for the code', async () => {
  await (await otherDevice({ records: [entry('theirs')] })).sync();
  mockKeychain.set(`gut-diary.key.${KEY.id} true`, { password: KEY.code });
  await launch({ path: '/settings/sync' });
  await press(CLOUD);
  if (!isIos) {
    fireEvent.changeText(await screen.findByLabelText('Recovery code'), KEY.code);
    await press('Unlock');
  }
  await screen.findByText(/^Last synced today/);
  expect(await storedEntry('theirs')).toMatchObject({ bristol: 4 });
});

test('a diary that reached this phone without its key stops syncing, and is set up again', async () => {
  await launch({ path: '/settings/sync', records: [entry('mine')] });
  const code = await turnOn();
  await act(() => jest.advanceTimersByTimeAsync(100));
  device.secrets.clear();
  mockKeychain.clear();
  await press('Sync now');
  await press('Set up again');
  fireEvent.changeText(await screen.findByLabelText('Recovery code'), code);
  await press('Unlock');
  await screen.findByText(/^Last synced today/);
  expect(screen.queryByText('Sync needs setting up again')).toBeNull();
});

test('Delete all clears the diary and the shortcut inbox after the typed word', async () => {
  await launch({ path: '/settings/delete', records: [entry('mine')] });
  await press('Delete everything');
  expect(await storedEntry('mine')).not.toBeNull();
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELETE');
  await press('Delete everything');
  await screen.findByText('Your diary has been deleted');
  expect([await storedEntry('mine'), mockClearInbox.mock.calls.length]).toEqual([null, 1]);
});

test('a Delete all that was cut short leaves the groups and forgets the keys at the next launch', async () => {
  device.secrets.set('sync.keys.v1', JSON.stringify([{ id: KEY.id, code: KEY.code }]));
  await deleteAll(await storedDiary());
  await launch();
  await waitFor(() => expect([...device.secrets.keys()]).toEqual([]));
  expect(mockLeaveAll).toHaveBeenCalledTimes(1);
});

test('a backup counts only once the user says that it left the share sheet', async () => {
  device.secrets.set('sync.keys.v1', JSON.stringify([{ id: KEY.id, code: KEY.code }]));
  await launch({ path: '/settings/backup', records: [entry('mine')] });
  await press('Make a backup');
  await screen.findByText('Did you save the file?');
  expect(mockShare).toHaveBeenCalledWith(expect.objectContaining({ name: 'gut-diary-2027-01-06.gutdiary' }));
  screen.getByText('No backup has been made on this device.');
  await press('I saved it');
  await screen.findByText('Last backup made on 6 Jan 2027.');
});
