import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from './Text';

import { SPACING } from '@/config/theme';

interface PageTitleProps {
  title: string;
  subtitle?: string;
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The title of a tab. It scrolls with the content, so it has no page margins of its own. */
export function PageTitle({ title, subtitle, accessory, style }: PageTitleProps) {
  return (
    <View style={[styles.row, style]}>
      <View style={styles.titles}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.sm,
  },
  titles: { flex: 1 },
});
