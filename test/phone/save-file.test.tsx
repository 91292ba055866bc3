import { shareAsync } from 'expo-sharing';
import { saveCsv } from '@/utils/save-file';

const mockWrite = jest.fn();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(folder: string, name: string) {
    return { uri: `${folder}/${name}`, create: jest.fn(), write: mockWrite };
  },
}));

test.each([
  ['kept', '\uFEFFMuñoz'],
  ['lost', 'Muñoz'],
])('a file that %s its byte-order mark reaches the share sheet with one', async (_, text) => {
  await saveCsv({ fileName: 'payroll.csv', text });
  expect(mockWrite).toHaveBeenCalledWith('\uFEFFMuñoz');
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/payroll.csv',
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});
