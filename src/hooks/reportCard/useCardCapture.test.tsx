import { createTestPhone } from '@dev/testing/createTestPhone';
import { useIsFocused } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';

import { useCardCapture } from './useCardCapture';

import { DependenciesContext } from '@/providers/DependenciesContext';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

const CONTENT = { title: 'Miso', photos: [] };

function renderCapture() {
  const { dependencies } = createTestPhone();
  const wrapper = ({ children }) => (
    <DependenciesContext value={dependencies}>{children}</DependenciesContext>
  );
  return renderHook(useCardCapture, { initialProps: CONTENT, wrapper });
}

async function reportReady({ viewRef, onReady }) {
  viewRef.current = {};
  onReady();
  await act(() => jest.advanceTimersByTimeAsync(100));
}

beforeEach(() => {
  jest.useFakeTimers();
  useIsFocused.mockReturnValue(true);
});

afterEach(() => {
  jest.useRealTimers();
});

it('fails when the card is not ready after 20 seconds', () => {
  const { result } = renderCapture();

  act(() => jest.advanceTimersByTime(20_000));

  expect(result.current.hasFailed).toBe(true);
});

it('replaces the timeout error with a late capture', async () => {
  const { result } = renderCapture();
  act(() => jest.advanceTimersByTime(20_000));

  await reportReady(result.current.request);

  expect(result.current).toMatchObject({ hasFailed: false, card: { uri: expect.any(String) } });
});

it('withdraws the captured card as soon as the content changes', async () => {
  const { result, rerender } = renderCapture();
  await reportReady(result.current.request);

  rerender({ ...CONTENT, title: 'Pixel' });

  expect(result.current).toMatchObject({ card: null, request: { content: { title: 'Pixel' } } });
});

it('requests no capture while another screen covers the preview', () => {
  useIsFocused.mockReturnValue(false);

  expect(renderCapture().result.current.request).toBeNull();
});
