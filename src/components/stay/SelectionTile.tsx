import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/common/Touchable';
import { BORDER_WIDTH, MIN_TARGET_SIZE, RADII } from '@/config/theme';
import { useTheme } from '@/providers/ThemeProvider';

interface SelectionTileProps<Option> {
  'aria-label': string;
  option: Option;
  selection: Option[];
  onChange: (selection: Option[]) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A checkbox that adds `option` to `selection`, or removes it. */
export function SelectionTile<Option>({
  option,
  selection,
  onChange,
  style,
  ...touchableProps
}: SelectionTileProps<Option>) {
  const { colors, tones } = useTheme();
  const isSelected = selection.includes(option);
  const { fill, border } = isSelected
    ? tones.accent
    : { fill: colors.surface, border: colors.controlBorder };

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={() =>
        onChange(
          isSelected ? selection.filter((other) => other !== option) : [...selection, option]
        )
      }
      style={[styles.tile, { backgroundColor: fill, borderColor: border }, style]}
      {...touchableProps}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    borderWidth: BORDER_WIDTH,
  },
});
