import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { PetAvatar } from '@/components/common/PetAvatar';
import { RowLabel } from '@/components/common/RowLabel';
import { TaskIcon } from '@/components/common/TaskIcon';
import { Text } from '@/components/common/Text';
import { RADII, SPACING } from '@/config/theme';
import type { PetProfile } from '@/domain/clientForm';
import { useTheme } from '@/providers/ThemeProvider';

export function PetCard({ pet }: { pet: PetProfile }) {
  const { t } = useTranslation();
  const { fill, text } = useTheme().tasks.medication_given;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <PetAvatar pet={pet} />
        <RowLabel label={pet.name} description={t(`clients.species.${pet.species}`)} />
      </View>
      {pet.notes ? (
        <Text selectable variant="label" weight="regular">
          {pet.notes}
        </Text>
      ) : null}
      {pet.medications.map(({ id, name, dose }) => (
        <View key={id} style={[styles.row, styles.medication, { backgroundColor: fill }]}>
          <TaskIcon kind="medication_given" size={16} />
          <Text variant="detail" weight="bold" color={text} style={styles.medicationText}>
            {name} · {dose}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  medication: { gap: SPACING.sm, padding: SPACING.sm, borderRadius: RADII.photo },
  medicationText: { flex: 1 },
});
