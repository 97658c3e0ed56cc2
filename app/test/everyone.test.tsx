import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Modal, Platform } from 'react-native';
import { stool } from '../../core/test/support/diary';
import { launch, press, sheetClosed } from './support/app';

const announcer = AccessibilityInfo.announceForAccessibilityWithOptions;
const said = () => announcer.mock.calls.map(([words]) => words);

beforeEach(() => announcer.mockClear());

test('the back button closes a sheet, and asks first where text was typed', async () => {
  // Android gives the button to the modal in front.
  const pressBack = () => act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  await launch();
  await press('Gas');
  await screen.findByLabelText('Note');
  await pressBack();
  await sheetClosed();

  await press('Gas');
  fireEvent.changeText(await screen.findByLabelText('Note'), 'after lunch');
  await pressBack();
  await screen.findByRole('button', { name: 'Keep editing' });
  expect(said()).toEqual(['Close without saving?']);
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

test.each([
  [true, 1],
  [false, 0],
])('Undo is announced, and waits only for a screen reader (on: %s)', async (isOn, offers) => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isOn);
  await launch({ path: '/day/2027-01-05', records: [stool('2027-01-05T09:00', 3)] });
  await press('Remove entries');
  await press(/^Delete Type 3/);
  await screen.findByText('Nothing logged');
  expect(said()).toEqual([expect.stringMatching(/^Entry deleted\. Undo/)]);
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(screen.queryAllByRole('button', { name: 'Undo' })).toHaveLength(offers);
});
