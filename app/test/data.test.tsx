import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { allRecords } from '../../core/src/export/csv';
import { workbook } from '../../core/test/import/workbook';
import { stool } from '../../core/test/support/diary';
import { launch, press, storedDiary } from './support/app';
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

const stored = async () => (await storedDiary()).read(allRecords);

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

test('the export goes to the share sheet', async () => {
  await launch({ path: '/settings/export', records: [stool('2027-01-05T08:00', 6)] });
  await press('Save CSV file');
  await waitFor(() => expect(mockFiles.shared).toMatchObject([{ name: 'gut-diary-2027-01-06.csv' }]));
  expect(Buffer.from(mockFiles.shared[0].bytes).toString()).toContain('2027-01-05T08:00:00+00:00,bowel,6');
});
