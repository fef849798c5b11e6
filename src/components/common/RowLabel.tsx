import { StyleSheet, View } from 'react-native';

import { Text, type TextTone } from './Text';

interface RowLabelProps {
  label: string;
  description?: string;
  tone?: TextTone;
}

/** The text of a row. It takes the width that the row's icon and control leave. */
export function RowLabel({ label, description, tone }: RowLabelProps) {
  return (
    <View style={styles.column}>
      <Text weight="bold" tone={tone}>
        {label}
      </Text>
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
});
