import { Keyboard, StyleSheet } from 'react-native';

import { FormField, type FieldProps } from './FormField';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

import { BORDER_WIDTH, RADII, SPACING } from '@/config/theme';
import { useTheme } from '@/providers/ThemeProvider';

export interface PressableFieldProps extends FieldProps {
  icon: IconName;
  value: string;
  onPress: () => void;
}

export function PressableField({ icon, value, onPress, ...fieldProps }: PressableFieldProps) {
  const { colors, tones } = useTheme();
  const borderColor = fieldProps.error ? tones.danger.text : colors.controlBorder;

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FormField {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${value}`}
        onPress={handlePress}
        style={[styles.box, { backgroundColor: colors.surface, borderColor }]}
      >
        <IconTile icon={icon} size={34} />
        <Text weight="semiBold" style={styles.value}>
          {value}
        </Text>
        <Icon name="chevron-down" size={16} tone="secondary" />
      </Touchable>
    </FormField>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    paddingRight: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: BORDER_WIDTH,
  },
  value: { flex: 1 },
});
