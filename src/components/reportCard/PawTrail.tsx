import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useCardMetrics } from './CardMetricsContext';

import { useTheme } from '@/providers/ThemeProvider';

const MAX_PAW_SIZE = 22;
/** The vertical offset of each print, as a multiple of its size. */
const PAW_OFFSETS = [0.35, -0.35, 0.35, -0.35];

export function PawTrail({ height, style }: { height: number; style: StyleProp<ViewStyle> }) {
  const { colors } = useTheme();
  const { unit } = useCardMetrics();
  const size = Math.min(MAX_PAW_SIZE * unit, height * 0.42);

  return (
    <View style={[styles.trail, { backgroundColor: colors.tintedBorder }, style]}>
      {PAW_OFFSETS.map((offset, index) => (
        <View
          key={index}
          style={{ transform: [{ translateY: offset * size }, { rotate: '90deg' }] }}
        >
          <Ionicons name="paw" size={size} color={colors.tintedSurface} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  trail: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
});
