import { StyleSheet, View } from 'react-native';

import { BottomSheet, type SheetProps } from './BottomSheet';
import { Icon } from './Icon';
import { RowLabel } from './RowLabel';
import { Touchable } from './Touchable';

import { BORDER_WIDTH, RADII, SPACING } from '@/config/theme';
import { useTheme } from '@/providers/ThemeProvider';

interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> extends SheetProps {
  options: readonly SheetOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function OptionSheet<Value extends string | number>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const { colors } = useTheme();
  const selectedColors = {
    backgroundColor: colors.tintedSurface,
    borderColor: colors.tintedBorder,
  };

  function handleSelect(selectedValue: Value) {
    sheetProps.onClose();
    onChange(selectedValue);
  }

  return (
    <BottomSheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title} style={styles.options}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              accessibilityHint={option.description}
              onPress={() => handleSelect(option.value)}
              style={[styles.option, isSelected ? selectedColors : { borderColor: colors.divider }]}
            >
              <RowLabel label={option.label} description={option.description} />
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                tone={isSelected ? 'accent' : 'secondary'}
              />
            </Touchable>
          );
        })}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: BORDER_WIDTH,
  },
});
