import { StyleSheet, Text, type TextProps } from 'react-native';

import { useCardMetrics } from './CardMetricsContext';

import { FONT_FAMILIES, type FontWeight } from '@/config/theme';

/** A lower ratio leaves no room for the accents on Nunito's capitals. */
const LINE_HEIGHT_RATIO = 1.3;

interface CardTextProps extends TextProps {
  /** In design units. */
  size: number;
  color: string;
  weight?: FontWeight;
}

/** Wraps instead of truncating, and ignores the system font scale. */
export function CardText({ size, color, weight = 'bold', style, ...textProps }: CardTextProps) {
  const fontSize = size * useCardMetrics().unit;
  const font = {
    fontFamily: FONT_FAMILIES[weight],
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT_RATIO,
  };
  return (
    <Text
      allowFontScaling={false}
      textBreakStrategy="simple"
      style={[styles.text, font, { color }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { minWidth: 0, maxWidth: '100%' },
});
