import type { ComponentType, ReactNode } from 'react';

import type { Language } from '@/domain/types';

export interface DatePickerProps {
  mode: 'date' | 'time';
  initialValue: Date;
  language: Language;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
  /** Presents an inline picker, on platforms whose picker is not a dialog of its own. */
  renderSheet: (picker: ReactNode, confirmSelection: () => void) => ReactNode;
}

/** Opens when it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
