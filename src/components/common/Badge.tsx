import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

import { RADII, SPACING, type Tone } from '@/config/theme';
import { useTheme } from '@/providers/ThemeProvider';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'accent', icon }: BadgeProps) {
  const { tones } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: tones[tone].fill }]}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text variant="caption" weight="bold" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill at its content's width in a column, without overriding a row's alignment.
  container: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.field,
  },
  label: { flexShrink: 1 },
});
