import { act, renderHook } from '@testing-library/react-native';

import { useCardFit } from './useCardFit';

const CONTENT = {
  title: 'Miso, Pixel & Nougat',
  shortTitle: 'Miso and 2 others',
  report: { note: 'All is well.' },
};

function renderFit() {
  const { result } = renderHook(() => useCardFit(CONTENT, 3, 1));
  const createEvent = (height) => ({ nativeEvent: { layout: { width: 328, height } } });
  return {
    result,
    measureTitle: (lineCount) =>
      act(() =>
        result.current.handleTitleLayout(
          createEvent(lineCount * 1.3 * result.current.title.fontSize)
        )
      ),
    measureFreeArea: (height) =>
      act(() => result.current.handleFreeAreaLayout(createEvent(height))),
  };
}

it('accepts the first layout that leaves enough height', () => {
  const { result, measureTitle, measureFreeArea } = renderFit();

  measureTitle(1);
  measureFreeArea(230);

  expect(result.current).toMatchObject({
    layout: { noteSize: 12.5 },
    freeArea: { width: 328, height: 230 },
  });
});

it('measures a denser layout when too little height is left', () => {
  const { result, measureTitle, measureFreeArea } = renderFit();

  measureTitle(1);
  measureFreeArea(150);

  expect(result.current).toMatchObject({ layout: { noteSize: 11 }, freeArea: null });
});

it('ignores the free area until the title fits', () => {
  const { result, measureTitle, measureFreeArea } = renderFit();

  measureTitle(2);
  measureFreeArea(230);

  expect(result.current.freeArea).toBeNull();
});

it('shortens a title that wraps at all four sizes', () => {
  const { result, measureTitle } = renderFit();

  [3, 2, 2, 2].forEach(measureTitle);

  expect(result.current.title.text).toBe('Miso and 2 others');
});
