import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useGuardedPress, type PressHandler } from './useGuardedPress';

import { FIXED_COLORS, MIN_TARGET_SIZE, SPACING, type Theme } from '@/config/theme';
import { useTheme } from '@/providers/ThemeProvider';

const LARGE_HEIGHT = 54;

export type ButtonVariant = 'primary' | 'soft' | 'neutral' | 'danger' | 'text';

interface ButtonProps {
  label: string;
  onPress: PressHandler;
  variant?: ButtonVariant;
  size?: 'large' | 'compact';
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  /** Distinguishes buttons that have the same `label`. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function getButtonColors(
  { colors, tones }: Theme,
  variant: ButtonVariant
): { fill: string; text: string } {
  return {
    primary: { fill: colors.accentFill, text: colors.onAccentFill },
    soft: tones.accent,
    neutral: { fill: colors.mutedSurface, text: colors.text },
    danger: tones.danger,
    text: { fill: FIXED_COLORS.transparent, text: colors.accentText },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  disabled = false,
  'aria-label': accessibilityLabel = label,
  style,
}: ButtonProps) {
  const theme = useTheme();
  const { isPending, handlePress } = useGuardedPress(isLoading ? undefined : onPress);
  const { fill, text } = getButtonColors(theme, variant);
  const isBusy = isLoading || isPending;
  const isLarge = size === 'large';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={handlePress}
      style={[
        styles.button,
        isLarge && styles.large,
        variant === 'text' && styles.textButton,
        variant === 'primary' && isLarge && !disabled && { boxShadow: theme.shadows.button },
        { backgroundColor: fill },
        style,
      ]}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} size={isLarge ? 20 : 17} color={text} />}
        <Text
          variant={isLarge ? 'cardTitle' : 'label'}
          weight="extraBold"
          align="center"
          color={text}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isBusy && <ActivityIndicator aria-hidden color={text} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: LARGE_HEIGHT / 2,
  },
  large: { minHeight: LARGE_HEIGHT },
  textButton: { paddingHorizontal: SPACING.xs },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
