import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/platform/datePicker';

/** Confirms the local date and time entered as text, such as `2027-01-15T09:30`. */
export function MemoryDatePicker({ onConfirm }: DatePickerProps): ReactNode {
  return (
    <TextInput aria-label="System picker" onChangeText={(text) => onConfirm(new Date(text))} />
  );
}
