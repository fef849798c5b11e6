import { StyleSheet, View } from 'react-native';

import { RADII } from '@/config/theme';
import { useTheme } from '@/providers/ThemeProvider';

interface BackdropCirclesProps {
  /** Draws three circles in the accent instead of four in different hues. */
  isTinted: boolean;
}

export function BackdropCircles({ isTinted }: BackdropCirclesProps) {
  const { colors, colorScheme } = useTheme();
  const accentTint = colorScheme === 'light' ? colors.accentSoftFill : colors.tintedSurface;
  const circles = isTinted
    ? [
        { position: styles.topRight, color: colors.accentSoftFill },
        { position: styles.middleLeft, color: colors.accentSoftFill },
        { position: styles.bottomRight, color: colors.accentSoftFill },
      ]
    : [
        { position: styles.topLeft, color: accentTint },
        { position: styles.topRight, color: colors.backdropBlue },
        { position: styles.bottomLeft, color: colors.backdropYellow },
        { position: styles.bottomRight, color: colors.backdropPurple },
      ];

  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      {circles.map(({ position, color }, index) => (
        <View key={index} style={[styles.circle, position, { backgroundColor: color }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden', pointerEvents: 'none' },
  circle: {
    position: 'absolute',
    width: 240,
    height: 240,
    borderRadius: RADII.pill,
    opacity: 0.85,
  },
  topLeft: { top: -80, left: -80 },
  topRight: { top: -50, right: -100 },
  middleLeft: { top: '26%', left: -160 },
  bottomLeft: { top: '63%', left: -110 },
  bottomRight: { top: '56%', right: -115 },
});
