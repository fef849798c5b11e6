import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { BORDER_WIDTH, RADII, SPACING, type ToneColors } from '@/config/theme';
import { useTheme } from '@/providers/ThemeProvider';

export const TILE_ICON_SIZE = 24;

interface TileProps {
  label: string;
  renderIcon: (color: string) => ReactNode;
  onPress: () => void;
  /** Defaults to a neutral outline. */
  palette?: ToneColors;
  /** When defined, the tile is a checkbox instead of a button. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Tile({ label, renderIcon, onPress, palette, isSelected, style }: TileProps) {
  const { colors } = useTheme();
  const { text, fill, border } = palette ?? {
    text: colors.secondaryText,
    fill: colors.surface,
    border: colors.controlBorder,
  };

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: fill, borderColor: border }, style]}
    >
      {renderIcon(text)}
      <Text weight="bold" align="center" color={text} style={styles.label}>
        {label}
      </Text>
      {isSelected && (
        <View style={styles.checkmark}>
          <Icon name="checkmark-circle" size={16} color={text} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 70,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.field,
    borderWidth: BORDER_WIDTH,
  },
  label: { maxWidth: '100%', fontSize: 12, lineHeight: 15 },
  checkmark: { position: 'absolute', top: 3, right: 3 },
});
