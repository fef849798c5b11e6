import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import { useState, type ReactNode } from 'react';

import type { DatePickerProps } from '@/platform/datePicker';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDatePicker({
  mode,
  initialValue,
  colorScheme,
  onConfirm,
  onDismiss,
  renderSheet,
}: DatePickerProps): ReactNode {
  const [text, setText] = useState(lightFormat(initialValue, INPUT_PATTERNS[mode]));

  function confirmSelection(): void {
    const value = parse(text, INPUT_PATTERNS[mode], initialValue);
    if (isValid(value)) onConfirm(value);
    else onDismiss();
  }

  return renderSheet(
    <input
      type={mode}
      aria-label="System picker"
      value={text}
      onChange={(event) => setText(event.target.value)}
      style={{
        colorScheme,
        font: '20px system-ui',
        padding: 16,
        border: '1px solid #8886',
        borderRadius: 16,
      }}
    />,
    confirmSelection
  );
}
