import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { expoDeviceLocale } from './expoDeviceLocale';

import type { DatePicker, DatePickerProps } from '@/platform/datePicker';

/** The library's component would reopen the dialog whenever a callback's identity changes. */
function AndroidDatePicker({ mode, initialValue, onConfirm, onDismiss }: DatePickerProps): null {
  const [value] = useState(initialValue);
  const handleConfirm = useEffectEvent(onConfirm);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_event, selectedValue) => handleConfirm(selectedValue),
      onDismiss: () => handleDismiss(),
      onError: (error) => {
        console.warn(`DateTimePickerAndroid.open failed for mode=${mode}`, error);
        handleDismiss();
      },
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, value]);

  return null;
}

function IosDatePicker({
  mode,
  initialValue,
  language,
  colorScheme,
  accentColor,
  onConfirm,
  renderSheet,
}: DatePickerProps): ReactNode {
  const [value, setValue] = useState(initialValue);
  // The region sets the first weekday. A locale would also override the phone's 24-hour setting,
  // so the time picker gets none.
  const regionCode = expoDeviceLocale.getRegionCode();
  const calendarLocale = regionCode ? `${language}-${regionCode}` : language;

  return renderSheet(
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      locale={mode === 'date' ? calendarLocale : undefined}
      value={value}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, selectedValue) => setValue(selectedValue)}
      style={styles.picker}
    />,
    () => onConfirm(value)
  );
}

export const ExpoDatePicker: DatePicker =
  Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
