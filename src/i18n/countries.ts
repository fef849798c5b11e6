import { getName, registerLocale } from 'i18n-iso-countries';
import englishNames from 'i18n-iso-countries/langs/en.json';
import spanishNames from 'i18n-iso-countries/langs/es.json';
import frenchNames from 'i18n-iso-countries/langs/fr.json';
import { getCountries, getCountryCallingCode, type CountryCode } from 'libphonenumber-js';

import type { Language } from '@/domain/types';

interface Country {
  code: CountryCode;
  name: string;
  /** With its plus sign. */
  callingCode: string;
}

// Hermes has no Intl.DisplayNames.
for (const names of [englishNames, frenchNames, spanishNames]) registerLocale(names);

export function getCountry(code: CountryCode, language: Language): Country {
  return {
    code,
    name: getName(code, language) ?? code,
    callingCode: `+${getCountryCallingCode(code)}`,
  };
}

/** Sorted by name. Omits the territories that have a numbering plan but no ISO 3166 name. */
export function listCountries(language: Language): Country[] {
  const collator = new Intl.Collator(language);
  return getCountries()
    .map((code) => getCountry(code, language))
    .filter(({ code, name }) => name !== code)
    .sort((first, second) => collator.compare(first.name, second.name));
}
