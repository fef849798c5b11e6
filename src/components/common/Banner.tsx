import { useEffect, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useGuardedPress, type LabeledAction } from './useGuardedPress';

import { MIN_TARGET_SIZE, RADII, SPACING, type Tone } from '@/config/theme';
import { useTheme } from '@/providers/ThemeProvider';

const TONE_ICONS: Record<Tone, IconName> = {
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  info: 'information-circle',
  accent: 'sparkles',
  neutral: 'information-circle',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: LabeledAction;
  /** Screen readers speak `message` when it appears. Defaults to true for `danger`. */
  isAnnounced?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Shown below `message`. */
  children?: ReactNode;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon = TONE_ICONS[tone],
  action,
  isAnnounced = tone === 'danger',
  style,
  children,
}: BannerProps) {
  const { tones } = useTheme();
  const { isPending, handlePress } = useGuardedPress(action?.onPress);

  useEffect(() => {
    if (isAnnounced) AccessibilityInfo.announceForAccessibility(message);
  }, [isAnnounced, message]);

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: tones[tone].fill }, style]}
    >
      <Icon name={icon} size={19} tone={tone} />
      <View style={styles.body}>
        <View style={styles.texts}>
          {title ? (
            <Text variant="label" weight="extraBold" tone={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant="detail" weight={title ? 'semiBold' : 'bold'} tone={tone}>
            {message}
          </Text>
          {children}
        </View>
        {action && (
          <Touchable
            aria-label={action.label}
            aria-busy={isPending}
            onPress={handlePress}
            style={styles.action}
          >
            <Text variant="detail" weight="extraBold" tone={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
            {isPending ? (
              <ActivityIndicator aria-hidden color={tones[tone].text} />
            ) : (
              <Icon name="chevron-forward" size={16} tone={tone} />
            )}
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.field,
  },
  // The action moves below a message that leaves no room beside it.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
  },
  texts: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  action: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    marginVertical: -SPACING.md,
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  actionLabel: { flexShrink: 1 },
});
