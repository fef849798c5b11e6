import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

import { BORDER_WIDTH, RADII, SPACING } from '@/config/theme';
import { useTheme } from '@/providers/ThemeProvider';

interface ImageButtonProps {
  'aria-label': string;
  onPress: () => void;
  isLoading?: boolean;
  /** A PetAvatar or a BusinessLogo. */
  children: ReactNode;
}

/** Adds a camera badge to an image that the sitter can replace. */
export function ImageButton({ isLoading = false, children, ...touchableProps }: ImageButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable aria-busy={isLoading} disabled={isLoading} style={styles.button} {...touchableProps}>
      {children}
      <View style={[styles.badge, { backgroundColor: colors.text, borderColor: colors.surface }]}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors.surface} />
        ) : (
          <Icon name="camera" size={15} color={colors.surface} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center' },
  badge: {
    position: 'absolute',
    right: -SPACING.xs,
    bottom: -SPACING.xs,
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: BORDER_WIDTH,
  },
});
