import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { Button, type ButtonVariant } from './Button';
import type { IconName } from './Icon';
import { Text } from './Text';
import type { LabeledAction } from './useGuardedPress';

import { Illustration, type IllustrationName } from '@/components/artwork/Illustration';
import { SPACING } from '@/config/theme';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: LabeledAction & { icon?: IconName; variant?: ButtonVariant };
  /** `compact` suits an empty section of a page that has other content. */
  size?: 'large' | 'compact';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  size = 'large',
  style,
  children,
}: EmptyStateProps) {
  const { height: windowHeight } = useWindowDimensions();
  const isLarge = size === 'large';
  // A smaller illustration keeps the action visible on a short screen.
  const illustrationWidth = Math.min(isLarge ? 256 : 168, windowHeight / 3);
  return (
    <View style={[styles.container, style]}>
      <Illustration name={illustration} width={illustrationWidth} />
      <Text
        role="heading"
        variant={isLarge ? 'heading' : 'header'}
        align="center"
        style={styles.text}
      >
        {title}
      </Text>
      {message ? (
        <Text tone="secondary" align="center" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} size={size} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  text: { width: '100%', maxWidth: 320 },
  action: { marginTop: SPACING.md, paddingHorizontal: 20 },
});
