import { getCountries, getExampleNumber } from 'libphonenumber-js';
import examples from 'libphonenumber-js/mobile/examples';

import { getDefaultCountry, parsePhoneInput, toPhoneInput } from './phoneNumber';

it.each([
  ['06 12 34 56 78', 'FR', '+33612345678'],
  ['06.12.34.56.78', 'FR', '+33612345678'],
  ['(514) 555-0134', 'CA', '+15145550134'],
  ['1 514 555 0134', 'US', '+15145550134'],
  ['0034 612 34 56 78', 'FR', '+34612345678'],
  ['0034 612 34 56 78', 'CA', '+34612345678'],
  ['0011 34 612 34 56 78', 'AU', '+34612345678'],
  ['+33 (0)6 12 34 56 78', 'CA', '+33612345678'],
  ['\u202A+1\u00A0(514)\u202F555\u20110134\u202C', 'FR', '+15145550134'],
  ['Mobile: 514 555 0134', 'CA', '+15145550134'],
  ['+52 1 55 1234 5678', 'ES', '+525512345678'],
] as const)('parses "%s" in %s as %s', (text, country, expected) => {
  expect(parsePhoneInput({ text, country })).toBe(expected);
});

it.each(['', 'call me', '555-0134', '06 12 34 56 78', '514 555 0134 99'])(
  'refuses "%s" in Canada',
  (text) => {
    expect(parsePhoneInput({ text, country: 'CA' })).toBeNull();
  }
);

it('shows a saved number in the format of its own country', () => {
  expect(toPhoneInput('+33612345678', 'CA')).toEqual({ text: '06 12 34 56 78', country: 'FR' });
});

it('parses its own display of a number back to that number, in every country', () => {
  const phones = getCountries().map((country) => getExampleNumber(country, examples)!.number);

  expect(phones.map((phone) => parsePhoneInput(toPhoneInput(phone, 'CA')))).toEqual(phones);
});

it.each([
  ['CA', 'CA'],
  ['419', 'ES'],
  [null, 'ES'],
])('defaults region %s to country %s for a Spanish sitter', (regionCode, expected) => {
  expect(getDefaultCountry(regionCode, 'es')).toBe(expected);
});
