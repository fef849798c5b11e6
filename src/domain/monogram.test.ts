import { getMonogram } from './monogram';

it.each([
  ['Happy Tails Pet Care', 'HT'],
  ['pawsome', 'P'],
  ['Paws & Claws', 'PC'],
  ['🐾 élodie «garde»', 'ÉG'],
  ['🐾', ''],
])('abbreviates "%s" to "%s"', (businessName, expected) => {
  expect(getMonogram(businessName)).toBe(expected);
});
