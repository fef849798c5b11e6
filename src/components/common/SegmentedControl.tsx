import { StyleSheet, View } from 'react-native';

import { FormField, type FieldProps } from './FormField';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

import { BORDER_WIDTH, RADII, SPACING } from '@/config/theme';
import { useTheme } from '@/providers/ThemeProvider';

interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value> extends FieldProps {
  options: readonly Segment<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: SegmentedControlProps<Value>) {
  const { colors, tones } = useTheme();

  return (
    <FormField {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.row}>
        {options.map((option) => {
          const isSelected = option.value === value;
          const { text, fill, border } = isSelected
            ? tones.accent
            : { ...tones.neutral, fill: colors.surface };
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.segment, { backgroundColor: fill, borderColor: border }]}
            >
              {option.icon && <Icon name={option.icon} size={18} color={text} />}
              <Text variant="label" align="center" color={text} style={styles.label}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  segment: {
    flexGrow: 1,
    minHeight: 48,
    minWidth: '28%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.field,
    borderWidth: BORDER_WIDTH,
  },
  label: { flexShrink: 1 },
});
