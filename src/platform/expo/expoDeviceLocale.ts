import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/platform/device';

export const expoDeviceLocale: DeviceLocale = {
  getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
  // Android lists a per-app language first, without a region.
  getRegionCode: () => getLocales().find((locale) => locale.regionCode)?.regionCode ?? null,
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
};
