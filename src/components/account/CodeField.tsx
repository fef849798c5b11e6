import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormField, type FieldProps } from '@/components/common/FormField';
import { Text } from '@/components/common/Text';
import { TextInput } from '@/components/common/TextInput';
import { BORDER_WIDTH, FIXED_COLORS, RADII, SPACING } from '@/config/theme';
import { SIGN_IN_CODE_LENGTH } from '@/domain/signIn';
import { useTheme } from '@/providers/ThemeProvider';

interface CodeFieldProps extends FieldProps {
  code: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** One invisible input covers the digit boxes, so that autofill, paste and delete work natively. */
export function CodeField({ code, onChangeText, onSubmit, ...fieldProps }: CodeFieldProps) {
  const { colors, tones } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function getBorderColor(index: number): string {
    if (fieldProps.error) return tones.danger.text;
    return isFocused && index === code.length ? colors.accentFill : colors.controlBorder;
  }

  return (
    <FormField {...fieldProps}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                { backgroundColor: colors.surface, borderColor: getBorderColor(index) },
              ]}
            >
              <Text variant="title">{code[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={fieldProps.label}
          accessibilityHint={fieldProps.error ?? fieldProps.hint}
          value={code}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          style={styles.input}
        />
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.photo,
    borderWidth: BORDER_WIDTH,
  },
  // iOS sends no touch to a view whose opacity is below 0.01. The opacity also hides the caret,
  // because `caretHidden` would disable the Paste menu.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: FIXED_COLORS.transparent },
});
