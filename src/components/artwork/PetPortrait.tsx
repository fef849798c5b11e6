import { memo } from 'react';
import Svg, { Ellipse, Rect } from 'react-native-svg';

import { CATS, DOGS, MASCOT_CAT, RABBITS, type Character } from './characters';
import { PetHead } from './poses';
import { OUTLINE } from './shapes';

import type { Species } from '@/domain/types';

const SPECIES_CHARACTERS: Record<Species, Character[]> = {
  cat: Object.values(CATS),
  dog: Object.values(DOGS),
  other: Object.values(RABBITS),
};

interface PetPortraitProps {
  species: Species;
  /** The same seed always selects the same coat. */
  seed: string;
  size: number;
}

function selectCharacter(species: Species, seed: string): Character {
  const characters = SPECIES_CHARACTERS[species];
  const checksum = Array.from(seed).reduce((sum, symbol) => sum + symbol.charCodeAt(0), 0);
  return characters[checksum % characters.length] ?? MASCOT_CAT;
}

export const PetPortrait = memo(function PetPortrait({ species, seed, size }: PetPortraitProps) {
  const character = selectCharacter(species, seed);
  const { coat } = character;
  return (
    <Svg width={size} height={size} viewBox="0 0 152 152">
      <Rect width={152} height={152} fill={coat.backdrop} />
      <Ellipse cx={76} cy={152} rx={37} ry={52} fill={coat.base} {...OUTLINE} />
      <Ellipse cx={76} cy={134} rx={19} ry={26} fill={coat.light} />
      <PetHead character={character} x={76} y={82} />
    </Svg>
  );
});
