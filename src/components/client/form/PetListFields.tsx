import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PetFields } from './PetFields';
import { RemovedPetList } from './RemovedPetList';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { MAX_PETS_PER_CLIENT } from '@/config/limits';
import { SPACING } from '@/config/theme';
import {
  createPetValues,
  toPetValues,
  type ClientFormInput,
  type PetProfile,
} from '@/domain/clientForm';
import { useDependencies } from '@/providers/DependenciesContext';
import { useDialog } from '@/providers/DialogProvider';

interface PetListFieldsProps {
  clientId: string;
  /** Includes the archived pets. */
  savedPets: PetProfile[];
}

export function PetListFields({ clientId, savedPets }: PetListFieldsProps) {
  const { t } = useTranslation();
  const { cryptography } = useDependencies();
  const { confirmAction } = useDialog();
  const { control, getValues } = useFormContext<ClientFormInput>();
  const { fields, append, remove } = useFieldArray({ control, name: 'pets' });

  const canAddPet = fields.length < MAX_PETS_PER_CLIENT;
  // A new client needs a pet for its first stay.
  const canRemovePet = fields.length > 1 || savedPets.length > 0;
  const removedPets = savedPets.filter((pet) => !fields.some(({ petId }) => petId === pet.id));

  function handleAdd() {
    append(createPetValues(cryptography.createUuid()), { focusName: `pets.${fields.length}.name` });
  }

  async function handleRemove(index: number) {
    const { petId, name, notes, photoUri, medications } = getValues(`pets.${index}`);
    const isRestorable = savedPets.some((pet) => pet.id === petId);
    const isBlank = !name && !notes && !photoUri && medications.length === 0;
    const isConfirmed =
      isRestorable ||
      isBlank ||
      (await confirmAction({
        icon: 'paw',
        tone: 'danger',
        title: t('clients.form.removePetDialog.title'),
        message: t('clients.form.removePetDialog.message'),
        confirmLabel: t('common.remove'),
      }));
    if (isConfirmed) remove(index);
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <Card
          key={id}
          title={t('clients.form.petTitle', { number: index + 1 })}
          accessory={
            canRemovePet && (
              <Button
                variant="text"
                size="compact"
                label={t('common.remove')}
                aria-label={t('clients.form.removePet', { number: index + 1 })}
                onPress={() => handleRemove(index)}
                style={styles.removeButton}
              />
            )
          }
        >
          <PetFields clientId={clientId} petIndex={index} />
        </Card>
      ))}
      {canAddPet ? (
        <Button variant="soft" icon="add" label={t('clients.form.addPet')} onPress={handleAdd} />
      ) : (
        <Banner
          tone="neutral"
          message={t('clients.errors.tooManyPets', { max: MAX_PETS_PER_CLIENT })}
        />
      )}
      {removedPets.length > 0 && (
        <RemovedPetList
          pets={removedPets}
          canRestore={canAddPet}
          onRestore={(pet) => append(toPetValues(pet), { shouldFocus: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginVertical: -SPACING.md },
});
