import { StyleSheet, View } from 'react-native';

import { RADII, type Tone } from '@/config/theme';
import { useTheme } from '@/providers/ThemeProvider';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The tone of the Banner that contains the bar. */
  tone?: Tone;
  'aria-label': string;
}

export function ProgressBar({
  progress,
  tone,
  'aria-label': accessibilityLabel,
}: ProgressBarProps) {
  const { colors, tones } = useTheme();
  const percent = Math.round(Math.min(progress, 1) * 100);
  const trackColor = tone ? colors.surface : colors.accentSoftFill;
  const fillColor = tone ? tones[tone].text : colors.accentFill;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: trackColor }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: fillColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, alignSelf: 'stretch', borderRadius: RADII.pill },
});
