import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { MedicationPromptSheet } from '@/components/visit/MedicationPromptSheet';
import { PeriodBoundaryFields } from '@/components/visit/PeriodBoundaryFields';
import { getDurationMinutes } from '@/domain/time';
import { resolvePeriod } from '@/domain/visitPeriod';
import { useInterfaceLocale } from '@/hooks/useInterfaceLocale';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useVisitTimesForm } from '@/hooks/visit/useVisitTimesForm';
import { formatDateTime, formatDuration, formatPetNames } from '@/i18n/formatters';
import type { ScreenProps } from '@/navigation/routes';
import { readVisitTimesContext, type VisitTimesContext } from '@/services/visit/visitTimesService';

const SUBMIT_LABEL_KEYS = { in_progress: 'visit.finish', finished: 'common.save' } as const;

function VisitTimesEditor({ context }: { context: VisitTimesContext }) {
  const { stay, pets, visit } = context;
  const { t } = useTranslation();
  const locale = useInterfaceLocale();
  const form = useVisitTimesForm(context);
  const { start, end } = resolvePeriod(form.enteredPeriod, visit);
  const duration = formatDuration(getDurationMinutes(start.instant, end.instant), locale.language);

  return (
    <Screen
      scrollRef={form.scrollRef}
      header={
        <ScreenHeader
          title={t(visit ? 'visit.menu.correctTimes' : 'visit.times.addTitle')}
          subtitle={formatPetNames(pets, locale.language)}
        />
      }
      footer={
        <Button
          label={t(visit ? SUBMIT_LABEL_KEYS[visit.status] : 'visit.times.add')}
          onPress={form.submitForm}
        />
      }
    >
      {visit?.startTimeSource === 'captured' ? (
        <SettingsGroup>
          <SettingsRow
            icon="lock-closed"
            tone="success"
            label={t('visit.times.capturedStart', { time: formatDateTime(start, locale) })}
            description={t('visit.times.capturedStartHint')}
          />
        </SettingsGroup>
      ) : (
        <PeriodBoundaryFields boundary="start" form={form} stay={stay} />
      )}
      <PeriodBoundaryFields boundary="end" form={form} stay={stay} />
      <Banner
        title={end.instant < start.instant ? undefined : t('visit.times.duration', { duration })}
        message={t('visit.times.disclosure')}
      />
      {visit && (
        <MedicationPromptSheet
          {...form.medicationPrompt}
          visitId={visit.id}
          onFinish={form.submitForm}
        />
      )}
    </Screen>
  );
}

export function VisitTimesScreen({ route: { key, params } }: ScreenProps<'VisitTimes'>) {
  // The route's key gives each opening its own cache entry, so the form never starts from old times.
  const query = useScreenQuery(['visitTimes', key], (scope) =>
    readVisitTimesContext(scope, params)
  );

  return (
    <QueryContent query={query} fallbackHeader={<ScreenHeader />}>
      {(context) => <VisitTimesEditor context={context} />}
    </QueryContent>
  );
}
