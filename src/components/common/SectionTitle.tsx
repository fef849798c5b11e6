import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from './Text';

import { SPACING } from '@/config/theme';

interface SectionTitleProps {
  title: string;
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionTitle({ title, accessory, style }: SectionTitleProps) {
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" variant="cardTitle" style={styles.title}>
        {title}
      </Text>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  title: { flexShrink: 1 },
});
