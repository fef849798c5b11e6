import { DatePickerField } from './DatePickerField';
import type { FieldProps } from './FormField';

import { parseLocalDate, toLocalDate } from '@/domain/time';
import type { LocalDate } from '@/domain/types';
import { useInterfaceLocale } from '@/hooks/useInterfaceLocale';
import { formatDate } from '@/i18n/formatters';

interface DateFieldProps extends FieldProps {
  value: LocalDate;
  onChange: (value: LocalDate) => void;
}

export function DateField({ value, onChange, ...fieldProps }: DateFieldProps) {
  const { language } = useInterfaceLocale();
  return (
    <DatePickerField
      {...fieldProps}
      mode="date"
      icon="calendar"
      value={`${formatDate(value, 'weekday', language)} · ${formatDate(value, 'withYear', language)}`}
      initialValue={parseLocalDate(value)}
      onConfirm={(date) => onChange(toLocalDate(date))}
    />
  );
}
