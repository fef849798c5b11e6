import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useCardMetrics } from './CardMetricsContext';

import type { Size } from '@/domain/geometry';
import { useTheme } from '@/providers/ThemeProvider';

const MAX_PAW_SIZE = 22;
/** The sideways offset of each print, as a multiple of its size. */
const PAW_OFFSETS = [0.35, -0.35, 0.35, -0.35];

/** Runs along the longer side of `bounds`. */
export function PawTrail({ bounds, style }: { bounds: Size; style: StyleProp<ViewStyle> }) {
  const { colors } = useTheme();
  const { unit } = useCardMetrics();
  const size = Math.min(MAX_PAW_SIZE * unit, Math.min(bounds.width, bounds.height) * 0.42);
  const isHorizontal = bounds.width > bounds.height;
  const rotate = isHorizontal ? '90deg' : '0deg';

  return (
    <View
      style={[
        styles.trail,
        isHorizontal && styles.horizontal,
        { backgroundColor: colors.tintedBorder },
        style,
      ]}
    >
      {PAW_OFFSETS.map((offset, index) => (
        <View key={index} style={{ transform: [{ rotate }, { translateX: offset * size }] }}>
          <Ionicons name="paw" size={size} color={colors.tintedSurface} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  trail: { alignItems: 'center', justifyContent: 'space-evenly' },
  horizontal: { flexDirection: 'row' },
});
