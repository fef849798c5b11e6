import { getCalendars, getLocales } from 'expo-localization';

import { expoDeviceLocale } from './expoDeviceLocale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

it('lists the known language codes in order of preference', () => {
  getLocales.mockReturnValue(['fr', null, 'en'].map((languageCode) => ({ languageCode })));

  expect(expoDeviceLocale.getLanguageCodes()).toEqual(['fr', 'en']);
});

it.each([
  [[null, '', 'CA'], 'CA'],
  [[null], null],
])('selects the first region of %j', (regionCodes, expectedRegionCode) => {
  getLocales.mockReturnValue(regionCodes.map((regionCode) => ({ regionCode })));

  expect(expoDeviceLocale.getRegionCode()).toBe(expectedRegionCode);
});

it.each([
  [true, true],
  [null, false],
])('converts uses24hourClock=%s to %s', (uses24hourClock, expected) => {
  getCalendars.mockReturnValue([{ uses24hourClock }]);

  expect(expoDeviceLocale.uses24HourClock()).toBe(expected);
});
