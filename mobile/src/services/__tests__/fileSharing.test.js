import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import fileSharing from '../fileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

test('the file holds the JSON while the sheet is open, and is gone afterwards', async () => {
  let sharedText;
  shareAsync.mockImplementation(async (uri) => {
    sharedText = await new File(uri).text();
  });

  await fileSharing.shareJson('export.json', '{"name":"Zoë"}');

  expect(sharedText).toBe('{"name":"Zoë"}');
  expect(getSharedFile().exists).toBe(false);
});

test('the file is removed when the sheet fails', async () => {
  shareAsync.mockRejectedValue(new Error('No activity'));

  await expect(fileSharing.shareJson('export.json', '{}')).rejects.toThrow('No activity');

  expect(getSharedFile().exists).toBe(false);
});
