import { COAT_COLORS, type CoatColors } from '@/config/theme/artworkColors';

export interface Character {
  animal: 'cat' | 'dog' | 'rabbit';
  coat: CoatColors;
  pattern?: 'stripes' | 'patch' | 'blaze';
  /** Dogs only. Defaults to `floppy`. */
  ears?: 'floppy' | 'pointed' | 'curly';
}

export type Expression = 'content' | 'joyful' | 'asleep' | 'worried';

export interface HeadProps {
  character: Character;
  expression: Expression;
}

export const CATS = {
  silver: { animal: 'cat', coat: COAT_COLORS.silver, pattern: 'stripes' },
  ginger: { animal: 'cat', coat: COAT_COLORS.ginger, pattern: 'stripes' },
  charcoal: { animal: 'cat', coat: COAT_COLORS.charcoal },
  ivory: { animal: 'cat', coat: COAT_COLORS.ivory, pattern: 'patch' },
} satisfies Record<string, Character>;

export const DOGS = {
  golden: { animal: 'dog', coat: COAT_COLORS.golden, pattern: 'blaze' },
  chocolate: { animal: 'dog', coat: COAT_COLORS.chocolate },
  ivory: { animal: 'dog', coat: COAT_COLORS.ivory, pattern: 'patch', ears: 'curly' },
  ginger: { animal: 'dog', coat: COAT_COLORS.ginger, pattern: 'blaze', ears: 'pointed' },
} satisfies Record<string, Character>;

export const RABBITS = {
  ivory: { animal: 'rabbit', coat: COAT_COLORS.ivory },
  silver: { animal: 'rabbit', coat: COAT_COLORS.silver },
  golden: { animal: 'rabbit', coat: COAT_COLORS.golden },
} satisfies Record<string, Character>;

export const MASCOT_CAT: Character = CATS.silver;
export const MASCOT_DOG: Character = DOGS.golden;
