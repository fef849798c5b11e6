import { openSettings, openURL } from 'expo-linking';

import { expoUrlOpener } from './expoUrlOpener';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));

it('opens a link without querying its scheme', async () => {
  await expoUrlOpener.openUrl('https://wa.me/15145550134');

  expect(openURL).toHaveBeenCalledWith('https://wa.me/15145550134');
});

it('rejects when no app handles the link', async () => {
  openURL.mockRejectedValueOnce(new Error('No activity found'));

  await expect(expoUrlOpener.openUrl('tel:+15145550134')).rejects.toThrow('No activity found');
});

it("opens the app's system settings", async () => {
  await expoUrlOpener.openSystemSettings();

  expect(openSettings).toHaveBeenCalled();
});
