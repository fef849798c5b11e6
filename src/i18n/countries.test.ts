import { getCountry, listCountries } from './countries';

it.each([
  ['en', 'Spain'],
  ['fr', 'Espagne'],
  ['es', 'España'],
] as const)('names a country in %s', (language, name) => {
  expect(getCountry('ES', language)).toEqual({ code: 'ES', name, callingCode: '+34' });
});

it('sorts an accented initial with its base letter', () => {
  const codes = listCountries('fr').map(({ code }) => code);

  expect(codes.filter((code) => code === 'EG' || code === 'FR')).toEqual(['EG', 'FR']);
});
