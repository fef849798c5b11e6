import { StyleSheet, View } from 'react-native';

import { StoredImage } from './StoredImage';

import { PetPortrait } from '@/components/artwork/PetPortrait';
import { RADII } from '@/config/theme';
import type { Pet } from '@/domain/types';
import { useTheme } from '@/providers/ThemeProvider';

export type AvatarPet = Pick<Pet, 'id' | 'species' | 'photoUri'>;

interface PetAvatarProps {
  pet: AvatarPet;
  size?: number;
}

export function PetAvatar({ pet, size = 48 }: PetAvatarProps) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors.accentSoftFill }]}
    >
      {pet.photoUri ? (
        <StoredImage path={pet.photoUri} style={styles.photo} />
      ) : (
        <PetPortrait species={pet.species} seed={pet.id} size={size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADII.pill, overflow: 'hidden' },
  photo: { flex: 1 },
});
