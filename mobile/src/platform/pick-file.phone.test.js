import { expect, jest, test } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { pickFile } from './pick-file';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('a picked file is read, and the picker’s copy is deleted', async () => {
  const copy = new File(Paths.cache, 'copy.csv');
  copy.write('Date');
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'list.csv', uri: copy.uri, size: 4 }] });
  const check = jest.fn();
  const { name, bytes } = await pickFile(check);
  expect([name, String.fromCharCode(...bytes), copy.exists]).toEqual(['list.csv', 'Date', false]);
  expect(check).toHaveBeenCalledWith(4);
});

test('closing the picker gives nothing', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile(jest.fn())).toBeNull();
});
