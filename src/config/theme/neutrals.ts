import type { ColorScheme, NeutralColors } from './types';

export const NEUTRAL_COLORS: Record<ColorScheme, NeutralColors> = {
  light: {
    background: '#FAFAFA',
    surface: '#FFFFFF',
    mutedSurface: '#F4EFF1',
    divider: '#EFE9EC',
    controlBorder: '#E6DDE1',
    text: '#2D1B27',
    secondaryText: '#73626C',
    onAccentFill: '#2D1B27',
    backdropBlue: '#E8F4FF',
    backdropYellow: '#FFF9E0',
    backdropPurple: '#F5ECFA',
  },
  dark: {
    background: '#121212',
    surface: '#1E1E1E',
    mutedSurface: '#332E31',
    divider: '#2E2C2D',
    controlBorder: '#443F42',
    text: '#F5EEF1',
    secondaryText: '#B5A8AF',
    onAccentFill: '#2D1B27',
    backdropBlue: '#141C25',
    backdropYellow: '#1C1A13',
    backdropPurple: '#1C1722',
  },
};

/** Colors that are the same in both schemes. */
export const FIXED_COLORS = {
  /** Surrounds the report card in Card Preview. */
  frame: '#1B1219',
  photoViewer: '#000000',
  /** Dims the page behind a sheet, or a photo behind a label. */
  scrim: '#08040799',
  onScrim: '#FFFFFF',
  /** Transparent logos are usually designed for white paper. */
  logoBackground: '#FFFFFF',
  transparent: 'transparent',
} as const;
