import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

import { SPACING } from '@/config/theme';
import { useTheme } from '@/providers/ThemeProvider';

interface SettingsGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function SettingsGroup({ title, footnote, children }: SettingsGroupProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.group}>
      {title ? (
        <Text role="heading" variant="overline" tone="secondary" style={styles.caption}>
          {title}
        </Text>
      ) : null}
      <Card style={styles.card}>
        <View style={styles.rows}>
          {Children.map(children, (row) =>
            row ? (
              <View style={styles.row}>
                <View style={[styles.divider, { backgroundColor: colors.divider }]} />
                {row}
              </View>
            ) : null
          )}
        </View>
      </Card>
      {footnote ? (
        <Text variant="caption" tone="secondary" style={styles.caption}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  caption: { paddingHorizontal: SPACING.xs },
  card: { paddingVertical: 2, paddingHorizontal: 14 },
  // These clip the divider of the first row, and of a child that renders nothing.
  rows: { overflow: 'hidden' },
  row: { marginTop: -1, overflow: 'hidden' },
  divider: { position: 'absolute', width: '100%', height: 1 },
});
