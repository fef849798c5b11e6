import { act, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ToastProvider, useToast } from './ToastProvider';

function renderToast(options) {
  const { result } = renderHook(useToast, { wrapper: ToastProvider });
  const { showToast } = result.current;
  act(() => showToast(options));
  return { result, showToast };
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('announces the message to screen readers', () => {
  renderToast({ message: 'Link copied' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Link copied');
});

it('hides a confirmation within 4 seconds', () => {
  renderToast({ message: 'Saved' });

  advanceTime(4000);

  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});

it('still shows an error after 4 seconds', () => {
  renderToast({ message: 'Not saved', tone: 'danger' });

  advanceTime(4000);

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});

it('restarts the timeout for a toast that replaces another', () => {
  const { showToast } = renderToast({ message: 'Saved' });
  advanceTime(3000);

  act(() => showToast({ message: 'Sent' }));
  advanceTime(3000);

  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

it('keeps the identity of showToast across renders', () => {
  const { result, showToast } = renderToast({ message: 'Saved' });

  expect(result.current.showToast).toBe(showToast);
});
