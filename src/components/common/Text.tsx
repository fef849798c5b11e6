import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
  type Theme,
  type Tone,
} from '@/config/theme';
import { useTheme } from '@/providers/ThemeProvider';

/** Titles are already large, and a long word at twice their size exceeds a small screen. */
const MAX_TITLE_FONT_SCALE = 1.4;

export type TextTone = Tone | 'primary' | 'secondary' | 'onAccent';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  /** Overrides `tone` with another theme color. */
  color?: string;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

export function getTextColor({ colors, tones }: Theme, tone: TextTone): string {
  if (tone === 'primary') return colors.text;
  if (tone === 'secondary') return colors.secondaryText;
  if (tone === 'onAccent') return colors.onAccentFill;
  return tones[tone].text;
}

export function Text({
  variant = 'body',
  tone = 'primary',
  color,
  weight,
  align,
  style,
  ...textProps
}: TextProps) {
  const theme = useTheme();
  const isTitle = variant === 'title' || variant === 'heading';
  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        TEXT_VARIANTS[variant],
        { color: color ?? getTextColor(theme, tone), textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
