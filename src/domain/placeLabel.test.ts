import { buildPlaceLabel } from './placeLabel';

it.each([
  ['Rue Fabre', 'Montréal', 200, 'Rue Fabre, Montréal'],
  ['Rue Fabre', 'Montréal', 201, 'Montréal'],
  ['Rue Fabre', 'Montréal', null, 'Montréal'],
  [' ', 'Montréal', 10, 'Montréal'],
  ['Rue Fabre', null, 10, 'Rue Fabre'],
  ['Rue Fabre', null, 3000, null],
])('labels street=%p, town=%p at accuracyM=%p as %p', (street, town, accuracyM, expected) => {
  expect(buildPlaceLabel({ street, town }, accuracyM)).toBe(expected);
});
