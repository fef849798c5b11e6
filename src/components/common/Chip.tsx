import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

import { MIN_TARGET_SIZE, RADII, SPACING } from '@/config/theme';
import { useTheme } from '@/providers/ThemeProvider';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon: IconName;
}

export function Chip({ label, icon, onPress }: ChipProps) {
  const { fill, border } = useTheme().tones.neutral;
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, { backgroundColor: fill, borderColor: border }]}>
        <Icon name={icon} size={16} />
        <Text variant="detail" weight="bold" style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
