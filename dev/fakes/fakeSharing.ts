import type { DeviceState } from './deviceState';

import type { AppDependencies } from '@/services/dependencies';

type SharingDependencies = Pick<
  AppDependencies,
  'shareSheet' | 'smsComposer' | 'urlOpener' | 'mediaLibrary' | 'clipboard'
>;

/** Records what the app hands to other apps. */
export function createFakeSharing(device: DeviceState): SharingDependencies {
  return {
    shareSheet: {
      shareFile: async (file) => device.recordEvent({ type: 'file_shared', file }),
      shareText: async (text) => device.recordEvent({ type: 'text_shared', text }),
    },
    smsComposer: {
      async composeMessage(message) {
        const outcome = device.getOutcomes().sms;
        if (outcome !== 'unavailable') device.recordEvent({ type: 'sms_composed', message });
        return outcome;
      },
    },
    urlOpener: {
      openUrl: async (url) => device.recordEvent({ type: 'url_opened', url }),
      openSystemSettings: async () => device.recordEvent({ type: 'system_settings_opened' }),
    },
    mediaLibrary: {
      async saveImage(uri) {
        if (device.getOutcomes().photoAccess === 'denied') return 'denied';
        device.recordEvent({ type: 'image_saved', uri });
        return 'saved';
      },
    },
    clipboard: { copyText: async (text) => device.recordEvent({ type: 'text_copied', text }) },
  };
}
