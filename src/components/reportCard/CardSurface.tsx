import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCardMetrics } from './CardMetricsContext';

import { CARD_HEIGHT, CARD_WIDTH } from '@/domain/cardLayout';
import { useTheme } from '@/providers/ThemeProvider';

const BACKDROP_CIRCLES = [
  { left: 200, top: -104, diameter: 230 },
  { left: -70, top: 350, diameter: 190 },
];

interface CardSurfaceProps {
  scale: number;
  ref?: Ref<View>;
  children: ReactNode;
}

/** The captured view. Android flattens a collapsable view, and turns a transparent one black. */
export function CardSurface({ scale, ref, children }: CardSurfaceProps) {
  const { colors } = useTheme();
  const { layout, unit } = useCardMetrics();
  const dimensions = { width: CARD_WIDTH * scale, height: CARD_HEIGHT * scale };

  return (
    <View
      ref={ref}
      testID="report-card"
      collapsable={false}
      style={[styles.surface, dimensions, { backgroundColor: colors.tintedSurface }]}
    >
      {BACKDROP_CIRCLES.map(({ left, top, diameter }) => (
        <View
          key={left}
          style={[
            styles.circle,
            {
              left: left * scale,
              top: top * scale,
              width: diameter * scale,
              height: diameter * scale,
              borderRadius: (diameter * scale) / 2,
              backgroundColor: colors.accentSoftFill,
            },
          ]}
        />
      ))}
      <View style={[styles.content, { padding: layout.margin * unit, gap: layout.gap * unit }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
  circle: { position: 'absolute', opacity: 0.8 },
  content: { flex: 1 },
});
