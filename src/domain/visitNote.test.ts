import { appendPhrase, countExcessCharacters } from './visitNote';

it.each([
  [' ', 'All is well.'],
  ['Miso ate', 'Miso ate. All is well.'],
  ['Tout mangé ', 'Tout mangé. All is well.'],
  ['What a day!', 'What a day! All is well.'],
  ['Purring 😺', 'Purring 😺 All is well.'],
  ['Miso ate\n', 'Miso ate\nAll is well.'],
])('appends a phrase to %j', (note, expected) => {
  expect(appendPhrase(note, 'All is well')).toBe(expected);
});

it('counts an emoji as one character', () => {
  expect(countExcessCharacters('😺'.repeat(502))).toBe(2);
});
