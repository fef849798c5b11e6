import { prepareTemporaryFile } from './temporaryFiles';

jest.mock('expo-crypto', () => require('node:crypto'));

it.each(['Zoé & Miso.pdf', '100% [Rex] #1?.pdf'])('preserves the name %s', (fileName) => {
  expect(prepareTemporaryFile(fileName).name).toBe(fileName);
});

it('escapes the characters that java.net.URI rejects', () => {
  expect(prepareTemporaryFile('a [b] {c} | d^.pdf').uri).not.toMatch(/[[\]{}|^ ]/);
});

it('returns a different URI for a repeated name', () => {
  expect(prepareTemporaryFile('card.jpg').uri).not.toBe(prepareTemporaryFile('card.jpg').uri);
});
