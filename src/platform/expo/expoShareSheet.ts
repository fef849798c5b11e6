import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createSharedCopy } from './temporaryFiles';

import type { SharedFile, ShareSheet } from '@/platform/sharing';

const UNIFORM_TYPE_IDENTIFIERS: Record<SharedFile['mimeType'], string> = {
  'image/jpeg': 'public.jpeg',
  'application/pdf': 'com.adobe.pdf',
};

export const expoShareSheet: ShareSheet = {
  async shareFile(file) {
    const { mimeType } = file;
    const sharedCopy = await createSharedCopy(file);
    await shareAsync(sharedCopy.uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
