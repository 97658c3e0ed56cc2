import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { AccessibilityInfo, BackHandler, Modal, Platform } from 'react-native';
import { stool } from '../../core/test/support/diary';
import { launch, press, sheetClosed } from './support/app';
import { device } from './support/device';

const announcer = AccessibilityInfo.announceForAccessibilityWithOptions;
const said = () => announcer.mock.calls.map(([words]) => words);

beforeEach(() => announcer.mockClear());

test('the back button closes the log sheet, asks first where text was typed, and is then given back', async () => {
  const handlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    handlers.push(handler);
    return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
  });
  const pressBack = () => act(() => expect(handlers.at(-1)()).toBe(true));
  await launch();
  const others = [...handlers];
  await press('Gas');
  await screen.findByLabelText('Note');
  await pressBack();
  await sheetClosed();
  expect(handlers).toEqual(others);

  await press('Gas');
  fireEvent.changeText(await screen.findByLabelText('Note'), 'after lunch');
  await pressBack();
  await screen.findByRole('button', { name: 'Keep editing' });
  expect(said()).toEqual(['Close without saving what you typed?']);
});

test('the back button closes any other sheet', async () => {
  await launch();
  await press(/^January 2027/);
  await screen.findByLabelText('Close');
  // Android gives the button to the modal in front.
  await act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  await sheetClosed();
});

test('a screen reader and a keyboard reach the log sheet only while it is open, and then nothing else', async () => {
  await launch();
  await waitFor(() => expect(screen.queryAllByLabelText('Save', { hidden: true })).toHaveLength(2));
  const isFocusable = (name) => screen.getAllByLabelText(name, { hidden: true }).map(({ props }) => props.focusable);
  expect(screen.queryByLabelText('Save')).toBeNull();
  if (Platform.OS === 'android') expect(isFocusable('Save')).toEqual([false, false]);

  await press('Log');
  await screen.findByRole('button', { name: 'Save' });
  expect(screen.queryByLabelText('Previous month')).toBeNull();
  if (Platform.OS === 'android')
    expect([...isFocusable('Save'), ...isFocusable('Previous month')]).toEqual([true, false, false]);
});

test('VoiceOver’s escape gesture closes a sheet', async () => {
  await launch();
  await press('Log');
  fireEvent(await screen.findByLabelText('Note'), 'accessibilityEscape');
  await sheetClosed();
});

test('a new month, an error and a save are each said once', async () => {
  await launch();
  await press('Previous month');
  await press('Next month');
  await press('Log');
  await press('Save');
  await screen.findByText('Choose a type to save this.');
  await press(/^Type 4,/, 'radio');
  await press('Save');
  await sheetClosed();
  const toast = Platform.OS === 'ios' ? ['Saved: type 4'] : [];
  expect(said()).toEqual(['December 2026', 'January 2027', 'Choose a type to save this.', ...toast]);
});

test('a failed read is said once, and not again for each hidden month', async () => {
  await launch();
  await screen.findByLabelText(/^15 December/, { hidden: true });
  await press('Gas');
  await screen.findByRole('button', { name: 'Save' });
  device.failSql = /^SELECT group_concat/;
  await press('Save');
  await sheetClosed();
  await screen.findByText('Your diary could not be read');
  expect(said().filter((words) => words === 'Your diary could not be read')).toHaveLength(1);
});

test.each([
  [true, 1],
  [false, 0],
])('Undo is announced, and waits only for a screen reader (on: %s)', async (isOn, offers) => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isOn);
  await launch({ path: '/day/2027-01-05', records: [stool('2027-01-05T09:00', 3)] });
  await press(/^Delete Type 3/);
  await screen.findByText('Nothing logged');
  expect(said()).toEqual([expect.stringMatching(/^Entry deleted\. Undo/)]);
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(screen.queryAllByRole('button', { name: 'Undo' })).toHaveLength(offers);
});
