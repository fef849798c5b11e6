import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

import { SPACING } from '@/config/theme';

export interface FieldProps {
  label: string;
  /** Screen readers still announce `label` on the control. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  style?: StyleProp<ViewStyle>;
}

interface FormFieldProps extends FieldProps {
  counter?: ReactNode;
  children: ReactNode;
}

/** Lays out a control with its label above, and its hint or error below. */
export function FormField({
  label,
  isLabelHidden = false,
  hint,
  error,
  counter,
  style,
  children,
}: FormFieldProps) {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {error || hint || counter ? (
        <View style={styles.footer}>
          {error ? (
            <>
              <Icon name="alert-circle" size={17} tone="danger" />
              <Text role="alert" variant="caption" tone="danger" style={styles.message}>
                {error}
              </Text>
            </>
          ) : (
            <Text variant="caption" tone="secondary" style={styles.message}>
              {hint}
            </Text>
          )}
          {counter}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  footer: { flexDirection: 'row', gap: SPACING.xs },
  message: { flex: 1 },
});
