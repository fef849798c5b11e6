import { Pressable, StyleSheet } from 'react-native';

import { FIXED_COLORS } from '@/config/theme';

/** Hidden from screen readers, which use the close button of the sheet or dialog above it. */
export function Scrim({ onPress }: { onPress: () => void }) {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: FIXED_COLORS.scrim },
});
