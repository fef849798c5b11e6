import { StyleSheet, Text, type TextProps } from 'react-native';

import { useCardMetrics } from './CardMetricsContext';

import { FONT_FAMILIES, type FontWeight } from '@/config/theme';

interface CardTextProps extends TextProps {
  /** In design units. */
  size: number;
  color: string;
  weight?: FontWeight;
  lineHeightRatio?: number;
}

/** Wraps instead of truncating, and ignores the system font scale. */
export function CardText({
  size,
  color,
  weight = 'bold',
  lineHeightRatio = 1.3,
  style,
  ...textProps
}: CardTextProps) {
  const fontSize = size * useCardMetrics().unit;
  const font = {
    fontFamily: FONT_FAMILIES[weight],
    fontSize,
    lineHeight: fontSize * lineHeightRatio,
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
