import '@/i18n/i18n';

import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { DialogProvider, useDialog } from './DialogProvider';

import { Button } from '@/components/common/Button';

const OPTIONS = {
  icon: 'trash',
  title: 'Delete this visit?',
  message: 'Its photos are deleted too.',
  confirmLabel: 'Delete',
};

function renderDialog() {
  const { result } = renderHook(useDialog, { wrapper: DialogProvider });
  return function openDialog() {
    let confirmation;
    act(() => {
      confirmation = result.current.confirmAction(OPTIONS);
    });
    return confirmation;
  };
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves a press on %s to %s', async (name, expected) => {
  const openDialog = renderDialog();
  const confirmation = openDialog();

  fireEvent.press(screen.getByRole('button', { name }));

  await expect(confirmation).resolves.toBe(expected);
});

it('closes after a press on a button', () => {
  const openDialog = renderDialog();
  openDialog();

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(screen.queryByText(OPTIONS.title)).not.toBeOnTheScreen();
});

it('resolves to false when another dialog replaces it', async () => {
  const openDialog = renderDialog();
  const firstConfirmation = openDialog();

  openDialog();

  await expect(firstConfirmation).resolves.toBe(false);
});

it('hides the page from screen readers while it is open', () => {
  function Page() {
    const { confirmAction } = useDialog();
    return <Button label="Open" onPress={() => confirmAction(OPTIONS)} />;
  }
  render(<Page />, { wrapper: DialogProvider });

  fireEvent.press(screen.getByRole('button', { name: 'Open' }));

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

it('resolves to false on the Android back button', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const openDialog = renderDialog();
  const confirmation = openDialog();
  const [, handleBackPress] = addEventListener.mock.lastCall;

  act(() => void handleBackPress());

  await expect(confirmation).resolves.toBe(false);
});
