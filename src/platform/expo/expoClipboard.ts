import { setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '@/platform/sharing';

export const expoClipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};
