import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { Species } from '@/domain/types';

export function PetPortrait({ species, size }: { species: Species; seed: string; size: number }) {
  return <MaterialCommunityIcons name={species === 'other' ? 'rabbit' : species} size={size} />;
}
