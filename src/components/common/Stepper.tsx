import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { RowLabel } from './RowLabel';
import { Text } from './Text';

import { SPACING } from '@/config/theme';

interface StepperProps {
  label: string;
  description?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, description, value, min, max, onChange }: StepperProps) {
  const { t } = useTranslation();

  function handleChange(nextValue: number) {
    AccessibilityInfo.announceForAccessibility(String(nextValue));
    onChange(nextValue);
  }

  return (
    <View role="group" aria-label={label} style={styles.row}>
      <RowLabel label={label} description={description} />
      <IconButton
        icon="remove"
        variant="soft"
        aria-label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => handleChange(value - 1)}
      />
      <Text variant="heading" align="center" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        variant="soft"
        aria-label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => handleChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { minWidth: 28 },
});
