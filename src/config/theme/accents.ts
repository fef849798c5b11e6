import type { AccentColors, ColorScheme } from './types';

import type { AccentColor } from '@/domain/types';

export const ACCENT_PALETTES: Record<AccentColor, Record<ColorScheme, AccentColors>> = {
  pink: {
    light: {
      border: '#FFE9EE',
      tintedSurface: '#FFF5F7',
      tintedBorder: '#FFA6B9',
      accentFill: '#FF85A2',
      accentText: '#A63A68',
      accentSoftFill: '#FFE4E9',
    },
    dark: {
      border: '#362F32',
      tintedSurface: '#2C1B24',
      tintedBorder: '#6B3649',
      accentFill: '#FF85A2',
      accentText: '#FF9EB5',
      accentSoftFill: '#3D2A2F',
    },
  },
  blue: {
    light: {
      border: '#E2F0FD',
      tintedSurface: '#F3F9FF',
      tintedBorder: '#9CCDF8',
      accentFill: '#74BCF7',
      accentText: '#155FA0',
      accentSoftFill: '#DEEFFF',
    },
    dark: {
      border: '#2D3339',
      tintedSurface: '#162330',
      tintedBorder: '#2E5373',
      accentFill: '#74BCF7',
      accentText: '#94CCFA',
      accentSoftFill: '#223444',
    },
  },
  green: {
    light: {
      border: '#DFF2E5',
      tintedSurface: '#F3FBF5',
      tintedBorder: '#94D8AC',
      accentFill: '#72CF97',
      accentText: '#1B6B40',
      accentSoftFill: '#DBF4E4',
    },
    dark: {
      border: '#2C3530',
      tintedSurface: '#16261D',
      tintedBorder: '#2D5A40',
      accentFill: '#72CF97',
      accentText: '#8CDBAB',
      accentSoftFill: '#22382B',
    },
  },
  orange: {
    light: {
      border: '#FFEBD9',
      tintedSurface: '#FFF8F1',
      tintedBorder: '#FFC08C',
      accentFill: '#FFA862',
      accentText: '#9A4709',
      accentSoftFill: '#FFE9D4',
    },
    dark: {
      border: '#38322C',
      tintedSurface: '#2C2015',
      tintedBorder: '#6B4724',
      accentFill: '#FFA862',
      accentText: '#FFBC85',
      accentSoftFill: '#3F2F20',
    },
  },
  purple: {
    light: {
      border: '#EFE7FD',
      tintedSurface: '#F9F6FF',
      tintedBorder: '#CBB4F7',
      accentFill: '#BA9CF5',
      accentText: '#6A3DB8',
      accentSoftFill: '#EFE7FF',
    },
    dark: {
      border: '#33303A',
      tintedSurface: '#231C33',
      tintedBorder: '#52407A',
      accentFill: '#BA9CF5',
      accentText: '#CBB3FA',
      accentSoftFill: '#342B48',
    },
  },
  brown: {
    light: {
      border: '#F1E8DE',
      tintedSurface: '#FBF7F2',
      tintedBorder: '#D9BC9F',
      accentFill: '#CFA785',
      accentText: '#7A4E2D',
      accentSoftFill: '#F4E9DC',
    },
    dark: {
      border: '#36322E',
      tintedSurface: '#27201A',
      tintedBorder: '#5C4835',
      accentFill: '#CFA785',
      accentText: '#DFBE9F',
      accentSoftFill: '#3A3027',
    },
  },
};
