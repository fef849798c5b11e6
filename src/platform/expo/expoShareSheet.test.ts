import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { expoShareSheet } from './expoShareSheet';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const source = new File(Paths.cache, 'source');

beforeEach(() => source.write('content'));

it.each([
  ['Miso.jpg', 'image/jpeg', 'public.jpeg'],
  ['Miso.pdf', 'application/pdf', 'com.adobe.pdf'],
])('shares %s as a file URI with its types', async (fileName, mimeType, UTI) => {
  await expoShareSheet.shareFile({ uri: source.uri, fileName, mimeType });

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(`^file://.+/${fileName}$`), {
    mimeType,
    UTI,
  });
});

it('keeps the shared file readable after the source is deleted', async () => {
  await expoShareSheet.shareFile({ uri: source.uri, fileName: 'a.jpg', mimeType: 'image/jpeg' });

  source.delete();

  const [sharedUri] = shareAsync.mock.lastCall;
  expect(await new File(sharedUri).text()).toBe('content');
});

it('shares a link in the message field, which both platforms read', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await expoShareSheet.shareText('https://example.com/j/1');

  expect(share).toHaveBeenCalledWith({ message: 'https://example.com/j/1' });
});
