import '@/i18n/i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

function renderFailingChild() {
  const Child = jest.fn(() => {
    throw new Error('render failed');
  });
  // React logs every error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>
  );
  consoleError.mockRestore();
  return Child;
}

it('shows its fallback without any provider when a child throws', () => {
  renderFailingChild();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

it('mounts the children again on restart', () => {
  const Child = renderFailingChild();
  Child.mockImplementation(() => <Text>Today</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Restart Visitail' }));

  expect(screen.getByText('Today')).toBeOnTheScreen();
});
