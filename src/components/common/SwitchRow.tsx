import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { RowLabel } from './RowLabel';
import { Touchable } from './Touchable';

import {
  BORDER_WIDTH,
  MIN_TARGET_SIZE,
  RADII,
  SPACING,
  TRANSITION_MS,
  type Tone,
} from '@/config/theme';
import { useTheme } from '@/providers/ThemeProvider';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  /** Colors the icon tile. */
  tone?: Tone;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch: one touch target and one screen reader element. */
export function SwitchRow({ label, description, icon, tone, value, onChange }: SwitchRowProps) {
  const { colors } = useTheme();
  const trackColors = value
    ? { backgroundColor: colors.accentFill, borderColor: colors.accentFill }
    : { backgroundColor: colors.mutedSurface, borderColor: colors.controlBorder };
  const thumbColor = value ? colors.surface : colors.secondaryText;
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: TRANSITION_MS }) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {icon && <IconTile icon={icon} tone={tone} />}
      <RowLabel label={label} description={description} />
      <View style={[styles.track, trackColors]}>
        <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  track: { padding: 3, borderRadius: RADII.pill, borderWidth: BORDER_WIDTH },
  thumb: { width: 21, height: 21, marginRight: THUMB_TRAVEL, borderRadius: RADII.pill },
});
