import { assert, constantFrom, property, string, uniqueArray } from 'fast-check';

import { shortenNames } from './shortenNames';

it.each([
  [
    ['Miso', 'Sir Reginald Fluffington'],
    ['Miso', 'Sir Regina…'],
  ],
  [
    ['Sir Reginald the First', 'Sir Reginald the Third'],
    ['Sir R…First', 'Sir R…Third'],
  ],
  [['🐈'.repeat(12)], [`${'🐈'.repeat(10)}…`]],
])('shortens %j', (names, expected) => {
  expect([...shortenNames(names).values()]).toEqual(expected);
});

it('keeps names distinct that differ only in the middle', () => {
  const names = string({ unit: constantFrom('a', 'b', ' '), maxLength: 10 }).map(
    (middle) => `Sir Reginald ${middle} of Fluffington`
  );

  assert(
    property(
      uniqueArray(names, { maxLength: 12 }),
      (petNames) => new Set(shortenNames(petNames).values()).size === petNames.length
    ),
    { seed: 1 }
  );
});
