import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { getTheme, PAGE_MARGIN, RADII, SPACING } from '@/config/theme';
import { useTheme } from '@/providers/ThemeProvider';

const MAX_NARROW_SCREEN_WIDTH = 375;

interface PaywallHeroProps {
  headline: string;
  message: string;
}

export function PaywallHero({ headline, message }: PaywallHeroProps) {
  const { accentFill, surface } = getTheme('light', useTheme().accentColor).colors;
  const isNarrow = useWindowDimensions().width <= MAX_NARROW_SCREEN_WIDTH;

  return (
    <View style={[styles.hero, { backgroundColor: accentFill }]}>
      <View style={[styles.circle, styles.largeCircle, { backgroundColor: surface }]} />
      <View style={[styles.circle, styles.smallCircle, { backgroundColor: surface }]} />
      <Icon name="ribbon" size={30} tone="onAccent" />
      <Text
        role="heading"
        variant={isNarrow ? 'header' : 'title'}
        tone="onAccent"
        style={!isNarrow && styles.headline}
      >
        {headline}
      </Text>
      <Text variant="label" weight="semiBold" tone="onAccent">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.xs, padding: PAGE_MARGIN, borderRadius: RADII.sheet, overflow: 'hidden' },
  headline: { fontSize: 25, lineHeight: 30 },
  circle: { position: 'absolute', borderRadius: RADII.pill, opacity: 0.24 },
  largeCircle: { width: 180, height: 180, top: -66, right: -48 },
  smallCircle: { width: 112, height: 112, bottom: -58, right: 66 },
});
