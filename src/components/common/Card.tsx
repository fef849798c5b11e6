import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SectionTitle } from './SectionTitle';
import { Touchable } from './Touchable';

import { BORDER_WIDTH, RADII, SPACING } from '@/config/theme';
import { useTheme } from '@/providers/ThemeProvider';

interface BaseCardProps {
  variant?: 'plain' | 'tinted';
  title?: string;
  /** Shown to the right of `title`. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A screen reader treats a pressable card as one element, so it must not contain a button. */
type CardProps = BaseCardProps &
  ({ onPress: () => void; 'aria-label': string } | { onPress?: undefined });

export function Card({
  variant = 'plain',
  title,
  accessory,
  style,
  children,
  ...pressProps
}: CardProps) {
  const { colors, shadows } = useTheme();
  const cardStyle = [
    styles.card,
    { boxShadow: shadows.card },
    variant === 'tinted'
      ? { backgroundColor: colors.tintedSurface, borderColor: colors.tintedBorder }
      : { backgroundColor: colors.surface, borderColor: colors.border },
    style,
  ];
  const content = (
    <>
      {title ? <SectionTitle title={title} accessory={accessory} /> : null}
      {children}
    </>
  );

  if (!pressProps.onPress) return <View style={cardStyle}>{content}</View>;
  return (
    <Touchable style={cardStyle} {...pressProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: BORDER_WIDTH,
  },
});
