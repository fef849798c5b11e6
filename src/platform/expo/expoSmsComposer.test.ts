import { File, Paths } from 'expo-file-system';
import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import { Platform } from 'react-native';

import { expoSmsComposer } from './expoSmsComposer';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-sms', () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));

const MESSAGE = { phone: '+15145550134', body: 'Miso is fine' };

beforeEach(() => {
  isAvailableAsync.mockResolvedValue(true);
  sendSMSAsync.mockReset().mockResolvedValue({ result: 'sent' });
});

it('opens the composer with the recipient and body', async () => {
  await expoSmsComposer.composeMessage(MESSAGE);

  expect(sendSMSAsync).toHaveBeenCalledWith(MESSAGE.phone, MESSAGE.body, {});
});

it('attaches a file URI on iOS and a content URI on Android', async () => {
  jest.spyOn(File.prototype, 'contentUri', 'get').mockReturnValue('content://provider/Miso.jpg');
  const card = new File(Paths.cache, 'card.jpg');
  card.write('pixels');
  const attachment = { uri: card.uri, fileName: 'Miso.jpg', mimeType: 'image/jpeg' };

  await expoSmsComposer.composeMessage({ ...MESSAGE, attachment });

  expect(sendSMSAsync.mock.lastCall[2].attachments).toEqual({
    uri: expect.stringMatching(Platform.select({ ios: /^file:/, android: /^content:/ })),
    mimeType: 'image/jpeg',
    filename: 'Miso.jpg',
  });
});

it.each(['sent', 'cancelled', 'unknown'])('reports the result %s', async (result) => {
  sendSMSAsync.mockResolvedValue({ result });

  expect(await expoSmsComposer.composeMessage(MESSAGE)).toBe(result);
});

it('reports unavailable on a device that cannot send texts', async () => {
  isAvailableAsync.mockResolvedValue(false);

  expect(await expoSmsComposer.composeMessage(MESSAGE)).toBe('unavailable');
});

it('reports unavailable when the composer fails', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  sendSMSAsync.mockRejectedValue(new Error('No messaging application available'));

  expect(await expoSmsComposer.composeMessage(MESSAGE)).toBe('unavailable');
});
