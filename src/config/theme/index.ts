export { FIXED_COLORS } from './neutrals';
export { getTheme } from './getTheme';
export {
  BORDER_WIDTH,
  MIN_TARGET_SIZE,
  PAGE_MARGIN,
  RADII,
  SPACING,
  TRANSITION_MS,
} from './metrics';
export type { ColorScheme, Theme, Tone, ToneColors } from './types';
export {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from './typography';
