import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Platform, View } from 'react-native';

import { ExpoDatePicker } from './ExpoDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'CA' }] }));

const SELECTED_DATE = new Date(2027, 0, 15, 12);

function createProps(overrides = {}) {
  return {
    mode: 'date',
    initialValue: new Date(2027, 0, 8, 12),
    language: 'fr',
    colorScheme: 'light',
    accentColor: '#A63A68',
    onConfirm: jest.fn(),
    onDismiss: jest.fn(),
    renderSheet: (picker, confirmSelection) => (
      <View>
        {picker}
        <Button title="Done" onPress={confirmSelection} />
      </View>
    ),
    ...overrides,
  };
}

function renderPicker(overrides) {
  const props = createProps(overrides);
  render(<ExpoDatePicker {...props} />);
  return props;
}

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === 'ios') {
  const getInlinePicker = () => screen.UNSAFE_getByType('DateTimePicker');

  it('confirms the selection once, from the sheet', () => {
    const { onConfirm } = renderPicker();

    fireEvent(getInlinePicker(), 'valueChange', {}, SELECTED_DATE);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
  });

  it("shows the calendar in the app's language and the phone's region", () => {
    renderPicker();

    expect(getInlinePicker().props.locale).toBe('fr-CA');
  });

  it("leaves the time picker to the phone's clock setting", () => {
    renderPicker({ mode: 'time' });

    expect(getInlinePicker().props.locale).toBeUndefined();
  });
} else {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  it('does not reopen the dialog on a re-render', () => {
    renderPicker();

    screen.rerender(<ExpoDatePicker {...createProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('confirms the selection to the latest callback', () => {
    renderPicker();
    const latestProps = createProps();
    screen.rerender(<ExpoDatePicker {...latestProps} />);

    getDialogOptions().onValueChange({}, SELECTED_DATE);

    expect(latestProps.onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  });

  it('reports a dismissed dialog', () => {
    const { onDismiss } = renderPicker();

    getDialogOptions().onDismiss();

    expect(onDismiss).toHaveBeenCalled();
  });

  it('reports a dialog that fails to open as dismissed', () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { onDismiss } = renderPicker();

    getDialogOptions().onError(new Error('No activity'));

    expect(onDismiss).toHaveBeenCalled();
  });

  it('closes the dialog on unmount', () => {
    renderPicker({ mode: 'time' });

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
}
