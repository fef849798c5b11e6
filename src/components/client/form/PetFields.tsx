import { Controller, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClientTextField } from './ClientTextField';
import { MedicationFields } from './MedicationFields';
import { PetPhotoField } from './PetPhotoField';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SPACING } from '@/config/theme';
import type { ClientFormInput } from '@/domain/clientForm';
import { SPECIES } from '@/domain/types';

interface PetFieldsProps {
  clientId: string;
  petIndex: number;
}

export function PetFields({ clientId, petIndex }: PetFieldsProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<ClientFormInput>();
  const speciesOptions = SPECIES.map((value) => ({ value, label: t(`clients.species.${value}`) }));

  return (
    <>
      <View style={styles.row}>
        <View>
          <PetPhotoField clientId={clientId} petIndex={petIndex} />
        </View>
        <ClientTextField
          name={`pets.${petIndex}.name`}
          nextName={`pets.${petIndex}.notes`}
          label={t('clients.form.petName')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          style={styles.name}
        />
      </View>
      <Controller
        control={control}
        name={`pets.${petIndex}.species`}
        render={({ field }) => (
          <SegmentedControl
            label={t('clients.form.species')}
            isLabelHidden
            options={speciesOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <ClientTextField
        name={`pets.${petIndex}.notes`}
        label={t('clients.form.notes')}
        placeholder={t('clients.form.notesPlaceholder')}
        hint={t('clients.form.notesHint')}
        multiline
      />
      <MedicationFields petIndex={petIndex} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.lg },
  name: { flex: 1 },
});
