import { StyleSheet, View } from 'react-native';

import { RADII } from '@/config/theme';
import { useTheme } from '@/providers/ThemeProvider';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  'aria-label': string;
}

export function ProgressBar({ progress, 'aria-label': accessibilityLabel }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(progress, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.accentSoftFill }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accentFill }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, alignSelf: 'stretch', borderRadius: RADII.pill },
});
