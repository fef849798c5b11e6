import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClientTextField } from './ClientTextField';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { MAX_MEDICATIONS_PER_PET } from '@/config/limits';
import { RADII, SPACING } from '@/config/theme';
import type { ClientFormInput } from '@/domain/clientForm';
import { useDependencies } from '@/providers/DependenciesContext';
import { useTheme } from '@/providers/ThemeProvider';

export function MedicationFields({ petIndex }: { petIndex: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { cryptography } = useDependencies();
  const { control } = useFormContext<ClientFormInput>();
  const arrayName = `pets.${petIndex}.medications` as const;
  const { fields, append, remove } = useFieldArray({ control, name: arrayName });

  function handleAdd() {
    append(
      { medicationId: cryptography.createUuid(), name: '', dose: '' },
      { focusName: `${arrayName}.${fields.length}.name` }
    );
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <View key={id} style={[styles.medication, { backgroundColor: colors.mutedSurface }]}>
          <ClientTextField
            name={`${arrayName}.${index}.name`}
            nextName={`${arrayName}.${index}.dose`}
            label={t('clients.form.medicationName')}
            autoComplete="off"
            autoCorrect={false}
            trailing={
              <IconButton
                icon="trash-outline"
                tone="secondary"
                aria-label={t('clients.form.removeMedication', { number: index + 1 })}
                onPress={() => remove(index)}
                style={styles.removeButton}
              />
            }
          />
          <ClientTextField
            name={`${arrayName}.${index}.dose`}
            label={t('clients.form.dose')}
            placeholder={t('clients.form.dosePlaceholder')}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
          />
        </View>
      ))}
      {fields.length < MAX_MEDICATIONS_PER_PET ? (
        <Button
          variant="text"
          size="compact"
          icon="medkit-outline"
          label={t('clients.form.addMedication')}
          onPress={handleAdd}
        />
      ) : (
        <Banner
          tone="neutral"
          message={t('clients.errors.tooManyMedications', { max: MAX_MEDICATIONS_PER_PET })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  medication: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.field },
  removeButton: { marginRight: -SPACING.md },
});
