import { ACCENT_PALETTES } from './accents';
import { NEUTRAL_COLORS } from './neutrals';
import { getStatusColors, getTaskColors } from './tones';
import type { ColorScheme, Theme } from './types';

import type { AccentColor } from '@/domain/types';

export function getTheme(colorScheme: ColorScheme, accentColor: AccentColor): Theme {
  const colors = { ...NEUTRAL_COLORS[colorScheme], ...ACCENT_PALETTES[accentColor][colorScheme] };
  const shadowColor = colorScheme === 'light' ? colors.accentFill : '#000000';

  return {
    colorScheme,
    accentColor,
    colors,
    tones: {
      ...getStatusColors(colorScheme),
      accent: { text: colors.accentText, fill: colors.accentSoftFill, border: colors.tintedBorder },
      neutral: {
        text: colors.secondaryText,
        fill: colors.mutedSurface,
        border: colors.controlBorder,
      },
    },
    tasks: getTaskColors(colorScheme),
    shadows: {
      card: `0 2px 8px ${shadowColor}14`,
      button: `0 4px 10px ${shadowColor}47`,
      overlay: '0 8px 28px #140C1233',
    },
  };
}
