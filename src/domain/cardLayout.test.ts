import { listCardLayouts } from './cardLayout';

it('tries the lines of a note before joining them', () => {
  const notes = listCardLayouts('Ate.\n\nSlept.', 3).map((layout) => layout.note);

  expect([...new Set(notes)]).toEqual(['Ate.\n\nSlept.', 'Ate. · Slept.']);
});

it('starts with a larger note when there is no photo', () => {
  expect(listCardLayouts('Ate.', 0)[0].noteSize).toBeGreaterThan(
    listCardLayouts('Ate.', 1)[0].noteSize
  );
});

it('sets no text below size 8 before it zooms out', () => {
  const sizes = listCardLayouts('Ate.', 6).flatMap((layout) => [
    layout.brandSize,
    layout.detailSize,
    layout.chipSize,
    layout.noteSize,
  ]);

  expect(Math.min(...sizes)).toBe(8);
});

it('always leaves a height of 70 to the photos', () => {
  expect(Math.min(...listCardLayouts('Ate.', 6).map((layout) => layout.minFreeHeight))).toBe(70);
});
