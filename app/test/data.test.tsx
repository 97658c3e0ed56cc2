import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { workbook } from '../../core/test/files/import/workbook';
import { stool } from '../../core/test/support/diary';
import { launch, press, sheetClosed, storedDiary } from './support/app';
import { device } from './support/device';

const mockFiles = { picked: [], shared: [] };

jest.mock('@/platform/files', () => ({
  pickFiles: async () => mockFiles.picked,
  shareFile: async (file) => void mockFiles.shared.push(file),
  clearTemporaryFiles: () => undefined,
}));

async function choose(name, bytes) {
  mockFiles.picked = [{ name, size: bytes.length, read: async () => new Uint8Array(bytes) }];
  const button = await screen.findByRole('button', { name: 'Choose files' });
  await act(async () => fireEvent.press(button));
}

const stored = async () => (await storedDiary()).read((reader) => reader.all());

test('a failed import says so, changes nothing and can be tried again', async () => {
  await launch({ path: '/settings/import' });
  await choose('log.csv', Buffer.from('Time;Type;Notes\n02.01.2027 08:30;4;Caf\xe9', 'latin1'));
  device.failSql = /INTO local/;
  await press('Import 1 entry');
  await screen.findByText('Nothing was imported');
  expect(await stored()).toEqual([]);
  device.failSql = null;
  await press('Import 1 entry');
  await screen.findByText('1 entry added');
  expect(await stored()).toMatchObject([{ bristol: 4, note: 'Café' }]);
});

test('a large workbook is read with no Worker', async () => {
  const rows = Array.from({ length: 150 }, (_, hour) => [new Date(1.79e12 + hour * 3.6e6), 4, 'note '.repeat(800)]);
  await launch({ path: '/settings/import' });
  await choose('log.xlsx', workbook({ Log: [['Time', 'Bristol', 'Notes'], ...rows] }));
  await screen.findByText('150 entries to add');
});

describe('a stool that a spreadsheet only counted', () => {
  const counted = (day) => stool(`${day}T12:00`, null, { untimed: true });
  const pressLabel = async (label) => fireEvent.press(await screen.findByLabelText(label));

  test('gives its day no type, and is no quick log', async () => {
    const mixedDay = [stool('2027-01-04T08:00', 6), counted('2027-01-04'), counted('2027-01-04')];
    await launch({ records: [...mixedDay, counted('2027-01-05')] });
    await screen.findByLabelText('5 January, 1 stool');
    screen.getByLabelText('4 January, type 6, 3 stools');

    act(() => router.navigate('/statistics'));
    await screen.findByText(/3 imported stools have no type/);
    expect(screen.queryByText(/quick log/i, { includeHiddenElements: true })).toBeNull();
  });

  test('has no type until one is chosen', async () => {
    await launch({ path: '/day/2027-01-05', records: [counted('2027-01-05')] });
    await pressLabel(/^Edit .*Stool, type not recorded/);
    expect(await screen.findByLabelText(/^Type 4,/)).not.toBeChecked();
    fireEvent.changeText(screen.getByLabelText('Note'), 'Slow');
    await pressLabel('Save');
    await sheetClosed();
    expect(await stored()).toMatchObject([{ note: 'Slow', bristol: null, untimed: true }]);

    await pressLabel(/^Edit .*Stool, type not recorded/);
    await pressLabel(/^Type 4,/);
    await pressLabel('Save');
    await screen.findByLabelText(/^Edit .*Type 4/);
  });
});

test('the export goes to the share sheet', async () => {
  await launch({ path: '/settings/export', records: [stool('2027-01-05T08:00', 6)] });
  await press('Save CSV file');
  await waitFor(() => expect(mockFiles.shared).toMatchObject([{ name: 'gut-diary-2027-01-06.csv' }]));
  expect(Buffer.from(mockFiles.shared[0].bytes).toString()).toContain('2027-01-05T08:00:00+00:00,bowel,6');
});
