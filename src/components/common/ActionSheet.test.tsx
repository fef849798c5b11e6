import '@/i18n/i18n';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { ActionSheet } from './ActionSheet';

function createActions() {
  return [
    { icon: 'camera', label: 'Camera', onPress: jest.fn() },
    { icon: 'images', label: 'Library', onPress: jest.fn() },
  ];
}

function ClosableSheet({ actions }) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <ActionSheet
      title="Photo"
      actions={actions}
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
    />
  );
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

it('does not run the selected action while the sheet is on screen', () => {
  const actions = createActions();
  render(<ActionSheet title="Photo" actions={actions} isVisible onClose={() => {}} />);

  pressButton('Camera');

  expect(actions[0].onPress).not.toHaveBeenCalled();
});

it('runs the selected action after the sheet is dismissed', () => {
  const actions = createActions();
  render(<ClosableSheet actions={actions} />);

  pressButton('Camera');

  expect(actions[0].onPress).toHaveBeenCalledTimes(1);
});

it('ignores a second selection made during the dismissal', () => {
  const actions = createActions();
  render(<ClosableSheet actions={actions} />);

  act(() => {
    pressButton('Camera');
    pressButton('Library');
  });

  expect(actions[1].onPress).not.toHaveBeenCalled();
});
