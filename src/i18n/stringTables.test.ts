import { getTranslator } from './i18n';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';

function listEntries(table, prefix = '') {
  return Object.entries(table).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`)
  );
}

const listKeys = (table) =>
  listEntries(table)
    .map(([key]) => key)
    .sort();

/** A language may write the minutes of a duration padded or unpadded. */
function listPlaceholders(text) {
  return [...new Set(text.replace('paddedMinutes', 'minutes').match(/{{.*?}}/g))].sort();
}

function mapPlaceholders(table) {
  return Object.fromEntries(listEntries(table).map(([key, text]) => [key, listPlaceholders(text)]));
}

describe.each([
  ['fr', fr],
  ['es', es],
])('the %s table', (_language, table) => {
  it('has the keys of the English table', () => {
    expect(listKeys(table)).toEqual(listKeys(en));
  });

  it('has the placeholders of the English table', () => {
    expect(mapPlaceholders(table)).toEqual(mapPlaceholders(en));
  });
});

it('has no blank text', () => {
  expect(listEntries({ en, fr, es }).filter(([, text]) => text.trim() === '')).toEqual([]);
});

it('has a plural for every singular', () => {
  const pluralKeys = listKeys(en).map((key) => key.replace(/_one$/, '_other'));

  expect(listKeys(en)).toEqual(expect.arrayContaining(pluralKeys));
});

it('has no breaking space before French double punctuation', () => {
  expect(listEntries(fr).filter(([, text]) => / [?!:;»]/.test(text))).toEqual([]);
});

it('uses the French singular for zero', () => {
  expect(getTranslator('fr')('stays.visitCount', { count: 0 })).toBe('0 visite');
});
