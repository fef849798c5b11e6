import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TARGET_SIZE, RADII, SPACING } from '@/config/theme';
import type { Pet } from '@/domain/types';
import { useTheme } from '@/providers/ThemeProvider';

const COLLAPSED_PET_COUNT = 2;

export function PetNotes({ pets }: { pets: Pet[] }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const petsWithNotes = pets.filter((pet) => pet.notes);
  if (petsWithNotes.length === 0) return null;

  const visiblePets = isExpanded ? petsWithNotes : petsWithNotes.slice(0, COLLAPSED_PET_COUNT);
  const hiddenCount = petsWithNotes.length - visiblePets.length;
  const spokenNotes = visiblePets.map(({ name, notes }) => `${name}, ${notes}`);

  return (
    <Touchable
      aria-label={[t('visit.petNotes'), ...spokenNotes].join('. ')}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={[styles.banner, { backgroundColor: tones.info.fill }]}
    >
      <Icon name="information-circle" size={19} tone="info" />
      <View style={styles.notes}>
        {visiblePets.map((pet) => (
          <Text
            key={pet.id}
            variant="detail"
            tone="info"
            numberOfLines={isExpanded ? undefined : 1}
          >
            <Text variant="detail" tone="info" weight="extraBold">
              {pet.name}
            </Text>
            {` · ${pet.notes}`}
          </Text>
        ))}
      </View>
      {hiddenCount > 0 && (
        <Text variant="detail" tone="info" weight="extraBold">
          +{hiddenCount}
        </Text>
      )}
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="info" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.field,
  },
  notes: { flex: 1, gap: SPACING.xs },
});
