import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MedicationAnswerButtons } from './MedicationAnswerButtons';

import { FormField } from '@/components/common/FormField';
import { PetAvatar } from '@/components/common/PetAvatar';
import { Text } from '@/components/common/Text';
import { MAX_MEDICATION_RECORDS_PER_VISIT } from '@/config/limits';
import { SPACING } from '@/config/theme';
import { joinLabels } from '@/domain/text';
import { toLocalDate, toWallClockTime } from '@/domain/time';
import { useAccountMutation } from '@/hooks/useAccountMutation';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useInterfaceLocale } from '@/hooks/useInterfaceLocale';
import { formatClockTime, formatDateTime } from '@/i18n/formatters';
import { useDependencies } from '@/providers/DependenciesContext';
import { answerMedication, type MedicationEntry } from '@/services/visit/medicationService';

interface MedicationRowProps {
  visitId: string;
  entry: MedicationEntry;
}

export function MedicationRow({ visitId, entry }: MedicationRowProps) {
  const { t } = useTranslation();
  const locale = useInterfaceLocale();
  const today = toLocalDate(useCurrentTime());
  const { haptics } = useDependencies();
  // The row can be in a sheet, which covers toasts.
  const mutation = useAccountMutation(answerMedication, {
    meta: { handlesError: true },
    onSuccess: () => haptics.playLightImpact(),
  });
  const { medicationId, pet, petName, medicationName, dose, lastGivenTime } = entry;
  const nameWithDose = joinLabels([medicationName, dose]);
  const label = `${petName}, ${nameWithDose}`;

  function describeLastDose(): string {
    if (!lastGivenTime) return t('visit.medication.neverGiven');
    return toWallClockTime(lastGivenTime).date === today
      ? t('visit.medication.lastGivenToday', { time: formatClockTime(lastGivenTime, locale) })
      : t('visit.medication.lastGiven', { time: formatDateTime(lastGivenTime, locale) });
  }

  function getErrorMessage(): string | undefined {
    if (mutation.isError) return t('common.saveFailed');
    if (mutation.data?.status !== 'record_limit_reached') return undefined;
    return t('visit.medication.limitReached', { max: MAX_MEDICATION_RECORDS_PER_VISIT });
  }

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <PetAvatar pet={pet} size={44} />
        <View style={styles.texts}>
          <Text variant="caption" weight="bold" tone="accent">
            {petName}
          </Text>
          <Text weight="bold">{nameWithDose}</Text>
          <Text variant="caption" tone="secondary">
            {describeLastDose()}
          </Text>
        </View>
      </View>
      <FormField label={label} isLabelHidden error={getErrorMessage()}>
        <MedicationAnswerButtons
          label={label}
          value={entry.answer}
          onChange={(answer) => mutation.mutate({ visitId, medicationId, answer })}
        />
      </FormField>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
