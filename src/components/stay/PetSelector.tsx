import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SelectionTile } from './SelectionTile';

import { FormField } from '@/components/common/FormField';
import { Icon } from '@/components/common/Icon';
import { PetAvatar } from '@/components/common/PetAvatar';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/config/theme';
import type { Pet } from '@/domain/types';

interface PetSelectorProps {
  pets: Pet[];
  value: string[];
  error?: string;
  onChange: (petIds: string[]) => void;
}

export function PetSelector({ pets, value, error, onChange }: PetSelectorProps) {
  const { t } = useTranslation();

  return (
    <FormField label={t('stays.form.pets')} error={error}>
      <View style={styles.row}>
        {pets.map((pet) => {
          const isSelected = value.includes(pet.id);
          const tone = isSelected ? 'accent' : 'secondary';
          return (
            <SelectionTile
              key={pet.id}
              aria-label={pet.name}
              option={pet.id}
              selection={value}
              onChange={onChange}
              style={styles.tile}
            >
              <PetAvatar pet={pet} size={34} />
              <Text variant="label" tone={tone} style={styles.name}>
                {pet.name}
              </Text>
              <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} tone={tone} />
            </SelectionTile>
          );
        })}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
  },
  // With `flexGrow` here, Yoga would give each tile a line of its own.
  name: { flexShrink: 1, marginRight: 'auto' },
});
