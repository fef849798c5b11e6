import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { getButtonColors, type ButtonVariant } from './Button';
import { Icon, type IconName } from './Icon';
import { getTextColor, type TextTone } from './Text';
import { Touchable } from './Touchable';
import { useGuardedPress, type PressHandler } from './useGuardedPress';

import { MIN_TARGET_SIZE, RADII } from '@/config/theme';
import { useTheme } from '@/providers/ThemeProvider';

interface IconButtonProps {
  icon: IconName;
  'aria-label': string;
  onPress: PressHandler;
  /** Without a variant the button has no fill, and `tone` colors its icon. */
  variant?: ButtonVariant;
  tone?: TextTone;
  size?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  onPress,
  variant,
  tone = 'primary',
  size = MIN_TARGET_SIZE,
  style,
  ...touchableProps
}: IconButtonProps) {
  const theme = useTheme();
  const { isPending, handlePress } = useGuardedPress(onPress);
  const buttonColors = variant && getButtonColors(theme, variant);
  const color = buttonColors?.text ?? getTextColor(theme, tone);

  return (
    <Touchable
      aria-busy={isPending}
      onPress={handlePress}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: buttonColors?.fill },
        variant === 'primary' && { boxShadow: theme.shadows.button },
        style,
      ]}
      {...touchableProps}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon name={icon} size={Math.round(size * 0.54)} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
