import { isAvailableAsync, sendSMSAsync, type SMSAttachment } from 'expo-sms';
import { Platform } from 'react-native';

import { createSharedCopy } from './temporaryFiles';

import type { SharedFile, SmsComposer } from '@/platform/sharing';

async function createAttachment(file: SharedFile): Promise<SMSAttachment> {
  const sharedCopy = await createSharedCopy(file);
  // Android passes the URI unchanged to the SMS app, which cannot read this app's file URIs.
  const uri = Platform.OS === 'android' ? sharedCopy.contentUri : sharedCopy.uri;
  return { uri, mimeType: file.mimeType, filename: file.fileName };
}

export const expoSmsComposer: SmsComposer = {
  async composeMessage({ phone, body, attachment }) {
    if (!(await isAvailableAsync())) return 'unavailable';
    const options = attachment ? { attachments: await createAttachment(attachment) } : {};
    try {
      const { result } = await sendSMSAsync(phone, body, options);
      return result;
    } catch (error) {
      // `isAvailableAsync` detects neither a missing SMS app nor an unsupported attachment.
      console.warn('sendSMSAsync failed', error);
      return 'unavailable';
    }
  },
};
