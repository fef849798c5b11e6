import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { PetAvatar } from '@/components/common/PetAvatar';
import { RowLabel } from '@/components/common/RowLabel';
import { SPACING } from '@/config/theme';
import type { PetProfile } from '@/domain/clientForm';

interface RemovedPetListProps {
  pets: PetProfile[];
  canRestore: boolean;
  onRestore: (pet: PetProfile) => void;
}

export function RemovedPetList({ pets, canRestore, onRestore }: RemovedPetListProps) {
  const { t } = useTranslation();

  return (
    <Card title={t('clients.form.removedPets')}>
      {pets.map((pet) => (
        <View key={pet.id} style={styles.row}>
          <PetAvatar pet={pet} size={44} />
          <RowLabel
            label={pet.name}
            description={t(
              pet.hasHistory || pet.archivedAt !== null
                ? 'clients.form.archived'
                : 'clients.form.deletedOnSave'
            )}
          />
          <Button
            variant="text"
            size="compact"
            label={t('clients.form.restore')}
            aria-label={t('clients.form.restorePet', { name: pet.name })}
            disabled={!canRestore}
            onPress={() => onRestore(pet)}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
