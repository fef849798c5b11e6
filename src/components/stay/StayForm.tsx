import { useRef, type ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { PetSelector } from './PetSelector';
import { WeekdaySelector } from './WeekdaySelector';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { DateField } from '@/components/common/DateField';
import { Screen } from '@/components/common/Screen';
import { Stepper } from '@/components/common/Stepper';
import { MAX_STAY_DAYS, MAX_VISITS_PER_DAY } from '@/config/limits';
import type { StayFormValues } from '@/domain/stayForm';
import { countScheduledVisits, countStayDays } from '@/domain/staySchedule';
import { joinLabels, preventLineBreaks } from '@/domain/text';
import { getLaterDate } from '@/domain/time';
import type { LocalDate } from '@/domain/types';
import { useStayForm } from '@/hooks/stay/useStayForm';
import type { StayFormRecords } from '@/services/stay/stayFormService';

interface StayFormProps {
  records: StayFormRecords;
  header: ReactNode;
  isNewClient?: boolean;
}

export function StayForm({ records, header, isNewClient }: StayFormProps) {
  const { t } = useTranslation();
  const { form, saveValues } = useStayForm(records);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { errors } = form.formState;
  const values = form.watch();

  const dayCount = countStayDays(values);
  const totals =
    dayCount >= 1 && dayCount <= MAX_STAY_DAYS
      ? [
          t('stays.dayCount', { count: dayCount }),
          t('stays.visitCount', { count: countScheduledVisits(values) }),
        ]
      : [];

  function handleChange(changes: Partial<StayFormValues>) {
    form.setValues(changes, { shouldDirty: true });
    // The rules span several fields, so a change to one can set or clear the error of another.
    void form.trigger();
  }

  function handleStartDateChange(startDate: LocalDate) {
    // With visits, a start after the end is always refused, so the end date is left as it is.
    const endDate = records.firstVisitDate
      ? values.endDate
      : getLaterDate(startDate, values.endDate);
    handleChange({ startDate, endDate });
  }

  function handleInvalid({ startDate, endDate }: FieldErrors<StayFormValues>) {
    if (startDate || endDate) scrollRef.current?.scrollTo({ y: 0 });
    else scrollRef.current?.scrollToEnd();
  }

  return (
    <Screen
      header={header}
      scrollRef={scrollRef}
      footer={
        <Button
          label={t('stays.form.save')}
          onPress={() => form.handleSubmit(saveValues, handleInvalid)()}
        />
      }
    >
      {isNewClient && <Banner tone="success" message={t('clients.added')} />}
      {records.isExtension && <Banner message={t('stays.form.reopens')} />}
      <DateField
        label={t('stays.form.startDate')}
        value={values.startDate}
        error={errors.startDate?.message}
        onChange={handleStartDateChange}
      />
      <DateField
        label={t('stays.form.endDate')}
        value={values.endDate}
        error={errors.endDate?.message}
        onChange={(endDate) => handleChange({ endDate })}
      />
      <PetSelector
        pets={records.pets}
        value={values.petIds}
        error={errors.petIds?.message}
        onChange={(petIds) => handleChange({ petIds })}
      />
      <WeekdaySelector
        value={values.visitWeekdays}
        error={errors.visitWeekdays?.message}
        onChange={(visitWeekdays) => handleChange({ visitWeekdays })}
      />
      <Card>
        <Stepper
          label={t('stays.form.visitsPerDay')}
          description={joinLabels(totals.map(preventLineBreaks))}
          value={values.visitsPerDay}
          min={1}
          max={MAX_VISITS_PER_DAY}
          onChange={(visitsPerDay) => handleChange({ visitsPerDay })}
        />
      </Card>
    </Screen>
  );
}
