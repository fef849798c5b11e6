import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

function pressSave() {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

it('ignores a second press that arrives before the next render', () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  render(<Button label="Save" onPress={onPress} />);

  act(() => {
    pressSave();
    pressSave();
  });

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('is busy while the promise of onPress is pending', () => {
  render(<Button label="Save" onPress={() => new Promise(() => {})} />);

  pressSave();

  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});

it.each([
  ['resolves', () => Promise.resolve()],
  ['rejects', () => Promise.reject(new Error('disk full'))],
  ['returns no promise', () => {}],
])('accepts another press after onPress %s', async (_outcome, implementation) => {
  const onPress = jest.fn(implementation);
  render(<Button label="Save" onPress={onPress} />);

  await act(async () => pressSave());
  await act(async () => pressSave());

  expect(onPress).toHaveBeenCalledTimes(2);
});

it.each(['isLoading', 'disabled'])('ignores a press when %s is set', (propName) => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...{ [propName]: true }} />);

  pressSave();

  expect(onPress).not.toHaveBeenCalled();
});
