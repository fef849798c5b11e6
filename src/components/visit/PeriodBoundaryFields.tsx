import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { DateField } from '@/components/common/DateField';
import { TimeField } from '@/components/common/TimeField';
import { getLastStayDate } from '@/domain/stayStatus';
import type { Stay } from '@/domain/types';
import type { PeriodError } from '@/domain/visitPeriod';
import { useInterfaceLocale } from '@/hooks/useInterfaceLocale';
import type { VisitTimesForm } from '@/hooks/visit/useVisitTimesForm';
import { formatDateRange } from '@/i18n/formatters';

interface PeriodBoundaryFieldsProps {
  boundary: PeriodError['boundary'];
  form: VisitTimesForm;
  stay: Stay;
}

/** The date and the time of a visit's start or end. */
export function PeriodBoundaryFields({ boundary, form, stay }: PeriodBoundaryFieldsProps) {
  const { t } = useTranslation();
  const { language } = useInterfaceLocale();
  const { enteredPeriod, periodError, changeBoundary } = form;
  const value = enteredPeriod[boundary];

  function getErrorMessage(field: PeriodError['field']): string | undefined {
    if (periodError?.boundary !== boundary || periodError.field !== field) return undefined;
    const dateRange = formatDateRange(stay.startDate, getLastStayDate(stay), language);
    return t(`visit.times.errors.${periodError.code}`, { dateRange });
  }

  return (
    <Card>
      <DateField
        label={t(`visit.times.${boundary}.date`)}
        error={getErrorMessage('date')}
        value={value.date}
        onChange={(date) => changeBoundary(boundary, { ...value, date })}
      />
      <TimeField
        label={t(`visit.times.${boundary}.time`)}
        error={getErrorMessage('time')}
        value={value}
        onChange={(time) => changeBoundary(boundary, { ...value, ...time })}
      />
    </Card>
  );
}
