import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { validate } from '@gut-diary/core/diary/records/types';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { food, stool } from '../../core/test/support/diary';
import { doubleTap, launch, press, sheetClosed, storedDiary } from './support/app';
import { device } from './support/device';

const stored = async () =>
  (await storedDiary()).read((reader) => reader.slice({ from: '2027-01-01', to: '2027-01-31' }));
const storedEvents = async () => (await stored()).events;
const hourOf = ({ at }) => new Date(at).getUTCHours();

async function comeBackAt(time) {
  jest.setSystemTime(new Date(time));
  await act(() => jest.advanceTimersByTimeAsync(60_000));
}

test('three taps log a stool, and a double tap on Save makes one entry', async () => {
  await launch();
  await press('Log');
  await press(/^Type 4,/, 'radio');
  await press('Save');
  await press('Save');
  await screen.findByRole('button', { name: /^6 January, type 4, 1 stool/ });
  expect(device.toasts).toContain('Saved: type 4');
  expect(await storedEvents()).toHaveLength(1);
});

test('a stool with no clock time is given its day, and no number of hours', async () => {
  await launch({ records: [stool('2027-01-05T12:00', 4, { untimed: true })] });
  await screen.findByText('Last logged stool on 5 Jan 2027');
});

test('two taps log gas', async () => {
  await launch();
  await press('Gas');
  await press('Save');
  await screen.findByRole('button', { name: /^6 January, no stool logged, gas/ });
  expect(await storedEvents()).toMatchObject([{ kind: 'gas', gasIntensity: 2, stress: null }]);
});

test('a sheet is timed when it opens, and keeps nothing of the entry before', async () => {
  await launch();
  await press('Log');
  await press(/^Type 6,/, 'radio');
  await press('Pain', 'checkbox');
  await press('Save');
  await sheetClosed();

  await comeBackAt('2027-01-06T15:00:00Z');
  await act(() => jest.advanceTimersByTimeAsync(7.5 * 60_000));
  const openedAt = Date.now();
  await press('Log');
  await press(/^Type 3,/, 'radio');
  await press('Save');
  await sheetClosed();
  const [first, second] = await storedEvents();
  expect([first, second]).toMatchObject([
    { bristol: 6, pain: true },
    { bristol: 3, pain: false },
  ]);
  expect(second.at - openedAt).toBeGreaterThanOrEqual(0);
  expect(second.at - openedAt).toBeLessThan(1000);
});

test('after an edit on a past day, Log on the calendar makes a new entry for today', async () => {
  const entry = stool('2027-01-05T09:00', 3, { pain: true, note: 'kept' });
  await launch({ records: [entry] });
  await press(/^5 January, type 3/);
  await press(/^Edit Type 3/);
  await press(/^Type 2,/, 'radio');
  await press('Save');
  await sheetClosed();
  await press('Back');
  await screen.findByRole('button', { name: /^5 January, type 2/ });

  await press('Log');
  await press(/^Type 6,/, 'radio');
  await press('Save');
  await screen.findByRole('button', { name: /^6 January, type 6/ });
  expect(await storedEvents()).toMatchObject([
    { ...entry, bristol: 2 },
    { bristol: 6, pain: false, note: '' },
  ]);
});

test('of sixty foods only those in view are drawn, and the last can be scrolled to', async () => {
  const chips = Array.from({ length: 52 }, (_, index) =>
    validate({ type: 'chip', id: `food-${index}`, label: `Food ${index}`, sortOrder: 100 + index }),
  );
  await launch({ records: chips });
  await press('Food');
  await screen.findByLabelText(/^Food 0,/);
  expect(screen.queryByText('Food 51')).toBeNull();
  const list = screen.UNSAFE_getByType(BottomSheetScrollView.type);
  await act(async () => list.props.onScroll({ nativeEvent: { contentOffset: { y: 3000 } } }));
  fireEvent.press(await screen.findByLabelText(/^Food 51/));
  await waitFor(async () => expect((await stored()).consumptions).toMatchObject([{ chipId: 'food-51' }]));
});

test('a typed meal is stored in its words, with its correction, and switches on what it still holds', async () => {
  await launch();
  await press('Food');
  fireEvent.changeText(await screen.findByLabelText('What did you have?'), 'Large latte ☕ ');
  await press('Milk', 'checkbox');
  await screen.findByText('Counts as coffee.');
  await press('Save');
  await screen.findByRole('button', { name: /^Coffee, 6 h left/ });
  expect(await stored()).toMatchObject({
    meals: [{ words: 'Large latte ☕' }],
    corrections: [{ dish: 'latte', foodId: 'milk', holds: false }],
  });
  expect(screen.queryByRole('button', { name: /^Lactose,.* left/ })).toBeNull();
});

test('a bad day lists every one of its thirty entries', async () => {
  const records = Array.from({ length: 30 }, (_, index) => stool(`2027-01-05T09:${10 + index}`, 7));
  await launch({ path: '/day/2027-01-05', records });
  await waitFor(() => expect(screen.getAllByRole('button', { name: /^Edit Type 7/ })).toHaveLength(30));
});

test('a screen that was behind another shows what changed meanwhile', async () => {
  await launch({ records: [stool('2027-01-05T09:00', 3)] });
  await press(/^5 January, type 3/);
  await press(/^Previous day/);
  await press('Log');
  await press(/^Type 7,/, 'radio');
  await press('Save');
  await sheetClosed();
  await press('Back');
  await screen.findByRole('button', { name: /^4 January, type 7/ });
});

test('a failed save says so and keeps the sheet as it was filled in', async () => {
  await launch();
  await press('Log');
  await press(/^Type 6,/, 'radio');
  fireEvent.changeText(screen.getByLabelText('Note'), 'after lunch');
  device.failSql = /^INSERT/;
  await press('Save');
  await waitFor(() => expect(device.toasts).toEqual([expect.stringMatching(/^Not saved/)]));
  device.failSql = null;
  await press('Save');
  await sheetClosed();
  expect(await storedEvents()).toMatchObject([{ bristol: 6, note: 'after lunch' }]);
});

test('a draft outlives a failed save and a kill, and goes in the transaction that saves it', async () => {
  const draft = async () => (await storedDiary()).read((reader) => reader.local('draft.1'));
  const entry = stool('2027-01-05T09:00', 3);
  await launch({ path: '/day/2027-01-05', records: [entry] });
  await press(/^Edit Type 3/);
  fireEvent.changeText(await screen.findByLabelText('Note'), 'after lunch');
  await waitFor(async () => expect(await draft()).not.toBeNull());
  device.failSql = /^DELETE FROM local/;
  await press('Save');
  await waitFor(() => expect(device.toasts).toEqual([expect.stringMatching(/^Not saved/)]));
  device.failSql = null;
  expect(await storedEvents()).toEqual([entry]);

  screen.unmount();
  await launch({ records: [{ ...entry, pain: true, note: 'from the tablet' }] });
  await screen.findByText('This was not saved before the app closed.');
  await press('Save');
  await sheetClosed();
  expect(await storedEvents()).toMatchObject([{ pain: true, note: 'from the tablet\nafter lunch' }]);
  expect(device.toasts).toContain('Saved to 5 Jan: type 3');
  expect(await draft()).toBeNull();

  await press(/^5 January/);
  await press(/^Edit Type 3/);
  await press(/^Type 4,/, 'radio');
  await press('Delete');
  await sheetClosed();
  expect([await storedEvents(), await draft()]).toEqual([[], null]);
});

test('Home goes no further than this month, unless an entry lies there', async () => {
  await launch({ records: [stool('2027-02-05T09:00', 3)] });
  await waitFor(() => expect(screen.getByRole('button', { name: 'Next month' })).toBeEnabled());
  await press('Next month');
  await screen.findByRole('button', { name: /^5 February, type 3/ });
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('a failed read is shown as an error, never as an empty diary', async () => {
  device.failSql = /^SELECT/;
  await launch({ records: [stool('2027-01-05T09:00', 3)] });
  screen.getByText('Your diary could not be read');
  expect(screen.queryByRole('button', { name: 'Log' })).toBeNull();
  device.failSql = null;
  await press('Try again');
  await screen.findByRole('button', { name: /^5 January, type 3/ });
});

test('a chip runs out while the app stays open', async () => {
  await launch({ records: [food('2027-01-06T06:30', 'coffee', 6)] });
  await screen.findByRole('button', { name: 'Coffee, 30 min left' });
  await act(() => jest.advanceTimersByTimeAsync(31 * 60_000));
  expect(screen.queryByRole('button', { name: /^Coffee/ })).toBeNull();
});

test('a deleted entry comes back with Undo', async () => {
  const entry = stool('2027-01-05T09:00', 3, { note: 'kept' });
  await launch({ path: '/day/2027-01-05', records: [entry] });
  await press('Remove entries');
  await press(/^Delete Type 3/);
  await screen.findByText('Nothing logged');
  await press('Undo');
  await screen.findByText('kept');
  expect(await storedEvents()).toEqual([entry]);
});

test('a double tap on a bin deletes one entry, which Undo brings back', async () => {
  const entries = [stool('2027-01-05T09:00', 3), stool('2027-01-05T10:00', 4)];
  await launch({ path: '/day/2027-01-05', records: entries });
  await press('Remove entries');
  await doubleTap(/^Delete Type/);
  expect(await storedEvents()).toEqual([entries[1]]);
  await press('Undo');
  await waitFor(async () => expect(await storedEvents()).toEqual(entries));
});

test('a food sheet left open since noon records the evening’s coffee then, and keeps the earlier one', async () => {
  await launch();
  await press('Food');
  await press(/^Coffee/);
  await screen.findByRole('button', { name: /^Coffee, Recorded/ });
  await comeBackAt('2027-01-06T18:00:00Z');
  await press(/^Coffee, (?!.*left)/);
  await waitFor(async () => expect((await stored()).consumptions.map(hourOf)).toEqual([12, 18]));
});

test('a food picker records the time of opening, on the day that asked for it', async () => {
  await launch({ records: [stool('2027-01-05T09:00', 3)] });
  await comeBackAt('2027-01-06T18:00:00Z');
  await press('Food');
  await press(/^Coffee/);
  await screen.findByRole('button', { name: /^Coffee, Recorded/ });
  await press('Done');
  await sheetClosed();
  await press(/^5 January/);
  await screen.findByText('Tuesday 5 January');
  await press('Food');
  await press(/^Sugar/);
  await waitFor(async () =>
    expect((await stored()).consumptions.map(({ at }) => new Date(at).toISOString().slice(0, 15))).toEqual([
      '2027-01-05T18:0',
      '2027-01-06T18:0',
    ]),
  );
});

test('a log sheet opened from today’s page and left open past midnight still means the present', async () => {
  await launch({ path: '/day/2027-01-06', now: '2027-01-06T23:55:00Z' });
  await press('Gas');
  await screen.findByRole('button', { name: 'Save' });
  await comeBackAt('2027-01-07T06:00:00Z');
  await press('Save');
  await sheetClosed();
  expect((await storedEvents()).map(({ at }) => new Date(at).toISOString().slice(0, 13))).toEqual(['2027-01-07T06']);
});

test('a log sheet left open untouched means the present by "Now", and a half-filled one keeps its time', async () => {
  await launch();
  await press('Log');
  await comeBackAt('2027-01-06T18:00:00Z');
  await press(/^Type 4,/, 'radio');
  await comeBackAt('2027-01-06T20:00:00Z');
  expect(screen.getByRole('radio', { name: 'Now' })).not.toBeChecked();
  await press('Save');
  await sheetClosed();
  expect((await storedEvents()).map(hourOf)).toEqual([18]);
});
