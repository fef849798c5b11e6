import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

import { MIN_TARGET_SIZE, RADII, SPACING } from '@/config/theme';
import { useTheme } from '@/providers/ThemeProvider';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** When defined, the chip is a checkbox instead of a button. */
  isSelected?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  icon,
  isSelected,
  'aria-label': accessibilityLabel = label,
  ...touchableProps
}: ChipProps) {
  const { colors, tones } = useTheme();
  const { text, fill, border } = isSelected
    ? tones.accent
    : { ...tones.neutral, text: colors.text };

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.pill, { backgroundColor: fill, borderColor: border }]}>
        {icon && <Icon name={icon} size={16} color={text} />}
        <Text variant="detail" weight="bold" color={text} style={styles.label}>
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
