import { StyleSheet, View } from 'react-native';

import { Text, type TextTone } from './Text';

import { SPACING } from '@/config/theme';

interface RowLabelProps {
  label: string;
  description?: string;
  /** Shown to the right of `label`, or below it when both do not fit. */
  value?: string;
  tone?: TextTone;
}

/** The text of a row. It takes the width that the row's icon and control leave. */
export function RowLabel({ label, description, value, tone }: RowLabelProps) {
  return (
    <View style={styles.column}>
      <View style={styles.firstLine}>
        <Text weight="bold" tone={tone}>
          {label}
        </Text>
        {value ? (
          <Text variant="detail" tone="secondary">
            {value}
          </Text>
        ) : null}
      </View>
      {description ? (
        <Text variant="caption" tone="secondary">
          {description}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
