import { StyleSheet, View } from 'react-native';

import { PetAvatar, type AvatarPet } from './PetAvatar';
import { Text } from './Text';

import { BORDER_WIDTH, RADII } from '@/config/theme';
import { useTheme } from '@/providers/ThemeProvider';

const OVERLAP_RATIO = 0.36;

interface PetAvatarGroupProps {
  pets: AvatarPet[];
  size?: number;
  /** The maximum number of circles, including the "+N" one. */
  maxCount?: number;
}

export function PetAvatarGroup({ pets, size = 48, maxCount = 2 }: PetAvatarGroupProps) {
  const { colors } = useTheme();
  const visiblePets = pets.length > maxCount ? pets.slice(0, maxCount - 1) : pets;
  const hiddenCount = pets.length - visiblePets.length;
  const overlap = Math.round(size * OVERLAP_RATIO);
  const ringStyle = [styles.ring, { marginLeft: -overlap, backgroundColor: colors.surface }];

  return (
    <View aria-hidden style={[styles.row, { paddingLeft: overlap }]}>
      {visiblePets.map((pet) => (
        <View key={pet.id} style={ringStyle}>
          <PetAvatar pet={pet} size={size} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={ringStyle}>
          <View
            style={[
              styles.counter,
              { width: size, height: size, backgroundColor: colors.accentSoftFill },
            ]}
          >
            <Text variant="label" weight="extraBold" tone="accent" allowFontScaling={false}>
              +{hiddenCount}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  ring: { padding: BORDER_WIDTH, borderRadius: RADII.pill },
  counter: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
