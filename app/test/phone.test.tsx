import { readFileSync } from 'node:fs';
import { setting } from '@gut-diary/core/diary/records/settings';
import { takeOffsetsFrom } from '@gut-diary/core/time/moment';
import { Directory, File, Paths } from 'expo-file-system';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import * as Notifications from 'expo-notifications';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { AppState, Platform } from 'react-native';
import { clearInbox, inbox } from '@/platform/inbox';
import { scheduleDueDays } from '@/platform/reminder';
import { doubleTap, launch, press, sheetClosed, storedDiary } from './support/app';
import { device } from './support/device';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));
jest.mock('../../core/locales/de.po', () => {
  const { generateMessageId } = require('@lingui/message-utils/generateMessageId');
  const words = { Language: 'Sprache', 'Gut Diary is locked': 'Gesperrt', 'Daily reminder': 'Erinnerung' };
  return Object.fromEntries(Object.entries(words).map(([english, german]) => [generateMessageId(english), german]));
});
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date' },
  getAllScheduledNotificationsAsync: async () => [],
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
}));

const GAS = readFileSync(`${__dirname}/../../core/test/diary/inbox/entry.txt`, 'utf8');
const STOOL = GAS.replace('gas', 'bowel').replace('7c9e', 'aaaa');
const now = '2026-03-02T12:00:00Z';

/** Where Inbox.swift and Inbox.kt write. */
const container = new Directory(Platform.OS === 'ios' ? 'file:///app-group/' : Paths.document);
if (Platform.OS === 'ios') jest.spyOn(Paths, 'appleSharedContainers', 'get').mockReturnValue({ group: container });

function surfaceWrites(name, text) {
  const file = new File(container, 'inbox', name);
  file.create({ intermediates: true });
  file.write(text);
}

const listeners = new Set();
const appGoes = (state) => act(async () => [...listeners].forEach((listener) => listener(state)));

const storedEvents = async () =>
  (await (await storedDiary()).read((reader) => reader.slice({ from: '2026-03-01', to: '2026-03-31' }))).events;

beforeEach(async () => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) => {
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  getEnrolledLevelAsync.mockResolvedValue(3);
  authenticateAsync.mockResolvedValue({ success: true });
  await clearInbox();
});

describe('quick logging', () => {
  test('acceptance 11: gas logged on a locked phone appears at the next opening', async () => {
    surfaceWrites('cut.json', GAS.slice(0, 30));
    surfaceWrites('unfinished.part', STOOL);
    surfaceWrites('gas.json', GAS);
    await launch({ now });
    await screen.findByRole('button', { name: /^2 March, .*gas/ });
    expect(await storedEvents()).toMatchObject([{ kind: 'gas', source: 'shortcut', at: JSON.parse(GAS).at }]);
    expect([inbox.list(), inbox.countSetAside()]).toEqual([[], 1]);
  });

  test('a stool logged meanwhile is merged on return, and one tap confirms its type', async () => {
    await launch({ now, records: [setting('lastBristol', 6)] });
    await appGoes('background');
    surfaceWrites('stool.json', STOOL);
    await appGoes('active');
    await screen.findByText('Was it type 6?');
    await press(/^Yes, confirm/);
    await waitFor(() => expect(screen.queryByText('Was it type 6?')).toBeNull());
    expect(await storedEvents()).toMatchObject([{ bristol: 6, assumed: false }]);
  });

  test('a double tap on Yes does not confirm the next entry unread', async () => {
    surfaceWrites('gas.json', GAS.replace('1772439', '1772438'));
    surfaceWrites('stool.json', STOOL);
    await launch({ now });
    await doubleTap(/^Yes, confirm/);
    await screen.findByText('Was the gas moderate?');
    expect(await storedEvents()).toMatchObject([{ assumed: true }, { assumed: false }]);
  });

  test('a failed commit is reported, and the file waits for the next return', async () => {
    surfaceWrites('gas.json', GAS);
    device.failSql = /^INSERT INTO records/;
    await launch({ now });
    await waitFor(() => expect(device.toasts).toEqual([expect.stringMatching(/^Quick logs are waiting/)]));
    device.failSql = null;
    await appGoes('active');
    await screen.findByText('Was the gas moderate?');
  });

  test('a link writes only after the tap', async () => {
    await launch({ now, path: '/quick?kind=gas' });
    await screen.findByRole('button', { name: 'Log gas' });
    expect([await storedEvents(), inbox.list()]).toEqual([[], []]);
    await press('Log gas');
    await screen.findByText('Was the gas moderate?');
  });
});

describe('the lock', () => {
  const refuse = () => authenticateAsync.mockResolvedValueOnce({ success: false });
  const launchLocked = async () => {
    await (await storedDiary()).write((writer) => writer.setLocal('kept.appLock', true));
    await launch({ now });
  };

  test('draws nothing of the diary until the owner answers, and quick logs still merge', async () => {
    surfaceWrites('gas.json', GAS);
    refuse();
    await launchLocked();
    await waitFor(() => expect(inbox.list()).toEqual([]));
    expect(screen.queryByText(/March/, { includeHiddenElements: true })).toBeNull();
    await press('Unlock');
    await screen.findByText('Was the gas moderate?');
  });

  test('hides an open sheet when the app is left, and keeps its half-typed note', async () => {
    await launchLocked();
    await press('Log');
    await press(/^Type 5,/, 'radio');
    fireEvent.changeText(screen.getByLabelText('Note'), 'after lun');
    await appGoes('background');
    screen.getByText('Gut Diary is locked');
    expect(screen.queryByLabelText('Note')).toBeNull();
    await appGoes('active');
    await press('Save');
    await sheetClosed();
    expect(await storedEvents()).toMatchObject([{ bristol: 5, note: 'after lun' }]);
  });

  test('does not ask again and again when a passcode screen is cancelled', async () => {
    let cancel;
    authenticateAsync.mockReturnValueOnce(new Promise((answer) => (cancel = () => answer({ success: false }))));
    await launchLocked();
    await waitFor(() => expect(authenticateAsync).toHaveBeenCalled());
    await appGoes('background');
    await act(async () => cancel());
    await appGoes('active');
    screen.getByText('Gut Diary is locked');
    expect(authenticateAsync).toHaveBeenCalledTimes(1);
  });

  test('lets the owner in once the phone has no passcode', async () => {
    getEnrolledLevelAsync.mockResolvedValue(0);
    await launchLocked();
    await screen.findByRole('button', { name: 'Log' });
  });

  test('stays open through a change of language, which it and the reminder then speak', async () => {
    await (await storedDiary()).write((writer) => writer.setLocal('reminderTime', '20:00'));
    await launchLocked();
    await press('Settings');
    await press(/^Language/);
    await press('Deutsch', 'radio');
    await screen.findByRole('button', { name: 'Sprache, Deutsch' });
    expect(authenticateAsync).toHaveBeenCalledTimes(1);
    await waitFor(() =>
      expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].content.title).toBe('Erinnerung'),
    );
    await appGoes('background');
    screen.getByText('Gesperrt');
  });

  test('turns on only with a passcode and an answer, and then guards the next return', async () => {
    await launch({ now, path: '/settings/privacy' });
    getEnrolledLevelAsync.mockResolvedValueOnce(0);
    await press(/^Lock the app/, 'switch');
    await screen.findByText(/^Set a passcode/);
    await press(/^Lock the app/, 'switch');
    await screen.findByRole('switch', { name: /^Lock the app/, checked: true });
    await appGoes('background');
    screen.getByText('Gut Diary is locked');
  });
});

test('the reminder needs permission, repeats by the clock in neutral words, and can be turned off', async () => {
  const { requestPermissionsAsync, scheduleNotificationAsync, cancelScheduledNotificationAsync } = Notifications;
  await launch({ now, path: '/settings/privacy' });
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false }).mockResolvedValueOnce({ granted: true });
  await press('Daily reminder', 'switch');
  await screen.findByText(/^Notifications are turned off/);
  expect(scheduleNotificationAsync).not.toHaveBeenCalled();

  await press('Daily reminder', 'switch');
  await waitFor(() => expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1));
  await appGoes('active');
  const [[first], [again]] = scheduleNotificationAsync.mock.calls;
  expect(again).toEqual(first);
  expect(first).toMatchObject({ identifier: 'daily-reminder', trigger: { type: 'daily', hour: 20, minute: 0 } });
  expect(JSON.stringify(first.content)).not.toMatch(/gut|bowel|stool|gas|symptom/i);

  cancelScheduledNotificationAsync.mockClear();
  await press('Daily reminder', 'switch');
  await waitFor(() => expect(cancelScheduledNotificationAsync).toHaveBeenCalledWith('daily-reminder'));
});

test('a dose that is due reminds on its days, without being named', async () => {
  const { requestPermissionsAsync, scheduleNotificationAsync } = Notifications;
  const medicine = { type: 'medicine', id: 'm', name: 'Infliximab', startDay: '2026-02-01', everyDays: 56 };
  await launch({ now, path: '/settings/medicines', records: [medicine] });
  scheduleNotificationAsync.mockClear();
  requestPermissionsAsync.mockResolvedValueOnce({ granted: true });
  await press(/^Infliximab, every 8 weeks/);
  await press(/^Remind me on the day/, 'switch');
  await screen.findByRole('switch', { checked: true });
  await press('Save');

  await waitFor(() => expect(scheduleNotificationAsync).toHaveBeenCalled());
  const [[{ content, trigger }]] = scheduleNotificationAsync.mock.calls;
  expect(trigger.date).toEqual(new Date('2026-03-29T09:00'));
  expect(JSON.stringify(content)).not.toMatch(/infliximab|dose|medicine/i);
});

test('after a flight, a due day reminds at nine in the new time zone', async () => {
  takeOffsetsFrom(() => 9 * 60);
  await scheduleDueDays(['2099-03-29'], { title: '', body: '' }).finally(() =>
    takeOffsetsFrom((at) => 0 - new Date(at).getTimezoneOffset()),
  );
  const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(trigger.date).toEqual(new Date('2099-03-29T09:00+09:00'));
});
