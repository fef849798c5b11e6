import type { TaskKind } from '@/domain/tasks';
import type { AccentColor } from '@/domain/types';

export type ColorScheme = 'light' | 'dark';
export type StatusTone = 'success' | 'warning' | 'danger' | 'info';
export type Tone = StatusTone | 'accent' | 'neutral';

/** `text` is readable on `fill`, and on the page and card backgrounds. */
export interface ToneColors {
  text: string;
  fill: string;
  border: string;
}

export interface NeutralColors {
  background: string;
  surface: string;
  /** Neutral buttons, unselected chips and image placeholders. */
  mutedSurface: string;
  divider: string;
  /** Fields and unselected controls. */
  controlBorder: string;
  text: string;
  secondaryText: string;
  onAccentFill: string;
  backdropBlue: string;
  backdropYellow: string;
  backdropPurple: string;
}

export interface AccentColors {
  /** The border of a card on `surface`. */
  border: string;
  tintedSurface: string;
  tintedBorder: string;
  accentFill: string;
  accentText: string;
  accentSoftFill: string;
}

export interface Theme {
  colorScheme: ColorScheme;
  accentColor: AccentColor;
  colors: NeutralColors & AccentColors;
  tones: Record<Tone, ToneColors>;
  tasks: Record<TaskKind, ToneColors>;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; button: string; overlay: string };
}
