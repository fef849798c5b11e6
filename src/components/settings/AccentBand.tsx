import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/providers/ThemeProvider';

/** A band of the accent that fades into the page. */
export function AccentBand() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.band}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="accentBand" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.35" stopColor={colors.accentSoftFill} />
            <Stop offset="1" stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#accentBand)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', top: 0, left: 0, right: 0, height: 300, pointerEvents: 'none' },
});
