import { countCharacters, filterBySearch, normalizeLine, toSearchKey } from './text';

describe('normalizeLine', () => {
  it.each([
    ['trims and collapses whitespace', '  Marie \t\n Roy\u00A0', 'Marie Roy'],
    ['composes accents', 'Chloe\u0301', 'Chloé'],
    ['removes direction marks', '\u202AMiso\u202C\u200E', 'Miso'],
    ['keeps the joiner inside an emoji', '🐈\u200D⬛', '🐈\u200D⬛'],
  ])('%s', (_behavior, text, expected) => {
    expect(normalizeLine(text)).toBe(expected);
  });
});

it('counts a surrogate pair as one character', () => {
  expect(countCharacters('a🐾')).toBe(2);
});

describe('filterBySearch', () => {
  it.each([
    ['Chloé Lefèvre', 'LEFEVRE'],
    ['Emile', 'émile'],
    ['Luis García Bruno', ' bruno  garcia '],
    ['O’Neill', "o'neill"],
    ['Jean-Sébastien', 'jean seb'],
    ['Cœur', 'coeur'],
    ['Søren', 'soren'],
    ['Miso', ''],
  ])('finds "%s" with "%s"', (text, searchText) => {
    expect(filterBySearch([{ searchKey: toSearchKey(text) }], searchText)).toHaveLength(1);
  });

  it.each(['miso rex', '.*', '%'])('does not find "Miso" with "%s"', (searchText) => {
    expect(filterBySearch([{ searchKey: toSearchKey('Miso') }], searchText)).toEqual([]);
  });
});
