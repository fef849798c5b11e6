import { DatePickerField } from './DatePickerField';
import type { FieldProps } from './FormField';

import { toDeviceTime, toInstant, type WallClockTime } from '@/domain/time';
import { useInterfaceLocale } from '@/hooks/useInterfaceLocale';
import { formatClockTime } from '@/i18n/formatters';

/** The picker needs a full date. This one has no daylight saving transition, so every time exists. */
const REFERENCE_DATE = '2024-01-17';

type TimeOfDay = Pick<WallClockTime, 'hours' | 'minutes'>;

interface TimeFieldProps extends FieldProps {
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps) {
  const locale = useInterfaceLocale();
  const instant = toInstant({ ...value, date: REFERENCE_DATE });
  return (
    <DatePickerField
      {...fieldProps}
      mode="time"
      icon="time"
      value={formatClockTime(toDeviceTime(instant), locale)}
      initialValue={new Date(instant)}
      onConfirm={(date) => onChange({ hours: date.getHours(), minutes: date.getMinutes() })}
    />
  );
}
