/** Artwork keeps these colors in both schemes. Only its backdrop and accessories follow the theme. */
export const ARTWORK_COLORS = {
  outline: '#4A2C2A',
  white: '#FFFFFF',
  cream: '#FFF8EE',
  blush: '#FF9FAE',
  tongue: '#F9788F',
  yellow: '#FFD978',
  green: '#93D3A2',
  blue: '#A5D4F7',
  purple: '#CDB8F5',
  cardboard: '#EBC497',
  cardboardShade: '#D5A674',
} as const;

export interface CoatColors {
  base: string;
  /** Stripes, patches and a dog's ears. */
  marking: string;
  /** Muzzle, chest and paws. */
  light: string;
  /** Behind the pet in an avatar. */
  backdrop: string;
}

export const COAT_COLORS = {
  ginger: { base: '#FBB877', marking: '#E88F4C', light: '#FFF8EE', backdrop: '#D5EEF0' },
  silver: { base: '#CDD0DE', marking: '#9DA2BA', light: '#FFFFFF', backdrop: '#FFEFC2' },
  charcoal: { base: '#8B8494', marking: '#736C7D', light: '#FFFFFF', backdrop: '#FFDFE5' },
  ivory: { base: '#FFF1DE', marking: '#E9C197', light: '#FFFFFF', backdrop: '#E3D9FA' },
  golden: { base: '#F6CB8E', marking: '#D6955A', light: '#FFF8EE', backdrop: '#D6EAFC' },
  chocolate: { base: '#B9835F', marking: '#8B5A41', light: '#EBCDAE', backdrop: '#D8F0D8' },
} satisfies Record<string, CoatColors>;
