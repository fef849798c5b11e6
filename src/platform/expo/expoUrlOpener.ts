import { openSettings, openURL } from 'expo-linking';

import type { UrlOpener } from '@/platform/sharing';

export const expoUrlOpener: UrlOpener = {
  async openUrl(url) {
    await openURL(url);
  },
  openSystemSettings: () => openSettings(),
};
